"""Prints the OpenAPI description of the routes: `python -m dev.openapi`."""

import json
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from couvert.app import create_app
from couvert.base_app import Gateways
from dev.fake_bank.gateway import FakeBankGateway
from dev.mail_signing import LocalTxtResolver
from dev.outbox import DirectoryOutbox
from dev.settings import create_settings, get_database_url


def main() -> None:
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        settings = create_settings(
            get_database_url(), directory, public_base_url="http://localhost"
        )
        bank = FakeBankGateway(directory / "bank.sqlite", settings.public_base_url, timedelta(0))
        outbox = DirectoryOutbox(directory)
        app = create_app(settings, Gateways(bank, outbox, outbox, LocalTxtResolver()))
        result = app.test_cli_runner().invoke(args=["openapi", "print"], catch_exceptions=False)
    print(json.dumps(json.loads(result.stdout), indent=2, sort_keys=True))


if __name__ == "__main__":
    main()
