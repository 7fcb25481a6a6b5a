from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from windfirm.database import OwnerId, RecordRow
from windfirm.inventory.models import create_parent_key
from windfirm.scans.schemas import Scan, ScanJob


class ScanRow(RecordRow):
    __tablename__ = "scans"
    __table_args__ = (create_parent_key("assessment_id", "assessments"),)

    owner_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    assessment_id: Mapped[UUID] = mapped_column(index=True)
    method: Mapped[str]
    file_key: Mapped[str] = mapped_column(index=True)
    point_count: Mapped[int]
    upload_state: Mapped[str]
    job: Mapped[dict[str, Any] | None]
    captured_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    def to_record(self) -> Scan:
        return Scan.model_validate(self.get_fields(Scan))

    def set_job(self, job: ScanJob) -> None:
        self.job = job.model_dump(by_alias=False)
