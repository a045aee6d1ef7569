from tests.support.ledger import reference
from tests.support.payment_fixtures import account, owner_client

__all__ = ["account", "owner_client", "reference"]
