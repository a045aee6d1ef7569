from datetime import datetime

import pytest

from couvert.core.clock import ZURICH
from couvert.invoices.tasks import enqueue_due_repeats
from tests.factories.accounts import (
    create_business_account,
)
from tests.invoices.repeats.helpers import create_rent_bill
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def move_to(time_machine):
    return lambda day: time_machine.move_to(datetime.fromisoformat(day).replace(tzinfo=ZURICH))


@pytest.fixture
def account(move_to):
    move_to("2026-12-01")
    return create_business_account()


@pytest.fixture
def run_beat_on(move_to):
    def run_beat(day):
        move_to(day)
        enqueue_due_repeats()
        run_queued_tasks()

    return run_beat


@pytest.fixture
def rent(account):
    return create_rent_bill(account, "2026-12-01")
