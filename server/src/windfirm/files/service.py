"""Stores and finds files. A file appears whole or not at all."""

import hashlib
from collections.abc import AsyncIterator
from pathlib import Path
from uuid import UUID

import aiofiles
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from windfirm.errors import ApiError
from windfirm.files.models import FileReferenceRow, StoredFileRow
from windfirm.files.schemas import FileDigest
from windfirm.files.storage import create_temporary_file, flush_to_disk, get_file_path
from windfirm.resources import Resources
from windfirm.scans.service import mark_scans_uploaded
from windfirm.sync.transaction import AccountTransaction, open_account_transaction


async def receive_file(
    resources: Resources, owner_id: UUID, key: str, digest: FileDigest, chunks: AsyncIterator[bytes]
) -> None:
    """Streams `chunks` to a temporary file, which becomes file `key` if it matches `digest`."""
    temporary_path = await run_in_threadpool(_begin_upload, resources, owner_id, key)
    try:
        await _write_verified_chunks(temporary_path, digest, chunks)
        await run_in_threadpool(_finish_upload, resources, owner_id, key, digest, temporary_path)
    finally:
        temporary_path.unlink(missing_ok=True)


def store_file(
    transaction: AccountTransaction, key: str, digest: FileDigest, temporary_path: Path
) -> None:
    """Renames a complete file from `create_temporary_file` to `key`, unless it is there already."""
    _require_reference(transaction, key)
    if stored := transaction.session.get(StoredFileRow, (transaction.owner_id, key)):
        if stored.md5 != digest.md5:
            raise ApiError(409, "fileConflict", f"file {key} is stored with md5 {stored.md5}")
        return
    flush_to_disk(temporary_path)
    temporary_path.replace(temporary_path.with_name(key))
    flush_to_disk(temporary_path.parent)
    transaction.session.add(
        StoredFileRow(
            owner_id=transaction.owner_id, key=key, size_bytes=digest.size_bytes, md5=digest.md5
        )
    )
    mark_scans_uploaded(transaction, key)


def get_stored_file_path(resources: Resources, owner_id: UUID, key: str) -> Path:
    with resources.database() as session:
        if session.get(StoredFileRow, (owner_id, key)) is None:
            raise ApiError(404, "notFound", f"file {key} has not been uploaded")
    return get_file_path(resources.settings, owner_id, key)


def _begin_upload(resources: Resources, owner_id: UUID, key: str) -> Path:
    with open_account_transaction(resources, owner_id) as transaction:
        _require_reference(transaction, key)
        return create_temporary_file(resources.settings, owner_id)


async def _write_verified_chunks(
    path: Path, digest: FileDigest, chunks: AsyncIterator[bytes]
) -> None:
    checksum = hashlib.md5(usedforsecurity=False)
    size_bytes = 0
    async with aiofiles.open(path, "wb") as output_file:
        async for chunk in chunks:
            size_bytes += len(chunk)
            checksum.update(chunk)
            await output_file.write(chunk)
    if size_bytes != digest.size_bytes:
        message = f"sizeBytes is {digest.size_bytes}, but the body has {size_bytes} bytes"
        raise ApiError(422, "sizeMismatch", message)
    if checksum.hexdigest() != digest.md5:
        message = f"md5 is {digest.md5}, but the body has {checksum.hexdigest()}"
        raise ApiError(422, "checksumMismatch", message)


def _finish_upload(
    resources: Resources, owner_id: UUID, key: str, digest: FileDigest, temporary_path: Path
) -> None:
    with open_account_transaction(resources, owner_id) as transaction:
        store_file(transaction, key, digest, temporary_path)


def _require_reference(transaction: AccountTransaction, key: str) -> None:
    statement = select(FileReferenceRow).filter_by(owner_id=transaction.owner_id, key=key).limit(1)
    if transaction.session.scalar(statement) is None:
        raise ApiError(404, "notFound", f"no record refers to file {key}")
