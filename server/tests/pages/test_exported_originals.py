from io import BytesIO
from zipfile import ZipFile

import pytest

from dev.letters.pdf_files import join_pdfs
from tests.factories.incoming import render_letter
from tests.pages.helpers import edit_and_read, purge_document, upload_and_read

TWO_LETTERS = join_pdfs(render_letter("Mietvertrag Wohnung"), render_letter("Police Wohnung"))


@pytest.fixture
def part_ids(client):
    return edit_and_read(client, upload_and_read(client, TWO_LETTERS), splitAfterPages=[1])


def export_pdfs(client, **criteria):
    download_path = client.post("/exports", json=criteria).json["downloadPath"]
    archive = ZipFile(BytesIO(client.get(download_path).data))
    return {name: archive.read(name) for name in archive.namelist() if name.endswith(".pdf")}


def test_export_holds_each_part_and_the_original_once(client, part_ids):
    part_files = [client.get(f"/documents/{part_id}/file").data for part_id in part_ids]

    assert sorted(export_pdfs(client).values()) == sorted([*part_files, TWO_LETTERS])


def test_size_of_an_export_includes_the_original(client, part_ids):
    size_bytes = client.post("/exports", json={}).json["sizeBytes"]

    assert size_bytes == sum(map(len, export_pdfs(client).values()))


def test_result_with_all_parts_holds_the_original(client, part_ids):
    assert export_pdfs(client, query="wohnung")["originals/Scan 0001.pdf"] == TWO_LETTERS


def test_result_with_one_part_omits_the_original(client, part_ids):
    purge_document(client, part_ids[1])

    assert TWO_LETTERS not in export_pdfs(client, query="wohnung").values()


def test_export_of_everything_holds_the_original_after_a_purge(client, part_ids):
    purge_document(client, part_ids[1])

    assert TWO_LETTERS in export_pdfs(client).values()
