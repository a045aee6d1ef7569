from datetime import UTC, date, datetime
from decimal import Decimal

import pypdfium2
import pytest
import zxingcpp
from sqlalchemy import select

from couvert.accounts.models import Plan
from couvert.core.database import db
from couvert.core.file_storage import read_file
from couvert.core.translations import Language
from couvert.documents.models import Document
from couvert.invoices.models import Invoice
from couvert.subscriptions.lifecycle import upgrade_plan
from couvert.subscriptions.tasks import enqueue_undelivered_bills
from tests.factories.accounts import create_account, create_business_account, create_user
from tests.support.tasks import pop_queued_tasks, run_queued_tasks


@pytest.fixture(autouse=True)
def set_issue_date(time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC))


def upgrade_and_get_invoice(account):
    upgrade_plan(account.id, Plan.STANDARD)
    run_queued_tasks()
    return db.session.scalars(select(Invoice)).one()


def open_bill_page():
    return pypdfium2.PdfDocument(read_file(db.session.scalar(select(Document.file_key))))[0]


def list_document_titles():
    return db.session.scalars(select(Document.title)).all()


@pytest.mark.parametrize("language", Language)
def test_bill_arrives_as_an_invoice_with_its_payment_details(language):
    invoice = upgrade_and_get_invoice(create_account(create_user(language=language)))

    assert invoice.creditor_name == "Couvert AG"
    assert (invoice.amount, invoice.due_date) == (Decimal("119.00"), date(2027, 2, 8))


def test_bill_is_delivered_to_a_full_account():
    upgrade_and_get_invoice(create_account(storage_used_bytes=20 * 1024**3))

    assert list_document_titles() == ["Couvert Standard, yearly invoice 2027"]


def test_qr_code_names_the_debtor_in_permitted_characters():
    upgrade_and_get_invoice(create_business_account(name="<L’Été> & 李"))

    payload = zxingcpp.read_barcode(open_bill_page().render(scale=3).to_pil()).text

    assert "<L'Été> & ." in payload.splitlines()


def test_bill_prints_its_vat():
    upgrade_and_get_invoice(create_account())

    text = open_bill_page().get_textpage().get_text_bounded()

    assert "Includes 8.1% VAT (CHE-123.456.788 MWST) CHF 8.92" in text


def test_qr_code_states_the_vat_as_swico_data():
    upgrade_and_get_invoice(create_account())

    payload = zxingcpp.read_barcode(open_bill_page().render(scale=3).to_pil()).text

    assert payload.endswith("/11/270109/30/123456788/31/270109280108/32/8.1/40/0:30")


def test_periodic_task_delivers_a_bill_whose_task_was_lost():
    upgrade_plan(create_account().id, Plan.PREMIUM)
    db.session.commit()
    pop_queued_tasks()

    enqueue_undelivered_bills()
    enqueue_undelivered_bills()
    run_queued_tasks()

    assert list_document_titles() == ["Couvert Premium, yearly invoice 2027"]


def test_operator_lists_the_reference_that_the_customer_pays_with(app):
    account = create_account()
    invoice = upgrade_and_get_invoice(account)

    result = app.test_cli_runner().invoke(args="subscriptions list-bills")

    assert result.output.rstrip().split("\t")[1:] == [
        "2027-01-09",
        invoice.reference,
        "119.00",
        "8.92",
        "119.00",
        "deadline 2027-04-09, statements until -",
        str(account.id),
    ]
