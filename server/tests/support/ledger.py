import pytest

from couvert.core.database import db
from couvert.ledger.review import list_unmatched_transactions
from couvert.ledger.top_up_instructions import get_top_up_reference


@pytest.fixture
def reference(account):
    reference = get_top_up_reference(account.id)
    db.session.commit()
    return reference


def get_result(account):
    """Return the balance of `account`, and the reasons of the transactions under review."""
    reasons = [transaction.review_reason for transaction in list_unmatched_transactions()]
    return str(account.balance_chf), reasons
