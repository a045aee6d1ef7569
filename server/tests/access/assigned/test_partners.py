"""A member with assigned access neither reads the directory nor changes it for hidden mail."""

from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.factories.accounts import create_client
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import REGULAR_IBAN
from tests.partners.test_aliases import ADDRESS, change_partner, receive_letter


@pytest.fixture
def partner(member, account):
    """The sender of a document that is assigned to the member."""
    partner = create_partner(account, iban=REGULAR_IBAN, email=ADDRESS)
    create_document(account, assignee_id=member.user_id, sender_partner_id=partner.id)
    return partner


@pytest.fixture
def letter(member, account):
    return create_document(account, sender_name="Seeholm", assignee_id=member.user_id)


def add_partner(client, name, **details):
    body = {"clientId": uuid4(), "name": name, "kind": "company"} | details
    return client.post("/partners", json=body).json


def test_partner_of_a_document_has_no_iban_and_no_address(client, partner):
    description = client.get(f"/partners/{partner.id}").json

    assert (description["iban"], description["email"]) == (None, None)


def test_new_payment_to_a_partner_starts_with_its_name_only(client, partner):
    response = client.get(f"/invoices/template?partnerId={partner.id}")

    assert (partner.name in response.text, REGULAR_IBAN in response.text) == (True, False)


def test_data_download_lists_a_partner_without_its_iban_and_address(client, partner):
    archive = ZipFile(BytesIO(client.get("/account/export/file").data))

    rows = archive.read("partners.csv").decode().splitlines()

    assert rows[1:] == ["Firnova Versicherungen;Company;;"]


def test_own_partner_has_its_iban(client):
    assert add_partner(client, "Garage", iban=REGULAR_IBAN)["iban"] == REGULAR_IBAN


def test_chosen_partner_does_not_get_the_later_mail_of_the_sender(account, client, partner, letter):
    change_partner(client, letter, partner)

    assert receive_letter(account, "Seeholm").sender_partner is None


def test_chosen_partner_does_not_get_hidden_mail_of_the_sender(account, client, partner, letter):
    hidden_letter = receive_letter(account, "Seeholm")

    change_partner(client, letter, partner)

    assert hidden_letter.sender_partner is None


def test_new_partner_does_not_take_a_sender_from_a_hidden_partner(account, client):
    landlord = create_partner(account, "Landlord")
    change_partner(create_client(account), receive_letter(account, "Seeholm"), landlord)

    add_partner(client, "Seeholm")

    assert receive_letter(account, "Seeholm").sender_partner == landlord
