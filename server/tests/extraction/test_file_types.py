import struct
import zlib

import pytest

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError
from couvert.extraction.file_types import COMPOUND_FILE_SIGNATURE, FileType, check_file
from tests.extraction.builders import (
    create_docx,
    create_image,
    create_xlsx,
    create_zip,
    read_fixture,
)


def declare_png_size(width, height):
    """Return a small PNG whose header declares another size."""
    png = create_image()
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


ACCEPTED_FILES = {
    "PDF after stray bytes": (read_fixture("pdf-bytes-before-header.pdf"), FileType.PDF),
    "damaged PDF": (b"%PDF-1.7\ntruncated", FileType.PDF),
    "JPEG": (create_image("JPEG"), FileType.JPG),
    "damaged JPEG": (create_image("JPEG")[:20], FileType.JPG),
    "PNG": (create_image("PNG"), FileType.PNG),
    "PNG at the pixel limit": (declare_png_size(20_000, 10_000), FileType.PNG),
    "HEIC": (create_image("HEIF"), FileType.HEIC),
    "TIFF": (create_image("TIFF"), FileType.TIFF),
    "DOCX": (create_docx(), FileType.DOCX),
    "truncated DOCX": (create_docx()[:-200], FileType.DOCX),
    "XLSX": (create_xlsx(), FileType.XLSX),
    "UTF-16 text": ("Grüezi".encode("utf-16"), FileType.TXT),
    "text with a stray NUL": (b"Hallo " * 50 + b"\x00", FileType.TXT),
    "text about PDF": (b"A PDF starts with %PDF-1.7.", FileType.TXT),
}
UNSUPPORTED_FILES = {
    "GIF": create_image("GIF"),
    "WebP": create_image("WEBP"),
    "ZIP": create_zip({"letter.txt": "Hallo"}),
    "Word 97": read_fixture("refused-word97.doc"),
    "HTML": b"<!DOCTYPE html><p>Hallo",
    "SVG": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "RTF": rb"{\rtf1 Hallo}",
    "executable": b"MZ\x90\x00\x03\x00",
}


@pytest.mark.parametrize("name", ACCEPTED_FILES)
def test_content_decides_type(name):
    content, expected = ACCEPTED_FILES[name]

    assert check_file(content, "misleading.gif") is expected


@pytest.mark.parametrize("name", UNSUPPORTED_FILES)
def test_unsupported_type_is_refused(name):
    with pytest.raises(InputRefusedError, match="not one of PDF, JPG"):
        check_file(UNSUPPORTED_FILES[name], "misleading.pdf")


def test_empty_file_is_refused():
    with pytest.raises(InputRefusedError, match="empty"):
        check_file(b"")


def test_file_of_50_megabytes_is_accepted():
    assert check_file(b"a" * 52_428_800) is FileType.TXT


def test_file_over_50_megabytes_is_refused():
    with pytest.raises(InputRefusedError, match="50 MB"):
        check_file(b"a" * 52_428_801)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("height", [10_001, 100_000])
def test_image_over_200_megapixels_is_refused_by_its_header(height):
    with pytest.raises(InputRefusedError, match="200 megapixels"):
        check_file(declare_png_size(20_000, height))


def test_office_file_over_unpacked_limit_is_refused_by_its_directory():
    archive = bytearray(create_zip({"word/document.xml": "<document/>"}))
    size_offset = archive.index(b"PK\x01\x02") + 24
    struct.pack_into("<I", archive, size_offset, limits.MAX_UNPACKED_BYTES + 1)

    with pytest.raises(InputRefusedError, match="500 MB"):
        check_file(bytes(archive))


def test_name_decides_type_of_encrypted_office_file():
    content = COMPOUND_FILE_SIGNATURE + "EncryptedPackage".encode("utf-16-le")

    assert check_file(content, "Budget.XLSX") is FileType.XLSX
