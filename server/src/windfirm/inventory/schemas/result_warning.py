"""Warnings as codes and values, so that the app can word them in the reader's units."""

from typing import Annotated, Literal

from pydantic import Field

from windfirm.api_model import ApiModel, Timestamp

SectionHeights = Annotated[list[float], Field(min_length=1, max_length=20)]
MeasurementKinds = Annotated[
    list[Literal["height", "crownBase", "distance", "dbh", "crownWidth"]],
    Field(min_length=1, max_length=5),
]


class SectionsWarning(ApiModel):
    code: Literal[
        "noSoundWood",
        "splitWood",
        "thinWall",
        "irregularTrunk",
        "slowTomogram",
        "percentileReference",
        "tomogramSizeMismatch",
        "tomogramOutsideOutline",
        "tomogramReadingGap",
        "decayAtTomogramEdge",
        "circleDiffersFromDbh",
        "decayPositionUnconfirmed",
        "outlineInferred",
        "outlineNeedsReview",
    ]
    section_heights_m: SectionHeights


class LeanWarning(ApiModel):
    code: Literal["lean"]
    lean_deg: float


class MultipleStemsWarning(ApiModel):
    code: Literal["multipleStems"]
    stem_count: int = Field(ge=2, le=1000)


class FallbackWoodStrengthWarning(ApiModel):
    code: Literal["fallbackWoodStrength"]
    wood_strength_mpa: float = Field(alias="woodStrengthMPa")


class DisagreementWarning(ApiModel):
    code: Literal["sourcesDisagree"]
    kinds: MeasurementKinds


class CarriedMeasurementsWarning(ApiModel):
    code: Literal["measurementsCarriedOver"]
    kinds: MeasurementKinds
    measured_at: Timestamp


class CarriedSectionsWarning(ApiModel):
    code: Literal["outlineCarriedOver", "decayCarriedOver"]
    section_heights_m: SectionHeights
    measured_at: Timestamp


ResultWarning = (
    SectionsWarning
    | LeanWarning
    | MultipleStemsWarning
    | FallbackWoodStrengthWarning
    | DisagreementWarning
    | CarriedMeasurementsWarning
    | CarriedSectionsWarning
)
