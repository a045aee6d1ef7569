"""The application factory that every process uses."""

from dataclasses import dataclass

from flask import Flask

from couvert.accounts.cli import cli as accounts_cli
from couvert.api.setup import init_api
from couvert.bank_adapters.files.cli import cli as ledger_cli
from couvert.core.cli import cli as core_cli
from couvert.core.config import Settings
from couvert.core.database import db
from couvert.core.encryption import KeyRing
from couvert.core.http import init_http
from couvert.core.letters import LetterSender
from couvert.core.mail_sender import MailSender
from couvert.core.rate_limits import init_rate_limits
from couvert.core.redis_client import create_redis_client
from couvert.core.sockets import init_sockets
from couvert.core.task_queue import init_task_queue
from couvert.deletion.cli import cli as deletion_cli
from couvert.documents.forwarding import report_failed_forwarding
from couvert.ingestion.cli import cli as ingestion_cli
from couvert.ingestion.txt_resolver import TxtResolver
from couvert.maintenance.cli import cli as maintenance_cli
from couvert.monitoring.routes import blueprint as monitoring_blueprint
from couvert.operator_actions.cli import cli as operator_cli
from couvert.payments.gateway import BankGateway
from couvert.restore.cli import cli as restore_cli
from couvert.subscriptions.cli import cli as subscriptions_cli
from couvert.task_schedule import BEAT_SCHEDULE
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


@dataclass(frozen=True)
class Gateways:
    bank: BankGateway
    mail_sender: MailSender
    letter_sender: LetterSender
    txt_resolver: TxtResolver


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask("couvert", static_folder=None, template_folder="core/templates")
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.extensions.update(
        settings=settings,
        key_ring=KeyRing(settings.encryption_keys, settings.encryption_key_version),
        redis=create_redis_client(settings.redis_url),
        bank_gateway=gateways.bank,
        mail_sender=gateways.mail_sender,
        mail_failure_handler=report_failed_forwarding,
        letter_sender=gateways.letter_sender,
        txt_resolver=gateways.txt_resolver,
    )

    for cli_group in CLI_GROUPS:
        app.cli.add_command(cli_group)

    db.init_app(app)
    # The proxy middleware of `init_http` must wrap that of Socket.IO.
    init_sockets(app, settings)
    init_http(app, settings)
    init_task_queue(app, settings, BEAT_SCHEDULE)
    init_rate_limits(app, settings)
    init_api(app)
    init_web(app)
    app.register_blueprint(monitoring_blueprint)
    return app
