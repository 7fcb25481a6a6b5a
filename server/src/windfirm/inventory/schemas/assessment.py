from typing import Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel, LongText, ShortText, Timestamp
from windfirm.inventory.schemas.cross_section import CrossSection
from windfirm.inventory.schemas.health import Health
from windfirm.inventory.schemas.measurement import Measurement
from windfirm.inventory.schemas.result import AssessmentResult, CrownReduction


class Assessment(ApiModel):
    """One aggregate. A draft may hold missing or out-of-range inputs."""

    id: UUID
    tree_id: UUID
    owner_id: UUID
    state: Literal["draft", "computed", "final"]
    sequence: int = Field(ge=1, le=1_000_000)
    height_m: float | None
    crown_base_m: float | None
    crown_width_x_m: float | None
    crown_width_y_m: float | None
    dbh_cm: float | None
    wind_speed: float = Field(description="Peak gust in open country, in m/s.")
    exposure: Literal["open", "suburban", "urban"]
    drag_coeff: float
    wood_strength_mpa: float = Field(alias="woodStrengthMPa")
    wood_strength_basis: Literal["species", "genus", "fallback", "override"]
    measurements: list[Measurement] = Field(max_length=200)
    cross_sections: list[CrossSection] = Field(max_length=20)
    scan_ids: list[UUID] = Field(max_length=20, description="The last scan is the one in use.")
    health: Health
    safety_factor: float | None
    governing_section_id: UUID | None
    warnings: list[LongText] = Field(max_length=200)
    result: AssessmentResult | None
    crown_reduction: CrownReduction | None
    assessor_name: ShortText
    created_at: Timestamp
    updated_at: Timestamp
    finalised_at: Timestamp | None
