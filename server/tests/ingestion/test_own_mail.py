"""Couvert's own e-mails, as forwarding rules and mail programs return them to a postbox."""

import re
import textwrap
from dataclasses import replace
from html import escape
from uuid import uuid4

import pytest

from couvert.core.file_storage import read_file, store_file
from couvert.core.mail import MailAction, MailAttachment, OutgoingMail
from couvert.core.mail_rendering import render_mail
from couvert.core.translations import Language
from couvert.ingestion.mail_intake import deliver_message
from tests.extraction.builders import create_html_message, create_image, create_message
from tests.factories.incoming import render_letter
from tests.support.documents import list_titles, receive_message
from tests.support.senders import get_mail_body

SECRET = "481516"
CODE_MAIL = OutgoingMail(
    "lena@example.ch", Language.DE, "Passwort zurücksetzen", ["Ihr Code", "Gültig"], code=SECRET
)
INVITATION_MAIL = replace(
    CODE_MAIL, code=None, action=MailAction("Öffnen", f"http://localhost/web/invitation/{SECRET}")
)
FORWARD_HEADER = "---------- Forwarded message ---------\nFrom: Couvert <no-reply@couvert.example>"
REPLY_HEADER = "Am 09.01.2027 schrieb Couvert <no-reply@couvert.example>:"
BILL_TEXT = "Rechnung\nBitte überweisen Sie CHF 120.00 auf CH93 0076 2011 6238 5295 7."

OUTLOOK_HEADER = "Von: {sender}\nGesendet: Samstag, 9. Januar 2027\nAn: Lena\nBetreff: {subject}"
OTHER_MESSAGE = """Anfang der weitergeleiteten Nachricht:

Von: Praxis Linde <praxis@linde.example>
Betreff: Termin

Ihr Termin ist am 12. Februar."""


def create_forward(body="Gesendet von meinem Telefon"):
    return create_message(subject="Fwd: Couvert", body=body)


def redirect_whole(message):
    message["Received"] = "from mx.example"
    return message


def redirect_without_custom_headers(message):
    del message["Couvert-Marker"]
    return message


def forward_as_attachment(message):
    forward = create_forward()
    forward.add_attachment(message)
    return forward


def forward_as_attachment_twice(message):
    return forward_as_attachment(forward_as_attachment(message))


def forward_as_binary_file(message):
    return create_message({"Mail.eml": bytes(message)})


def forward_as_utf16_text_file(message):
    return create_message({"Mail.txt": get_mail_body(message).encode("utf-16")})


def forward_as_html_file(message):
    return create_message({"Mail.html": get_mail_body(message, "html").encode()})


def forward_as_text(message, note="Zur Info"):
    return create_forward(f"{note}\n\n{FORWARD_HEADER}\n\n{get_mail_body(message)}")


def forward_as_html(message):
    forward = create_forward()
    quotation = f"<pre>{escape(FORWARD_HEADER)}</pre>{get_mail_body(message, 'html')}"
    html = "<p>Zur Info</p><img src='cid:logo'>" + re.sub(r"CVT\w{9}", r"\g<0><wbr>", quotation)
    forward.set_content(html, subtype="html")
    forward.add_related(create_image(size=(600, 200)), "image", "png", cid="<logo>")
    return forward


def quote_rewrapped_without_signature(message):
    text = get_mail_body(message).partition("\n-- \n")[0]
    quotation = textwrap.fill(text, 20, initial_indent="> > ", subsequent_indent="> > ")
    return create_forward(f"Zur Info\n\n{REPLY_HEADER}\n{quotation}")


def forward_by_two_outlook_rules(message):
    inner_header = OUTLOOK_HEADER.format(sender=message["From"], subject=message["Subject"])
    outer_header = OUTLOOK_HEADER.format(sender="lena@example.ch", subject="WG: Passwort")
    return create_forward(f"{outer_header}\n\n{inner_header}\n\n{get_mail_body(message)}")


def forward_as_text_twice(message):
    header = "-------- Forwarded Message --------\nSubject: Fwd: Couvert\nFrom: lena@example.ch"
    return create_forward(f"{header}\n\n{get_mail_body(forward_as_text(message))}")


def forward_as_attachment_with_its_headers_as_text(message):
    forward = create_forward(f"{FORWARD_HEADER}\nSubject: {message['Subject']}")
    forward.add_attachment(message)
    return forward


def forward_with_a_wrapped_from_line(message):
    header = "Subject: Passwort\nFrom: Couvert\n<no-reply@couvert.example>"
    return create_forward(f"{header}\n\n{get_mail_body(message)}")


def paste_without_header(message):
    return create_forward(get_mail_body(message))


def bounce_with_headers_only(message):
    headers = message.as_string().partition("\n\n")[0]
    bounce = create_message({"details.txt": b"550 Mailbox full"}, sender="mailer-daemon@example.ch")
    bounce.add_attachment(headers, subtype="rfc822-headers")
    bounce.set_type("multipart/report")
    return bounce


def bounce_with_truncated_source(message):
    source = message.as_string()
    return create_forward(f"Delivery failed.\n\n{source[: source.index(SECRET) + len(SECRET)]}")


INLINE_RETURNS = [forward_as_text, forward_as_html, quote_rewrapped_without_signature]
RETURNS = [
    *INLINE_RETURNS,
    redirect_whole,
    redirect_without_custom_headers,
    forward_as_attachment,
    forward_as_attachment_twice,
    forward_as_binary_file,
    forward_as_utf16_text_file,
    forward_as_html_file,
    forward_by_two_outlook_rules,
    forward_as_text_twice,
    forward_as_attachment_with_its_headers_as_text,
    forward_with_a_wrapped_from_line,
    paste_without_header,
    bounce_with_truncated_source,
]


def render_own_mail(mail=CODE_MAIL):
    return render_mail(mail, uuid4())


def contains_secret(document):
    values = [document.mail_body, document.mail_links, document.mail_cover_note]
    return SECRET in repr([*values, read_file(document.file_key)])


@pytest.mark.parametrize("return_message", [*RETURNS, bounce_with_headers_only])
def test_returned_mail_creates_nothing(account, return_message):
    assert deliver_message(account.id, bytes(return_message(render_own_mail()))) == []


@pytest.mark.parametrize("mail", [CODE_MAIL, INVITATION_MAIL], ids=["code", "invitation"])
@pytest.mark.parametrize("return_message", RETURNS)
def test_attachment_beside_returned_mail_arrives_without_its_secret(account, return_message, mail):
    message = return_message(render_own_mail(mail))
    message.add_attachment("Mietvertrag", filename="Vertrag.txt")

    [document] = deliver_message(account.id, bytes(message))

    assert (document.file_name, contains_secret(document)) == ("Vertrag.txt", False)


@pytest.mark.parametrize("return_message", INLINE_RETURNS)
def test_attachment_keeps_the_text_above_the_quotation(account, return_message):
    message = return_message(render_own_mail())
    message.add_attachment("Mietvertrag", filename="Vertrag.txt")

    assert receive_message(account, bytes(message)).mail_body == "Zur Info"


def test_message_attached_beside_returned_mail_is_stored_alone(account):
    message = forward_as_attachment(render_own_mail())
    message.add_attachment(create_message(subject="Termin"))

    [document] = deliver_message(account.id, bytes(message))

    assert (document.title, contains_secret(document)) == ("Termin", False)


def test_bill_above_the_quotation_is_stored_alone(account):
    document = receive_message(account, bytes(forward_as_text(render_own_mail(), BILL_TEXT)))

    assert read_file(document.file_key).decode() == BILL_TEXT


@pytest.mark.parametrize("template", ["{other}\n\n{own}", "{own}\n\n{other}"])
@pytest.mark.parametrize("mail", [CODE_MAIL, INVITATION_MAIL], ids=["code", "invitation"])
def test_message_forwarded_inline_beside_returned_mail_is_stored_alone(account, template, mail):
    quotation = f"{FORWARD_HEADER}\n\n{get_mail_body(render_own_mail(mail))}"
    message = create_forward(template.format(own=quotation, other=OTHER_MESSAGE))

    [document] = deliver_message(account.id, bytes(message))

    assert (document.mail_body, contains_secret(document)) == (OTHER_MESSAGE, False)


def test_message_below_a_returned_invitation_keeps_only_its_own_links(account):
    invitation = get_mail_body(render_own_mail(INVITATION_MAIL), "html")
    other_message = escape(OTHER_MESSAGE).replace("\n", "<br>")
    html = f"{invitation}<p>{other_message} <a href='https://linde.example/'>Absagen</a></p>"

    [document] = deliver_message(account.id, bytes(create_html_message(html)))

    [(start, end, url)] = document.mail_links
    assert (document.mail_body[start:end], url) == ("Absagen", "https://linde.example/")


@pytest.mark.parametrize("subject", ["AW: WG: Einladung", "Fwd: Re: Einladung"])
def test_reply_that_quotes_own_mail_is_stored_without_the_quotation(account, subject):
    message = quote_rewrapped_without_signature(render_own_mail())
    message.replace_header("Subject", subject)

    [document] = deliver_message(account.id, bytes(message))

    assert read_file(document.file_key) == b"Zur Info"


def test_returned_new_mail_notification_starts_no_loop(account, client, mail_sender):
    receive_message(account, bytes(create_message(subject="Police")))
    [notification] = mail_sender.messages

    deliver_message(account.id, bytes(notification))

    assert list_titles(client) == ["Police"]


def test_document_forwarded_from_couvert_arrives_with_its_message(account):
    attachment = MailAttachment(store_file(account.id, render_letter()), "a.pdf", "application/pdf")
    mail = replace(CODE_MAIL, code=None, quotation="Bitte prüfen", attachment=attachment)

    [document] = deliver_message(account.id, bytes(render_own_mail(mail)))

    assert (document.file_name, "Bitte prüfen" in document.mail_body) == ("a.pdf", True)


def test_automatic_mail_of_a_biller_arrives(account):
    message = create_message(sender="no-reply@aarlicht.example")
    message["Auto-Submitted"] = "auto-generated"

    assert len(deliver_message(account.id, bytes(message))) == 1


def test_marker_without_the_keyed_hash_discards_nothing(account):
    message = create_message(sender="no-reply@couvert.example", body=f"CVT{'0' * 24}")
    message["Couvert-Marker"] = f"CVT{'0' * 24}"

    assert len(deliver_message(account.id, bytes(message))) == 1


def test_spam_filter_preview_of_an_attached_code_is_not_stored(account):
    wrapper = create_message(
        {"Brief.pdf": render_letter()}, body=f"Possible spam\nPreview: {SECRET}"
    )
    wrapper.add_attachment(render_mail(CODE_MAIL, uuid4()))

    assert receive_message(account, bytes(wrapper)).mail_body == "Possible spam"
