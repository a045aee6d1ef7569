"""Runs the SFTI adapter against its test bank, and validates each exchange with OpenAPI."""

import json
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import replace
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import yaml
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from openapi_core import Config, OpenAPI
from openapi_core.exceptions import OpenAPIError
from openapi_core.testing import MockRequest, MockResponse

from couvert.bank_adapters.sfti.config import load_bank_configs
from couvert.bank_adapters.sfti.gateway import SftiBankGateway
from couvert.core.errors import ApplicationError
from couvert.core.translations import Language
from couvert.payments.gateway import (
    Consent,
    ConsentRequest,
    ConsentResponse,
    PaymentOrder,
    UserDevice,
)
from couvert.swiss_payments.credit_transfer import CreditTransfer
from dev.contracts.messages import PLAIN, TRANSFERS
from dev.contracts.results import CheckResult
from dev.test_banks.sfti import api
from dev.test_banks.sfti.bank import Exchange, Fault, SftiBank
from dev.test_banks.sfti.server import BANK_ID, SftiBankServer

SPECIFICATION_NAME = "paymentAPI.yaml"
HOST_URL = "https://api.bank.example"
REDIRECT_URI = "https://couvert.example/web/bank-consent"
USER_DEVICE = UserDevice("192.0.2.7", "Couvert")
STATUS_CODES = ("RCVD", "PDNG", "ACTC", "ACCP", "ACWC", "ACSP", "ACSC", "ACCC", "RJCT")
ERROR_STATUSES = (400, 403, 404, 405, 500, 501, 502, 503, 504)

Scenario = tuple[str, Callable[[], object]]


def check_exchanges(directory: Path) -> Iterator[CheckResult]:
    """The OpenAPI file does not describe the OAuth endpoints, so those are not validated."""
    paths = sorted(directory.rglob(SPECIFICATION_NAME))
    if not paths:
        yield CheckResult("SFTI API", f"no file is named {SPECIFICATION_NAME}")
    for path in paths:
        specification = _load_specification(path)
        for name, exchange in record_exchanges():
            summary = f"SFTI {name}: {exchange.method} {exchange.status}"
            error = _find_exchange_error(specification, exchange)
            yield CheckResult(f"{summary} against {path.relative_to(directory)}", error)


def record_exchanges() -> list[tuple[str, Exchange]]:
    """Return the API exchanges of all scenarios, each with the name of its scenario."""
    named_exchanges = []
    with TemporaryDirectory() as directory, SftiBankServer(Path(directory)) as server:
        gateway = SftiBankGateway(load_bank_configs(server.banks_file))
        for name, run_scenario in _iterate_scenarios(gateway, server.bank):
            server.bank.exchanges.clear()
            # Some scenarios provoke an error response.
            with suppress(ApplicationError):
                run_scenario()
            exchanges = [item for item in server.bank.exchanges if "/oauth/" not in item.path]
            if not exchanges:
                raise RuntimeError(f"Scenario {name} sent no request")
            named_exchanges += [(name, exchange) for exchange in exchanges]
    return named_exchanges


def _iterate_scenarios(gateway: SftiBankGateway, bank: SftiBank) -> Iterator[Scenario]:
    """Prepare the bank for each scenario, and yield its name and its gateway call."""
    yield "accounts", partial(_link_account, gateway, bank)
    bank.add_fault("api.list_accounts", Fault(401))
    yield "invalid token", partial(_link_account, gateway, bank)

    consent = _link_account(gateway, bank)
    for name, transfer in TRANSFERS.items():
        yield (
            f"submission, {name}",
            partial(gateway.create_payment, consent, _build_order(transfer)),
        )

    submission_id, submission = next(iter(bank.submissions.items()))
    order = replace(_build_order(PLAIN), bank_reference=submission_id)
    poll_status = partial(gateway.get_payment_status, replace(consent, user_device=None), order)
    cancel_payment = partial(gateway.cancel_payment, consent, order)
    submission.reason_code, submission.reason_text = "NARR", "See e-banking"
    for code in STATUS_CODES:
        submission.status_code = code
        yield f"status {code}", poll_status
    for status in ERROR_STATUSES:
        bank.add_fault("api.get_payment_status", Fault(status))
        yield "status error", poll_status

    yield "refused deletion", cancel_payment
    submission.status_code = "ACCP"
    yield "deletion", cancel_payment
    bank.add_fault("api.create_payment", Fault(400))
    yield "refused submission", partial(gateway.create_payment, consent, _build_order(PLAIN))


def _link_account(gateway: SftiBankGateway, bank: SftiBank) -> Consent:
    state, verifier = uuid4().hex, uuid4().hex * 2
    challenge = create_s256_code_challenge(verifier)
    request = ConsentRequest(BANK_ID, state, challenge, REDIRECT_URI, Language.EN, iban=None)
    query = dict(parse_qsl(urlsplit(bank.approve_consent(gateway.start_consent(request))).query))
    grant = gateway.complete_consent(
        ConsentResponse(BANK_ID, state, query["code"], verifier, REDIRECT_URI, query["iss"])
    )
    iban = grant.accounts[0].iban
    return Consent(uuid4(), BANK_ID, grant.token, iban, grant.expires_at, USER_DEVICE)


def _build_order(transfer: CreditTransfer) -> PaymentOrder:
    return PaymentOrder(
        payment_id=uuid4(),
        creditor_name=str(transfer.creditor.name),
        creditor_address=transfer.creditor.address,
        iban=transfer.iban,
        reference=transfer.reference,
        reference_type=transfer.reference_type,
        message=transfer.message,
        amount=transfer.amount,
        currency=transfer.currency,
        execution_date=transfer.execution_date,
        ultimate_debtor=transfer.ultimate_debtor,
    )


def _load_specification(path: Path) -> OpenAPI:
    content = yaml.safe_load(path.read_text(encoding="utf-8"))
    # The published server URL is a placeholder without a scheme.
    content["servers"] = [{"url": f"{HOST_URL}{api.blueprint.url_prefix}"}]
    # openapi-core cannot check OAuth. `Authorization` is also a required header parameter.
    content.pop("security", None)
    config = Config(extra_media_type_deserializers={"application/problem+json": json.loads})
    return OpenAPI.from_dict(content, config)


def _find_exchange_error(specification: OpenAPI, exchange: Exchange) -> str | None:
    request = MockRequest(
        HOST_URL,
        exchange.method,
        exchange.path,
        args=exchange.query,
        headers=exchange.request_headers,
        data=exchange.request_body,
        content_type=exchange.request_headers.get("Content-Type", ""),
    )
    response = MockResponse(
        exchange.response_body,
        exchange.status,
        exchange.response_headers,
        exchange.response_headers["Content-Type"],
    )
    try:
        specification.validate_request(request)
        specification.validate_response(request, response)
    except OpenAPIError as error:
        return f"{error} {error.__cause__ or ''}".strip()
    return None
