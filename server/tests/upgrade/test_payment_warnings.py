"""New invoices are compared with the invoices and partners that release 1.0.0 stored."""

from uuid import UUID

import pytest

from couvert.accounts.models import Account
from couvert.core.database import db
from couvert.documents.models import DocumentSource
from couvert.documents.sender_links import link_sender
from tests.factories.documents import create_document
from tests.factories.payments import create_invoice

UNPAID_IBAN = "LI21088100002324013AA"


@pytest.fixture
def account(release):
    return db.session.get_one(Account, UUID(release.accounts["private"]))


def get_stored_invoice(release, name):
    return release.create_client().get(f"/invoices/{release.invoices[name]}").json["invoice"]


def get_warning_kinds(release, invoice):
    warnings = release.create_client().get(f"/invoices/{invoice.id}").json["warnings"]
    return [warning["kind"] for warning in warnings]


@pytest.mark.parametrize("name", ["paid", "scheduled"])
def test_other_iban_of_a_stored_creditor_is_new(release, account, name):
    creditor_name = get_stored_invoice(release, name)["creditorName"]

    invoice = create_invoice(account, creditor_name=creditor_name, iban=UNPAID_IBAN)

    assert get_warning_kinds(release, invoice) == ["new_iban"]


def test_stored_creditor_matches_its_spelled_out_legal_form(release, account):
    invoice = create_invoice(account, creditor_name="Muster Limited", iban=UNPAID_IBAN)

    assert get_warning_kinds(release, invoice) == ["new_iban"]


def test_mailed_copy_of_a_stored_invoice_is_only_a_duplicate(release, account):
    paid = get_stored_invoice(release, "paid")

    invoice = create_invoice(
        account,
        create_document(account, source=DocumentSource.EMAIL),
        creditor_name=paid["creditorName"],
        iban=paid["iban"],
        reference=paid["reference"],
    )

    assert get_warning_kinds(release, invoice) == ["possible_duplicate"]


def test_stored_partner_matches_its_spelled_out_legal_form(account):
    document = create_document(account, sender_name="Muster Limited")

    link_sender(document)

    assert document.sender_partner.name == "Muster Ltd"


def list_changes(release, user):
    client = release.create_client(user, "business")
    warnings = client.get(f"/invoices/{release.invoices['edited']}").json["warnings"]
    changes = [change for warning in warnings for change in warning["changes"]]
    return [(change["field"], change["authorName"]) for change in changes]


def test_stored_edit_of_a_member_warns_the_owner(release):
    assert list_changes(release, "reto") == [(None, "Nadia Caflisch")]


def test_stored_edit_does_not_warn_its_author(release):
    assert list_changes(release, "nadia") == []
