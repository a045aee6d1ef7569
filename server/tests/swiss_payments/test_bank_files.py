from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from couvert.swiss_payments import bank_files
from couvert.swiss_payments.bank_files import read_bank_file
from couvert.swiss_payments.xml_messages import InvalidMessageError
from tests.factories.camt import build_camt, build_entry


@pytest.fixture
def archive_path(tmp_path):
    path = tmp_path / "download"
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        archive.mkdir("january")
        archive.writestr("january/notification", build_camt(build_entry()))
        archive.writestr("__MACOSX/january/._notification", b"\x00")
    return path


def test_archive_is_recognised_by_content_and_its_hidden_files_are_skipped(archive_path):
    [message] = read_bank_file(archive_path)

    assert (message.name, len(message.transactions)) == (f"{archive_path}/january/notification", 1)


def test_truncated_archive_is_refused(archive_path):
    archive_path.write_bytes(archive_path.read_bytes()[:200])

    with pytest.raises(InvalidMessageError, match="download: File is not a zip file"):
        read_bank_file(archive_path)


def test_archive_with_a_damaged_directory_offset_is_refused(archive_path):
    content = bytearray(archive_path.read_bytes())
    content[-3] = 0x7F
    archive_path.write_bytes(content)

    with pytest.raises(InvalidMessageError, match="download: "):
        read_bank_file(archive_path)


def test_archive_above_the_size_limit_is_refused(archive_path, monkeypatch):
    monkeypatch.setattr(bank_files, "MAX_UNPACKED_BYTES", 100)

    with pytest.raises(InvalidMessageError, match="more than 100 bytes unpacked"):
        read_bank_file(archive_path)


def test_missing_file_is_named(tmp_path):
    with pytest.raises(InvalidMessageError, match=r"absent\.xml: .*No such file"):
        read_bank_file(tmp_path / "absent.xml")


def test_other_message_type_is_refused(tmp_path):
    path = tmp_path / "order.xml"
    path.write_bytes(build_camt().replace(b"camt.054", b"pain.001"))

    with pytest.raises(InvalidMessageError, match=r"expected a camt\.053 or camt\.054 or pain"):
        read_bank_file(path)
