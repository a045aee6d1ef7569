"""Writes a payment file: pain.001.001.09 under the Swiss Payment Standards 2025."""

from collections.abc import Sequence
from datetime import datetime

from lxml import etree
from lxml.builder import ElementMaker

from couvert.swiss_payments.address import Party
from couvert.swiss_payments.character_set import transliterate_text
from couvert.swiss_payments.credit_transfer import (
    CreditTransfer,
    InvalidTransferError,
    is_complete_address,
    validate_identifier,
    validate_transfer,
)
from couvert.swiss_payments.iban import is_qr_iban, is_swiss_iban, is_valid_iban
from couvert.swiss_payments.references import ReferenceType

NAMESPACE = "urn:iso:std:iso:20022:tech:xsd:pain.001.001.09"
# Version 2.2 of SIX's implementation guidelines for credit transfers.
GUIDELINE_VERSION = "0202"
# The limit of SEPA and of a QR-bill.
MAX_NAME_LENGTH = 70
MAX_MESSAGE_LENGTH = 140

E = ElementMaker(namespace=NAMESPACE, nsmap={None: NAMESPACE})
Element = etree._Element


def build_pain001(
    *,
    message_id: str,
    created_at: datetime,
    debtor_name: str,
    debtor_iban: str,
    transfers: Sequence[CreditTransfer],
) -> bytes:
    """Return the file that pays `transfers` from `debtor_iban`, with one `PmtInf` for each.

    Texts are transliterated, and then truncated to their element's maximum length.

    Raises:
        InvalidTransferError: If an argument violates a business rule.
    """
    validate_identifier("message_id", message_id)
    if not is_valid_iban(debtor_iban) or not is_swiss_iban(debtor_iban) or is_qr_iban(debtor_iban):
        raise InvalidTransferError("debtor_iban must be a CH or LI IBAN, and not a QR-IBAN")
    if not transliterate_text(debtor_name):
        raise InvalidTransferError("debtor_name has no allowed character")
    if not transfers or len({transfer.id for transfer in transfers}) < len(transfers):
        raise InvalidTransferError("transfers must be non-empty and have distinct ids")
    for transfer in transfers:
        validate_transfer(transfer)

    header = E.GrpHdr(
        E.MsgId(message_id),
        E.CreDtTm(created_at.isoformat(timespec="seconds")),
        E.NbOfTxs(str(len(transfers))),
        E.CtrlSum(f"{sum(transfer.amount for transfer in transfers):.2f}"),
        E.InitgPty(
            *_build_text("Nm", debtor_name, MAX_NAME_LENGTH),
            E.CtctDtls(
                E.Othr(E.ChanlTp("NAME"), E.Id("Couvert")),
                E.Othr(E.ChanlTp("SPSV"), E.Id(GUIDELINE_VERSION)),
            ),
        ),
    )
    payments = [_build_payment(transfer, debtor_name, debtor_iban) for transfer in transfers]
    # No indentation: SEPA limits `Strd` to 140 characters, including tags and whitespace.
    document = E.Document(E.CstmrCdtTrfInitn(header, *payments))
    return etree.tostring(document, encoding="UTF-8", xml_declaration=True)


def _build_payment(transfer: CreditTransfer, debtor_name: str, debtor_iban: str) -> Element:
    institution = E.ClrSysMmbId(E.ClrSysId(E.Cd("CHBCC")), E.MmbId(debtor_iban[4:9]))
    payment: Element = E.PmtInf(
        E.PmtInfId(transfer.id),
        E.PmtMtd("TRF"),
        # With the advice code SIA, this asks for a booking of its own that repeats the ids.
        E.BtchBookg("false"),
        *([E.PmtTpInf(E.SvcLvl(E.Cd("SEPA")))] if transfer.is_sepa else []),
        E.ReqdExctnDt(E.Dt(transfer.execution_date.isoformat())),
        E.Dbtr(*_build_text("Nm", debtor_name, MAX_NAME_LENGTH)),
        E.DbtrAcct(E.Id(E.IBAN(debtor_iban)), E.Tp(E.Prtry("SIA"))),
        E.DbtrAgt(E.FinInstnId(institution)),
        *([E.ChrgBr("SLEV")] if transfer.is_sepa else []),
        E.CdtTrfTxInf(
            E.PmtId(E.InstrId(transfer.id), E.EndToEndId(transfer.id)),
            E.Amt(E.InstdAmt(f"{transfer.amount:.2f}", Ccy=transfer.currency)),
            *_build_party("UltmtDbtr", transfer.ultimate_debtor),
            *_build_party("Cdtr", transfer.creditor),
            E.CdtrAcct(E.Id(E.IBAN(transfer.iban))),
            *_build_remittance(transfer),
        ),
    )
    return payment


def _build_party(tag: str, party: Party | None) -> list[Element]:
    """Return no element for a party without a name. An incomplete address is omitted."""
    if party is None or not (name := _build_text("Nm", party.name, MAX_NAME_LENGTH)):
        return []
    if not is_complete_address(party.address):
        return [E(tag, *name)]
    address = E.PstlAdr(
        *_build_text("StrtNm", party.address.street, 70),
        *_build_text("BldgNb", party.address.building_number, 16),
        *_build_text("PstCd", party.address.postal_code, 16),
        *_build_text("TwnNm", party.address.town, 35),
        E.Ctry(party.address.country),
    )
    return [E(tag, *name, address)]


def _build_remittance(transfer: CreditTransfer) -> list[Element]:
    if transfer.reference_type is ReferenceType.NON:
        text = _build_text("Ustrd", transfer.unstructured_text, MAX_MESSAGE_LENGTH)
        return [E.RmtInf(*text)] if text else []
    type_code = E.Prtry("QRR") if transfer.reference_type is ReferenceType.QRR else E.Cd("SCOR")
    reference = E.CdtrRefInf(E.Tp(E.CdOrPrtry(type_code)), E.Ref(transfer.reference))
    # Only a domestic transfer can have both a reference and a message.
    message = transfer.message if is_swiss_iban(transfer.iban) else None
    return [E.RmtInf(E.Strd(reference, *_build_text("AddtlRmtInf", message, MAX_MESSAGE_LENGTH)))]


def _build_text(tag: str, text: str | None, max_length: int) -> list[Element]:
    """Return one element, or none for an empty `text`, since banks reject empty elements."""
    value = transliterate_text(text or "")[:max_length].rstrip()
    return [E(tag, value)] if value else []
