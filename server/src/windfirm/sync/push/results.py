from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from windfirm.database import is_any_of
from windfirm.files.references import (
    find_missing_file_keys,
    list_assessment_file_keys,
    list_scan_upload_keys,
)
from windfirm.inventory.schemas.assessment import Assessment
from windfirm.scans.schemas import Scan
from windfirm.sync.models import ChangeRow
from windfirm.sync.pull import load_changes
from windfirm.sync.push.report import PushReport
from windfirm.sync.schemas import Change, PushItem, PushResult, Table
from windfirm.sync.transaction import AccountTransaction


def create_results(
    transaction: AccountTransaction, items: Sequence[PushItem], report: PushReport
) -> list[PushResult]:
    """Describes what the server holds for each of `items` after the whole batch."""
    changes = _load_changes_by_key(transaction, [item.record_id for item in items])
    results = []
    for item in items:
        change = changes[item.table, item.record_id]
        # A stale item's files count too: another device may hold that version and finalise it.
        upload_keys = _list_upload_keys(change) | _list_upload_keys(item)
        results.append(
            PushResult(
                record_id=item.record_id,
                outcome=report.outcomes[item.record_id],
                server_record=change,
                conflict_copy_id=report.conflict_copy_ids.get(item.record_id),
                missing_file_keys=sorted(find_missing_file_keys(transaction, upload_keys)),
            )
        )
    return results


def _load_changes_by_key(
    transaction: AccountTransaction, record_ids: list[UUID]
) -> dict[tuple[Table, UUID], Change]:
    rows = transaction.session.scalars(
        select(ChangeRow)
        .filter_by(owner_id=transaction.owner_id)
        .where(is_any_of(ChangeRow.record_id, record_ids))
        .execution_options(populate_existing=True)
    ).all()
    changes = load_changes(transaction.session, transaction.owner_id, rows)
    return {(change.table, change.record_id): change for change in changes}


def _list_upload_keys(change: Change) -> set[str]:
    if isinstance(change.record, Assessment):
        return list_assessment_file_keys(change.record)
    if isinstance(change.record, Scan):
        return list_scan_upload_keys(change.record)
    return set()
