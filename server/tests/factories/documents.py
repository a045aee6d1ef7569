"""Documents, tags, partners and searches. Each factory commits."""

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.file_storage import store_file
from couvert.documents.models import Document, DocumentSource, DocumentStatus, ExtractionStatus
from couvert.documents.recent_searches import list_recent_searches, record_search
from couvert.documents.search_criteria import SearchCriteria
from couvert.documents.senders import set_sender_name
from couvert.documents.tags import add_tags, get_or_create_tag
from couvert.documents.term_lists import index_document
from couvert.exports.tokens import encode_export_token
from couvert.partners import directory
from couvert.partners.models import PartnerKind


def create_document(account, content=b"%PDF-1.7 original", sender_name=None, tags=(), **columns):
    """Create an extracted PDF document; `columns` overrides any `Document` column."""
    file_key = store_file(account.id, content)
    defaults = {
        "title": "Household policy",
        "source": DocumentSource.UPLOAD,
        "received_at": get_now(),
        "archived_at": get_now() if columns.get("status") == DocumentStatus.ARCHIVED else None,
        "file_name": "policy.pdf",
        "mime_type": "application/pdf",
        "size_bytes": len(content),
        "file_key": file_key,
        "viewer_file_key": file_key,
        "viewer_size_bytes": len(content),
        "thumbnail_file_key": store_file(account.id, b"thumbnail"),
        "page_count": 1,
        "extraction_status": ExtractionStatus.COMPLETED,
    }
    document = Document(account_id=account.id, **defaults | columns)
    set_sender_name(document, sender_name)
    db.session.add(document)
    db.session.flush()
    add_tags(document.id, [tag.id for tag in tags])
    index_document(document)
    db.session.commit()
    return document


def create_tag(account, name="Insurance"):
    tag = get_or_create_tag(account.id, name)
    db.session.commit()
    return tag


def create_partner(account, name="Firnova Versicherungen", kind=PartnerKind.COMPANY, **details):
    partner = directory.create_partner(account.id, directory.PartnerDetails(name, kind, **details))
    db.session.commit()
    return partner


def create_recent_search(membership, query="premium"):
    record_search(membership.account_id, membership.user_id, SearchCriteria(query))
    db.session.commit()
    return list_recent_searches(membership.account_id, membership.user_id)[0]


def create_export_token(account):
    return encode_export_token(account.id, SearchCriteria())
