"""Each notification e-mail links to the page that opens its item in the app."""

import re
from datetime import timedelta
from uuid import uuid4

import pytest

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.task_queue import Queue
from couvert.documents.assignments import forward_to_member
from couvert.documents.models import DocumentSource
from couvert.ingestion.intake import IncomingDocument, ingest_documents
from couvert.reminders.tasks import send_reminders
from dev.fake_bank.scenarios import expire_consent, reject_payment
from tests.factories.accounts import get_owner_membership
from tests.factories.documents import create_document
from tests.factories.payments import create_accepted_payment, create_invoice
from tests.support.senders import get_mail_body
from tests.support.tasks import run_queued_tasks

LETTER = IncomingDocument(b"Guten Tag", "letter.txt", DocumentSource.EMAIL)


@pytest.fixture
def get_linked_path(account, mail_sender):
    """Send the due mail, and return the path below the account that the only message links to."""

    def send_mail():
        db.session.commit()
        send_reminders(account.id)
        run_queued_tasks([Queue.MAIL])
        [message] = mail_sender.messages
        return re.search(rf"/web/open/accounts/{account.id}/([\w/-]+)", get_mail_body(message))[1]

    return send_mail


def test_due_invoice_links_to_the_invoice(account, get_linked_path):
    invoice = create_invoice(account, due_date=get_today())

    assert get_linked_path() == f"invoices/{invoice.id}"


def test_several_due_invoices_link_to_their_list(account, get_linked_path):
    create_invoice(account, due_date=get_today())
    create_invoice(account, due_date=get_today())

    assert get_linked_path() == "invoices"


def test_failed_payment_links_to_its_invoice(account, invoice, get_linked_path):
    reject_payment(create_accepted_payment(account, invoice), "Account closed")

    assert get_linked_path() == f"invoices/{invoice.id}"


def test_overdue_payment_links_to_its_invoice(account, invoice, get_linked_path, time_machine):
    payment = create_accepted_payment(account, invoice)

    time_machine.move_to(payment.execution_date + timedelta(days=14))

    assert get_linked_path() == f"invoices/{invoice.id}"


def test_expiring_consent_links_to_the_bank_accounts(bank_account, get_linked_path):
    expire_consent(bank_account)

    assert get_linked_path() == "bank-accounts"


def test_new_document_links_to_the_document(account, get_linked_path):
    [document] = ingest_documents(account.id, [LETTER])

    assert get_linked_path() == f"documents/{document.id}"


def test_several_new_documents_link_to_the_postbox(account, get_linked_path):
    ingest_documents(account.id, [LETTER, LETTER])

    assert get_linked_path() == "postbox"


def test_forwarded_document_links_to_the_document(account, get_linked_path):
    document = create_document(account)
    user_id = get_owner_membership(account).user_id

    forward_to_member(
        account.id, document.id, user_id, client_id=uuid4(), user_id=user_id, message=None
    )

    assert get_linked_path() == f"documents/{document.id}"
