"""How pushes and uploads change a scan's job. `job_handler` does the rest, in the worker."""

from sqlalchemy.orm import Session

from windfirm.files.references import is_built_by_job
from windfirm.jobs.dispatch import enqueue_job
from windfirm.scans.models import ScanRow
from windfirm.scans.schemas import Scan, ScanJob

LAZ_JOB_KIND = "lazConversion"
PHOTO_JOB_KIND = "photogrammetry"
TIME_LIMITS_S = {LAZ_JOB_KIND: 120, PHOTO_JOB_KIND: 900}

INPUT_FIELD_NAMES = {"file_key", "source_file_key", "photo_set"}
OUTPUT_FIELD_NAMES = {"job", "point_count"}

WAITING_JOB = ScanJob(state="waitingForFiles", progress=0, failure_reason=None)
QUEUED_JOB = ScanJob(state="queued", progress=0, failure_reason=None)


def is_job_active(scan: Scan) -> bool:
    return scan.job is not None and scan.job.state in ("queued", "building")


def merge_job_fields(pushed: Scan, stored: Scan | None) -> Scan:
    """Returns the scan to store. Its job starts again if it had failed or its inputs changed."""
    if stored and stored.job and stored.job.state == "ready":
        # A stored file never changes, so neither may the inputs that it was built from.
        return _copy_fields(stored, pushed, INPUT_FIELD_NAMES | OUTPUT_FIELD_NAMES)
    if stored and is_job_active(stored) and _has_same_inputs(stored, pushed):
        return _copy_fields(stored, pushed, OUTPUT_FIELD_NAMES)
    if is_built_by_job(pushed):
        return pushed.model_copy(update={"job": WAITING_JOB, "point_count": 0})
    return pushed.model_copy(update={"job": None})


def queue_waiting_job(session: Session, row: ScanRow) -> None:
    """Call once every input file of `row` is stored."""
    scan = row.to_record()
    if scan.job != WAITING_JOB:
        return
    kind = PHOTO_JOB_KIND if scan.photo_set else LAZ_JOB_KIND
    row.set_job(QUEUED_JOB)
    enqueue_job(
        session,
        kind=kind,
        owner_id=row.owner_id,
        record_id=row.id,
        time_limit_s=TIME_LIMITS_S[kind],
    )


def _has_same_inputs(first: Scan, second: Scan) -> bool:
    return all(getattr(first, name) == getattr(second, name) for name in INPUT_FIELD_NAMES)


def _copy_fields(source: Scan, target: Scan, field_names: set[str]) -> Scan:
    return target.model_copy(update={name: getattr(source, name) for name in field_names})
