from datetime import date, timedelta
from decimal import Decimal

import pytest

from couvert.core.database import db
from couvert.ledger.review import list_unmatched_transactions
from couvert.subscriptions.coverage import find_last_covered_day
from tests.factories.billing import (
    UNKNOWN_REFERENCE,
    build_billing_notification,
    build_billing_statement,
    build_credit,
    build_reversal,
)
from tests.factories.camt import build_entry
from tests.support.mailbox import list_subjects

FIRST_DAY = date(2027, 1, 9)


def test_credit_settles_the_bill_of_its_reference(bill, import_file):
    output = import_file(build_billing_notification(build_credit(bill.reference)))

    assert bill.open_chf == 0
    assert "Billing account: 1 payments of bills" in output


def test_import_works_without_the_transaction_account(app, settings, bill, import_file):
    app.extensions["settings"] = settings.model_copy(
        update={"transaction_account_enabled": False, "collection_iban": None}
    )

    import_file(build_billing_notification(build_credit(bill.reference)))

    assert bill.open_chf == 0


def test_equal_parts_of_one_day_add_up_across_files(bill, import_file):
    import_file(build_billing_notification(build_credit(bill.reference, "50.00", "T1")))
    import_file(build_billing_notification(build_credit(bill.reference, "50.00", "T2")))

    assert bill.open_chf == Decimal("19.00")


def test_repeated_import_counts_once(bill, import_file):
    content = build_billing_notification(build_credit(bill.reference, "50.00"))

    import_file(content)
    import_file(content)

    assert bill.open_chf == Decimal("69.00")


def test_credit_without_a_date_counts_once_on_a_later_day(bill, import_file, time_machine):
    content = build_billing_notification(build_credit(bill.reference, value_date=""))
    import_file(content)
    time_machine.shift(timedelta(days=1))

    import_file(content)

    db.session.refresh(bill)
    assert bill.open_chf == 0


def test_transfer_in_a_statement_and_a_notification_counts_once(bill, import_file):
    restated_credit = build_credit(bill.reference, "50.00", "another-id")

    import_file(build_billing_notification(build_credit(bill.reference, "50.00")))
    import_file(build_billing_statement("2027-01-20", "2027-01-20", restated_credit))

    assert bill.open_chf == Decimal("69.00")


def test_operator_is_notified_of_a_second_payment(settings, bill, import_file):
    import_file(build_billing_notification(build_credit(bill.reference)))

    import_file(build_billing_notification(build_credit(bill.reference, transaction_id="T2")))

    assert list_subjects(settings.operator_email) == [
        f"Subscription bill {bill.number} is overpaid"
    ]


@pytest.mark.parametrize(
    "builders", [(build_credit, build_reversal), (build_reversal, build_credit)]
)
def test_reversal_reopens_the_bill_in_any_order(bill, import_file, builders):
    for build in builders:
        import_file(build_billing_notification(build(bill.reference)))

    assert bill.open_chf == Decimal("119.00")


def test_operators_own_payment_with_the_same_reference_is_ignored(bill, import_file):
    debit = build_credit(bill.reference, "40.00", "T2", direction="DBIT")

    import_file(build_billing_notification(build_credit(bill.reference), debit))

    assert bill.open_chf == 0


def test_credit_without_a_bill_is_counted_but_is_no_top_up(import_file):
    output = import_file(build_billing_notification(build_credit(UNKNOWN_REFERENCE)))

    assert "Billing account: 1 without a bill" in output
    assert list_unmatched_transactions() == []


def test_payment_is_imported_after_the_purge_of_its_account(account, bill, import_file):
    content = build_billing_notification(build_credit(bill.reference))
    import_file(content)
    db.session.delete(account)

    assert "1 already imported" in import_file(content)


def test_notification_covers_no_day(import_file):
    import_file(build_billing_notification(build_credit(UNKNOWN_REFERENCE)))

    assert find_last_covered_day(FIRST_DAY) is None


@pytest.mark.parametrize(
    ("first_day", "opening_balance", "expected_day"),
    [
        pytest.param("2027-02-01", "5.00", date(2027, 2, 28), id="adjacent"),
        pytest.param("2027-02-10", "0.00", date(2027, 2, 28), id="gap without a booking"),
        pytest.param("2027-02-10", "119.00", date(2027, 1, 31), id="missing statement"),
    ],
)
def test_coverage_ends_at_a_missing_statement(
    import_file, first_day, opening_balance, expected_day
):
    import_file(build_billing_statement(first_day, "2027-02-28", opening=opening_balance))
    import_file(build_billing_statement("2027-01-01", "2027-01-31"))

    assert find_last_covered_day(FIRST_DAY) == expected_day


def test_coverage_needs_the_statements_since_the_first_day(import_file):
    import_file(build_billing_statement("2027-02-01", "2027-04-30", opening="119.00"))

    assert find_last_covered_day(FIRST_DAY) is None


def test_missing_statement_before_the_first_day_is_no_gap(import_file):
    import_file(build_billing_statement("2027-01-01", "2027-01-04"))
    import_file(build_billing_statement("2027-01-08", "2027-01-31", opening="119.00"))

    assert find_last_covered_day(FIRST_DAY) == date(2027, 1, 31)


def import_batch_total(import_file):
    batch_total = build_entry(amount="238.00", batch_size=2, value_date="2027-01-20")
    import_file(build_billing_statement("2027-01-01", "2027-01-31", batch_total))


def test_coverage_ends_before_a_batch_without_details(import_file):
    import_batch_total(import_file)

    assert find_last_covered_day(FIRST_DAY) == date(2027, 1, 19)


def test_details_of_a_batch_complete_the_coverage(import_file):
    import_batch_total(import_file)

    import_file(build_billing_notification(*[build_credit(UNKNOWN_REFERENCE)] * 2))

    assert find_last_covered_day(FIRST_DAY) == date(2027, 1, 31)
