from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.partners import describe_partner
from couvert.api.schemas.partners import (
    PartnerChange,
    PartnerChangeSchema,
    PartnerDetailsSchema,
    PartnerInput,
    PartnerInputSchema,
    PartnerListSchema,
    PartnerMerge,
    PartnerMergeSchema,
    PartnerSchema,
)
from couvert.documents import partner_changes, senders
from couvert.documents.queries import get_document
from couvert.invoices import creditors
from couvert.partners import directory
from couvert.partners.directory import PartnerDetails
from couvert.partners.models import Partner

blueprint = ApiBlueprint("partners", __name__)


@blueprint.get("/partners")
@require_membership()
@blueprint.response(200, PartnerListSchema)
def list_partners() -> dict[str, object]:
    """List every partner, in alphabetical order."""
    partners = directory.list_partners(get_current_membership().account_id)
    return {"items": _describe_partners(partners)}


@blueprint.post("/partners")
@require_membership()
@blueprint.arguments(PartnerInputSchema)
@blueprint.response(201, PartnerSchema)
def create_partner(body: PartnerInput) -> dict[str, object]:
    """Add a partner. Documents are linked to it by IBAN, e-mail address or name."""
    details = PartnerDetails(body["name"], body["kind"], body["iban"], body["email"])
    partner = partner_changes.add_partner(
        get_current_membership().account_id, details, get_current_user().id, body["client_id"]
    )
    creditors.link_earlier_bills(partner)
    return _describe_partners([partner])[0]


@blueprint.get("/partners/<uuid:partner_id>")
@require_membership()
@blueprint.response(200, PartnerSchema)
def get_partner(partner_id: UUID) -> dict[str, object]:
    """Return a partner. A search with the partnerId filter lists its documents."""
    partner = directory.get_partner(get_current_membership().account_id, partner_id)
    return _describe_partners([partner])[0]


@blueprint.patch("/partners/<uuid:partner_id>")
@require_membership(Permission.MANAGE_DIRECTORY)
@blueprint.arguments(PartnerChangeSchema)
@blueprint.response(200, PartnerSchema)
def update_partner(body: PartnerChange, partner_id: UUID) -> dict[str, object]:
    """Change the given details of a partner."""
    partner = directory.get_partner(get_current_membership().account_id, partner_id)
    details = replace(directory.get_partner_details(partner), **body)
    partner_changes.update_partner(partner, details, get_current_user().id)
    creditors.link_earlier_bills(partner)
    return _describe_partners([partner])[0]


@blueprint.post("/partners/<uuid:partner_id>/merge")
@require_membership(Permission.MANAGE_DIRECTORY)
@blueprint.arguments(PartnerMergeSchema)
@blueprint.response(200, PartnerSchema)
def merge_partner(body: PartnerMerge, partner_id: UUID) -> dict[str, object]:
    """Merge the source partner into this one, which gets its documents and its later mail."""
    partner = partner_changes.merge_partners(
        get_current_membership().account_id,
        partner_id,
        body["source_partner_id"],
        body["client_id"],
        get_current_user().id,
    )
    return _describe_partners([partner])[0]


@blueprint.delete("/partners/<uuid:partner_id>")
@require_membership(Permission.MANAGE_DIRECTORY)
@blueprint.response(204)
def delete_partner(partner_id: UUID) -> None:
    """Delete a partner. Its documents stay."""
    partner = directory.get_partner(get_current_membership().account_id, partner_id)
    partner_changes.delete_partner(partner)


@blueprint.get("/documents/<uuid:document_id>/partner-suggestion")
@require_membership()
@blueprint.response(200, PartnerDetailsSchema)
def suggest_partner(document_id: UUID) -> PartnerDetails:
    """Return what a document states about its sender, as the values of a new partner."""
    document = get_document(get_current_membership().account_id, document_id)
    return creditors.suggest_partner_details(document)


def _describe_partners(partners: Sequence[Partner]) -> list[dict[str, object]]:
    counts = senders.count_documents_by_partner(get_current_membership().account_id)
    return [describe_partner(partner, counts.get(partner.id, 0)) for partner in partners]
