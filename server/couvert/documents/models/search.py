from datetime import datetime

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, PrimaryKey
from couvert.core.encrypted_types import EncryptedText, RowCiphertext
from couvert.documents.models.columns import DocumentId, UserId


class TermList(Base):
    """The encrypted search terms of the document with the same `id`.

    Every edit draws a new random `version`. Processes cache term lists by version, so that no
    cache needs invalidation.
    """

    __tablename__ = "term_lists"

    id: Mapped[DocumentId] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, unique=True)
    ciphertext: Mapped[bytes] = mapped_column(RowCiphertext)


class RecentSearch(Base):
    """One entry of a user's search history in an account."""

    __tablename__ = "recent_searches"
    __table_args__ = (UniqueConstraint("account_id", "user_id", "criteria_hash"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    user_id: Mapped[UserId]
    criteria_json: Mapped[str] = mapped_column(EncryptedText)
    criteria_hash: Mapped[bytes]
    searched_at: Mapped[datetime]
