"""The dev console: outgoing mail and letters, and controls for the external services."""

from decimal import Decimal
from uuid import UUID, uuid4

from flask import Blueprint, flash, redirect, render_template, request, send_from_directory, url_for
from sqlalchemy import select
from werkzeug import Response

from couvert.accounts.models import Account
from couvert.core.database import db
from couvert.documents.models import DocumentSource
from couvert.ledger.movements import credit_top_up
from couvert.payments.models import BankAccount
from dev import environment
from dev.console.codes import find_letter_code, find_mail_code, find_mail_url
from dev.fake_bank.gateway import get_fake_bank
from dev.fake_bank.records import Behavior
from dev.fake_bank.scenarios import expire_consent
from dev.letters.catalog import LETTER_TABLES, load_letter
from dev.letters.delivery import deliver_sample_letter
from dev.outbox import get_outbox

blueprint = Blueprint(
    "console", __name__, url_prefix="/dev", template_folder="templates", static_folder="static"
)


@blueprint.after_request
def allow_frames_and_inline_styles(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = "default-src 'self' 'unsafe-inline'"
    return response


@blueprint.get("/", strict_slashes=False)
def show_console() -> str:
    accounts = db.session.scalars(select(Account).order_by(Account.created_at))
    return render_template(
        "console.html",
        accounts={account.id: account for account in accounts},
        bank_accounts=db.session.scalars(select(BankAccount).filter_by(is_removed=False)).all(),
        letters={key: load_letter(key) for key in LETTER_TABLES},
        held_payments=get_fake_bank().controls.list_held_payments(),
        behaviors=Behavior,
        environment=environment,
    )


@blueprint.get("/outbox")
def show_outbox() -> str:
    return render_template(
        "console_outbox.html",
        mails=get_outbox().list_mails(limit=12),
        letters=get_outbox().list_letters(limit=3),
        find_mail_code=find_mail_code,
        find_mail_url=find_mail_url,
        find_letter_code=find_letter_code,
    )


@blueprint.get("/mails/<name>")
def show_mail(name: str) -> str:
    return get_outbox().read_mail(name).get_body("html")


@blueprint.get("/letters/<name>")
def show_letter(name: str) -> Response:
    return send_from_directory(get_outbox().directory, name)


@blueprint.post("/sample-letter")
def send_sample_letter() -> Response:
    account = _get_selected_account()
    letter = load_letter(request.form["letter"], reference_of=uuid4().hex)
    source = DocumentSource(request.form["source"])
    deliver_sample_letter(account, letter, source, is_signed=request.form["signature"] == "dkim")
    return _return_to_console(f"{letter.sender.name} wrote to {account.name}.")


@blueprint.post("/top-up")
def credit_account() -> Response:
    account = _get_selected_account()
    credit_top_up(account.id, Decimal(request.form["amount"]), deduplication_key=uuid4().hex)
    return _return_to_console(f"{account.name} now has CHF {account.balance_chf:.2f}.")


@blueprint.post("/next-payment")
def set_next_behavior() -> Response:
    behavior = Behavior(request.form["behavior"])
    get_fake_bank().controls.set_next_behavior(behavior)
    return _return_to_console(f"Next payment: {behavior.replace('_', ' ')}.")


@blueprint.post("/payments/<uuid:payment_id>/release")
def release_payment(payment_id: UUID) -> Response:
    get_fake_bank().controls.release_payment(payment_id)
    return _return_to_console("The bank executed the payment.")


@blueprint.post("/expire-consent")
def expire_bank_consent() -> Response:
    bank_account = db.session.get_one(BankAccount, UUID(request.form["bank_account_id"]))
    expire_consent(bank_account)
    return _return_to_console(f"The consent at {bank_account.bank_name} has expired.")


def _get_selected_account() -> Account:
    return db.session.get_one(Account, UUID(request.form["account_id"]))


def _return_to_console(message: str) -> Response:
    flash(message)
    return redirect(url_for(".show_console"), code=303)
