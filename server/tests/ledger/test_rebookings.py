"""A bank reverses a top-up of CHF 80.00, and books it again under the same ids."""

import pytest

from couvert.ledger.review import book_transaction, list_unmatched_transactions
from tests.factories.camt import build_camt, build_details, build_entry, build_statement
from tests.factories.payments import import_camt
from tests.support.ledger import get_result


@pytest.fixture
def credit(reference):
    return build_entry(build_details(reference, uetr="U1"))


@pytest.fixture
def reversal(reference):
    return build_entry(build_details(reference, uetr="U1"), direction="DBIT", is_reversal=True)


def import_notifications(*entries):
    for index, entry in enumerate(entries):
        import_camt(build_camt(entry, message_id=f"M{index}"))


def set_booking_date(entry, booking_date):
    return entry.replace("<ValDt>", f"<BookgDt><Dt>{booking_date}</Dt></BookgDt><ValDt>")


def test_rebooking_on_the_same_day_is_queued(account, credit, reversal):
    import_notifications(credit, reversal, credit)

    assert get_result(account) == ("100.00", ["possible_duplicate"])


def test_rebooking_in_the_file_of_its_reversal_is_queued(account, credit, reversal):
    import_notifications(credit, reversal + credit)

    assert get_result(account) == ("100.00", ["possible_duplicate"])


def test_later_rebooking_is_queued_also_before_its_reversal_arrives(account, credit, reversal):
    first, second = (set_booking_date(credit, day) for day in ("2027-01-05", "2027-01-07"))

    import_notifications(first, second, reversal)

    assert get_result(account) == ("100.00", ["possible_duplicate"])


def test_assigned_rebooking_is_credited_once(account, credit, reversal):
    import_notifications(credit, reversal, credit)
    book_transaction(list_unmatched_transactions()[0], account.id)

    import_notifications(credit, reversal, credit)

    assert get_result(account) == ("180.00", [])


def test_statement_with_all_three_bookings_credits_the_rebooking(account, credit, reversal):
    import_notifications(credit)

    import_camt(build_statement(credit, reversal, credit))

    assert get_result(account) == ("180.00", [])


def test_statement_that_restates_a_reversed_top_up_changes_nothing(account, credit, reversal):
    import_notifications(credit, reversal)

    import_camt(build_statement(credit, reversal))

    assert get_result(account) == ("100.00", [])
