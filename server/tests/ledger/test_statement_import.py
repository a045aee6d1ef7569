from decimal import Decimal

import pytest
from sqlalchemy import select

from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.ledger.models import StatementTransaction
from couvert.ledger.review import book_transaction, list_unmatched_transactions
from tests.factories.camt import build_camt, build_details, build_entry
from tests.factories.payments import REGULAR_IBAN, import_camt
from tests.support.concurrency import run_concurrently
from tests.support.ledger import get_result


def test_credit_with_the_personal_reference_raises_the_balance(account, reference):
    import_camt(build_camt(build_entry(build_details(reference))))

    assert get_result(account) == ("180.00", [])


def test_equal_transfers_with_different_ids_are_both_credited(account, reference):
    import_camt(build_camt(build_entry(build_details(reference, transaction_id="T1"))))
    import_camt(build_camt(build_entry(build_details(reference, transaction_id="T2"))))

    assert get_result(account) == ("260.00", [])


def test_simultaneous_imports_credit_once(app, account, reference):
    def import_file():
        with app.app_context():
            import_camt(build_camt(build_entry(build_details(reference))))

    run_concurrently([import_file] * 5)

    assert get_result(account) == ("180.00", [])


def test_statement_of_another_bank_account_credits_nothing(account, reference):
    content = build_camt(build_entry(build_details(reference)), iban=REGULAR_IBAN)

    assert import_camt(content) == {"not on COLLECTION_IBAN": 1}


def test_credit_in_euros_is_queued(account, reference):
    import_camt(build_camt(build_entry(currency="EUR", text=reference)))

    assert get_result(account) == ("100.00", ["not_chf"])


def test_converted_transfer_is_credited_with_its_booked_amount(account, reference):
    details = build_details(reference, "100.00", currency="EUR")

    import_camt(build_camt(build_entry(details, amount="93.10")))

    assert get_result(account) == ("193.10", [])


def test_converted_transfer_in_a_batch_is_credited_with_its_counter_value(account, reference):
    converted = build_details(reference, "100.00", "EUR", "T2", counter_value_chf="93.10")

    import_camt(build_camt(build_entry(build_details(reference), converted, amount="173.10")))

    assert get_result(account) == ("273.10", [])


def test_details_that_differ_from_the_entry_amount_are_queued(account, reference):
    import_camt(build_camt(build_entry(build_details(reference, "800.00"), amount="80.00")))

    assert get_result(account) == ("100.00", ["sum_mismatch"])


def test_batch_without_details_is_queued(account, reference):
    import_camt(build_camt(build_entry(batch_size=2, text=reference)))

    assert get_result(account) == ("100.00", ["batch_without_details"])


@pytest.mark.parametrize("step", [1, -1])
@pytest.mark.parametrize(
    "total",
    [
        build_entry(amount="160", batch_size=2),
        build_entry(amount="160", batch_size=""),
        build_entry(build_details(amount="160", transaction_id="B1"), amount="160", batch_size=2),
    ],
    ids=["with_batch_size", "without_batch_size", "with_summary_details"],
)
def test_batch_total_is_closed_by_its_details_in_either_order(account, reference, total, step):
    details = [build_details(reference, transaction_id=name) for name in ("T1", "T2")]

    for entry in [total, build_entry(*details, amount="160")][::step]:
        import_camt(build_camt(entry))

    assert get_result(account) == ("260.00", [])


@pytest.mark.parametrize("step", [1, -1])
def test_batch_of_one_transfer_is_credited_in_either_order(account, reference, step):
    for entry in [build_entry(), build_entry(build_details(reference))][::step]:
        import_camt(build_camt(entry))

    assert get_result(account) == ("180.00", [])


def test_details_of_one_entry_do_not_close_two_with_the_same_id(account, reference):
    import_camt(build_camt(build_entry(), build_entry()))

    import_camt(build_camt(build_entry(build_details(reference))))

    assert get_result(account) == ("180.00", ["unknown_reference", "unknown_reference"])


def test_equal_transfers_of_one_batch_are_credited_if_only_one_has_an_id(account, reference):
    details = [build_details(reference, transaction_id=name) for name in ("T1", "")]

    import_camt(build_camt(build_entry(*details, amount="160")))

    assert get_result(account) == ("260.00", [])


@pytest.mark.parametrize("values", [{"batch_size": 2}, {"currency": "EUR"}])
def test_batch_total_or_euro_credit_cannot_be_booked(account, values):
    import_camt(build_camt(build_entry(**values)))

    with pytest.raises(ConflictError):
        book_transaction(list_unmatched_transactions()[0], account.id)


def test_entry_that_arrives_with_and_without_details_is_credited_once(account, reference):
    import_camt(build_camt(build_entry(build_details(reference))))

    import_camt(build_camt(build_entry(text=reference)))

    assert get_result(account) == ("180.00", ["possible_duplicate"])


def test_debit_that_is_not_a_reversal_is_queued(account, reference):
    import_camt(build_camt(build_entry(direction="DBIT", text=f"Rückbuchung {reference}")))

    assert get_result(account) == ("100.00", ["unexplained_debit"])


def test_booked_transaction_keeps_nothing_about_its_payer(reference):
    import_camt(build_camt(build_entry(build_details(reference), text="Anna Keller")))

    row = db.session.scalars(select(StatementTransaction)).one()
    assert (row.amount, row.reference, row.description) == (Decimal("80.00"), None, None)
