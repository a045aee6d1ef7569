import pytest

from tests.access.assigned_member import create_assigned_member
from tests.factories.accounts import create_client


@pytest.fixture
def member():
    return create_assigned_member()


@pytest.fixture
def account(member):
    return member.account


@pytest.fixture
def client(member):
    return create_client(member.account, member.user)
