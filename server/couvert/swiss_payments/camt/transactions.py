"""The transactions of a camt file, and the key that identifies one across files."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum


class Direction(StrEnum):
    """The direction of the booking itself, also for a reversal."""

    CREDIT = "CRDT"
    DEBIT = "DBIT"


class MessageType(StrEnum):
    STATEMENT = "camt.053"
    NOTIFICATION = "camt.054"


class DetailLevel(StrEnum):
    """What a file states to identify a transaction. Its de-duplication key depends on this."""

    ENTRY_ONLY = "entry_only"
    WITHOUT_ID = "without_id"
    UETR = "uetr"
    BANK_REFERENCE = "bank_reference"


@dataclass(frozen=True)
class CamtTransaction:
    """One `TxDtls` element, or an `Ntry` that is not itemized.

    Attributes:
        file_digest: The SHA-256 of the file that states the transaction.
        reference: The structured reference, else one in the free text; upper case, no spaces.
        entry_id: The entry's `AcctSvcrRef`.
        transaction_id: The transaction's `AcctSvcrRef`, else its `UETR`.
        order_ids: The `EndToEndId`, `InstrId`, `PmtInfId` and `MsgId` of the payer's order.
        description: The other party's name and the free text, for the operator's review.
        is_batch_total: Whether this is the sum of several transactions without details.
        has_sum_mismatch: Whether the entry's transactions differ from the entry's amount.
        instructed_amount: The `InstdAmt`, if it is in the entry's currency. It excludes fees.
    """

    message_type: MessageType
    file_digest: str
    account_iban: str
    amount: Decimal
    currency: str
    direction: Direction
    is_booked: bool
    is_reversal: bool
    reference: str | None
    booking_date: date | None
    value_date: date | None
    entry_id: str | None
    transaction_id: str | None
    uetr: str | None
    detail_level: DetailLevel
    order_ids: tuple[str, ...]
    description: str
    is_batch_total: bool
    has_sum_mismatch: bool
    instructed_amount: Decimal | None = None

    @property
    def signed_amount(self) -> Decimal:
        return self.amount if self.direction is Direction.CREDIT else -self.amount


def iterate_booked_transactions(
    transactions: Iterable[CamtTransaction],
) -> Iterator[tuple[str, CamtTransaction]]:
    """Yield the booked `transactions` of one file, each with its de-duplication key.

    A transaction has the same key in every file that states it with the same id. Without an id,
    its key is specific to its file. Equal transactions within one file differ by their occurrence
    index.
    """
    occurrence_counts: Counter[str] = Counter()
    for transaction in transactions:
        if not transaction.is_booked:
            continue
        parts = (
            transaction.account_iban,
            transaction.transaction_id or transaction.entry_id or transaction.file_digest,
            transaction.direction,
            transaction.reference,
            transaction.amount,
        )
        key = "|".join(map(str, parts))
        yield f"{key}|{occurrence_counts[key]}", transaction
        occurrence_counts[key] += 1
