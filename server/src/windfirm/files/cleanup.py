"""Removes files after the deletion of their records has been committed."""

import time
from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, exists, select

from windfirm.errors import AccountDeletedError
from windfirm.files.models import IS_SAME_FILE, StoredFileRow
from windfirm.files.storage import TEMPORARY_SUFFIX, get_file_path
from windfirm.resources import Resources
from windfirm.sync.transaction import open_account_transaction

MAX_TEMPORARY_FILE_IDLE_S = 3600

IS_UNREFERENCED = ~exists().where(IS_SAME_FILE)


def remove_unreferenced_files(resources: Resources, owner_id: UUID) -> None:
    """Commits after unlinking, so that an interrupted removal leaves its rows to be found again."""
    statement = (
        delete(StoredFileRow)
        .filter_by(owner_id=owner_id)
        .where(IS_UNREFERENCED)
        .returning(StoredFileRow.key)
    )
    with open_account_transaction(resources, owner_id) as transaction:
        for key in transaction.session.scalars(statement):
            get_file_path(resources.settings, owner_id, key).unlink(missing_ok=True)


def remove_abandoned_files(resources: Resources) -> None:
    """Removes what a killed process left: unreferenced files and partial uploads."""
    statement = select(StoredFileRow.owner_id).where(IS_UNREFERENCED).distinct()
    with resources.database() as session:
        owner_ids = session.scalars(statement).all()
    for owner_id in owner_ids:
        with suppress(AccountDeletedError):
            remove_unreferenced_files(resources, owner_id)
    for path in resources.settings.files_directory.glob(f"*/*{TEMPORARY_SUFFIX}"):
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > MAX_TEMPORARY_FILE_IDLE_S:
                path.unlink()
