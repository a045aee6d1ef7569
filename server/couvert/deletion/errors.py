from couvert.core.errors import ConflictError


class OwnedAccountExistsError(ConflictError):
    code = "owned_account_exists"
