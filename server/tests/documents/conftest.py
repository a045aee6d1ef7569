from tests.support.document_fixtures import account, client
from tests.support.mail_relay import start_relay

__all__ = ["account", "client", "start_relay"]
