"""Addresses of the web app's pages, for e-mails and the phone app."""

from typing import Literal
from urllib.parse import urlsplit
from uuid import UUID

from couvert.core.config import get_settings
from couvert.core.translations import Language


def get_plan_page_url(account_id: UUID) -> str:
    return _get_page_url(f"accounts/{account_id}")


def get_user_plan_page_url(account_id: UUID, user_id: UUID | None) -> str:
    """Return the plan page for the app of `user_id`. It ends another user's web session."""
    return f"{get_plan_page_url(account_id)}?user={user_id}"


def get_invitation_page_url(token: str) -> str:
    return _get_page_url(f"invitation/{token}")


def get_open_app_page_url() -> str:
    """Return the page that opens the phone app. Mail clients remove `couvert://` links."""
    return _get_page_url("open")


def get_document_page_url(account_id: UUID, document_id: UUID) -> str:
    """Return the page that opens `document_id` in the phone app."""
    return _get_page_url(f"open/accounts/{account_id}/documents/{document_id}")


def get_invoice_page_url(account_id: UUID, invoice_id: UUID) -> str:
    """Return the page that opens `invoice_id` in the phone app."""
    return _get_page_url(f"open/accounts/{account_id}/invoices/{invoice_id}")


def get_account_list_page_url(
    account_id: UUID, list_name: Literal["postbox", "invoices", "bank-accounts"]
) -> str:
    """Return the page that opens the list `list_name` of `account_id` in the phone app."""
    return _get_page_url(f"open/accounts/{account_id}/{list_name}")


def get_recovery_page_url() -> str:
    return _get_page_url("recovery")


def get_recovery_stop_page_url(token: str) -> str:
    return _get_page_url(f"recovery/stop/{token}")


def add_page_language(page_url: str, language: Language) -> str:
    separator = "&" if urlsplit(page_url).query else "?"
    return f"{page_url}{separator}language={language}"


def _get_page_url(path: str) -> str:
    return f"{get_settings().public_base_url}/web/{path}"
