"""Draws a QR-bill as SVG: the Swiss QR code alone, or the receipt with the payment part."""

from dataclasses import dataclass
from decimal import Decimal
from xml.etree import ElementTree

from qrbill.bill import QRBill, mm
from svgwrite import Drawing

BILL_SIZE_MM = (210, 106)
RECEIPT_WIDTH_MM = 62
QR_CODE_SIZE_MM = 46
QUIET_ZONE_MM = 5


@dataclass(frozen=True)
class QrBillParty:
    name: str
    postal_code: str
    town: str
    street: str = ""
    building_number: str = ""
    country: str = "CH"


@dataclass(frozen=True)
class QrBillContent:
    """The payment that a QR-bill asks for. Without `amount`, the payer chooses it."""

    iban: str
    creditor: QrBillParty
    amount: Decimal | None = None
    currency: str = "CHF"
    reference: str | None = None
    message: str = ""
    billing_information: str = ""
    debtor: QrBillParty | None = None


def render_qr_code_svg(content: QrBillContent) -> str:
    """Return the code with its cross and quiet zone, as a square that fills its container."""
    bill = _create_bill(content, language="en")
    code = bill.qr_image()
    code_size, margin = mm(QR_CODE_SIZE_MM), mm(QUIET_ZONE_MM)
    image_size = mm(QR_CODE_SIZE_MM + 2 * QUIET_ZONE_MM)

    drawing = Drawing(viewBox=f"0 0 {image_size} {image_size}", debug=False)
    drawing.add(drawing.rect(size=(image_size, image_size), fill="white"))
    modules = drawing.add(drawing.path(d=code.path.get("d"), fill="black"))
    modules.translate(margin, margin)
    modules.scale(code_size / code.width)
    bill.draw_swiss_cross(drawing, drawing, (margin, margin), code_size)
    root = drawing.get_xml()
    # svgwrite declares this unused namespace, which the app's renderer takes for an attribute.
    del root.attrib["xmlns:ev"]
    return ElementTree.tostring(root, encoding="unicode")


def render_payment_part_svg(content: QrBillContent, language: str) -> str:
    """Return the receipt and the payment part in `language`: de, fr, it or en.

    The image is 210 mm wide and 106 mm high, of which the top millimetre holds the scissors.
    """
    width, height = BILL_SIZE_MM
    drawing = Drawing(
        size=(f"{width}mm", f"{height}mm"), viewBox=f"0 0 {mm(width)} {mm(height)}", debug=False
    )
    drawing.add(drawing.rect(size=("100%", "100%"), fill="white"))
    elements = _create_bill(content, language).draw_bill(drawing).elements
    # qrbill wraps no long word, so the receipt's text can reach the code. It precedes the lines.
    first_line_index = [element.elementname for element in elements].index("line")
    cover = drawing.rect(insert=(mm(RECEIPT_WIDTH_MM), 0), size=("100%", "100%"), fill="white")
    elements.insert(first_line_index, cover)
    svg: str = drawing.tostring()
    return svg


def _create_bill(content: QrBillContent, language: str) -> QRBill:
    return QRBill(
        account=content.iban,
        creditor=_to_address_arguments(content.creditor),
        debtor=_to_address_arguments(content.debtor) if content.debtor else None,
        amount=content.amount,
        currency=content.currency,
        reference_number=content.reference,
        additional_information=content.message,
        billing_information=content.billing_information,
        language=language,
    )


def _to_address_arguments(party: QrBillParty) -> dict[str, str]:
    """Return qrbill's arguments for `party`, truncated to the lengths that a QR-bill allows."""
    return {
        "name": party.name[:70],
        "street": party.street[:70],
        "house_num": party.building_number[:16],
        "pcode": party.postal_code[:16],
        "city": party.town[:35],
        "country": party.country,
    }
