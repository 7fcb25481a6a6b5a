from typing import Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import TEXT_PATTERN, ApiModel, LongText, ShortText, Timestamp

TreeStatus = Literal["unassessed", "stable", "monitor", "critical"]


class Tree(ApiModel):
    """`status`, `latestSafetyFactor` and `lastAssessedAt` follow the latest final assessment."""

    id: UUID
    owner_id: UUID
    tag: str = Field(min_length=1, max_length=60, pattern=TEXT_PATTERN)
    species_name: ShortText
    taxon_id: int | None = Field(ge=1, le=1_000_000)
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    site_name: ShortText
    notes: LongText
    status: TreeStatus
    latest_safety_factor: float | None
    last_assessed_at: Timestamp | None
    created_at: Timestamp
    updated_at: Timestamp
