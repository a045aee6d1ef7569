import pytest

from tests.factories.accounts import create_account, create_client
from tests.support.documents import get_error, upload_file


@pytest.fixture(autouse=True)
def set_minimum_version(app, settings):
    app.extensions["settings"] = settings.model_copy(update={"minimum_app_version": "1.9.0"})


@pytest.mark.parametrize(
    ("version", "expected_status"),
    [("1.8.12", 503), ("1.9.0", 200), ("1.10.0", 200), ("2.0.0", 200), ("latest", 503)],
)
def test_versions_are_compared_by_number(version, expected_status):
    response = create_client(create_account()).get("/me", headers={"X-App-Version": version})

    assert response.status_code == expected_status


def test_upload_without_a_version_gets_a_status_that_release_1_0_0_retries():
    response = upload_file(create_client(create_account()))

    assert get_error(response) == (503, "app_update_required")


def test_outdated_app_can_sign_out():
    assert create_client(create_account()).post("/auth/sign-out").status_code == 204


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("GET", "/ready", 204), ("GET", "/web/", 200), ("POST", "/scanning-centre/letters", 401)],
)
def test_other_clients_need_no_version(client, method, path, expected_status):
    assert client.open(path, method=method).status_code == expected_status


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_store_link_redirects_to_its_setting(client, platform):
    response = client.get(f"/web/store/{platform}")

    assert response.location == f"https://www.couvert.example/app/{platform}"
