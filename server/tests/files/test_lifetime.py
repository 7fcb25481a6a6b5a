import os

import pytest

from tests.support.device import FILE_CONTENT, create_deletion, create_upsert, get_scan_path
from tests.support.records import (
    create_draft,
    create_health,
    create_id,
    create_scan,
    edit_record,
    finalise_draft,
)
from windfirm.files.cleanup import remove_abandoned_files
from windfirm.sync.push import batch

PHOTO_KEY = f"{create_id()}.jpg"
PHOTO_PATH = f"/files/{PHOTO_KEY}"


@pytest.fixture
def draft_with_photo(device, tree):
    draft = device.save_record(create_draft(tree, health=create_health([PHOTO_KEY])))
    device.upload_file(PHOTO_PATH).raise_for_status()
    return draft


@pytest.fixture
def uploaded_scan(device, draft_with_scan, scan):
    device.upload_file(get_scan_path(scan)).raise_for_status()
    return scan


@pytest.mark.usefixtures("draft_with_photo", "uploaded_scan")
def test_deleting_a_tree_removes_its_files(device, tree, account_directory):
    device.delete_record(tree)
    assert list(account_directory.iterdir()) == []


def test_a_rolled_back_deletion_keeps_the_files(device, tree, draft_with_photo):
    orphan = create_draft(tree, treeId=create_id())
    assert device.push_items(create_deletion(tree), create_upsert(orphan)).status_code == 422
    assert device.download_file(PHOTO_PATH).content == FILE_CONTENT


def test_a_shared_file_lives_until_its_last_assessment_is_deleted(device, draft_with_photo):
    later_draft = device.save_record(draft_with_photo | {"id": create_id()})
    device.delete_record(draft_with_photo)
    assert device.download_file(PHOTO_PATH).content == FILE_CONTENT
    device.delete_record(later_draft)
    assert device.download_file(PHOTO_PATH).status_code == 404


def test_a_file_dropped_by_an_edit_is_there_for_a_final_that_wins(
    resources, device, draft_with_photo
):
    device.push_record(edit_record(draft_with_photo, 30, health=create_health()))
    remove_abandoned_files(resources)
    device.push_record(finalise_draft(draft_with_photo))
    assert device.download_file(PHOTO_PATH).content == FILE_CONTENT


def test_a_carried_over_scan_passes_to_the_later_assessment(device, tree, draft, uploaded_scan):
    later_draft = create_draft(tree, scanIds=[uploaded_scan["id"]])
    device.push_items(create_deletion(draft), create_upsert(later_draft))
    assert device.pull_records()[uploaded_scan["id"]]["assessmentId"] == later_draft["id"]
    assert device.download_file(get_scan_path(uploaded_scan)).content == FILE_CONTENT


def test_discarding_a_conflict_copy_keeps_the_scan_of_the_final(
    device, draft_with_scan, uploaded_scan
):
    device.push_record(finalise_draft(draft_with_scan))
    copy_id = device.push_record(edit_record(draft_with_scan, 30, heightM=25))["conflictCopyId"]
    device.delete_record(device.pull_records()[copy_id])
    assert device.download_file(get_scan_path(uploaded_scan)).content == FILE_CONTENT


def test_a_new_scan_of_a_discarded_draft_passes_to_its_conflict_copy(device, draft):
    scan = create_scan(draft)
    device.delete_record(draft)
    copy_id = device.push_record(finalise_draft(draft, scanIds=[scan["id"]]))["conflictCopyId"]
    assert device.save_record(scan)["assessmentId"] == copy_id


def test_a_scan_deleted_with_its_draft_can_be_restored_for_a_final(device, draft_with_scan, scan):
    device.delete_record(draft_with_scan)
    device.push_record(finalise_draft(draft_with_scan))
    assert device.push_record(scan)["missingFileKeys"] == [scan["fileKey"]]
    assert device.upload_file(get_scan_path(scan)).status_code == 204


def test_cleanup_finishes_an_interrupted_removal(
    resources, device, draft_with_photo, account_directory, monkeypatch
):
    monkeypatch.setattr(batch, "remove_unreferenced_files", lambda *_: None)
    device.delete_record(draft_with_photo)
    remove_abandoned_files(resources)
    assert list(account_directory.iterdir()) == []


def test_cleanup_removes_only_idle_partial_uploads(resources, account_directory):
    account_directory.mkdir()
    idle_path, active_path = (
        account_directory / "idle.partial",
        account_directory / "active.partial",
    )
    active_path.touch()
    idle_path.touch()
    os.utime(idle_path, (0, 0))
    remove_abandoned_files(resources)
    assert list(account_directory.iterdir()) == [active_path]
