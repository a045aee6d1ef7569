from tests.factories.accounts import create_account
from tests.factories.documents import create_document, create_partner, create_tag
from tests.support.documents import change_documents, get_detail, get_error, list_items


def list_tag_counts(client):
    return [(tag["name"], tag["documentCount"]) for tag in client.get("/tags").json["items"]]


def list_suggestions(client, document):
    return [tag["name"] for tag in get_detail(client, document.id)["suggestedTags"]]


def test_tag_name_is_unique_ignoring_case_and_outer_spaces(client):
    first_response = client.post("/tags", json={"name": "Ärzte 2025"})

    second_response = client.post("/tags", json={"name": "  äRZTE 2025 "})

    assert second_response.json == first_response.json
    assert list_tag_counts(client) == [("Ärzte 2025", 0)]


def test_accounts_can_use_the_same_tag_name(account):
    assert create_tag(account, "Tax").id != create_tag(create_account(), "Tax").id


def test_tags_are_listed_alphabetically(account, client):
    for name in ("Zins", "ärzte", "Bank"):
        create_tag(account, name)

    assert list_tag_counts(client) == [("ärzte", 0), ("Bank", 0), ("Zins", 0)]


def test_tag_count_leaves_out_the_trash(account, client):
    tag = create_tag(account, "Tax")
    create_document(account, tags=[tag])
    client.delete(f"/documents/{create_document(account, tags=[tag]).id}")

    assert list_tag_counts(client) == [("Tax", 1)]


def test_rename_can_change_only_the_letter_case(account, client):
    response = client.patch(f"/tags/{create_tag(account, 'tax').id}", json={"name": "Tax"})

    assert (response.json["name"], response.json["documentCount"]) == ("Tax", 0)


def test_rename_to_the_name_of_another_tag_is_refused(account, client):
    create_tag(account, "Tax")

    response = client.patch(f"/tags/{create_tag(account, 'Home').id}", json={"name": "TAX"})

    assert get_error(response) == (409, "tag_name_taken")


def test_deleting_a_tag_keeps_its_documents(account, client):
    tag = create_tag(account)
    create_document(account, tags=[tag])

    client.delete(f"/tags/{tag.id}")

    assert [item["tags"] for item in list_items(client)] == [[]]


def test_suggestions_are_the_tags_last_used_for_the_sender(account, client):
    older_document = create_document(account, sender_name="Alvetta")
    create_document(account, sender_name="Alvetta", tags=[create_tag(account, "Tax 2025")])
    change_documents(client, older_document, addTagIds=[create_tag(account, "Health").id])
    create_document(account, sender_name="Garage Rietwyl", tags=[create_tag(account, "Car")])

    assert list_suggestions(client, create_document(account, sender_name="ALVETTA")) == ["Health"]


def test_suggestions_follow_the_partner(account, client):
    partner = create_partner(account)
    create_document(account, sender_partner=partner, tags=[create_tag(account, "Home")])

    assert list_suggestions(client, create_document(account, sender_partner=partner)) == ["Home"]


def test_document_without_a_sender_gets_no_suggestion(account, client):
    create_document(account, tags=[create_tag(account)])

    assert list_suggestions(client, create_document(account)) == []
