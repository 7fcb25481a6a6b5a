from collections.abc import Sequence
from uuid import UUID

from windfirm.accounts.schemas import User
from windfirm.files.cleanup import remove_unreferenced_files
from windfirm.resources import Resources
from windfirm.sync.push.assessments import apply_assessment_items
from windfirm.sync.push.report import PushReport
from windfirm.sync.push.results import create_results
from windfirm.sync.push.scans import apply_scan_items
from windfirm.sync.push.trees import apply_tree_items
from windfirm.sync.push.validation import refuse_invalid_items
from windfirm.sync.schemas import Outcome, PushItem, PushResult
from windfirm.sync.transaction import AccountTransaction, open_account_transaction


def apply_batch(resources: Resources, user_id: UUID, items: Sequence[PushItem]) -> list[PushResult]:
    """Applies `items` in one transaction, which any refused record rolls back."""
    report = PushReport()
    refuse_invalid_items(items, user_id, report)
    report.raise_if_refused()
    with open_account_transaction(resources, user_id) as transaction:
        _apply_parents_first(transaction, items, report)
        report.raise_if_refused()
        results = create_results(transaction, items, report)
    if any(item.op == "delete" for item in items):
        remove_unreferenced_files(resources, user_id)
    return results


def _apply_parents_first(
    transaction: AccountTransaction, items: Sequence[PushItem], report: PushReport
) -> None:
    for item in items:
        if isinstance(item.record, User):
            report.outcomes[item.record_id] = _update_profile(transaction, item.record)
    apply_tree_items(transaction, [item for item in items if item.table == "trees"], report)
    apply_assessment_items(
        transaction, [item for item in items if item.table == "assessments"], report
    )
    apply_scan_items(transaction, [item for item in items if item.table == "scans"], report)


def _update_profile(transaction: AccountTransaction, profile: User) -> Outcome:
    user = transaction.user
    if profile.updated_at <= user.updated_at:
        return "rejectedStale"
    user.display_name = profile.display_name
    user.units = profile.units
    user.default_wind_speed = profile.default_wind_speed
    user.updated_at = profile.updated_at
    transaction.log_upserts("users", {user.id: user.updated_at})
    return "applied"
