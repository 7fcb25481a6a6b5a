"""The layout of FILES_DIRECTORY: a directory for each account, holding its files by key."""

import os
import shutil
from pathlib import Path
from uuid import UUID, uuid4

from windfirm.settings import Settings

TEMPORARY_SUFFIX = ".partial"


def get_account_directory(settings: Settings, owner_id: UUID) -> Path:
    return settings.files_directory / str(owner_id)


def get_file_path(settings: Settings, owner_id: UUID, key: str) -> Path:
    return get_account_directory(settings, owner_id) / key


def create_temporary_file(settings: Settings, owner_id: UUID) -> Path:
    """Call under the account's lock, so that a deleted account's directory is not recreated."""
    directory = get_account_directory(settings, owner_id)
    directory.mkdir(exist_ok=True)
    path = directory / f"{uuid4()}{TEMPORARY_SUFFIX}"
    path.touch()
    return path


def flush_to_disk(path: Path) -> None:
    """Makes a file's bytes, or a directory's entries, survive a power failure."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def remove_account_directory(settings: Settings, owner_id: UUID) -> None:
    directory = get_account_directory(settings, owner_id)
    if directory.exists():
        shutil.rmtree(directory)
