import pytest

from couvert.core.database import db
from couvert.ledger.movements import find_unbalanced_account_ids
from couvert.ledger.review import book_transaction, close_review, list_unmatched_transactions
from couvert.payments.cancellation import cancel_payment
from couvert.payments.reconciliation import refund_returned_payments
from dev.fake_bank.scenarios import execute_payment
from tests.factories.accounts import create_client, get_owner_membership
from tests.factories.camt import build_camt, build_details, build_entry
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_funded_account,
    create_invoice,
    create_payment,
    create_top_up,
    import_camt,
    post_payment,
)
from tests.support.events import capture_events
from tests.support.ledger import get_result


def build_reversal(reference, amount):
    return build_entry(
        amount=amount, direction="DBIT", is_reversal=True, entry_id="R1", text=reference
    )


@pytest.fixture
def uncovered_reversal(reference):
    """A reversal of CHF 150.00 on a balance of CHF 100.00."""
    import_camt(build_camt(build_reversal(reference, "150.00")))
    return list_unmatched_transactions()[0]


def test_credit_is_booked_before_a_reversal_that_precedes_it(account, reference):
    content = build_camt(build_reversal(reference, "150.00"), build_entry(build_details(reference)))

    assert import_camt(content) == {"credited": 1, "reversed": 1}
    assert get_result(account) == ("30.00", [])


def test_reversal_is_booked_after_the_return_in_its_file(account, reference):
    payment = create_accepted_payment(account)
    execute_payment(payment)
    payment_return = build_entry(build_details(end_to_end_id=payment.id.hex), is_reversal=True)

    import_camt(build_camt(build_reversal(reference, "100.00"), payment_return))
    refund_returned_payments()

    assert get_result(account) == ("0.00", [])


@pytest.mark.usefixtures("uncovered_reversal")
def test_reversal_above_the_balance_is_queued(account):
    assert get_result(account) == ("100.00", ["reversal_not_covered"])


@pytest.mark.usefixtures("uncovered_reversal")
def test_uncovered_reversal_blocks_spending(account, owner_client):
    response = post_payment(owner_client, create_invoice(account))

    assert (response.status_code, response.json["code"]) == (409, "balance_blocked")


@pytest.mark.usefixtures("uncovered_reversal")
def test_uncovered_reversal_does_not_block_a_linked_bank(account, owner_client):
    invoice = create_invoice(account)

    post_payment(owner_client, invoice, create_bank_account(account))

    assert invoice.status == "scheduled"


@pytest.mark.usefixtures("uncovered_reversal")
def test_uncovered_reversal_does_not_block_another_account():
    other_account = create_funded_account("100.00")
    invoice = create_invoice(other_account)

    post_payment(create_client(other_account), invoice)

    assert invoice.status == "scheduled"


@pytest.mark.usefixtures("uncovered_reversal")
def test_account_reports_its_uncovered_reversal(owner_client):
    [item] = owner_client.get("/accounts").json["items"]

    assert (item["balanceChf"], item["uncoveredReversalChf"]) == ("100.00", "150.00")


def test_uncovered_reversal_emits_a_balance_event(account, reference):
    with capture_events(get_owner_membership(account).user) as events:
        import_camt(build_camt(build_reversal(reference, "150.00")))

    assert [event["type"] for event in events] == ["balance_changed"]


@pytest.mark.usefixtures("uncovered_reversal")
@pytest.mark.parametrize(
    ("amount", "expected"),
    [("49.95", ("149.95", ["reversal_not_covered"])), ("50.00", ("0.00", []))],
)
def test_reversal_is_booked_once_a_top_up_covers_it(account, amount, expected):
    create_top_up(account, amount)

    assert get_result(account) == expected
    assert find_unbalanced_account_ids() == []


def test_reversal_is_booked_once_a_refund_covers_it(account, reference):
    payment = create_payment(account)
    import_camt(build_camt(build_reversal(reference, "60.00")))

    cancel_payment(account.id, payment.id)

    assert get_result(account) == ("40.00", [])


def test_dismissed_reversal_stops_blocking(account, owner_client, uncovered_reversal):
    close_review(uncovered_reversal)
    invoice = create_invoice(account)

    post_payment(owner_client, invoice)

    assert invoice.status == "scheduled"


def test_assigned_debit_above_the_balance_blocks_spending(account, owner_client):
    import_camt(build_camt(build_entry(amount="150.00", direction="DBIT")))

    book_transaction(list_unmatched_transactions()[0], account.id)

    assert post_payment(owner_client, create_invoice(account)).json["code"] == "balance_blocked"


def test_payment_first_books_a_queued_reversal_that_is_covered(
    account, owner_client, uncovered_reversal
):
    uncovered_reversal.amount = -15
    db.session.commit()

    post_payment(owner_client, create_invoice(account))

    assert get_result(account) == ("5.00", [])
