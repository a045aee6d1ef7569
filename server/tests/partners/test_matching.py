from functools import partial

from couvert.core.database import db
from couvert.documents.models import Document
from couvert.documents.sender_links import link_creditor
from couvert.partners.directory import list_partners
from couvert.partners.models import PartnerKind
from tests.factories.accounts import create_account
from tests.factories.documents import create_document, create_partner
from tests.factories.incoming import create_message, render_bill
from tests.factories.payments import QR_IBAN, REGULAR_IBAN
from tests.support.concurrency import run_concurrently
from tests.support.documents import get_detail, receive_message, upload_file
from tests.support.tasks import run_queued_tasks


def receive_bill(account, sender="billing@aarlicht.example"):
    return receive_message(account, create_message({"bill.pdf": render_bill()}, sender=sender))


def get_creditor(account, name, iban=QR_IBAN, **columns):
    document = create_document(account, sender_name=name, is_invoice=True, **columns)
    link_creditor(document, name, iban)
    db.session.commit()
    return document.sender_partner


def test_new_creditor_becomes_one_partner(account):
    documents = [receive_bill(account), receive_bill(account)]

    [partner] = list_partners(account.id)
    assert (partner.name, partner.iban) == ("Aarlicht Energie AG", "CH9300762011623852957")
    assert [document.sender_partner for document in documents] == [partner, partner]


def test_bill_is_linked_by_iban(account):
    partner = create_partner(account, "Electricity", iban=REGULAR_IBAN)

    assert receive_bill(account).sender_partner == partner


def test_creditor_with_a_spelled_out_legal_form_is_the_same_partner(account):
    partner = create_partner(account, "Muster Ltd")

    assert get_creditor(account, "Muster Limited") == partner


def test_partner_with_the_same_spelling_is_preferred(account):
    create_partner(account, "Muster AG")
    partner = create_partner(account, "Muster GmbH")

    assert get_creditor(account, "MUSTER GmbH") == partner


def test_creditor_with_a_lookalike_name_is_another_partner(account):
    partner = create_partner(account, "Aarlicht Energie AG")

    assert get_creditor(account, "AarIicht Energie AG") != partner


def test_mail_is_linked_by_its_sender_address_in_any_case(account):
    partner = create_partner(account, "Insurer", email="Service@Firnova.example")

    assert receive_message(account, create_message()).sender_partner == partner


def test_mail_is_linked_by_its_sender_name(account):
    partner = create_partner(account, "Firnova Versicherungen")

    assert receive_message(account, create_message()).sender_partner == partner


def test_new_creditor_gets_the_earlier_documents_with_its_name(account):
    letter = create_document(account, sender_name="Aarlicht Energie AG")

    receive_bill(account)

    assert letter.sender_partner.iban == "CH9300762011623852957"


def test_new_creditor_gets_the_earlier_documents_without_its_legal_form(account):
    letter = create_document(account, sender_name="Aarlicht Energie")

    receive_bill(account)

    assert letter.sender_partner.name == "Aarlicht Energie AG"


def test_renamed_partner_gets_the_documents_with_its_new_name(account, client):
    letter = create_document(account, sender_name="Aarlicht Energie AG")
    partner = create_partner(account, "Arlicht")

    client.patch(f"/partners/{partner.id}", json={"name": "Aarlicht Energie AG", "kind": "company"})

    assert get_detail(client, letter.id)["senderPartnerId"] == str(partner.id)


def test_bill_that_another_company_mailed_is_linked_to_its_creditor(account):
    create_partner(account, "Seeholm Verwaltung", email="billing@aarlicht.example")

    assert receive_bill(account).sender_partner.name == "Aarlicht Energie AG"


def test_bill_is_linked_by_its_address_to_a_partner_with_a_shorter_name(account):
    partner = create_partner(account, "Aarlicht", email="billing@aarlicht.example")

    assert receive_bill(account).sender_partner == partner


def test_creditors_who_share_an_iban_are_separate_partners(account):
    get_creditor(account, "Dr. med. Anna Meier")

    assert get_creditor(account, "Dr. med. Peter Huber").name == "Dr. med. Peter Huber"


def test_name_outranks_the_iban_of_another_partner(account):
    create_partner(account, "Dr. med. Anna Meier", iban=QR_IBAN)
    partner = create_partner(account, "Dr. med. Peter Huber")

    assert get_creditor(account, "Dr. med. Peter Huber") == partner


def test_later_bill_is_also_linked_by_iban(account):
    partner = create_partner(account, "Electricity", iban=QR_IBAN)
    get_creditor(account, "Aarlicht Energie AG")

    assert get_creditor(account, "Aarlicht Energie AG") == partner


def test_bill_that_a_person_mailed_is_linked_to_its_creditor(account):
    create_partner(account, "Flurina", PartnerKind.PERSON, email="flurina@example.ch")

    document = receive_bill(account, sender="flurina@example.ch")

    assert document.sender_partner.name == "Aarlicht Energie AG"


def test_bill_with_a_new_iban_does_not_change_the_partner(account):
    partner = create_partner(account, "AARLICHT Energie AG", iban=QR_IBAN)

    assert receive_bill(account).sender_partner == partner
    assert partner.iban == "CH4431999123000889012"


def test_partner_of_another_account_is_never_linked(account):
    create_partner(create_account(), email="service@firnova.example")

    assert receive_message(account, create_message()).sender_partner is None


def test_extraction_keeps_the_partner_that_the_user_chose(account, client):
    partner = create_partner(account, "Landlord")
    document_id = upload_file(client, render_bill()).json["id"]
    client.patch(f"/documents/{document_id}", json={"senderPartnerId": partner.id})

    run_queued_tasks()

    assert get_detail(client, document_id)["senderName"] == "Landlord"


def test_concurrent_workers_create_a_creditor_once(app, account):
    document_ids = [create_document(account).id for _ in range(5)]

    def link_document(document_id):
        with app.app_context():
            document = db.session.get_one(Document, document_id)
            link_creditor(document, "Aarlicht Energie AG", REGULAR_IBAN)
            db.session.commit()

    run_concurrently([partial(link_document, document_id) for document_id in document_ids])

    assert len(list_partners(account.id)) == 1
