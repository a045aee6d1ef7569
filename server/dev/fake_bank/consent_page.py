"""The page on which a customer of a fake bank allows or declines payments through Couvert."""

from functools import partial
from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request
from pydantic import TypeAdapter, ValidationError
from werkzeug import Response

from couvert.core.translations import translate_key
from couvert.payments.consents import get_bank_return_url
from couvert.payments.gateway import ConsentRequest
from couvert.swiss_payments.iban import format_iban
from dev.fake_bank.banks import ALL_ACCOUNTS, BANKS
from dev.fake_bank.gateway import CONSENT_LIFETIME, CONSENT_PAGE_PATH, get_fake_bank

blueprint = Blueprint(
    "fake_bank",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/fake-bank/static",
)


@blueprint.get(CONSENT_PAGE_PATH)
def show_consent_page() -> str:
    consent_request = _parse_consent_request()
    bank = BANKS[consent_request.bank_id]
    return render_template(
        "fake_bank_consent.html",
        bank=bank,
        selected_iban=consent_request.iban or bank.ibans[0],
        all_accounts=ALL_ACCOUNTS,
        language=consent_request.language,
        lifetime_days=CONSENT_LIFETIME.days,
        translate=partial(translate_key, "dev.fake_bank", consent_request.language),
        format_iban=format_iban,
    )


@blueprint.post(CONSENT_PAGE_PATH)
def submit_decision() -> Response:
    consent_request = _parse_consent_request()
    query = {"state": consent_request.state}
    if request.form["decision"] != "allow":
        query["error"] = "access_denied"
    elif request.form["iban"] in (*BANKS[consent_request.bank_id].ibans, ALL_ACCOUNTS):
        query["code"] = get_fake_bank().approve_consent(
            consent_request.bank_id,
            request.form["iban"],
            consent_request.code_challenge,
            consent_request.redirect_uri,
        )
    else:
        abort(400, "iban is not an account at this bank")
    return redirect(f"{consent_request.redirect_uri}?{urlencode(query)}", code=303)


def _parse_consent_request() -> ConsentRequest:
    try:
        parsed = TypeAdapter(ConsentRequest).validate_python({"iban": None, **request.args})
    except ValidationError:
        abort(400, "the query is not a consent request")
    if parsed.bank_id not in BANKS:
        abort(404, "bank_id is unknown")
    if parsed.redirect_uri != get_bank_return_url():
        abort(400, "redirect_uri is not the registered return page")
    return parsed
