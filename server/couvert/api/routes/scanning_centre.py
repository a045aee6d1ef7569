import hmac

from flask import request

from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import accept_uploads, read_upload
from couvert.api.schemas.uploads import (
    DeliveredLetterSchema,
    LetterForm,
    LetterFormSchema,
)
from couvert.core.config import get_settings
from couvert.core.errors import UnauthenticatedError
from couvert.documents.models import Document
from couvert.ingestion.scanning_centre import ScannedLetter, deliver_letter

blueprint = ApiBlueprint("scanning_centre", __name__)
accept_uploads(blueprint)


@blueprint.before_request
def authenticate_scanning_centre() -> None:
    token = request.authorization.token if request.authorization else None
    expected_token = get_settings().scanning_centre_token
    if not token or not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise UnauthenticatedError("The bearer token is not the scanning centre's")


@blueprint.post("/scanning-centre/letters")
@blueprint.doc(security=[{"scanningCentreToken": []}])
@blueprint.arguments(LetterFormSchema, location="files")
@blueprint.response(201, DeliveredLetterSchema)
def deliver_scanned_letter(form: LetterForm) -> Document:
    """Deliver a redirected letter. A retry with the same letterId returns the same document."""
    letter = ScannedLetter(
        form["redirect_code"], form["letter_id"], form["sender_name"], form["title"]
    )
    return deliver_letter(letter, read_upload(form["file"]), form["file"].filename or "")
