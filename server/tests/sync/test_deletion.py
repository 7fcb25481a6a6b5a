from tests.support.records import (
    create_draft,
    create_scan,
    create_tree,
    edit_record,
    finalise_draft,
)


def assert_rejected_with_own_tombstone(result, record):
    tombstone = result["serverRecord"]
    assert result["outcome"] == "rejectedStale"
    assert (tombstone["recordId"], tombstone["op"]) == (record["id"], "delete")


def test_a_deletion_wins_whatever_its_updated_at(device, tree):
    assert device.delete_record(edit_record(tree, 1))["outcome"] == "applied"
    assert device.pull_records()[tree["id"]] is None


def test_deleting_a_tree_leaves_a_tombstone_for_each_descendant(
    device, tree, draft_with_scan, scan
):
    final = device.save_record(finalise_draft(create_draft(tree, scanIds=[scan["id"]])))
    cursor = device.pull_cursor()
    device.delete_record(tree)
    deleted_records = [tree, draft_with_scan, final, scan]
    assert device.pull_records(cursor) == {record["id"]: None for record in deleted_records}


def test_deleting_a_tree_leaves_other_trees_alone(device, tree, scan):
    records_before = device.pull_records()
    other_tree = device.save_record(create_tree())
    device.delete_record(other_tree)
    assert device.pull_records() == records_before | {other_tree["id"]: None}


def test_deleting_a_draft_deletes_its_scan(device, draft_with_scan, scan):
    cursor = device.pull_cursor()
    device.delete_record(draft_with_scan)
    assert device.pull_records(cursor) == {draft_with_scan["id"]: None, scan["id"]: None}


def test_no_later_edit_revives_a_deleted_record(device, tree, draft, scan):
    device.delete_record(tree)
    for record in (tree, draft, scan):
        assert_rejected_with_own_tombstone(device.push_record(edit_record(record, 59)), record)


def test_deleting_an_unknown_record_leaves_a_tombstone(device, tree, draft):
    for record in (create_tree(), create_draft(tree), create_scan(draft)):
        device.delete_record(record)
        assert_rejected_with_own_tombstone(device.push_record(edit_record(record, 59)), record)


def test_a_new_final_under_a_deleted_tree_gets_its_own_tombstone(device, tree):
    device.delete_record(tree)
    final = finalise_draft(create_draft(tree))
    assert_rejected_with_own_tombstone(device.push_record(final), final)


def test_a_new_scan_under_a_deleted_assessment_gets_its_own_tombstone(device, draft):
    device.delete_record(draft)
    scan = create_scan(draft)
    assert_rejected_with_own_tombstone(device.push_record(scan), scan)


def test_a_repeated_deletion_is_applied_without_a_new_change(device, tree, draft, scan):
    device.delete_record(tree)
    cursor = device.pull_cursor()
    outcomes = [device.delete_record(record)["outcome"] for record in (tree, draft, scan)]
    assert outcomes == ["applied"] * 3
    assert device.pull_records(cursor) == {}
