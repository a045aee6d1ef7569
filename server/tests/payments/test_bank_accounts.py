from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from couvert.accounts.models import Role
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.payments.models import BankConsent, PendingConsent
from couvert.payments.tasks import delete_expired_consent_states
from dev.fake_bank.banks import BANKS
from dev.fake_bank.scenarios import expire_consent
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.payments import create_paid_invoice, create_payment
from tests.payments.consent_steps import post_completion, visit_consent_page

SAVINGS_IBAN = BANKS["aarhorn"].ibans[1]


def list_bank_accounts(client):
    items = client.get("/bank-accounts").json["items"]
    return [(item["bankName"], item["ibanMasked"], item["status"]) for item in items]


def test_supported_banks_are_listed(owner_client):
    banks = owner_client.get("/banks").json["items"]

    assert ("firnbank", "Firnbank") in [(bank["id"], bank["name"]) for bank in banks]


def test_allowed_consent_links_the_bank_account(owner_client):
    post_completion(owner_client, visit_consent_page(owner_client))

    assert list_bank_accounts(owner_client) == [("Bank Aarhorn", "CH•• •••• 4821", "active")]


def test_issuer_of_the_redirect_reaches_the_adapter(owner_client, bank, monkeypatch):
    monkeypatch.setattr(bank, "complete_consent", Mock(wraps=bank.complete_consent))

    post_completion(
        owner_client, visit_consent_page(owner_client) | {"issuer": "https://a.example"}
    )

    assert bank.complete_consent.call_args.args[0].issuer == "https://a.example"


def test_declined_consent_links_nothing(account, owner_client):
    response = post_completion(owner_client, visit_consent_page(owner_client, "decline"))

    assert response.json == {
        "accountId": str(account.id),
        "bankName": "Bank Aarhorn",
        "bankAccount": None,
        "offeredAccounts": None,
    }


def test_state_is_single_use(owner_client):
    parameters = visit_consent_page(owner_client)
    post_completion(owner_client, {"state": parameters["state"]})

    assert post_completion(owner_client, parameters).json["code"] == "consent_invalid"


@pytest.mark.parametrize("decision", ["allow", "decline"])
def test_repeated_completion_returns_the_first_result(owner_client, decision):
    parameters = visit_consent_page(owner_client, decision)
    first = post_completion(owner_client, parameters)

    repetition = post_completion(owner_client, parameters)

    assert (repetition.status_code, repetition.json) == (200, first.json)


def test_late_repetition_does_not_link_a_removed_bank_account_again(owner_client):
    parameters = visit_consent_page(owner_client)
    bank_account = post_completion(owner_client, parameters).json["bankAccount"]
    owner_client.delete(f"/bank-accounts/{bank_account['id']}")

    post_completion(owner_client, parameters)

    assert list_bank_accounts(owner_client) == []


def test_repeated_start_leaves_one_unfinished_consent(owner_client):
    visit_consent_page(owner_client)

    visit_consent_page(owner_client)

    assert len(db.session.scalars(select(PendingConsent)).all()) == 1


def test_state_expires_after_30_minutes(owner_client, time_machine):
    parameters = visit_consent_page(owner_client)
    time_machine.move_to(get_now() + timedelta(minutes=30))

    assert post_completion(owner_client, parameters).json["code"] == "consent_invalid"


def test_expired_states_are_deleted(owner_client, time_machine):
    visit_consent_page(owner_client)
    time_machine.move_to(get_now() + timedelta(minutes=30))

    delete_expired_consent_states()

    assert db.session.scalars(select(PendingConsent)).all() == []


def test_state_of_another_user_is_refused(owner_client):
    parameters = visit_consent_page(create_client(create_account()))

    assert post_completion(owner_client, parameters).json["code"] == "consent_invalid"


def test_code_of_another_consent_fails_the_pkce_check(owner_client):
    foreign_code = visit_consent_page(create_client(create_account()))["code"]

    parameters = visit_consent_page(owner_client) | {"code": foreign_code}

    assert post_completion(owner_client, parameters).json["code"] == "consent_invalid"


def test_admin_who_was_demoted_meanwhile_cannot_complete_the_consent():
    admin = create_member(create_business_account(), Role.ADMIN)
    client = create_client(admin.account, admin.user)
    parameters = visit_consent_page(client)
    admin.role = Role.MEMBER
    db.session.commit()

    assert post_completion(client, parameters).status_code == 403


def test_unknown_bank_is_refused(owner_client):
    response = owner_client.post("/bank-consents", json={"bankId": "absent"})

    assert response.json["fields"] == {"bankId": "invalid"}


def test_linking_needs_a_verified_address():
    client = create_client(create_account(address_verified=False))

    response = client.post("/bank-consents", json={"bankId": "aarhorn"})

    assert response.json["code"] == "address_not_verified"


def test_bank_account_expires_with_its_consent(account, bank_account, time_machine):
    time_machine.move_to(bank_account.consent_expires_at + timedelta(seconds=1))

    assert list_bank_accounts(create_client(account))[0][2] == "expired"


def test_reconnecting_renews_the_same_bank_account(owner_client, bank_account):
    expire_consent(bank_account)

    renewed = post_completion(owner_client, visit_consent_page(owner_client)).json["bankAccount"]

    assert (renewed["id"], renewed["status"]) == (str(bank_account.id), "active")


def test_consent_for_another_iban_adds_a_bank_account(owner_client, bank_account):
    expire_consent(bank_account)

    post_completion(owner_client, visit_consent_page(owner_client, iban=SAVINGS_IBAN))

    assert list_bank_accounts(owner_client) == [
        ("Bank Aarhorn", "CH•• •••• 4821", "expired"),
        ("Bank Aarhorn", "CH•• •••• 5590", "active"),
    ]


def test_removal_unlists_the_bank_account_and_erases_its_token(owner_client, bank_account):
    owner_client.delete(f"/bank-accounts/{bank_account.id}")

    assert (list_bank_accounts(owner_client), db.session.scalar(select(BankConsent))) == ([], None)


def test_repeated_removal_succeeds(owner_client, bank_account):
    owner_client.delete(f"/bank-accounts/{bank_account.id}")

    assert owner_client.delete(f"/bank-accounts/{bank_account.id}").status_code == 204


def test_bank_account_with_a_pending_payment_cannot_be_removed(account, owner_client, bank_account):
    create_payment(account, bank_account=bank_account)

    response = owner_client.delete(f"/bank-accounts/{bank_account.id}")

    assert (response.status_code, response.json["code"]) == (409, "bank_account_in_use")


def test_payment_still_names_its_removed_bank_account(account, owner_client, bank_account):
    invoice = create_paid_invoice(account)

    owner_client.delete(f"/bank-accounts/{bank_account.id}")

    source = owner_client.get(f"/invoices/{invoice.id}").json["payment"]["bankAccount"]
    assert (source["bankName"], source["status"]) == ("Bank Aarhorn", "removed")
