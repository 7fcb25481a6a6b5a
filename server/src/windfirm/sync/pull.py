from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from windfirm.accounts.models import UserRow
from windfirm.api_model import ApiModel
from windfirm.database import is_any_of
from windfirm.inventory.models import AssessmentRow, TreeRow
from windfirm.resources import Resources
from windfirm.scans.models import ScanRow
from windfirm.sync.models import ChangeRow
from windfirm.sync.schemas import Change, PullReply

MAX_PAGE_CHANGE_COUNT = 500
# An assessment with scanned outlines is about 100 times the size of a tree.
MAX_PAGE_ASSESSMENT_COUNT = 25
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

CHANGE_ADAPTER = TypeAdapter[Change](Change)
ROW_TYPES: dict[str, Any] = {"trees": TreeRow, "assessments": AssessmentRow, "scans": ScanRow}


def read_change_page(resources: Resources, owner_id: UUID, since: datetime | None) -> PullReply:
    cursor = since or INITIAL_CURSOR
    statement = (
        select(ChangeRow)
        .filter_by(owner_id=owner_id)
        .where(ChangeRow.changed_at > cursor)
        .order_by(ChangeRow.changed_at)
        .limit(MAX_PAGE_CHANGE_COUNT + 1)
    )
    with resources.open_snapshot() as session:
        rows = session.scalars(statement).all()
        page = _take_page(rows)
        return PullReply(
            changes=load_changes(session, owner_id, page),
            next_since=_format_cursor(page[-1].changed_at if page else cursor),
            has_more=len(page) < len(rows),
        )


def load_changes(session: Session, owner_id: UUID, rows: Sequence[ChangeRow]) -> list[Change]:
    """Returns the record or tombstone that each of `rows` stands for."""
    upserts = [row for row in rows if row.op == "upsert"]
    records_by_table = {
        table: _load_records(
            session, owner_id, table, [row.record_id for row in upserts if row.table_name == table]
        )
        for table in {row.table_name for row in upserts}
    }
    return [_create_change(row, records_by_table.get(row.table_name, {})) for row in rows]


def _take_page(rows: Sequence[ChangeRow]) -> Sequence[ChangeRow]:
    page = rows[:MAX_PAGE_CHANGE_COUNT]
    assessment_indices = [
        index for index, row in enumerate(page) if row.table_name == "assessments"
    ]
    if len(assessment_indices) > MAX_PAGE_ASSESSMENT_COUNT:
        return page[: assessment_indices[MAX_PAGE_ASSESSMENT_COUNT]]
    return page


def _load_records(
    session: Session, owner_id: UUID, table: str, record_ids: list[UUID]
) -> dict[UUID, ApiModel]:
    if table == "users":
        return {owner_id: session.get_one(UserRow, owner_id).to_record()}
    row_type = ROW_TYPES[table]
    statement = (
        select(row_type).filter_by(owner_id=owner_id).where(is_any_of(row_type.id, record_ids))
    )
    return {row.id: row.to_record() for row in session.scalars(statement)}


def _create_change(row: ChangeRow, records_by_id: dict[UUID, ApiModel]) -> Change:
    return CHANGE_ADAPTER.validate_python(
        {
            "table": row.table_name,
            "record_id": row.record_id,
            "op": row.op,
            "updated_at": row.updated_at,
            "record": records_by_id.get(row.record_id),
        }
    )


def _format_cursor(cursor: datetime) -> str:
    return cursor.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
