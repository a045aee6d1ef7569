"""The authorization code flow with PKCE and optional PAR, and the tokens that it yields."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from urllib.parse import parse_qsl, urlsplit

from authlib.common.urls import add_params_to_uri
from authlib.integrations.base_client import OAuthError
from pydantic import BaseModel, ValidationError
from requests import HTTPError

from couvert.bank_adapters.sfti.config import Identifier
from couvert.bank_adapters.sfti.responses import parse_response
from couvert.bank_adapters.sfti.session import BankSession
from couvert.core.errors import ApplicationError
from couvert.payments.errors import BankUnavailableError, ConsentExpiredError, InvalidConsentError
from couvert.payments.gateway import ConsentRequest, ConsentResponse


class Tokens(BaseModel, hide_input_in_errors=True):
    """Its JSON is `Consent.token`. Every token request repeats `username`."""

    access_token: Identifier
    refresh_token: str | None = None
    username: str


class PushedRequest(BaseModel):
    request_uri: str


def parse_tokens(token: str) -> Tokens:
    """Raise `ConsentExpiredError` for a `token` of an adapter that the operator has replaced."""
    try:
        return Tokens.model_validate_json(token)
    except ValidationError:
        raise ConsentExpiredError("Another adapter stored the token") from None


def create_authorization_url(session: BankSession, request: ConsentRequest) -> str:
    config = session.config
    url, _state = session.create_authorization_url(
        str(config.authorization_url),
        state=request.state,
        redirect_uri=request.redirect_uri,
        scope=config.scopes,
        code_challenge=request.code_challenge,
        code_challenge_method="S256",
        username=_derive_username(request.state),
    )
    url = add_params_to_uri(url, list(config.authorization_parameters.items()))
    if config.pushed_authorization_url is None:
        return url
    response = session.request(
        "POST",
        str(config.pushed_authorization_url),
        data=parse_qsl(urlsplit(url).query),
        withhold_token=True,
    )
    request_uri = parse_response(response, HTTPStatus.CREATED, PushedRequest).request_uri
    parameters = {"client_id": config.client_id, "request_uri": request_uri}
    return add_params_to_uri(str(config.authorization_url), list(parameters.items()))


def fetch_tokens(session: BankSession, response: ConsentResponse) -> Tokens:
    """Exchange the authorization code.

    Raises:
        InvalidConsentError: If another server issued the code, or the bank refuses it.
    """
    if response.issuer != session.config.issuer:
        raise InvalidConsentError(f"iss differs from the issuer of bank {session.config.id}")
    username = _derive_username(response.state)
    with _convert_token_errors(InvalidConsentError("The bank refused the authorization code")):
        values = session.fetch_token(
            str(session.config.token_url),
            grant_type="authorization_code",
            code=response.code,
            code_verifier=response.code_verifier,
            redirect_uri=response.redirect_uri,
            username=username,
        )
        return Tokens.model_validate({**values, "username": username})


def refresh_tokens(session: BankSession, tokens: Tokens) -> Tokens:
    """Return new tokens. The refresh token stays the same unless the bank rotates it.

    Raises:
        ConsentExpiredError: If there is no refresh token, or the bank refuses it.
    """
    if tokens.refresh_token is None:
        raise ConsentExpiredError("The bank issued no refresh token")
    with _convert_token_errors(ConsentExpiredError("The bank refused the refresh token")):
        values = session.refresh_token(
            str(session.config.token_url), tokens.refresh_token, username=tokens.username
        )
        return Tokens.model_validate({**values, "username": tokens.username})


def revoke_tokens(session: BankSession, tokens: Tokens) -> None:
    """Revoke each token separately, since a bank need not revoke one with the other."""
    tokens_by_type = {"refresh_token": tokens.refresh_token, "access_token": tokens.access_token}
    for token_type, token in tokens_by_type.items():
        if token is None:
            continue
        response = session.revoke_token(str(session.config.revocation_url), token, token_type)
        # RFC 7009 answers an invalid token with 200, and an unsupported token type with 400.
        if not response.ok and response.status_code != HTTPStatus.BAD_REQUEST:
            raise BankUnavailableError(f"The revocation returned HTTP {response.status_code}")


def _derive_username(state: str) -> str:
    """Return a name of 64 characters for the consent, which does not identify the user."""
    return hashlib.sha256(state.encode()).hexdigest()


@contextmanager
def _convert_token_errors(invalid_grant_error: ApplicationError) -> Iterator[None]:
    """Any other error, such as `invalid_client`, is not the user's, and does not end a consent."""
    try:
        yield
    except OAuthError as error:
        if error.error == "invalid_grant":
            raise invalid_grant_error from None
        raise BankUnavailableError("The token endpoint refused the request") from None
    except (HTTPError, ValueError):
        raise BankUnavailableError("The token endpoint returned no valid token") from None
