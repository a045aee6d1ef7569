"""The authorization server: pushed requests, PKCE, rotating refresh tokens and revocation."""

from secrets import token_urlsafe

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Blueprint, g, request
from flask.typing import ResponseReturnValue

from dev.test_banks.sfti.bank import CLIENT_ID, Grant

blueprint = Blueprint("oauth", __name__, url_prefix="/oauth")


@blueprint.before_request
def check_client() -> ResponseReturnValue | None:
    if request.form.get("client_id") != CLIENT_ID:
        return {"error": "invalid_client"}, 401
    return None


@blueprint.post("/par")
def push_authorization_request() -> ResponseReturnValue:
    request_uri = f"urn:ietf:params:oauth:request_uri:{token_urlsafe()}"
    g.bank.pushed_requests[request_uri] = request.form.to_dict()
    return {"request_uri": request_uri, "expires_in": 90}, 201


@blueprint.post("/token")
def issue_tokens() -> ResponseReturnValue:
    grant = next(filter(is_token_request_valid, g.bank.grants), None)
    if grant is None:
        return {"error": "invalid_grant"}, 400
    grant.code = None
    grant.access_token = token_urlsafe()
    grant.refresh_token = token_urlsafe()
    return {
        "token_type": "Bearer",
        "access_token": grant.access_token,
        "refresh_token": grant.refresh_token,
        "expires_in": 600,
    }


@blueprint.post("/revoke")
def revoke_token() -> ResponseReturnValue:
    """Revoke one token. RFC 7009 does not oblige a server to revoke the other one with it."""
    for grant in g.bank.grants:
        if grant.access_token == request.form["token"]:
            grant.access_token = None
        if grant.refresh_token == request.form["token"]:
            grant.refresh_token = None
    return "", 200


def is_token_request_valid(grant: Grant) -> bool:
    form = request.form
    if form["username"] != grant.parameters["username"]:
        return False
    if form["grant_type"] == "refresh_token":
        return form["refresh_token"] == grant.refresh_token
    return (
        form["grant_type"] == "authorization_code"
        and form["code"] == grant.code
        and form["redirect_uri"] == grant.parameters["redirect_uri"]
        and create_s256_code_challenge(form["code_verifier"]) == grant.parameters["code_challenge"]
    )
