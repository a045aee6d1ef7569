from sqlalchemy import text

from couvert.core.database import db
from couvert.core.migration import upgrade_database


def test_every_member_keeps_full_access(restored_release, settings):
    upgrade_database(settings.database_url)

    members = restored_release.create_client("reto", "business").get("/members").json["items"]
    assert {member["access"] for member in members} == {"full"}


def test_member_with_assigned_access_sees_their_earlier_upload(restored_release, settings):
    document_id = restored_release.documents["redirected_letter"]
    values = {"id": document_id, "user_id": restored_release.users["nadia"]}
    for statement in (
        "UPDATE documents SET assignee_id = NULL",
        "UPDATE document_events SET actor_id = :user_id WHERE document_id = :id",
    ):
        db.session.execute(text(statement), values)
    db.session.commit()

    upgrade_database(settings.database_url)

    limit_access = "UPDATE memberships SET access = 'assigned' WHERE user_id = :user_id"
    db.session.execute(text(limit_access), values)
    db.session.commit()
    client = restored_release.create_client("nadia", "business")
    assert client.get(f"/documents/{document_id}").status_code == 200
