import csv
import re
from io import BytesIO, StringIO
from uuid import uuid4
from zipfile import ZipFile

from couvert.accounts.models import MemberAccess
from couvert.core.clock import get_now
from couvert.exports import batches
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import create_payment, create_top_up


def download_archive(client):
    download_path = client.get("/account/export").json["downloadPath"]
    return ZipFile(BytesIO(client.get(download_path).data))


def read_columns(client, file_name, *labels):
    text = download_archive(client).read(file_name).decode("utf-8-sig")
    rows = csv.DictReader(StringIO(text), delimiter=";")
    return [tuple(row[label] for label in labels) for row in rows]


def add_comment(client, document, text):
    client.post(f"/documents/{document.id}/comments", json={"clientId": uuid4(), "text": text})


def test_export_holds_the_documents_and_every_table(account, client):
    create_document(account, title="Lease")

    document_name, *table_names = download_archive(client).namelist()

    assert document_name.endswith("Lease.pdf")
    assert table_names == [
        *("profile.csv", "comments.csv", "partners.csv", "payments.csv", "movements.csv"),
        "index.csv",
    ]


def test_profile_has_the_accepted_terms(client):
    assert read_columns(client, "profile.csv", "Name", "Version of the terms") == [
        ("Anna Keller", "1")
    ]


def test_comment_names_its_document_and_author(account, client):
    add_comment(client, create_document(account, sender_name="Seeholm", title="Lease"), "Signed")

    assert read_columns(client, "comments.csv", "Sender", "Title", "Author", "Comment") == [
        ("Seeholm", "Lease", "Anna Keller", "Signed")
    ]


def test_document_in_the_trash_is_in_its_own_directory(account, client):
    client.delete(f"/documents/{create_document(account, title='Lease').id}")

    document_name = download_archive(client).namelist()[0]

    assert re.fullmatch(r"trash/.* Lease\.pdf", document_name)


def test_comment_of_a_document_in_the_trash_is_exported(account, client):
    document = create_document(account)
    add_comment(client, document, "Signed")

    client.delete(f"/documents/{document.id}")

    assert read_columns(client, "comments.csv", "Comment") == [("Signed",)]


def test_formula_stays_text(account, client):
    add_comment(client, create_document(account), '=HYPERLINK("x");\n"y"')

    assert read_columns(client, "comments.csv", "Comment") == [('\'=HYPERLINK("x"); "y"',)]


def test_rows_of_several_batches_appear_once(account, client, monkeypatch, time_machine):
    monkeypatch.setattr(batches, "BATCH_SIZE", 2)
    time_machine.move_to(get_now(), tick=False)
    names = ["Aare", "Birs", "Doubs", "Emme", "Glatt"]
    for name in names:
        create_partner(account, name)

    assert sorted(read_columns(client, "partners.csv", "Name")) == [(name,) for name in names]


def test_cancelled_payment_is_listed(account, client):
    create_top_up(account, "100.00")

    client.post(f"/payments/{create_payment(account).id}/cancel")

    assert read_columns(client, "payments.csv", "Creditor", "Amount", "Status") == [
        ("Aarlicht Energie AG", "80.00", "Cancelled")
    ]


def test_movements_keep_their_sign(account, client):
    create_top_up(account, "100.00")
    create_payment(account)

    assert read_columns(client, "movements.csv", "Type", "Amount") == [
        ("Top-up", "100.00"),
        ("Payment", "-80.00"),
    ]


def test_rows_of_another_account_are_omitted(client):
    other_account = create_account()
    create_top_up(other_account, "100.00")
    create_payment(other_account)
    create_partner(other_account)
    add_comment(create_client(other_account), create_document(other_account), "Signed")

    archive = download_archive(client)

    table_names = ["comments.csv", "partners.csv", "payments.csv", "movements.csv"]
    assert [len(archive.read(name).splitlines()) for name in table_names] == [1, 1, 1, 1]


def test_member_with_assigned_access_gets_only_the_comments_of_their_mail():
    account = create_business_account()
    member = create_member(account, access=MemberAccess.ASSIGNED)
    owner_client = create_client(account)
    add_comment(owner_client, create_document(account, assignee_id=member.user_id), "For you")
    add_comment(owner_client, create_document(account), "Confidential")

    comments = read_columns(create_client(account, member.user), "comments.csv", "Comment")

    assert comments == [("For you",)]


def test_member_with_assigned_access_gets_no_movements():
    account = create_business_account()
    member = create_member(account, access=MemberAccess.ASSIGNED)

    assert "movements.csv" not in download_archive(create_client(account, member.user)).namelist()


def test_member_with_assigned_access_gets_no_hidden_document_from_the_trash():
    account = create_business_account()
    member = create_member(account, access=MemberAccess.ASSIGNED)
    create_document(account, deleted_at=get_now())

    file_names = download_archive(create_client(account, member.user)).namelist()

    assert [name for name in file_names if name.startswith("trash/")] == []
