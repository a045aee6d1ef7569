"""The tables that "Download all my data" adds to the export of an account's documents."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, has_permission
from couvert.auth.models import User
from couvert.core.translations import Language
from couvert.documents.models import Comment, Document
from couvert.exports.batches import read_in_batches
from couvert.exports.confirmations import describe_source
from couvert.exports.csv_format import Cells, stream_table, translate_label
from couvert.ledger.models import TransactionMovement
from couvert.partners.directory import get_visible_details, list_partners
from couvert.payments.models import Payment
from couvert.swiss_payments.iban import format_iban
from couvert.swiss_payments.references import format_reference

_PROFILE_COLUMNS = (
    *("name", "email", "birth_date", "address"),
    *("registered_at", "terms_accepted_at", "terms_version"),
)
_COMMENT_COLUMNS = ("received", "sender", "title", "created_at", "author", "comment")
_PARTNER_COLUMNS = ("name", "kind", "iban", "email")
_PAYMENT_COLUMNS = (
    *("created_at", "execution_date", "status", "creditor", "iban", "reference", "message"),
    *("amount", "currency", "source", "payer", "bank_message"),
)
_MOVEMENT_COLUMNS = ("booking_date", "kind", "amount", "currency", "creditor", "reference")


def stream_account_tables(membership: Membership, user: User) -> dict[str, Iterator[bytes]]:
    """Return the CSV files by name. Iterating needs no application context."""
    account_id, language = membership.account_id, user.language
    tables: dict[str, tuple[Sequence[str], Iterable[Cells]]] = {
        "profile.csv": (_PROFILE_COLUMNS, [_describe_user(user)]),
        "comments.csv": (_COMMENT_COLUMNS, _describe_comments(account_id)),
        "partners.csv": (_PARTNER_COLUMNS, _describe_partners(membership, language)),
        "payments.csv": (_PAYMENT_COLUMNS, _describe_payments(account_id, language)),
    }
    if has_permission(membership, Permission.VIEW_ALL_MAIL):
        tables["movements.csv"] = (_MOVEMENT_COLUMNS, _describe_movements(account_id, language))
    return {name: stream_table(columns, rows, language) for name, (columns, rows) in tables.items()}


def _describe_user(user: User) -> Cells:
    address = user.private_address
    return {
        "name": user.name,
        "email": user.email,
        "birth_date": user.iso_birth_date and date.fromisoformat(user.iso_birth_date),
        "address": f"{address.street}, {address.postal_code} {address.town}" if address else None,
        "registered_at": user.created_at,
        "terms_accepted_at": user.terms_accepted_at,
        "terms_version": user.terms_version,
    }


def _describe_comments(account_id: UUID) -> Iterator[Cells]:
    statement = (
        select(Comment)
        .join(Comment.document)
        .where(Document.account_id == account_id)
        .options(
            contains_eager(Comment.document)
            .load_only(Document.title, Document.sender_name, Document.received_at)
            .joinedload(Document.sender_partner)
        )
    )
    return (
        {
            "received": comment.document.received_at,
            "sender": comment.document.sender_display_name,
            "title": comment.document.title,
            "created_at": comment.created_at,
            "author": comment.author_name,
            "comment": comment.text,
        }
        for comment in read_in_batches(statement, [Comment.sequence_number])
    )


def _describe_partners(membership: Membership, language: Language) -> Iterator[Cells]:
    partners = list_partners(membership.account_id)
    partner_details = [get_visible_details(partner, membership) for partner in partners]
    return (
        {
            "name": details.name,
            "kind": translate_label(language, f"partner_kind.{details.kind}"),
            "iban": details.iban and format_iban(details.iban),
            "email": details.email,
        }
        for details in partner_details
    )


def _describe_payments(account_id: UUID, language: Language) -> Iterator[Cells]:
    statement = (
        select(Payment)
        .filter_by(account_id=account_id)
        .options(joinedload(Payment.bank_account), joinedload(Payment.confirmed_by))
    )
    return (
        {
            "created_at": payment.created_at,
            "execution_date": payment.execution_date,
            "status": translate_label(language, f"payment_status.{payment.status}"),
            "creditor": payment.creditor_name,
            "iban": format_iban(payment.iban),
            "reference": payment.reference and format_reference(payment.reference),
            "message": payment.message,
            "amount": payment.amount,
            "currency": payment.currency,
            "source": describe_source(payment, language),
            "payer": payment.confirmed_by.name if payment.confirmed_by else None,
            "bank_message": payment.bank_message,
        }
        for payment in read_in_batches(statement, [Payment.created_at, Payment.id])
    )


def _describe_movements(account_id: UUID, language: Language) -> Iterator[Cells]:
    statement = select(TransactionMovement).filter_by(account_id=account_id)
    order_columns = [TransactionMovement.booking_date, TransactionMovement.sequence_number]
    return (
        {
            "booking_date": movement.booking_date,
            "kind": translate_label(language, f"movement_kind.{movement.kind}"),
            "amount": movement.amount,
            "currency": "CHF",
            "creditor": movement.creditor_name,
            "reference": movement.reference and format_reference(movement.reference),
        }
        for movement in read_in_batches(statement, order_columns)
    )
