from datetime import date

import pytest

from couvert.payments.review import review_payments
from tests.factories.accounts import create_client, create_member, get_owner_membership
from tests.factories.payments import QR_IBAN, create_invoice, create_payment
from tests.factories.repeats import create_repeat
from tests.invoices.repeats.helpers import create_rent_bill, list_created_invoices


def list_warnings(account, invoice):
    return create_client(account).get(f"/invoices/{invoice.id}").json["warnings"]


def test_amount_that_another_member_changed_causes_a_warning(account, rent, run_beat_on):
    repeat = create_repeat(account, rent, "2027-01-01")
    member_client = create_client(account, create_member(account).user)
    member_client.patch(f"/repeats/{repeat.id}", json={"amount": "1720.00"})

    run_beat_on("2027-01-01")

    [warning] = list_warnings(account, list_created_invoices()[0])
    assert [(change["previousValue"], change["newValue"]) for change in warning["changes"]] == [
        ("1670.00", "1720.00")
    ]


def test_next_months_rent_is_no_duplicate(account, rent, bank_account, run_beat_on):
    create_payment(account, rent, bank_account)
    create_repeat(account, rent, "2027-01-01")

    run_beat_on("2026-12-22")

    assert list_warnings(account, list_created_invoices()[0]) == []


def test_undated_rent_that_was_paid_late_is_no_duplicate_of_the_next(
    account, bank_account, run_beat_on
):
    undated_rent = create_invoice(account)
    create_payment(account, undated_rent, bank_account)
    create_repeat(account, undated_rent, "2026-12-12")

    run_beat_on("2026-12-02")

    assert list_warnings(account, list_created_invoices()[0]) == []


@pytest.mark.parametrize(
    ("due_date", "expected_kinds"),
    [
        ("2026-12-17", ["possible_duplicate"]),
        ("2027-01-16", ["possible_duplicate"]),
        ("2027-01-17", []),
    ],
)
def test_creditors_bill_is_a_duplicate_within_half_a_period_whatever_its_reference(
    account, rent, bank_account, run_beat_on, due_date, expected_kinds
):
    create_repeat(account, rent, "2027-01-01")
    run_beat_on("2026-12-22")
    create_payment(account, list_created_invoices()[0], bank_account)

    bill = create_rent_bill(account, due_date, reference="Rent 2027-01")

    assert [warning["kind"] for warning in list_warnings(account, bill)] == expected_kinds


def test_created_invoice_is_a_duplicate_of_the_creditors_paid_bill(
    account, rent, bank_account, run_beat_on
):
    create_repeat(account, rent, "2027-01-01")
    bill = create_rent_bill(account, "2026-12-31", reference="Rent 2027-01")
    create_payment(account, bill, bank_account)

    run_beat_on("2026-12-22")

    [warning] = list_warnings(account, list_created_invoices()[0])
    assert warning["earlierInvoice"]["id"] == str(bill.id)


def test_next_months_rent_with_the_same_qr_reference_is_no_duplicate(
    account, bank_account, run_beat_on
):
    rent = create_invoice(account, iban=QR_IBAN, due_date=date(2026, 12, 1))
    create_payment(account, rent, bank_account)
    create_repeat(account, rent, "2027-01-01")

    run_beat_on("2026-12-22")

    assert list_warnings(account, list_created_invoices()[0]) == []


@pytest.mark.parametrize("reference", [None, "Flat 3b"])
def test_two_periods_can_be_paid_together(account, run_beat_on, reference):
    rent = create_rent_bill(account, "2026-12-01", reference)
    create_repeat(account, rent, "2027-01-01")
    run_beat_on("2026-12-22")
    invoice_ids = [rent.id, list_created_invoices()[0].id]

    review = review_payments(get_owner_membership(account), invoice_ids)

    assert [item.invoice.id for item in review.payable] == invoice_ids
