from sqlalchemy.orm import Mapped

from couvert.core.database import Base, PrimaryKey


class PendingFilePurge(Base):
    """A purged account whose files are not yet deleted. `id` is the id that the account had."""

    __tablename__ = "pending_file_purges"

    id: Mapped[PrimaryKey]
