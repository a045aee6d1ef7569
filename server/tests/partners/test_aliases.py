"""A partner is recognised by its former values, and by the senders that a user assigned to it."""

from uuid import uuid4

from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.documents.sender_links import link_sender
from couvert.partners.directory import list_partners
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import QR_IBAN, REGULAR_IBAN
from tests.partners.test_matching import get_creditor
from tests.support.documents import get_detail, get_error, search_titles
from tests.support.tasks import run_queued_tasks

ADDRESS = "service@firnova.example"


def receive_letter(account, name=None, address=None):
    document = create_document(account, sender_name=name, mail_sender_address=address)
    link_sender(document)
    db.session.commit()
    return document


def change_partner(client, document, partner):
    body = {"senderPartnerId": partner and partner.id}
    assert client.patch(f"/documents/{document.id}", json=body).status_code == 200


def merge_partners(client, target, source):
    return client.post(f"/partners/{target.id}/merge", json={"sourcePartnerId": source.id})


def test_renamed_partner_gets_bills_with_its_former_name(account, client):
    partner = get_creditor(account, "Aarlicht Energie AG")

    client.patch(f"/partners/{partner.id}", json={"name": "Electricity"})

    assert get_creditor(account, "Aarlicht Energie AG", REGULAR_IBAN) == partner


def test_partner_gets_mail_from_its_former_address(account, client):
    partner = create_partner(account, email=ADDRESS)

    client.patch(f"/partners/{partner.id}", json={"email": "new@firnova.example"})

    assert receive_letter(account, address=ADDRESS).sender_partner == partner


def test_partner_gets_a_bill_with_its_former_iban(account, client):
    partner = create_partner(account, "Electricity", iban=QR_IBAN)

    client.patch(f"/partners/{partner.id}", json={"iban": REGULAR_IBAN})

    assert get_creditor(account, "Aarlicht Energie AG", QR_IBAN) == partner


def test_new_partner_takes_over_the_former_name_of_another(account, client):
    client.patch(f"/partners/{create_partner(account, 'Seeholm').id}", json={"name": "Landlord"})

    client.post("/partners", json={"name": "Seeholm", "kind": "company"})

    assert receive_letter(account, "Seeholm").sender_partner.name == "Seeholm"


def test_saved_address_links_the_earlier_letters(account, client):
    for name in ("Service", "Claims", "Newsletter"):
        receive_letter(account, name, ADDRESS)
    partner = create_partner(account)

    response = client.patch(f"/partners/{partner.id}", json={"email": "Service@Firnova.example"})

    assert response.json["documentCount"] == 3


def test_linked_letter_is_found_under_its_partner(account, client):
    receive_letter(account, "Service", ADDRESS)

    client.post("/partners", json={"name": "Insurer", "kind": "company", "email": ADDRESS})
    run_queued_tasks()

    assert search_titles(client, "insurer") == ["Household policy"]


def test_changed_partner_gets_the_earlier_letters_of_the_sender(account, client):
    letters = [receive_letter(account, name, ADDRESS) for name in ("Service", "Claims")]
    partner = create_partner(account)

    change_partner(client, letters[1], partner)

    assert get_detail(client, letters[0].id)["senderPartnerId"] == str(partner.id)


def test_changed_partner_outranks_the_partner_with_the_name_of_the_sender(account, client):
    create_partner(account, "Seeholm")
    partner = create_partner(account, "Landlord")

    change_partner(client, receive_letter(account, "Seeholm"), partner)

    assert receive_letter(account, "Seeholm").sender_partner == partner


def test_latest_change_of_partner_applies(account, client):
    letter = receive_letter(account, "Seeholm")
    change_partner(client, letter, create_partner(account, "Garage"))

    change_partner(client, letter, create_partner(account, "Landlord"))

    assert receive_letter(account, "Seeholm").sender_partner.name == "Landlord"


def test_no_partner_applies_to_later_mail(account, client):
    create_partner(account, "Seeholm")

    change_partner(client, receive_letter(account, "Seeholm"), None)

    assert receive_letter(account, "Seeholm").sender_partner is None


def test_address_of_a_member_identifies_no_partner(account):
    owner = get_owner(account.id)
    create_partner(account, email=owner.email)

    assert receive_letter(account, address=owner.email).sender_partner is None


def test_partner_of_a_members_own_mail_does_not_apply_to_the_next(account, client):
    owner = get_owner(account.id)

    change_partner(
        client, receive_letter(account, owner.name, owner.email), create_partner(account)
    )

    assert receive_letter(account, owner.name, owner.email).sender_partner is None


def test_edited_sender_is_not_linked_by_its_address(account):
    create_partner(account, email=ADDRESS)
    document = create_document(
        account, sender_name="Seeholm", mail_sender_address=ADDRESS, edited_details=["senderName"]
    )

    link_sender(document)

    assert document.sender_partner is None


def test_merge_moves_the_documents(account, client):
    source = create_partner(account, "Seeholm")
    create_document(account, sender_partner=source)

    response = merge_partners(client, create_partner(account, "Landlord"), source)

    assert response.json["documentCount"] == 1
    assert [partner.name for partner in list_partners(account.id)] == ["Landlord"]


def test_merge_fills_only_empty_values(account, client):
    source = create_partner(account, "Seeholm", iban=QR_IBAN, email=ADDRESS)

    merged = merge_partners(client, create_partner(account, iban=REGULAR_IBAN), source).json

    assert (merged["iban"], merged["email"]) == ("CH9300762011623852957", ADDRESS)


def test_merged_partner_gets_mail_with_every_name_of_the_source(account, client):
    source, target = create_partner(account, "Seeholm"), create_partner(account, "Landlord")
    client.patch(f"/partners/{source.id}", json={"name": "Rietwyl"})

    merge_partners(client, target, source)

    letters = [receive_letter(account, name) for name in ("Seeholm", "Rietwyl")]
    assert [letter.sender_partner for letter in letters] == [target, target]


def test_repeated_merge_succeeds(account, client):
    source, target = create_partner(account, "Seeholm"), create_partner(account, "Landlord")
    body = {"sourcePartnerId": source.id, "clientId": uuid4()}
    client.post(f"/partners/{target.id}/merge", json=body)

    assert client.post(f"/partners/{target.id}/merge", json=body).status_code == 200


def test_partner_cannot_be_merged_into_itself(account, client):
    partner = create_partner(account)

    assert get_error(merge_partners(client, partner, partner)) == (422, "invalid_input")


def test_changed_partner_leaves_the_address_with_the_partner_that_passed_the_letter_on(
    account, client
):
    fiduciary = create_partner(account, "Treuhand Frei", email=ADDRESS)

    change_partner(client, receive_letter(account, "Seeholm", ADDRESS), create_partner(account))

    assert receive_letter(account, "Steueramt", ADDRESS).sender_partner == fiduciary
