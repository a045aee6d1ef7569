from uuid import UUID

from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.documents import describe_documents
from couvert.api.schemas.document_changes import MAX_TAX_YEAR, MIN_TAX_YEAR
from couvert.api.schemas.tax_returns import TaxReturnSchema, TaxYearListSchema
from couvert.documents import tax_returns
from couvert.documents.queries import lock_editable_document

TAX_RETURN_PATH = f"/tax-returns/<int(min={MIN_TAX_YEAR}, max={MAX_TAX_YEAR}):year>"

blueprint = ApiBlueprint("tax_returns", __name__)


@blueprint.get("/tax-returns")
@require_membership()
@blueprint.response(200, TaxYearListSchema)
def list_tax_years() -> dict[str, object]:
    """List the current tax year and those that have documents, latest first."""
    return {
        "current_year": tax_returns.get_current_tax_year(),
        "items": tax_returns.summarize_tax_years(get_current_membership().account_id),
    }


@blueprint.get(TAX_RETURN_PATH)
@require_membership()
@blueprint.response(200, TaxReturnSchema)
def get_tax_return(year: int) -> dict[str, object]:
    """Return the documents of a tax year, and the senders whose certificate is missing."""
    account_id = get_current_membership().account_id
    documents = tax_returns.list_tax_documents(account_id, get_current_user().id, year)
    return {
        "documents": describe_documents(documents),
        "missing_certificates": tax_returns.list_missing_certificates(account_id, year),
    }


@blueprint.put(f"{TAX_RETURN_PATH}/dismissed-hints/<uuid:document_id>")
@require_membership()
@blueprint.response(204)
def dismiss_tax_hint(year: int, document_id: UUID) -> None:
    """Stop expecting a successor to a certificate of the year before."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    tax_returns.dismiss_hint(document, year)


@blueprint.delete(f"{TAX_RETURN_PATH}/dismissed-hints/<uuid:document_id>")
@require_membership()
@blueprint.response(204)
def restore_tax_hint(year: int, document_id: UUID) -> None:
    """Expect a successor to a certificate again."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    tax_returns.restore_hint(document, year)
