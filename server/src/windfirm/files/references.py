"""Which records use which files."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from windfirm.database import is_any_of
from windfirm.files.models import IS_SAME_FILE, FileReferenceRow
from windfirm.inventory.schemas.assessment import Assessment
from windfirm.scans.schemas import Scan
from windfirm.sync.transaction import AccountTransaction


def list_assessment_file_keys(assessment: Assessment) -> set[str]:
    photo_keys = {photo.file_key for photo in assessment.health.photos}
    tomography_keys = {
        section.tomography_file_key
        for section in assessment.cross_sections
        if section.tomography_file_key
    }
    return photo_keys | tomography_keys


def is_built_by_job(scan: Scan) -> bool:
    return scan.photo_set is not None or scan.source_file_key is not None


def list_scan_upload_keys(scan: Scan) -> set[str]:
    """Returns the files that a device uploads: a job's inputs, or else the point cloud."""
    if scan.photo_set:
        return {photo.file_key for photo in scan.photo_set.photos}
    return {scan.source_file_key or scan.file_key}


def find_missing_file_keys(transaction: AccountTransaction, keys: set[str]) -> set[str]:
    """Returns those of `keys` that a record refers to and that have not been uploaded."""
    if not keys:
        return set()
    statement = (
        select(FileReferenceRow.key)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(FileReferenceRow.key, keys), ~exists().where(IS_SAME_FILE))
    )
    return set(transaction.session.scalars(statement))


def add_file_references(transaction: AccountTransaction, record_id: UUID, keys: set[str]) -> None:
    rows = [{"owner_id": transaction.owner_id, "key": key, "record_id": record_id} for key in keys]
    if rows:
        transaction.session.execute(insert(FileReferenceRow).on_conflict_do_nothing(), rows)


def delete_file_references(transaction: AccountTransaction, record_ids: Collection[UUID]) -> None:
    transaction.session.execute(
        delete(FileReferenceRow)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(FileReferenceRow.record_id, record_ids))
    )
