from dataclasses import replace
from decimal import Decimal

import pypdfium2
import zxingcpp
from weasyprint import HTML

from couvert.swiss_payments.qr_bill_image import (
    QrBillContent,
    QrBillParty,
    render_payment_part_svg,
    render_qr_code_svg,
)

BILL = QrBillContent(
    iban="CH4431999123000889012",
    creditor=QrBillParty("Couvert AG", "8049", "Zürich"),
    reference="210000000003139471430009017",
)


def decode_payload_lines(svg):
    pdf = HTML(string=f'<div style="height: 110mm">{svg}</div>').write_pdf()
    image = pypdfium2.PdfDocument(pdf)[0].render(scale=2).to_pil()
    return [line for line in zxingcpp.read_barcode(image).text.splitlines() if line]


def test_qr_code_decodes_to_the_payment():
    assert decode_payload_lines(render_qr_code_svg(BILL)) == [
        *("SPC", "0200", "1", "CH4431999123000889012"),
        *("S", "Couvert AG", "8049", "Zürich", "CH"),
        *("CHF", "QRR", "210000000003139471430009017", "EPD"),
    ]


def test_payment_part_encodes_the_amount():
    svg = render_payment_part_svg(replace(BILL, amount=Decimal("119.00")), "de")

    assert "119.00" in decode_payload_lines(svg)


def test_payment_part_has_the_headings_of_its_language():
    assert "Section paiement" in render_payment_part_svg(BILL, "fr")


def test_name_is_truncated_to_70_characters():
    svg = render_payment_part_svg(replace(BILL, debtor=QrBillParty("N" * 90, "3000", "Bern")), "de")

    assert "N" * 70 in decode_payload_lines(svg)
