from uuid import uuid4

import pytest

from couvert.accounts.queries import get_owner
from couvert.partners.directory import list_partners
from tests.factories.accounts import create_account
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import QR_IBAN, REGULAR_IBAN, create_invoice
from tests.support.documents import get_error, list_items, search_titles
from tests.support.tasks import run_queued_tasks

PARTNER = {"name": "Garage Rietwyl", "kind": "company"}


def test_iban_is_stored_as_if_typed_cleanly(client):
    response = client.post("/partners", json=PARTNER | {"iban": " ch93 0076 2011 6238 5295 7"})

    assert (response.status_code, response.json["iban"]) == (201, "CH9300762011623852957")


def test_blank_optional_fields_are_empty(client):
    partner = client.post("/partners", json=PARTNER | {"iban": "", "email": " "}).json

    assert (partner["iban"], partner["email"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "required"),
        ("iban", "CH9400762011623852957", "invalid_iban"),
        ("email", "garage@", "invalid_email"),
    ],
)
def test_invalid_field_is_named(client, field, value, expected_code):
    response = client.post("/partners", json=PARTNER | {field: value})

    assert response.json["fields"] == {field: expected_code}


def test_partners_are_listed_alphabetically_with_document_counts(account, client):
    create_partner(account, "Zahnarzt Frei")
    create_document(account, sender_partner=create_partner(account, "Ärztezentrum"))

    partners = client.get("/partners").json["items"]

    assert [(partner["name"], partner["documentCount"]) for partner in partners] == [
        ("Ärztezentrum", 1),
        ("Zahnarzt Frei", 0),
    ]


def test_added_partner_gets_the_documents_with_its_name(account, client):
    create_document(account, sender_name="GARAGE RIETWYL")
    create_document(account, sender_name="Garage Rietwyl", is_partner_set_by_user=True)

    assert client.post("/partners", json=PARTNER).json["documentCount"] == 1


def test_document_is_found_under_the_partner_that_the_user_chose(account, client):
    document = create_document(account, title="Scan")
    partner = create_partner(account, "Seeholm")

    response = client.patch(f"/documents/{document.id}", json={"senderPartnerId": partner.id})

    assert response.json["senderName"] == "Seeholm"
    assert search_titles(client, "seeholm") == ["Scan"]


def test_user_can_unlink_the_partner(account, client):
    document = create_document(account, sender_partner=create_partner(account))

    response = client.patch(f"/documents/{document.id}", json={"senderPartnerId": None})

    assert response.json["senderPartnerId"] is None


def test_partner_of_another_account_cannot_be_linked(account, client):
    body = {"senderPartnerId": create_partner(create_account()).id}

    response = client.patch(f"/documents/{create_document(account).id}", json=body)

    assert get_error(response) == (404, "partner_not_found")


def test_search_follows_a_renamed_partner(account, client):
    partner = create_partner(account, "Seeholm")
    create_document(account, title="Scan", sender_partner=partner)

    client.patch(f"/partners/{partner.id}", json=PARTNER)
    run_queued_tasks()

    assert (search_titles(client, "rietwyl"), search_titles(client, "seeholm")) == (["Scan"], [])


def test_deleting_a_partner_keeps_its_documents_and_their_sender(account, client):
    partner = create_partner(account, "Seeholm")
    create_document(account, sender_partner=partner)

    client.delete(f"/partners/{partner.id}")

    [item] = list_items(client)
    assert (item["senderName"], item["senderPartnerId"]) == ("Seeholm", None)


def test_change_leaves_the_other_details(account, client):
    partner = create_partner(account, iban="CH9300762011623852957", email="info@firnova.example")

    changed = client.patch(f"/partners/{partner.id}", json={"email": None}).json

    assert (changed["iban"], changed["email"]) == ("CH9300762011623852957", None)


def test_repeated_creation_keeps_one_partner_with_the_latest_details(client):
    body = PARTNER | {"clientId": uuid4()}
    client.post("/partners", json=body | {"name": "Garage Rietwil"})

    client.post("/partners", json=body)

    assert [item["name"] for item in client.get("/partners").json["items"]] == ["Garage Rietwyl"]


def test_identical_partner_is_refused(account, client):
    create_partner(account, "GARAGE  RIETWYL", iban=REGULAR_IBAN)

    response = client.post("/partners", json=PARTNER)

    assert (response.status_code, response.json["fields"]) == (409, {"name": "partner_exists"})


def test_namesake_with_another_iban_is_accepted(account, client):
    create_partner(account, "Garage Rietwyl", iban=REGULAR_IBAN)

    assert client.post("/partners", json=PARTNER | {"iban": QR_IBAN}).status_code == 201


def test_partner_cannot_be_renamed_to_an_identical_one(account, client):
    create_partner(account, "Garage Rietwyl")

    response = client.patch(f"/partners/{create_partner(account).id}", json=PARTNER)

    assert get_error(response) == (409, "partner_exists")


def test_existing_duplicate_stays_editable(account, client):
    create_partner(account)

    response = client.patch(f"/partners/{create_partner(account).id}", json={"kind": "person"})

    assert response.status_code == 200


def test_added_partner_gets_the_bills_with_its_iban(account, client):
    create_invoice(account, iban=REGULAR_IBAN)

    response = client.post("/partners", json=PARTNER | {"iban": REGULAR_IBAN})

    assert response.json["documentCount"] == 1


def test_partner_records_who_entered_its_iban(account, client):
    client.post("/partners", json=PARTNER | {"iban": REGULAR_IBAN})

    assert list_partners(account.id)[0].iban_changed_by_id == get_owner(account.id).id


def test_suggestion_has_the_name_address_and_iban_of_a_document(account, client):
    document = create_document(account, sender_name="Seeholm", mail_sender_address="a@see.example")
    create_invoice(account, document, iban=REGULAR_IBAN)

    assert client.get(f"/documents/{document.id}/partner-suggestion").json == {
        "name": "Seeholm",
        "kind": "company",
        "iban": "CH9300762011623852957",
        "email": "a@see.example",
    }


def test_suggestion_omits_the_member_who_mailed_the_document(account, client):
    owner = get_owner(account.id)
    document = create_document(account, sender_name=owner.name, mail_sender_address=owner.email)

    suggestion = client.get(f"/documents/{document.id}/partner-suggestion").json

    assert (suggestion["name"], suggestion["email"]) == ("", None)
