import pytest
from sqlalchemy import update

from couvert.core.database import db
from couvert.ledger.models import StatementTransaction
from couvert.ledger.review import book_transaction, close_review, list_unmatched_transactions
from couvert.ledger.top_up_instructions import get_top_up_reference
from tests.factories.accounts import create_account
from tests.factories.camt import build_camt, build_details, build_entry, build_statement
from tests.factories.payments import import_camt
from tests.support.ledger import get_result


def build_top_up(reference, entry_id="", transaction_id="", uetr="", **entry_values):
    """Return an entry of CHF 80.00 that has only the given ids."""
    details = build_details(reference, transaction_id=transaction_id, uetr=uetr)
    return build_entry(details, entry_id=entry_id, **entry_values)


@pytest.mark.parametrize("step", [1, -1])
@pytest.mark.parametrize(
    ("notification_ids", "statement_ids"),
    [
        ({"transaction_id": "T1"}, {"entry_id": "E1"}),
        ({"transaction_id": "T1"}, {"uetr": "U1"}),
        ({"transaction_id": "T1"}, {"transaction_id": "S1"}),
        ({"entry_id": "E1"}, {"entry_id": "S1"}),
        ({"uetr": "U1"}, {}),
        ({}, {}),
    ],
)
def test_top_up_without_a_common_id_is_queued(
    account, reference, notification_ids, statement_ids, step
):
    notification = build_camt(build_top_up(reference, **notification_ids))
    statement = build_statement(build_top_up(reference, **statement_ids))

    for content in [notification, statement][::step]:
        import_camt(content)

    assert get_result(account) == ("180.00", ["possible_duplicate"])


@pytest.mark.parametrize("transaction_id", ["", "S1"])
def test_equal_uetr_proves_two_transactions_equal(account, reference, transaction_id):
    import_camt(build_camt(build_top_up(reference, transaction_id="T1", uetr="U1")))

    import_camt(build_statement(build_top_up(reference, transaction_id=transaction_id, uetr="U1")))

    assert get_result(account) == ("180.00", [])


def test_different_uetr_proves_two_transactions_distinct(account, reference):
    import_camt(build_camt(build_top_up(reference, transaction_id="T1", uetr="U1")))

    import_camt(build_statement(build_top_up(reference, uetr="U2")))

    assert get_result(account) == ("260.00", [])


def test_different_entry_ids_of_two_notifications_prove_them_distinct(account, reference):
    import_camt(build_camt(build_top_up(reference, entry_id="E1")))

    import_camt(build_camt(build_top_up(reference, entry_id="E2")))

    assert get_result(account) == ("260.00", [])


def test_reversal_with_the_uetr_of_its_top_up_is_booked(account, reference):
    import_camt(build_camt(build_top_up(reference, uetr="U1")))

    import_camt(build_camt(build_top_up(reference, uetr="U1", direction="DBIT", is_reversal=True)))

    assert get_result(account) == ("100.00", [])


@pytest.mark.parametrize(
    ("build_file", "value_date"), [(build_camt, "2027-01-05"), (build_statement, "2027-01-06")]
)
def test_top_up_that_is_booked_again_after_its_reversal_is_queued(
    account, reference, build_file, value_date
):
    transfer = {"uetr": "U1", "value_date": "2027-01-05"}
    import_camt(build_camt(build_top_up(reference, transaction_id="T1", **transfer)))
    reversal = build_top_up(
        reference, transaction_id="T2", direction="DBIT", is_reversal=True, **transfer
    )
    second_credit = build_top_up(reference, transaction_id="T3", uetr="U1", value_date=value_date)

    import_camt(build_file(reversal, second_credit))

    assert get_result(account) == ("100.00", ["possible_duplicate"])


def test_second_equal_top_up_without_ids_can_be_assigned(account, reference):
    import_camt(build_camt(build_top_up(reference), message_id="M1"))
    import_camt(build_camt(build_top_up(reference), message_id="M2"))

    book_transaction(list_unmatched_transactions()[0], account.id)

    assert get_result(account) == ("260.00", [])


def test_repeated_import_of_a_file_without_ids_changes_nothing(account, reference):
    import_camt(build_camt(build_top_up(reference)))

    import_camt(build_camt(build_top_up(reference)))

    assert get_result(account) == ("180.00", [])


def test_dismissed_duplicate_is_not_queued_again(account, reference):
    import_camt(build_camt(build_top_up(reference)))
    import_camt(build_statement(build_top_up(reference)))
    close_review(list_unmatched_transactions()[0])

    import_camt(build_statement(build_top_up(reference)))

    assert get_result(account) == ("180.00", [])


def test_equal_top_up_on_another_value_date_is_credited(account, reference):
    import_camt(build_camt(build_top_up(reference, value_date="2027-01-05")))

    import_camt(build_camt(build_top_up(reference, value_date="2027-01-06")))

    assert get_result(account) == ("260.00", [])


def test_equal_amount_for_another_account_is_credited(account, reference):
    import_camt(build_camt(build_top_up(get_top_up_reference(create_account().id))))

    import_camt(build_camt(build_top_up(reference)))

    assert get_result(account) == ("180.00", [])


def test_one_earlier_top_up_queues_only_one_of_two_in_a_statement(account, reference):
    import_camt(build_camt(build_top_up(reference)))

    import_camt(build_statement(build_top_up(reference), build_top_up(reference)))

    assert get_result(account) == ("260.00", ["possible_duplicate"])


def test_new_top_up_beside_an_imported_one_is_credited(account, reference):
    first, second = (build_top_up(reference, transaction_id=name) for name in ("T1", "T2"))
    import_camt(build_camt(first))

    import_camt(build_statement(second, first))

    assert get_result(account) == ("260.00", [])


def test_top_up_is_compared_with_a_row_that_has_no_message_type(account, reference):
    import_camt(build_camt(build_top_up(reference, transaction_id="T1")))
    db.session.execute(update(StatementTransaction).values(message_type=None))

    import_camt(build_statement(build_top_up(reference, transaction_id="S1")))

    assert get_result(account) == ("180.00", ["possible_duplicate"])
