"""`FakeBankGateway`: the calls of `BankGateway`, answered from an SQLite file."""

import secrets
import time
from dataclasses import asdict, replace
from datetime import UTC, datetime, timedelta
from pathlib import Path
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from couvert.core.clock import ZURICH
from couvert.payments.errors import BankUnavailableError, ConsentExpiredError, InvalidConsentError
from couvert.payments.gateway import (
    Bank,
    Consent,
    ConsentGrant,
    ConsentRequest,
    ConsentResponse,
    GrantedAccount,
    PaymentNotice,
    PaymentOrder,
    PaymentStatus,
    StatusReport,
)
from dev.fake_bank.banks import ACCOUNT_NAMES, ALL_ACCOUNTS, BANKS
from dev.fake_bank.controls import REJECTION_MESSAGE, FakeBankControls
from dev.fake_bank.records import (
    Behavior,
    BehaviorRecord,
    ConsentRecord,
    NoticeRecord,
    PaymentRecord,
    RecordStore,
)

CONSENT_PAGE_PATH = "/fake-bank/consent"
CONSENT_LIFETIME = timedelta(days=90)
REJECTED_REFERENCE = "REJECT"
# The share of `confirmation_delay` during which a payment is pending, before it is sent.
PENDING_SHARE = 0.7
NOTICE_BY_BEHAVIOR: dict[Behavior | None, PaymentNotice] = {
    Behavior.AWAIT_APPROVAL: PaymentNotice.AWAITING_APPROVAL,
    Behavior.LOSE_RESPONSE: PaymentNotice.OUTCOME_UNKNOWN,
}
TIMEOUT_BEHAVIORS = (
    Behavior.LOSE_RESPONSE,
    Behavior.TIME_OUT_BEFORE_ACCEPTING,
    Behavior.TIME_OUT_AFTER_ACCEPTING,
)


class FakeBankGateway:
    """Settles a payment `confirmation_delay` after its creation, whatever its execution date.

    With `Behavior.EXECUTE_ON_DATE`, that delay starts with the execution date instead.
    """

    def __init__(
        self, state_path: Path, public_base_url: str, confirmation_delay: timedelta
    ) -> None:
        self._store = RecordStore(state_path)
        self._public_base_url = public_base_url
        self._delay_seconds = confirmation_delay.total_seconds()
        self.controls = FakeBankControls(self._store)

    def list_banks(self) -> list[Bank]:
        e_banking_url = f"{self._public_base_url}/dev/"
        return [Bank(bank.id, bank.name, e_banking_url) for bank in BANKS.values()]

    def start_consent(self, request: ConsentRequest) -> str:
        values = asdict(replace(request, user_device=None))
        query = {name: value for name, value in values.items() if value is not None}
        return f"{self._public_base_url}{CONSENT_PAGE_PATH}?{urlencode(query)}"

    def approve_consent(
        self, bank_id: str, iban: str, code_challenge: str, redirect_uri: str
    ) -> str:
        """Record the customer's approval on the consent page, and return the authorization code.

        `iban` can also be `ALL_ACCOUNTS`.
        """
        code = secrets.token_urlsafe()
        with self._store.begin_transaction() as session:
            session.add(
                ConsentRecord(
                    token=secrets.token_urlsafe(),
                    code=code,
                    code_challenge=code_challenge,
                    redirect_uri=redirect_uri,
                    bank_id=bank_id,
                    iban=iban,
                    expires_at=time.time() + CONSENT_LIFETIME.total_seconds(),
                )
            )
        return code

    def complete_consent(self, response: ConsentResponse) -> ConsentGrant:
        statement = select(ConsentRecord).filter_by(
            bank_id=response.bank_id,
            code=response.code,
            code_challenge=create_s256_code_challenge(response.code_verifier),
            redirect_uri=response.redirect_uri,
        )
        with self._store.begin_transaction() as session:
            record = session.scalar(statement)
            if record is None:
                raise InvalidConsentError("code is unknown or used, or code_verifier is wrong")
            record.code = None
        accounts = [
            GrantedAccount(iban, name)
            for iban, name in zip(BANKS[record.bank_id].ibans, ACCOUNT_NAMES, strict=True)
            if record.iban in (iban, ALL_ACCOUNTS)
        ]
        return ConsentGrant(record.token, datetime.fromtimestamp(record.expires_at, UTC), accounts)

    def revoke_consent(self, bank_id: str, token: str) -> None:
        with self._store.begin_transaction() as session:
            session.execute(delete(ConsentRecord).filter_by(bank_id=bank_id, token=token))

    def create_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        consent_token = consent.token if consent else None
        with self._store.begin_transaction() as session:
            _check_consent(session, consent)
            if payment := session.get(PaymentRecord, order.payment_id):
                return _create_report(session, payment)
            behavior = _pop_behavior(session, order.reference, consent_token)
            payment = self._create_record(order, consent_token, behavior)
            if behavior is not Behavior.TIME_OUT_BEFORE_ACCEPTING:
                session.add(payment)
            if notice := NOTICE_BY_BEHAVIOR.get(behavior):
                session.add(NoticeRecord(payment_id=order.payment_id, notice=notice))
            report = _create_report(session, payment)
        if behavior in TIMEOUT_BEHAVIORS:
            raise BankUnavailableError(f"create_payment timed out for payment {order.payment_id}")
        return report

    def cancel_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        with self._store.begin_transaction() as session:
            _check_consent(session, consent)
            payment = session.get_one(PaymentRecord, order.payment_id)
            if payment.status is PaymentStatus.PENDING:
                payment.is_cancelled = True
            return _create_report(session, payment)

    def get_payment_status(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        with self._store.begin_transaction() as session:
            _check_consent(session, consent)
            return _create_report(session, session.get_one(PaymentRecord, order.payment_id))

    def _create_record(
        self, order: PaymentOrder, consent_token: str | None, behavior: Behavior | None
    ) -> PaymentRecord:
        now = time.time()
        starts_at = now
        if behavior is Behavior.EXECUTE_ON_DATE:
            start_of_day = datetime.combine(order.execution_date, datetime.min.time(), ZURICH)
            starts_at = max(now, start_of_day.timestamp())
        is_held = behavior is Behavior.HOLD or behavior in NOTICE_BY_BEHAVIOR
        is_rejected = behavior is Behavior.REJECT or order.reference == REJECTED_REFERENCE
        return PaymentRecord(
            payment_id=order.payment_id,
            consent_token=consent_token,
            creditor_name=order.creditor_name,
            iban=order.iban,
            reference=order.reference,
            amount=str(order.amount),
            currency=order.currency,
            execution_date=order.execution_date,
            created_at=now,
            sends_at=None if is_held else starts_at + self._delay_seconds * PENDING_SHARE,
            settles_at=None if is_held else starts_at + self._delay_seconds,
            rejection_message=REJECTION_MESSAGE if is_rejected else None,
            is_cancelled=False,
        )


def get_fake_bank() -> FakeBankGateway:
    gateway: FakeBankGateway = current_app.extensions["bank_gateway"]
    return gateway


def _check_consent(session: Session, consent: Consent | None) -> None:
    if consent is None:
        return
    record = session.get(ConsentRecord, consent.token)
    if record is None or record.expires_at <= time.time():
        raise ConsentExpiredError(f"the consent at bank {consent.bank_id} is unknown or expired")


def _pop_behavior(
    session: Session, reference: str | None, consent_token: str | None
) -> Behavior | None:
    """Remove and return the oldest behavior that applies to `reference` and `consent_token`."""
    for record in session.scalars(select(BehaviorRecord).order_by(BehaviorRecord.id)).all():
        if record.reference in (None, reference) and record.consent_token in (None, consent_token):
            session.delete(record)
            return record.behavior
    return None


def _create_report(session: Session, payment: PaymentRecord) -> StatusReport:
    status = payment.status
    if status is PaymentStatus.PENDING and (
        record := session.get(NoticeRecord, payment.payment_id)
    ):
        return StatusReport(status, notice=record.notice)
    if status is PaymentStatus.EXECUTED and payment.settles_at is not None:
        return StatusReport(
            status, booking_date=datetime.fromtimestamp(payment.settles_at, ZURICH).date()
        )
    is_rejected = status is PaymentStatus.REJECTED
    return StatusReport(status, payment.rejection_message if is_rejected else None)
