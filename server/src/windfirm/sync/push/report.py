from dataclasses import dataclass, field
from uuid import UUID

from windfirm.errors import ApiError, RefusalCode, RefusedRecord
from windfirm.sync.schemas import Outcome


@dataclass
class PushReport:
    """What has happened to the items of a batch so far, by record id."""

    outcomes: dict[UUID, Outcome] = field(default_factory=dict)
    conflict_copy_ids: dict[UUID, UUID] = field(default_factory=dict)
    refused_records: dict[UUID, RefusedRecord] = field(default_factory=dict)

    def refuse_record(self, record_id: UUID, code: RefusalCode, message: str) -> None:
        self.refused_records[record_id] = RefusedRecord(
            record_id=record_id, code=code, message=message
        )

    def raise_if_refused(self) -> None:
        refusals = list(self.refused_records.values())
        if not refusals:
            return
        message = f"the batch was rolled back; refused record count: {len(refusals)}"
        if all(refusal.code == "duplicateTag" for refusal in refusals):
            raise ApiError(409, "duplicateTag", message, refused_records=refusals)
        raise ApiError(422, "invalidRequest", message, refused_records=refusals)
