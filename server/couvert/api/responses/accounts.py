from couvert.accounts.links import get_user_plan_page_url
from couvert.accounts.mail_refusals import find_mail_refusal
from couvert.accounts.models import Membership
from couvert.accounts.permissions import (
    Permission,
    get_permissions,
    has_permission,
    needs_address_verification,
)
from couvert.accounts.plans import PLAN_LIMITS, STARTER_UPLOAD_LIMIT
from couvert.core.config import get_settings
from couvert.core.mail import get_attachment_limit_bytes
from couvert.ledger.reversals import sum_uncovered_reversals
from couvert.subscriptions.queries import find_plan_end


def describe_account(membership: Membership) -> dict[str, object]:
    """Return the values of `AccountSchema`: the account as the holder of `membership` sees it."""
    account = membership.account
    limits = PLAN_LIMITS[account.plan]
    # Each of the totals, and an unpaid subscription bill, would reveal hidden mail or payments.
    sees_all = has_permission(membership, Permission.VIEW_ALL_MAIL)
    return {
        "id": account.id,
        "type": account.type,
        "name": account.name,
        "business_address": account.business_address,
        "postbox_email": account.postbox_email,
        "role": membership.role,
        "access": membership.access,
        "visibility_version": membership.visibility_version,
        "permissions": get_permissions(membership),
        "needs_address_verification": needs_address_verification(membership),
        "plan": account.plan,
        "plan_end": find_plan_end(account) if sees_all else None,
        "starter_uploads_used": account.starter_uploads_used if sees_all else None,
        "starter_upload_limit": STARTER_UPLOAD_LIMIT,
        "storage_used_bytes": account.storage_used_bytes if sees_all else None,
        "storage_limit_bytes": limits.storage_bytes,
        "mail_refusal": find_mail_refusal(account),
        "forwarding_limit_bytes": get_attachment_limit_bytes(),
        "plan_allows_redirecting": limits.allows_redirecting,
        "redirect_status": account.redirect_status,
        "redirect_address": account.redirect_address,
        "redirect_code": account.redirect_code,
        "is_transaction_account_enabled": get_settings().transaction_account_enabled,
        "balance_chf": account.balance_chf if sees_all else None,
        "uncovered_reversal_chf": sum_uncovered_reversals(account.id) if sees_all else None,
        "deletion_due_at": account.deletion_due_at,
        "web_app_url": get_user_plan_page_url(account.id, membership.user_id),
    }
