"""Builds the application from environment variables, with the real gateways."""

from collections.abc import Callable
from pkgutil import resolve_name

from flask import Flask
from sqlalchemy.orm import configure_mappers

from couvert.bank_adapters.files.gateway import FileBankGateway
from couvert.bank_adapters.files.spool import PaymentSpool
from couvert.bank_adapters.gateway import RoutingBankGateway
from couvert.bank_adapters.sfti.config import load_bank_configs
from couvert.bank_adapters.sfti.gateway import SftiBankGateway
from couvert.base_app import Gateways
from couvert.core.config import ProductionSettings, Settings, load_settings
from couvert.core.letters import SpoolLetterSender
from couvert.core.logs import configure_logging
from couvert.core.mail_sender import RelayMailSender
from couvert.ingestion.txt_resolver import DnsTxtResolver
from couvert.payments.gateway import BankGateway


def create_production_app(app_factory: Callable[[Settings, Gateways], Flask]) -> Flask:
    """Return the application that `app_factory` creates.

    Raises:
        SystemExit: If a setting is missing or invalid.
    """
    settings = load_settings(ProductionSettings)
    configure_logging()
    gateways = Gateways(
        bank=_create_bank_gateway(settings),
        mail_sender=RelayMailSender(
            host=settings.mail_relay_host,
            port=settings.mail_relay_port,
            username=settings.mail_relay_username,
            password=settings.mail_relay_password,
        ),
        letter_sender=SpoolLetterSender(settings.letter_spool_directory),
        txt_resolver=DnsTxtResolver(),
    )
    # Otherwise each forked process would configure, and hold, its own copy.
    configure_mappers()
    return app_factory(settings, gateways)


def _create_bank_gateway(settings: ProductionSettings) -> BankGateway:
    if settings.bank_gateway is None:
        bank_configs = load_bank_configs(settings.banks_file) if settings.banks_file else []
        return RoutingBankGateway(_create_file_gateway(settings), SftiBankGateway(bank_configs))
    try:
        create_gateway = resolve_name(settings.bank_gateway)
    except (ImportError, AttributeError) as error:
        raise SystemExit(f"BANK_GATEWAY {settings.bank_gateway} failed to load: {error}") from None
    gateway: BankGateway = create_gateway()
    return gateway


def _create_file_gateway(settings: ProductionSettings) -> FileBankGateway | None:
    """Ignores `transaction_account_enabled`, since confirmed orders must still be delivered."""
    if settings.payment_spool_directory is None or settings.collection_iban is None:
        return None
    return FileBankGateway(
        spool=PaymentSpool(settings.payment_spool_directory),
        cut_off_time=settings.payment_cut_off_time,
        debtor_name=settings.operator_name,
        debtor_iban=settings.collection_iban,
    )
