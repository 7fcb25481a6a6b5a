from unittest.mock import patch
from uuid import UUID

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from tests.support.device import get_scan_path
from tests.support.records import create_id, create_scan, edit_record
from tests.support.scans import LAZ_POSITIONS, create_laz_scan, pull_job, upload_laz_scan
from windfirm.jobs.models import JobRow
from windfirm.jobs.runner import run_job
from windfirm.scans.job_handler import SCAN_JOB_HANDLER
from windfirm.scans.point_cloud import PointCloud

GIRTH_SCALE = {"kind": "girth", "lengthM": 1.9}


@pytest.fixture
def run_jobs(resources, device):
    """Returns a function that runs the account's unfinished jobs once, as a worker would."""

    def run_jobs():
        with resources.database() as session:
            statement = select(JobRow).filter_by(owner_id=UUID(device.user["id"]))
            jobs = session.scalars(statement).all()
        for job in jobs:
            run_job(resources, {job.kind: SCAN_JOB_HANDLER}, job.id)

    return run_jobs


@pytest.fixture
def run_with_interruption(run_jobs):
    """Returns a function that runs a LAZ job and calls `interrupt` halfway through."""

    def run_with_interruption(interrupt):
        def read_laz(_path, report_progress):
            report_progress(0.5)
            interrupt()
            return PointCloud(LAZ_POSITIONS, None)

        with patch("windfirm.scans.job_handler.read_laz", read_laz):
            run_jobs()

    return run_with_interruption


@pytest.fixture
def queued_scan(device, draft):
    return upload_laz_scan(device, draft)


def save_photo_scan(device, draft, scale):
    photos = [{"fileKey": f"{create_id()}.jpg", "gravity": [0, 1, 0]} for _ in range(2)]
    photo_set = {"photos": photos, "scale": scale}
    return device.save_record(create_scan(draft, method="photo", photoSet=photo_set))


def upload_photos(device, photos):
    for photo in photos:
        device.upload_file(f"/files/{photo['fileKey']}")


def test_a_job_waits_for_its_laz_file(device, draft):
    assert device.save_record(create_laz_scan(draft))["job"]["state"] == "waitingForFiles"


def test_uploading_the_laz_file_queues_the_job(device, queued_scan):
    assert pull_job(device, queued_scan)["state"] == "queued"


def test_a_scan_is_uploaded_once_its_inputs_are(device, queued_scan):
    assert device.pull_records()[queued_scan["id"]]["uploadState"] == "uploaded"


def test_a_photo_set_waits_for_its_last_photo(device, draft):
    scan = save_photo_scan(device, draft, GIRTH_SCALE)
    upload_photos(device, scan["photoSet"]["photos"][:-1])
    assert pull_job(device, scan)["state"] == "waitingForFiles"


def test_a_photo_set_waits_for_its_scale(device, draft):
    scan = save_photo_scan(device, draft, scale=None)
    upload_photos(device, scan["photoSet"]["photos"])
    assert pull_job(device, scan)["state"] == "waitingForFiles"


def test_setting_the_scale_of_uploaded_photos_queues_the_job(device, draft):
    scan = save_photo_scan(device, draft, scale=None)
    upload_photos(device, scan["photoSet"]["photos"])
    completed = edit_record(scan, 11, photoSet=scan["photoSet"] | {"scale": GIRTH_SCALE})
    assert device.save_record(completed)["job"]["state"] == "queued"


def test_a_running_job_reports_progress(device, queued_scan, run_with_interruption):
    jobs = []
    run_with_interruption(lambda: jobs.append(pull_job(device, queued_scan)))
    assert jobs == [{"state": "building", "progress": 0.5, "failureReason": None}]


def test_a_finished_job_advances_the_cursor_but_not_updated_at(device, queued_scan, run_jobs):
    cursor = device.pull_cursor()
    run_jobs()
    assert device.pull_records(cursor)[queued_scan["id"]] == queued_scan | {
        "job": {"state": "ready", "progress": 1, "failureReason": None},
        "pointCount": 3,
        "uploadState": "uploaded",
    }


def test_a_finished_job_serves_a_binary_ply(device, queued_scan, run_jobs):
    run_jobs()
    assert device.download_file(get_scan_path(queued_scan)).content == (
        b"ply\nformat binary_little_endian 1.0\nelement vertex 3\n"
        b"property float x\nproperty float y\nproperty float z\nend_header\n"
        + LAZ_POSITIONS.astype("<f4").tobytes()
    )


def test_a_refused_file_fails_the_job_with_its_reason(device, draft, run_jobs):
    scan = upload_laz_scan(device, draft, b"not a LAZ file")
    run_jobs()
    job = pull_job(device, scan)
    assert (job["state"], job["failureReason"]) == ("failed", "unreadableFile")


def exceed_time_limit():
    raise SoftTimeLimitExceeded


def test_a_job_over_its_time_limit_fails(device, queued_scan, run_with_interruption):
    run_with_interruption(exceed_time_limit)
    assert pull_job(device, queued_scan)["failureReason"] == "timeout"


def test_pushing_a_failed_scan_runs_it_again(device, queued_scan, run_with_interruption, run_jobs):
    run_with_interruption(exceed_time_limit)
    device.push_record(edit_record(queued_scan, 11))
    run_jobs()
    assert pull_job(device, queued_scan)["state"] == "ready"


def test_a_push_with_the_same_inputs_lets_the_job_finish(
    device, queued_scan, run_with_interruption
):
    run_with_interruption(lambda: device.push_record(edit_record(queued_scan, 11)))
    assert pull_job(device, queued_scan)["state"] == "ready"


def test_new_inputs_discard_the_result_of_a_running_job(
    device, draft, queued_scan, run_with_interruption
):
    def replace_source_file():
        source_file_key = upload_laz_scan(device, draft)["sourceFileKey"]
        device.push_record(edit_record(queued_scan, 11, sourceFileKey=source_file_key))

    run_with_interruption(replace_source_file)
    assert pull_job(device, queued_scan)["state"] == "queued"


def test_a_push_cannot_change_the_inputs_or_result_of_a_ready_scan(device, queued_scan, run_jobs):
    run_jobs()
    ready_scan = device.pull_records()[queued_scan["id"]]
    edited = edit_record(queued_scan, 11, sourceFileKey=f"{create_id()}.laz")
    assert device.save_record(edited) == edit_record(ready_scan, 11)


@pytest.mark.usefixtures("queued_scan")
def test_deleting_the_tree_in_mid_job_leaves_no_file(
    device, tree, account_directory, run_with_interruption
):
    run_with_interruption(lambda: device.delete_record(tree))
    assert list(account_directory.iterdir()) == []


@pytest.mark.usefixtures("queued_scan")
def test_deleting_the_account_in_mid_job_leaves_no_file(
    device, account_directory, run_with_interruption
):
    run_with_interruption(lambda: device.request("DELETE", "/me"))
    assert not account_directory.exists()
