from typing import Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel, ShortText, Timestamp


class User(ApiModel):
    id: UUID
    email: str
    display_name: ShortText
    units: Literal["metric", "imperial"]
    default_wind_speed: float = Field(ge=10, le=60, description="Peak gust in m/s.")
    created_at: Timestamp
    updated_at: Timestamp
