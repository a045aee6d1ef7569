import json

import pytest

from benchmarks.extraction_samples import create_bill_pdf
from couvert.extraction.__main__ import main
from tests.extraction.builders import create_message, read_fixture
from tests.factories import incoming

LETTER = b"Stiftung Bergwiesen\n\nDatum: 08.01.2027\n\nSpendenbescheinigung 2026"


@pytest.fixture
def run_command(tmp_path, capsys):
    def run_on_file(file_name, content, *options):
        (tmp_path / file_name).write_bytes(content)
        main([*options, str(tmp_path / file_name)])
        return json.loads(capsys.readouterr().out)

    return run_on_file


def test_bill_is_printed_with_its_invoice(run_command):
    (invoice,) = run_command("bill.pdf", create_bill_pdf())["documents"][0]["invoices"]

    assert invoice.items() >= {
        ("creditorName", "Sanitär Brunner AG"),
        ("iban", "CH4431999123000889012"),
        ("reference", "210000000003139471430009017"),
        ("amount", "1949.75"),
        ("currency", "CHF"),
        ("dueDate", "2027-02-08"),
        ("extractionConfidence", 1.0),
    }
    assert invoice["fieldsToCheck"] == []


def test_invoice_is_printed_with_the_creditor_address(run_command):
    (invoice,) = run_command("bill.pdf", create_bill_pdf())["documents"][0]["invoices"]

    assert invoice["creditorAddress"] == {
        "street": "Aarestrasse",
        "buildingNumber": "14",
        "postalCode": "3011",
        "town": "Bern",
        "country": "CH",
    }


def test_message_is_printed_with_a_document_per_attachment(run_command):
    result = run_command("mail.EML", bytes(create_message({"a.txt": b"Eins", "b.txt": b"Zwei"})))

    assert [document["text"] for document in result["documents"]] == ["Eins", "Zwei"]


@pytest.mark.parametrize(
    ("render_attachment", "expected"),
    [(incoming.render_letter, [[], ["318.40"]]), (incoming.render_bill, [["248.65"]])],
)
def test_bill_in_the_body_is_printed_unless_one_is_attached(
    run_command, render_attachment, expected
):
    message = incoming.create_message({"a.pdf": render_attachment()}, body=incoming.BILL_TEXT)

    documents = run_command("mail.eml", message)["documents"]

    assert [[bill["amount"] for bill in item["invoices"]] for item in documents] == expected


def test_refused_file_is_printed_with_its_error(run_command):
    result = run_command("empty.pdf", b"")

    assert (result["accepted"], result["error"]) == (False, "The file is empty")


def test_unreadable_file_is_printed_with_its_cause(run_command):
    result = run_command("locked.pdf", read_fixture("pdf-user-password.pdf"))

    assert result["documents"][0]["failure"] == "password_protected"


def test_missing_file_is_named(capsys):
    with pytest.raises(SystemExit):
        main(["missing.pdf"])

    assert "not a file: missing.pdf" in capsys.readouterr().err


def test_letter_is_printed_with_its_details(run_command):
    (document,) = run_command("letter.txt", LETTER)["documents"]

    assert document.items() >= {
        ("senderName", "Stiftung Bergwiesen"),
        ("title", "Spendenbescheinigung 2026"),
        ("documentDate", "2027-01-08"),
        ("category", "certificate"),
        ("taxYear", 2026),
        ("deadline", None),
    }


def test_explain_prints_the_origin_of_a_value(run_command):
    (document,) = run_command("letter.txt", LETTER, "--explain")["documents"]

    assert document["origins"]["documentDate"] == {
        "page": 1,
        "box": pytest.approx([0.15, 0.09, 0.24, 0.1], abs=0.01),
        "rule": "find_labelled_dates",
        "phrases": ["de/dating.issue_labels: Datum"],
    }


@pytest.mark.parametrize(
    ("text", "reason", "phrases"),
    [
        (
            "Quittung\n\nTotal  CHF 80.00",
            "settled: title_or_stamp",
            ["de/titles.settled: *quittung"],
        ),
        (
            "Kostenvoranschlag\n\nTotal  CHF 80.00",
            "the title of another kind of document",
            ["de/titles.other: *voranschlag"],
        ),
        ("Guten Tag", "neither a bill's title nor an amount", None),
    ],
)
def test_explain_prints_why_a_document_is_not_a_bill(run_command, text, reason, phrases):
    content = f"{text}\n\nIBAN CH93 0076 2011 6238 5295 7".encode()

    (document,) = run_command("letter.txt", content, "--explain")["documents"]

    assert (document["notABill"]["reason"], document["notABill"].get("phrases")) == (
        reason,
        phrases,
    )
