"""The accounts and payments of the SFTI Common API, version 7."""

from http import HTTPStatus
from uuid import uuid4

from flask import Blueprint, Response, g, jsonify, request
from flask.typing import ResponseReturnValue

from dev.test_banks.sfti.bank import CLIENT_ID, TARGET_ID, UNSETTLED_CODES, Json, Submission

blueprint = Blueprint("api", __name__, url_prefix="/api/v7")

MAX_PAGE_SIZE = 2
REQUIRED_HEADERS = ("User-Agent", "X-Correlation-ID", "X-PSU-IP-Address", "X-PSU-User-Agent")
TRANSACTION_STATUS_CODES = ("ACCC", "ACCP", "ACSC", "ACWC", "RJCT")
PROBLEM_TYPES = {
    400: "INVALID_PAYLOAD",
    401: "EXPIRED_TOKEN",
    403: "INSUFFICIENT_PRIVILEGES",
    404: "RESOURCE_DOES_NOT_EXIST",
    405: "WRONG_METHOD",
    501: "NOT_IMPLEMENTED",
    503: "SERVICE_UNAVAILABLE",
}


def build_problem(status: int, detail: str) -> Response:
    problem_type = PROBLEM_TYPES.get(status, "TECHNICAL_ERROR")
    title = HTTPStatus(status).phrase
    response = jsonify(type=f"/problems/{problem_type}", title=title, detail=detail)
    response.status_code = status
    response.content_type = "application/problem+json"
    return response


@blueprint.before_request
def check_request() -> Response | None:
    headers = request.headers
    if not all(headers.get(name) for name in REQUIRED_HEADERS):
        return build_problem(400, "A required header is missing")
    if (headers["X-CorAPI-Client-ID"], headers["X-CorAPI-Target-ID"]) != (CLIENT_ID, TARGET_ID):
        return build_problem(400, "The client or the target is unknown")
    for grant in g.bank.grants:
        if grant.access_token and headers["Authorization"] == f"Bearer {grant.access_token}":
            g.grant = grant
            return None
    return build_problem(401, "The token is no longer valid")


@blueprint.get("/accounts")
def list_accounts() -> ResponseReturnValue:
    start = request.args.get("cursor", 0, type=int)
    end = start + min(request.args.get("limit", MAX_PAGE_SIZE, type=int), MAX_PAGE_SIZE)
    next_cursor = str(end) if end < len(g.grant.accounts) else ""
    return {"accounts": g.grant.accounts[start:end]}, {"X-Next-Cursor": next_cursor}


@blueprint.post("/payments")
def create_payment() -> ResponseReturnValue:
    body = request.get_json()
    if not is_debtor_account_released(body):
        return build_problem(403, "The token does not grant access to the account")
    submission_id = uuid4().hex
    g.bank.submissions[submission_id] = Submission(body, g.bank.initial_status_code)
    return {"submissionId": submission_id}, 201


@blueprint.get("/payments/<submission_id>/status")
def get_payment_status(submission_id: str) -> ResponseReturnValue:
    submission = find_submission(submission_id)
    if submission is None:
        return build_problem(404, "The payment does not exist")
    status = {"statusCode": submission.status_code, "messageId": submission.body["messageId"]}
    if submission.status_code in TRANSACTION_STATUS_CODES:
        status["transactions"] = [build_transaction_status(submission)]
    return status


@blueprint.delete("/payments/<submission_id>")
def delete_payment(submission_id: str) -> ResponseReturnValue:
    submission = find_submission(submission_id)
    if submission is None:
        return build_problem(404, "The payment does not exist")
    if submission.status_code not in UNSETTLED_CODES:
        return build_problem(400, "The payment can no longer be deleted")
    submission.is_deleted = True
    return "", 200


def find_submission(submission_id: str) -> Submission | None:
    submission: Submission | None = g.bank.submissions.get(submission_id)
    if submission is None or submission.is_deleted:
        return None
    return submission if is_debtor_account_released(submission.body) else None


def is_debtor_account_released(body: Json) -> bool:
    return any(account["account"] == body["debtorAccount"] for account in g.grant.accounts)


def build_transaction_status(submission: Submission) -> Json:
    [transaction] = submission.body["transactions"]
    status = {
        "originalInstructionId": transaction["instructionId"],
        "originalEndToEndId": transaction["endToEndId"],
        "statusCode": submission.status_code,
        "reasonCode": submission.reason_code,
        "reasonInformation": submission.reason_text,
    }
    return {name: value for name, value in status.items() if value is not None}
