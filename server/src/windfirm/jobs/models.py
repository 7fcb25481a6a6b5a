from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from windfirm.database import Base


class JobRow(Base):
    """A job that has not finished. Its Celery messages carry only `id` and may be lost."""

    __tablename__ = "jobs"
    __table_args__ = (UniqueConstraint("owner_id", "kind", "record_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[str] = mapped_column(doc="Selects the handler and the Celery queue.")
    record_id: Mapped[UUID] = mapped_column(doc="The record that the job works on.")
    time_limit_s: Mapped[int]
    attempt_count: Mapped[int] = mapped_column(default=0)
    dispatch_at: Mapped[datetime] = mapped_column(default=func.now(), index=True)
