from couvert.accounts import identifiers
from couvert.accounts.mail_refusals import record_mail_refusal
from couvert.accounts.models import MailRefusalCause
from couvert.core.database import db
from tests.factories.incoming import create_message
from tests.support.documents import list_titles
from tests.support.smtp import get_recipient_code, send_message


def replace_address(client, postbox_email):
    body = {"previousPostboxEmail": postbox_email}
    return client.post("/account/postbox-address", json=body).json


def get_suffix(postbox_email):
    return postbox_email.partition("@")[0].rpartition(".")[2]


def test_new_address_receives_mail(smtp, account, client):
    new_address = replace_address(client, account.postbox_email)["postboxEmail"]

    send_message(smtp, new_address, create_message())

    assert list_titles(client) == ["Household policy 2027"]


def test_previous_address_gets_550(smtp, account, client):
    previous_address = account.postbox_email

    replace_address(client, previous_address)

    assert get_recipient_code(smtp, previous_address) == 550


def test_repeated_request_returns_the_same_new_address(account, client):
    previous_address = account.postbox_email

    first, second = (replace_address(client, previous_address)["postboxEmail"] for _ in range(2))

    assert previous_address != first == second


def test_earlier_address_is_not_issued_again(account, client, monkeypatch):
    suffixes = iter(["aaaaaa", get_suffix(account.postbox_email), "bbbbbb"])
    monkeypatch.setattr(identifiers, "generate_token", lambda *_: next(suffixes))
    second_address = replace_address(client, account.postbox_email)["postboxEmail"]

    third_address = replace_address(client, second_address)["postboxEmail"]

    assert third_address == "anna.keller.bbbbbb@couvert.example"


def test_new_address_ends_the_refusal(account, client):
    record_mail_refusal(account.id, MailRefusalCause.RATE_LIMIT)
    db.session.commit()

    assert replace_address(client, account.postbox_email)["mailRefusal"] is None
