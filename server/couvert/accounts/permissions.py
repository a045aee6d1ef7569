"""What a member may do in an account, by role and access."""

from enum import StrEnum

from couvert.accounts.errors import AddressNotVerifiedError, RoleForbiddenError
from couvert.accounts.models import AccountType, MemberAccess, Membership, Role


class Permission(StrEnum):
    """An action that not every member may take.

    Attributes:
        VIEW_ALL_MAIL: See every document, and what reveals them, such as the balance and usage.
        CHANGE_CONTENT: Add and process documents and invoices.
        MANAGE_DIRECTORY: Change, merge and delete tags and partners, which affects all mail.
    """

    VIEW_ALL_MAIL = "view_all_mail"
    CHANGE_CONTENT = "change_content"
    MANAGE_DIRECTORY = "manage_directory"
    PAY_INVOICES = "pay_invoices"
    MANAGE_BANK_ACCOUNTS = "manage_bank_accounts"
    MANAGE_MEMBERS = "manage_members"
    MANAGE_PLAN = "manage_plan"
    MANAGE_REDIRECTING = "manage_redirecting"
    BLOCK_SENDERS = "block_senders"
    REPLACE_POSTBOX_ADDRESS = "replace_postbox_address"
    PURGE_DOCUMENTS = "purge_documents"
    EDIT_ACCOUNT = "edit_account"
    HAND_OVER_ACCOUNT = "hand_over_account"
    DELETE_ACCOUNT = "delete_account"


ROLE_PERMISSIONS = {
    Role.OWNER: frozenset(Permission),
    Role.ADMIN: frozenset(Permission) - {Permission.DELETE_ACCOUNT, Permission.HAND_OVER_ACCOUNT},
    Role.MEMBER: frozenset(
        {
            Permission.VIEW_ALL_MAIL,
            Permission.CHANGE_CONTENT,
            Permission.MANAGE_DIRECTORY,
            Permission.PAY_INVOICES,
        }
    ),
}
ACCESS_PERMISSIONS = {
    MemberAccess.FULL: frozenset(Permission),
    MemberAccess.ASSIGNED: frozenset({Permission.CHANGE_CONTENT, Permission.PAY_INVOICES}),
    MemberAccess.READ_ONLY: frozenset({Permission.VIEW_ALL_MAIL}),
}
BUSINESS_PERMISSIONS = frozenset({Permission.EDIT_ACCOUNT, Permission.HAND_OVER_ACCOUNT})
# They publish the owner's mail, or concern the owner's address.
HOUSEHOLD_OWNER_PERMISSIONS = frozenset({Permission.MANAGE_MEMBERS, Permission.MANAGE_REDIRECTING})


def get_permissions(membership: Membership) -> list[Permission]:
    permissions = set(ROLE_PERMISSIONS[membership.role])
    if not membership.may_pay_invoices:
        permissions.discard(Permission.PAY_INVOICES)
    if Permission.PAY_INVOICES in permissions:
        # Blocking a biller discards its later invoices, as dismissing each of them would.
        permissions.add(Permission.BLOCK_SENDERS)
    if membership.account.type == AccountType.PRIVATE:
        permissions -= BUSINESS_PERMISSIONS
        if membership.role != Role.OWNER:
            permissions -= HOUSEHOLD_OWNER_PERMISSIONS
    return sorted(permissions & ACCESS_PERMISSIONS[membership.access])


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
