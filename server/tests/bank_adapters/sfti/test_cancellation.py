import pytest

from dev.fake_bank.scenarios import poll_payment
from dev.test_banks.sfti.bank import Fault


def cancel_payment(client, payment):
    return client.post(f"/payments/{payment.id}/cancel")


def test_deleted_payment_is_cancelled(owner_client, accepted_payment, sfti_bank):
    cancel_payment(owner_client, accepted_payment)

    [submission] = sfti_bank.submissions.values()
    assert (accepted_payment.status, submission.is_deleted) == ("cancelled", True)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (201, "cancellation_not_confirmed"),
        (403, "cancellation_not_confirmed"),
        (404, "cancellation_not_confirmed"),
        (405, "cancellation_not_confirmed"),
        (501, "cancellation_not_confirmed"),
        (202, "bank_unavailable"),
        (503, "bank_unavailable"),
        (None, "bank_unavailable"),
    ],
)
def test_only_http_200_cancels(owner_client, accepted_payment, sfti_bank, status, expected_code):
    sfti_bank.add_fault("api.delete_payment", Fault(status))

    response = cancel_payment(owner_client, accepted_payment)

    assert (response.json["code"], accepted_payment.status) == (expected_code, "pending")


def test_cancellation_needs_a_valid_consent(owner_client, accepted_payment, sfti_bank):
    sfti_bank.expire_consents()

    response = cancel_payment(owner_client, accepted_payment)

    assert (response.json["code"], accepted_payment.status) == ("consent_expired", "pending")


def test_refused_cancellation_stores_the_current_status(owner_client, accepted_payment, sfti_bank):
    sfti_bank.set_status(accepted_payment.id, "ACSC")

    response = cancel_payment(owner_client, accepted_payment)

    assert response.json["code"] == "payment_not_cancellable"
    assert accepted_payment.status == "executed"


def test_lost_response_to_a_deletion_is_an_unknown_outcome(
    owner_client, accepted_payment, sfti_bank
):
    sfti_bank.add_fault("api.delete_payment", Fault(is_processed=True))
    cancel_payment(owner_client, accepted_payment)

    response = cancel_payment(owner_client, accepted_payment)

    assert response.json["code"] == "payment_outcome_unknown"
    assert accepted_payment.status == "pending"


def test_cancellation_does_not_repeat_a_lost_submission(owner_client, payment, sfti_bank):
    sfti_bank.add_fault("api.create_payment", Fault(is_processed=True))
    poll_payment(payment)

    response = cancel_payment(owner_client, payment)

    assert response.json["code"] == "payment_outcome_unknown"
    assert len(sfti_bank.submissions) == 1


def test_payment_unsubmitted_during_an_outage_is_cancelled(owner_client, payment, sfti_bank):
    sfti_bank.add_fault("api.list_accounts", Fault(503))
    poll_payment(payment)

    cancel_payment(owner_client, payment)

    assert (payment.status, sfti_bank.submissions) == ("cancelled", {})
