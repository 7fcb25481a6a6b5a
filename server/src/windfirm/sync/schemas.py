from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from windfirm.accounts.schemas import User
from windfirm.api_model import ApiModel, FileKey, Timestamp
from windfirm.inventory.schemas.assessment import Assessment
from windfirm.inventory.schemas.tree import Tree
from windfirm.scans.schemas import Scan

MAX_PUSH_ITEM_COUNT = 10_000

Table = Literal["users", "trees", "assessments", "scans"]
Outcome = Literal["applied", "rejectedStale", "rejectedFinal"]


class BaseChange(ApiModel):
    record_id: UUID
    op: Literal["upsert", "delete"] = Field(description="`record` is null when op is delete.")
    updated_at: Timestamp


class UserChange(BaseChange):
    table: Literal["users"]
    record: User | None


class TreeChange(BaseChange):
    table: Literal["trees"]
    record: Tree | None


class AssessmentChange(BaseChange):
    table: Literal["assessments"]
    record: Assessment | None


class ScanChange(BaseChange):
    table: Literal["scans"]
    record: Scan | None


class UserPushItem(UserChange):
    id: UUID


class TreePushItem(TreeChange):
    id: UUID


class AssessmentPushItem(AssessmentChange):
    id: UUID


class ScanPushItem(ScanChange):
    id: UUID


Change = Annotated[
    UserChange | TreeChange | AssessmentChange | ScanChange, Field(discriminator="table")
]
PushItem = Annotated[
    UserPushItem | TreePushItem | AssessmentPushItem | ScanPushItem, Field(discriminator="table")
]


class PushRequest(ApiModel):
    items: list[PushItem] = Field(max_length=MAX_PUSH_ITEM_COUNT)


class PushResult(ApiModel):
    record_id: UUID
    outcome: Outcome
    server_record: Change = Field(description="The stored record or tombstone, as a pull gives it.")
    conflict_copy_id: UUID | None = Field(
        description="The new assessment that holds the pushed version, if one was stored."
    )
    missing_file_keys: list[FileKey] = Field(
        description="Files of the pushed or stored record that the server is waiting for."
    )


class PushReply(ApiModel):
    results: list[PushResult] = Field(description="In the order of the items.")


class PullReply(ApiModel):
    changes: list[Change]
    next_since: str = Field(description="Opaque: send it back unchanged as `since`.")
    has_more: bool
