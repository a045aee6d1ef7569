"""What a member with assigned access sees, beyond the checks of every route."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now, get_today
from couvert.documents.models import DocumentSource
from couvert.reminders.document_reminders import send_document_reminders
from couvert.reminders.sending import send_reminders
from tests.factories import payments, repeats
from tests.factories.accounts import create_client
from tests.factories.documents import create_document, create_partner, create_tag
from tests.pages.helpers import LETTER_AND_BILL, edit_and_read, upload_and_read
from tests.support.documents import (
    get_detail,
    list_titles,
    put_reminder,
    search_titles,
    upload_file,
)
from tests.support.events import capture_events
from tests.support.mailbox import list_mails, read_last_mail


@pytest.fixture
def document(member):
    return create_document(member.account, title="Assigned", assignee_id=member.user_id)


def forward_document(client, document_id, user_id, **body):
    body = {"clientId": uuid4(), "userId": user_id} | body
    return client.post(f"/documents/{document_id}/forward-to-member", json=body)


def get_visibility_version(client):
    return client.get("/accounts").json["items"][0]["visibilityVersion"]


def list_names(client, path):
    return [item["name"] for item in client.get(path).json["items"]]


def test_postbox_holds_assigned_and_own_documents(account, client, document):
    create_document(account, title="Payslip")
    upload_file(client, name="Receipt.txt")

    assert list_titles(client) == ["Receipt", "Assigned"]


def test_search_fills_its_page_past_hidden_matches(account, client, document):
    for _ in range(3):
        create_document(account, title="Assigned elsewhere")

    page = client.post("/search", json={"query": "assigned", "limit": 1}).json

    assert [item["document"]["title"] for item in page["items"]] == ["Assigned"]
    assert page["nextCursor"] is None


def test_forwarded_document_appears_with_its_tag_and_partner(member, account, client):
    document = create_document(
        account, tags=[create_tag(account)], sender_partner_id=create_partner(account).id
    )

    forward_document(create_client(account), document.id, member.user_id)

    assert list_names(client, "/tags") + list_names(client, "/partners") == [
        "Insurance",
        "Firnova Versicherungen",
    ]


def test_forwarded_document_refreshes_the_lists_of_the_member(member, account):
    document = create_document(account)

    with capture_events(member.user) as events:
        forward_document(create_client(account), document.id, member.user_id)

    assert {event["type"] for event in events} == {
        "document_changed",
        "invoice_changed",
        "partner_list_changed",
        "tag_list_changed",
    }


def test_reassignment_increments_the_visibility_version(member, account, client, document):
    with capture_events(member.user) as events:
        forward_document(create_client(account), document.id, get_owner(account.id).id)

    assert [event["type"] for event in events] == ["account_changed"]
    assert (list_titles(client), get_visibility_version(client)) == ([], 1)


def test_own_upload_stays_visible_when_it_is_reassigned(account, client):
    document_id = upload_file(client, name="Receipt.txt").json["id"]

    forward_document(client, document_id, get_owner(account.id).id)

    assert (list_titles(client), get_visibility_version(client)) == (["Receipt"], 0)


def test_forwarding_away_can_be_repeated_after_a_lost_response(account, client, document):
    owner_id, client_id = get_owner(account.id).id, uuid4()
    forward_document(client, document.id, owner_id, clientId=client_id)

    assert forward_document(client, document.id, owner_id, clientId=client_id).status_code == 204


def test_forwarding_away_with_a_comment_keeps_the_tags_searchable(member, account, client):
    document = create_document(account, tags=[create_tag(account)], assignee_id=member.user_id)

    forward_document(client, document.id, get_owner(account.id).id, message="For you")

    assert search_titles(create_client(account), "insurance") == ["Household policy"]


@pytest.mark.parametrize(
    "field", ["balanceChf", "uncoveredReversalChf", "starterUploadsUsed", "storageUsedBytes"]
)
def test_account_omits_a_total_that_hidden_mail_changes(client, field):
    assert client.get("/accounts").json["items"][0][field] is None


def test_tag_counts_only_visible_documents(member, account, client):
    tag = create_tag(account)
    create_document(account, tags=[tag], assignee_id=member.user_id)
    create_document(account, tags=[tag])

    assert client.get("/tags").json["items"][0]["documentCount"] == 1


def test_entering_the_name_of_a_hidden_tag_makes_that_tag_available(account, client):
    tag = create_tag(account)
    create_document(account, tags=[tag])

    client.post("/tags", json={"name": "insurance"})

    assert client.get("/tags").json["items"] == [
        {"id": str(tag.id), "name": "Insurance", "documentCount": 0}
    ]


def test_renamed_tag_reaches_the_member(member, account):
    tag = create_tag(account)
    create_document(account, tags=[tag], assignee_id=member.user_id)

    with capture_events(member.user) as events:
        create_client(account).patch(f"/tags/{tag.id}", json={"name": "Policies"})

    assert [event["type"] for event in events] == ["tag_changed"]


def test_edited_sender_links_to_a_partner_that_was_hidden(account, client, document):
    partner = create_partner(account)

    response = client.patch(f"/documents/{document.id}", json={"senderName": partner.name})

    assert response.json["senderPartnerId"] == str(partner.id)


def test_own_new_payment_and_its_repeat_are_visible(client):
    invoice_id = repeats.post_new_payment(client).json["invoice"]["id"]
    settings = {"interval": "monthly", "nextDueDate": get_today().isoformat()}

    client.put(f"/invoices/{invoice_id}/repeat", json=settings)

    assert len(client.get("/repeats").json["items"]) == 1
    assert len(client.get("/invoices?status=open").json["items"]) == 2


def test_repeat_of_another_member_cannot_be_replaced(account, client, document):
    invoice = payments.create_invoice(account, document)
    repeats.create_repeat(account, invoice, get_today())
    settings = {"interval": "yearly", "nextDueDate": get_today().isoformat()}

    assert client.put(f"/invoices/{invoice.id}/repeat", json=settings).status_code == 403


@pytest.mark.parametrize(
    ("slip_values", "expected_kind"),
    [
        ({"reference": payments.QR_REFERENCE}, "possible_duplicate"),
        ({"iban": payments.REGULAR_IBAN, "reference": None}, "new_iban"),
    ],
)
def test_warning_omits_a_hidden_invoice(account, client, document, slip_values, expected_kind):
    payments.create_paid_invoice(account, reference=payments.QR_REFERENCE)
    invoice = payments.create_invoice(account, document, **slip_values)

    assert client.get(f"/invoices/{invoice.id}").json["warnings"] == [
        {
            "kind": expected_kind,
            "isCauseHidden": True,
            "earlierInvoice": None,
            "earlierPayment": None,
            "mail": None,
            "changes": [],
        }
    ]


def test_first_payment_warning_omits_a_hidden_mail(account, client):
    mail = create_document(account, source=DocumentSource.EMAIL)
    payments.create_invoice(account, mail, iban=payments.REGULAR_IBAN, reference=None)

    [warning] = repeats.post_new_payment(client).json["warnings"]

    assert (warning["kind"], warning["mail"]) == ("first_payment", None)


def test_duplicate_of_a_hidden_invoice_needs_a_confirmation(account, client, document):
    payments.create_paid_invoice(account, reference=payments.QR_REFERENCE)
    payments.create_top_up(account, "80.00")
    invoice = payments.create_invoice(account, document, reference=payments.QR_REFERENCE)

    assert payments.post_payment(client, invoice).json["code"] == "warning_not_confirmed"


def test_reminder_links_to_the_only_visible_due_invoice(member, account, document):
    invoice = payments.create_invoice(account, document, due_date=get_today())
    payments.create_invoice(account, due_date=get_today())

    send_reminders(account.id)

    assert f"/invoices/{invoice.id}" in read_last_mail(member.user.email)


def test_hidden_due_invoice_sends_no_reminder(member, account):
    payments.create_invoice(account, due_date=get_today())

    send_reminders(account.id)

    assert list_mails(member.user.email) == []


def test_reminder_on_a_reassigned_document_is_not_sent(
    member, account, client, document, time_machine
):
    put_reminder(client, document.id, (get_today() + timedelta(days=1)).isoformat())
    forward_document(client, document.id, get_owner(account.id).id)
    time_machine.move_to(get_now() + timedelta(days=1))

    send_document_reminders(account.id)

    assert list_mails(member.user.email) == []


@pytest.fixture
def part_id(member, account):
    """The second part of a split document, which alone is assigned to the member."""
    owner_client = create_client(account)
    document_id = upload_and_read(owner_client, LETTER_AND_BILL)
    _, part_id = edit_and_read(owner_client, document_id, splitAfterPages=[1])
    forward_document(owner_client, part_id, member.user_id)
    return part_id


def test_whole_original_of_a_part_is_withheld(client, part_id):
    response = client.get(f"/documents/{part_id}/original")

    assert (response.status_code, get_detail(client, part_id)["original"]) == (403, None)


def test_export_omits_the_whole_original_of_a_part(client, part_id):
    download_path = client.post("/exports", json={}).json["downloadPath"]

    names = ZipFile(BytesIO(client.get(download_path).data)).namelist()

    assert len(names) == 2
    assert [name for name in names if name.startswith("originals/")] == []


def test_history_of_a_part_omits_the_title_of_the_split_document(client, part_id):
    event = get_detail(client, part_id)["history"][0]

    assert (event["kind"], event["detail"]) == ("split_off", None)
