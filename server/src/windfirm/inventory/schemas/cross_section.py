from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel, FileKey, Fraction, ShortText, Timestamp

MAX_VERTEX_COUNT = 1024

Polygon = Annotated[list[tuple[float, float]], Field(max_length=MAX_VERTEX_COUNT)]


class OutlineExtraction(ApiModel):
    """Where an outline lies in its scan, and how much of it the scan shows."""

    scan_id: UUID
    origin_m: tuple[float, float, float] = Field(description="The outline's (0, 0) in the scan.")
    normal: tuple[float, float, float] = Field(description="Unit vector along the stem.")
    coverage: Fraction
    inferred_edge_indices: list[int] = Field(
        max_length=MAX_VERTEX_COUNT, description="Edge i runs from vertex i to vertex i + 1."
    )
    lean_deg: float
    stem_count: int = Field(ge=1, le=1000)
    needs_review: bool
    is_edited: bool


class Tomogram(ApiModel):
    """How the file at `tomographyFileKey` is positioned and thresholded."""

    file_name: ShortText
    point_count: int
    extent: Polygon = Field(description="Convex hull of all points, in the file's coordinates.")
    decay_hull: Polygon | None = Field(description="Untrimmed, in the file's coordinates.")
    percentile95_decay_hull: Polygon | None = Field(
        description="The alternative to the median's decayHull. Null once the reference is settled."
    )
    decay_polygon_count: int = Field(
        ge=0, description="The section's first decayPolygons are decayHull, placed and trimmed."
    )
    placement: Literal["original", "centred", "manual"]
    offset_m: tuple[float, float]
    rotation_deg: float = Field(description="Clockwise, about the centroid of extent.")
    reference: Literal["median", "percentile95", "typed"]
    reference_velocity_ms: float
    is_reference_choice_pending: bool = Field(
        description="The user has yet to choose the reference or classify a gap. "
        "Blocks Finalise while true."
    )
    is_slow_throughout: bool
    has_reading_gap: bool = Field(
        description="Its points enclose an unsampled area, which counts as sound wood."
    )


class CrossSection(ApiModel):
    id: UUID
    height_m: float
    outline: Polygon = Field(description="Over bark, in metres; x is east and y is north.")
    outline_source: Literal["circle", "ellipse", "drawn", "scan"]
    outline_measured_at: Timestamp
    is_outline_carried_over: bool
    extraction: OutlineExtraction | None
    bark_thickness_cm: float = Field(ge=0)
    decay_polygons: list[Polygon] = Field(max_length=32)
    decay_measured_at: Timestamp | None = Field(description="Null when assumed solid.")
    is_decay_carried_over: bool
    is_decay_position_unconfirmed: bool = Field(
        description="The outline changed after the decay was recorded."
    )
    tomography_file_key: FileKey | None
    tomogram: Tomogram | None
    area_m2: float | None
    section_modulus_m3: float | None
    safety_factor: float | None
