from tests.support.payment_fixtures import account, bank_account, invoice, owner_client

__all__ = ["account", "bank_account", "invoice", "owner_client"]
