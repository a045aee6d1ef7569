from datetime import datetime
from uuid import uuid4

import pytest

from couvert.core.database import db
from couvert.subscriptions.tasks import enqueue_overdue_bills
from tests.support.file_bank import run_ledger_command
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def import_file(tmp_path):
    def import_content(content):
        path = tmp_path / f"{uuid4()}.xml"
        path.write_bytes(content)
        return run_ledger_command("import", path).output

    return import_content


@pytest.fixture
def collect_on(time_machine):
    """Return a function that runs the periodic collection on each of the ISO dates `days`."""

    def collect_bills(*days):
        for day in days:
            db.session.commit()
            time_machine.move_to(datetime.fromisoformat(f"{day}T12:00Z"))
            enqueue_overdue_bills()
            run_queued_tasks()
            db.session.expire_all()

    return collect_bills
