from tests.support.document_fixtures import account, client
from tests.support.smtp import open_connection, smtp, smtp_port

__all__ = ["account", "client", "open_connection", "smtp", "smtp_port"]
