from tests.factories.documents import create_document, create_tag
from tests.support.documents import change_documents, search_titles
from tests.support.tasks import run_queued_tasks


def test_search_finds_a_document_by_a_new_tag(account, client):
    document = create_document(account, title="Lease")

    change_documents(client, document, addTagIds=[create_tag(account, "Steuern 2025").id])

    assert search_titles(client, "steuern lease") == ["Lease"]


def test_search_ignores_a_removed_tag(account, client):
    tag = create_tag(account, "Steuern")
    document = create_document(account, tags=[tag])

    change_documents(client, document, removeTagIds=[tag.id])

    assert search_titles(client, "steuern") == []


def test_search_uses_the_new_name_of_a_renamed_tag(account, client):
    tag = create_tag(account, "Steuern")
    create_document(account, title="Lease", tags=[tag])

    client.patch(f"/tags/{tag.id}", json={"name": "Wohnen"})
    run_queued_tasks()

    assert (search_titles(client, "steuern"), search_titles(client, "wohnen")) == ([], ["Lease"])


def test_search_ignores_a_deleted_tag(account, client):
    tag = create_tag(account, "Steuern")
    create_document(account, tags=[tag])

    client.delete(f"/tags/{tag.id}")
    run_queued_tasks()

    assert search_titles(client, "steuern") == []


def test_search_finds_the_subject_of_a_renamed_mail(account, client):
    document = create_document(account, title="Offerte Heizung", mail_subject="Offerte Heizung")

    client.patch(f"/documents/{document.id}", json={"title": "Quote"})

    assert search_titles(client, "heizung") == ["Quote"]
