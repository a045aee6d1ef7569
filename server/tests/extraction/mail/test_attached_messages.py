from couvert.extraction.mail.message import parse_message
from tests.extraction.builders import create_message, create_zip


def create_forward(*messages, attachments=None):
    forward = create_message(attachments, subject="Drei Mails", body="Bitte ablegen")
    for message in messages:
        forward.add_attachment(message)
    return forward


def create_letter(name, attachments=None):
    sender = f"{name} AG <info@{name.lower()}.example>"
    return create_message(attachments, subject=f"Brief {name}", sender=sender, body=f"Text {name}")


def list_details(message):
    files = parse_message(bytes(message))
    return [(file.subject, file.stated_sender.name, file.body.text) for file in files]


def test_each_attached_message_has_its_own_subject_sender_and_body():
    message = create_forward(
        create_letter("Strom", {"a.txt": b"Rechnung"}),
        create_letter("Wasser"),
        create_letter("Gas"),
    )

    assert list_details(message) == [
        ("Brief Strom", "Strom AG", "Text Strom"),
        ("Brief Wasser", "Wasser AG", "Text Wasser"),
        ("Brief Gas", "Gas AG", "Text Gas"),
    ]


def test_attachment_has_the_details_of_the_innermost_message():
    message = create_forward(create_forward(create_letter("Strom", {"a.txt": b"Rechnung"})))

    assert list_details(message) == [("Brief Strom", "Strom AG", "Text Strom")]


def test_attachment_beside_an_attached_message_has_the_details_of_the_forward():
    message = create_forward(create_letter("Strom"), attachments={"a.txt": b"Notiz"})

    assert list_details(message) == [
        ("Drei Mails", "Anna Keller", "Bitte ablegen"),
        ("Brief Strom", "Strom AG", "Text Strom"),
    ]


def test_single_attached_message_also_keeps_the_text_that_forwards_it():
    message = create_forward(create_letter("Strom"))

    assert list_details(message) == [("Brief Strom", "Strom AG", "Bitte ablegen\n\nText Strom")]


def test_text_of_a_forward_is_the_cover_note_of_each_attached_message():
    files = parse_message(bytes(create_forward(create_letter("Strom"), create_letter("Gas"))))

    assert [file.cover_note for file in files] == ["Bitte ablegen", "Bitte ablegen"]


def test_attached_message_without_a_subject_gets_that_of_the_forward():
    message = create_forward(create_message({"a.txt": b"Rechnung"}, subject=""))

    assert parse_message(bytes(message))[0].subject == "Drei Mails"


def test_skipped_attachment_is_not_named_on_the_document_of_another_message():
    archive = create_zip({"a.txt": "a"})
    message = create_forward(
        create_letter("Strom", {"strom.zip": archive}),
        create_letter("Gas"),
        attachments={"alle.zip": archive},
    )

    files = parse_message(bytes(message))

    assert [[part.file_name for part in file.skipped] for file in files] == [
        ["strom.zip", "alle.zip"],
        ["alle.zip"],
    ]
