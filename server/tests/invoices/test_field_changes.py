import pytest

from couvert.core.database import db
from couvert.invoices.field_changes import get_changes_by_other_users
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    get_owner_membership,
)
from tests.factories.payments import QR_REFERENCE, create_invoice


@pytest.fixture
def account():
    return create_business_account()


@pytest.fixture
def owner(account):
    return get_owner_membership(account).user


@pytest.fixture
def member(account):
    return create_member(account, may_pay_invoices=False).user


@pytest.fixture
def invoice(account):
    return create_invoice(account, reference=QR_REFERENCE)


@pytest.fixture
def edit_invoice_as(account, invoice):
    def patch_invoice(user, **values):
        body = {"version": invoice.version} | values
        response = create_client(account, user).patch(f"/invoices/{invoice.id}", json=body)
        assert response.status_code == 200

    return patch_invoice


def list_changed_values(invoice, user):
    changes = get_changes_by_other_users([invoice], user.id)[invoice.id]
    return [(change.field, change.previous_value, change.new_value) for change in changes]


@pytest.mark.parametrize(
    "expected_change",
    [
        ("iban", "CH4431999123000889012", "CH0530998000771204456"),
        ("reference", QR_REFERENCE, "000000000000000000000000011"),
        ("amount", "80.00", "800.00"),
        ("currency", "CHF", "EUR"),
    ],
)
def test_change_by_another_user_is_listed(invoice, owner, member, edit_invoice_as, expected_change):
    field, _previous_value, new_value = expected_change

    edit_invoice_as(member, **{field: new_value})

    assert list_changed_values(invoice, owner) == [expected_change]


def test_change_names_its_author(invoice, owner, member, edit_invoice_as):
    edit_invoice_as(member, amount="800.00")

    [change] = get_changes_by_other_users([invoice], owner.id)[invoice.id]

    assert change.author_name == "Nadia Caflisch"


def test_own_change_is_not_listed(invoice, owner, edit_invoice_as):
    edit_invoice_as(owner, amount="800.00")

    assert list_changed_values(invoice, owner) == []


def test_change_of_the_message_is_not_listed(invoice, owner, member, edit_invoice_as):
    edit_invoice_as(member, message="Q1")

    assert list_changed_values(invoice, owner) == []


def test_second_change_keeps_the_extracted_value_as_previous(
    invoice, owner, member, edit_invoice_as
):
    edit_invoice_as(member, amount="799.00")
    edit_invoice_as(member, amount="800.00")

    assert list_changed_values(invoice, owner) == [("amount", "80.00", "800.00")]


def test_reverted_change_is_not_listed(invoice, owner, member, edit_invoice_as):
    edit_invoice_as(member, amount="800.00")
    edit_invoice_as(member, amount="80.00")

    assert list_changed_values(invoice, owner) == []


def test_reverting_the_change_of_the_user_is_listed(invoice, owner, member, edit_invoice_as):
    edit_invoice_as(owner, amount="8.00")
    edit_invoice_as(member, amount="80.00")

    assert list_changed_values(invoice, owner) == [("amount", "8.00", "80.00")]


def test_change_that_the_user_overwrote_is_not_listed(invoice, owner, member, edit_invoice_as):
    edit_invoice_as(member, amount="800.00")
    edit_invoice_as(owner, amount="85.00")

    assert list_changed_values(invoice, owner) == []


def test_change_stays_listed_after_the_user_edits_another_field(
    invoice, owner, member, edit_invoice_as
):
    edit_invoice_as(member, amount="800.00")
    edit_invoice_as(owner, message="Q1")

    assert list_changed_values(invoice, owner) == [("amount", "80.00", "800.00")]


def test_change_outlives_the_login_of_its_author(invoice, owner, member, edit_invoice_as):
    edit_invoice_as(member, amount="800.00")

    db.session.delete(member)
    db.session.commit()

    assert list_changed_values(invoice, owner) == [("amount", "80.00", "800.00")]


def test_history_shows_the_author_and_both_values(account, invoice, member, edit_invoice_as):
    edit_invoice_as(member, amount="800.00", message="Q1")

    [event] = create_client(account).get(f"/documents/{invoice.document_id}").json["history"]

    assert event["actorName"] == "Nadia Caflisch"
    assert event["changes"] == [
        {"field": "message", "previousValue": None, "newValue": "Q1"},
        {"field": "amount", "previousValue": "80.00", "newValue": "800.00"},
    ]
