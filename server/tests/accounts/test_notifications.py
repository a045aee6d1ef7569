from datetime import timedelta

import pytest

from couvert.accounts.models import MembershipStatus, NotificationKind
from couvert.accounts.notifications import notify_members
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.core.translations import Language
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
)
from tests.support.mailbox import list_subjects

OWNER_EMAIL = "reto@lindhorn.example"
MEMBER_EMAIL = "nadia@lindhorn.example"


@pytest.fixture
def account(app):
    return create_business_account(create_user(OWNER_EMAIL, address_verified=True))


@pytest.mark.parametrize(
    ("kind", "expected_subject"),
    [
        (NotificationKind.NEW_MAIL, "New mail in your postbox"),
        (NotificationKind.DOCUMENT_FORWARDED, "A document was forwarded to you"),
        (NotificationKind.DOCUMENT_REMINDER, "Your reminder is due"),
        (NotificationKind.INVOICE_DUE, "An invoice is due soon"),
        (NotificationKind.PAYMENT_FAILED, "A payment failed"),
        (NotificationKind.CONSENT_EXPIRING, "Reconnect your bank"),
    ],
)
def test_each_kind_is_sent_by_default(account, kind, expected_subject):
    notify_members(account.id, kind)

    assert list_subjects(OWNER_EMAIL) == [expected_subject]


def test_member_is_notified_in_their_own_language(account):
    create_member(account, user=create_user(MEMBER_EMAIL, language=Language.IT))

    notify_members(account.id, NotificationKind.NEW_MAIL)

    assert list_subjects(MEMBER_EMAIL) == ["Nuova posta nella sua casella"]


def test_changed_language_applies_to_the_next_mail(account):
    create_client(account).patch("/me", json={"language": "de"})

    notify_members(account.id, NotificationKind.NEW_MAIL)

    assert list_subjects(OWNER_EMAIL) == ["Neue Post in Ihrem Postfach"]


def test_notification_for_one_member_skips_the_others(account):
    member = create_member(account, user=create_user(MEMBER_EMAIL))

    notify_members(account.id, NotificationKind.DOCUMENT_FORWARDED, member.user_id)

    assert (len(list_subjects(MEMBER_EMAIL)), len(list_subjects(OWNER_EMAIL))) == (1, 0)


def test_revoked_member_is_not_notified(account):
    create_member(account, user=create_user(MEMBER_EMAIL), status=MembershipStatus.REVOKED)

    notify_members(account.id, NotificationKind.NEW_MAIL)

    assert list_subjects(MEMBER_EMAIL) == []


def test_switch_turns_off_only_its_own_kind(account):
    create_client(account).patch("/me/notifications", json={"newMail": False})

    notify_members(account.id, NotificationKind.NEW_MAIL)
    notify_members(account.id, NotificationKind.PAYMENT_FAILED)

    assert list_subjects(OWNER_EMAIL) == ["A payment failed"]


def test_switch_can_be_turned_on_again(account):
    client = create_client(account)
    client.patch("/me/notifications", json={"newMail": False, "invoiceDue": False})

    response = client.patch("/me/notifications", json={"newMail": True})

    assert response.json["notifications"] == {
        "newMail": True,
        "documentForwarded": True,
        "documentReminder": True,
        "invoiceDue": False,
        "paymentFailed": True,
        "paymentOverdue": True,
        "consentExpiring": True,
    }


@pytest.mark.parametrize(("minute_count", "expected_mail_count"), [(59, 1), (60, 2)])
def test_new_mail_is_reported_once_an_hour(
    account, time_machine, minute_count, expected_mail_count
):
    notify_members(account.id, NotificationKind.NEW_MAIL)
    time_machine.move_to(get_now() + timedelta(minutes=minute_count))

    notify_members(account.id, NotificationKind.NEW_MAIL)

    assert len(list_subjects(OWNER_EMAIL)) == expected_mail_count


def test_new_mail_of_a_second_account_is_reported_within_the_hour(account):
    private_account = create_account(get_owner(account.id))

    notify_members(account.id, NotificationKind.NEW_MAIL)
    notify_members(private_account.id, NotificationKind.NEW_MAIL)

    assert len(list_subjects(OWNER_EMAIL)) == 2


def test_other_kinds_are_reported_each_time(account):
    notify_members(account.id, NotificationKind.PAYMENT_FAILED)
    notify_members(account.id, NotificationKind.PAYMENT_FAILED)

    assert len(list_subjects(OWNER_EMAIL)) == 2
