from urllib.parse import parse_qsl, urlsplit

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Flask

from couvert.core.translations import Language
from couvert.payments.gateway import ConsentRequest, ConsentResponse
from dev.fake_bank.banks import BANKS
from dev.fake_bank.consent_page import blueprint
from dev.fake_bank.records import Behavior
from tests.factories.accounts import create_account
from tests.factories.payments import create_bank_account, create_payment
from tests.support.tasks import run_queued_tasks

SAVINGS_IBAN = BANKS["firnbank"].ibans[1]
REDIRECT_URI = "http://localhost/web/bank-consent"


@pytest.fixture
def browser(bank, settings):
    bank_app = Flask(__name__)
    bank_app.extensions.update(bank_gateway=bank, settings=settings)
    bank_app.register_blueprint(blueprint)
    return bank_app.test_client()


def create_consent_url(bank, language=Language.EN, redirect_uri=REDIRECT_URI):
    challenge = create_s256_code_challenge("verifier")
    request = ConsentRequest("firnbank", "s1", challenge, redirect_uri, language, SAVINGS_IBAN)
    return bank.start_consent(request)


@pytest.mark.parametrize("language", Language)
def test_consent_page_preselects_the_account_to_reconnect(bank, browser, language):
    page = browser.get(create_consent_url(bank, language)).text

    assert f'value="{SAVINGS_IBAN}" checked' in page


def test_allowing_returns_a_code_for_the_chosen_account(bank, browser):
    form = {"decision": "allow", "iban": SAVINGS_IBAN}

    link = browser.post(create_consent_url(bank), data=form).location

    code = dict(parse_qsl(urlsplit(link).query))["code"]
    grant = bank.complete_consent(ConsentResponse("firnbank", "s1", code, "verifier", REDIRECT_URI))
    assert [account.iban for account in grant.accounts] == [SAVINGS_IBAN]


def test_declining_returns_access_denied(bank, browser):
    response = browser.post(create_consent_url(bank), data={"decision": "decline"})

    assert response.location == f"{REDIRECT_URI}?state=s1&error=access_denied"


def test_consent_page_returns_only_to_the_app(bank, browser):
    assert browser.get(create_consent_url(bank, redirect_uri="other://link")).status_code == 400


@pytest.mark.parametrize("selector", ["reference", "consent_token"])
def test_addressed_behavior_skips_other_payments(bank, selector):
    account = create_account()
    create_payment(account, bank_account=create_bank_account(account, "lindtal"))
    payment = create_payment(account, bank_account=create_bank_account(account))
    values = {"reference": payment.reference, "consent_token": payment.bank_account.consent.token}

    bank.controls.set_next_behavior(Behavior.HOLD, **{selector: values[selector]})
    run_queued_tasks()

    assert [record.payment_id for record in bank.controls.list_held_payments()] == [payment.id]
