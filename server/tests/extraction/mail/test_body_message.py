from email.message import EmailMessage

import pytest

from couvert.extraction.mail.message import parse_message
from couvert.extraction.mail.senders import MailSender
from couvert.extraction.mail.unpacking import unpack_message
from tests.factories.incoming import create_message


def unpack_body_message(raw_message):
    return unpack_message(parse_message(raw_message)[0].body_message)


@pytest.mark.parametrize(
    ("body", "expected"),
    [("Total 318.40", True), ("Fr. 50", True), ("50.\u2013", True), ("Am 11.01.2027", False)],
)
def test_body_is_kept_only_if_it_states_an_amount(body, expected):
    [file] = parse_message(create_message({"AGB.txt": b"AGB"}, body=body))

    assert (file.body_message is not None) is expected


def test_body_message_has_the_subject_and_sender_but_no_attachment():
    sender = "Velo Tannrüti <laden@velo.example>"

    message = unpack_body_message(
        create_message({"AGB.txt": b"AGB"}, "Für März", sender, "Total 318.40")
    )

    assert (message.subject, message.sender, message.attachments) == (
        "Für März",
        MailSender("Velo Tannrüti", "laden@velo.example"),
        [],
    )


def test_body_message_keeps_the_html_and_its_image():
    original = EmailMessage()
    original.set_content('<b>Total 318.40</b><img src="cid:logo">', "html")
    original.add_related(b"GIF89a", "image", "gif", cid="<logo>")
    original.add_attachment(b"AGB", "text", "plain", filename="AGB.txt")

    message = unpack_body_message(bytes(original))

    assert message.bodies[0].html == '<b>Total 318.40</b><img src="cid:logo">'
    assert [image.content_id for image in message.attachments] == ["logo"]
