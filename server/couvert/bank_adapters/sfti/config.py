"""The banks of `BANKS_FILE`. docs/banks.md describes its keys."""

import ssl
import tomllib
from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    AnyUrl,
    BaseModel,
    Field,
    FilePath,
    UrlConstraints,
    ValidationError,
    field_validator,
    model_validator,
)

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]
# Printable ASCII without a space is valid in an HTTP header and in an OAuth scope.
Identifier = Annotated[str, Field(pattern=r"^[!-~]+$")]

FLOW_PARAMETERS = frozenset(
    {
        "client_id",
        "code_challenge",
        "code_challenge_method",
        "redirect_uri",
        "request_uri",
        "response_type",
        "scope",
        "state",
        "username",
    }
)


class BankConfig(BaseModel, extra="forbid", frozen=True):
    id: str = Field(pattern=r"^[a-z0-9-]{1,40}$")
    name: str = Field(pattern=r"\S", max_length=70)
    e_banking_url: HttpsUrl | None = None

    api_url: HttpsUrl
    client_id: Identifier
    target_id: Identifier
    initiating_party_id: Identifier = Field(max_length=32)

    authorization_url: HttpsUrl
    pushed_authorization_url: HttpsUrl | None = None
    token_url: HttpsUrl
    revocation_url: HttpsUrl
    # Not a URL type, which would normalize it: RFC 9207 compares `iss` as a string.
    issuer: str | None = Field(default=None, pattern=r"^https://\S+$")
    scopes: list[Identifier] = Field(min_length=1)
    authorization_parameters: dict[str, str] = {}

    client_certificate_file: FilePath
    client_key_file: FilePath
    ca_file: FilePath | None = None

    consent_lifetime_days: int = Field(default=90, gt=0, le=3650)
    requires_approval: bool = True

    @field_validator("authorization_parameters")
    @classmethod
    def check_authorization_parameters(cls, parameters: dict[str, str]) -> dict[str, str]:
        if names := FLOW_PARAMETERS.intersection(parameters):
            raise ValueError(f"Couvert sets {', '.join(sorted(names))} itself")
        return parameters

    @model_validator(mode="after")
    def check_client_certificate(self) -> Self:
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
        try:
            # Without `password`, OpenSSL prompts for that of an encrypted key.
            context.load_cert_chain(self.client_certificate_file, self.client_key_file, password="")
        except OSError:
            raise ValueError(
                "client_certificate_file and client_key_file must be readable PEM files with a"
                " certificate and its unencrypted key"
            ) from None
        return self

    @field_validator("ca_file")
    @classmethod
    def check_ca_file(cls, path: Path) -> Path:
        try:
            ssl.create_default_context(cafile=path)
        except OSError:
            raise ValueError("expected a readable PEM file with a certificate") from None
        return path


class BanksFile(BaseModel, extra="forbid"):
    banks: list[BankConfig] = []

    @field_validator("banks")
    @classmethod
    def check_unique_ids(cls, banks: list[BankConfig]) -> list[BankConfig]:
        ids = [bank.id for bank in banks]
        for bank_id in ids:
            if ids.count(bank_id) > 1:
                raise ValueError(f"id {bank_id} is used more than once")
        return banks


def load_bank_configs(path: Path) -> list[BankConfig]:
    """Read the TOML file at `path`.

    Raises:
        SystemExit: With one line per missing or invalid key.
    """
    try:
        return BanksFile.model_validate(tomllib.loads(path.read_text(encoding="utf-8"))).banks
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise SystemExit(f"Invalid BANKS_FILE {path}: {error}") from None
    except ValidationError as error:
        lines = [
            f"  {'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        ]
        raise SystemExit("\n".join([f"Invalid BANKS_FILE {path}:", *lines])) from None
