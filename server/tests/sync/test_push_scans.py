from tests.support.device import create_upsert, get_refusals, get_scan_path
from tests.support.records import create_draft, create_id, create_scan, edit_record, finalise_draft


def test_a_scan_reaches_a_second_device_unchanged(device, second_device, draft):
    scan = create_scan(draft)
    device.push_record(scan)
    assert second_device.pull_records()[scan["id"]] == scan


def test_a_scan_that_is_not_later_is_stale(device, scan):
    result = device.push_record(scan | {"pointCount": 5})
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedStale", scan)


def test_a_scan_of_an_unknown_assessment_is_refused(device, tree):
    orphan = create_scan(create_draft(tree))
    assert get_refusals(device.push_items(create_upsert(orphan))) == {
        orphan["id"]: "parentNotFound"
    }


def test_a_push_cannot_claim_that_the_file_is_uploaded(device, draft):
    assert device.save_record(create_scan(draft, uploadState="uploaded"))["uploadState"] == "local"


def test_a_push_cannot_undo_an_upload(device, scan):
    device.upload_file(get_scan_path(scan))
    edited = edit_record(scan, 11, uploadState="failed")
    assert device.save_record(edited)["uploadState"] == "uploaded"


def test_a_push_cannot_set_what_a_job_writes(device, draft):
    job = {"state": "ready", "progress": 1, "failureReason": None}
    pushed = create_scan(draft, sourceFileKey=f"{create_id()}.laz", job=job, pointCount=5)
    stored = device.save_record(pushed)
    assert stored["job"] != job
    assert stored["pointCount"] == 0


def test_an_upload_advances_the_cursor_but_not_updated_at(device, scan):
    cursor = device.pull_cursor()
    device.upload_file(get_scan_path(scan))
    assert device.pull_records(cursor) == {scan["id"]: scan | {"uploadState": "uploaded"}}


def test_a_scan_that_no_assessment_uses_can_be_deleted(device, scan):
    assert device.delete_record(scan)["serverRecord"]["op"] == "delete"


def test_a_scan_that_a_draft_uses_cannot_be_deleted(device, draft_with_scan, scan):
    result = device.delete_record(scan)
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedStale", scan)


def test_a_scan_that_a_final_uses_cannot_be_deleted(device, draft_with_scan, scan):
    device.push_record(finalise_draft(draft_with_scan))
    result = device.delete_record(scan)
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedFinal", scan)
