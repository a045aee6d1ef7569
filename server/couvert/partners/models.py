from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText


class PartnerKind(StrEnum):
    PERSON = "person"
    COMPANY = "company"


class IdentifierKind(StrEnum):
    NAME = "name"
    EMAIL = "email"
    IBAN = "iban"


class Partner(Base):
    """A contact."""

    __tablename__ = "partners"
    __table_args__ = (
        Index("ix_partners_account_id", "account_id"),
        UniqueConstraint("account_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    client_id: Mapped[UUID | None]
    # The request that last merged another partner into this one.
    merge_client_id: Mapped[UUID | None]
    # None if it was read from a bill, or entered with release 1.0.0.
    added_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[PartnerKind]
    name: Mapped[str] = mapped_column(EncryptedText)
    iban: Mapped[str | None] = mapped_column(EncryptedText)
    email: Mapped[str | None] = mapped_column(EncryptedText)
    # Both are None if `iban` was read from a bill, or entered with release 1.0.0.
    iban_changed_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    iban_changed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def is_from_bill(self) -> bool:
        """Whether it was created for the creditor of a bill, and not by a user's request."""
        return self.client_id is None

    @property
    def identifiers(self) -> dict[IdentifierKind, str]:
        values = {
            IdentifierKind.NAME: self.name,
            IdentifierKind.EMAIL: self.email,
            IdentifierKind.IBAN: self.iban,
        }
        return {kind: value for kind, value in values.items() if value}


class PartnerAlias(Base):
    """A former identifier of a partner, or that of a sender whom a user assigned to it."""

    __tablename__ = "partner_aliases"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    # None if the user chose "No partner" for the sender.
    partner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("partners.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[IdentifierKind]
    value: Mapped[str] = mapped_column(EncryptedText)
