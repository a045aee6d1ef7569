from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import Base, db
from couvert.core.encrypted_types import EncryptedText


class SpoolOrder(Base):
    """A payment that `FileBankGateway` has accepted. The payment's row lock protects it.

    Each payment has a file of its own, so a purge never affects another account's file.
    """

    __tablename__ = "spool_orders"

    payment_id: Mapped[UUID] = mapped_column(
        ForeignKey("payments.id", ondelete="CASCADE"), primary_key=True
    )
    # The pain.001 file. None until the cut-off, and constant from then on.
    content: Mapped[str | None] = mapped_column(EncryptedText)
    # Identifies the staged file of the latest delivery. None while a delivery is outstanding.
    delivery_id: Mapped[UUID | None]
    delivery_count: Mapped[int] = mapped_column(default=0)


def find_spool_order(payment_id: UUID) -> SpoolOrder | None:
    return db.session.get(SpoolOrder, payment_id, populate_existing=True)
