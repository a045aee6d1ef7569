"""Controls the fake bank, and credits and reverses top-ups."""

from decimal import Decimal
from uuid import UUID, uuid4

from flask import Blueprint, request

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.ledger.models import StatementTransaction
from couvert.ledger.movements import credit_top_up
from couvert.ledger.review import book_transaction
from couvert.payments.bank_accounts import list_bank_accounts
from couvert.swiss_payments.camt.transactions import DetailLevel
from couvert.swiss_payments.currency import Currency
from dev.fake_bank.gateway import get_fake_bank
from dev.fake_bank.records import Behavior
from dev.fake_bank.scenarios import expire_consent

blueprint = Blueprint("e2e_bank", __name__)


@blueprint.post("/accounts/<uuid:account_id>/top-ups")
def credit_account(account_id: UUID) -> dict[str, object]:
    credit_top_up(account_id, Decimal(request.get_json()["amount"]), deduplication_key=uuid4().hex)
    return {}


@blueprint.post("/accounts/<uuid:account_id>/reversals")
def reverse_top_up(account_id: UUID) -> dict[str, object]:
    reversal = StatementTransaction(
        deduplication_key=uuid4().hex,
        detail_level=DetailLevel.ENTRY_ONLY,
        is_batch_total=False,
        is_reversal=True,
        amount=-Decimal(request.get_json()["amount"]),
        currency=Currency.CHF,
        value_date=get_today(),
    )
    db.session.add(reversal)
    book_transaction(reversal, account_id)
    return {}


@blueprint.post("/accounts/<uuid:account_id>/banks/<bank_id>/expire-consent")
def expire_bank_consent(account_id: UUID, bank_id: str) -> dict[str, object]:
    for bank_account in list_bank_accounts(account_id):
        if bank_account.bank_id == bank_id:
            expire_consent(bank_account)
    return {}


@blueprint.post("/bank/behaviors")
def set_behavior() -> dict[str, object]:
    body = request.get_json()
    get_fake_bank().controls.set_next_behavior(Behavior(body["behavior"]), body["reference"])
    return {}


@blueprint.get("/bank/payments")
def list_payments() -> list[dict[str, object]]:
    return [
        {
            "paymentId": payment.payment_id,
            "iban": payment.iban,
            "amount": payment.amount,
            "status": payment.status,
        }
        for payment in get_fake_bank().controls.list_payments(request.args["reference"])
    ]


@blueprint.post("/bank/payments/<uuid:payment_id>/<any(send, release, reject):action>")
def settle_payment(payment_id: UUID, action: str) -> dict[str, object]:
    controls = get_fake_bank().controls
    actions = {
        "send": controls.send_payment,
        "release": controls.release_payment,
        "reject": controls.reject_payment,
    }
    actions[action](payment_id)
    return {}
