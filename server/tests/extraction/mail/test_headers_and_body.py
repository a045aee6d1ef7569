import pytest

from couvert.extraction.mail.message import parse_message
from couvert.extraction.mail.senders import MailSender, parse_sender
from tests.extraction.builders import create_html_message, create_message

UTILITY = "Energie Seetal <rechnung@seetal.example>"


def get_original_sender(**fields):
    return parse_message(bytes(create_message(**fields))).files[0].original_sender


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ('"Keller, Anna" <Anna@Example.com>', MailSender("Keller, Anna", "anna@example.com")),
        ("anna@example.com (Anna)", MailSender("Anna", "anna@example.com")),
        ("Anna [mailto:anna@example.com]", MailSender("Anna", "anna@example.com")),
        ("anna@example.com", MailSender(None, "anna@example.com")),
        ("<>", None),
    ],
)
def test_sender_is_parsed(value, expected):
    assert parse_sender(value) == expected


@pytest.mark.parametrize(
    ("subject", "body"),
    [
        ("Strom", f"---------- Forwarded message ---------\nFrom: {UTILITY}\nSubject: Strom"),
        ("WG: Strom", f"Zur Info\n\n*Von:* {UTILITY}\n*Betreff:* Strom"),
        ("TR: Strom", f"De\u00a0: {UTILITY}\nObjet : Strom"),
        ("I: Strom", f"> Da: {UTILITY}\n> Oggetto: Strom"),
        ("Fwd: WG: Strom", f"From: b@example.com\nSubject: WG: Strom\n\nVon: {UTILITY}"),
        ("Fwd: AW: Strom", f"From: {UTILITY}\nSubject: AW: Strom\n\nVon: b@example.com"),
    ],
)
def test_original_sender_of_inline_forward_is_found(subject, body):
    sender = get_original_sender(subject=subject, body=body)

    assert sender == MailSender("Energie Seetal", "rechnung@seetal.example")


def test_reply_keeps_its_own_sender():
    assert get_original_sender(subject="AW: Strom", body=f"Von: {UTILITY}").name == "Anna Keller"


def test_each_attached_message_gives_its_sender_to_its_files():
    message = create_message()
    for sender in (UTILITY, "Praxis Kessler <info@kessler.example>"):
        message.add_attachment(create_message({"a.txt": b"Brief"}, sender=sender))

    files = parse_message(bytes(message)).files

    assert [file.original_sender.name for file in files] == ["Energie Seetal", "Praxis Kessler"]


@pytest.mark.parametrize(
    "subject", ["Prämie".encode(), "Prämie".encode("latin-1"), b"=?iso-8859-1?q?Pr=E4mie?="]
)
def test_subject_is_decoded(subject):
    assert parse_message(b"Subject: " + subject + b"\r\n\r\nHallo").subject == "Prämie"


@pytest.mark.parametrize("charset", [b"iso-8859-1", b"utf-8", b"x-unknown"])
def test_windows_1252_body_is_decoded_whatever_charset_is_declared(charset):
    content = b"Content-Type: text/plain; charset=%s\r\n\r\nGr\xfcsse, 20 \x80" % charset

    assert parse_message(content).body_text == "Grüsse, 20 €"


@pytest.mark.parametrize(
    ("charset", "encoding"), [(b"iso-8859-15", "iso-8859-15"), (b"iso-8859-1", "utf-8")]
)
def test_body_in_another_encoding_is_decoded(charset, encoding):
    header = b"Content-Type: text/plain; charset=%s\r\n\r\n" % charset

    assert parse_message(header + "Grüsse, 20 €".encode(encoding)).body_text == "Grüsse, 20 €"


def test_empty_body_has_no_text():
    assert parse_message(b"Subject: Police\r\n\r\n").body_text == ""


@pytest.mark.parametrize("content_type", [b"text/plain", b"multipart/mixed"])
def test_body_is_read_despite_malformed_parameters(content_type):
    content = b"Content-Type: %s; name*0*=a; name*=b\r\n\r\nHallo" % content_type

    assert parse_message(content).body_text == "Hallo"


def test_html_body_becomes_lines_of_text():
    message = create_html_message("<p>Gr&uuml;ezi<br>Frau\nKeller</p><table><td>A<td>&lt;B&gt;")

    assert parse_message(bytes(message)).body_text == "Grüezi\nFrau Keller\n\nA <B>"


def test_alternative_bodies_count_once():
    message = create_message(body="Nur Text")
    message.add_alternative("<p>Mit Format</p>", subtype="html")

    assert parse_message(bytes(message)).body_text == "Mit Format"
