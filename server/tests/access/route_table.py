"""Every operation of the API: who may call it, its status for them, and a valid request."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum
from io import BytesIO
from uuid import uuid4

from couvert.core.clock import get_today
from couvert.core.database import db
from tests.access.scenario import ADDRESS, Scenario
from tests.factories.accounts import PASSWORD
from tests.factories.payment_files import DEBTOR_IBAN
from tests.factories.repeats import RENT

Audience = Enum("Audience", "ANYONE USERS MEMBERS PAYERS ADMINS OWNER INITIATOR SCANNING_CENTRE")
ANYONE, USERS, MEMBERS, PAYERS, ADMINS, OWNER, INITIATOR, SCANNING_CENTRE = Audience


@dataclass(frozen=True)
class Route:
    """Each path parameter is the `Scenario` attribute of the same name."""

    operation: str
    audience: Audience
    success_status: int
    body: dict | Callable[[Scenario], dict] | None = None
    query: str = ""
    arrange: Callable[[Scenario], None] | None = None

    def send_request(self, client, scenario):
        return client.open(**self.build_request(scenario))

    def build_request(self, scenario):
        """Arrange `scenario`, and return the arguments of `FlaskClient.open`."""
        if self.arrange:
            self.arrange(scenario)
        method, path_template = self.operation.split()
        path = re.sub(r"{(\w+)}", lambda match: str(getattr(scenario, match[1])), path_template)
        body = self.body(scenario) if callable(self.body) else self.body
        encoding = "data" if body and "file" in body else "json"
        db.session.commit()
        return {"path": path, "method": method, "query_string": self.query, encoding: body}


def build_credentials(scenario):
    return RETRYABLE | {"email": scenario.user.email, "password": PASSWORD}


def build_upload(_scenario):
    return {"file": (BytesIO(b"A letter"), "letter.txt"), "clientId": uuid4(), "source": "upload"}


def build_scanned_letter(scenario):
    return build_upload(scenario) | {
        "redirectCode": scenario.account.redirect_code,
        "letterId": "1",
    }


def build_document_ids(scenario):
    return {"documentIds": [scenario.document_id]}


def build_document_changes(scenario):
    return {"changes": [{"documentId": scenario.document_id, "addTagIds": [scenario.tag_id]}]}


def build_sender_change(scenario):
    return {"senderPartnerId": scenario.partner_id}


def build_partner_merge(scenario):
    return {"clientId": uuid4(), "sourcePartnerId": scenario.other_partner_id}


def build_assignment(scenario):
    return {"clientId": uuid4(), "userId": scenario.colleague_user_id}


def build_address_replacement(scenario):
    return {"previousPostboxEmail": scenario.account.postbox_email}


def build_handover(scenario):
    return {"memberId": scenario.admin_member_id, "password": PASSWORD}


def build_reconnection(scenario):
    return {"bankId": "aarhorn", "bankAccountId": scenario.bank_account_id}


def build_invoice_ids(scenario):
    return {"invoiceIds": [scenario.invoice_id]}


def build_paid_marking(scenario):
    return build_invoice_ids(scenario) | {"paidDate": "2026-12-18"}


def build_invoice_export(scenario):
    return RETRYABLE | build_invoice_ids(scenario) | {"debtorIban": DEBTOR_IBAN}


def build_payment_batch(scenario):
    return {"payments": [build_payment(scenario) | {"invoiceId": scenario.invoice_id}]}


def build_payment(scenario):
    return {
        "clientId": uuid4(),
        "invoiceVersion": 1,
        "executionDate": get_today().isoformat(),
        "sourceType": "bank",
        "bankAccountId": scenario.bank_account_id,
    }


def build_repeat_settings(_scenario):
    return {"interval": "monthly", "nextDueDate": get_today().isoformat()}


RETRYABLE = {"clientId": uuid4()}
PASSWORDS = RETRYABLE | {"password": PASSWORD, "currentPassword": PASSWORD, "newPassword": "x" * 10}
RECIPIENT = {"email": "eva@example.ch"}
FORWARDING = RECIPIENT | {"clientId": uuid4()}
SENDER = {"address": "offers@wohnwerk.example"}
COMMENT = {"clientId": uuid4(), "text": "Checked"}
PAGE_EDIT = RETRYABLE | {"renditionVersion": 0, "rotations": [90, 0], "splitAfterPages": [1]}
WHOLE_PAGE = "pageNumber=1&left=0&top=0&right=1&bottom=1"
PARTNER = RETRYABLE | {"name": "Firnova", "kind": "company"}
BUSINESS = RETRYABLE | {"name": "Velowerk AG", "address": ADDRESS}

ROUTES = [
    Route("GET /health", ANYONE, 204),
    Route("GET /ready", ANYONE, 204),
    Route("POST /auth/register", ANYONE, 202, Scenario.get_registration_form),
    Route("POST /auth/register/confirm", ANYONE, 201, Scenario.request_registration_code),
    Route("POST /auth/sign-in", ANYONE, 202, build_credentials),
    Route("POST /auth/sign-in/confirm", ANYONE, 201, Scenario.request_sign_in_code),
    Route("POST /auth/resend-code", ANYONE, 202, Scenario.request_sign_in_code),
    Route("POST /auth/password-reset", ANYONE, 202, build_credentials),
    Route("POST /auth/password-reset/confirm", ANYONE, 201, Scenario.request_reset_code),
    Route("POST /auth/sign-out", USERS, 204),
    Route("POST /invitations/preview", ANYONE, 200, Scenario.invite_user),
    Route("POST /invitations/join", ANYONE, 201, Scenario.invite_new_address),
    Route("POST /invitations/accept", USERS, 200, Scenario.invite_user),
    # The signed-in user
    Route("GET /me", USERS, 200),
    Route("PATCH /me", USERS, 200, {"language": "de"}),
    Route("PATCH /me/notifications", USERS, 200, {"newMail": False}),
    Route("GET /me/upcoming-dates", USERS, 200),
    Route("PUT /me/password", USERS, 204, PASSWORDS),
    Route("POST /me/email", USERS, 202, Scenario.get_registration_form),
    Route("POST /me/email/confirm", USERS, 200, Scenario.request_email_change_code),
    Route("GET /me/sessions", USERS, 200),
    Route("DELETE /me/sessions", USERS, 204),
    Route("DELETE /me/sessions/{session_id}", USERS, 204),
    Route("DELETE /me/recovery", USERS, 200),
    Route("DELETE /me/memberships/{joined_account_id}", USERS, 204),
    Route("POST /me/private-account", USERS, 201, Scenario.get_registration_form),
    Route("PUT /me/address", USERS, 200, ADDRESS, arrange=Scenario.add_verified_address),
    Route(
        "POST /me/address/letter", USERS, 200, RETRYABLE, arrange=Scenario.add_unverified_address
    ),
    Route("POST /me/address/verification", USERS, 200, Scenario.request_letter_code),
    Route("POST /me/deletion", USERS, 200, PASSWORDS, arrange=Scenario.schedule_account_deletions),
    Route("DELETE /me/deletion", USERS, 200),
    # Accounts and members
    Route("GET /accounts", USERS, 200),
    Route("POST /accounts", USERS, 201, BUSINESS, arrange=Scenario.add_verified_address),
    Route("PATCH /account", ADMINS, 200, BUSINESS),
    Route("POST /account/handover", OWNER, 200, build_handover),
    Route("POST /account/redirecting", ADMINS, 200),
    Route("DELETE /account/redirecting", ADMINS, 200),
    Route("POST /account/postbox-address", ADMINS, 200, build_address_replacement),
    Route("GET /blocked-senders", MEMBERS, 200),
    Route("POST /blocked-senders", PAYERS, 201, SENDER),
    Route("POST /blocked-senders/unblock", PAYERS, 204, SENDER),
    Route("POST /account/deletion", OWNER, 200, PASSWORDS),
    Route("DELETE /account/deletion", OWNER, 200),
    Route("GET /members", MEMBERS, 200),
    Route("POST /members", ADMINS, 201, RETRYABLE | RECIPIENT | {"role": "member"}),
    Route("PATCH /members/{member_id}", ADMINS, 200, {"role": "admin"}),
    Route("DELETE /members/{member_id}", ADMINS, 204),
    Route("POST /members/{member_id}/resend-invitation", ADMINS, 200, RETRYABLE),
    # Documents
    Route("POST /scanning-centre/letters", SCANNING_CENTRE, 201, build_scanned_letter),
    Route("POST /documents", MEMBERS, 201, build_upload),
    Route("GET /documents", MEMBERS, 200),
    Route("PATCH /documents", MEMBERS, 200, build_document_changes),
    Route("GET /documents/unread-count", MEMBERS, 200),
    Route("GET /documents/{document_id}", MEMBERS, 200),
    Route("PATCH /documents/{document_id}", MEMBERS, 200, build_sender_change),
    Route("DELETE /documents/{document_id}", MEMBERS, 204),
    Route("GET /documents/{document_id}/file", MEMBERS, 200),
    Route("GET /documents/{document_id}/pdf", MEMBERS, 200),
    Route("GET /documents/{document_id}/excerpt", MEMBERS, 200, query=WHOLE_PAGE),
    Route("GET /documents/{document_id}/thumbnail", MEMBERS, 200),
    Route("GET /documents/{document_id}/original", MEMBERS, 200),
    Route("GET /documents/{document_id}/pages/{page_number}/image", MEMBERS, 200),
    Route("GET /documents/{document_id}/pages/{page_number}/thumbnail", MEMBERS, 200),
    Route("POST /documents/{document_id}/page-edits", MEMBERS, 204, PAGE_EDIT),
    Route("POST /documents/{document_id}/unlock", MEMBERS, 204, {"password": "example"}),
    Route("POST /documents/{document_id}/read", MEMBERS, 204),
    Route("PUT /documents/{document_id}/reminder", MEMBERS, 204, {"dueDate": "2099-01-20"}),
    Route("DELETE /documents/{document_id}/reminder", MEMBERS, 204),
    Route("POST /documents/{document_id}/comments", MEMBERS, 201, COMMENT),
    Route("POST /documents/{document_id}/block-sender", PAYERS, 201),
    Route("POST /documents/{document_id}/forward-by-email", MEMBERS, 204, FORWARDING),
    Route("POST /documents/{document_id}/forward-to-member", MEMBERS, 204, build_assignment),
    Route("POST /trash", MEMBERS, 204, build_document_ids),
    Route("POST /trash/restore", MEMBERS, 204, build_document_ids),
    Route("DELETE /trash/{document_id}", ADMINS, 204, arrange=Scenario.trash_document),
    # Archive and partners
    Route("POST /search", MEMBERS, 200, {"query": "policy"}),
    Route("GET /senders", MEMBERS, 200),
    Route("GET /recent-searches", MEMBERS, 200),
    Route("POST /recent-searches", MEMBERS, 204, {"query": "policy"}),
    Route("DELETE /recent-searches", MEMBERS, 204),
    Route("DELETE /recent-searches/{search_id}", MEMBERS, 204),
    Route("POST /exports", MEMBERS, 201, {}),
    Route("GET /exports/{token}", MEMBERS, 200),
    Route("GET /account/export", MEMBERS, 200),
    Route("GET /account/export/file", MEMBERS, 200),
    Route("GET /tax-returns", MEMBERS, 200),
    Route("GET /tax-returns/{year}", MEMBERS, 200),
    Route("PUT /tax-returns/{year}/dismissed-hints/{document_id}", MEMBERS, 204),
    Route("DELETE /tax-returns/{year}/dismissed-hints/{document_id}", MEMBERS, 204),
    Route("GET /tags", MEMBERS, 200),
    Route("POST /tags", MEMBERS, 201, {"name": "Tax"}),
    Route("PATCH /tags/{tag_id}", MEMBERS, 200, {"name": "Tax"}),
    Route("DELETE /tags/{tag_id}", MEMBERS, 204),
    Route("GET /partners", MEMBERS, 200),
    Route("POST /partners", MEMBERS, 201, PARTNER),
    Route("GET /partners/{partner_id}", MEMBERS, 200),
    Route("PATCH /partners/{partner_id}", MEMBERS, 200, PARTNER),
    Route("POST /partners/{partner_id}/merge", MEMBERS, 200, build_partner_merge),
    Route("GET /documents/{document_id}/partner-suggestion", MEMBERS, 200),
    Route(
        "GET /payments/{payment_id}/confirmation", MEMBERS, 200, arrange=Scenario.execute_payment
    ),
    Route("PUT /invoices/{invoice_id}/vat", MEMBERS, 204, {"vatLines": [{"rate": "8.1"}]}),
    Route("PUT /documents/{document_id}/receipt-amount", MEMBERS, 204, {"amount": "12.50"}),
    Route("GET /recent-recipients", MEMBERS, 200),
    Route("DELETE /partners/{partner_id}", MEMBERS, 204),
    # Invoices and payments
    Route("GET /documents/{document_id}/invoices", MEMBERS, 200),
    Route("POST /documents/{document_id}/invoices", MEMBERS, 200),
    Route("GET /invoices", MEMBERS, 200, query="status=open"),
    Route("POST /invoices/mark-paid", PAYERS, 204, build_paid_marking),
    Route("POST /invoices/mark-unpaid", PAYERS, 204, build_invoice_ids),
    Route("GET /invoices/selection", MEMBERS, 200, query="status=open"),
    Route("GET /invoices/summary", MEMBERS, 200),
    Route("GET /invoices/totals", MEMBERS, 200),
    Route("GET /invoices/{invoice_id}", MEMBERS, 200),
    Route("PATCH /invoices/{invoice_id}", MEMBERS, 200, {"version": 1, "amount": "90.00"}),
    Route("POST /invoices/{invoice_id}/check", MEMBERS, 200, {"version": 1}),
    Route("POST /invoices/{invoice_id}/dismiss", PAYERS, 204, {"archiveDocument": False}),
    Route("POST /invoices/{invoice_id}/mark-paid", PAYERS, 200),
    Route("POST /invoices/{invoice_id}/mark-unpaid", PAYERS, 200, arrange=Scenario.mark_paid),
    Route("POST /invoices/{invoice_id}/payments", PAYERS, 201, build_payment),
    Route("POST /invoices/{invoice_id}/restore", MEMBERS, 200),
    Route("POST /payments", PAYERS, 200, build_payment_batch),
    Route("POST /payments/lookup", PAYERS, 200, {"clientIds": [uuid4()]}),
    Route("POST /payments/review", PAYERS, 200, build_invoice_ids),
    Route("POST /payments/{payment_id}/cancel", PAYERS, 200),
    Route(
        "POST /payments/{payment_id}/settle",
        PAYERS,
        200,
        {"paidDate": None},
        arrange=Scenario.lose_payment_response,
    ),
    Route("POST /payment-files", PAYERS, 201, build_invoice_export),
    Route("POST /payment-files/qr-bills", PAYERS, 201, build_invoice_export),
    Route("GET /payment-files/defaults", PAYERS, 200),
    Route("GET /payment-files/{payment_file_id}", PAYERS, 200),
    Route("GET /business-day", MEMBERS, 200, query="date=2027-01-09"),
    # New payments and repeats
    Route("GET /invoices/recently-paid", MEMBERS, 200),
    Route("GET /invoices/template", PAYERS, 200),
    Route("POST /invoices", PAYERS, 201, RETRYABLE | RENT),
    Route("PUT /invoices/{invoice_id}/repeat", PAYERS, 200, build_repeat_settings),
    Route("GET /repeats", MEMBERS, 200),
    Route("PATCH /repeats/{repeat_id}", PAYERS, 200, {"amount": "1720.00"}),
    Route("DELETE /repeats/{repeat_id}", PAYERS, 204),
    Route("POST /search/invoice-totals", MEMBERS, 200, {"query": "rent"}),
    Route("POST /search/documentless-invoices", MEMBERS, 200, {"query": "rent"}),
    # Banking
    Route("GET /banks", MEMBERS, 200),
    Route("GET /bank-accounts", MEMBERS, 200),
    Route("DELETE /bank-accounts/{bank_account_id}", ADMINS, 204),
    Route("POST /bank-consents", ADMINS, 201, build_reconnection),
    Route("POST /bank-consents/complete", INITIATOR, 200, Scenario.start_bank_consent),
    Route("POST /bank-consents/accounts", INITIATOR, 200, Scenario.offer_bank_accounts),
    Route("GET /transaction-account/movements", MEMBERS, 200),
    Route("GET /transaction-account/top-up-instructions", MEMBERS, 200),
    Route("GET /transaction-account/top-up-slip", MEMBERS, 200),
]
