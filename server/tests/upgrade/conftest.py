"""Replaces the test's database and storage directory with those of release 1.0.0."""

import json
import shutil
from dataclasses import dataclass
from pathlib import Path

import psycopg
import pytest
import time_machine
from flask import current_app

from couvert.core.database import db
from couvert.core.migration import upgrade_database
from dev.databases import build_database_url

RELEASE_DIRECTORY = Path(__file__).parent / "release_1_0_0"


@dataclass(frozen=True)
class Release:
    """The content of manifest.json: ids by name, and the secrets that the release had sent."""

    captured_at: str
    users: dict[str, str]
    session_tokens: dict[str, str]
    accounts: dict[str, str]
    documents: dict[str, str]
    file_digests: dict[str, str]
    invoices: dict[str, str]
    payments: dict[str, str]
    invitation_token: str
    letter_code: str
    registration: dict[str, str]
    upload_client_id: str
    camt_path: Path = RELEASE_DIRECTORY / "top-ups.camt054.xml"

    def create_client(self, user="lena", account="private"):
        """Return an HTTP client with the session token that the release issued to `user`."""
        client = current_app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.session_tokens[user]}"
        client.environ_base["HTTP_X_ACCOUNT_ID"] = self.accounts[account]
        return client


def restore_database(dump_path):
    db.session.close()
    db.engine.dispose()
    with psycopg.connect(build_database_url(db.engine.url.database)) as connection:
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        connection.execute(dump_path.read_bytes())


@pytest.fixture
def restored_release(app, settings):
    """The release's data before any later migration, with the clock at its capture time."""
    release = Release(**json.loads((RELEASE_DIRECTORY / "manifest.json").read_bytes()))
    restore_database(RELEASE_DIRECTORY / "database.sql")
    shutil.copytree(RELEASE_DIRECTORY / "storage", settings.storage_directory, dirs_exist_ok=True)
    with time_machine.travel(release.captured_at):
        yield release
        # Later tests share this database and expect the current schema.
        db.session.close()
        upgrade_database(settings.database_url)


@pytest.fixture
def release(restored_release, settings):
    """The release's data after every migration."""
    upgrade_database(settings.database_url)
    return restored_release
