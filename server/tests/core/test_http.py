from unittest.mock import patch

from sqlalchemy.exc import OperationalError

from couvert.core.database import CallbackSession
from tests.factories.accounts import create_account, create_client


def test_https_deployment_sends_hsts(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_base_url", "https://couvert.example")

    response = client.get("/health")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"


def test_responses_are_not_cached():
    response = create_client(create_account()).get("/tags")

    assert response.headers["Cache-Control"] == "no-store"


def test_failed_commit_is_not_reported_as_success():
    account_client = create_client(create_account())
    lost_connection = OperationalError("COMMIT", None, ConnectionError())

    with patch.object(CallbackSession, "commit", side_effect=lost_connection):
        response = account_client.post("/tags", json={"name": "Tax"})

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
