from uuid import uuid4

from sqlalchemy import delete

from couvert.auth.models import User
from couvert.core.database import db
from tests.factories.accounts import create_business_account, create_client, create_member
from tests.factories.documents import create_document
from tests.support.documents import get_detail, post_comment


def list_comments(client, document):
    comments = get_detail(client, document.id)["comments"]
    return [(comment["authorName"], comment["text"]) for comment in comments]


def test_new_comment_is_returned_with_its_author(account, client):
    response = post_comment(client, create_document(account).id, "Ask about the e-bike")

    assert (response.status_code, response.json["authorName"]) == (201, "Anna Keller")


def test_comments_are_listed_oldest_first(account, client):
    document = create_document(account)

    post_comment(client, document.id, "Ask them")
    post_comment(client, document.id, "Called")

    assert list_comments(client, document) == [
        ("Anna Keller", "Ask them"),
        ("Anna Keller", "Called"),
    ]


def test_retried_comment_is_stored_once(account, client):
    document, client_id = create_document(account), uuid4()

    post_comment(client, document.id, "Called", client_id)
    post_comment(client, document.id, "Called", client_id)

    assert list_comments(client, document) == [("Anna Keller", "Called")]


def test_blank_comment_is_refused(account, client):
    response = post_comment(client, create_document(account).id, " \n")

    assert response.json["fields"] == {"text": "required"}


def test_comment_outlives_the_login_of_its_author():
    account = create_business_account()
    document, author = create_document(account), create_member(account).user
    post_comment(create_client(account, author), document.id, "Checked")

    db.session.execute(delete(User).filter_by(id=author.id))
    db.session.commit()

    assert list_comments(create_client(account), document) == [(None, "Checked")]
