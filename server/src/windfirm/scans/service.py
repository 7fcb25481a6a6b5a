from uuid import UUID

from sqlalchemy import select

from windfirm.errors import ApiError
from windfirm.files.models import StoredFileRow
from windfirm.files.references import (
    add_file_references,
    is_built_by_job,
    list_scan_upload_keys,
)
from windfirm.inventory.models import AssessmentRow
from windfirm.resources import Resources
from windfirm.scans.models import ScanRow
from windfirm.scans.schemas import Scan
from windfirm.sync.transaction import AccountTransaction


def store_scan(transaction: AccountTransaction, scan: Scan, assessment_id: UUID) -> None:
    """Inserts or replaces a pushed scan, keeping the fields that the server writes."""
    row = transaction.find_row(ScanRow, scan.id) or ScanRow(job=None, point_count=0)
    stored_file = transaction.session.get(StoredFileRow, (transaction.owner_id, scan.file_key))
    row.set_fields(
        scan,
        owner_id=transaction.owner_id,
        assessment_id=assessment_id,
        upload_state="uploaded" if stored_file else "local",
        job=row.job,
        point_count=row.point_count if is_built_by_job(scan) else scan.point_count,
    )
    transaction.session.add(row)
    transaction.log_upserts("scans", {scan.id: scan.updated_at})
    add_file_references(transaction, scan.id, {scan.file_key} | list_scan_upload_keys(scan))


def mark_scans_uploaded(transaction: AccountTransaction, file_key: str) -> None:
    statement = select(ScanRow).filter_by(owner_id=transaction.owner_id, file_key=file_key)
    for row in transaction.session.scalars(statement).all():
        row.upload_state = "uploaded"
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
