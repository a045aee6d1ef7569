"""The account and payment requests of the API."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

from requests import Response

from couvert.bank_adapters.sfti.oauth import Tokens, parse_tokens, refresh_tokens
from couvert.bank_adapters.sfti.responses import Account, AccountPage, parse_problem, parse_response
from couvert.bank_adapters.sfti.session import BankSession
from couvert.payments.consent_tokens import renew_token
from couvert.payments.errors import BankNotReachedError, BankUnavailableError, ConsentExpiredError
from couvert.payments.gateway import Consent

ACCOUNT_PAGE_SIZE = 100
ACCESS_DENIED_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN)
# With one of these types, HTTP 403 refuses the order and not the consent.
ORDER_PROBLEM_TYPES = ("/problems/INVALID_PAYLOAD", "/problems/MALFORMED_PAYLOAD")


def send_request(
    session: BankSession, tokens: Tokens, method: str, path: str, **options: Any
) -> Response:
    session.token = {"token_type": "Bearer", "access_token": tokens.access_token}
    return session.request(method, str(session.config.api_url).rstrip("/") + path, **options)


def list_accounts(session: BankSession, tokens: Tokens) -> Iterator[Account]:
    """Yield the accounts of every page. `tokens` are new, and are not refreshed."""
    query: dict[str, str | int] = {"limit": ACCOUNT_PAGE_SIZE}
    while True:
        response = send_request(session, tokens, "GET", "/accounts", params=query)
        _check_access(response)
        yield from parse_response(response, HTTPStatus.OK, AccountPage).accounts
        if not (cursor := response.headers.get("X-Next-Cursor")):
            return
        query["cursor"] = cursor


class PaymentClient:
    """Sends requests under `consent`. Each raises `ConsentExpiredError` if the bank refuses it."""

    def __init__(self, session: BankSession, consent: Consent) -> None:
        self._session = session
        self._consent = consent

    def check_availability(self) -> None:
        """Raise `BankNotReachedError` unless the API answers a request that changes nothing."""
        try:
            response = self._send_request("GET", "/accounts", params={"limit": 1})
            _check_access(response)
            parse_response(response, HTTPStatus.OK, AccountPage)
        except BankUnavailableError as error:
            raise BankNotReachedError(error.message) from None

    def submit_payment(self, body: dict[str, object]) -> Response:
        response = self._send_request("POST", "/payments", json=body)
        if parse_problem(response.content).type not in ORDER_PROBLEM_TYPES:
            _check_access(response)
        return response

    def delete_payment(self, submission_id: str) -> Response:
        return self._send_request("DELETE", _build_payment_path(submission_id))

    def fetch_status(self, submission_id: str) -> Response:
        response = self._send_request("GET", f"{_build_payment_path(submission_id)}/status")
        # A valid consent can lack access to a payment that an earlier consent has submitted.
        if response.status_code == HTTPStatus.FORBIDDEN:
            self.check_availability()
        return response

    def _send_request(self, method: str, path: str, **options: Any) -> Response:
        response = send_request(self._session, self._get_tokens(), method, path, **options)
        # The API defines 401 as "not applied", so even a submission can be sent again.
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._renew_tokens()
            response = send_request(self._session, self._get_tokens(), method, path, **options)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise ConsentExpiredError("The bank refused the renewed token")
        return response

    def _get_tokens(self) -> Tokens:
        return parse_tokens(self._consent.token)

    def _renew_tokens(self) -> None:
        def refresh_token(token: str) -> str:
            tokens = refresh_tokens(self._session, parse_tokens(token))
            return tokens.model_dump_json()

        try:
            self._consent = renew_token(self._consent, refresh_token)
        except BankUnavailableError as error:
            raise BankNotReachedError(error.message) from None


def _build_payment_path(submission_id: str) -> str:
    return f"/payments/{quote(submission_id, safe='')}"


def _check_access(response: Response) -> None:
    if response.status_code in ACCESS_DENIED_STATUSES:
        raise ConsentExpiredError(f"The bank returned HTTP {response.status_code}")
