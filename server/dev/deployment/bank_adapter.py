"""The fake bank, as the `BANK_GATEWAY` of a production process."""

import os
from datetime import timedelta
from pathlib import Path

from dev.fake_bank.gateway import FakeBankGateway

CONFIRMATION_DELAY = timedelta(seconds=2)


def create_gateway() -> FakeBankGateway:
    return open_fake_bank(Path(os.environ["FAKE_BANK_STATE_FILE"]))


def open_fake_bank(state_path: Path) -> FakeBankGateway:
    return FakeBankGateway(state_path, "https://bank.example", CONFIRMATION_DELAY)
