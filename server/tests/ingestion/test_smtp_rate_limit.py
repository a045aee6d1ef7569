import pytest
from redis import RedisError

from couvert.accounts.queries import get_owner
from couvert.core.rate_limits import get_client_key, limiter
from tests.factories.accounts import create_account, create_business_account
from tests.factories.incoming import create_message
from tests.support.mailbox import list_subjects
from tests.support.smtp import OTHER_CLIENT_HOST, get_recipient_code, send_message


def send_messages(smtp, account, message_count):
    """Return the set of the reply codes."""
    message = create_message()
    return {send_message(smtp, account.postbox_email, message)[0] for _ in range(message_count)}


@pytest.fixture
def limited_smtp(smtp, account):
    """A connection of a client that has used up its rate limit for `account`."""
    assert send_messages(smtp, account, 60) == {250}
    return smtp


def test_61st_message_of_an_hour_gets_452(limited_smtp, account):
    assert get_recipient_code(limited_smtp, account.postbox_email) == 452


def test_tag_and_letter_case_do_not_reset_the_limit(limited_smtp, account):
    recipient = account.postbox_email.upper().replace("@", "+new@")

    assert get_recipient_code(limited_smtp, recipient) == 452


def test_client_still_reaches_another_recipient(limited_smtp):
    assert get_recipient_code(limited_smtp, create_account().postbox_email) == 250


@pytest.mark.usefixtures("limited_smtp")
def test_another_client_still_reaches_the_recipient(open_connection, account):
    assert get_recipient_code(open_connection(OTHER_CLIENT_HOST), account.postbox_email) == 250


def test_retries_to_a_full_postbox_do_not_count(smtp):
    account = create_business_account(starter_uploads_used=25)
    assert send_messages(smtp, account, 60) == {452}

    assert get_recipient_code(smtp, account.postbox_email) == 250


def test_refusal_is_shown_in_the_account(limited_smtp, account, client):
    get_recipient_code(limited_smtp, account.postbox_email)

    assert client.get("/accounts").json["items"][0]["mailRefusal"]["cause"] == "rate_limit"


def test_owner_is_notified_once(limited_smtp, account):
    for _ in range(3):
        get_recipient_code(limited_smtp, account.postbox_email)

    assert list_subjects(get_owner(account.id).email) == [
        "New mail in your postbox",
        "E-mails to your postbox are delayed",
    ]


def test_mail_is_accepted_while_redis_is_down(smtp, account, monkeypatch):
    def raise_redis_error(*_arguments):
        raise RedisError

    monkeypatch.setattr(limiter.limiter, "test", raise_redis_error)
    monkeypatch.setattr(limiter.limiter, "hit", raise_redis_error)

    assert send_messages(smtp, account, 1) == {250}


def test_addresses_of_one_ipv6_network_are_one_client():
    assert get_client_key("2001:db8:1:2:aaaa::1") == get_client_key("2001:db8:1:2:bbbb::2")
