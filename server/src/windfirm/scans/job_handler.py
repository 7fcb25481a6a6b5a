"""Builds a scan's file. Only the worker imports this, because its libraries load slowly."""

import hashlib
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from windfirm.files.schemas import FileDigest
from windfirm.files.service import store_file
from windfirm.files.storage import create_temporary_file, get_account_directory
from windfirm.jobs.models import JobRow
from windfirm.jobs.progress import ReportProgress
from windfirm.jobs.runner import JobHandler
from windfirm.photogrammetry.pipeline import build_photo_cloud
from windfirm.resources import Resources
from windfirm.scans.errors import ScanBuildError
from windfirm.scans.job_state import is_job_active
from windfirm.scans.laz import read_laz
from windfirm.scans.models import ScanRow
from windfirm.scans.point_cloud import PointCloud, encode_ply
from windfirm.scans.schemas import Scan, ScanFailureReason, ScanJob
from windfirm.sync.transaction import AccountTransaction, open_account_transaction

logger = logging.getLogger(__name__)

# Each stored step makes every device of the account pull.
MIN_PROGRESS_STEP = 0.03


class JobCancelledError(Exception):
    """The job's scan has been deleted, has new inputs or already has its result."""


def run_scan_job(resources: Resources, job: JobRow) -> None:
    directory = get_account_directory(resources.settings, job.owner_id)
    with suppress(JobCancelledError):
        scan = _store_progress(resources, job, 0)
        try:
            cloud = _build_cloud(scan, directory, _create_progress_reporter(resources, job))
        except ScanBuildError as error:
            logger.warning("Scan %s was refused: %s", scan.id, error)
            store_failure(resources, job, error.reason)
        else:
            _store_cloud(resources, job, cloud)


def store_failure(resources: Resources, job: JobRow, reason: ScanFailureReason) -> None:
    with suppress(JobCancelledError), _update_scan(resources, job) as (_, row):
        row.set_job(ScanJob(state="failed", progress=0, failure_reason=reason))


SCAN_JOB_HANDLER = JobHandler(run=run_scan_job, max_attempt_count=3, on_failure=store_failure)


def _build_cloud(scan: Scan, directory: Path, report_progress: ReportProgress) -> PointCloud:
    if scan.photo_set and scan.photo_set.scale:
        return build_photo_cloud(
            directory, scan.photo_set.photos, scan.photo_set.scale, report_progress
        )
    if scan.source_file_key:
        return read_laz(directory / scan.source_file_key, report_progress)
    raise ValueError(f"scan {scan.id} has neither a complete photo_set nor a source_file_key")


@contextmanager
def _update_scan(resources: Resources, job: JobRow) -> Iterator[tuple[AccountTransaction, ScanRow]]:
    """Yields the job's scan under the account's lock, then logs it with its `updated_at` as is."""
    with open_account_transaction(resources, job.owner_id) as transaction:
        row = transaction.find_row(ScanRow, job.record_id)
        is_replaced = transaction.session.get(JobRow, job.id) is None
        if row is None or is_replaced or not is_job_active(row.to_record()):
            raise JobCancelledError
        yield transaction, row
        transaction.log_upserts("scans", {row.id: row.updated_at})


def _store_progress(resources: Resources, job: JobRow, progress: float) -> Scan:
    with _update_scan(resources, job) as (_, row):
        row.set_job(ScanJob(state="building", progress=round(progress, 2), failure_reason=None))
        return row.to_record()


def _create_progress_reporter(resources: Resources, job: JobRow) -> ReportProgress:
    stored_progress = 0.0

    def report_progress(progress: float) -> None:
        nonlocal stored_progress
        if progress - stored_progress >= MIN_PROGRESS_STEP:
            _store_progress(resources, job, progress)
            stored_progress = progress

    return report_progress


def _store_cloud(resources: Resources, job: JobRow, cloud: PointCloud) -> None:
    """Writes under the account's lock, so that a concurrent deletion cannot miss the file."""
    content = encode_ply(cloud)
    md5 = hashlib.md5(content, usedforsecurity=False).hexdigest()
    digest = FileDigest(size_bytes=len(content), md5=md5)
    with _update_scan(resources, job) as (transaction, row):
        temporary_path = create_temporary_file(resources.settings, job.owner_id)
        try:
            temporary_path.write_bytes(content)
            store_file(transaction, row.file_key, digest, temporary_path)
        finally:
            temporary_path.unlink(missing_ok=True)
        row.point_count = len(cloud.positions)
        row.set_job(ScanJob(state="ready", progress=1, failure_reason=None))
