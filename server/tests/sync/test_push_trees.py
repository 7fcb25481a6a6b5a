import json

import pytest

from tests.support.device import create_deletion, create_upsert, get_error, get_refusals
from tests.support.records import create_id, create_tree, edit_record, format_minute

FUTURE_TIMESTAMP = "2999-01-01T00:00:00.000Z"


def test_a_tree_reaches_a_second_device_unchanged(device, second_device):
    tree = create_tree(ownerId=device.user["id"], notes='Ŵyn\'s "oak" 🌳\n50% <dead>; --')
    assert device.push_record(tree)["outcome"] == "applied"
    assert second_device.pull_records()[tree["id"]] == tree


@pytest.mark.parametrize(
    ("minute", "outcome", "notes"),
    [(11, "applied", "edited"), (10, "rejectedStale", ""), (9, "rejectedStale", "")],
    ids=["later", "tie", "earlier"],
)
def test_only_a_later_edit_wins(device, tree, minute, outcome, notes):
    result = device.push_record(edit_record(tree, minute, notes="edited"))
    assert (result["outcome"], result["serverRecord"]["record"]["notes"]) == (outcome, notes)


def test_a_push_cannot_set_the_derived_fields(device):
    pushed = create_tree(status="stable", latestSafetyFactor=9, lastAssessedAt=format_minute(1))
    stored = device.save_record(pushed)
    assert stored["status"] == "unassessed"
    assert (stored["latestSafetyFactor"], stored["lastAssessedAt"]) == (None, None)


def test_a_duplicate_tag_is_refused_ignoring_case_and_spaces(device, tree):
    duplicate = create_tree(tag=" t-001 ")
    response = device.push_items(create_upsert(duplicate))
    assert get_error(response) == (409, "duplicateTag")
    assert get_refusals(response) == {duplicate["id"]: "duplicateTag"}


def test_a_tag_stays_with_the_tree_that_had_it(device, tree):
    duplicate = create_tree(tag=tree["tag"])
    response = device.push_items(create_upsert(duplicate), create_upsert(edit_record(tree, 11)))
    assert get_refusals(response) == {duplicate["id"]: "duplicateTag"}


def test_a_new_tag_goes_to_the_first_tree_in_the_batch(device):
    trees = [create_tree(tag="T-002") for _ in range(3)]
    response = device.push_items(*map(create_upsert, trees))
    assert list(get_refusals(response)) == [trees[1]["id"], trees[2]["id"]]


def test_a_refused_batch_is_rolled_back(device, tree):
    records_before = device.pull_records()
    device.push_items(create_upsert(create_tree()), create_upsert(create_tree(tag=tree["tag"])))
    assert device.pull_records() == records_before


def test_two_trees_can_swap_tags_in_one_batch(device, tree):
    other_tree = device.save_record(create_tree(tag="T-002"))
    device.push_items(
        create_upsert(edit_record(tree, 11, tag="T-002")),
        create_upsert(edit_record(other_tree, 11, tag="T-001")),
    )
    records = device.pull_records()
    assert (records[tree["id"]]["tag"], records[other_tree["id"]]["tag"]) == ("T-002", "T-001")


def test_a_tag_is_free_if_its_tree_is_deleted_later_in_the_batch(device, tree):
    response = device.push_items(create_upsert(create_tree(tag=tree["tag"])), create_deletion(tree))
    assert response.status_code == 200


@pytest.mark.parametrize(
    "changes",
    [
        {"tag": "  "},
        {"lat": 91},
        {"lat": float("nan")},
        {"notes": "x" * 5001},
        {"notes": "null \x00 character"},
        {"notes": "lone \ud83c surrogate"},
        {"unknown \ud83c field": 1},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
    ],
)
def test_only_the_invalid_record_is_named(device, changes):
    invalid_tree = create_tree(**changes)
    body = json.dumps({"items": [create_upsert(create_tree()), create_upsert(invalid_tree)]})
    headers = {"Content-Type": "application/json"}
    response = device.request("POST", "/sync/push", content=body, headers=headers)
    assert get_error(response) == (422, "invalidRequest")
    assert get_refusals(response) == {invalid_tree["id"]: "invalidRecord"}


@pytest.mark.parametrize(
    "changes",
    [
        {"record": None},
        {"op": "delete"},
        {"recordId": create_id()},
        {"updatedAt": format_minute(1)},
    ],
)
def test_an_item_that_contradicts_its_record_is_refused(device, changes):
    item = create_upsert(create_tree()) | changes
    assert get_refusals(device.push_items(item)) == {item["recordId"]: "invalidRecord"}


def test_a_record_may_occur_only_once_in_a_batch(device, tree):
    response = device.push_items(create_upsert(tree), create_deletion(tree))
    assert get_refusals(response) == {tree["id"]: "invalidRecord"}


def test_a_batch_holds_at_most_10000_items(device):
    response = device.push_items(*[create_deletion(create_tree())] * 10_001)
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["items"]


def test_the_profile_reaches_a_second_device(device, second_device):
    changes = {"displayName": "Robin", "units": "imperial", "defaultWindSpeed": 32.7}
    profile = device.user | changes | {"updatedAt": FUTURE_TIMESTAMP}
    device.push_record(profile)
    assert second_device.pull_records()[profile["id"]] == profile


def test_an_earlier_profile_is_stale(device):
    result = device.push_record(device.user | {"updatedAt": "2001-01-01T00:00:00.000Z"})
    assert result["outcome"] == "rejectedStale"


def test_a_push_cannot_change_the_email(device):
    profile = device.user | {"email": "new@example.com", "updatedAt": FUTURE_TIMESTAMP}
    assert device.save_record(profile)["email"] == device.email


def test_a_push_cannot_delete_the_account(device):
    response = device.push_items(create_deletion(device.user))
    assert get_refusals(response) == {device.user["id"]: "invalidRecord"}


def test_a_push_without_a_token_is_refused_before_its_body_is_parsed(client):
    response = client.post("/sync/push", content="{", headers={"Content-Type": "application/json"})
    assert get_error(response) == (401, "sessionEnded")
