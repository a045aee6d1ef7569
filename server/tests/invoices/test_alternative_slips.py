import pytest

from couvert.swiss_payments.currency import Currency
from tests.factories.documents import create_document
from tests.factories.payments import REGULAR_IBAN, create_invoices, create_payment, create_slip


def create_slips(account, *amounts):
    return create_invoices(create_document(account), [create_slip(amount) for amount in amounts])


def get_open_total(client):
    summary = client.get("/invoices/summary").json
    return summary["openChf"], summary["uncountedSlipCount"]


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        (["900.00", "450.00", "450.00"], ("900.00", 2)),
        (["310.00", "310.00", "310.00", "900.00"], ("900.00", 3)),
        (["300.00", "300.00", "300.00"], ("900.00", 0)),
        (["450.00", "450.00"], ("900.00", 0)),
        (["900.00", "20.00", "30.00"], ("950.00", 0)),
    ],
)
def test_bill_is_summed_once(account, owner_client, amounts, expected):
    create_slips(account, *amounts)

    assert get_open_total(owner_client) == expected


def test_paid_total_leaves_nothing_open(account, owner_client, bank_account):
    total, *_ = create_slips(account, "900.00", "450.00", "450.00")

    create_payment(account, total, bank_account)

    assert get_open_total(owner_client) == ("0.00", 2)


def test_paid_instalment_leaves_the_other_one_open(account, owner_client, bank_account):
    _, instalment, _ = create_slips(account, "900.00", "450.00", "450.00")

    create_payment(account, instalment, bank_account)

    assert get_open_total(owner_client) == ("450.00", 1)


def test_instalments_are_summed_after_the_total_is_removed(account, owner_client):
    total, *_ = create_slips(account, "900.00", "460.00", "460.00")

    owner_client.post(f"/invoices/{total.id}/dismiss", json={"archiveDocument": False})

    assert get_open_total(owner_client) == ("920.00", 0)


def test_bill_in_two_currencies_is_summed_in_francs(account, owner_client):
    euro_slip = create_slip("105.00", currency=Currency.EUR, iban=REGULAR_IBAN, reference=None)
    create_invoices(create_document(account), [euro_slip, create_slip("100.00")])

    summary = owner_client.get("/invoices/summary").json

    assert (summary["openChf"], summary["openEur"]) == ("100.00", "0.00")


def test_slip_of_another_creditor_is_no_total(account, owner_client):
    other_slip = create_slip("900.00", creditor_name="Fonaris", iban=REGULAR_IBAN, reference=None)
    slips = [other_slip, create_slip("450.00"), create_slip("450.00")]
    create_invoices(create_document(account), slips)

    assert get_open_total(owner_client) == ("1800.00", 0)
