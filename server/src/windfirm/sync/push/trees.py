"""Applies pushed trees with a fixed number of statements, however many there are."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from windfirm.database import is_any_of
from windfirm.inventory.models import TreeRow
from windfirm.inventory.schemas.tree import Tree
from windfirm.inventory.service import normalise_tag, set_tree_fields
from windfirm.sync.push.deletion import delete_trees
from windfirm.sync.push.report import PushReport
from windfirm.sync.schemas import TreePushItem
from windfirm.sync.transaction import AccountTransaction


def apply_tree_items(
    transaction: AccountTransaction, items: Sequence[TreePushItem], report: PushReport
) -> None:
    if not items:
        return
    deleted_ids = transaction.find_deleted_ids("trees", [item.record_id for item in items])
    deletions = {}
    upserted_trees = []
    for item in items:
        report.outcomes[item.record_id] = "rejectedStale" if item.record else "applied"
        if item.record_id in deleted_ids:
            continue
        if item.record:
            upserted_trees.append(item.record)
        else:
            deletions[item.record_id] = item.updated_at
    if deletions:
        delete_trees(transaction, deletions)
    _store_newer_trees(transaction, upserted_trees, report)


def _store_newer_trees(
    transaction: AccountTransaction, trees: list[Tree], report: PushReport
) -> None:
    stored_rows = _load_rows(transaction, [tree.id for tree in trees])
    newer_trees = [
        tree
        for tree in trees
        if tree.id not in stored_rows or tree.updated_at > stored_rows[tree.id].updated_at
    ]
    retagged_rows = []
    for tree in newer_trees:
        row = stored_rows.get(tree.id) or TreeRow(
            owner_id=transaction.owner_id, status="unassessed"
        )
        if row.normalised_tag != normalise_tag(tree.tag):
            retagged_rows.append(row)
        set_tree_fields(row, tree)
        transaction.session.add(row)
        report.outcomes[tree.id] = "applied"
    transaction.log_upserts("trees", {tree.id: tree.updated_at for tree in newer_trees})
    _refuse_duplicate_tags(transaction, retagged_rows, report)


def _load_rows(transaction: AccountTransaction, tree_ids: list[UUID]) -> dict[UUID, TreeRow]:
    statement = (
        select(TreeRow)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(TreeRow.id, tree_ids))
    )
    return {row.id: row for row in transaction.session.scalars(statement)}


def _refuse_duplicate_tags(
    transaction: AccountTransaction, retagged_rows: list[TreeRow], report: PushReport
) -> None:
    """A tag stays with the tree that already had it, or else goes to the first that claims it."""
    retagged_ids = {row.id for row in retagged_rows}
    holders = transaction.session.execute(
        select(TreeRow.id, TreeRow.normalised_tag)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(TreeRow.normalised_tag, [row.normalised_tag for row in retagged_rows]))
    )
    taken_tags = {tag for tree_id, tag in holders if tree_id not in retagged_ids}
    for row in retagged_rows:
        if row.normalised_tag in taken_tags:
            report.refuse_record(row.id, "duplicateTag", f"tag {row.tag!r} belongs to another tree")
        taken_tags.add(row.normalised_tag)
