"""Every write to an account's records goes through an `AccountTransaction`."""

from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from windfirm.accounts.models import UserRow
from windfirm.database import RecordRow, bind_array, is_any_of
from windfirm.errors import AccountDeletedError
from windfirm.resources import Resources
from windfirm.sync.models import ChangeRow
from windfirm.sync.notifications import notify_devices
from windfirm.sync.schemas import Table

CURSOR_STEP = timedelta(microseconds=1)

RowT = TypeVar("RowT", bound=RecordRow)
UpdatedAtById = Mapping[UUID, datetime]


class AccountTransaction:
    """A transaction that holds the lock on `user`, so its changes commit in cursor order."""

    def __init__(self, session: Session, user: UserRow) -> None:
        self.session = session
        self.user = user
        self.owner_id = user.id

    def find_row(self, row_type: type[RowT], record_id: UUID) -> RowT | None:
        return self.session.get(row_type, (self.owner_id, record_id))

    def find_deleted_ids(self, table: Table, record_ids: Collection[UUID]) -> set[UUID]:
        statement = (
            select(ChangeRow.record_id)
            .filter_by(owner_id=self.owner_id, table_name=table, op="delete")
            .where(is_any_of(ChangeRow.record_id, record_ids))
        )
        return set(self.session.scalars(statement))

    def is_deleted(self, table: Table, record_id: UUID) -> bool:
        change = self.session.get(
            ChangeRow, (record_id, self.owner_id, table), populate_existing=True
        )
        return change is not None and change.op == "delete"

    def log_upserts(self, table: Table, updated_at_by_id: UpdatedAtById) -> None:
        """Makes the next pull of every device include these records."""
        self._log_changes(table, "upsert", updated_at_by_id)

    def log_deletions(self, table: Table, updated_at_by_id: UpdatedAtById) -> None:
        """Stores a tombstone for each of these records."""
        self._log_changes(table, "delete", updated_at_by_id)

    def _log_changes(self, table: Table, op: str, updated_at_by_id: UpdatedAtById) -> None:
        if not updated_at_by_id:
            return
        cursors = [self._advance_cursor() for _ in updated_at_by_id]
        columns = {
            "record_id": func.unnest(bind_array(ChangeRow.record_id, updated_at_by_id.keys())),
            "owner_id": literal(self.owner_id),
            "table_name": literal(table),
            "op": literal(op),
            "updated_at": func.unnest(bind_array(ChangeRow.updated_at, updated_at_by_id.values())),
            "changed_at": func.unnest(bind_array(ChangeRow.changed_at, cursors)),
        }
        statement = insert(ChangeRow).from_select(list(columns), select(*columns.values()))
        self.session.execute(
            statement.on_conflict_do_update(
                index_elements=["record_id", "owner_id", "table_name"],
                set_={
                    name: statement.excluded[name] for name in ("op", "updated_at", "changed_at")
                },
            )
        )

    def _advance_cursor(self) -> datetime:
        """Increases strictly, even if this server's clock is behind another's."""
        self.user.last_changed_at = max(datetime.now(UTC), self.user.last_changed_at + CURSOR_STEP)
        return self.user.last_changed_at


@contextmanager
def open_account_transaction(resources: Resources, user_id: UUID) -> Iterator[AccountTransaction]:
    """Locks the account, commits on exit, then notifies its devices if a change was logged."""
    with resources.database.begin() as session:
        user = session.get(UserRow, user_id, with_for_update=True)
        if user is None:
            raise AccountDeletedError(user_id)
        initial_cursor = user.last_changed_at
        yield AccountTransaction(session, user)
    if user.last_changed_at != initial_cursor:
        notify_devices(resources, user_id)
