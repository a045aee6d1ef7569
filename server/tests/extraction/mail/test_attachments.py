import base64

import pytest

from couvert.extraction.errors import RefusalReason
from couvert.extraction.file_types import FileType
from couvert.extraction.mail.message import SkippedAttachment, parse_message
from couvert.extraction.pipeline import extract_document
from tests.extraction.builders import (
    create_image,
    create_message,
    create_zip,
    read_fixture,
)

PDF = read_fixture("pdf-filled-form.pdf")


def get_file_types(message):
    return [file.file_type for file in parse_message(bytes(message))]


def test_attachments_are_typed_by_content_in_order():
    message = create_message({"a.jpg": PDF, "b.pdf": create_image()})

    assert get_file_types(message) == [FileType.PDF, FileType.PNG]


def test_attachment_is_kept_byte_for_byte():
    assert parse_message(bytes(create_message({"a.pdf": PDF})))[0].content == PDF


@pytest.mark.parametrize(
    ("content", "reason"),
    [
        pytest.param(create_zip({"a.txt": "a"}), RefusalReason.UNSUPPORTED_TYPE, id="ZIP"),
        pytest.param(b"\x78\x9f\x3e\x22\x00", RefusalReason.UNSUPPORTED_TYPE, id="damaged TNEF"),
        pytest.param(b"", RefusalReason.EMPTY_FILE, id="empty"),
    ],
)
def test_refused_attachment_is_named(content, reason):
    message = create_message({"a.pdf": PDF, "Beilage": content})

    assert parse_message(bytes(message))[0].skipped == (SkippedAttachment("Beilage", reason),)


def test_message_without_supported_attachment_is_the_document():
    content = bytes(create_message({"a.gif": create_image("GIF")}))

    (file,) = parse_message(content)

    assert (file.file_type, file.content) == (FileType.EML, content)


@pytest.mark.parametrize(
    "name",
    ["apple-mail-inline-pdf", "smime-detached-signature", "smime-opaque-signature", "winmail-dat"],
)
def test_container_yields_only_its_pdf(name):
    files = parse_message(read_fixture(f"{name}.eml"))

    assert [(file.file_type, file.skipped) for file in files] == [(FileType.PDF, ())]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("filename-rfc2231.eml", "Prämienübersicht für Zürich 2027.pdf"),
        ("filename-rfc2047-uppercase.eml", "Relevé de décembre 2026.PDF"),
        ("winmail-dat.eml", "Bericht November 2026.pdf"),
    ],
)
def test_file_name_is_decoded(name, expected):
    assert parse_message(read_fixture(name))[0].file_name == expected


def test_file_name_loses_its_directory():
    message = create_message({"../../Police.pdf": PDF})

    assert parse_message(bytes(message))[0].file_name == "Police.pdf"


def test_attached_message_is_unpacked():
    message = create_message()
    message.add_attachment(create_message({"a.pdf": PDF}))

    assert get_file_types(message) == [FileType.PDF]


def test_message_attached_as_binary_file_is_unpacked():
    message = create_message({"Rechnung.eml": bytes(create_message({"a.pdf": PDF}))})

    assert get_file_types(message) == [FileType.PDF]


def test_base64_encoded_message_part_is_unpacked():
    headers = b"Content-Type: message/rfc822\nContent-Transfer-Encoding: base64\n\n"
    content = base64.encodebytes(bytes(create_message({"a.pdf": PDF})))

    assert get_file_types(headers + content) == [FileType.PDF]


@pytest.mark.parametrize("declared_type", [b"text/plain", b"text/calendar"])
def test_unnamed_pdf_with_wrong_declared_type_is_a_document(declared_type):
    headers = b"Content-Type: %s\nContent-Transfer-Encoding: base64\n\n" % declared_type

    assert get_file_types(headers + base64.encodebytes(PDF)) == [FileType.PDF]


@pytest.mark.parametrize(
    "content", [b"BEGIN:VCALENDAR\n", b"BEGIN:VCARD\n", b"-----BEGIN PGP SIGNATURE-----\n"]
)
def test_calendar_vcard_and_signature_are_ignored(content):
    files = parse_message(bytes(create_message({"a.pdf": PDF, "extra": content})))

    assert [(file.file_name, file.skipped) for file in files] == [("a.pdf", ())]


def test_pdf_under_the_name_of_a_body_fragment_is_a_document():
    message = create_message()
    message.add_attachment(PDF, "text", "plain", filename="ATT00001.txt")

    assert get_file_types(message) == [FileType.PDF]


def test_text_file_that_starts_like_a_message_is_a_document():
    message = create_message({"Note.txt": b"Received: 4 January\nAmount: CHF 50\n\n"})

    assert get_file_types(message) == [FileType.TXT]


def test_attached_message_without_attachment_is_a_document_beside_others():
    message = create_message()
    message.add_attachment(create_message({"a.pdf": PDF}))
    message.add_attachment(create_message(sender="Café Sud <sud@example.com>", body="Prämie"))

    _, file = parse_message(bytes(message))

    assert extract_document(file.content, file.file_type).text.splitlines() == [
        "Unterlagen",
        "Café Sud · sud@example.com",
        "Prämie",
    ]


def test_single_attached_message_is_one_document_with_its_forward():
    message = create_message()
    message.add_attachment(create_message())
    content = bytes(message)

    assert [file.content for file in parse_message(content)] == [content]
