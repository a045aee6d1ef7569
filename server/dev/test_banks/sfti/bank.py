"""The test bank's state, and what its customer and its staff can do."""

from collections import defaultdict, deque
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from secrets import token_urlsafe
from typing import Any, TypeAlias
from urllib.parse import parse_qsl, urlencode, urlsplit
from uuid import UUID

Json: TypeAlias = Any  # The OpenAPI file of SFTI is the only definition of these objects.

CLIENT_ID = "couvert-client"
TARGET_ID = "99999"
ISSUER = "https://login.bank.example"
SCOPES = ["accounts:read", "payments:write"]

PRIVATE_IBAN = "CH5604835012345678009"
HOUSEHOLD_IBAN = "CH3908704016075473007"
MORTGAGE_IBAN = "CH4609000000100097978"
UNSETTLED_CODES = ("RCVD", "PDNG", "ACTC", "ACCP", "ACWC")


def build_account(iban: str, designation: str, type_code: str = "TRAN") -> Json:
    return {
        "id": iban[4:],
        "account": {"type": "IBAN", "identification": iban},
        "accountOwnerName": "Lena Brändli",
        "accountTypeCode": type_code,
        "designation": designation,
        "currency": "CHF",
    }


DEFAULT_ACCOUNTS = (
    build_account(PRIVATE_IBAN, "Privatkonto"),
    build_account(MORTGAGE_IBAN, "Hypothek", "LOAN"),
    build_account(HOUSEHOLD_IBAN, "Haushaltskonto"),
)


@dataclass
class Grant:
    """A consent. Each of its three secrets is None while it is not valid."""

    parameters: dict[str, str]
    accounts: Sequence[Json]
    code: str | None
    access_token: str | None = None
    refresh_token: str | None = None


@dataclass
class Submission:
    body: Json
    status_code: str
    reason_code: str | None = None
    reason_text: str | None = None
    is_deleted: bool = False

    @property
    def payment_id(self) -> UUID:
        return UUID(self.body["messageId"])


@dataclass(frozen=True)
class Fault:
    """Replaces the response to one request.

    Attributes:
        status: The HTTP status. None closes the connection without a response.
        body: The JSON body. The default is an error object.
        is_processed: Whether the request takes effect first.
        before_response: Runs while the client waits.
    """

    status: int | None = None
    body: Json = None
    is_processed: bool = False
    before_response: Callable[[], object] = lambda: None


@dataclass(frozen=True)
class Exchange:
    method: str
    path: str
    query: dict[str, str]
    request_headers: dict[str, str]
    request_body: bytes
    status: int
    response_headers: dict[str, str]
    response_body: bytes


@dataclass
class SftiBank:
    """The API defines no idempotency, so a repeated submission is a second payment here."""

    initial_status_code: str = "ACCP"
    pushed_requests: dict[str, dict[str, str]] = field(default_factory=dict)
    grants: list[Grant] = field(default_factory=list)
    submissions: dict[str, Submission] = field(default_factory=dict)
    faults: defaultdict[str, deque[Fault]] = field(default_factory=lambda: defaultdict(deque))
    exchanges: list[Exchange] = field(default_factory=list)

    def add_fault(self, endpoint: str, fault: Fault) -> None:
        """Apply `fault` to the next request to `endpoint`, such as `api.create_payment`."""
        self.faults[endpoint].append(fault)

    def approve_consent(
        self, authorization_url: str, accounts: Sequence[Json] = DEFAULT_ACCOUNTS
    ) -> str:
        """Release `accounts` on the consent page, and return the URL to which it redirects."""
        parameters = dict(parse_qsl(urlsplit(authorization_url).query))
        assert parameters["client_id"] == CLIENT_ID
        if "request_uri" in parameters:
            parameters = self.pushed_requests.pop(parameters["request_uri"])
        assert parameters["response_type"] == "code"
        assert parameters["code_challenge_method"] == "S256"
        assert parameters["scope"].split() == SCOPES
        code = token_urlsafe()
        self.grants.append(Grant(parameters, accounts, code))
        query = urlencode({"code": code, "state": parameters["state"], "iss": ISSUER})
        return f"{parameters['redirect_uri']}?{query}"

    def expire_access_tokens(self) -> None:
        for grant in self.grants:
            grant.access_token = None

    def expire_consents(self) -> None:
        for grant in self.grants:
            grant.access_token = grant.refresh_token = None

    def list_submissions(self, payment_id: UUID) -> list[Submission]:
        return [item for item in self.submissions.values() if item.payment_id == payment_id]

    def set_status(
        self,
        payment_id: UUID,
        status_code: str,
        reason_code: str | None = None,
        reason_text: str | None = None,
    ) -> None:
        """Change the status of the payment, unless it is deleted or final."""
        [submission] = self.list_submissions(payment_id)
        if not submission.is_deleted and submission.status_code in (*UNSETTLED_CODES, "ACSP"):
            submission.status_code = status_code
            submission.reason_code = reason_code
            submission.reason_text = reason_text
