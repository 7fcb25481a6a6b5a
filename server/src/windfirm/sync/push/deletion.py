"""Deletes records with their descendants, leaving a tombstone for each.

The files stay on disk until `remove_unreferenced_files` runs after the commit.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from windfirm.database import is_any_of
from windfirm.files.references import delete_file_references
from windfirm.inventory.models import AssessmentRow, TreeRow
from windfirm.scans.models import ScanRow
from windfirm.sync.transaction import AccountTransaction, UpdatedAtById


def delete_trees(transaction: AccountTransaction, deletions: UpdatedAtById) -> None:
    # A tree's tombstone precedes those of its assessments, so a device learns why they are gone.
    transaction.log_deletions("trees", deletions)
    children = transaction.session.execute(
        select(AssessmentRow.id, AssessmentRow.tree_id)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(AssessmentRow.tree_id, deletions))
    )
    delete_assessments(
        transaction, {assessment_id: deletions[tree_id] for assessment_id, tree_id in children}
    )
    _delete_rows(transaction, TreeRow, deletions)


def delete_assessments(transaction: AccountTransaction, deletions: UpdatedAtById) -> None:
    """Deletes their scans too, except those that pass to a surviving assessment that uses them."""
    scans = transaction.session.scalars(
        select(ScanRow)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(ScanRow.assessment_id, deletions))
    ).all()
    new_parent_ids = _find_new_parent_ids(transaction, [scan.id for scan in scans], deletions)
    scan_deletions: dict[UUID, datetime] = {}
    for scan in scans:
        if scan.id in new_parent_ids:
            scan.assessment_id = new_parent_ids[scan.id]
            transaction.log_upserts("scans", {scan.id: scan.updated_at})
        else:
            scan_deletions[scan.id] = deletions[scan.assessment_id]
    transaction.log_deletions("assessments", deletions)
    delete_scans(transaction, scan_deletions)
    _delete_rows(transaction, AssessmentRow, deletions)


def delete_scans(transaction: AccountTransaction, deletions: UpdatedAtById) -> None:
    transaction.log_deletions("scans", deletions)
    _delete_rows(transaction, ScanRow, deletions)


def _find_new_parent_ids(
    transaction: AccountTransaction, scan_ids: list[UUID], deletions: UpdatedAtById
) -> dict[UUID, UUID]:
    """Maps each scan id that a surviving assessment uses to the earliest such assessment."""
    assessments = transaction.session.execute(
        select(AssessmentRow.id, AssessmentRow.scan_ids)
        .filter_by(owner_id=transaction.owner_id)
        .where(AssessmentRow.scan_ids.overlap(scan_ids))
        .order_by(AssessmentRow.sequence.desc())
    )
    return {
        scan_id: assessment_id
        for assessment_id, used_scan_ids in assessments
        if assessment_id not in deletions
        for scan_id in used_scan_ids
    }


def _delete_rows(
    transaction: AccountTransaction,
    row_type: type[TreeRow | AssessmentRow | ScanRow],
    deletions: UpdatedAtById,
) -> None:
    delete_file_references(transaction, deletions)
    transaction.session.execute(
        delete(row_type)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(row_type.id, deletions))
    )
