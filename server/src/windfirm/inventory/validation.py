"""Rules that span several fields or depend on an assessment's state."""

from collections.abc import Iterator

from windfirm.inventory.schemas.assessment import Assessment
from windfirm.inventory.schemas.tree import Tree

MIN_VERTEX_COUNT = 3
HEIGHT_RANGE_M = (1, 120)
DBH_RANGE_CM = (5, 1000)
WIND_SPEED_RANGE = (10, 60)


def find_tree_problems(tree: Tree) -> Iterator[str]:
    if not tree.tag.strip():
        yield "tag must not be blank"


def find_assessment_problems(assessment: Assessment) -> Iterator[str]:
    """Yields a message for each broken rule. A draft's inputs are not checked."""
    if len({row.id for row in assessment.measurements}) < len(assessment.measurements):
        yield "measurements must have distinct ids"
    if len({row.id for row in assessment.cross_sections}) < len(assessment.cross_sections):
        yield "crossSections must have distinct ids"
    if assessment.state != "draft":
        yield from _find_dimension_problems(assessment)
        yield from _find_site_problems(assessment)
        yield from _find_section_problems(assessment)
        yield from _find_result_problems(assessment)


def _find_dimension_problems(assessment: Assessment) -> Iterator[str]:
    height_m, crown_base_m = assessment.height_m, assessment.crown_base_m
    yield from _check_range("heightM", height_m, HEIGHT_RANGE_M)
    if height_m is not None and (crown_base_m is None or not 0 <= crown_base_m < height_m):
        yield f"crownBaseM must be from 0 to below heightM {height_m}, got {crown_base_m}"
    widths_m = [assessment.crown_width_x_m, assessment.crown_width_y_m]
    given_widths_m = [width_m for width_m in widths_m if width_m is not None]
    if not given_widths_m or min(given_widths_m) <= 0:
        yield f"crownWidthXM or crownWidthYM must be given, and positive, got {widths_m}"
    if assessment.dbh_cm is not None:
        yield from _check_range("dbhCm", assessment.dbh_cm, DBH_RANGE_CM)


def _find_site_problems(assessment: Assessment) -> Iterator[str]:
    yield from _check_range("windSpeed", assessment.wind_speed, WIND_SPEED_RANGE)
    if assessment.drag_coeff <= 0:
        yield f"dragCoeff must be positive, got {assessment.drag_coeff}"
    if assessment.wood_strength_mpa <= 0:
        yield f"woodStrengthMPa must be positive, got {assessment.wood_strength_mpa}"


def _find_section_problems(assessment: Assessment) -> Iterator[str]:
    if not assessment.cross_sections:
        yield "crossSections must not be empty"
    for index, section in enumerate(assessment.cross_sections):
        if section.height_m < 0:
            yield f"crossSections.{index}.heightM must be at least 0, got {section.height_m}"
        vertex_count = min(len(polygon) for polygon in [section.outline, *section.decay_polygons])
        if vertex_count < MIN_VERTEX_COUNT:
            yield (
                f"each polygon of crossSections.{index} must have at least "
                f"{MIN_VERTEX_COUNT} vertices, got {vertex_count}"
            )


def _find_result_problems(assessment: Assessment) -> Iterator[str]:
    if assessment.safety_factor is None or assessment.safety_factor < 0:
        yield f"safetyFactor must be at least 0, got {assessment.safety_factor}"
    if assessment.result is None:
        yield f"result must be set when state is {assessment.state}"
    if assessment.governing_section_id not in {row.id for row in assessment.cross_sections}:
        yield f"governingSectionId must be in crossSections, got {assessment.governing_section_id}"
    if assessment.state == "final" and assessment.finalised_at is None:
        yield "finalisedAt must be set when state is final"


def _check_range(name: str, value: float | None, bounds: tuple[float, float]) -> Iterator[str]:
    minimum, maximum = bounds
    if value is None or not minimum <= value <= maximum:
        yield f"{name} must be from {minimum} to {maximum}, got {value}"
