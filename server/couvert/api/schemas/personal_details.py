"""Fields for names, addresses and credentials, which several requests share."""

import re
from collections.abc import Mapping
from datetime import date
from typing import Any  # Any: marshmallow's own signatures take arbitrary options.

from dateutil.relativedelta import relativedelta
from marshmallow import ValidationError, fields, post_load

from couvert.accounts.errors import AccountFieldError
from couvert.api.schemas.base import RequestSchema, Text
from couvert.auth.errors import AuthFieldError
from couvert.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from couvert.auth.postal_address import PostalAddress
from couvert.auth.users import is_email_valid
from couvert.core.clock import get_today
from couvert.core.errors import CommonFieldError

# Names and addresses are printed on QR-bills, which have these limits.
MAX_NAME_LENGTH = 70
MAX_STREET_LENGTH = 70
MAX_TOWN_LENGTH = 35
MAX_EMAIL_LENGTH = 254
EARLIEST_BIRTH_DATE = date(1900, 1, 1)
MINIMUM_AGE = relativedelta(years=16)


class SingleLineText(Text):
    """Text in which each run of whitespace, line breaks included, becomes one space."""

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, object] | None, **kwargs: object
    ) -> str:
        return " ".join(super()._deserialize(value, attr, data).split())


class EmailAddress(Text):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, metadata={"format": "email"}, **options)

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, object] | None, **kwargs: object
    ) -> str:
        email = super()._deserialize(value, attr, data)
        if not is_email_valid(email):
            raise ValidationError(AuthFieldError.INVALID_EMAIL)
        return email


def validate_new_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValidationError(AuthFieldError.PASSWORD_TOO_SHORT)
    if len(password) > MAX_PASSWORD_LENGTH:
        raise ValidationError(CommonFieldError.TOO_LONG)


def validate_birth_date(birth_date: date) -> None:
    if not EARLIEST_BIRTH_DATE <= birth_date < get_today():
        raise ValidationError(AccountFieldError.INVALID_BIRTH_DATE)
    if birth_date > get_today() - MINIMUM_AGE:
        raise ValidationError(AccountFieldError.TOO_YOUNG)


def validate_postal_code(postal_code: str) -> None:
    if not re.fullmatch(r"[1-9][0-9]{3}", postal_code.strip()):
        raise ValidationError(AccountFieldError.INVALID_POSTAL_CODE)


class PostalAddressSchema(RequestSchema):
    street = SingleLineText(required=True, max_length=MAX_STREET_LENGTH)
    postal_code = fields.String(required=True, validate=validate_postal_code, data_key="postcode")
    town = SingleLineText(required=True, max_length=MAX_TOWN_LENGTH)

    @post_load
    def create_address(self, values: dict[str, str], **_options: object) -> PostalAddress:
        return PostalAddress(values["street"], values["postal_code"].strip(), values["town"])
