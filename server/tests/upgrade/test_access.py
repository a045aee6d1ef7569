import pytest
from sqlalchemy import text

from couvert.core.database import db
from couvert.core.migration import upgrade_database


@pytest.fixture
def upgrade_after(restored_release, settings):
    """Return a function that runs SQL on the release's data, and then the migrations."""

    def run_and_upgrade(statement):
        db.session.execute(text(statement), restored_release.users | restored_release.accounts)
        db.session.commit()
        upgrade_database(settings.database_url)
        return restored_release

    return run_and_upgrade


def get_invitation_error(client, release):
    body = {"token": release.invitation_token}
    return client.post("/invitations/preview", json=body).json.get("code")


def list_members(release):
    return release.create_client("reto", "business").get("/members").json["items"]


def get_login_deletion_time(release):
    return release.create_client("lena").get("/me").json["deletionDueAt"]


def test_stored_invitation_ends_when_an_admin_is_revoked(client, release):
    [admin] = [item for item in list_members(release) if item["userId"] == release.users["lena"]]

    release.create_client("reto", "business").delete(f"/members/{admin['id']}")

    assert get_invitation_error(client, release) == "invitation_revoked"


def test_upgrade_ends_an_invitation_that_a_revoked_admin_may_have_sent(client, upgrade_after):
    release = upgrade_after(
        "UPDATE memberships SET status = 'revoked' WHERE user_id = :lena AND role = 'admin'"
    )

    assert get_invitation_error(client, release) == "invitation_revoked"


def test_members_keep_the_pay_permission(upgrade_after):
    release = upgrade_after("UPDATE memberships SET may_pay_invoices = true")

    assert {member["mayPayInvoices"] for member in list_members(release)} == {True}


def test_active_redirecting_names_its_address(release):
    [business] = release.create_client("nadia", "business").get("/accounts").json["items"]

    assert business["redirectAddress"]["town"] == "Bern"


def test_pending_deletion_of_the_only_account_still_includes_the_login(upgrade_after):
    release = upgrade_after(
        "WITH removed AS (DELETE FROM memberships WHERE user_id = :lena AND role = 'admin') "
        "UPDATE accounts SET deletion_due_at = '2027-02-08T12:00Z' WHERE id = :private"
    )

    assert get_login_deletion_time(release) == "2027-02-08T12:00:00+00:00"


def test_pending_deletion_of_a_business_member_still_keeps_the_login(upgrade_after):
    release = upgrade_after(
        "UPDATE accounts SET deletion_due_at = '2027-02-08T12:00Z' WHERE id = :private"
    )

    assert get_login_deletion_time(release) is None
