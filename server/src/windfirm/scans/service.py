from uuid import UUID

from sqlalchemy import select

from windfirm.errors import ApiError
from windfirm.files.models import FileReferenceRow
from windfirm.files.references import (
    add_file_references,
    find_missing_file_keys,
    list_scan_upload_keys,
)
from windfirm.inventory.models import AssessmentRow
from windfirm.jobs.dispatch import cancel_jobs
from windfirm.resources import Resources
from windfirm.scans.job_state import is_job_active, merge_job_fields, queue_waiting_job
from windfirm.scans.models import ScanRow
from windfirm.scans.schemas import Scan
from windfirm.sync.transaction import AccountTransaction


def store_scan(transaction: AccountTransaction, pushed: Scan, assessment_id: UUID) -> None:
    """Inserts or replaces a pushed scan, keeping the fields that the server writes."""
    stored_row = transaction.find_row(ScanRow, pushed.id)
    scan = merge_job_fields(pushed, stored_row.to_record() if stored_row else None)
    row = stored_row or ScanRow()
    row.set_fields(
        scan, owner_id=transaction.owner_id, assessment_id=assessment_id, upload_state="local"
    )
    transaction.session.add(row)
    add_file_references(transaction, scan.id, {scan.file_key} | list_scan_upload_keys(scan))
    if not is_job_active(scan):
        cancel_jobs(transaction.session, owner_id=transaction.owner_id, record_id=scan.id)
    if _is_upload_complete(transaction, scan):
        _mark_scan_uploaded(transaction, row)
    transaction.log_upserts("scans", {scan.id: scan.updated_at})


def mark_scans_uploaded(transaction: AccountTransaction, file_key: str) -> None:
    """Updates the scans whose last missing file was `file_key`."""
    referring_ids = select(FileReferenceRow.record_id).filter_by(
        owner_id=transaction.owner_id, key=file_key
    )
    statement = (
        select(ScanRow)
        .filter_by(owner_id=transaction.owner_id, upload_state="local")
        .where(ScanRow.id.in_(referring_ids))
    )
    for row in transaction.session.scalars(statement).all():
        if _is_upload_complete(transaction, row.to_record()):
            _mark_scan_uploaded(transaction, row)
            transaction.log_upserts("scans", {row.id: row.updated_at})


def list_assessments_using_scan(
    transaction: AccountTransaction, scan_id: UUID
) -> list[AssessmentRow]:
    """Returns the live assessments whose `scanIds` has `scan_id`, earliest first."""
    statement = (
        select(AssessmentRow)
        .filter_by(owner_id=transaction.owner_id)
        .where(AssessmentRow.scan_ids.contains([scan_id]))
        .order_by(AssessmentRow.sequence)
    )
    return list(transaction.session.scalars(statement))


def get_scan_file_key(resources: Resources, owner_id: UUID, scan_id: UUID) -> str:
    with resources.database() as session:
        row = session.get(ScanRow, (owner_id, scan_id))
    if row is None:
        raise ApiError(404, "notFound", f"scan {scan_id} does not exist")
    return row.file_key


def _is_upload_complete(transaction: AccountTransaction, scan: Scan) -> bool:
    if scan.photo_set and scan.photo_set.scale is None:
        return False
    return not find_missing_file_keys(transaction, list_scan_upload_keys(scan))


def _mark_scan_uploaded(transaction: AccountTransaction, row: ScanRow) -> None:
    row.upload_state = "uploaded"
    queue_waiting_job(transaction.session, row)
