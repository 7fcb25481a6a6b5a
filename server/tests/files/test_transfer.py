import pytest

from tests.support.device import FILE_CONTENT, compute_digest, get_error, get_scan_path
from tests.support.records import (
    create_cross_section,
    create_draft,
    create_health,
    create_id,
    create_scan,
    edit_record,
    finalise_draft,
)
from windfirm import body_limits


def test_a_scan_file_reaches_a_second_device(device, second_device, scan):
    assert device.upload_file(get_scan_path(scan)).status_code == 204
    assert second_device.download_file(get_scan_path(scan)).content == FILE_CONTENT


def test_a_tomography_file_reaches_a_second_device(device, second_device, tree):
    key = f"{create_id()}.csv"
    device.push_record(
        create_draft(tree, crossSections=[create_cross_section(tomographyFileKey=key)])
    )
    device.upload_file(f"/files/{key}", b"x_m,y_m,velocity_ms\n")
    assert second_device.download_file(f"/files/{key}").content == b"x_m,y_m,velocity_ms\n"


@pytest.mark.parametrize(
    ("digest", "code"),
    [
        ({"sizeBytes": len(FILE_CONTENT) + 1}, "sizeMismatch"),
        ({"sizeBytes": len(FILE_CONTENT) - 1}, "sizeMismatch"),
        ({"md5": "0" * 32}, "checksumMismatch"),
    ],
)
def test_a_damaged_upload_leaves_nothing(device, scan, account_directory, digest, code):
    assert get_error(device.upload_file(get_scan_path(scan), **digest)) == (422, code)
    assert get_error(device.download_file(get_scan_path(scan))) == (404, "notFound")
    assert list(account_directory.iterdir()) == []


def test_an_upload_can_be_repeated(device, scan):
    device.upload_file(get_scan_path(scan))
    assert device.upload_file(get_scan_path(scan)).status_code == 204


def test_a_stored_file_cannot_be_replaced(device, scan):
    device.upload_file(get_scan_path(scan))
    assert get_error(device.upload_file(get_scan_path(scan), b"other")) == (409, "fileConflict")
    assert device.download_file(get_scan_path(scan)).content == FILE_CONTENT


def test_a_file_that_no_record_names_is_refused(device):
    assert get_error(device.upload_file(f"/files/{create_id()}.jpg")) == (404, "notFound")


@pytest.mark.parametrize("key", ["%2E%2E", "photo.jpg", f"{'0' * 36}.html", f"{'0' * 36}.jpg%0A"])
def test_a_malformed_key_is_refused(device, key):
    assert get_error(device.upload_file(f"/files/{key}")) == (422, "invalidRequest")


def test_a_declared_length_over_the_limit_is_refused(device, scan):
    headers = {"Content-Length": str(256 * 1024 * 1024 + 1)}
    response = device.request("PUT", get_scan_path(scan), headers=headers)
    assert get_error(response) == (413, "bodyTooLarge")


def test_a_chunked_body_over_the_limit_is_refused(device, scan, monkeypatch):
    monkeypatch.setattr(body_limits, "MAX_FILE_BYTES", 1000)
    response = device.request(
        "PUT",
        get_scan_path(scan),
        params=compute_digest(FILE_CONTENT),
        content=iter([FILE_CONTENT]),
    )
    assert get_error(response) == (413, "bodyTooLarge")


def test_a_push_lists_only_the_files_still_missing(device, tree):
    uploaded_key, missing_key = f"{create_id()}.jpg", f"{create_id()}.jpg"
    draft = device.save_record(
        create_draft(tree, health=create_health([uploaded_key, missing_key]))
    )
    device.upload_file(f"/files/{uploaded_key}")
    assert device.push_record(draft)["missingFileKeys"] == [missing_key]


def test_a_push_lists_the_missing_files_of_a_conflict_copy(device, draft):
    key = f"{create_id()}.jpg"
    device.push_record(finalise_draft(draft))
    result = device.push_record(finalise_draft(draft, health=create_health([key])))
    assert result["missingFileKeys"] == [key]


def test_a_stale_push_lists_the_missing_files_of_a_version_that_was_stored(device, tree):
    key = f"{create_id()}.jpg"
    draft = device.save_record(create_draft(tree, health=create_health([key])))
    device.push_record(edit_record(draft, 30, health=create_health()))
    assert device.push_record(draft)["missingFileKeys"] == [key]


def test_a_stale_push_lists_no_file_of_a_version_that_was_never_stored(device, draft):
    stale_draft = edit_record(draft, 1, health=create_health([f"{create_id()}.jpg"]))
    assert device.push_record(stale_draft)["missingFileKeys"] == []


def test_an_imported_scan_needs_its_point_cloud(device, scan):
    assert device.push_record(scan)["missingFileKeys"] == [scan["fileKey"]]


def test_a_photo_set_needs_its_photos_and_no_point_cloud(device, draft):
    key = f"{create_id()}.jpg"
    photo_set = {"photos": [{"fileKey": key, "gravity": [0, 1, 0]}], "scale": None}
    result = device.push_record(create_scan(draft, method="photo", photoSet=photo_set))
    assert result["missingFileKeys"] == [key]
