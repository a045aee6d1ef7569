"""A member with assigned access, and a marked document that is hidden from them."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.blocked_senders import block_sender
from couvert.accounts.models import MemberAccess, Plan
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.comments import add_comment
from couvert.documents.models import Document, DocumentSource, Tag, TagAuthor
from couvert.invoices.models import Invoice
from couvert.invoices.repeat_models import InvoiceRepeat
from couvert.partners.models import Partner
from dev.fake_bank import scenarios
from tests.factories import documents, payments, repeats
from tests.factories.accounts import create_business_account, create_member

MARKER = "Zyxmarker"
MARKED_AMOUNT = "7318.45"


def create_assigned_member(**columns):
    account = create_business_account(plan=Plan.STANDARD)
    return create_member(account, access=MemberAccess.ASSIGNED, **columns)


def make_account_visible(member):
    """Make `member` the author of everything that the account holds now."""
    for model in (Document, Invoice, InvoiceRepeat, Partner):
        statement = update(model).filter_by(account_id=member.account_id)
        db.session.execute(statement.values(added_by_id=member.user_id))
    for tag_id in db.session.scalars(select(Tag.id).filter_by(account_id=member.account_id)).all():
        authorship = insert(TagAuthor).values(tag_id=tag_id, user_id=member.user_id)
        db.session.execute(authorship.on_conflict_do_nothing())
    db.session.commit()


def create_marked_mail(account):
    """Add a bill with all that can belong to one, and return the texts that would reveal it.

    It matches the searches of the route table.
    """
    tag = documents.create_tag(account, MARKER)
    partner = documents.create_partner(account, MARKER)
    document = documents.create_document(
        account,
        MARKER.encode(),
        MARKER,
        [tag],
        title=f"{MARKER} policy rent",
        source=DocumentSource.EMAIL,
        mail_from_address=f"{MARKER}@example.ch",
        sender_partner_id=partner.id,
        tax_year=2026,
    )
    add_comment(document, get_owner(account.id).id, uuid4(), MARKER)
    due_date = get_today() + timedelta(days=1)
    invoices = payments.create_invoices(
        document,
        [
            payments.create_slip(MARKED_AMOUNT, creditor_name=MARKER, due_date=due_date)
            for _ in range(2)
        ],
    )
    unlinked_document = documents.create_document(account, sender_name=f"{MARKER} Sender")
    manual_invoice = repeats.create_manual_invoice(account, creditorName=MARKER)
    repeat = repeats.create_repeat(account, manual_invoice, get_today())
    block_sender(account.id, f"{MARKER}@example.ch")
    payments.create_top_up(account, "9000.00")
    payment = payments.create_accepted_payment(account, invoices[1])
    scenarios.execute_payment(payment)
    rows = [tag, partner, document, unlinked_document, manual_invoice, repeat, payment, *invoices]
    return [MARKER.lower(), MARKED_AMOUNT, *(str(row.id) for row in rows)]
