import pytest

from couvert.core.database import db
from couvert.ingestion import cli
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def reprocess_documents(app, monkeypatch):
    """Return a function that runs the command. The queued tasks run whenever it waits."""
    monkeypatch.setattr(cli, "sleep", lambda _seconds: run_queued_tasks())

    def run_command():
        db.session.commit()
        result = app.test_cli_runner().invoke(
            args=["ingestion", "reprocess"], catch_exceptions=False
        )
        db.session.expire_all()
        return result

    return run_command
