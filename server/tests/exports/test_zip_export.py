import csv
import os
import tracemalloc
from datetime import UTC, date, datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from couvert.core.file_storage import get_file_path, store_file
from couvert.core.translations import Language
from couvert.documents.models import DocumentSource
from tests.factories.accounts import create_account, create_client, create_user
from tests.factories.documents import create_document, create_export_token, create_tag
from tests.factories.payments import create_invoice, create_invoices, create_slip

RECEIVED_AT = datetime(2025, 12, 31, 23, 30, tzinfo=UTC)
MEGABYTE = 1024 * 1024


def download_archive(client, **criteria):
    download_path = client.post("/exports", json=criteria).json["downloadPath"]
    return ZipFile(BytesIO(client.get(download_path).data))


def read_index(archive):
    lines = archive.read("index.csv").decode("utf-8-sig").splitlines()
    return list(csv.DictReader(lines, delimiter=";"))


def test_export_holds_the_originals_of_the_search_result(account, client):
    tag = create_tag(account)
    create_document(account, b"%PDF-1", title="Premium", tags=[tag], received_at=RECEIVED_AT)
    create_document(account, title="Premium")
    create_document(account, title="Lease", tags=[tag])

    archive = download_archive(client, query="premium", filters={"tagIds": [tag.id]})

    assert archive.namelist() == ["2026-01-01 Premium.pdf", "index.csv"]
    assert archive.read("2026-01-01 Premium.pdf") == b"%PDF-1"


def test_export_is_not_limited_to_one_page(account, client):
    for _ in range(35):
        create_document(account, title="Premium")

    assert len(read_index(download_archive(client, query="premium"))) == 35


def test_size_of_the_originals_is_known_before_the_download(account, client):
    create_document(account, b"%PDF-1")
    create_document(account, b"%PDF-1.7")

    assert client.post("/exports", json={}).json["sizeBytes"] == 14


def test_summary_names_an_unreadable_document(account, client):
    create_document(account, title="Lease")
    get_file_path(create_document(account, title="Premium").file_key).unlink()

    assert client.post("/exports", json={}).json["unreadableTitles"] == ["Premium"]


def test_notice_replaces_a_damaged_file_and_the_others_are_exported(account, client):
    damaged = create_document(
        account, bytes(2 * MEGABYTE), title="Premium", received_at=RECEIVED_AT
    )
    os.truncate(get_file_path(damaged.file_key), MEGABYTE + 100)
    create_document(account, b"%PDF-1", title="Lease", received_at=RECEIVED_AT + timedelta(days=1))

    archive = download_archive(client)

    assert archive.namelist()[0] == "2026-01-01 Premium.pdf - MISSING.txt"
    assert archive.read("2026-01-02 Lease.pdf") == b"%PDF-1"


def test_index_names_the_notice_of_an_unreadable_file(account, client):
    document = create_document(account, title="Premium", received_at=RECEIVED_AT)
    get_file_path(document.file_key).unlink()

    [row] = read_index(download_archive(client))

    assert row["File"] == "2026-01-01 Premium.pdf - MISSING.txt"


def test_index_has_the_format_of_a_swiss_excel():
    account = create_account(create_user(language=Language.DE))
    document = create_document(
        account,
        title="Prämie; Januar",
        sender_name="Alvetta",
        tags=[create_tag(account, "Steuern"), create_tag(account, "Ärzte")],
        received_at=RECEIVED_AT,
    )
    create_invoice(
        account,
        document,
        amount="1234.50",
        due_date=date(2026, 1, 31),
        reference="210000000003139471430009017",
    )

    index = download_archive(create_client(account)).read("index.csv")

    assert index.decode() == (
        "\ufeffDatei;Erhalten;Titel;Absender;Tags;Betrag;Währung;Fällig am;Rechnungsstatus;"
        "Dokumentdatum;Kategorie;Rechnungsnummer;MWST-Nummer;MWST-Satz;MWST-Betrag;IBAN;Referenz;"
        "Bezahlt am;Bezahlt von Konto;Bezahlt durch;Geprüft durch;Hinweis\r\n"
        '"2026-01-01 Alvetta - Prämie; Januar.pdf";01.01.2026;"Prämie; Januar";Alvetta;'
        "Steuern, Ärzte;1234.50;CHF;31.01.2026;Offen;;Rechnung;;;;;CH44 3199 9123 0008 8901 2;"
        "21 00000 00003 13947 14300 09017;;;;;\r\n"
    )


def test_index_has_a_row_for_each_invoice_of_a_document(account, client):
    create_invoices(create_document(account), [create_slip("100.00"), create_slip("200.00")])

    assert [row["Amount"] for row in read_index(download_archive(client))] == ["100.00", "200.00"]


@pytest.mark.parametrize("formula", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_cell_that_looks_like_a_formula_stays_text(account, client, formula):
    tag = create_tag(account, formula)
    create_document(account, title=formula, sender_name=f"\t{formula}", tags=[tag])

    [row] = read_index(download_archive(client))

    assert row["Title"] == row["Sender"] == row["Tags"] == f"'{formula}"


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("../../etc/passwd", "2026-01-01 .._.._etc_passwd.pdf"),
        ('C:\\a*b?"<c>|', "2026-01-01 C__a_b___c__.pdf"),
        ("ä" * 200, f"2026-01-01 {'ä' * 69}.pdf"),
    ],
)
def test_file_name_is_safe(account, client, title, expected_name):
    create_document(account, title=title, received_at=RECEIVED_AT)

    assert download_archive(client).namelist()[0] == expected_name


def test_file_names_are_distinct_ignoring_case(account, client):
    for second, title in enumerate(["Bill", "BILL", "Bill (2)"]):
        create_document(account, title=title, received_at=RECEIVED_AT.replace(second=second))

    assert download_archive(client).namelist()[:-1] == [
        "2026-01-01 Bill.pdf",
        "2026-01-01 BILL (2).pdf",
        "2026-01-01 Bill (2) (2).pdf",
    ]


def test_export_of_100_mb_is_streamed_in_under_10_mb(account, client):
    for _ in range(5):
        create_document(account, bytes(20 * MEGABYTE))
    download_path = client.post("/exports", json={}).json["downloadPath"]

    tracemalloc.start()
    downloaded_bytes = sum(map(len, client.get(download_path).response))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert downloaded_bytes > 100 * MEGABYTE
    assert peak_bytes < 10 * MEGABYTE


def test_token_of_another_account_is_not_found(client):
    assert client.get(f"/exports/{create_export_token(create_account())}").status_code == 404


@pytest.mark.parametrize("token", ["x", "AQAB", "ä"])
def test_malformed_token_is_not_found(client, token):
    assert client.get(f"/exports/{token}").status_code == 404


def test_file_name_starts_with_the_date_of_the_document(account, client):
    create_document(account, title="Lease", document_date=date(2019, 3, 4))

    assert download_archive(client).namelist() == ["2019-03-04 Lease.pdf", "index.csv"]


@pytest.mark.parametrize(
    ("filters", "expected"), [({"taxYear": 2026}, b"%PDF-clean"), ({}, b"%PDF-camera photo")]
)
def test_only_the_tax_export_holds_the_clean_pdf_of_a_scan(account, client, filters, expected):
    clean_pdf = {"viewer_file_key": store_file(account.id, b"%PDF-clean"), "viewer_size_bytes": 10}
    create_document(
        account, b"%PDF-camera photo", source=DocumentSource.SCAN, tax_year=2026, **clean_pdf
    )

    archive = download_archive(client, filters=filters)

    assert archive.read(archive.namelist()[0]) == expected


def test_tax_export_is_named_for_its_year(client):
    response = client.post("/exports", json={"filters": {"taxYear": 2026}})

    assert response.json["fileName"] == "Couvert-Tax-return-2026.zip"
