"""Settings, read from environment variables and validated at start."""

import re
from datetime import time
from decimal import Decimal
from typing import Annotated, Literal, Self, TypeVar

import limits
from flask import current_app
from pydantic import (
    AfterValidator,
    Base64Bytes,
    DirectoryPath,
    Field,
    FilePath,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsError
from stdnum import iban
from stdnum.ch import uid

KEY_SIZE_BYTES = 32
APP_VERSION_PATTERN = r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,4}$"


def _check_key_size(key: bytes) -> bytes:
    if len(key) != KEY_SIZE_BYTES:
        raise ValueError(f"expected {KEY_SIZE_BYTES} base64-encoded bytes, got {len(key)}")
    return key


def _check_rate_limit(rate_limit: str) -> str:
    limits.parse_many(rate_limit)
    return rate_limit


def _format_vat_number(value: str) -> str:
    return uid.format(uid.validate(re.sub(r"(?i)(MWST|TVA|IVA)\s*$", "", value)))


RateLimit = Annotated[str, AfterValidator(_check_rate_limit)]
Key = Annotated[Base64Bytes, AfterValidator(_check_key_size)]
KeyVersion = Annotated[int, Field(ge=1, le=65535)]
Secret = Annotated[str, Field(min_length=32, repr=False)]
Iban = Annotated[str, AfterValidator(lambda value: iban.validate(value))]
QrIban = Annotated[Iban, Field(pattern=r"^(CH|LI)\d\d3[01]")]
RegularSwissIban = Annotated[Iban, Field(pattern=r"^(CH|LI)\d\d([^3]|3[^01])")]
EmailAddress = Annotated[str, Field(pattern=r"^[^@\s]+@[^@\s]+$")]
RequiredText = Annotated[str, Field(pattern=r"\S")]
PageUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]+\S*$")]
VatNumber = Annotated[str, AfterValidator(_format_vat_number)]
Price = Annotated[Decimal, Field(gt=0, decimal_places=2)]


class Settings(BaseSettings):
    """The settings that `create_app` needs. A field's variable is its name in upper case."""

    database_url: str = Field(pattern=r"^postgresql://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "couvert"
    storage_directory: DirectoryPath
    storage_reserve_megabytes: int = Field(default=500, ge=0)

    encryption_keys: dict[KeyVersion, Key] = Field(repr=False)
    encryption_key_version: KeyVersion = 1
    lookup_key: Key = Field(repr=False)
    secret_key: Secret
    scanning_centre_token: Secret
    metrics_token: str | None = Field(default=None, min_length=32, repr=False)

    public_base_url: str = Field(pattern=r"^https?://[^/]+$")
    app_link_base_url: str = Field(default="couvert://", pattern=r"/$")
    postbox_domain: str = Field(pattern=r"^[a-z0-9.-]+$")
    trusted_proxy_count: int = Field(default=1, ge=0)
    socket_async_mode: Literal["threading", "gevent"] = "threading"
    auth_rate_limit_per_address: RateLimit = "10/15 minutes;50/day"
    auth_rate_limit_per_client: RateLimit = "100/15 minutes"
    smtp_rate_limit: RateLimit = "60/hour;300/day"
    # Base64 makes 18 MB a message of just under 25 MB, a common limit of mail servers.
    forwarding_limit_megabytes: int = Field(default=18, gt=0)
    search_cache_bytes: int = Field(default=256 * 1024 * 1024, gt=0)

    mail_from: EmailAddress
    operator_email: EmailAddress
    operator_name: RequiredText
    operator_street: str
    operator_building_number: str
    operator_postal_code: RequiredText
    operator_town: RequiredText
    operator_vat_number: VatNumber
    # "{language}" in one of these is replaced by de, fr, it or en.
    help_url: PageUrl
    terms_url: PageUrl
    privacy_url: PageUrl
    terms_version: RequiredText = "1"
    minimum_app_version: str | None = Field(default=None, pattern=APP_VERSION_PATTERN)
    app_store_url: PageUrl | None = None
    play_store_url: PageUrl | None = None

    # The collection account holds the users' top-ups. Statements name it by its regular IBAN;
    # payers use its QR-IBAN. Subscription bills are paid to the operator's own account,
    # whose QR-IBAN is `billing_iban`.
    transaction_account_enabled: bool = True
    collection_iban: RegularSwissIban | None = None
    collection_qr_iban: QrIban | None = None
    billing_iban: QrIban
    billing_account_iban: RegularSwissIban
    # The prices include it.
    vat_rate_percent: Decimal = Field(default=Decimal("8.1"), gt=0, lt=100, decimal_places=2)
    standard_price_chf: Price = Decimal("119.00")
    premium_price_chf: Price = Decimal("239.00")

    @property
    def uses_https(self) -> bool:
        return self.public_base_url.startswith("https://")

    @model_validator(mode="after")
    def check_encryption_key_version(self) -> Self:
        if self.encryption_key_version not in self.encryption_keys:
            raise ValueError(
                f"ENCRYPTION_KEY_VERSION {self.encryption_key_version} is not in ENCRYPTION_KEYS"
            )
        return self

    @model_validator(mode="after")
    def check_operator_email(self) -> Self:
        # A postbox discards Couvert's own mail, and `postmaster` would forward it in a loop.
        if self.operator_email.lower().endswith(f"@{self.postbox_domain}"):
            raise ValueError("OPERATOR_EMAIL must be outside POSTBOX_DOMAIN")
        return self

    @model_validator(mode="after")
    def check_collection_account(self) -> Self:
        has_ibans = self.collection_iban and self.collection_qr_iban
        if self.transaction_account_enabled and not has_ibans:
            raise ValueError(
                "COLLECTION_IBAN and COLLECTION_QR_IBAN are required "
                "unless TRANSACTION_ACCOUNT_ENABLED is false"
            )
        return self

    @model_validator(mode="after")
    def check_billing_account(self) -> Self:
        if self.billing_account_iban == self.collection_iban:
            raise ValueError("BILLING_ACCOUNT_IBAN must differ from COLLECTION_IBAN")
        return self

    @model_validator(mode="after")
    def check_store_urls(self) -> Self:
        if self.minimum_app_version and not (self.app_store_url and self.play_store_url):
            raise ValueError("MINIMUM_APP_VERSION requires APP_STORE_URL and PLAY_STORE_URL")
        return self

    @model_validator(mode="after")
    def check_price_order(self) -> Self:
        # The bill for an upgrade is the premium price less the unused part of the standard price.
        if self.premium_price_chf <= self.standard_price_chf:
            raise ValueError("PREMIUM_PRICE_CHF must exceed STANDARD_PRICE_CHF")
        return self


class ProductionSettings(Settings):
    """Adds the settings of the real gateways, and requires HTTPS."""

    public_base_url: str = Field(pattern=r"^https://[^/]+$")
    # Replaces the default gateway, which the next three settings configure.
    bank_gateway: str | None = Field(default=None, pattern=r"^[\w.]+:\w+$")
    banks_file: FilePath | None = None
    payment_spool_directory: DirectoryPath | None = None
    payment_cut_off_time: time = time(18)
    letter_spool_directory: DirectoryPath
    mail_relay_host: str
    mail_relay_port: int = 587
    mail_relay_username: str | None = None
    mail_relay_password: str = Field(default="", repr=False)

    @model_validator(mode="after")
    def check_payment_spool(self) -> Self:
        needs_spool = self.transaction_account_enabled and self.bank_gateway is None
        if needs_spool and self.payment_spool_directory is None:
            raise ValueError(
                "PAYMENT_SPOOL_DIRECTORY is required unless TRANSACTION_ACCOUNT_ENABLED is false"
            )
        return self


class SmtpSettings(BaseSettings):
    """The listener of the SMTP process."""

    smtp_host: str
    smtp_port: int = 25
    smtp_tls_certificate_file: FilePath
    smtp_tls_key_file: FilePath


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment.

    Raises:
        SystemExit: With one line per missing or invalid variable. Values are never printed.
    """
    try:
        return settings_class()
    except SettingsError as error:
        raise SystemExit(f"Invalid settings: {error}") from None
    except ValidationError as error:
        lines = [
            f"  {'.'.join(map(str, detail['loc'])).upper() or 'Settings'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
