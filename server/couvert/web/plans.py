"""An account's plan: compare, upgrade, cancel and resume."""

from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from couvert.accounts.errors import AccountNotFoundError
from couvert.accounts.models import Account, Plan
from couvert.accounts.permissions import Permission, has_permission, require_permission
from couvert.accounts.plans import INITIAL_PLANS
from couvert.accounts.queries import get_membership, list_memberships
from couvert.core.errors import ConflictError
from couvert.subscriptions.collection import format_payment_details
from couvert.subscriptions.lifecycle import set_cancellation, upgrade_plan
from couvert.subscriptions.pricing import UPGRADES, build_upgrade_bill
from couvert.subscriptions.queries import (
    find_plan_end,
    find_subscription,
    list_open_bills,
    list_overdue_bills,
)
from couvert.web.login import get_signed_in_user, redirect_to_sign_in, require_login

UPGRADE_RULE = "/upgrade/<any(standard, premium):plan>"

blueprint = Blueprint("plans", __name__, url_prefix="/accounts/<uuid:account_id>")
blueprint.before_request(require_login)


@blueprint.errorhandler(AccountNotFoundError)
def handle_foreign_account(_error: AccountNotFoundError) -> ResponseReturnValue:
    flash("other_login", "form_error")
    return redirect_to_sign_in()


@blueprint.get("")
def show_plans(account_id: UUID) -> str:
    user = get_signed_in_user()
    membership = get_membership(user.id, account_id)
    account = membership.account
    can_manage_plan = has_permission(membership, Permission.MANAGE_PLAN)
    initial_plan = INITIAL_PLANS[account.type]
    sees_all_mail = has_permission(membership, Permission.VIEW_ALL_MAIL)
    overdue_bills = list_overdue_bills(account_id) if sees_all_mail else []
    return render_template(
        "web/plans.html",
        account=account,
        memberships=list_memberships(user.id),
        subscription=find_subscription(account_id),
        plans=(initial_plan, *UPGRADES[initial_plan]),
        plan_end=find_plan_end(account) if sees_all_mail else None,
        overdue_bills=overdue_bills,
        format_payment_details=format_payment_details,
        upgrades=UPGRADES[account.plan] if can_manage_plan and not overdue_bills else (),
        can_manage_plan=can_manage_plan,
        sees_all_mail=sees_all_mail,
    )


@blueprint.get(UPGRADE_RULE)
def show_upgrade_form(account_id: UUID, plan: str) -> ResponseReturnValue:
    account = _get_managed_account(account_id)
    if Plan(plan) not in UPGRADES[account.plan] or list_overdue_bills(account_id):
        return _redirect_to_plans(account_id)
    bill = build_upgrade_bill(account, Plan(plan))
    return render_template(
        "web/upgrade.html", account=account, bill=bill, open_bills=list_open_bills(account_id)
    )


@blueprint.post(UPGRADE_RULE)
def submit_upgrade(account_id: UUID, plan: str) -> ResponseReturnValue:
    try:
        upgrade_plan(_get_managed_account(account_id).id, Plan(plan))
    except ConflictError:
        # The page shows why: the plan is already active, or a bill is overdue.
        return _redirect_to_plans(account_id)
    flash("upgraded")
    return _redirect_to_plans(account_id)


@blueprint.get("/cancel")
def show_cancellation_form(account_id: UUID) -> ResponseReturnValue:
    account = _get_managed_account(account_id)
    subscription = find_subscription(account_id)
    if subscription is None or subscription.is_cancelled:
        return _redirect_to_plans(account_id)
    return render_template(
        "web/cancel.html",
        account=account,
        subscription=subscription,
        initial_plan=INITIAL_PLANS[account.type],
    )


@blueprint.post("/cancel")
def cancel_plan(account_id: UUID) -> ResponseReturnValue:
    if set_cancellation(_get_managed_account(account_id).id, is_cancelled=True):
        flash("cancelled")
    return _redirect_to_plans(account_id)


@blueprint.post("/resume")
def resume_plan(account_id: UUID) -> ResponseReturnValue:
    if set_cancellation(_get_managed_account(account_id).id, is_cancelled=False):
        flash("resumed")
    return _redirect_to_plans(account_id)


def _get_managed_account(account_id: UUID) -> Account:
    membership = get_membership(get_signed_in_user().id, account_id)
    require_permission(membership, Permission.MANAGE_PLAN)
    return membership.account


def _redirect_to_plans(account_id: UUID) -> ResponseReturnValue:
    return redirect(url_for(".show_plans", account_id=account_id))
