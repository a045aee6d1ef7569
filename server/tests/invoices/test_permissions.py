import pytest

from couvert.accounts.models import Role
from tests.factories.accounts import create_business_account, create_client, create_member
from tests.factories.documents import create_document
from tests.factories.payments import create_invoices, create_slip


@pytest.fixture
def account():
    return create_business_account()


def create_member_client(account, role=Role.MEMBER, may_pay_invoices=False):
    member = create_member(account, role, may_pay_invoices=may_pay_invoices)
    return create_client(account, member.user)


def try_deletion(client, document_id):
    """Return the document's `mayDelete`, and the status of a request to delete it."""
    path = f"/documents/{document_id}"
    return client.get(path).json["mayDelete"], client.delete(path).status_code


@pytest.mark.parametrize("may_pay_invoices", [True, False])
def test_pay_permission_covers_marking_and_dismissing(account, invoice, may_pay_invoices):
    client = create_member_client(account, may_pay_invoices=may_pay_invoices)

    detail = client.get(f"/invoices/{invoice.id}").json

    assert (detail["canMarkPaid"], detail["canDismiss"]) == (may_pay_invoices, may_pay_invoices)


@pytest.mark.parametrize("may_pay_invoices", [True, False])
def test_pay_permission_covers_marking_as_unpaid(account, owner_client, invoice, may_pay_invoices):
    owner_client.post(f"/invoices/{invoice.id}/mark-paid")
    client = create_member_client(account, may_pay_invoices=may_pay_invoices)

    assert client.get(f"/invoices/{invoice.id}").json["canMarkUnpaid"] is may_pay_invoices


def test_marking_as_unpaid_is_not_offered_in_the_trash(owner_client, invoice):
    owner_client.post(f"/invoices/{invoice.id}/mark-paid")
    owner_client.delete(f"/documents/{invoice.document_id}")

    assert owner_client.get(f"/invoices/{invoice.id}").json["canMarkUnpaid"] is False


@pytest.mark.parametrize(
    ("may_pay_invoices", "expected"), [(True, (True, 204)), (False, (False, 403))]
)
def test_pay_permission_covers_deleting_the_document(account, invoice, may_pay_invoices, expected):
    client = create_member_client(account, may_pay_invoices=may_pay_invoices)

    assert try_deletion(client, invoice.document_id) == expected


def test_any_member_may_delete_a_document_without_an_invoice(account):
    assert try_deletion(create_member_client(account), create_document(account).id) == (True, 204)


@pytest.mark.parametrize(
    ("role", "expected"), [(Role.ADMIN, (True, 204)), (Role.MEMBER, (False, 403))]
)
def test_only_an_admin_may_delete_a_document_with_a_paid_slip(
    account, owner_client, role, expected
):
    _open, paid = create_invoices(create_document(account), [create_slip(), create_slip()])
    owner_client.post(f"/invoices/{paid.id}/mark-paid")
    client = create_member_client(account, role, may_pay_invoices=True)

    assert try_deletion(client, paid.document_id) == expected


def test_bulk_deletion_with_a_forbidden_document_deletes_none(account, invoice):
    letter = create_document(account)
    body = {"documentIds": [letter.id, invoice.document_id]}

    response = create_member_client(account).post("/trash", json=body)

    assert (response.status_code, letter.deleted_at) == (403, None)
