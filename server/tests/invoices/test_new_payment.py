from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.models import DocumentSource
from couvert.invoices.models import Invoice
from couvert.reminders.sending import list_account_ids_to_remind
from dev.fake_bank.scenarios import execute_payment
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import (
    QR_IBAN,
    REGULAR_IBAN,
    create_accepted_payment,
    create_invoice,
    create_paid_invoice,
    create_payment,
)
from tests.factories.repeats import create_manual_invoice, post_new_payment
from tests.support.invoices import list_warning_kinds

OTHER_IBAN = "CH5604835012345678009"


@pytest.fixture
def account():
    return create_business_account()


@pytest.fixture
def member_client(account):
    member = create_member(account)
    member.user.name = "Nadia Caflisch"
    db.session.commit()
    return create_client(account, member.user)


def count_invoices():
    db.session.rollback()
    return db.session.scalar(select(func.count(Invoice.id)))


def list_open_ids(client):
    return [item["id"] for item in client.get("/invoices?status=open").json["items"]]


def list_changes(client, response):
    warnings = client.get(f"/invoices/{response.json['invoice']['id']}").json["warnings"]
    return [
        (change["field"], change["previousValue"], change["newValue"], change["authorName"])
        for warning in warnings
        for change in warning["changes"]
    ]


def test_new_payment_is_an_open_invoice_without_a_document(owner_client):
    invoice = post_new_payment(owner_client).json["invoice"]

    assert (invoice["status"], invoice["document"], invoice["isManual"]) == ("open", None, True)
    assert list_open_ids(owner_client) == [invoice["id"]]


def test_new_payment_needs_no_check_and_has_no_warning_for_its_author(owner_client):
    detail = post_new_payment(owner_client).json

    assert (detail["invoice"]["needsCheck"], detail["warnings"]) == (False, [])


def test_invalid_details_create_nothing(owner_client):
    response = post_new_payment(owner_client, iban=QR_IBAN, reference=None, creditorTown=None)

    assert response.json["fields"] == {
        "reference": "qr_reference_required",
        "creditorTown": "required",
    }
    assert count_invoices() == 0


def test_retry_with_a_corrected_amount_updates_the_first_invoice(owner_client):
    client_id = str(uuid4())
    post_new_payment(owner_client, clientId=client_id)

    response = post_new_payment(owner_client, clientId=client_id, amount="167.00")

    assert (response.json["invoice"]["amount"], count_invoices()) == ("167.00", 1)


def test_bank_pays_a_new_payment(account, bank_account):
    invoice = create_manual_invoice(account)

    execute_payment(create_accepted_payment(account, invoice, bank_account))

    assert invoice.status == "paid"


def test_due_reminder_covers_a_new_payment(account):
    create_manual_invoice(account, dueDate=get_today() + timedelta(days=2))

    assert list_account_ids_to_remind() == [account.id]


def test_mistaken_new_payment_can_be_removed(account, owner_client):
    invoice = create_manual_invoice(account)

    owner_client.post(f"/invoices/{invoice.id}/dismiss", json={"archiveDocument": False})

    assert list_open_ids(owner_client) == []


def test_removal_of_a_new_payment_can_be_undone(account, owner_client):
    invoice = create_manual_invoice(account)
    owner_client.post(f"/invoices/{invoice.id}/dismiss", json={"archiveDocument": False})

    owner_client.post(f"/invoices/{invoice.id}/restore")

    assert list_open_ids(owner_client) == [str(invoice.id)]


def test_second_new_payment_of_the_same_bill_is_a_duplicate(account, owner_client, bank_account):
    create_payment(account, create_manual_invoice(account), bank_account)

    assert list_warning_kinds(post_new_payment(owner_client)) == ["possible_duplicate"]


def test_two_unpaid_new_payments_of_the_same_bill_are_copies(account, owner_client):
    first_invoice = create_manual_invoice(account)

    assert post_new_payment(owner_client).json["invoice"]["unpaidCopyId"] == str(first_invoice.id)


def test_iban_that_only_a_mailed_bill_states_is_a_first_payment(account, owner_client):
    document = create_document(
        account, source=DocumentSource.EMAIL, mail_from_address="bills@quickmail.example"
    )
    create_invoice(account, document, iban=REGULAR_IBAN, reference="Other")

    [warning] = post_new_payment(owner_client).json["warnings"]

    assert (warning["kind"], warning["mail"]["fromAddress"]) == (
        "first_payment",
        "bills@quickmail.example",
    )


def test_another_member_sees_who_entered_the_details(owner_client, member_client):
    response = post_new_payment(member_client)

    assert list_changes(owner_client, response) == [
        ("iban", None, REGULAR_IBAN, "Nadia Caflisch"),
        ("reference", None, "Flat 3b", "Nadia Caflisch"),
        ("amount", None, "1670.00", "Nadia Caflisch"),
        ("currency", None, "CHF", "Nadia Caflisch"),
    ]


def test_iban_that_another_member_entered_on_the_partner_causes_a_warning(
    account, owner_client, member_client
):
    partner = create_partner(account, iban=OTHER_IBAN)
    member_client.patch(f"/partners/{partner.id}", json={"iban": REGULAR_IBAN})

    response = post_new_payment(owner_client, partnerId=str(partner.id))

    assert list_changes(owner_client, response) == [("iban", None, REGULAR_IBAN, "Nadia Caflisch")]


def test_iban_that_another_member_merged_into_the_partner_causes_a_warning(
    account, owner_client, member_client
):
    partner, source = create_partner(account), create_partner(account, "Other", iban=REGULAR_IBAN)
    member_client.post(f"/partners/{partner.id}/merge", json={"sourcePartnerId": source.id})

    response = post_new_payment(owner_client, partnerId=str(partner.id))

    assert list_changes(owner_client, response) == [("iban", None, REGULAR_IBAN, "Nadia Caflisch")]


def test_own_iban_instead_of_the_partners_causes_no_warning(account, owner_client, member_client):
    partner = create_partner(account)
    member_client.patch(f"/partners/{partner.id}", json={"iban": OTHER_IBAN})

    response = post_new_payment(owner_client, partnerId=str(partner.id), templateIban=OTHER_IBAN)

    assert list_changes(owner_client, response) == []


def test_iban_that_the_partner_no_longer_has_is_refused(account, owner_client):
    partner = create_partner(account, iban=OTHER_IBAN)

    response = post_new_payment(owner_client, partnerId=str(partner.id), templateIban=REGULAR_IBAN)

    assert response.json["fields"] == {"iban": "iban_outdated"}


def test_pay_again_keeps_the_edit_of_another_member(account, owner_client, member_client):
    source = create_invoice(account, iban=OTHER_IBAN, reference=None)
    member_client.patch(
        f"/invoices/{source.id}", json={"version": source.version, "iban": REGULAR_IBAN}
    )

    response = post_new_payment(owner_client, sourceInvoiceId=str(source.id))

    assert list_changes(owner_client, response) == [
        ("iban", OTHER_IBAN, REGULAR_IBAN, "Nadia Caflisch")
    ]


def test_template_of_an_invoice_omits_its_due_date(account, owner_client):
    source = create_invoice(account, due_date=get_today())

    values = owner_client.get(f"/invoices/template?sourceInvoiceId={source.id}").json["values"]

    assert (values["amount"], "dueDate" in values) == ("80.00", False)


def test_template_of_a_partner_has_the_address_of_its_last_bill(account, owner_client):
    create_invoice(account)
    partner = create_partner(account, "Aarlicht", iban=QR_IBAN)

    values = owner_client.get(f"/invoices/template?partnerId={partner.id}").json["values"]

    assert values == {
        "creditorName": "Aarlicht",
        "iban": QR_IBAN,
        "creditorStreet": "Werkstrasse",
        "creditorBuildingNumber": "8",
        "creditorPostalCode": "5000",
        "creditorTown": "Aarau",
        "creditorCountry": "CH",
    }


def test_invoice_of_another_account_is_no_template(owner_client):
    source = create_invoice(create_account())

    assert owner_client.get(f"/invoices/template?sourceInvoiceId={source.id}").status_code == 404


def test_recently_paid_lists_the_last_invoice_of_each_creditor(account, owner_client):
    create_paid_invoice(account, amount="10.00")
    create_paid_invoice(account, amount="20.00")
    create_paid_invoice(account, amount="30.00", creditor_name="Fonaris Telecom AG")
    create_invoice(account, amount="40.00")

    items = owner_client.get("/invoices/recently-paid").json["items"]

    assert [item["amount"] for item in items] == ["30.00", "20.00"]
