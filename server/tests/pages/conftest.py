from tests.support.document_fixtures import account, client

__all__ = ["account", "client"]
