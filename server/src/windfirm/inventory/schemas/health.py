from datetime import date
from typing import Literal

from pydantic import Field

from windfirm.api_model import ApiModel, FileKey, LongText, ShortText, Timestamp

Defect = Literal[
    "rootDecay",
    "crack",
    "weakFork",
    "cavity",
    "fungalBrackets",
    "deadwood",
    "dieback",
    "barkDamage",
    "soilHeave",
]


class HealthPhoto(ApiModel):
    file_key: FileKey
    caption: ShortText
    taken_at: Timestamp


class Health(ApiModel):
    """The assessor's observations. None of them enters the calculation."""

    vitality: Literal["good", "fair", "poor", "dead"] | None
    defects: list[Defect] = Field(max_length=20)
    photos: list[HealthPhoto] = Field(max_length=24)
    notes: LongText
    recommended_work: LongText
    next_inspection_on: date | None
    priority: Literal["none", "routine", "urgent"]
    carried_over_from: Timestamp | None = Field(
        description="When vitality, defects and priority were observed, until they are confirmed."
    )
