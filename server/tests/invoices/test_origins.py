"""The origins of the fields to check, after "This is an invoice" and after a page edit."""

from uuid import UUID

import pytest

from couvert.core.database import db
from couvert.documents.queries import get_document
from dev.letters.pdf_files import join_pdfs
from tests.factories.incoming import render_letter
from tests.factories.payments import REGULAR_IBAN
from tests.pages.helpers import edit_and_read, upload_and_read

OFFER = render_letter(f"<h1>Offerte</h1><p>Total CHF 80.00<p>IBAN {REGULAR_IBAN}")
BILL = render_letter(f"<h1>Rechnung</h1><p>Rechnungsbetrag CHF 248.65<p>IBAN {REGULAR_IBAN}")


def declare_invoice(client, document_id):
    client.post(f"/documents/{document_id}/invoices")


def get_origins(client, document_id):
    [invoice] = client.get(f"/documents/{document_id}/invoices").json["items"]
    origins = client.get(f"/invoices/{invoice['id']}").json["originsToCheck"]
    return {origin["field"]: origin for origin in origins}


@pytest.fixture
def declared_document_id(owner_client):
    document_id = upload_and_read(owner_client, join_pdfs(render_letter(), OFFER))
    assert owner_client.get(f"/documents/{document_id}/invoices").json["items"] == []
    declare_invoice(owner_client, document_id)
    return document_id


def test_declared_invoice_has_the_origins_of_its_values(owner_client, declared_document_id):
    origins = get_origins(owner_client, declared_document_id)

    assert (origins["iban"]["pageNumber"], origins["amount"]["pageNumber"]) == (2, 2)


def test_declared_invoice_moves_with_the_page_of_its_iban(owner_client, declared_document_id):
    part_ids = edit_and_read(owner_client, declared_document_id, splitAfterPages=[1])

    assert get_origins(owner_client, part_ids[1])["iban"]["pageNumber"] == 1


def test_declared_value_that_the_text_layer_lacks_has_no_origin(account, owner_client):
    document_id = upload_and_read(owner_client, OFFER)
    get_document(
        account.id, UUID(document_id)
    ).text_content = f"Total CHF 90.00\nIBAN {REGULAR_IBAN}"
    db.session.commit()

    declare_invoice(owner_client, document_id)

    assert "amount" not in get_origins(owner_client, document_id)


def test_origin_follows_a_split(owner_client):
    document_id = upload_and_read(owner_client, join_pdfs(render_letter(), BILL))
    origin = get_origins(owner_client, document_id)["amount"]

    part_ids = edit_and_read(owner_client, document_id, splitAfterPages=[1])

    assert get_origins(owner_client, part_ids[1])["amount"] == origin | {"pageNumber": 1}


def test_origin_follows_a_rotation(owner_client):
    document_id = upload_and_read(owner_client, BILL)
    box = get_origins(owner_client, document_id)["amount"]["box"]

    edit_and_read(owner_client, document_id, rotations=[180])

    rotated_box = get_origins(owner_client, document_id)["amount"]["box"]
    assert (rotated_box["left"], rotated_box["top"]) == pytest.approx(
        (1 - box["right"], 1 - box["bottom"]), abs=0.001
    )
