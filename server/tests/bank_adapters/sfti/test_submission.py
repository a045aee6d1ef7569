from datetime import timedelta
from threading import Event

import pytest
import trustme

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.payments.submission import advance_payment
from couvert.payments.tasks import process_payment
from dev.fake_bank.scenarios import poll_payment
from dev.test_banks.sfti.bank import Fault
from tests.factories.payments import post_payment
from tests.support.concurrency import run_concurrently
from tests.support.tasks import run_queued_tasks


def get_state(payment):
    return payment.status, payment.notice


def poll_repeatedly(payment):
    for _ in range(3):
        poll_payment(payment)


def test_accepted_payment_awaits_approval(accepted_payment, sfti_bank):
    assert get_state(accepted_payment) == ("pending", "awaiting_approval")
    assert [accepted_payment.bank_reference] == list(sfti_bank.submissions)


def test_creditor_sees_the_account_holder(accepted_payment, account, sfti_bank):
    [submission] = sfti_bank.submissions.values()

    assert submission.body["transactions"][0]["qrDetails"]["ultimateDebtor"]["name"] == account.name


def test_submission_names_the_users_device(owner_client, invoice, bank_account, sfti_bank):
    owner_client.environ_base.update(REMOTE_ADDR="192.0.2.7", HTTP_USER_AGENT="Couvert/2 iOS")
    post_payment(owner_client, invoice, bank_account)

    run_queued_tasks()

    headers = sfti_bank.exchanges[-1].request_headers
    assert headers["X-Psu-Ip-Address"] == "192.0.2.7"
    assert headers["X-Psu-User-Agent"] == "Couvert/2 iOS"


def test_poll_is_a_system_call(accepted_payment, sfti_bank):
    poll_payment(accepted_payment)

    headers = sfti_bank.exchanges[-1].request_headers
    assert (headers["X-Psu-Ip-Address"], headers["X-Psu-User-Agent"]) == ("AUTO", "AUTO")


def test_bad_request_rejects_the_payment_with_the_banks_text(payment, sfti_bank):
    sfti_bank.add_fault("api.create_payment", Fault(400, {"detail": "Konto gesperrt"}))

    poll_payment(payment)

    assert (payment.status, payment.bank_message) == ("rejected", "Konto gesperrt")


def test_denied_submission_fails_and_expires_the_bank_account(payment, bank_account, sfti_bank):
    sfti_bank.add_fault("api.create_payment", Fault(403))

    poll_payment(payment)

    assert (payment.status, bank_account.status) == ("rejected", "expired")


def test_forbidden_order_is_rejected_and_keeps_the_consent(payment, bank_account, sfti_bank):
    problem = {"type": "/problems/MALFORMED_PAYLOAD", "detail": "Datum nicht erlaubt"}
    sfti_bank.add_fault("api.create_payment", Fault(403, problem))

    poll_payment(payment)

    assert (payment.status, payment.bank_message) == ("rejected", "Datum nicht erlaubt")
    assert bank_account.status == "active"


def test_past_execution_date_is_submitted_as_today(payment, sfti_bank):
    payment.execution_date = get_today() - timedelta(days=1)
    db.session.commit()

    poll_payment(payment)

    [submission] = sfti_bank.submissions.values()
    assert submission.body["requestedExecutionDate"] == get_today().isoformat()


@pytest.mark.parametrize(
    "fault",
    [
        Fault(is_processed=True),
        Fault(201, {}, is_processed=True),
        *(Fault(code, is_processed=True) for code in (307, 404, 429, 500, 501, 502, 503, 504)),
    ],
    ids=lambda fault: str(fault.status),
)
def test_submission_without_a_reference_is_never_repeated(payment, sfti_bank, fault):
    sfti_bank.add_fault("api.create_payment", fault)

    poll_repeatedly(payment)

    assert get_state(payment) == ("pending", "outcome_unknown")
    assert len(sfti_bank.submissions) == 1


def test_submission_that_was_lost_in_transit_is_never_repeated(payment, sfti_bank):
    sfti_bank.add_fault("api.create_payment", Fault())

    poll_repeatedly(payment)

    assert get_state(payment) == ("pending", "outcome_unknown")
    assert sfti_bank.submissions == {}


def test_submission_whose_result_was_not_committed_is_never_repeated(payment, sfti_bank):
    advance_payment(payment)
    db.session.rollback()

    poll_repeatedly(payment)

    assert get_state(payment) == ("pending", "outcome_unknown")
    assert len(sfti_bank.submissions) == 1


def test_submission_times_out(payment, sfti_bank, configure_gateway, monkeypatch):
    monkeypatch.setattr("couvert.bank_adapters.sfti.session.MIN_REQUEST_SECONDS", 0)
    configure_gateway(timeout_seconds=2)
    has_client_returned = Event()
    fault = Fault(201, {"submissionId": "late"}, before_response=has_client_returned.wait)
    sfti_bank.add_fault("api.create_payment", fault)

    poll_repeatedly(payment)
    has_client_returned.set()

    assert get_state(payment) == ("pending", "outcome_unknown")


def test_request_is_not_started_shortly_before_the_deadline(payment, sfti_bank, configure_gateway):
    configure_gateway(timeout_seconds=1)

    poll_repeatedly(payment)

    assert (get_state(payment), sfti_bank.submissions) == (("pending", None), {})


def test_concurrent_tasks_submit_once(payment, sfti_bank):
    payment_id = payment.id

    run_concurrently([lambda: process_payment(payment_id)] * 3)

    assert get_state(payment) == ("pending", "awaiting_approval")
    assert len(sfti_bank.submissions) == 1


@pytest.mark.parametrize("fault", [Fault(), Fault(503)], ids=["no response", "503"])
def test_payment_is_submitted_after_an_outage(payment, sfti_bank, fault):
    sfti_bank.add_fault("api.list_accounts", fault)

    poll_repeatedly(payment)

    assert get_state(payment) == ("pending", "awaiting_approval")
    assert len(sfti_bank.submissions) == 1


def test_payment_waits_while_its_bank_is_not_configured(payment, configure_gateway):
    configure_gateway(id="other")

    poll_repeatedly(payment)

    assert get_state(payment) == ("pending", None)


@pytest.mark.parametrize(
    "keys", [["ca_file"], ["client_certificate_file", "client_key_file"]], ids=["server", "client"]
)
def test_untrusted_certificate_sends_nothing(payment, sfti_bank, configure_gateway, tmp_path, keys):
    path = tmp_path / "other.pem"
    trustme.CA().issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(path)
    configure_gateway(**dict.fromkeys(keys, path))

    poll_repeatedly(payment)

    assert (get_state(payment), sfti_bank.submissions) == (("pending", None), {})


@pytest.mark.parametrize(
    ("status_code", "expected_state"),
    [
        ("PDNG", ("pending", "awaiting_approval")),
        ("ACSP", ("sent", None)),
        ("ACSC", ("executed", None)),
        ("RJCT", ("rejected", None)),
    ],
)
def test_poll_applies_the_banks_status(accepted_payment, sfti_bank, status_code, expected_state):
    sfti_bank.set_status(accepted_payment.id, status_code)

    poll_payment(accepted_payment)

    assert get_state(accepted_payment) == expected_state


@pytest.mark.parametrize(
    ("fault", "expected_notice"),
    [
        (Fault(404), "outcome_unknown"),
        (Fault(501), "outcome_unknown"),
        (Fault(404, {"type": "/problems/RESOURCE_NOT_READY"}), "awaiting_approval"),
        (Fault(400), "awaiting_approval"),
        (Fault(503), "awaiting_approval"),
        (Fault(200, {"status": "done"}), "awaiting_approval"),
    ],
)
def test_failed_poll_leaves_the_payment_pending(
    accepted_payment, sfti_bank, fault, expected_notice
):
    sfti_bank.add_fault("api.get_payment_status", fault)

    poll_payment(accepted_payment)

    assert get_state(accepted_payment) == ("pending", expected_notice)


def test_forbidden_status_keeps_a_valid_consent(accepted_payment, bank_account, sfti_bank):
    sfti_bank.add_fault("api.get_payment_status", Fault(403))

    poll_payment(accepted_payment)

    assert (accepted_payment.notice, bank_account.status) == ("outcome_unknown", "active")


def test_forbidden_status_and_accounts_expire_the_consent(
    accepted_payment, bank_account, sfti_bank
):
    sfti_bank.add_fault("api.get_payment_status", Fault(403))
    sfti_bank.add_fault("api.list_accounts", Fault(403))

    poll_payment(accepted_payment)

    assert (accepted_payment.status, bank_account.status) == ("pending", "expired")


def test_log_has_no_token_and_no_payment_detail(accepted_payment, sfti_bank, caplog):
    caplog.set_level("INFO")
    [grant] = sfti_bank.grants
    secrets = [grant.access_token, grant.refresh_token, *sfti_bank.submissions]
    secrets += [accepted_payment.iban, accepted_payment.creditor_name]
    sfti_bank.add_fault("oauth.issue_tokens", Fault(200, {"refresh_token": secrets}))
    for fault in [Fault(), Fault(500, {"detail": secrets}), Fault(200, secrets), Fault(401)]:
        sfti_bank.add_fault("api.get_payment_status", fault)
        poll_payment(accepted_payment)

    assert "GET to bank rigiblick returned 500" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []
