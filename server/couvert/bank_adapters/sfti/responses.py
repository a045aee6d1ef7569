"""The bodies of the API's responses, with only the fields that Couvert reads."""

import logging
from typing import TypeVar

from pydantic import BaseModel, Field, ValidationError
from pydantic.alias_generators import to_camel
from requests import Response

from couvert.payments.errors import BankUnavailableError

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=BaseModel)


class ApiModel(BaseModel, alias_generator=to_camel):
    pass


class AccountNumber(ApiModel):
    identification: str


class Account(ApiModel):
    account: AccountNumber
    account_type_code: str
    designation: str | None = None


class AccountPage(ApiModel):
    accounts: list[Account]


class Submission(ApiModel):
    submission_id: str = Field(min_length=1)


class TransactionStatus(ApiModel):
    status_code: str
    reason_code: str | None = None
    reason_information: str | None = None


class SubmissionStatus(ApiModel):
    status_code: str
    transactions: list[TransactionStatus] | None = None


class Problem(ApiModel):
    type: str | None = None
    title: str | None = None
    detail: str | None = None


def parse_response(response: Response, expected_status: int, model: type[ModelT]) -> ModelT:
    """Return the JSON body as `model`.

    Raises:
        BankUnavailableError: If the status is not `expected_status`, or the body is invalid.
    """
    if response.status_code != expected_status:
        raise BankUnavailableError(f"The bank returned HTTP {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        logger.warning("The bank returned an invalid %s", model.__name__)
        raise BankUnavailableError(f"The bank returned an invalid {model.__name__}") from None


def parse_problem(response_body: bytes) -> Problem:
    """Return the error object, or an empty one for another body, such as a proxy's HTML page."""
    try:
        return Problem.model_validate_json(response_body)
    except ValidationError:
        return Problem()
