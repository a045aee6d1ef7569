"""The data that the route table's requests refer to, created on first use."""

from datetime import date
from functools import cached_property
from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

from flask import current_app

from couvert.accounts.address_verification import add_private_account
from couvert.accounts.invitations import invite_member
from couvert.accounts.models import Role
from couvert.accounts.queries import list_owned_accounts, lock_account
from couvert.auth.challenges import RESEND_DELAY
from couvert.auth.models import Challenge
from couvert.auth.sessions import create_session
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.deletion.scheduling import DELETION_DELAY
from couvert.documents.models import Document
from couvert.invoices.actions import mark_invoice_paid
from couvert.invoices.models import Invoice
from couvert.payments.consents import complete_consent, start_consent
from couvert.payments.gateway import PaymentNotice, PaymentStatus
from couvert.payments.models import Payment, SourceType
from dev.fake_bank.banks import ALL_ACCOUNTS
from dev.fake_bank.scenarios import approve_consent
from tests.factories import accounts, documents, payment_files, payments, repeats
from tests.factories.incoming import create_blank_pdf
from tests.support.mailbox import read_invitation_token, read_letter_code, read_mail_code

ADDRESS = {"street": "Rue du Lac 3", "postcode": "1800", "town": "Vevey"}


class Scenario:
    """Resources of `account`, for a request by `user`. Per-member ones belong to `membership`."""

    year = 2026

    def __init__(self, account, user, membership=None):
        self.account = account
        self.user = user
        self.owner = accounts.get_owner_membership(account)
        self.membership = membership or self.owner
        self.page_number = 1
        self.new_email = f"new.{user.email}"

    @cached_property
    def document_id(self):
        return documents.create_document(
            self.account, create_blank_pdf(2), page_count=2, mail_from_address="eva@example.ch"
        ).id

    @cached_property
    def tag_id(self):
        return documents.create_tag(self.account).id

    @cached_property
    def partner_id(self):
        return documents.create_partner(self.account).id

    @cached_property
    def other_partner_id(self):
        return documents.create_partner(self.account, "Seeholm").id

    @cached_property
    def search_id(self):
        return documents.create_recent_search(self.membership).id

    @cached_property
    def token(self):
        return documents.create_export_token(self.account)

    @cached_property
    def invoice_id(self):
        return payments.create_invoice(self.account).id

    @cached_property
    def repeat_id(self):
        invoice = payments.create_invoice(self.account)
        return repeats.create_repeat(self.account, invoice, get_today()).id

    @cached_property
    def bank_account_id(self):
        return payments.create_bank_account(self.account).id

    @cached_property
    def payment_id(self):
        payments.create_top_up(self.account, "80.00")
        return payments.create_payment(self.account).id

    @cached_property
    def payment_file_id(self):
        invoice = payments.create_invoice(self.account)
        return payment_files.create_payment_file(self.owner, invoice).id

    @cached_property
    def member_id(self):
        return invite_member(self.owner, self.new_email, Role.MEMBER, may_pay_invoices=True).id

    @cached_property
    def colleague_user_id(self):
        return accounts.create_member(self.account).user_id

    @cached_property
    def admin_member_id(self):
        return accounts.create_member(self.account, Role.ADMIN).id

    @cached_property
    def session_id(self):
        return create_session(self.user).id

    @cached_property
    def joined_account_id(self):
        return accounts.create_member(accounts.create_business_account(), user=self.user).account_id

    def get_registration_form(self):
        return {
            "clientId": uuid4(),
            "name": "Eva Graf",
            "birthDate": "1988-03-14",
            "address": ADDRESS,
            "email": self.new_email,
            "password": accounts.PASSWORD,
            "language": "en",
        }

    def request_registration_code(self):
        return _request_code("/auth/register", self.get_registration_form())

    def request_sign_in_code(self):
        credentials = {"email": self.user.email, "password": accounts.PASSWORD}
        confirmation = _request_code("/auth/sign-in", credentials)
        db.session.get_one(Challenge, confirmation["challengeId"]).sent_at -= RESEND_DELAY
        return confirmation

    def request_reset_code(self):
        confirmation = _request_code("/auth/password-reset", {"email": self.user.email})
        return confirmation | {"newPassword": accounts.PASSWORD}

    def request_email_change_code(self):
        body = {"email": self.new_email, "password": accounts.PASSWORD}
        return _request_code("/me/email", body, accounts.create_user_client(self.user))

    def invite_user(self):
        return self._invite_to_other_business(self.user.email)

    def invite_new_address(self):
        return self._invite_to_other_business(self.new_email) | self.get_registration_form()

    def start_bank_consent(self):
        """Start a consent as the owner, who is the only user who may complete it."""
        url = start_consent(self.owner, "aarhorn", self.user.language)
        return {"state": parse_qs(urlsplit(url).query)["state"][0]}

    def lose_payment_response(self):
        payment = db.session.get_one(Payment, self.payment_id)
        payment.bank_account_id, payment.source_type = self.bank_account_id, SourceType.BANK
        payment.submission_attempted_at = payment.created_at
        payment.notice = PaymentNotice.OUTCOME_UNKNOWN
        db.session.commit()

    def offer_bank_accounts(self):
        """Complete a consent of the owner that offers two accounts, and select one."""
        state, code = approve_consent(self.owner, "aarhorn", ALL_ACCOUNTS)
        result = complete_consent(self.owner.user_id, state, code)
        return {"state": state, "ibans": [result.offered_accounts[1].iban]}

    def add_verified_address(self):
        accounts.create_account(self.user)

    def add_unverified_address(self):
        self.user.address_verified = False
        add_private_account(self.user, date(1988, 3, 14), accounts.PRIVATE_ADDRESS)

    def request_letter_code(self):
        self.add_unverified_address()
        return {"code": read_letter_code()}

    def schedule_account_deletions(self):
        for account in list_owned_accounts(self.user.id):
            account.deletion_due_at = get_now() + DELETION_DELAY

    def trash_document(self):
        db.session.get_one(Document, self.document_id).deleted_at = get_now()

    def execute_payment(self):
        db.session.get_one(Payment, self.payment_id).status = PaymentStatus.EXECUTED

    def mark_paid(self):
        account = lock_account(db.session.get_one(Invoice, self.invoice_id).account_id)
        mark_invoice_paid(accounts.get_owner_membership(account), self.invoice_id)

    def _invite_to_other_business(self, email):
        inviter = accounts.get_owner_membership(accounts.create_business_account())
        invite_member(inviter, email, Role.MEMBER, may_pay_invoices=True)
        return {"token": read_invitation_token(email)}


def _request_code(path, body, client=None):
    challenge_id = (client or current_app.test_client()).post(path, json=body).json["challengeId"]
    return {"clientId": uuid4(), "challengeId": challenge_id, "code": read_mail_code(body["email"])}
