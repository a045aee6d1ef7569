from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.documents.history import record_event
from couvert.documents.models import DocumentEventKind
from tests.factories.accounts import create_member
from tests.factories.documents import create_document


def record_forwarding(account, recipient, user=None, kind=DocumentEventKind.FORWARDED):
    actor = user or get_owner(account.id)
    record_event(create_document(account).id, kind, actor.id, detail=recipient)
    db.session.commit()


def list_recipients(client):
    return client.get("/recent-recipients").json["items"]


def test_each_address_is_listed_once_newest_first(account, client):
    for recipient in ("Eva@example.ch", "urs@example.ch", "eva@example.ch"):
        record_forwarding(account, recipient)

    assert list_recipients(client) == ["eva@example.ch", "urs@example.ch"]


def test_member_is_not_a_recipient(account, client):
    record_forwarding(account, "Nadia Caflisch")

    assert list_recipients(client) == []


def test_recipient_of_another_user_is_omitted(account, client):
    record_forwarding(account, "eva@example.ch", create_member(account).user)

    assert list_recipients(client) == []


def test_address_whose_mail_failed_is_omitted(account, client):
    record_forwarding(account, "eva@exmple.ch")
    record_forwarding(account, "eva@exmple.ch", kind=DocumentEventKind.FORWARDING_FAILED)

    assert list_recipients(client) == []
