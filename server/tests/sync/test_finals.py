from uuid import UUID, uuid5

import pytest

from tests.support.device import create_upsert
from tests.support.records import create_health, create_id, edit_record, finalise_draft


@pytest.fixture
def final(device, draft):
    """`draft`, finalised at minute 20."""
    return device.save_record(finalise_draft(edit_record(draft, 20)))


def list_assessment_heights(device):
    changes = device.pull_page()["changes"]
    assessments = [change["record"] for change in changes if change["table"] == "assessments"]
    return sorted(assessment["heightM"] for assessment in assessments if assessment)


def test_a_final_replaces_a_later_draft(device, draft):
    earlier_final = finalise_draft(edit_record(draft, 1))
    assert device.save_record(earlier_final) == earlier_final


def test_a_later_draft_does_not_replace_a_final(device, draft, final):
    result = device.push_record(edit_record(draft, 30, heightM=25))
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedFinal", final)


def test_a_later_final_does_not_replace_a_final(device, final):
    result = device.push_record(edit_record(final, 30, heightM=25))
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedFinal", final)


def test_a_deletion_does_not_remove_a_final(device, final):
    result = device.delete_record(edit_record(final, 30))
    assert (result["outcome"], result["serverRecord"]["record"]) == ("rejectedFinal", final)


def test_a_conflicting_final_is_stored_as_a_new_assessment(device, final):
    conflicting = edit_record(final, 15, heightM=25)
    item = create_upsert(conflicting)
    copy_id = str(uuid5(UUID(final["id"]), item["id"]))
    assert device.push_item(item)["conflictCopyId"] == copy_id
    assert device.pull_records()[copy_id] == conflicting | {"id": copy_id, "sequence": 2}


def test_a_draft_edited_after_the_final_is_stored_as_a_new_draft(device, draft, final):
    copy_id = device.push_record(edit_record(draft, 30, heightM=25))["conflictCopyId"]
    copy = device.pull_records()[copy_id]
    assert (copy["state"], copy["heightM"]) == ("draft", 25)


def test_a_draft_edited_before_the_final_is_not_copied(device, draft, final):
    assert device.push_record(edit_record(draft, 15, heightM=25))["conflictCopyId"] is None
    assert list_assessment_heights(device) == [20]


def test_a_final_with_the_same_inputs_is_not_copied(device, draft, final):
    assert device.push_record(finalise_draft(edit_record(draft, 30)))["conflictCopyId"] is None
    assert list_assessment_heights(device) == [20]


def test_inputs_that_another_final_of_the_tree_has_are_not_copied(device, final):
    device.push_record(final | {"id": create_id(), "heightM": 25})
    device.push_record(edit_record(final, 30, heightM=25))
    assert list_assessment_heights(device) == [20, 25]


def test_different_observations_count_as_different_inputs(device, final):
    conflicting = final | {"health": create_health(notes="Bracket at the base")}
    assert device.push_record(conflicting)["conflictCopyId"] is not None


def test_a_push_repeated_after_a_lost_reply_reports_the_same_copy(device, final):
    item = create_upsert(final | {"heightM": 25})
    assert device.push_item(item) == device.push_item(item)
    assert list_assessment_heights(device) == [20, 25]


def test_an_edit_after_a_lost_reply_updates_the_copy(device, draft, final):
    item = create_upsert(edit_record(draft, 30, heightM=25))
    device.push_item(item)
    device.push_item(create_upsert(edit_record(draft, 31, heightM=26)) | {"id": item["id"]})
    assert list_assessment_heights(device) == [20, 26]


def test_a_final_is_kept_if_its_copy_was_finalised_elsewhere(device, draft, final):
    item = create_upsert(edit_record(draft, 30, heightM=25))
    copy_id = device.push_item(item)["conflictCopyId"]
    device.push_record(finalise_draft(device.pull_records()[copy_id]))
    device.push_item(create_upsert(finalise_draft(draft, heightM=26)) | {"id": item["id"]})
    assert list_assessment_heights(device) == [20, 25, 26]


def test_a_final_is_kept_if_its_draft_was_discarded_elsewhere(device, second_device, draft):
    second_device.delete_record(draft)
    result = device.push_record(finalise_draft(draft))
    assert (result["outcome"], result["serverRecord"]["op"]) == ("rejectedStale", "delete")
    assert device.pull_records()[result["conflictCopyId"]]["state"] == "final"
