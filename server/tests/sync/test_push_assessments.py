import pytest

from tests.support.device import create_upsert, get_refusals
from tests.support.records import (
    create_cross_section,
    create_draft,
    create_id,
    create_measurement,
    create_tree,
    edit_record,
    finalise_draft,
    format_minute,
)


def test_a_final_reaches_a_second_device_unchanged(device, second_device, tree):
    measurements = [create_measurement(value=20 + index / 3) for index in range(5)]
    final = finalise_draft(create_draft(tree, measurements=measurements))
    device.push_record(final)
    assert second_device.pull_records()[final["id"]] == final


def test_a_later_edit_replaces_the_whole_aggregate(device, draft):
    sections = [create_cross_section(), draft["crossSections"][0] | {"heightM": 0.3}]
    edited = edit_record(draft, 11, measurements=[], crossSections=sections)
    assert device.save_record(edited) == edited
    assert device.pull_records()[draft["id"]] == edited


@pytest.mark.parametrize("minute", [9, 10], ids=["earlier", "tie"])
def test_a_draft_that_is_not_later_is_stale(device, draft, minute):
    result = device.push_record(edit_record(draft, minute, heightM=30))
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedStale", draft)


def test_two_assessments_can_share_nested_ids(device, draft):
    section = draft["crossSections"][0] | {"heightM": 0.3}
    device.push_record(draft | {"id": create_id(), "crossSections": [section]})
    assert device.pull_records()[draft["id"]] == draft


def test_a_child_may_precede_its_parent_in_a_batch(device):
    tree = create_tree()
    response = device.push_items(create_upsert(create_draft(tree)), create_upsert(tree))
    assert [result["outcome"] for result in response.json()["results"]] == ["applied", "applied"]


def test_an_assessment_of_an_unknown_tree_is_refused(device):
    orphan = create_draft(create_tree())
    assert get_refusals(device.push_items(create_upsert(orphan))) == {
        orphan["id"]: "parentNotFound"
    }


def test_an_assessment_cannot_move_to_another_tree(device, draft):
    moved = edit_record(draft, 11, treeId=device.save_record(create_tree())["id"])
    assert get_refusals(device.push_items(create_upsert(moved))) == {draft["id"]: "invalidRecord"}


@pytest.mark.parametrize("field", ["measurements", "crossSections"])
def test_repeated_nested_ids_are_refused(device, draft, field):
    response = device.push_items(create_upsert(draft | {field: draft[field] * 2}))
    assert get_refusals(response) == {draft["id"]: "invalidRecord"}


def test_a_draft_may_hold_missing_and_out_of_range_inputs(device, tree):
    draft = create_draft(tree, heightM=None, crownBaseM=-1, dbhCm=9000, crossSections=[])
    assert device.save_record(draft) == draft


@pytest.mark.parametrize(
    "changes",
    [
        {"heightM": 1, "crownBaseM": 0, "dbhCm": 5, "windSpeed": 10, "safetyFactor": 0},
        {"heightM": 120, "dbhCm": 1000, "windSpeed": 60},
        {"crownWidthXM": None, "crownWidthYM": 8, "dbhCm": None},
    ],
)
def test_a_final_at_the_limits_is_accepted(device, tree, changes):
    final = finalise_draft(create_draft(tree), **changes)
    assert device.push_record(final)["outcome"] == "applied"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("heightM", None),
        ("heightM", 120.1),
        ("crownBaseM", 20),
        ("crownWidthXM", None),
        ("crownWidthYM", 0),
        ("dbhCm", 4.9),
        ("windSpeed", 60.1),
        ("dragCoeff", 0),
        ("woodStrengthMPa", 0),
        ("crossSections", []),
        ("safetyFactor", None),
        ("governingSectionId", None),
        ("result", None),
        ("finalisedAt", None),
    ],
)
def test_a_final_with_an_invalid_field_is_refused_by_name(device, field, value):
    final = finalise_draft(create_draft(create_tree()))
    response = device.push_items(create_upsert(final | {field: value}))
    assert response.status_code == 422
    assert field in response.json()["refusedRecords"][0]["message"]


def test_a_computed_assessment_needs_three_vertices_in_an_outline(device, tree):
    draft = create_draft(tree, crossSections=[create_cross_section(outline=[[0, 0], [1, 1]])])
    response = device.push_items(create_upsert(finalise_draft(draft, state="computed")))
    assert get_refusals(response) == {draft["id"]: "invalidRecord"}


def test_the_server_assigns_the_next_sequence(device, tree):
    stored = [device.save_record(create_draft(tree, sequence=7)) for _ in range(3)]
    assert [assessment["sequence"] for assessment in stored] == [1, 2, 3]


def test_a_sequence_never_changes(device, draft):
    assert device.save_record(edit_record(draft, 11, sequence=5))["sequence"] == 1


@pytest.mark.parametrize(
    ("safety_factor", "status"),
    [(1.5, "stable"), (1.497, "monitor"), (1.0, "monitor"), (0.999, "critical")],
)
def test_a_final_sets_the_tree_status_but_not_its_updated_at(
    device, tree, draft, safety_factor, status
):
    cursor = device.pull_cursor()
    device.push_record(finalise_draft(edit_record(draft, 20), safetyFactor=safety_factor))
    assert device.pull_records(cursor)[tree["id"]] == tree | {
        "status": status,
        "latestSafetyFactor": safety_factor,
        "lastAssessedAt": format_minute(20),
    }


def test_the_tree_follows_the_final_with_the_highest_sequence(device, tree, draft):
    device.push_record(finalise_draft(create_draft(tree), safetyFactor=0.8))
    device.push_record(finalise_draft(edit_record(draft, 30), safetyFactor=3))
    assert device.pull_records()[tree["id"]]["latestSafetyFactor"] == 0.8


def test_a_computed_assessment_leaves_the_tree_unassessed(device, tree):
    device.push_record(finalise_draft(create_draft(tree), state="computed"))
    assert device.pull_records()[tree["id"]] == tree


def test_editing_a_tree_keeps_its_status(device, tree, draft):
    device.push_record(finalise_draft(draft, safetyFactor=1.2))
    assert device.save_record(edit_record(tree, 30, status="stable"))["status"] == "monitor"
