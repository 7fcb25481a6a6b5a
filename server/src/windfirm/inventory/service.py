"""Stores trees and assessments, with the fields that the server derives."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from windfirm.files.references import add_file_references, list_assessment_file_keys
from windfirm.inventory.models import AssessmentRow, CrossSectionRow, MeasurementRow, TreeRow
from windfirm.inventory.schemas.assessment import Assessment
from windfirm.inventory.schemas.tree import Tree, TreeStatus
from windfirm.sync.transaction import AccountTransaction

MIN_STABLE_SAFETY_FACTOR = 1.5
MIN_MONITOR_SAFETY_FACTOR = 1.0
UNASSESSED_TREE_FIELDS = {
    "status": "unassessed",
    "latest_safety_factor": None,
    "last_assessed_at": None,
}


def normalise_tag(tag: str) -> str:
    return tag.strip().lower()


def store_trees(transaction: AccountTransaction, trees: Sequence[Tree]) -> None:
    """Inserts or replaces `trees`, keeping the fields that follow from their assessments."""
    if not trees:
        return
    rows = [
        TreeRow.get_column_values(
            tree,
            owner_id=transaction.owner_id,
            normalised_tag=normalise_tag(tree.tag),
            **UNASSESSED_TREE_FIELDS,
        )
        for tree in trees
    ]
    key_names = ["owner_id", "id"]
    updated_names = TreeRow.get_column_names() - {*key_names, *UNASSESSED_TREE_FIELDS}
    statement = insert(TreeRow)
    statement = statement.on_conflict_do_update(
        index_elements=key_names, set_={name: statement.excluded[name] for name in updated_names}
    )
    # The connection bypasses the ORM, whose bookkeeping costs more than the statement.
    transaction.session.connection().execute(statement, rows)
    transaction.log_upserts("trees", {tree.id: tree.updated_at for tree in trees})


def store_assessment(transaction: AccountTransaction, assessment: Assessment) -> None:
    """Inserts or replaces the whole aggregate."""
    stored = transaction.find_row(AssessmentRow, assessment.id)
    row = AssessmentRow.from_record(
        assessment,
        owner_id=transaction.owner_id,
        sequence=stored.sequence if stored else _get_next_sequence(transaction, assessment.tree_id),
        measurements=[
            MeasurementRow.from_record(measurement, list_index=index)
            for index, measurement in enumerate(assessment.measurements)
        ],
        cross_sections=[
            CrossSectionRow.from_record(section, list_index=index)
            for index, section in enumerate(assessment.cross_sections)
        ],
    )
    transaction.session.merge(row)
    transaction.log_upserts("assessments", {assessment.id: assessment.updated_at})
    add_file_references(transaction, assessment.id, list_assessment_file_keys(assessment))
    if assessment.state == "final":
        _update_tree_status(transaction, assessment.tree_id)


def list_final_assessments(transaction: AccountTransaction, tree_id: UUID) -> list[AssessmentRow]:
    """Returns the tree's final assessments, latest first."""
    statement = (
        select(AssessmentRow)
        .filter_by(owner_id=transaction.owner_id, tree_id=tree_id, state="final")
        .order_by(AssessmentRow.sequence.desc())
    )
    return list(transaction.session.scalars(statement))


def _get_next_sequence(transaction: AccountTransaction, tree_id: UUID) -> int:
    highest_sequence = transaction.session.scalar(
        select(func.max(AssessmentRow.sequence)).filter_by(
            owner_id=transaction.owner_id, tree_id=tree_id
        )
    )
    return (highest_sequence or 0) + 1


def _update_tree_status(transaction: AccountTransaction, tree_id: UUID) -> None:
    latest_final = list_final_assessments(transaction, tree_id)[0]
    tree = transaction.session.get_one(TreeRow, (transaction.owner_id, tree_id))
    tree.status = _get_tree_status(latest_final.safety_factor)
    tree.latest_safety_factor = latest_final.safety_factor
    tree.last_assessed_at = latest_final.finalised_at
    transaction.log_upserts("trees", {tree.id: tree.updated_at})


def _get_tree_status(safety_factor: float | None) -> TreeStatus:
    if safety_factor is None:
        return "unassessed"
    if safety_factor >= MIN_STABLE_SAFETY_FACTOR:
        return "stable"
    return "monitor" if safety_factor >= MIN_MONITOR_SAFETY_FACTOR else "critical"
