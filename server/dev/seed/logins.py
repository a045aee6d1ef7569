"""The test logins of dev/README.md."""

from decimal import Decimal
from uuid import uuid4

from sqlalchemy import delete

from couvert.accounts.creation import add_member
from couvert.accounts.invitations import invite_member
from couvert.accounts.models import MemberAccess, Membership, Plan, Role
from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.models import OutboxMail
from couvert.documents.assignments import forward_to_member
from couvert.documents.models import DocumentSource
from couvert.documents.recent_searches import record_search
from couvert.documents.search_criteria import SearchCriteria
from couvert.invoices.checks import mark_invoice_checked
from couvert.invoices.editing import edit_invoice
from couvert.invoices.models import InvoiceField, InvoiceStatus
from couvert.invoices.queries import list_invoices
from couvert.partners.directory import PartnerDetails, create_partner
from couvert.partners.models import PartnerKind
from dev.fake_bank.scenarios import expire_consent, link_bank_account
from dev.letters.catalog import load_letter
from dev.letters.delivery import complete_extraction, deliver_sample_letter
from dev.seed.accounts import AccountState, seed_business_account, seed_private_account, seed_user
from dev.seed.paperwork import add_paperwork
from dev.seed.postboxes import fill_postbox
from dev.seed.repeats import add_expense_refund, add_repeats
from dev.seed.security import add_devices, seed_recovering_user, seed_suspended_user

CONTACTS = (
    PartnerDetails("Flurina Cadalbert", PartnerKind.PERSON, email="flurina@cadalbert.example"),
    PartnerDetails("Gian Perrottet", PartnerKind.PERSON, email="gian@perrottet.example"),
)


def seed_logins() -> None:
    lena = _seed_private_user()
    _seed_business(admin=lena)
    _seed_starter_user()
    add_devices(lena)
    seed_recovering_user()
    seed_suspended_user()
    db.session.commit()


def _seed_private_user() -> User:
    user = seed_user("lena@braendli.example", "Lena Brändli")
    membership = seed_private_account(user, AccountState(balance_chf=Decimal("50.00")))
    fill_postbox(membership)
    add_paperwork(membership.account, user.id)
    add_repeats(membership)
    _seed_household(membership)
    expire_consent(link_bank_account(membership, "lindtal"))
    for contact in CONTACTS:
        create_partner(membership.account_id, contact)
    for query in ("Garantie E-Bike", "Seeholm", "versicherung"):
        record_search(membership.account_id, user.id, SearchCriteria(query))
    return user


def _seed_household(ownership: Membership) -> None:
    partner = seed_user("jonas@braendli.example", "Jonas Brändli")
    seed_private_account(partner, AccountState())
    add_member(ownership.account, partner, Role.MEMBER, may_pay_invoices=True)
    without_address = seed_user("mia@braendli.example", "Mia Brändli")
    add_member(ownership.account, without_address, Role.MEMBER, may_pay_invoices=True)


def _seed_business(admin: User) -> None:
    owner = seed_user("reto@lindhorn.example", "Reto Zumbühl")
    seed_private_account(owner, AccountState())
    state = AccountState(plan=Plan.STANDARD, bank_ids=("firnbank",))
    ownership = seed_business_account(owner, "Atelier Lindhorn GmbH", state)
    admin_membership = add_member(ownership.account, admin, Role.ADMIN, may_pay_invoices=True)
    employee = seed_user("nadia@lindhorn.example", "Nadia Caflisch")
    membership = add_member(ownership.account, employee, Role.MEMBER, may_pay_invoices=True)
    fill_postbox(ownership)
    _change_open_invoice(membership, admin_membership, owner)
    add_expense_refund(membership)
    _seed_limited_members(ownership, owner)
    # The notifications about the seeded letters would hide the invitation in the dev console.
    db.session.execute(delete(OutboxMail))
    invite_member(ownership, "eva@lindhorn.example", Role.MEMBER, may_pay_invoices=True)


def _change_open_invoice(employee: Membership, checker: Membership, owner: User) -> None:
    """Let `employee` change the invoice and forward it to `owner`, and `checker` check it."""
    [invoice] = list_invoices(employee.account_id, InvoiceStatus.OPEN, cursor=None, limit=1).items
    assert invoice.document_id is not None
    assert employee.user_id is not None
    edit_invoice(employee, invoice.id, invoice.version, {InvoiceField.AMOUNT: Decimal("1625.00")})
    mark_invoice_checked(checker, invoice.id, invoice.version)
    forward_to_member(
        employee.account_id,
        invoice.document_id,
        employee.user_id,
        client_id=uuid4(),
        user_id=owner.id,
        message="I changed the amount as agreed with Papyra. Can you pay it?",
    )


def _seed_limited_members(ownership: Membership, owner: User) -> None:
    account = ownership.account
    accountant = seed_user("corinne@amstutz.example", "Corinne Amstutz")
    add_member(account, accountant, Role.MEMBER).access = MemberAccess.READ_ONLY
    apprentice = seed_user("luca@lindhorn.example", "Luca Bernasconi")
    add_member(account, apprentice, Role.MEMBER).access = MemberAccess.ASSIGNED
    document = deliver_sample_letter(account, load_letter("router"), DocumentSource.EMAIL, 0)
    complete_extraction(document)
    forward_to_member(
        account.id,
        document.id,
        owner.id,
        client_id=uuid4(),
        user_id=apprentice.id,
        message="Luca, please check this against the delivery.",
    )


def _seed_starter_user() -> None:
    user = seed_user("marco@delmenico.example", "Marco Delmenico")
    seed_private_account(user, AccountState(plan=Plan.STARTER, starter_uploads_used=24))
