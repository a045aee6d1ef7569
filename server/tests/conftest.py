"""Each test process gets its own database, storage directory and Redis key prefix."""

import shutil
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from redis import Redis
from sqlalchemy import text

from couvert.app import create_app
from couvert.base_app import Gateways
from couvert.core.database import Base, db
from couvert.core.migration import upgrade_database
from dev.databases import create_temporary_database
from dev.fake_bank.gateway import FakeBankGateway
from dev.mail_signing import LocalTxtResolver
from dev.settings import create_settings
from tests.support.client import IsolatedClient
from tests.support.senders import RecordingLetterSender, RecordingMailSender

PUBLIC_BASE_URL = "http://localhost"
DIRECTORIES_WITHOUT_APP = {"deployment", "extraction", "faults", "search_terms", "swiss_payments"}

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


def create_bank(state_directory):
    return FakeBankGateway(state_directory / "bank.sqlite", PUBLIC_BASE_URL, timedelta(seconds=10))


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield create_settings(
            database_url,
            tmp_path_factory.mktemp("storage"),
            public_base_url=PUBLIC_BASE_URL,
            redis_key_prefix=f"couvert-test-{uuid4().hex[:12]}",
        )


@pytest.fixture(scope="session")
def shared_app(settings, tmp_path_factory):
    bank = create_bank(tmp_path_factory.mktemp("bank"))
    gateways = Gateways(bank, RecordingMailSender(), RecordingLetterSender(), LocalTxtResolver())
    app = create_app(settings, gateways)
    app.test_client_class = IsolatedClient
    return app


@pytest.fixture
def app(shared_app, settings, bank, mail_sender, letter_sender):
    original_extensions = dict(shared_app.extensions)
    shared_app.extensions.update(
        bank_gateway=bank, mail_sender=mail_sender, letter_sender=letter_sender
    )
    with shared_app.app_context():
        yield shared_app
        delete_all_rows()
    shared_app.extensions.update(original_extensions)
    delete_redis_keys(settings)
    shutil.rmtree(settings.storage_directory)
    settings.storage_directory.mkdir()


@pytest.fixture(autouse=True)
def app_context(request):
    if DIRECTORIES_WITHOUT_APP.isdisjoint(request.node.nodeid.split("/")):
        request.getfixturevalue("app")


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def bank(tmp_path_factory):
    return create_bank(tmp_path_factory.mktemp("bank"))


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def letter_sender():
    return RecordingLetterSender()


def delete_all_rows():
    db.session.rollback()
    tables = reversed(Base.metadata.sorted_tables)
    db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    db.session.commit()


def delete_redis_keys(settings):
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.keys(f"{settings.redis_key_prefix}*"):
            redis.delete(key)
