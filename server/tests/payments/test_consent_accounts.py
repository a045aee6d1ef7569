"""A consent that covers several accounts, its shared token and its revocation."""

from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.deletion.account_purge import purge_account
from couvert.payments.bank_accounts import list_bank_accounts, remove_bank_account
from couvert.payments.consent_tokens import renew_token
from couvert.payments.errors import BankNotReachedError, BankUnavailableError, ConsentExpiredError
from couvert.payments.gateway import ConsentGrant
from couvert.payments.models import BankConsent, ConsentRevocation
from dev.fake_bank.banks import ALL_ACCOUNTS, BANKS
from dev.fake_bank.scenarios import expire_consent, poll_payment
from tests.factories.accounts import create_account
from tests.factories.payments import REGULAR_IBAN, create_accepted_payment, create_bank_account
from tests.payments.consent_steps import post_completion, visit_consent_page
from tests.support.concurrency import run_concurrently
from tests.support.tasks import run_queued_tasks

CURRENT_IBAN, SAVINGS_IBAN = BANKS["aarhorn"].ibans


@pytest.fixture(autouse=True)
def revoke_consent(bank, monkeypatch):
    monkeypatch.setattr(bank, "revoke_consent", Mock(wraps=bank.revoke_consent))
    return bank.revoke_consent


@pytest.fixture
def state(owner_client):
    """The state of a completed consent that offers both accounts."""
    parameters = visit_consent_page(owner_client, iban=ALL_ACCOUNTS)
    post_completion(owner_client, parameters)
    return parameters["state"]


@pytest.fixture
def bank_accounts(account, owner_client, state):
    post_selection(owner_client, state, [CURRENT_IBAN, SAVINGS_IBAN])
    return list_bank_accounts(account.id)


def post_selection(client, state, ibans):
    return client.post("/bank-consents/accounts", json={"state": state, "ibans": ibans})


def list_linked_ibans(account):
    return [bank_account.iban for bank_account in list_bank_accounts(account.id)]


def run_hourly_task():
    enqueue_after_commit(TaskName.DELETE_EXPIRED_CONSENT_STATES)
    run_queued_tasks()


def test_consent_for_two_accounts_links_neither_before_the_selection(account, state):
    assert list_linked_ibans(account) == []


def test_offer_marks_the_account_that_is_linked(owner_client, bank_account):
    response = post_completion(owner_client, visit_consent_page(owner_client, iban=ALL_ACCOUNTS))

    assert response.json["offeredAccounts"] == [
        {"iban": CURRENT_IBAN, "name": "Current account", "isLinked": True},
        {"iban": SAVINGS_IBAN, "name": "Savings account", "isLinked": False},
    ]


def test_consent_without_a_payment_account_offers_none(owner_client, bank, monkeypatch):
    grant = ConsentGrant("token", get_now() + timedelta(days=90), accounts=[])
    monkeypatch.setattr(bank, "complete_consent", Mock(return_value=grant))

    response = post_completion(owner_client, visit_consent_page(owner_client))

    assert (response.json["bankAccount"], response.json["offeredAccounts"]) == (None, [])


def test_only_the_selected_account_is_linked(account, owner_client, state):
    post_selection(owner_client, state, [SAVINGS_IBAN])

    assert list_linked_ibans(account) == [SAVINGS_IBAN]


@pytest.mark.parametrize("ibans", [[], [REGULAR_IBAN], [CURRENT_IBAN, REGULAR_IBAN]])
def test_selection_must_consist_of_offered_accounts(account, owner_client, state, ibans):
    response = post_selection(owner_client, state, ibans)

    assert (response.status_code, list_linked_ibans(account)) == (422, [])


def test_selection_needs_a_completed_consent(owner_client):
    state = visit_consent_page(owner_client)["state"]

    assert post_selection(owner_client, state, [CURRENT_IBAN]).json["code"] == "consent_invalid"


def test_refused_consent_expires_all_of_its_accounts(bank_accounts):
    expire_consent(bank_accounts[0])

    assert [bank_account.status for bank_account in bank_accounts] == ["expired", "expired"]


def test_renewed_token_is_kept_for_all_accounts_after_a_rollback(bank_accounts):
    renew_token(bank_accounts[0].consent, lambda token: "renewed")
    db.session.rollback()

    assert bank_accounts[1].consent.token == "renewed"


def test_concurrent_renewals_refresh_once(app, bank_account):
    refresh_token = Mock(return_value="renewed")

    def renew_in_context(consent):
        with app.app_context():
            return renew_token(consent, refresh_token)

    consents = run_concurrently([partial(renew_in_context, bank_account.consent)] * 4)

    assert (refresh_token.call_count, {consent.token for consent in consents}) == (1, {"renewed"})


def test_replaced_consent_is_not_renewed(account, bank_account):
    replaced_consent = bank_account.consent
    create_bank_account(account)

    with pytest.raises(BankNotReachedError):
        renew_token(replaced_consent, Mock())


def test_consent_refused_after_a_renewal_expires(account, bank_account, bank, monkeypatch):
    def renew_and_refuse(consent, order):
        renew_token(consent, lambda token: "renewed")
        raise ConsentExpiredError("refused")

    payment = create_accepted_payment(account, bank_account=bank_account)
    monkeypatch.setattr(bank, "get_payment_status", renew_and_refuse)

    poll_payment(payment)

    assert bank_account.status == "expired"


def test_consent_stays_while_another_account_uses_it(account, bank_accounts, revoke_consent):
    remove_bank_account(account.id, bank_accounts[0].id)
    run_queued_tasks()

    revoke_consent.assert_not_called()


def test_removing_the_last_account_revokes_the_consent(account, bank_accounts, revoke_consent):
    token = bank_accounts[0].consent.token

    for bank_account in bank_accounts:
        remove_bank_account(account.id, bank_account.id)
    run_queued_tasks()

    revoke_consent.assert_called_once_with("aarhorn", token)


def test_reconnecting_revokes_the_replaced_consent(account, bank_account, revoke_consent):
    token = bank_account.consent.token

    create_bank_account(account)
    run_queued_tasks()

    revoke_consent.assert_called_once_with("aarhorn", token)


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 0), (31, 1)])
def test_consent_without_a_selection_is_revoked_after_30_minutes(
    state, revoke_consent, time_machine, minutes, expected_count
):
    time_machine.move_to(get_now() + timedelta(minutes=minutes))

    run_hourly_task()

    assert revoke_consent.call_count == expected_count


def test_purge_revokes_and_deletes_the_consent(revoke_consent):
    account = create_account()
    token = create_bank_account(account).consent.token
    account.deletion_due_at = get_now()

    purge_account(account.id)
    run_queued_tasks()

    revoke_consent.assert_called_once_with("aarhorn", token)
    assert (
        db.session.scalars(select(BankConsent.id).union(select(ConsentRevocation.id))).all() == []
    )


@pytest.mark.parametrize(("days", "expected_count"), [(6, 2), (7, 1)])
def test_revocation_is_retried_for_a_week_after_an_outage(
    account, bank_account, revoke_consent, time_machine, days, expected_count
):
    revoke_consent.side_effect = [BankUnavailableError("timeout"), None]
    remove_bank_account(account.id, bank_account.id)
    run_queued_tasks()
    time_machine.move_to(get_now() + timedelta(days=days))

    run_hourly_task()

    assert revoke_consent.call_count == expected_count
    assert db.session.scalars(select(ConsentRevocation)).all() == []
