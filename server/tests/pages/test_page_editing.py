from functools import partial
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from couvert.accounts.models import Account
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import KeyRing
from couvert.core.file_storage import list_file_keys
from couvert.deletion.account_purge import purge_account
from couvert.documents.models import Document, ExtractionStatus, OriginalFile
from couvert.maintenance.key_rotation import rotate_keys
from couvert.maintenance.storage_checks import delete_orphaned_files
from dev.letters.pdf_files import join_pdfs
from tests.extraction.builders import create_docx
from tests.factories.accounts import create_business_account, create_client
from tests.factories.documents import create_tag
from tests.factories.incoming import create_message, render_letter
from tests.pages.helpers import (
    build_page_edit,
    download_pages,
    edit_and_read,
    post_page_edit,
    purge_document,
    upload_and_read,
)
from tests.support.concurrency import run_concurrently
from tests.support.documents import (
    get_detail,
    get_error,
    list_items,
    receive_message,
    search_items,
)
from tests.support.tasks import run_queued_tasks

THREE_LETTERS = join_pdfs(*map(render_letter, ["Mietvertrag", "Police", "Zeugnis"]))


@pytest.fixture
def document_id(client):
    return upload_and_read(client, THREE_LETTERS)


def get_stored_account(account):
    return db.session.get_one(Account, account.id, populate_existing=True)


def test_each_part_holds_only_its_pages(client, document_id):
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert [download_pages(client, part_id) for part_id in part_ids] == [
        [("Mietvertrag", 0)],
        [("Police", 0), ("Zeugnis", 0)],
    ]


def test_search_finds_only_the_part_with_the_word(client, document_id):
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1, 2])

    assert [hit["document"]["id"] for hit in search_items(client, "zeugnis")] == [part_ids[2]]


def test_viewer_shows_the_rotation(client, document_id):
    edit_and_read(client, document_id, rotations=[0, 90, 180])

    assert [rotation for _, rotation in download_pages(client, document_id, "pdf")] == [0, 90, 180]


def test_whole_original_survives_several_edits(client, document_id):
    edit_and_read(client, document_id, rotations=[90, 0, 0])
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    originals = [client.get(f"/documents/{part_id}/original").data for part_id in part_ids]

    assert originals == [THREE_LETTERS, THREE_LETTERS]


def test_original_of_another_format_keeps_its_type(client):
    document_id = upload_and_read(client, create_docx(), "Vertrag.docx")

    edit_and_read(client, document_id, rotations=[90])

    detail = get_detail(client, document_id)
    assert (detail["fileName"], detail["original"]["fileName"]) == ("Vertrag.pdf", "Vertrag.docx")


def test_parts_keep_the_tags(account, client, document_id):
    change = {"documentId": document_id, "addTagIds": [create_tag(account, "Home").id]}
    client.patch("/documents", json={"changes": [change]})

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert [item["tags"][0]["name"] for item in list_items(client)] == ["Home", "Home"]


def test_part_of_an_attachment_keeps_the_from_address(account, client):
    document = receive_message(account, create_message({"post.pdf": THREE_LETTERS}))

    part_ids = edit_and_read(client, document.id, splitAfterPages=[1])

    assert get_detail(client, part_ids[1])["mail"]["fromAddress"] == "service@firnova.example"


def test_history_names_the_split(client, document_id):
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    last_events = [get_detail(client, part_id)["history"][-1] for part_id in part_ids]

    assert [event["kind"] for event in last_events] == ["split", "split_off"]


def test_split_counts_nothing_when_the_allowance_is_used():
    account = create_business_account(starter_uploads_used=24)
    client = create_client(account)

    edit_and_read(client, upload_and_read(client, THREE_LETTERS), splitAfterPages=[1, 2])

    account = get_stored_account(account)
    assert (account.starter_uploads_used, account.storage_used_bytes) == (25, len(THREE_LETTERS))


def test_concurrent_attempts_split_once(client, document_id):
    body = build_page_edit(client, document_id, splitAfterPages=[1])

    responses = run_concurrently([partial(post_page_edit, client, document_id, body)] * 3)

    assert {response.status_code for response in responses} == {204}
    assert len(list_items(client)) == 2


def test_edit_of_outdated_pages_is_refused(client, document_id):
    outdated_body = build_page_edit(client, document_id, rotations=[90, 0, 0])
    edit_and_read(client, document_id, rotations=[90, 0, 0])

    response = post_page_edit(client, document_id, outdated_body)

    assert get_error(response) == (409, "pages_changed")


def test_document_that_is_being_read_is_refused(client, document_id):
    db.session.get_one(Document, document_id).extraction_status = ExtractionStatus.PENDING
    db.session.commit()
    body = build_page_edit(client, document_id, splitAfterPages=[1])

    assert get_error(post_page_edit(client, document_id, body)) == (409, "pages_not_editable")


@pytest.mark.parametrize(
    "values",
    [
        {"rotations": [90]},
        {"rotations": [45, 0, 0]},
        {"splitAfterPages": [0]},
        {"splitAfterPages": [3]},
    ],
)
def test_edit_that_does_not_match_the_pages_is_refused(client, document_id, values):
    response = post_page_edit(client, document_id, build_page_edit(client, document_id, **values))

    assert response.json["code"] == "invalid_input"


def test_original_outlives_the_first_part(account, client, document_id):
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    purge_document(client, part_ids[0])

    assert client.get(f"/documents/{part_ids[1]}/original").data == THREE_LETTERS
    assert get_stored_account(account).storage_used_bytes == len(THREE_LETTERS)


def test_purging_all_parts_frees_every_file_and_byte(account, client, document_id):
    edit_and_read(client, document_id, rotations=[90, 0, 0])
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1, 2])

    for part_id in part_ids:
        purge_document(client, part_id)

    assert (list(list_file_keys()), get_stored_account(account).storage_used_bytes) == ([], 0)


def test_original_is_not_an_orphaned_file(client, document_id, time_machine):
    edit_and_read(client, document_id, splitAfterPages=[1])
    time_machine.move_to("2099-01-01")

    assert delete_orphaned_files() == 0


def test_key_rotation_reaches_the_original(app, settings, client, document_id):
    edit_and_read(client, document_id, splitAfterPages=[1])
    new_keys = {2: b"n" * 32}
    app.extensions["key_ring"] = KeyRing(settings.encryption_keys | new_keys, active_version=2)

    rotate_keys()

    app.extensions["key_ring"] = KeyRing(new_keys, active_version=2)
    assert client.get(f"/documents/{document_id}/original").data == THREE_LETTERS


def test_account_purge_removes_the_original(account, client, document_id):
    edit_and_read(client, document_id, splitAfterPages=[1])
    get_stored_account(account).deletion_due_at = get_now()
    db.session.commit()

    purge_account(account.id)
    run_queued_tasks()

    assert (db.session.scalar(select(OriginalFile.id)), list(list_file_keys())) == (None, [])


def test_page_thumbnail_is_a_jpeg(client, document_id):
    assert client.get(f"/documents/{document_id}/pages/3/thumbnail").data[:2] == b"\xff\xd8"


@pytest.mark.parametrize("page_number", [0, 4])
def test_missing_page_has_no_thumbnail(client, document_id, page_number):
    assert client.get(f"/documents/{document_id}/pages/{page_number}/thumbnail").status_code == 404


def test_page_image_has_a_long_edge_of_1400_pixels(client, document_id):
    response = client.get(f"/documents/{document_id}/pages/2/image")

    assert Image.open(BytesIO(response.data)).height == pytest.approx(1400, abs=1)
