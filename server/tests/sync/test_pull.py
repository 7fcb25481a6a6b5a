from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest
from pydantic import ValidationError

from tests.support.device import create_upsert
from tests.support.records import create_draft, create_tree, edit_record
from windfirm.inventory.models import TreeRow
from windfirm.sync.transaction import open_account_transaction


def pull_id_pages(device, since):
    pages = []
    has_more = True
    while has_more:
        page = device.pull_page(since)
        pages.append([change["recordId"] for change in page["changes"]])
        since, has_more = page["nextSince"], page["hasMore"]
    return pages


def test_the_first_pull_gives_the_profile(device):
    assert device.pull_records() == {device.user["id"]: device.user}


def test_an_empty_pull_keeps_the_cursor(device, tree):
    cursor = device.pull_cursor()
    assert device.pull_page(cursor) == {"changes": [], "nextSince": cursor, "hasMore": False}


def test_a_record_appears_once_in_its_latest_version(device, tree):
    cursor = device.pull_cursor()
    device.push_record(edit_record(tree, 11, notes="first"))
    device.push_record(edit_record(tree, 12, notes="second"))
    changes = device.pull_page(cursor)["changes"]
    assert [change["record"]["notes"] for change in changes] == ["second"]


def test_the_cursor_does_not_depend_on_updated_at(device, tree):
    cursor = device.pull_cursor()
    old_tree = device.save_record(create_tree(updatedAt="2001-01-01T00:00:00.000Z"))
    assert list(device.pull_records(cursor)) == [old_tree["id"]]


def test_the_cursor_increases_after_a_server_with_a_fast_clock(resources, device):
    with open_account_transaction(resources, UUID(device.user["id"])) as transaction:
        transaction.user.last_changed_at += timedelta(hours=1)
        transaction.log_upserts("users", {transaction.owner_id: transaction.user.updated_at})
    cursor = device.pull_cursor()
    tree = device.save_record(create_tree())
    assert list(device.pull_records(cursor)) == [tree["id"]]


def test_pages_cover_a_large_batch_exactly(device):
    cursor = device.pull_cursor()
    trees = [create_tree() for _ in range(501)]
    device.push_items(*map(create_upsert, trees))
    tree_ids = [tree["id"] for tree in trees]
    assert pull_id_pages(device, cursor) == [tree_ids[:500], tree_ids[500:]]


def test_a_page_holds_at_most_25_assessments(device, tree):
    cursor = device.pull_cursor()
    device.push_items(*[create_upsert(create_draft(tree)) for _ in range(26)])
    assert [len(page) for page in pull_id_pages(device, cursor)] == [25, 1]


def test_pulls_between_concurrent_pushes_miss_nothing(device, second_device):
    cursor = device.pull_cursor()
    trees = [create_tree() for _ in range(40)]
    pulled_ids = []
    with ThreadPoolExecutor(max_workers=8) as executor:
        for _ in executor.map(device.push_record, trees):
            page = second_device.pull_page(cursor)
            pulled_ids += [change["recordId"] for change in page["changes"]]
            cursor = page["nextSince"]
    assert sorted(pulled_ids) == sorted(tree["id"] for tree in trees)


def test_an_invalid_stored_record_does_not_put_its_position_in_the_traceback(
    resources, device, tree
):
    with open_account_transaction(resources, UUID(device.user["id"])) as transaction:
        transaction.find_row(TreeRow, UUID(tree["id"])).lon = 181.6447
    with pytest.raises(ValidationError) as failure:
        device.request_pull()
    assert "6447" not in str(failure.value)
