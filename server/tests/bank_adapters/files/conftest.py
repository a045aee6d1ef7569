import pytest

from tests.support.file_bank import create_delivered_payment, install_file_bank
from tests.support.payment_fixtures import account, invoice

__all__ = ["account", "invoice"]


@pytest.fixture(autouse=True)
def file_bank(app, tmp_path):
    return install_file_bank(tmp_path)


@pytest.fixture
def sent_payment(file_bank, account, invoice):
    """A payment of CHF 80 that the bank has accepted."""
    return create_delivered_payment(file_bank, account, invoice)
