"""Builds the application from environment variables, with the real gateways."""

from pkgutil import resolve_name

from flask import Flask

from couvert.app import Gateways, create_app
from couvert.core.config import ProductionSettings, load_settings
from couvert.core.letters import SpoolLetterSender
from couvert.core.logs import configure_logging
from couvert.core.mail_sender import RelayMailSender
from couvert.ingestion.txt_resolver import DnsTxtResolver


def create_production_app() -> Flask:
    """Return the application.

    Raises:
        SystemExit: If a setting is missing or invalid.
    """
    settings = load_settings(ProductionSettings)
    configure_logging()
    try:
        create_bank_gateway = resolve_name(settings.bank_gateway)
    except (ImportError, AttributeError) as error:
        raise SystemExit(f"BANK_GATEWAY {settings.bank_gateway} failed to load: {error}") from None
    gateways = Gateways(
        bank=create_bank_gateway(),
        mail_sender=RelayMailSender(
            host=settings.mail_relay_host,
            port=settings.mail_relay_port,
            username=settings.mail_relay_username,
            password=settings.mail_relay_password,
        ),
        letter_sender=SpoolLetterSender(settings.letter_spool_directory),
        txt_resolver=DnsTxtResolver(),
    )
    return create_app(settings, gateways)
