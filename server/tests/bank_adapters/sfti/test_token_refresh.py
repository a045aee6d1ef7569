from functools import partial

import pytest

from couvert.core.database import db
from couvert.payments.submission import advance_payment
from couvert.payments.tasks import process_payment
from dev.fake_bank.scenarios import poll_payment
from dev.test_banks.sfti.bank import Fault
from tests.factories.payments import create_payment
from tests.support.concurrency import run_concurrently
from tests.support.sfti import link_sfti_account


def count_refreshes(sfti_bank):
    return sum(b"grant_type=refresh_token" in item.request_body for item in sfti_bank.exchanges)


def test_submission_is_sent_again_after_http_401(payment, sfti_bank):
    sfti_bank.add_fault("api.create_payment", Fault(401))

    poll_payment(payment)

    assert payment.notice == "awaiting_approval"
    assert (count_refreshes(sfti_bank), len(sfti_bank.submissions)) == (1, 1)


def test_second_http_401_expires_the_bank_account(accepted_payment, bank_account, sfti_bank):
    for _ in range(2):
        sfti_bank.add_fault("api.get_payment_status", Fault(401))

    poll_payment(accepted_payment)

    assert (bank_account.status, count_refreshes(sfti_bank)) == ("expired", 1)


def test_rotated_token_is_kept_after_a_rollback(accepted_payment, bank_account, sfti_bank):
    sfti_bank.expire_access_tokens()
    advance_payment(accepted_payment)
    db.session.rollback()
    sfti_bank.expire_access_tokens()

    poll_payment(accepted_payment)

    assert (bank_account.status, count_refreshes(sfti_bank)) == ("active", 2)


def test_refresh_token_is_kept_if_the_bank_does_not_rotate_it(
    accepted_payment, bank_account, sfti_bank
):
    [grant] = sfti_bank.grants
    sfti_bank.add_fault("api.get_payment_status", Fault(401))
    sfti_bank.add_fault("oauth.issue_tokens", Fault(200, {"access_token": grant.access_token}))
    poll_payment(accepted_payment)
    sfti_bank.expire_access_tokens()

    poll_payment(accepted_payment)

    assert (bank_account.status, count_refreshes(sfti_bank)) == ("active", 2)


def test_concurrent_payments_refresh_once(account, bank_account, sfti_bank):
    payments = [create_payment(account, bank_account=bank_account) for _ in range(3)]
    sfti_bank.expire_access_tokens()

    run_concurrently([partial(process_payment, payment.id) for payment in payments])

    assert (count_refreshes(sfti_bank), len(sfti_bank.submissions)) == (1, 3)


def test_refused_refresh_token_expires_the_bank_account(accepted_payment, bank_account, sfti_bank):
    sfti_bank.expire_consents()

    poll_payment(accepted_payment)

    assert (bank_account.status, accepted_payment.status) == ("expired", "pending")


def test_new_consent_resumes_polling(accepted_payment, account, sfti_bank):
    sfti_bank.expire_consents()
    poll_payment(accepted_payment)
    sfti_bank.set_status(accepted_payment.id, "ACSC")

    link_sfti_account(sfti_bank, account)
    poll_payment(accepted_payment)

    assert accepted_payment.status == "executed"


@pytest.mark.parametrize(
    "fault", [Fault(), Fault(503), Fault(401, {"error": "invalid_client"}), Fault(200, {})]
)
def test_failed_refresh_only_delays_a_submission(payment, sfti_bank, fault):
    sfti_bank.add_fault("api.create_payment", Fault(401))
    sfti_bank.add_fault("oauth.issue_tokens", fault)
    poll_payment(payment)

    poll_payment(payment)

    assert (payment.notice, len(sfti_bank.submissions)) == ("awaiting_approval", 1)


def test_token_of_another_adapter_expires_the_bank_account(payment, bank_account):
    bank_account.bank_consent.token = "opaque"
    db.session.commit()

    poll_payment(payment)

    assert (payment.status, bank_account.status) == ("rejected", "expired")
