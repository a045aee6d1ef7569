from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText


class PartnerKind(StrEnum):
    PERSON = "person"
    COMPANY = "company"


class Partner(Base):
    """A contact. The `*_hash` columns are keyed hashes for lookups on the encrypted values."""

    __tablename__ = "partners"
    __table_args__ = (
        Index("ix_partners_account_id", "account_id"),
        UniqueConstraint("account_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    client_id: Mapped[UUID | None]
    kind: Mapped[PartnerKind]
    name: Mapped[str] = mapped_column(EncryptedText)
    name_hash: Mapped[bytes]
    iban: Mapped[str | None] = mapped_column(EncryptedText)
    iban_hash: Mapped[bytes | None]
    email: Mapped[str | None] = mapped_column(EncryptedText)
    email_hash: Mapped[bytes | None]
    created_at: Mapped[CreatedAt]
