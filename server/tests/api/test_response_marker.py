import pytest

from tests.factories.accounts import create_account, create_client
from tests.factories.documents import create_document


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("GET", "/health", 204), ("POST", "/documents", 401), ("DELETE", "/unknown", 404)],
)
def test_response_names_the_handled_method(client, method, path, expected_status):
    response = client.open(path, method=method)

    assert (response.status_code, response.headers["X-Couvert-Method"]) == (expected_status, method)


def test_download_has_the_marker():
    account = create_account()

    response = create_client(account).get(f"/documents/{create_document(account).id}/file")

    assert (response.status_code, response.headers["X-Couvert-Method"]) == (200, "GET")


def test_web_page_has_no_marker(client):
    response = client.get("/web/sign-in")

    assert response.status_code == 200
    assert "X-Couvert-Method" not in response.headers
