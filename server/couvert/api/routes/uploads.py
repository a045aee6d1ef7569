from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import accept_uploads, read_upload
from couvert.api.responses.documents import describe_documents
from couvert.api.schemas.uploads import UploadedDocumentSchema, UploadForm, UploadFormSchema
from couvert.documents.models import DocumentSource
from couvert.documents.queries import get_document_for_user
from couvert.ingestion.intake import IncomingDocument, ingest_document

blueprint = ApiBlueprint("uploads", __name__)
accept_uploads(blueprint)


@blueprint.post("/documents")
@require_membership()
@blueprint.arguments(UploadFormSchema, location="files")
@blueprint.response(201, UploadedDocumentSchema)
def upload_document(form: UploadForm) -> dict[str, object]:
    """Store a scan or a file. A retry with the same clientId returns the same document."""
    account_id, user_id = get_current_membership().account_id, get_current_user().id
    incoming = IncomingDocument(
        read_upload(form["file"]),
        form["file_name"] or form["file"].filename or "",
        DocumentSource(form["source"]),
        title=form["title"],
        client_id=form["client_id"],
        uploader_id=user_id,
    )
    document = ingest_document(account_id, incoming)
    [summary] = describe_documents([get_document_for_user(account_id, user_id, document.id)])
    return summary | {"client_id": document.client_id}
