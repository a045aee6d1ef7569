from datetime import date
from decimal import Decimal

import pytest

from couvert.extraction.results import SlipField
from couvert.invoices.actions import dismiss_invoice
from couvert.invoices.editing import edit_invoice
from couvert.invoices.models import InvoiceField
from tests.factories.accounts import get_owner_membership
from tests.factories.documents import create_document
from tests.factories.payments import create_invoices, create_payment, create_slip
from tests.support.events import capture_events


@pytest.fixture
def document(account):
    return create_document(account)


def test_each_slip_becomes_an_open_invoice(document):
    invoices = create_invoices(document, [create_slip("300.00"), create_slip("150.00")])

    assert [(invoice.status, invoice.amount) for invoice in invoices] == [
        ("open", Decimal("300.00")),
        ("open", Decimal("150.00")),
    ]


@pytest.mark.parametrize(("slips", "expected"), [([create_slip()], True), ([], False)])
def test_slips_decide_whether_the_document_is_an_invoice(document, slips, expected):
    create_invoices(document, slips)

    assert document.is_invoice is expected


def test_new_invoice_emits_events_for_itself_and_its_document(account, document):
    with capture_events(get_owner_membership(account).user) as events:
        [invoice] = create_invoices(document, [create_slip()])

    assert [(event["type"], event["resourceId"]) for event in events] == [
        ("invoice_changed", str(invoice.id)),
        ("document_changed", str(document.id)),
    ]


def test_repeated_extraction_changes_nothing(document):
    slips = [create_slip()]
    create_invoices(document, slips)

    assert [invoice.version for invoice in create_invoices(document, slips)] == [1]


@pytest.mark.parametrize("edited_message", ["Q2", None])
def test_extraction_keeps_an_edited_value(account, document, edited_message):
    [invoice] = create_invoices(document, [create_slip(message="Q1")])
    details = {InvoiceField.MESSAGE: edited_message}
    edit_invoice(get_owner_membership(account), invoice.id, 1, details)

    create_invoices(document, [create_slip(message="Q1")])

    assert invoice.message == edited_message


def test_extraction_updates_the_extracted_value_of_an_edited_field(account, document):
    [invoice] = create_invoices(document, [create_slip("80.00")])
    edit_invoice(get_owner_membership(account), invoice.id, 1, {InvoiceField.AMOUNT: Decimal(75)})

    create_invoices(document, [create_slip("86.00")])

    assert invoice.extracted_values["amount"] == "86.00"


def test_extraction_fills_a_field_that_an_edit_left_empty(account, document):
    [invoice] = create_invoices(document, [create_slip()])
    details = {InvoiceField.AMOUNT: Decimal("75.00"), InvoiceField.DUE_DATE: None}
    edit_invoice(get_owner_membership(account), invoice.id, 1, details)

    create_invoices(document, [create_slip(due_date=date(2027, 2, 8))])

    assert invoice.due_date == date(2027, 2, 8)


def test_extraction_leaves_a_scheduled_invoice_unchanged(account, document):
    [invoice] = create_invoices(document, [create_slip("80.00")])
    create_payment(account, invoice)

    create_invoices(document, [create_slip("90.00")])

    assert invoice.amount == Decimal("80.00")


def test_extraction_does_not_restore_a_dismissed_invoice(account, document):
    [invoice] = create_invoices(document, [create_slip()])
    dismiss_invoice(get_owner_membership(account), invoice.id, should_archive=False)

    assert create_invoices(document, [create_slip()]) == []


def test_uncertain_slip_marks_its_fields(document):
    uncertain_fields = (SlipField.AMOUNT, SlipField.CREDITOR_ADDRESS)

    [invoice] = create_invoices(
        document, [create_slip(confidence=0.6, fields_to_check=uncertain_fields)]
    )

    assert (invoice.needs_check, invoice.fields_to_check) == (True, ["amount", "creditorTown"])


@pytest.mark.parametrize(("is_unsupported", "expected"), [(False, "CHF"), (True, None)])
def test_currency_defaults_to_chf_unless_the_bill_is_in_another(document, is_unsupported, expected):
    slip = create_slip(currency=None, has_unsupported_currency=is_unsupported)

    (invoice,) = create_invoices(document, [slip])

    assert invoice.currency == expected
