"""Applies pushed scans. A scan lives as long as any assessment uses it."""

from collections.abc import Sequence
from uuid import UUID

from windfirm.inventory.models import AssessmentRow
from windfirm.scans.models import ScanRow
from windfirm.scans.schemas import Scan
from windfirm.scans.service import list_assessments_using_scan, store_scan
from windfirm.sync.push.deletion import delete_scans
from windfirm.sync.push.report import PushReport
from windfirm.sync.schemas import Outcome, ScanPushItem
from windfirm.sync.transaction import AccountTransaction


def apply_scan_items(
    transaction: AccountTransaction, items: Sequence[ScanPushItem], report: PushReport
) -> None:
    for item in items:
        if _is_deleted_and_unused(transaction, item.record_id):
            report.outcomes[item.record_id] = "rejectedStale" if item.record else "applied"
        elif item.record:
            _apply_upsert(transaction, item.record, report)
        else:
            report.outcomes[item.record_id] = _apply_deletion(transaction, item)


def _is_deleted_and_unused(transaction: AccountTransaction, scan_id: UUID) -> bool:
    """A scan deleted with a draft may be stored again for the conflict copy of that draft."""
    return transaction.is_deleted("scans", scan_id) and not list_assessments_using_scan(
        transaction, scan_id
    )


def _apply_deletion(transaction: AccountTransaction, item: ScanPushItem) -> Outcome:
    assessments = list_assessments_using_scan(transaction, item.record_id)
    if assessments and transaction.find_row(ScanRow, item.record_id):
        is_used_by_final = any(assessment.state == "final" for assessment in assessments)
        return "rejectedFinal" if is_used_by_final else "rejectedStale"
    delete_scans(transaction, {item.record_id: item.updated_at})
    return "applied"


def _apply_upsert(transaction: AccountTransaction, pushed: Scan, report: PushReport) -> None:
    stored = transaction.find_row(ScanRow, pushed.id)
    parent_id = stored.assessment_id if stored else _find_live_parent_id(transaction, pushed)
    if stored and pushed.updated_at <= stored.updated_at:
        report.outcomes[pushed.id] = "rejectedStale"
    elif parent_id:
        store_scan(transaction, pushed, parent_id)
        report.outcomes[pushed.id] = "applied"
    elif transaction.is_deleted("assessments", pushed.assessment_id):
        transaction.log_deletions("scans", {pushed.id: pushed.updated_at})
        report.outcomes[pushed.id] = "rejectedStale"
    else:
        message = f"assessment {pushed.assessment_id} does not exist"
        report.refuse_record(pushed.id, "parentNotFound", message)


def _find_live_parent_id(transaction: AccountTransaction, scan: Scan) -> UUID | None:
    """Returns the scan's own assessment, or else the earliest one that carried it over."""
    if transaction.find_row(AssessmentRow, scan.assessment_id):
        return scan.assessment_id
    assessments = list_assessments_using_scan(transaction, scan.id)
    return assessments[0].id if assessments else None
