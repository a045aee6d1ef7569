from tests.support.document_fixtures import account, client
from tests.support.read_details import set_read_details
from tests.support.reprocessing import reprocess_documents
from tests.support.smtp import open_connection, smtp, smtp_port

__all__ = [
    "account",
    "client",
    "open_connection",
    "reprocess_documents",
    "set_read_details",
    "smtp",
    "smtp_port",
]
