from couvert.core.errors import NotFoundError


class PartnerNotFoundError(NotFoundError):
    code = "partner_not_found"
