from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from windfirm.database import OwnerId, RecordRow
from windfirm.inventory.schemas.assessment import Assessment
from windfirm.inventory.schemas.cross_section import CrossSection
from windfirm.inventory.schemas.measurement import Measurement
from windfirm.inventory.schemas.tree import Tree


def create_parent_key(column_name: str, parent_table: str) -> ForeignKeyConstraint:
    """Returns a cascading foreign key to a row of `parent_table` with the same owner."""
    return ForeignKeyConstraint(
        ["owner_id", column_name],
        [f"{parent_table}.owner_id", f"{parent_table}.id"],
        ondelete="CASCADE",
    )


class TreeRow(RecordRow):
    __tablename__ = "trees"
    # Deferred, so that two trees can swap tags in one transaction.
    __table_args__ = (
        UniqueConstraint("normalised_tag", "owner_id", deferrable=True, initially="DEFERRED"),
    )

    owner_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    tag: Mapped[str]
    normalised_tag: Mapped[str]
    species_name: Mapped[str]
    taxon_id: Mapped[int | None]
    lat: Mapped[float]
    lon: Mapped[float]
    site_name: Mapped[str]
    notes: Mapped[str]
    status: Mapped[str]
    latest_safety_factor: Mapped[float | None]
    last_assessed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    def to_record(self) -> Tree:
        return Tree.model_validate(self.get_fields(Tree))


class MeasurementRow(RecordRow):
    __tablename__ = "measurements"
    __table_args__ = (create_parent_key("assessment_id", "assessments"),)

    owner_id: Mapped[OwnerId]
    assessment_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    list_index: Mapped[int]
    kind: Mapped[str]
    value: Mapped[float]
    source: Mapped[str]


class CrossSectionRow(RecordRow):
    __tablename__ = "cross_sections"
    __table_args__ = (create_parent_key("assessment_id", "assessments"),)

    owner_id: Mapped[OwnerId]
    assessment_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    list_index: Mapped[int]
    height_m: Mapped[float]
    outline: Mapped[list[Any]]
    decay_polygons: Mapped[list[Any]]
    tomography_file_key: Mapped[str | None]
    area_m2: Mapped[float | None]
    section_modulus_m3: Mapped[float | None]
    safety_factor: Mapped[float | None]


class AssessmentRow(RecordRow):
    __tablename__ = "assessments"
    __table_args__ = (
        create_parent_key("tree_id", "trees"),
        UniqueConstraint("tree_id", "owner_id", "sequence"),
    )

    owner_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    tree_id: Mapped[UUID]
    state: Mapped[str]
    sequence: Mapped[int]
    height_m: Mapped[float | None]
    crown_base_m: Mapped[float | None]
    crown_width_x_m: Mapped[float | None]
    crown_width_y_m: Mapped[float | None]
    dbh_cm: Mapped[float | None]
    wind_speed: Mapped[float]
    exposure: Mapped[str]
    drag_coeff: Mapped[float]
    wood_strength_mpa: Mapped[float]
    scan_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    safety_factor: Mapped[float | None]
    governing_section_id: Mapped[UUID | None]
    warnings: Mapped[list[Any]]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    finalised_at: Mapped[datetime | None]

    measurements: Mapped[list[MeasurementRow]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=MeasurementRow.list_index
    )
    cross_sections: Mapped[list[CrossSectionRow]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=CrossSectionRow.list_index
    )

    def to_record(self) -> Assessment:
        nested_fields = {
            "measurements": [row.get_fields(Measurement) for row in self.measurements],
            "cross_sections": [row.get_fields(CrossSection) for row in self.cross_sections],
        }
        return Assessment.model_validate(self.get_fields(Assessment) | nested_fields)
