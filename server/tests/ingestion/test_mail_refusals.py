from datetime import timedelta

import pytest

from couvert.accounts.mail_refusals import record_mail_refusal
from couvert.accounts.models import MailRefusalCause, Plan
from couvert.accounts.plans import release_storage
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import create_account, create_business_account, create_client
from tests.factories.incoming import create_message
from tests.support.events import capture_events
from tests.support.smtp import send_message

MESSAGE = create_message({"policy.txt": b"x" * 1000})


@pytest.fixture
def full_account(app):
    return create_account(storage_used_bytes=1024**3 - 100)


def get_refusal_cause(account):
    refusal = create_client(account).get("/accounts").json["items"][0]["mailRefusal"]
    return refusal and refusal["cause"]


def test_message_to_a_full_postbox_gets_452_and_is_shown(smtp, full_account):
    code, _ = send_message(smtp, full_account.postbox_email, MESSAGE)

    assert (code, get_refusal_cause(full_account)) == (452, "storage_limit")


def test_full_postbox_without_a_refused_message_shows_none(full_account):
    assert get_refusal_cause(full_account) is None


def test_repeated_refusals_emit_one_event(smtp, full_account):
    with capture_events(get_owner(full_account.id)) as events:
        for _ in range(3):
            send_message(smtp, full_account.postbox_email, MESSAGE)

    assert [event["type"] for event in events] == ["account_changed"]


def test_upgrade_ends_the_refusal(smtp):
    account = create_business_account(starter_uploads_used=25)
    send_message(smtp, account.postbox_email, MESSAGE)
    previous_cause = get_refusal_cause(account)

    account.plan = Plan.STANDARD

    assert (previous_cause, get_refusal_cause(account)) == ("starter_allowance", None)


def test_freed_storage_ends_the_refusal(smtp, full_account):
    send_message(smtp, full_account.postbox_email, MESSAGE)

    release_storage(full_account.id, 5000)

    assert get_refusal_cause(full_account) is None


def test_retry_arrives_once_storage_is_free(smtp, full_account):
    send_message(smtp, full_account.postbox_email, MESSAGE)
    release_storage(full_account.id, 5000)
    db.session.commit()

    assert send_message(smtp, full_account.postbox_email, MESSAGE)[0] == 250


def test_smaller_message_that_fits_does_not_end_the_refusal(smtp, full_account):
    send_message(smtp, full_account.postbox_email, MESSAGE)

    code, _ = send_message(smtp, full_account.postbox_email, create_message({"a.txt": b"Note"}))

    assert (code, get_refusal_cause(full_account)) == (250, "storage_limit")


def test_rate_limit_does_not_hide_a_full_postbox(full_account):
    record_mail_refusal(full_account.id, MailRefusalCause.STORAGE_LIMIT)
    record_mail_refusal(full_account.id, MailRefusalCause.RATE_LIMIT)

    assert get_refusal_cause(full_account) == "storage_limit"


@pytest.mark.parametrize(
    ("cause", "age", "expected_cause"),
    [
        (MailRefusalCause.RATE_LIMIT, timedelta(minutes=59), "rate_limit"),
        (MailRefusalCause.RATE_LIMIT, timedelta(hours=1), None),
        (MailRefusalCause.STORAGE_LIMIT, timedelta(days=4), "storage_limit"),
        (MailRefusalCause.STORAGE_LIMIT, timedelta(days=5), None),
    ],
)
def test_refusal_expires(full_account, time_machine, cause, age, expected_cause):
    record_mail_refusal(full_account.id, cause)

    time_machine.move_to(get_now() + age)

    assert get_refusal_cause(full_account) == expected_cause
