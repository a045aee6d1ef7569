"""Importing this package adds all of its tables to `Base.metadata`."""

from couvert.payments.models.banks import (
    DEFAULT_BANK_KEY,
    BankAccount,
    BankAccountStatus,
    BankConsent,
    BankSchedule,
    ConsentRevocation,
    PendingConsent,
)
from couvert.payments.models.payment import UNSETTLED_STATUSES, Payment, SourceType

__all__ = [
    "DEFAULT_BANK_KEY",
    "UNSETTLED_STATUSES",
    "BankAccount",
    "BankAccountStatus",
    "BankConsent",
    "BankSchedule",
    "ConsentRevocation",
    "Payment",
    "PendingConsent",
    "SourceType",
]
