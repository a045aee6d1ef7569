"""Fixtures that the tests of invoices, payments, the ledger and reminders share."""

import pytest

from tests.factories.accounts import create_client
from tests.factories.payments import create_bank_account, create_funded_account, create_invoice


@pytest.fixture
def account():
    """A verified private account with a balance of CHF 100."""
    return create_funded_account("100.00")


@pytest.fixture
def owner_client(account):
    return create_client(account)


@pytest.fixture
def invoice(account):
    """An open invoice of CHF 80."""
    return create_invoice(account, amount="80.00")


@pytest.fixture
def bank_account(account):
    return create_bank_account(account)
