import pytest

from couvert.bank_adapters.sfti.config import load_bank_configs
from couvert.bank_adapters.sfti.gateway import TIMEOUT_SECONDS, SftiBankGateway
from dev.fake_bank.scenarios import poll_payment
from tests.factories.payments import create_payment
from tests.support.payment_fixtures import account, invoice, owner_client
from tests.support.sfti import link_sfti_account, sfti_server

__all__ = ["account", "invoice", "owner_client", "sfti_server"]


@pytest.fixture
def configure_gateway(app, sfti_server):
    """Install a gateway for the test bank; `values` overrides its configuration."""

    def install_gateway(timeout_seconds=TIMEOUT_SECONDS, **values):
        [config] = load_bank_configs(sfti_server.banks_file)
        configs = [config.model_copy(update=values)]
        app.extensions["bank_gateway"] = SftiBankGateway(configs, timeout_seconds)

    return install_gateway


@pytest.fixture
def sfti_bank(sfti_server, configure_gateway):
    configure_gateway()
    return sfti_server.reset_bank()


@pytest.fixture
def bank_account(sfti_bank, account):
    return link_sfti_account(sfti_bank, account)


@pytest.fixture
def payment(account, invoice, bank_account):
    """A payment that is confirmed and not yet submitted."""
    return create_payment(account, invoice, bank_account)


@pytest.fixture
def accepted_payment(payment):
    poll_payment(payment)
    return payment
