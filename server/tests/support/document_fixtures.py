"""Fixtures for tests that need one private account and its owner's client."""

import pytest

from tests.factories.accounts import create_account, create_client


@pytest.fixture
def account(app):
    return create_account()


@pytest.fixture
def client(account):
    return create_client(account)
