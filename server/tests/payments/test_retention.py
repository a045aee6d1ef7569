from datetime import timedelta

import time_machine
from sqlalchemy import delete, select

from couvert.accounts.models import Account
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.deletion.trash import purge_expired_documents
from couvert.invoices.models import Invoice
from couvert.payments.cancellation import cancel_payment
from couvert.payments.models import Payment
from couvert.payments.retention import has_unsettled_payment
from tests.factories.payments import create_invoice, create_paid_invoice, create_payment


def purge_document(client, document_id):
    client.delete(f"/documents/{document_id}")
    with time_machine.travel(get_now() + timedelta(days=31)):
        purge_expired_documents()


def test_open_invoice_in_the_trash_leaves_the_list_and_the_summary(owner_client, invoice):
    owner_client.delete(f"/documents/{invoice.document_id}")

    assert owner_client.get("/invoices?status=open").json["items"] == []
    assert owner_client.get("/invoices/summary").json["openCount"] == 0


def test_restoring_a_document_lists_its_invoice_again(owner_client, invoice):
    owner_client.delete(f"/documents/{invoice.document_id}")

    owner_client.post("/trash/restore", json={"documentIds": [str(invoice.document_id)]})

    assert len(owner_client.get("/invoices?status=open").json["items"]) == 1


def test_invoice_without_a_payment_is_purged_with_its_document(owner_client, invoice):
    purge_document(owner_client, invoice.document_id)

    assert db.session.scalars(select(Invoice)).all() == []


def test_payment_record_outlives_its_document(account, owner_client):
    invoice = create_paid_invoice(account)

    purge_document(owner_client, invoice.document_id)

    detail = owner_client.get(f"/invoices/{invoice.id}").json
    assert (detail["invoice"]["document"], detail["payment"]["status"]) == (None, "executed")


def test_paid_invoice_of_a_purged_document_still_warns_of_a_duplicate(account, owner_client):
    invoice = create_paid_invoice(account)
    purge_document(owner_client, invoice.document_id)

    copy = create_invoice(account, reference=invoice.reference)

    [warning] = owner_client.get(f"/invoices/{copy.id}").json["warnings"]
    assert warning["kind"] == "possible_duplicate"


def test_invoice_with_a_cancelled_payment_stays_hidden_after_the_purge(
    account, owner_client, invoice
):
    cancel_payment(account.id, create_payment(account, invoice).id)

    purge_document(owner_client, invoice.document_id)

    assert owner_client.get("/invoices?status=open").json["items"] == []


def test_pending_payment_is_unsettled(account):
    create_payment(account)

    assert has_unsettled_payment(account.id)


def test_executed_payment_is_settled(account):
    create_paid_invoice(account)

    assert not has_unsettled_payment(account.id)


def test_payments_are_deleted_with_their_account(account):
    create_paid_invoice(account)
    cancel_payment(account.id, create_payment(account).id)

    db.session.execute(delete(Account))

    assert db.session.scalars(select(Payment)).all() == []
