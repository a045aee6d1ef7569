from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, PrimaryKey


class OriginalFile(Base):
    """The file as it arrived, once it was unlocked, rotated or split. Its parts share it."""

    __tablename__ = "original_files"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    file_key: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    # The number of documents that were made from it, purged ones included.
    part_count: Mapped[int] = mapped_column(server_default="1")
