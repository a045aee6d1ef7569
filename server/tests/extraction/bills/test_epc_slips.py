from decimal import Decimal

from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_epc_payload, create_payload

BILL = "Rheinblick Verlag GmbH\nUferweg 3\n79539 Lörrach\n\n\nRechnung\n\nGesamtbetrag 214,20 €"


def test_code_is_a_confident_slip():
    [slip] = read_slips(create_page("", create_epc_payload()))

    assert (slip.iban, slip.amount, slip.currency, slip.confidence) == (
        "DE89370400440532013000",
        Decimal("214.20"),
        "EUR",
        1.0,
    )
    assert slip.origins["iban"].rule == "_read_epc_code"


def test_print_supplies_the_address():
    [slip] = read_slips(create_page(BILL, create_epc_payload()))

    assert (slip.creditor_address.town, slip.creditor_address.country) == ("Lörrach", "DE")


def test_wrong_check_digits_are_to_be_checked():
    [slip] = read_slips(create_page("", create_epc_payload(iban="DE88370400440532013000")))

    assert (slip.confidence, slip.fields_to_check) == (0.75, ("iban",))


def test_printed_amount_for_a_code_without_one_is_to_be_checked():
    [slip] = read_slips(create_page(BILL, create_epc_payload(amount="", text="114")))

    assert (slip.amount, slip.fields_to_check) == (Decimal("214.20"), ("amount",))


def test_code_that_names_only_an_account_is_no_bill():
    assert read_slips(create_page("Unser Programm 2027", create_epc_payload(amount=""))) == ()


def test_code_that_repeats_a_swiss_code_adds_no_slip():
    swiss_payload = create_payload(amount="214.20", currency="EUR")

    slips = read_slips(create_page(BILL, create_epc_payload(), swiss_payload))

    assert [slip.iban for slip in slips] == ["CH4431999123000889012"]
