"""Checks on a batch that need no stored data."""

from collections import Counter
from collections.abc import Iterator, Sequence
from uuid import UUID

from windfirm.inventory.schemas.assessment import Assessment
from windfirm.inventory.schemas.tree import Tree
from windfirm.inventory.validation import find_assessment_problems, find_tree_problems
from windfirm.sync.push.report import PushReport
from windfirm.sync.schemas import PushItem


def refuse_invalid_items(items: Sequence[PushItem], user_id: UUID, report: PushReport) -> None:
    item_counts = Counter(item.record_id for item in items)
    for item in items:
        problems = list(_find_item_problems(item, user_id))
        if item_counts[item.record_id] > 1:
            problems.append(f"recordId must occur once, got {item_counts[item.record_id]} items")
        if problems:
            report.refuse_record(item.record_id, "invalidRecord", "; ".join(problems))


def _find_item_problems(item: PushItem, user_id: UUID) -> Iterator[str]:
    record = item.record
    if item.table == "users" and (item.op != "upsert" or item.record_id != user_id):
        yield "a users item must be an upsert of the signed-in user"
    if (record is None) != (item.op == "delete"):
        yield f"record must be null exactly when op is delete, got op {item.op}"
    if record and (record.id, record.updated_at) != (item.record_id, item.updated_at):
        yield "record.id and record.updatedAt must equal recordId and updatedAt"
    if isinstance(record, Tree):
        yield from find_tree_problems(record)
    if isinstance(record, Assessment):
        yield from find_assessment_problems(record)
