"""What release 1.0.0 had begun or issued is completed or accepted after the upgrade."""

from datetime import timedelta
from io import BytesIO

import time_machine

from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from tests.factories.accounts import PASSWORD
from tests.support.mailbox import list_letters, list_mails, read_mail_code
from tests.support.tasks import run_queued_tasks


def test_password_signs_in(release, client):
    credentials = {"email": "lena@braendli.example", "password": PASSWORD}
    challenge_id = client.post("/auth/sign-in", json=credentials).json["challengeId"]
    confirmation = {"challengeId": challenge_id, "code": read_mail_code("lena@braendli.example")}

    assert client.post("/auth/sign-in/confirm", json=confirmation).status_code == 201


def test_registration_code_confirms(release, client):
    assert client.post("/auth/register/confirm", json=release.registration).status_code == 201


def test_letter_code_verifies_the_address(release):
    client = release.create_client("gian")

    response = client.post("/me/address/verification", json={"code": release.letter_code})

    assert response.status_code == 200


def test_open_invitation_can_be_joined(release, client):
    login = {"name": "Eva Graf", "password": PASSWORD, "language": "de"}

    response = client.post("/invitations/join", json=login | {"token": release.invitation_token})

    assert response.status_code == 201


def test_repeated_upload_returns_the_stored_document(release):
    form = {
        "clientId": release.upload_client_id,
        "source": "upload",
        "file": (BytesIO(b"A letter"), "letter.txt"),
    }

    response = release.create_client().post("/documents", data=form)

    assert response.json["id"] == release.documents["marked_paid"]


def test_tag_name_finds_the_stored_tag(release):
    client = release.create_client()

    client.post("/tags", json={"name": "insurance"})

    assert len(client.get("/tags").json["items"]) == 2


def test_unsent_mail_is_delivered(release, mail_sender):
    enqueue_after_commit(TaskName.ENQUEUE_DUE_MAILS)
    run_queued_tasks()

    assert len(mail_sender.messages) == 8


def test_unsent_mail_keeps_its_attachment(release):
    enqueue_after_commit(TaskName.ENQUEUE_DUE_MAILS)

    [message] = list_mails("treuhand@example.ch")

    assert [part.get_filename() for part in message.iter_attachments()] == ["Household policy.pdf"]


def test_unprinted_letter_is_printed(release):
    enqueue_after_commit(TaskName.ENQUEUE_UNPRINTED_LETTERS)

    assert [letter.recipient_name for letter in list_letters()] == ["Marco Delmenico"]


def test_pending_extraction_creates_its_invoice(release):
    with time_machine.travel(timedelta(days=1)):
        enqueue_after_commit(TaskName.RECOVER_STALE_JOBS)
        run_queued_tasks()

    response = release.create_client().get(f"/documents/{release.documents['pending']}/invoices")

    assert [invoice["creditorName"] for invoice in response.json["items"]] == ["Garage Rietwyl"]


def test_pending_file_purge_deletes_the_files(release, settings):
    account_directory = settings.storage_directory / release.accounts["purged"]
    assert account_directory.exists()

    enqueue_after_commit(TaskName.ENQUEUE_DUE_PURGES)
    run_queued_tasks()

    assert not account_directory.exists()
