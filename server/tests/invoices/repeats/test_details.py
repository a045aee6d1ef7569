from datetime import timedelta

import pytest

from couvert.core.clock import get_today
from tests.factories.accounts import create_business_account, create_client, create_member
from tests.factories.payments import QR_IBAN, REGULAR_IBAN
from tests.factories.repeats import create_manual_invoice, create_repeat

OTHER_IBAN = "CH5604835012345678009"


@pytest.fixture
def account():
    return create_business_account()


@pytest.fixture
def repeat(account):
    return create_repeat(account, create_manual_invoice(account), get_today() + timedelta(days=30))


def change_and_create_invoice(client, repeat, **values):
    """Change `repeat` so that an invoice is due today, and return the id of that invoice."""
    client.patch(f"/repeats/{repeat.id}", json={"nextDueDate": str(get_today()), **values})
    return client.get("/invoices?status=open").json["items"][0]["id"]


def test_next_invoice_has_the_changed_details(owner_client, repeat):
    invoice_id = change_and_create_invoice(
        owner_client, repeat, iban="ch56 0483 5012 3456 7800 9", reference="", message="Rent"
    )

    invoice = owner_client.get(f"/invoices/{invoice_id}").json["invoice"]

    assert (invoice["iban"], invoice["reference"], invoice["message"]) == (OTHER_IBAN, None, "Rent")


def test_iban_that_another_member_changed_causes_a_warning(account, owner_client, repeat):
    member_client = create_client(account, create_member(account).user)
    invoice_id = change_and_create_invoice(member_client, repeat, iban=OTHER_IBAN)

    [warning] = owner_client.get(f"/invoices/{invoice_id}").json["warnings"]

    assert [(change["previousValue"], change["newValue"]) for change in warning["changes"]] == [
        (REGULAR_IBAN, OTHER_IBAN)
    ]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"iban": ""}, {"iban": "required"}),
        ({"iban": "CH5604835012345678008"}, {"iban": "invalid_iban"}),
        ({"iban": QR_IBAN, "reference": None}, {"reference": "qr_reference_required"}),
    ],
)
def test_details_that_cannot_be_paid_are_refused(owner_client, repeat, values, expected):
    assert owner_client.patch(f"/repeats/{repeat.id}", json=values).json["fields"] == expected
