import pytest

from tests.factories.accounts import create_account, create_client


@pytest.fixture
def account_client():
    return create_client(create_account())


def test_unknown_path_has_the_error_format(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message", "fields"}


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.put("/health")

    assert response.allow.as_set() == {"get", "head", "options"}


def test_malformed_json_is_invalid_input(account_client):
    response = account_client.post("/tags", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_input")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({}, "required"),
        ({"name": "  "}, "required"),
        ({"name": 7}, "invalid"),
        ({"name": "a\0b"}, "invalid"),
        ({"name": "a" * 1000}, "too_long"),
    ],
)
def test_invalid_field_is_named_with_its_code(account_client, body, expected_code):
    response = account_client.post("/tags", json=body)

    assert response.json["fields"] == {"name": expected_code}


def test_oversized_json_body_is_refused(account_client):
    response = account_client.post("/tags", json={"name": "a" * 2_000_000})

    assert (response.status_code, response.json["code"]) == (413, "too_large")
