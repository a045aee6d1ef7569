"""Print the credits, reversals and pending transactions of a camt file as JSON."""

import argparse
import json
from pathlib import Path

from couvert.swiss_payments.camt.parser import parse_camt
from couvert.swiss_payments.camt.transactions import CamtTransaction, Direction
from couvert.swiss_payments.xml_messages import InvalidMessageError

TransactionJson = dict[str, str | None]


def group_transactions(transactions: list[CamtTransaction]) -> dict[str, list[TransactionJson]]:
    """Sort `transactions` into credits, reversals and pending. Ordinary debits are left out."""
    groups: dict[str, list[TransactionJson]] = {"credits": [], "reversals": [], "pending": []}
    for transaction in transactions:
        values = {
            "amount": str(transaction.amount),
            "currency": transaction.currency,
            "reference": transaction.reference,
            "valueDate": transaction.value_date.isoformat() if transaction.value_date else None,
            "entryId": transaction.entry_id,
            "transactionId": transaction.transaction_id,
        }
        if not transaction.is_booked:
            groups["pending"].append(values)
        elif transaction.is_reversal:
            groups["reversals"].append({**values, "direction": transaction.direction})
        elif transaction.direction is Direction.CREDIT:
            groups["credits"].append(values)
    return groups


def main() -> None:
    parser = argparse.ArgumentParser("python -m couvert.swiss_payments.camt", description=__doc__)
    parser.add_argument("file", type=Path, help="a camt.053 or camt.054 XML file")
    path = parser.parse_args().file
    try:
        transactions = parse_camt(path.read_bytes())
    except (OSError, InvalidMessageError) as error:
        raise SystemExit(f"{path}: {error}") from error
    print(json.dumps(group_transactions(transactions), indent=2))


if __name__ == "__main__":
    main()
