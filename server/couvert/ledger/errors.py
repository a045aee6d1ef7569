from couvert.core.errors import ConflictError


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"


class TransactionAccountDisabledError(ConflictError):
    code = "transaction_account_disabled"


class BalanceBlockedError(ConflictError):
    """The balance does not cover a reversed top-up, and cannot be spent until it does."""

    code = "balance_blocked"
