"""The part of the application that every process needs: workers, beat and SMTP use no more."""

from dataclasses import dataclass

from celery.signals import beat_init
from flask import Flask

from couvert.core.config import Settings
from couvert.core.database import db
from couvert.core.encryption import KeyRing
from couvert.core.letters import LetterSender
from couvert.core.mail_sender import MailSender
from couvert.core.rate_limits import init_rate_limits
from couvert.core.redis_client import create_redis_client
from couvert.core.sockets import init_sockets
from couvert.core.task_queue import init_task_queue
from couvert.documents.forwarding import report_failed_forwarding
from couvert.ingestion.txt_resolver import TxtResolver
from couvert.monitoring.beat_ticks import start_recording_ticks
from couvert.payments.gateway import BankGateway
from couvert.task_schedule import BEAT_SCHEDULE


@dataclass(frozen=True)
class Gateways:
    bank: BankGateway
    mail_sender: MailSender
    letter_sender: LetterSender
    txt_resolver: TxtResolver


def create_base_app(settings: Settings, gateways: Gateways) -> Flask:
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

    db.init_app(app)
    init_sockets(app, settings)
    init_task_queue(app, settings, BEAT_SCHEDULE)
    beat_init.connect(start_recording_ticks)
    init_rate_limits(app, settings)
    return app
