"""Steps that span Couvert and the SFTI test bank."""

from urllib.parse import parse_qsl, urlsplit

import pytest

from couvert.core.database import db
from couvert.core.translations import Language
from couvert.payments.consents import complete_consent, start_consent
from dev.test_banks.sfti.bank import DEFAULT_ACCOUNTS
from dev.test_banks.sfti.server import BANK_ID, SftiBankServer
from tests.factories.accounts import get_owner_membership


@pytest.fixture(scope="session")
def sfti_server(tmp_path_factory):
    with SftiBankServer(tmp_path_factory.mktemp("sfti")) as server:
        yield server


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def link_sfti_account(sfti_bank, account):
    """Allow a consent for the private account, and commit. Also reconnects."""
    membership = get_owner_membership(account)
    url = start_consent(membership, BANK_ID, Language.EN)
    query = parse_query(sfti_bank.approve_consent(url, DEFAULT_ACCOUNTS[:1]))
    result = complete_consent(membership.user_id, query["state"], query["code"], query["iss"])
    db.session.commit()
    return result.bank_account
