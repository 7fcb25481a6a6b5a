from typing import Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel, ShortText, Timestamp


class Shot(ApiModel):
    """One raw instrument reading."""

    target: Literal["top", "base", "crownBase", "trunk", "firstEdge", "secondEdge", "point"]
    slope_distance_m: float | None
    horizontal_distance_m: float | None
    inclination_deg: float | None
    azimuth_deg: float | None
    height_m: float | None
    diameter_cm: float | None
    pressure_hpa: float | None
    temperature_c: float | None
    taken_at: Timestamp


class Measurement(ApiModel):
    id: UUID
    kind: Literal["height", "crownBase", "distance", "dbh", "crownWidth"]
    axis: Literal["x", "y"] | None = Field(description="Set when kind is crownWidth.")
    value: float = Field(description="Centimetres when kind is dbh, otherwise metres.")
    uncertainty: float | None = Field(ge=0, description="In the unit of value.")
    source: Literal["manual", "rangefinder", "altimeter", "scan"]
    method: Literal[
        "direct",
        "girth",
        "sine",
        "tangent",
        "barometric",
        "edgeShots",
        "edgeSum",
        "edgeDifference",
        "scan",
    ]
    instrument_name: ShortText | None
    note: ShortText = Field(description="What a plain distance was measured to.")
    shots: list[Shot] = Field(max_length=100)
    measured_at: Timestamp
    is_selected: bool = Field(description="Whether the assessment's field holds this value.")
    is_carried_over: bool = Field(description="Copied from an earlier assessment, unconfirmed.")
    is_pending: bool = Field(
        description="Awaits the user's decision: implausible, or at odds with the selected value."
    )
