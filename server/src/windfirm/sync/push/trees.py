"""Applies pushed trees with a fixed number of statements, however many there are."""

from collections.abc import Sequence

from sqlalchemy import select

from windfirm.database import is_any_of
from windfirm.inventory.models import TreeRow
from windfirm.inventory.schemas.tree import Tree
from windfirm.inventory.service import normalise_tag, store_trees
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
    statement = (
        select(TreeRow.id, TreeRow.updated_at)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(TreeRow.id, [tree.id for tree in trees]))
    )
    stored_updated_at = {row.id: row.updated_at for row in transaction.session.execute(statement)}
    newer_trees = [
        tree
        for tree in trees
        if tree.id not in stored_updated_at or tree.updated_at > stored_updated_at[tree.id]
    ]
    _refuse_duplicate_tags(transaction, newer_trees, report)
    store_trees(transaction, newer_trees)
    for tree in newer_trees:
        report.outcomes[tree.id] = "applied"


def _refuse_duplicate_tags(
    transaction: AccountTransaction, trees: list[Tree], report: PushReport
) -> None:
    """Call before storing `trees`. A stored tree keeps its tag; a free tag goes to the first."""
    pushed_tags = {tree.id: normalise_tag(tree.tag) for tree in trees}
    stored_tags = transaction.session.execute(
        select(TreeRow.id, TreeRow.normalised_tag)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(TreeRow.normalised_tag, pushed_tags.values()))
    )
    tree_ids_by_tag = {
        tag: tree_id
        for tree_id, tag in stored_tags
        if tree_id not in pushed_tags or pushed_tags[tree_id] == tag
    }
    for tree_id, tag in pushed_tags.items():
        if tree_ids_by_tag.setdefault(tag, tree_id) != tree_id:
            report.refuse_record(tree_id, "duplicateTag", f"tag {tag!r} belongs to another tree")
