import pytest
from sqlalchemy import text

from couvert.core.database import db
from couvert.core.migration import upgrade_database
from tests.support.documents import get_detail


@pytest.mark.parametrize(("status", "is_assigned"), [("active", True), ("revoked", False)])
def test_document_stays_assigned_only_to_an_active_member(
    restored_release, settings, status, is_assigned
):
    document_id = restored_release.documents["redirected_letter"]
    values = {"id": document_id, "user_id": restored_release.users["nadia"], "status": status}
    db.session.execute(text("UPDATE documents SET assignee_id = :user_id WHERE id = :id"), values)
    db.session.execute(
        text("UPDATE memberships SET status = :status WHERE user_id = :user_id"), values
    )
    db.session.commit()

    upgrade_database(settings.database_url)

    document = get_detail(restored_release.create_client("reto", "business"), document_id)
    assert (document["assignee"] is not None) is is_assigned
