"""The whole application: the API, the web app and the `flask` commands."""

from flask import Flask

from couvert.accounts.cli import cli as accounts_cli
from couvert.api.setup import init_api
from couvert.bank_adapters.files.cli import cli as ledger_cli
from couvert.base_app import Gateways, create_base_app
from couvert.core.cli import cli as core_cli
from couvert.core.config import Settings
from couvert.core.http import init_http
from couvert.deletion.cli import cli as deletion_cli
from couvert.ingestion.cli import cli as ingestion_cli
from couvert.maintenance.cli import cli as maintenance_cli
from couvert.monitoring.routes import blueprint as monitoring_blueprint
from couvert.operator_actions.cli import cli as operator_cli
from couvert.restore.cli import cli as restore_cli
from couvert.subscriptions.cli import cli as subscriptions_cli
from couvert.web import init_web

CLI_GROUPS = (
    accounts_cli,
    core_cli,
    deletion_cli,
    ingestion_cli,
    ledger_cli,
    maintenance_cli,
    operator_cli,
    restore_cli,
    subscriptions_cli,
)


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = create_base_app(settings, gateways)
    for cli_group in CLI_GROUPS:
        app.cli.add_command(cli_group)

    # Its proxy middleware must wrap that of Socket.IO, which the base application has set.
    init_http(app, settings)
    init_api(app)
    init_web(app)
    app.register_blueprint(monitoring_blueprint)
    return app
