import pytest

from couvert.documents.history import list_events
from couvert.extraction.results import SlipField
from tests.factories.payments import (
    QR_IBAN,
    QR_REFERENCE,
    REGULAR_IBAN,
    create_invoice,
    create_payment,
)


def patch_invoice(client, invoice, **values):
    return client.patch(f"/invoices/{invoice.id}", json={"version": invoice.version} | values)


def create_uncertain_invoice(account, **slip_values):
    return create_invoice(
        account, confidence=0.6, fields_to_check=(SlipField.AMOUNT,), **slip_values
    )


@pytest.mark.parametrize(
    ("field", "typed", "expected"),
    [
        ("iban", " ch63 0799 0000 4711 0081 5 ", "CH6307990000471100815"),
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
def test_typed_value_is_stored_in_normal_form(account, owner_client, field, typed, expected):
    invoice = create_invoice(account, iban=REGULAR_IBAN, reference="Rent")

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
        ({"amount": "0.00"}, {"amount": "amount_out_of_range"}),
        ({"amount": "-5.00"}, {"amount": "amount_out_of_range"}),
        ({"amount": "1000000.00"}, {"amount": "amount_out_of_range"}),
        ({"currency": None}, {"currency": "required"}),
        ({"creditorTown": ""}, {"creditorTown": "required"}),
        ({"creditorCountry": "XX"}, {"creditorCountry": "invalid_country"}),
        ({"creditorName": "N" * 71}, {"creditorName": "too_long"}),
    ],
)
def test_invalid_edit_is_refused(owner_client, invoice, values, expected_errors):
    response = patch_invoice(owner_client, invoice, **values)

    assert (response.status_code, response.json["fields"]) == (422, expected_errors)


@pytest.mark.parametrize(
    "values",
    [
        {"iban": REGULAR_IBAN, "reference": "REJECT"},
        {"iban": REGULAR_IBAN, "reference": None},
        {"amount": "999999.99"},
    ],
)
def test_valid_edit_leaves_no_field_error(owner_client, invoice, values):
    assert patch_invoice(owner_client, invoice, **values).json["fieldErrors"] == {}


def test_edit_that_invalidates_another_field_is_refused(account, owner_client):
    invoice = create_invoice(account, iban=REGULAR_IBAN, reference=None)

    response = patch_invoice(owner_client, invoice, iban=QR_IBAN)

    assert response.json["fields"] == {"reference": "qr_reference_required"}


def test_refused_edit_stores_nothing(owner_client, invoice):
    expected_detail = owner_client.get(f"/invoices/{invoice.id}").json

    patch_invoice(owner_client, invoice, reference="21000", amount="95.00")

    assert owner_client.get(f"/invoices/{invoice.id}").json == expected_detail
    assert list_events(invoice.document_id) == []


def test_invalid_extracted_value_does_not_block_another_edit(account, owner_client):
    invoice = create_invoice(account, iban="CH4431999123000889013")

    detail = patch_invoice(owner_client, invoice, amount="95.00").json

    assert (str(invoice.amount), detail["fieldErrors"]) == ("95.00", {"iban": "invalid_iban"})


def test_edit_for_a_payment_is_refused_while_any_field_is_invalid(account, owner_client):
    invoice = create_invoice(account, iban="CH4431999123000889013")

    response = patch_invoice(owner_client, invoice, amount="95.00", mustBePayable=True)

    assert (response.json["fields"], str(invoice.amount)) == ({"iban": "invalid_iban"}, "80.00")


def test_field_can_be_reset_to_an_invalid_extracted_value(account, owner_client):
    invoice = create_invoice(account, reference=None)
    patch_invoice(owner_client, invoice, iban=REGULAR_IBAN)

    detail = patch_invoice(owner_client, invoice, iban=QR_IBAN).json

    assert detail["fieldErrors"] == {"reference": "qr_reference_required"}


def test_extracted_value_is_kept_over_several_edits(owner_client, invoice):
    patch_invoice(owner_client, invoice, amount="90.00")

    edited_invoice = patch_invoice(owner_client, invoice, amount="95.00").json["invoice"]

    assert edited_invoice["extractedValues"]["amount"] == "80.00"


def test_extracted_value_is_kept_when_a_checked_field_is_edited(owner_client, invoice):
    patch_invoice(owner_client, invoice, isChecked=True)

    edited_invoice = patch_invoice(owner_client, invoice, amount="95.00").json["invoice"]

    assert edited_invoice["extractedValues"]["amount"] == "80.00"


@pytest.mark.parametrize("values", [{"amount": "90.00"}, {}])
def test_repeated_edit_returns_the_first_result(account, owner_client, values):
    invoice = create_uncertain_invoice(account)
    first_response = patch_invoice(owner_client, invoice, version=1, isChecked=True, **values)

    response = patch_invoice(owner_client, invoice, version=1, isChecked=True, **values)

    assert (response.status_code, response.json) == (200, first_response.json)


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
    invoice = create_uncertain_invoice(account)

    assert patch_invoice(owner_client, invoice, **values).json["invoice"]["needsCheck"] is expected


def test_check_without_a_change_confirms_every_field(account, owner_client):
    invoice = create_uncertain_invoice(account)

    patch_invoice(owner_client, invoice, isChecked=True)

    assert not invoice.needs_check


def test_check_of_an_outdated_version_is_refused(account, owner_client):
    invoice = create_uncertain_invoice(account)

    response = patch_invoice(owner_client, invoice, version=0, isChecked=True)

    assert (response.json["code"], invoice.needs_check) == ("invoice_changed", True)


def test_check_is_needed_while_the_iban_is_missing(account, owner_client):
    invoice = create_uncertain_invoice(account, iban=None, reference=None)

    patch_invoice(owner_client, invoice, amount="95.00", isChecked=True)

    assert (invoice.needs_check, invoice.fields_to_check) == (True, ["iban"])
