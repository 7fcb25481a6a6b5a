"""A second account can read, change and delete nothing of the first, even with its ids."""

import pytest

from tests.support.device import FILE_CONTENT, create_upsert, get_error, get_refusals, get_scan_path
from tests.support.records import (
    create_draft,
    create_id,
    create_scan,
    create_tree,
    edit_record,
    finalise_draft,
)


@pytest.fixture(autouse=True)
def assert_first_account_unchanged(device, draft_with_scan, scan):
    device.upload_file(get_scan_path(scan))
    page_before = device.pull_page()
    yield
    assert device.pull_page() == page_before
    assert device.download_file(get_scan_path(scan)).content == FILE_CONTENT


def test_pull_gives_only_its_own_records(other_account):
    assert list(other_account.pull_records()) == [other_account.user["id"]]


def test_the_same_ids_and_tag_make_separate_records(other_account, tree, draft, scan):
    for record in (tree, finalise_draft(draft), scan):
        assert other_account.push_record(edit_record(record, 1))["outcome"] == "applied"


def test_a_pushed_owner_id_is_ignored(device, other_account):
    stored = other_account.save_record(create_tree(ownerId=device.user["id"]))
    assert stored["ownerId"] == other_account.user["id"]


def test_the_same_nested_ids_make_separate_rows(other_account, draft):
    nested_rows = {
        "measurements": [draft["measurements"][0] | {"value": 99}],
        "crossSections": [draft["crossSections"][0] | {"heightM": 0.1}],
    }
    other_draft = create_draft(other_account.save_record(create_tree()), **nested_rows)
    assert other_account.save_record(other_draft) == other_draft


def test_a_deletion_reveals_no_record(other_account, tree, draft, scan):
    for record in (scan, draft, tree):
        assert other_account.delete_record(record)["serverRecord"]["record"] is None


def test_nothing_can_be_added_under_its_records(other_account, tree, draft):
    children = [create_draft(tree), create_scan(draft)]
    response = other_account.push_items(*map(create_upsert, children))
    assert get_refusals(response) == {child["id"]: "parentNotFound" for child in children}


def test_its_profile_cannot_be_pushed(device, other_account):
    response = other_account.push_items(create_upsert(device.user))
    assert get_refusals(response) == {device.user["id"]: "invalidRecord"}


def test_its_files_cannot_be_read_or_written(other_account, scan):
    for path in (get_scan_path(scan), f"/files/{scan['fileKey']}"):
        assert get_error(other_account.download_file(path)) == (404, "notFound")
        assert get_error(other_account.upload_file(path, b"other")) == (404, "notFound")


def test_naming_its_scan_and_file_key_gives_no_access(other_account, scan):
    other_tree = other_account.save_record(create_tree())
    other_draft = other_account.save_record(create_draft(other_tree, scanIds=[scan["id"]]))
    other_scan = other_account.save_record(
        scan | {"id": create_id(), "assessmentId": other_draft["id"]}
    )
    for path in (get_scan_path(scan), get_scan_path(other_scan), f"/files/{scan['fileKey']}"):
        assert other_account.download_file(path).status_code == 404


def test_the_same_key_makes_a_separate_file(other_account, tree, draft, scan):
    other_account.push_items(*map(create_upsert, (tree, draft, scan)))
    other_account.upload_file(get_scan_path(scan), b"other")
    assert other_account.download_file(get_scan_path(scan)).content == b"other"
    assert other_account.delete_record(tree)["outcome"] == "applied"


def test_deleting_the_second_account_spares_the_first(other_account):
    assert other_account.request("DELETE", "/me").status_code == 204
