from itertools import count

import pytest

from couvert.core.database import db
from couvert.ingestion import cli
from tests.support.tasks import run_queued_tasks

MAX_WAIT_COUNT = 50


@pytest.fixture
def reprocess_documents(app, monkeypatch):
    """Return a function that runs the command. The queued tasks run whenever it waits."""
    wait_numbers = count(1)

    def run_workers(_seconds):
        assert next(wait_numbers) <= MAX_WAIT_COUNT, "The command does not end"
        run_queued_tasks()

    monkeypatch.setattr(cli, "sleep", run_workers)

    def run_command():
        db.session.commit()
        result = app.test_cli_runner().invoke(
            args=["ingestion", "reprocess"], catch_exceptions=False
        )
        db.session.expire_all()
        return result

    return run_command
