"""Importing this package adds all of its tables to `Base.metadata`."""

from couvert.documents.models.activity import (
    Comment,
    DetailChange,
    DocumentEvent,
    DocumentEventKind,
    Forwarding,
    ReadReceipt,
)
from couvert.documents.models.columns import DocumentId, OptionalUserId, SequenceNumber, UserId
from couvert.documents.models.document import (
    Document,
    DocumentSource,
    DocumentStatus,
    ExtractionStatus,
)
from couvert.documents.models.original_file import OriginalFile
from couvert.documents.models.reminder import DocumentReminder
from couvert.documents.models.search import (
    IndexSegment,
    IndexSegmentPart,
    Passage,
    RecentSearch,
    TermList,
)
from couvert.documents.models.tags import DocumentTag, Tag, TagAuthor
from couvert.documents.models.tax_returns import DismissedTaxHint

__all__ = [
    "Comment",
    "DetailChange",
    "DismissedTaxHint",
    "Document",
    "DocumentEvent",
    "DocumentEventKind",
    "DocumentId",
    "DocumentReminder",
    "DocumentSource",
    "DocumentStatus",
    "DocumentTag",
    "ExtractionStatus",
    "Forwarding",
    "IndexSegment",
    "IndexSegmentPart",
    "OptionalUserId",
    "OriginalFile",
    "Passage",
    "ReadReceipt",
    "RecentSearch",
    "SequenceNumber",
    "Tag",
    "TagAuthor",
    "TermList",
    "UserId",
]
