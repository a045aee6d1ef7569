from dataclasses import replace
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from lxml import etree

from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.credit_transfer import CreditTransfer, InvalidTransferError
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.pain001 import build_pain001

QR_IBAN = "CH4431999123000889012"
QR_REFERENCE = "210000000003139471430009017"
GERMAN_IBAN = "DE89370400440532013000"
ADDRESS = Address("Seestrasse", "11", "6002", "Luzern", "CH")
TRANSFER = CreditTransfer(
    id="T1",
    creditor=Party("Muster AG", ADDRESS),
    iban="CH9300762011623852957",
    amount=Decimal("80.5"),
    currency=Currency.CHF,
    execution_date=date(2027, 2, 3),
)
FILE_ARGUMENTS = {
    "message_id": "M1",
    "created_at": datetime(2027, 1, 11, 9, 30, 0, 5, tzinfo=UTC),
    "debtor_name": "Couvert AG",
    "debtor_iban": "CH5604835012345678009",
    "transfers": [TRANSFER],
}


def build_file(*transfers):
    return build_pain001(**{**FILE_ARGUMENTS, "transfers": transfers})


def list_leaves(content, tag):
    """Return "path=text" for each leaf below the first element named `tag`, in order."""
    parent = etree.fromstring(content).find(f".//{{*}}{tag}")
    return [] if parent is None else list(iterate_leaves(parent))


def iterate_leaves(parent, prefix=""):
    for child in parent:
        path = prefix + etree.QName(child).localname
        yield from iterate_leaves(child, f"{path}/") if len(child) else [f"{path}={child.text}"]


def test_payment_has_its_elements_in_schema_order():
    assert list_leaves(build_file(TRANSFER), "PmtInf") == [
        "PmtInfId=T1",
        "PmtMtd=TRF",
        "BtchBookg=false",
        "ReqdExctnDt/Dt=2027-02-03",
        "Dbtr/Nm=Couvert AG",
        "DbtrAcct/Id/IBAN=CH5604835012345678009",
        "DbtrAcct/Tp/Prtry=SIA",
        "DbtrAgt/FinInstnId/ClrSysMmbId/ClrSysId/Cd=CHBCC",
        "DbtrAgt/FinInstnId/ClrSysMmbId/MmbId=04835",
        "CdtTrfTxInf/PmtId/InstrId=T1",
        "CdtTrfTxInf/PmtId/EndToEndId=T1",
        "CdtTrfTxInf/Amt/InstdAmt=80.50",
        "CdtTrfTxInf/Cdtr/Nm=Muster AG",
        "CdtTrfTxInf/Cdtr/PstlAdr/StrtNm=Seestrasse",
        "CdtTrfTxInf/Cdtr/PstlAdr/BldgNb=11",
        "CdtTrfTxInf/Cdtr/PstlAdr/PstCd=6002",
        "CdtTrfTxInf/Cdtr/PstlAdr/TwnNm=Luzern",
        "CdtTrfTxInf/Cdtr/PstlAdr/Ctry=CH",
        "CdtTrfTxInf/CdtrAcct/Id/IBAN=CH9300762011623852957",
    ]


def test_header_counts_and_sums_all_currencies():
    content = build_file(TRANSFER, replace(TRANSFER, id="T2", currency=Currency.EUR))

    assert list_leaves(content, "GrpHdr")[:4] == [
        "MsgId=M1",
        "CreDtTm=2027-01-11T09:30:00+00:00",
        "NbOfTxs=2",
        "CtrlSum=161.00",
    ]


def test_each_payment_keeps_its_date_and_currency():
    later = replace(TRANSFER, id="T2", currency=Currency.EUR, execution_date=date(2027, 3, 1))

    root = etree.fromstring(build_file(TRANSFER, later))

    assert [element.text for element in root.iter("{*}Dt")] == ["2027-02-03", "2027-03-01"]
    assert [element.get("Ccy") for element in root.iter("{*}InstdAmt")] == ["CHF", "EUR"]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        (
            {"iban": QR_IBAN, "reference": QR_REFERENCE},
            [
                "Strd/CdtrRefInf/Tp/CdOrPrtry/Prtry=QRR",
                f"Strd/CdtrRefInf/Ref={QR_REFERENCE}",
                "Strd/AddtlRmtInf=Januar",
            ],
        ),
        (
            {"reference": "RF18539007547034"},
            [
                "Strd/CdtrRefInf/Tp/CdOrPrtry/Cd=SCOR",
                "Strd/CdtrRefInf/Ref=RF18539007547034",
                "Strd/AddtlRmtInf=Januar",
            ],
        ),
        (
            {"iban": GERMAN_IBAN, "currency": Currency.EUR, "reference": "RF18539007547034"},
            ["Strd/CdtrRefInf/Tp/CdOrPrtry/Cd=SCOR", "Strd/CdtrRefInf/Ref=RF18539007547034"],
        ),
        ({}, ["Ustrd=Januar"]),
        ({"reference": "Nr. 17"}, ["Ustrd=Nr. 17 Januar"]),
        ({"reference": QR_REFERENCE}, [f"Ustrd={QR_REFERENCE} Januar"]),
        ({"message": " \n"}, []),
    ],
    ids=["QRR", "SCOR", "SEPA", "message", "free text", "QRR to a plain IBAN", "blank"],
)
def test_remittance_information(changes, expected):
    transfer = replace(TRANSFER, **{"message": "Januar", **changes})

    assert list_leaves(build_file(transfer), "RmtInf") == expected


@pytest.mark.parametrize(
    ("iban", "currency", "expected"),
    [
        (GERMAN_IBAN, Currency.EUR, True),
        (GERMAN_IBAN, Currency.CHF, False),
        (TRANSFER.iban, Currency.EUR, False),
        ("TR330006100519786457841326", Currency.EUR, False),
    ],
)
def test_only_eur_to_another_sepa_country_is_sepa(iban, currency, expected):
    leaves = list_leaves(build_file(replace(TRANSFER, iban=iban, currency=currency)), "PmtInf")

    assert ("PmtTpInf/SvcLvl/Cd=SEPA" in leaves) is expected
    assert ("ChrgBr=SLEV" in leaves) is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("L’Atelier – Gene\u0300ve", "L'Atelier - Genève"),
        ("Meier & <Söhne>", "Meier & <Söhne>"),
        ("x" * 69 + "…", "x" * 69 + "."),
    ],
)
def test_name_is_transliterated_escaped_and_then_truncated(name, expected):
    content = build_file(replace(TRANSFER, creditor=Party(name, ADDRESS)))

    assert list_leaves(content, "Cdtr")[0] == f"Nm={expected}"


def test_reference_and_message_share_140_characters():
    content = build_file(replace(TRANSFER, reference="r" * 100, message="m" * 100))

    assert list_leaves(content, "RmtInf") == [f"Ustrd={'r' * 100} {'m' * 39}"]


@pytest.mark.parametrize(
    ("debtor", "expected"),
    [
        (
            Party("Anna Keller", Address(town="Bern", country="CH")),
            ["Nm=Anna Keller", "PstlAdr/TwnNm=Bern", "PstlAdr/Ctry=CH"],
        ),
        (Party("Anna Keller", Address(street="Seeweg")), ["Nm=Anna Keller"]),
        (Party(None, ADDRESS), []),
    ],
)
def test_ultimate_debtor_has_only_its_complete_parts(debtor, expected):
    content = build_file(replace(TRANSFER, ultimate_debtor=debtor))

    assert list_leaves(content, "UltmtDbtr") == expected


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"iban": "CH9300762011623852958"}, "iban"),
        ({"iban": QR_IBAN}, "qr_reference_required"),
        ({"iban": QR_IBAN, "reference": "RF18539007547034"}, "invalid_qr_reference"),
        ({"iban": QR_IBAN, "reference": QR_REFERENCE[:-1] + "8"}, "invalid_qr_reference"),
        ({"reference": "RF19539007547034"}, "invalid_creditor_reference"),
        ({"creditor": Party("Muster AG", Address(country="CH"))}, "creditor.address"),
        ({"creditor": Party("Muster AG", Address(town="Bern"))}, "creditor.address"),
        ({"creditor": Party("🌷", ADDRESS)}, "creditor.name"),
        ({"amount": Decimal("0.00")}, "amount"),
        ({"amount": Decimal("1.005")}, "amount"),
        ({"amount": Decimal("1000000000")}, "amount"),
        *[({"id": value}, "identifier") for value in ("a//b", "/a", "a/", " a", "ä", "a" * 36)],
    ],
)
def test_refuses_a_transfer_that_violates_a_business_rule(changes, expected_message):
    with pytest.raises(InvalidTransferError, match=expected_message):
        build_file(replace(TRANSFER, **changes))


@pytest.mark.parametrize(
    ("parameter_name", "value"),
    [
        ("message_id", "a//b"),
        ("debtor_iban", QR_IBAN),
        ("debtor_iban", GERMAN_IBAN),
        ("debtor_name", " "),
        ("transfers", []),
        ("transfers", [TRANSFER, TRANSFER]),
    ],
)
def test_refuses_an_invalid_file_argument(parameter_name, value):
    with pytest.raises(InvalidTransferError, match=parameter_name):
        build_pain001(**{**FILE_ARGUMENTS, parameter_name: value})
