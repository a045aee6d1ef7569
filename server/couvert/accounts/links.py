"""Addresses of the web app's pages, for e-mails and the phone app."""

from uuid import UUID

from couvert.core.config import get_settings


def get_plan_page_url(account_id: UUID) -> str:
    return _get_page_url(f"accounts/{account_id}")


def get_invitation_page_url(token: str) -> str:
    return _get_page_url(f"invitation/{token}")


def get_open_app_page_url() -> str:
    """Return the page that opens the phone app. Mail clients remove `couvert://` links."""
    return _get_page_url("open")


def _get_page_url(path: str) -> str:
    return f"{get_settings().public_base_url}/web/{path}"
