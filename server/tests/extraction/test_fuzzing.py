"""Mutated input gives a result or a declared error, never another exception."""

from contextlib import suppress
from io import BytesIO
from zipfile import ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from couvert.extraction.bills.text_slip import guess_slip
from couvert.extraction.errors import InputRefusedError, UnreadableFileError
from couvert.extraction.file_types import FileType
from couvert.extraction.mail.message import parse_message
from couvert.extraction.mail.mime import parse_mime
from couvert.extraction.pipeline import extract_document
from tests.extraction import builders

# Rendering takes up to a tenth of a second an example.
rendering_settings = settings(max_examples=settings.default.max_examples // 5)

FILES = {
    "PDF": builders.read_fixture("pdf-filled-form.pdf"),
    "TXT": "Grüezi\r\n\tmitenand".encode("utf-16"),
    "XLSX": builders.create_xlsx(["Miete", 1890.5]),
    **{name: builders.create_image(name) for name in ("JPEG", "PNG", "TIFF", "HEIF")},
}
OFFICE_PARTS = {
    "word/document.xml": builders.create_docx(),
    "xl/worksheets/sheet1.xml": FILES["XLSX"],
}
MAIL_TOKENS = [
    *(b"\r\n", b"\r\n\r\n", b"--", b'"', b";", b"*", b"\x00", b"\xff", b"=?utf-7?q?+2AA-?="),
    *(
        b"; charset=idna",
        b"; charset*=a'b'%00",
        b"; name*0*=utf-16''%D8; name*=a",
        b"; boundary*0*=",
    ),
    b"\r\nContent-Type: message/rfc822\r\n",
    b"\r\nContent-Type: multipart/alternative\r\n",
    b"\r\nContent-Transfer-Encoding: base64\r\n",
]
BILL_TOKENS = [
    *("Rechnung", "Mahnung", "Total", "CHF", "1'200.50", "-", "0", "999999999", "31.02.2027"),
    *("Datum", "04.01.2027", "29 février", "Ende Mai", "zahlbar bis", "innert 999 Tagen", "Skonto"),
    *("CH93 0076 2011 6238 5295 7", "RF18", "Konto / Zahlbar an", "Kontoinhaber", "8004 Zürich"),
    *(",", ".", ":", "  ", "\n", "\n", "\t", "\u00a8", "\ufb01", "\u00b2"),
]
HTML_TOKENS = [
    *("<table>", "<tr>", "<td colspan=0>", "<td rowspan=9 width=-1>", "</table>", "<li>", "<pre>"),
    *("<img src='cid:image'>", "<img src='data:,x'>", "<a href='http://['>", "<ruby>", "<col>"),
    *("<p style='font-size:0;margin:-9in'>", "<b style='font-size:calc(1px / 0)'>", "Text", "&#0;"),
]


@st.composite
def mutate_bytes(draw, content, tokens=(b"\x00", b"\xff\xff")):
    mutated = bytearray(content)
    for _ in range(draw(st.integers(1, 4))):
        index = draw(st.integers(0, len(mutated)))
        replacement = draw(st.binary(max_size=4) | st.sampled_from(tokens))
        mutated[index : index + draw(st.sampled_from([len(replacement), 0, 40]))] = replacement
    return bytes(mutated)


def assert_read_or_refused(content):
    with suppress(InputRefusedError, UnreadableFileError):
        assert builders.extract_file(content).thumbnail.startswith(b"\xff\xd8")


@pytest.mark.parametrize("name", FILES)
@rendering_settings
@given(data=st.data())
def test_mutated_file_is_read_or_refused(name, data):
    assert_read_or_refused(data.draw(mutate_bytes(FILES[name])))


@pytest.mark.parametrize("part_name", OFFICE_PARTS)
@rendering_settings
@given(data=st.data())
def test_office_file_with_mutated_part_is_read_or_refused(part_name, data):
    archive = ZipFile(BytesIO(OFFICE_PARTS[part_name]))
    entries = {name: archive.read(name) for name in archive.namelist()}
    entries[part_name] = data.draw(mutate_bytes(entries[part_name], [b"9", b"x", b"-"]))

    assert_read_or_refused(builders.create_zip(entries))


@pytest.mark.parametrize("name", ["apple-mail-inline-pdf.eml", "filename-rfc2231.eml"])
@given(data=st.data())
def test_mutated_message_gives_a_document_and_storable_text(name, data):
    file, *_ = parse_message(
        data.draw(mutate_bytes(builders.read_fixture(name)[:1500], MAIL_TOKENS))
    )

    assert b"\x00" not in (file.subject + file.body.text + file.file_name).encode()


@given(mutate_bytes(bytes(builders.create_html_message("Prämie", b"GIF89a")), MAIL_TOKENS))
def test_mutated_attached_message_gives_a_document(content):
    part = b"--part\r\nContent-Type: message/rfc822\r\n\r\n" + content + b"\r\n"
    header = b"Content-Type: multipart/mixed; boundary=part\r\n\r\n"

    assert parse_message(header + 2 * part)


@pytest.mark.parametrize("name", ["winmail-dat.eml", "smime-opaque-signature.eml"])
@given(data=st.data())
def test_message_with_mutated_container_gives_a_document(name, data):
    *_, part = parse_mime(builders.read_fixture(name), level=0).walk()
    container = data.draw(mutate_bytes(part.decode_content()))

    assert parse_message(bytes(builders.create_message({"container": container})))


@rendering_settings
@given(st.lists(st.sampled_from(HTML_TOKENS), max_size=20))
def test_any_html_body_is_rendered(tokens):
    message = builders.create_html_message("".join(tokens), builders.create_image())

    assert "Unterlagen" in extract_document(bytes(message), FileType.EML).text


@given(st.lists(st.sampled_from(BILL_TOKENS) | st.text(max_size=3), min_size=10, max_size=60))
def test_text_never_gives_a_confident_slip(tokens):
    text = " ".join(tokens)

    slips = [guess_slip(text), *builders.read_slips(builders.create_page(text))]

    assert max(slip.confidence for slip in slips) < 0.8
