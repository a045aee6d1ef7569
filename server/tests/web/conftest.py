import pytest

from tests.support.web import Browser


@pytest.fixture
def browser(client):
    return Browser(client)
