"""Applies pushed assessments. No final assessment is lost or altered while its tree lives."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid5

from windfirm.inventory.models import AssessmentRow, TreeRow
from windfirm.inventory.schemas.assessment import Assessment
from windfirm.inventory.service import list_final_assessments, store_assessment
from windfirm.sync.push.deletion import delete_assessments
from windfirm.sync.push.report import PushReport
from windfirm.sync.schemas import AssessmentPushItem, Outcome
from windfirm.sync.transaction import AccountTransaction

METADATA_FIELDS = {"id", "owner_id", "state", "sequence", "assessor_name"}
TIMESTAMP_FIELDS = {"created_at", "updated_at", "finalised_at"}
RESULT_FIELDS = {"safety_factor", "governing_section_id", "warnings", "result"}
SECTION_RESULT_FIELDS = {"area_m2", "section_modulus_m3", "safety_factor"}


def apply_assessment_items(
    transaction: AccountTransaction, items: Sequence[AssessmentPushItem], report: PushReport
) -> None:
    """Applies deletions last, so that a scan carried over within the batch survives."""
    for item in items:
        if item.record:
            _apply_upsert(transaction, item.record, item.id, report)
    for item in items:
        if item.op == "delete":
            report.outcomes[item.record_id] = _apply_deletion(transaction, item)


def _apply_deletion(transaction: AccountTransaction, item: AssessmentPushItem) -> Outcome:
    stored = transaction.find_row(AssessmentRow, item.record_id)
    if stored and stored.state == "final":
        return "rejectedFinal"
    if not transaction.is_deleted("assessments", item.record_id):
        delete_assessments(transaction, {item.record_id: item.updated_at})
    return "applied"


def _apply_upsert(
    transaction: AccountTransaction, pushed: Assessment, item_id: UUID, report: PushReport
) -> None:
    stored = transaction.find_row(AssessmentRow, pushed.id)
    if stored and stored.tree_id != pushed.tree_id:
        message = f"treeId must stay {stored.tree_id}, got {pushed.tree_id}"
        report.refuse_record(pushed.id, "invalidRecord", message)
    elif transaction.find_row(TreeRow, pushed.tree_id):
        report.outcomes[pushed.id] = _get_outcome(transaction, pushed)
        stored_id = _store_original_or_copy(transaction, pushed, item_id)
        if stored_id and stored_id != pushed.id:
            report.conflict_copy_ids[pushed.id] = stored_id
    elif transaction.is_deleted("trees", pushed.tree_id):
        if not transaction.is_deleted("assessments", pushed.id):
            transaction.log_deletions("assessments", {pushed.id: pushed.updated_at})
        report.outcomes[pushed.id] = "rejectedStale"
    else:
        report.refuse_record(pushed.id, "parentNotFound", f"tree {pushed.tree_id} does not exist")


def _get_outcome(transaction: AccountTransaction, pushed: Assessment) -> Outcome:
    stored = transaction.find_row(AssessmentRow, pushed.id)
    if stored is None:
        return "rejectedStale" if transaction.is_deleted("assessments", pushed.id) else "applied"
    if stored.state == "final":
        return "rejectedFinal"
    if pushed.state == "final" or pushed.updated_at > stored.updated_at:
        return "applied"
    return "rejectedStale"


def _store_original_or_copy(
    transaction: AccountTransaction, pushed: Assessment, item_id: UUID
) -> UUID | None:
    """Returns the id under which `pushed` is now stored, or None if it was discarded.

    A copy's id follows from `item_id`, and the copy goes through the same rules as the original,
    so a push that is repeated after a lost reply updates its copy instead of adding another.
    """
    if _get_outcome(transaction, pushed) == "applied":
        store_assessment(transaction, pushed)
        return pushed.id
    copy_id = uuid5(pushed.id, str(item_id))
    if _needs_conflict_copy(transaction, pushed):
        copy = pushed.model_copy(update={"id": copy_id})
        if stored_id := _store_original_or_copy(transaction, copy, item_id):
            return stored_id
    return copy_id if transaction.find_row(AssessmentRow, copy_id) else None


def _needs_conflict_copy(transaction: AccountTransaction, rejected: Assessment) -> bool:
    """Whether `rejected` is a final, or an edit made after one, whose inputs no final has."""
    stored = transaction.find_row(AssessmentRow, rejected.id)
    is_later_edit = stored is not None and rejected.updated_at > stored.updated_at
    if rejected.state != "final" and not is_later_edit:
        return False
    finals = list_final_assessments(transaction, rejected.tree_id)
    return _get_inputs(rejected) not in [_get_inputs(final.to_record()) for final in finals]


def _get_inputs(assessment: Assessment) -> dict[str, Any]:
    """Returns everything that the assessor entered, observations included."""
    inputs = assessment.model_dump(exclude=METADATA_FIELDS | TIMESTAMP_FIELDS | RESULT_FIELDS)
    inputs["crossSections"] = [
        section.model_dump(exclude=SECTION_RESULT_FIELDS) for section in assessment.cross_sections
    ]
    return inputs
