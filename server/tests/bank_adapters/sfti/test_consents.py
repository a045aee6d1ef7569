from datetime import timedelta

import pytest

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_queue import Queue
from couvert.payments.models import Payment
from couvert.payments.tasks import delete_expired_consent_states
from dev.fake_bank.scenarios import poll_payment
from dev.test_banks.sfti.bank import (
    DEFAULT_ACCOUNTS,
    HOUSEHOLD_IBAN,
    PRIVATE_IBAN,
    Fault,
    build_account,
)
from tests.factories.payments import post_payment
from tests.support.sfti import parse_query
from tests.support.tasks import run_queued_tasks

pytestmark = pytest.mark.usefixtures("sfti_bank")


def start_consent(client):
    return client.post("/bank-consents", json={"bankId": "rigiblick"})


def approve_consent(client, sfti_bank, accounts=DEFAULT_ACCOUNTS):
    """Return the body that the app sends after the bank's redirect."""
    url = start_consent(client).json["authorizationUrl"]
    query = parse_query(sfti_bank.approve_consent(url, accounts))
    return {"state": query["state"], "code": query["code"], "issuer": query["iss"]}


def complete_consent(client, body):
    return client.post("/bank-consents/complete", json=body)


def list_valid_tokens(sfti_bank):
    tokens = [(grant.access_token, grant.refresh_token) for grant in sfti_bank.grants]
    return [token for pair in tokens for token in pair if token]


def test_iban_with_several_currencies_is_offered_once(owner_client, sfti_bank):
    accounts = [*DEFAULT_ACCOUNTS, build_account(PRIVATE_IBAN, "Privatkonto EUR")]

    result = complete_consent(owner_client, approve_consent(owner_client, sfti_bank, accounts)).json

    assert [item["name"] for item in result["offeredAccounts"]] == ["Privatkonto", "Haushaltskonto"]


def test_link_pay_approve_and_remove(owner_client, sfti_bank, invoice):
    body = approve_consent(owner_client, sfti_bank)
    complete_consent(owner_client, body)
    selection = {"state": body["state"], "ibans": [PRIVATE_IBAN, HOUSEHOLD_IBAN]}
    owner_client.post("/bank-consents/accounts", json=selection)
    items = owner_client.get("/bank-accounts").json["items"]
    ids = {item["ibanMasked"][-1]: item["id"] for item in items}
    private_id, household_id = ids[PRIVATE_IBAN[-1]], ids[HOUSEHOLD_IBAN[-1]]

    post_payment(owner_client, invoice, sourceType="bank", bankAccountId=household_id)
    run_queued_tasks([Queue.PAYMENTS])
    [submission] = sfti_bank.submissions.values()
    assert submission.body["debtorAccount"]["identification"] == HOUSEHOLD_IBAN
    payment = owner_client.get(f"/invoices/{invoice.id}").json["payment"]
    assert (payment["status"], payment["notice"]) == ("pending", "awaiting_approval")

    sfti_bank.set_status(submission.payment_id, "ACSC")
    poll_payment(db.session.get_one(Payment, submission.payment_id))
    assert owner_client.get(f"/invoices/{invoice.id}").json["invoice"]["status"] == "paid"

    owner_client.delete(f"/bank-accounts/{household_id}")
    run_queued_tasks()
    assert len(list_valid_tokens(sfti_bank)) == 2
    owner_client.delete(f"/bank-accounts/{private_id}")
    run_queued_tasks()
    assert list_valid_tokens(sfti_bank) == []


def test_configured_bank_is_listed(owner_client):
    assert owner_client.get("/banks").json["items"] == [
        {
            "id": "rigiblick",
            "name": "Bank Rigiblick",
            "eBankingUrl": "https://login.bank.example/e-banking",
        }
    ]


def test_pushed_request_keeps_its_parameters_out_of_the_url(owner_client):
    url = start_consent(owner_client).json["authorizationUrl"]

    assert url.startswith("https://login.bank.example/authorize?")
    assert set(parse_query(url)) == {"client_id", "request_uri"}


def test_configured_parameters_are_pushed(owner_client, sfti_bank, configure_gateway):
    configure_gateway(authorization_parameters={"provider_id": "99999"})

    start_consent(owner_client)

    [parameters] = sfti_bank.pushed_requests.values()
    assert parameters["provider_id"] == "99999"


def test_bank_without_pushed_requests_is_linked(owner_client, sfti_bank, configure_gateway):
    configure_gateway(pushed_authorization_url=None)
    body = approve_consent(owner_client, sfti_bank, DEFAULT_ACCOUNTS[:1])

    assert complete_consent(owner_client, body).json["bankAccount"]["status"] == "active"


def test_failed_pushed_request_is_reported(owner_client, sfti_bank):
    sfti_bank.add_fault("oauth.push_authorization_request", Fault(503))

    assert start_consent(owner_client).json["code"] == "bank_unavailable"


def test_payment_accounts_of_all_pages_are_offered(owner_client, sfti_bank):
    result = complete_consent(owner_client, approve_consent(owner_client, sfti_bank)).json

    assert [(item["iban"], item["name"]) for item in result["offeredAccounts"]] == [
        (PRIVATE_IBAN, "Privatkonto"),
        (HOUSEHOLD_IBAN, "Haushaltskonto"),
    ]


def test_account_with_an_invalid_iban_is_not_offered(owner_client, sfti_bank):
    accounts = [build_account("CH0004835012345678009", "Privatkonto")]

    result = complete_consent(owner_client, approve_consent(owner_client, sfti_bank, accounts)).json

    assert result["offeredAccounts"] == []


@pytest.mark.parametrize("issuer", [{"issuer": "https://login.other.example"}, {}])
def test_code_with_another_issuer_is_not_sent(owner_client, sfti_bank, issuer):
    body = approve_consent(owner_client, sfti_bank)
    del body["issuer"]

    response = complete_consent(owner_client, body | issuer)

    assert response.json["code"] == "consent_invalid"
    assert [exchange.path for exchange in sfti_bank.exchanges] == ["/oauth/par"]


def test_refused_code_is_an_invalid_consent(owner_client, sfti_bank):
    body = approve_consent(owner_client, sfti_bank) | {"code": "unknown"}

    assert complete_consent(owner_client, body).json["code"] == "consent_invalid"


def test_completion_can_be_repeated_after_an_outage(owner_client, sfti_bank):
    body = approve_consent(owner_client, sfti_bank)
    sfti_bank.add_fault("oauth.issue_tokens", Fault(503))
    assert complete_consent(owner_client, body).json["code"] == "bank_unavailable"

    assert complete_consent(owner_client, body).status_code == 200


@pytest.mark.parametrize("status", [403, 503])
def test_tokens_are_revoked_if_the_accounts_cannot_be_listed(owner_client, sfti_bank, status):
    sfti_bank.add_fault("api.list_accounts", Fault(status))

    complete_consent(owner_client, approve_consent(owner_client, sfti_bank))

    assert list_valid_tokens(sfti_bank) == []


def test_revocation_is_repeated_after_an_outage(
    owner_client, sfti_bank, bank_account, time_machine
):
    sfti_bank.add_fault("oauth.revoke_token", Fault(503))
    owner_client.delete(f"/bank-accounts/{bank_account.id}")
    run_queued_tasks()
    assert len(list_valid_tokens(sfti_bank)) == 2

    time_machine.move_to(get_now() + timedelta(hours=1))
    delete_expired_consent_states()
    run_queued_tasks()

    assert list_valid_tokens(sfti_bank) == []
