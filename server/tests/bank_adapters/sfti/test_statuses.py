import json

import pytest

from couvert.bank_adapters.sfti.responses import SubmissionStatus
from couvert.bank_adapters.sfti.statuses import convert_bad_request, convert_status


def convert_codes(status_code, transaction_code=None, requires_approval=True, **reason):
    body = {"statusCode": status_code}
    if transaction_code:
        body["transactions"] = [{"statusCode": transaction_code, **reason}]
    return convert_status(SubmissionStatus.model_validate(body), requires_approval)


@pytest.mark.parametrize("code", ["RCVD", "PDNG", "ACTC", "ACCP", "ACWC", "PART"])
def test_accepted_payment_awaits_approval(code):
    report = convert_codes(code)

    assert (report.status, report.notice) == ("pending", "awaiting_approval")


def test_bank_without_approval_has_no_notice():
    report = convert_codes("ACCP", requires_approval=False)

    assert (report.status, report.notice) == ("pending", None)


@pytest.mark.parametrize(
    ("status_code", "transaction_code", "expected_status"),
    [
        ("ACSP", None, "sent"),
        ("ACSP", "ACCP", "sent"),
        ("ACSC", None, "executed"),
        ("ACCC", "ACCC", "executed"),
        ("ACSC", "ACCP", "executed"),
        ("RJCT", None, "rejected"),
        ("PART", "ACWC", "pending"),
        ("PART", "ACSC", "executed"),
        ("PART", "RJCT", "rejected"),
    ],
)
def test_status_codes(status_code, transaction_code, expected_status):
    assert convert_codes(status_code, transaction_code).status == expected_status


def test_rejection_has_the_reason_text():
    report = convert_codes("RJCT", "RJCT", reasonCode="AC04", reasonInformation="Konto saldiert")

    assert report.message == "Konto saldiert"


def test_rejection_without_a_text_has_the_reason_code():
    assert convert_codes("RJCT", "RJCT", reasonCode="AC04").message == "AC04"


@pytest.mark.parametrize("code", ["DU01", "DU02", "DU03", "DU04", "DU05", "DUPL", "AM05"])
def test_duplicate_is_an_unknown_outcome(code):
    report = convert_codes("RJCT", "RJCT", reasonCode=code, reasonInformation="Abgewiesen")

    assert (report.status, report.notice) == ("pending", "outcome_unknown")


def test_contradictory_codes_are_an_unknown_outcome():
    report = convert_codes("ACSC", "RJCT")

    assert (report.status, report.notice) == ("pending", "outcome_unknown")


def test_unknown_code_is_an_unknown_outcome():
    report = convert_codes("BLCK")

    assert (report.status, report.notice) == ("pending", "outcome_unknown")


@pytest.mark.parametrize("detail", ["messageId refused (DU01)", "Duplicate messageId"])
def test_bad_request_for_a_duplicate_is_an_unknown_outcome(detail):
    report = convert_bad_request(json.dumps({"detail": detail}).encode())

    assert (report.status, report.notice) == ("pending", "outcome_unknown")


def test_bad_request_without_an_error_object_has_no_message():
    report = convert_bad_request(b"<h1>Bad Request</h1>")

    assert (report.status, report.message) == ("rejected", None)
