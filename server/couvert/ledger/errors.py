from couvert.core.errors import ConflictError


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"
