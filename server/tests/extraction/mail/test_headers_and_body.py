import pytest

from couvert.extraction.mail.message import parse_message
from couvert.extraction.mail.senders import MailSender, parse_sender
from tests.extraction.builders import create_html_message, create_message

UTILITY = "Energie Seetal <rechnung@seetal.example>"


def get_stated_sender(**fields):
    return parse_message(bytes(create_message(**fields)))[0].stated_sender


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ('"Keller, Anna" <Anna@Example.com>', MailSender("Keller, Anna", "anna@example.com")),
        ("anna@example.com (Anna)", MailSender("Anna", "anna@example.com")),
        ("anna@example.com (b@bank.example)", MailSender(None, "anna@example.com")),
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
def test_stated_sender_of_inline_forward_is_found(subject, body):
    sender = get_stated_sender(subject=subject, body=body)

    assert sender == MailSender("Energie Seetal", "rechnung@seetal.example")


def test_reply_keeps_its_own_sender():
    assert get_stated_sender(subject="AW: Strom", body=f"Von: {UTILITY}").name == "Anna Keller"


@pytest.mark.parametrize(
    "subject", ["Prämie".encode(), "Prämie".encode("latin-1"), b"=?iso-8859-1?q?Pr=E4mie?="]
)
def test_subject_is_decoded(subject):
    assert parse_message(b"Subject: " + subject + b"\r\n\r\nHallo")[0].subject == "Prämie"


@pytest.mark.parametrize("charset", [b"iso-8859-1", b"utf-8", b"x-unknown"])
def test_windows_1252_body_is_decoded_whatever_charset_is_declared(charset):
    content = b"Content-Type: text/plain; charset=%s\r\n\r\nGr\xfcsse, 20 \x80" % charset

    assert parse_message(content)[0].body.text == "Grüsse, 20 €"


@pytest.mark.parametrize(
    ("charset", "encoding"), [(b"iso-8859-15", "iso-8859-15"), (b"iso-8859-1", "utf-8")]
)
def test_body_in_another_encoding_is_decoded(charset, encoding):
    header = b"Content-Type: text/plain; charset=%s\r\n\r\n" % charset

    assert parse_message(header + "Grüsse, 20 €".encode(encoding))[0].body.text == "Grüsse, 20 €"


def test_empty_body_has_no_text():
    assert parse_message(b"Subject: Police\r\n\r\n")[0].body.text == ""


@pytest.mark.parametrize("content_type", [b"text/plain", b"multipart/mixed"])
def test_body_is_read_despite_malformed_parameters(content_type):
    content = b"Content-Type: %s; name*0*=a; name*=b\r\n\r\nHallo" % content_type

    assert parse_message(content)[0].body.text == "Hallo"


def test_html_body_becomes_lines_of_text():
    message = create_html_message("<p>Gr&uuml;ezi<br>Frau\nKeller</p><table><td>A<td>&lt;B&gt;")

    assert parse_message(bytes(message))[0].body.text == "Grüezi\nFrau Keller\n\nA <B>"


def test_alternative_bodies_count_once():
    message = create_message(body="Nur Text")
    message.add_alternative("<p>Mit Format</p>", subtype="html")

    assert parse_message(bytes(message))[0].body.text == "Mit Format"


def list_links(message):
    body = parse_message(bytes(message))[0].body
    return [(body.text[start:end], url) for start, end, url in body.links]


@pytest.mark.parametrize(
    ("content", "expected_label"),
    [
        ("hier", "hier"),
        (" <b>Jetzt</b>\n bestätigen ", "Jetzt bestätigen"),
        ("<table><tr><td>Bestätigen</td></tr></table>", "Bestätigen"),
        ('<img alt="Bestätigen" src="https://mail.example/button.png">', "Bestätigen"),
        ('<img src="https://mail.example/button.png">', "https://mail.example/?a=1&b=2"),
    ],
)
def test_html_link_keeps_its_address(content, expected_label):
    link = f'<a href="https://mail.example/?a=1&amp;b=2">{content}</a>'

    links = list_links(create_html_message(f"<p>Nicht hier, sondern</p>{link} klicken"))

    assert links == [(expected_label, "https://mail.example/?a=1&b=2")]


@pytest.mark.parametrize("url", ["javascript:run()", "couvert://invitation/a", "tel:0900", "/a"])
def test_html_link_that_is_not_http_is_only_text(url):
    assert list_links(create_html_message(f'<a href="{url}">hier</a>')) == []


def test_link_keeps_its_position_below_the_text_that_forwards_it():
    message = create_message(body="Zur Info")
    message.add_attachment(create_html_message('<a href="https://mail.example/">hier</a>'))

    assert list_links(message) == [("hier", "https://mail.example/")]
