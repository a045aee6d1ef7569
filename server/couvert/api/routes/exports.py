from dataclasses import asdict

from flask import Response, url_for

from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import BINARY_SCHEMA, create_download_response
from couvert.api.schemas.exports import ExportSchema
from couvert.api.schemas.search import SearchCriteriaInput, SearchCriteriaSchema, create_criteria
from couvert.documents.search_criteria import ALL_DOCUMENTS
from couvert.exports.account_tables import stream_account_tables
from couvert.exports.summary import summarize_export
from couvert.exports.tokens import decode_export_token, encode_export_token
from couvert.exports.zip_export import (
    get_account_file_name,
    get_export_file_name,
    stream_export,
)

ZIP_MIME_TYPE = "application/zip"

blueprint = ApiBlueprint("exports", __name__)


@blueprint.post("/exports")
@require_membership(allows_read_only=True)
@blueprint.arguments(SearchCriteriaSchema)
@blueprint.response(201, ExportSchema)
def prepare_export(body: SearchCriteriaInput) -> dict[str, object]:
    """Return the size and the download path of a search result's export."""
    account_id, criteria = get_current_membership().account_id, create_criteria(body)
    summary = summarize_export(account_id, criteria)
    token = encode_export_token(account_id, criteria)
    return {
        "download_path": url_for(".download_export", token=token),
        "file_name": get_export_file_name(criteria, get_current_user().language),
        **asdict(summary),
    }


@blueprint.get("/exports/<token>")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=ZIP_MIME_TYPE)
def download_export(token: str) -> Response:
    """Stream a ZIP file of the originals with a CSV index."""
    account_id = get_current_membership().account_id
    criteria = decode_export_token(account_id, token)
    language = get_current_user().language
    chunks = stream_export(account_id, criteria, language)
    return create_download_response(
        chunks, ZIP_MIME_TYPE, size_bytes=None, file_name=get_export_file_name(criteria, language)
    )


@blueprint.get("/account/export")
@require_membership()
@blueprint.response(200, ExportSchema)
def get_account_export() -> dict[str, object]:
    """Return the size and the download path of "Download all my data"."""
    return {
        "download_path": url_for(".download_account_export"),
        "file_name": get_account_file_name(get_current_user().language),
        **asdict(summarize_export(get_current_membership().account_id, ALL_DOCUMENTS)),
    }


@blueprint.get("/account/export/file")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=ZIP_MIME_TYPE)
def download_account_export() -> Response:
    """Stream the export of every document, with comments, partners, payments and movements."""
    membership, user = get_current_membership(), get_current_user()
    tables = stream_account_tables(membership, user)
    chunks = stream_export(membership.account_id, ALL_DOCUMENTS, user.language, tables)
    return create_download_response(
        chunks,
        ZIP_MIME_TYPE,
        size_bytes=None,
        file_name=get_account_file_name(user.language),
    )
