from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from windfirm.database import Base, OwnerId


class ChangeRow(Base):
    """The latest change to a record. It is the record's tombstone when `op` is "delete"."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "owner_id", "changed_at", unique=True),)

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[OwnerId]
    table_name: Mapped[str] = mapped_column(primary_key=True)
    op: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(doc="From a device's clock; settles conflicts.")
    changed_at: Mapped[datetime] = mapped_column(doc="From the server's clock; the pull cursor.")
