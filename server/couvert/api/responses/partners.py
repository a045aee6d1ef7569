from dataclasses import asdict

from couvert.api.access import get_current_membership
from couvert.partners.directory import get_visible_details
from couvert.partners.models import Partner


def describe_partner(partner: Partner, document_count: int) -> dict[str, object]:
    details = get_visible_details(partner, get_current_membership())
    return {"id": partner.id, **asdict(details), "document_count": document_count}
