from io import BytesIO

import pytest

from tests.factories.accounts import create_business_account
from tests.factories.incoming import render_letter
from tests.support.documents import get_error, list_items


@pytest.fixture
def post_letter(app, settings):
    def post_form(redirect_code, token=settings.scanning_centre_token):
        form = {
            "file": (BytesIO(render_letter()), "letter.pdf"),
            "redirectCode": redirect_code,
            "letterId": "2027-000417",
            "senderName": "Steueramt Oberlindau",
        }
        headers = {"Authorization": f"Bearer {token}"}
        return app.test_client().post("/scanning-centre/letters", data=form, headers=headers)

    return post_form


def test_letter_arrives_unread_in_the_account_of_its_code(post_letter, account, client):
    response = post_letter(account.redirect_code)

    [item] = list_items(client)
    assert (response.status_code, response.json) == (201, {"documentId": item["id"]})
    assert (item["source"], item["senderName"]) == ("redirect", "Steueramt Oberlindau")
    assert item["isUnread"]


def test_repeated_letter_is_stored_once(post_letter, account, client):
    post_letter(account.redirect_code)

    assert post_letter(account.redirect_code).status_code == 201
    assert len(list_items(client)) == 1


def test_letter_is_delivered_beyond_the_plan_limits(post_letter):
    account = create_business_account(starter_uploads_used=25, storage_used_bytes=3 * 10**9)

    assert post_letter(account.redirect_code).status_code == 201
    assert account.starter_uploads_used == 25


def test_error_names_an_unknown_redirect_code(post_letter):
    response = post_letter("ZZ00ZZ00")

    assert get_error(response) == (404, "unknown_redirect_code")
    assert "ZZ00ZZ00" in response.json["message"]


@pytest.mark.parametrize("token", ["", "wrong-token", "wröng"])
def test_letter_needs_the_token_of_the_scanning_centre(post_letter, account, token):
    assert post_letter(account.redirect_code, token).status_code == 401
