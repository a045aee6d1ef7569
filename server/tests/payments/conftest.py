import pytest

from tests.support.payment_fixtures import account, bank_account, invoice, owner_client

__all__ = ["account", "bank_account", "invoice", "owner_client"]


@pytest.fixture
def run_ledger(app):
    def run_command(*arguments):
        return app.test_cli_runner().invoke(args=["ledger", *map(str, arguments)])

    return run_command
