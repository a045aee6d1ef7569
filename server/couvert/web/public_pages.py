"""The pages that need no sign-in: the start page, and the targets of links in e-mails."""

from urllib.parse import quote
from uuid import UUID

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from couvert.accounts.invitations import get_invitation
from couvert.accounts.queries import list_memberships
from couvert.core.config import get_settings
from couvert.web.login import end_login, find_signed_in_user

blueprint = Blueprint("public_pages", __name__)


@blueprint.get("/")
def show_home() -> ResponseReturnValue:
    user = find_signed_in_user()
    memberships = list_memberships(user.id) if user else []
    if memberships:
        return redirect(url_for("web.plans.show_plans", account_id=memberships[0].account_id))
    return render_template("web/home.html")


@blueprint.get("/invitation/<token>")
def show_invitation(token: str) -> str:
    return render_template("web/invitation.html", invitation=get_invitation(token), token=token)


@blueprint.get("/open")
def show_app_link() -> str:
    return render_template("web/open_app.html", app_path="")


@blueprint.get("/open/accounts/<uuid:account_id>/<any(postbox,invoices,'bank-accounts'):list_name>")
def show_list_link(account_id: UUID, list_name: str) -> str:
    return render_template("web/open_app.html", app_path=f"accounts/{account_id}/{list_name}")


@blueprint.get("/open/accounts/<uuid:account_id>/<any(documents,invoices):resource>/<uuid:item_id>")
def show_item_link(account_id: UUID, resource: str, item_id: UUID) -> str:
    app_path = f"accounts/{account_id}/{resource}/{item_id}"
    return render_template("web/open_app.html", app_path=app_path)


@blueprint.get("/app/<path:app_path>")
def open_app(app_path: str) -> ResponseReturnValue:
    end_login()
    return redirect(get_settings().app_link_base_url + quote(app_path))
