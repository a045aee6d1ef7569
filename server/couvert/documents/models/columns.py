"""Column types that refer to documents and users."""

from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import mapped_column

DocumentId = Annotated[UUID, mapped_column(ForeignKey("documents.id", ondelete="CASCADE"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]
# Content in a business account outlives the login of the employee who wrote it.
OptionalUserId = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]
SequenceNumber = Annotated[int, mapped_column(BigInteger, Identity())]
