import pytest

from couvert.documents.history import list_events
from couvert.extraction.results import SlipField
from tests.factories.payments import QR_REFERENCE, REGULAR_IBAN, create_invoice, create_payment


def patch_invoice(client, invoice, **values):
    return client.patch(f"/invoices/{invoice.id}", json={"version": invoice.version} | values)


@pytest.mark.parametrize(
    ("field", "typed", "expected"),
    [
        ("iban", " ch93 0076 2011 6238 5295 7 ", "CH9300762011623852957"),
        ("reference", "21 00000 00003 13947 14300 09017", "210000000003139471430009017"),
        ("reference", "rf18 5390 0754 7034", "RF18539007547034"),
        ("reference", "Rent for March", "Rent for March"),
        ("reference", "  ", None),
        ("creditorCountry", "ch", "CH"),
        ("creditorName", " Garage\nRietwyl ", "Garage Rietwyl"),
        ("amount", "1234.5", "1234.50"),
        ("dueDate", "2027-03-31", "2027-03-31"),
    ],
)
def test_typed_value_is_stored_in_normal_form(owner_client, invoice, field, typed, expected):
    response = patch_invoice(owner_client, invoice, **{field: typed})

    assert response.json["invoice"][field] == expected


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"iban": "CH4431999123000889013"}, {"iban": "invalid_iban"}),
        ({"iban": None}, {"iban": "required"}),
        ({"reference": None}, {"reference": "qr_reference_required"}),
        ({"reference": QR_REFERENCE[:-1] + "8"}, {"reference": "invalid_qr_reference"}),
        ({"iban": REGULAR_IBAN, "reference": "RF001"}, {"reference": "invalid_creditor_reference"}),
        ({"iban": REGULAR_IBAN, "reference": "REJECT"}, {}),
        ({"iban": REGULAR_IBAN, "reference": None}, {}),
        ({"amount": "0.00"}, {"amount": "amount_out_of_range"}),
        ({"amount": "-5.00"}, {"amount": "amount_out_of_range"}),
        ({"amount": "1000000.00"}, {"amount": "amount_out_of_range"}),
        ({"amount": "999999.99"}, {}),
        ({"currency": None}, {"currency": "required"}),
        ({"creditorTown": ""}, {"creditorTown": "required"}),
        ({"creditorCountry": "XX"}, {"creditorCountry": "invalid_country"}),
        ({"creditorName": "N" * 71}, {"creditorName": "too_long"}),
    ],
)
def test_stored_details_report_their_field_errors(owner_client, invoice, values, expected_errors):
    assert patch_invoice(owner_client, invoice, **values).json["fieldErrors"] == expected_errors


def test_omitted_field_stays_unchanged(owner_client, invoice):
    assert patch_invoice(owner_client, invoice, message="Q1").json["invoice"]["amount"] == "80.00"


def test_amount_with_three_decimals_is_refused(owner_client, invoice):
    response = patch_invoice(owner_client, invoice, amount="1.234")

    assert (response.status_code, response.json["fields"]) == (422, {"amount": "invalid"})


def test_edit_of_an_outdated_version_is_refused(owner_client, invoice):
    patch_invoice(owner_client, invoice, amount="90.00")

    response = patch_invoice(owner_client, invoice, amount="70.00", version=1)

    assert (response.status_code, response.json["code"]) == (409, "invoice_changed")


def test_scheduled_invoice_cannot_be_edited(account, owner_client, invoice):
    create_payment(account, invoice)

    response = patch_invoice(owner_client, invoice, amount="70.00")

    assert (response.status_code, response.json["code"]) == (409, "invoice_status_conflict")


@pytest.mark.parametrize(("amount", "expected_kinds"), [("90.00", ["edited"]), ("80.00", [])])
def test_history_records_only_a_real_change(owner_client, invoice, amount, expected_kinds):
    patch_invoice(owner_client, invoice, amount=amount)

    assert [event.kind for event in list_events(invoice.document_id)] == expected_kinds


@pytest.mark.parametrize(
    ("values", "expected"), [({"amount": "80.00"}, False), ({"message": "Q1"}, True)]
)
def test_check_is_needed_until_the_marked_field_is_saved(account, owner_client, values, expected):
    invoice = create_invoice(account, confidence=0.6, fields_to_check=(SlipField.AMOUNT,))

    assert patch_invoice(owner_client, invoice, **values).json["invoice"]["needsCheck"] is expected
