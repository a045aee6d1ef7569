"""Maps the bank's answers about a payment to a `StatusReport`."""

from http import HTTPStatus

from requests import Response

from couvert.bank_adapters.sfti.responses import SubmissionStatus, parse_problem, parse_response
from couvert.payments.gateway import PaymentNotice, PaymentStatus, StatusReport
from couvert.swiss_payments.pain002 import DUPLICATE_PATTERN

OUTCOME_UNKNOWN = StatusReport(PaymentStatus.PENDING, notice=PaymentNotice.OUTCOME_UNKNOWN)

NO_STATUS_HTTP_STATUSES = (
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED,
    HTTPStatus.NOT_IMPLEMENTED,
)
EXECUTED_CODES = {"ACSC", "ACCC"}
PENDING_CODES = {"RCVD", "PDNG", "ACTC", "ACCP", "ACWC", "PART"}


def build_pending_report(requires_approval: bool) -> StatusReport:
    """The API has no status for an approval, so the notice lasts until settlement starts."""
    notice = PaymentNotice.AWAITING_APPROVAL if requires_approval else None
    return StatusReport(PaymentStatus.PENDING, notice=notice)


def convert_status_response(response: Response, requires_approval: bool) -> StatusReport:
    """No status means cancelled: a payment that the user deletes in e-banking only disappears.

    Raises:
        BankUnavailableError: For a server error or an invalid body.
    """
    if response.status_code in NO_STATUS_HTTP_STATUSES:
        is_delayed = parse_problem(response.content).type == "/problems/RESOURCE_NOT_READY"
        return build_pending_report(requires_approval) if is_delayed else OUTCOME_UNKNOWN
    status = parse_response(response, HTTPStatus.OK, SubmissionStatus)
    return convert_status(status, requires_approval)


def convert_status(status: SubmissionStatus, requires_approval: bool) -> StatusReport:
    """Combine the status of a submission with that of its only transaction."""
    transactions = status.transactions or []
    codes = {status.status_code, *(transaction.status_code for transaction in transactions)}
    if "RJCT" in codes and codes & EXECUTED_CODES:
        return OUTCOME_UNKNOWN
    if "RJCT" in codes:
        reasons = [
            reason
            for transaction in transactions
            for reason in (transaction.reason_information, transaction.reason_code)
        ]
        return _build_rejection_report(reasons)
    if codes & EXECUTED_CODES:
        return StatusReport(PaymentStatus.EXECUTED)
    if "ACSP" in codes:
        return StatusReport(PaymentStatus.SENT)
    if codes <= PENDING_CODES:
        return build_pending_report(requires_approval)
    return OUTCOME_UNKNOWN


def convert_bad_request(response_body: bytes) -> StatusReport:
    """Return the report for HTTP 400 or 403 to the first submission of a payment."""
    problem = parse_problem(response_body)
    return _build_rejection_report([problem.detail, problem.title])


def _build_rejection_report(reasons: list[str | None]) -> StatusReport:
    """The first reason is the message. The first copy of a duplicate can still be executed."""
    texts = [reason for reason in reasons if reason]
    if any(DUPLICATE_PATTERN.search(text) for text in texts):
        return OUTCOME_UNKNOWN
    return StatusReport(PaymentStatus.REJECTED, message=texts[0] if texts else None)
