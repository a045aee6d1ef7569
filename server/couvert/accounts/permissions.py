"""What each role may do in an account, beyond processing its documents."""

from enum import StrEnum

from couvert.accounts.errors import AddressNotVerifiedError, RoleForbiddenError
from couvert.accounts.models import AccountType, Membership, Role


class Permission(StrEnum):
    PAY_INVOICES = "pay_invoices"
    MANAGE_BANK_ACCOUNTS = "manage_bank_accounts"
    MANAGE_MEMBERS = "manage_members"
    MANAGE_PLAN = "manage_plan"
    MANAGE_REDIRECTING = "manage_redirecting"
    BLOCK_SENDERS = "block_senders"
    REPLACE_POSTBOX_ADDRESS = "replace_postbox_address"
    PURGE_DOCUMENTS = "purge_documents"
    DELETE_ACCOUNT = "delete_account"


ROLE_PERMISSIONS = {
    Role.OWNER: frozenset(Permission),
    Role.ADMIN: frozenset(Permission) - {Permission.DELETE_ACCOUNT},
    Role.MEMBER: frozenset({Permission.PAY_INVOICES}),
}


def get_permissions(membership: Membership) -> list[Permission]:
    permissions = set(ROLE_PERMISSIONS[membership.role])
    if not membership.may_pay_invoices:
        permissions.discard(Permission.PAY_INVOICES)
    if Permission.PAY_INVOICES in permissions:
        # Blocking a biller discards its later invoices, as dismissing each of them would.
        permissions.add(Permission.BLOCK_SENDERS)
    if membership.account.type == AccountType.PRIVATE:
        permissions.discard(Permission.MANAGE_MEMBERS)
    return sorted(permissions)


def has_permission(membership: Membership, permission: Permission) -> bool:
    return permission in get_permissions(membership)


def require_permission(membership: Membership, permission: Permission) -> None:
    if not has_permission(membership, permission):
        raise RoleForbiddenError(f"The {membership.role} lacks the permission {permission}")


def needs_address_verification(membership: Membership) -> bool:
    """Return whether an unverified address restricts the account. Business accounts need none."""
    is_verified = membership.user is not None and membership.user.address_verified
    return membership.account.type == AccountType.PRIVATE and not is_verified


def require_verified_address(membership: Membership) -> None:
    if needs_address_verification(membership):
        raise AddressNotVerifiedError("The private account needs a verified address")
