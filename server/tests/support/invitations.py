"""Sends and opens invitations through the API."""

from tests.factories.accounts import create_client
from tests.support.mailbox import read_invitation_token

INVITEE_EMAIL = "invitee@example.ch"


def invite_admin(account, inviter):
    """Return the token of the new invitation."""
    create_client(account, inviter).post("/members", json={"email": INVITEE_EMAIL, "role": "admin"})
    return read_invitation_token(INVITEE_EMAIL)


def preview_invitation(client, token):
    return client.post("/invitations/preview", json={"token": token})
