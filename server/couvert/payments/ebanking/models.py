from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.clock import ZURICH
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedBytes, EncryptedText
from couvert.documents.models import OptionalUserId


class PaymentFileFormat(StrEnum):
    PAIN_001 = "pain001"
    QR_BILL = "qr_bill"


MIME_TYPES = {
    PaymentFileFormat.PAIN_001: "application/xml",
    PaymentFileFormat.QR_BILL: "application/pdf",
}
_EXTENSIONS = {PaymentFileFormat.PAIN_001: "xml", PaymentFileFormat.QR_BILL: "pdf"}


class PaymentFile(Base):
    """An export. It is stored, since a bank recognises a repeated file only by its `MsgId`."""

    __tablename__ = "payment_files"
    __table_args__ = (UniqueConstraint("account_id", "client_id"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    client_id: Mapped[UUID]
    author_id: Mapped[OptionalUserId]
    format: Mapped[PaymentFileFormat]
    # None for QR-bills.
    debtor_iban: Mapped[str | None] = mapped_column(EncryptedText)
    # The version of each invoice right after the export, by invoice id.
    invoice_versions: Mapped[dict[str, int]] = mapped_column(JSONB)
    content: Mapped[bytes] = mapped_column(EncryptedBytes, deferred=True)
    created_at: Mapped[CreatedAt]

    @property
    def invoice_ids(self) -> set[UUID]:
        return set(map(UUID, self.invoice_versions))

    @property
    def mime_type(self) -> str:
        return MIME_TYPES[self.format]

    @property
    def file_name(self) -> str:
        day = self.created_at.astimezone(ZURICH).date()
        return f"Couvert-{day}-{self.id.hex[-6:]}.{_EXTENSIONS[self.format]}"
