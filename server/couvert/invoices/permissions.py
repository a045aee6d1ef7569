"""The permission to delete a document, which depends on its invoices."""

from collections.abc import Collection

from couvert.accounts.errors import RoleForbiddenError
from couvert.accounts.models import Membership, Role
from couvert.accounts.permissions import Permission, has_permission
from couvert.documents.models import Document
from couvert.invoices.models import InvoiceStatus
from couvert.invoices.queries import InvoiceChip, get_invoice_chips


def may_delete_document(membership: Membership, chip: InvoiceChip | None) -> bool:
    """Return whether `membership` may delete the document of `chip`. None means no invoice."""
    if chip is None:
        return has_permission(membership, Permission.CHANGE_CONTENT)
    if membership.role is Role.MEMBER and InvoiceStatus.PAID in chip.statuses:
        return False
    return has_permission(membership, Permission.PAY_INVOICES)


def require_deletion_permission(membership: Membership, documents: Collection[Document]) -> None:
    """The result holds until the commit if the caller has locked `documents`."""
    for document_id, chip in get_invoice_chips([document.id for document in documents]).items():
        if not may_delete_document(membership, chip):
            raise RoleForbiddenError(f"The {membership.role} may not delete document {document_id}")
