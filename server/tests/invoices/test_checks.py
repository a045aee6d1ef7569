from uuid import uuid4

import pytest

from couvert.invoices.slips import save_slips
from tests.factories.accounts import create_business_account, create_client, create_member
from tests.factories.payments import (
    create_bank_account,
    create_invoice,
    create_payment,
    create_slip,
    post_payment,
)
from tests.support.statements import record_statements


@pytest.fixture
def account():
    return create_business_account()


@pytest.fixture
def member(account):
    return create_member(account, may_pay_invoices=False).user


@pytest.fixture
def member_client(account, member):
    return create_client(account, member)


def post_check(client, invoice, version=1):
    return client.post(f"/invoices/{invoice.id}/check", json={"version": version})


def get_invoice(client, invoice):
    return client.get(f"/invoices/{invoice.id}").json["invoice"]


def get_row(client):
    [row] = client.get("/invoices?status=open").json["items"]
    return row


def post_comment(client, invoice, text):
    body = {"clientId": uuid4(), "text": text}
    client.post(f"/documents/{invoice.document_id}/comments", json=body)


def test_check_records_the_member_and_the_version(owner_client, member_client, invoice):
    post_check(member_client, invoice)

    row = get_row(owner_client)

    assert (row["checkedBy"]["name"], row["checkedVersion"]) == ("Nadia Caflisch", 1)


def test_check_is_in_the_history(member_client, invoice):
    post_check(member_client, invoice)

    event = member_client.get(f"/documents/{invoice.document_id}").json["history"][-1]

    assert (event["kind"], event["actorName"]) == ("invoice_checked", "Nadia Caflisch")


def test_edit_clears_the_check(owner_client, member_client, invoice):
    post_check(member_client, invoice)

    owner_client.patch(f"/invoices/{invoice.id}", json={"version": 1, "message": "Thanks"})

    assert get_invoice(owner_client, invoice)["checkedAt"] is None


def test_refused_edit_keeps_the_check(owner_client, member_client, invoice):
    post_check(member_client, invoice)

    owner_client.patch(f"/invoices/{invoice.id}", json={"version": 1, "iban": "CH00"})

    assert get_invoice(owner_client, invoice)["checkedVersion"] == 1


def test_new_reading_with_another_amount_clears_the_check(member_client, invoice):
    post_check(member_client, invoice)

    save_slips(invoice.document, [create_slip("90.00")])

    assert invoice.checked_at is None


def test_check_neither_outdates_a_confirmation_nor_ends_with_it(
    account, owner_client, member_client, invoice
):
    post_check(member_client, invoice)

    response = post_payment(owner_client, invoice, create_bank_account(account), invoiceVersion=1)

    assert response.json["invoice"]["checkedBy"]["name"] == "Nadia Caflisch"


def test_check_of_an_outdated_version_is_refused(owner_client, member_client, invoice):
    owner_client.patch(f"/invoices/{invoice.id}", json={"version": 1, "amount": "800.00"})

    assert post_check(member_client, invoice, version=1).json["code"] == "invoice_changed"


def test_check_of_an_incomplete_invoice_is_refused(account, member_client):
    response = post_check(member_client, create_invoice(account, amount=None))

    assert response.json["fields"] == {"amount": "required"}


def test_check_of_a_scheduled_invoice_is_refused(account, member_client, invoice):
    create_payment(account, invoice, create_bank_account(account))

    assert post_check(member_client, invoice, version=2).json["code"] == "invoice_status_conflict"


def test_check_confirms_uncertain_details(account, member_client):
    response = post_check(member_client, create_invoice(account, confidence=0.5))

    assert response.json["invoice"]["needsCheck"] is False


def test_only_another_member_can_check_again(owner_client, member_client, invoice):
    own_detail = post_check(member_client, invoice).json

    other_detail = owner_client.get(f"/invoices/{invoice.id}").json

    assert (own_detail["canCheck"], other_detail["canCheck"]) == (False, True)


def test_row_has_the_latest_comment_and_the_count(owner_client, member_client, invoice):
    post_comment(owner_client, invoice, "Is this right?")
    post_comment(member_client, invoice, "Yes, as agreed.")

    row = get_row(owner_client)

    assert (row["latestComment"]["text"], row["commentCount"]) == ("Yes, as agreed.", 2)


def test_row_has_the_assignee(owner_client, member, invoice):
    body = {"clientId": uuid4(), "userId": member.id}
    owner_client.post(f"/documents/{invoice.document_id}/forward-to-member", json=body)

    assert get_row(owner_client)["assignee"]["name"] == "Nadia Caflisch"


def test_list_with_checks_and_comments_takes_three_statements(account, owner_client):
    for _ in range(3):
        invoice = create_invoice(account)
        client = create_client(account, create_member(account).user)
        post_check(client, invoice)
        post_comment(client, invoice, "Checked")

    with record_statements() as statements:
        owner_client.get("/invoices?status=open")

    assert len(statements) == 3
