from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel, Fraction
from windfirm.inventory.schemas.result_warning import ResultWarning


class DirectionalModulus(ApiModel):
    bearing_deg: float = Field(description="Where the wind comes from, clockwise from north.")
    section_modulus_m3: float


class SectionResult(ApiModel):
    id: UUID
    height_m: float
    outline_area_m2: float = Field(description="Over bark, decay included.")
    area_m2: float = Field(description="Sound wood only.")
    solid_section_modulus_m3: float = Field(description="Under bark, as if there were no decay.")
    section_modulus_m3: float
    directions: list[DirectionalModulus] = Field(max_length=8, description="The weakest is first.")
    decay_fraction: Fraction = Field(description="Of the area under bark.")
    strength_loss_fraction: Fraction
    thinnest_wall_cm: float | None = Field(description="Under bark. Null without decay.")
    wall_ratio: float | None = Field(description="The thinnest wall over the mean radius.")
    is_cavity_open: bool
    piece_count: int = Field(ge=0, le=1000, description="Separate pieces of sound wood.")
    bending_moment_nm: float
    safety_factor: float
    solid_safety_factor: float


class Uncertainty(ApiModel):
    """The uncertainty taken for each input, and the range of the safety factor that follows."""

    height_m: float
    crown_base_m: float
    crown_width_m: float
    section_size_fraction: Fraction
    min_safety_factor: float
    max_safety_factor: float


class AssessmentResult(ApiModel):
    """Figures stored by Compute, so that a final assessment is never recomputed."""

    method_version: int = Field(ge=1, le=1000)
    crown_width_m: float = Field(description="The wider of the two axes.")
    crown_area_m2: float
    effective_wind_speed: float = Field(description="After the exposure factor, in m/s.")
    wind_load_n: float
    load_height_m: float
    bending_moment_nm: float = Field(description="At the governing section.")
    decay_fraction: Fraction = Field(description="At the governing section.")
    critical_wind_speed: float
    hurricane_safety_factor: float = Field(description="At a wind speed of 32.7 m/s.")
    uncertainty: Uncertainty
    sections: list[SectionResult] = Field(min_length=1, max_length=20)
    warnings: list[ResultWarning] = Field(max_length=200)


class CrownReduction(ApiModel):
    """A recommended reduction. It does not change the measured inputs."""

    fraction: Fraction
    height_reduction_m: float
    width_reduction_m: float
    safety_factor: float
