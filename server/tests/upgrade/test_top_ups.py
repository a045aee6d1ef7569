import pytest

from couvert.ledger.top_up_instructions import get_top_up_reference
from tests.factories.camt import build_details, build_entry, build_statement
from tests.factories.payments import import_camt


@pytest.mark.parametrize(
    ("amount", "expected_outcome"),
    [
        ("200.00", "queued for review"),
        ("50.00", "queued for review"),
        ("30.00", "queued for review"),
        ("31.00", "credited"),
    ],
)
def test_statement_with_other_ids_is_compared_with_the_release(release, amount, expected_outcome):
    reference = get_top_up_reference(release.accounts["private"])
    details = build_details(reference, amount, transaction_id="S1")

    outcomes = import_camt(build_statement(build_entry(details, amount=amount, entry_id="S1")))

    assert outcomes == {expected_outcome: 1}
