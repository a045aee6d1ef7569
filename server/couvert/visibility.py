"""The rows that are visible to a member whose access is `assigned`."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, select
from sqlalchemy.orm import with_loader_criteria

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, has_permission
from couvert.core.database import Base
from couvert.core.row_filters import set_row_filters
from couvert.documents.models import Document, DocumentTag, Tag, TagAuthor
from couvert.invoices.models import Invoice
from couvert.invoices.repeat_models import InvoiceRepeat
from couvert.partners.models import Partner, PartnerAlias
from couvert.payments.models import Payment


def restrict_queries(membership: Membership) -> None:
    """Hide from all later ORM statements of this request the rows that `membership` may not see.

    Textual SQL is not filtered, and a `with_expression` option needs `match_visible_ids`.
    """
    sees_all = has_permission(membership, Permission.VIEW_ALL_MAIL)
    conditions = {} if sees_all else _build_conditions(membership.user_id)
    set_row_filters(
        [
            # A propagated filter would stay on loaded objects, also in `include_hidden_rows`.
            with_loader_criteria(model, condition, include_aliases=True, propagate_to_loaders=False)
            for model, condition in conditions.items()
        ]
    )


def _build_conditions(user_id: UUID | None) -> dict[type[Base], ColumnElement[bool]]:
    """SQLAlchemy applies each condition inside the subqueries of the others too."""
    document_ids = select(Document.id).correlate(None)
    sender_ids = select(Document.sender_partner_id).correlate(None)
    used_tag_ids = select(DocumentTag.tag_id).correlate(None)
    entered_tag_ids = select(TagAuthor.tag_id).filter_by(user_id=user_id).correlate(None)
    return {
        Document: Document.is_visible_to(user_id),
        DocumentTag: DocumentTag.document_id.in_(document_ids),
        Invoice: Invoice.document_id.in_(document_ids) | (Invoice.added_by_id == user_id),
        InvoiceRepeat: InvoiceRepeat.added_by_id == user_id,
        Partner: Partner.id.in_(sender_ids) | (Partner.added_by_id == user_id),
        # Aliases decide the partner of hidden mail, so a new partner must not replace one.
        PartnerAlias: false(),
        Payment: Payment.invoice_id.in_(select(Invoice.id).correlate(None)),
        Tag: Tag.id.in_(used_tag_ids) | Tag.id.in_(entered_tag_ids),
    }
