from pydantic import Field

from windfirm.api_model import ApiModel, Fraction


class AssessmentResult(ApiModel):
    """Figures stored by Compute, so that a final assessment is never recomputed."""

    method_version: int = Field(ge=1, le=1000)
    crown_area_m2: float
    wind_load_n: float
    load_height_m: float
    bending_moment_nm: float = Field(description="At the governing section.")
    decay_fraction: Fraction = Field(description="At the governing section.")
    critical_wind_speed: float


class CrownReduction(ApiModel):
    """A recommended reduction. It does not change the measured inputs."""

    fraction: Fraction
    height_reduction_m: float
    width_reduction_m: float
    safety_factor: float
