from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.orm import Mapped, mapped_column

from windfirm.database import Base, OwnerId


class StoredFileRow(Base):
    """A complete file on disk. Its bytes never change."""

    __tablename__ = "stored_files"

    owner_id: Mapped[OwnerId]
    key: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    md5: Mapped[str]


class FileReferenceRow(Base):
    """A live assessment or scan names `key`, or once did.

    An edit never removes a reference, because another device's version of the record may win later.
    """

    __tablename__ = "file_references"

    owner_id: Mapped[OwnerId]
    key: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)


IS_SAME_FILE = and_(
    FileReferenceRow.owner_id == StoredFileRow.owner_id, FileReferenceRow.key == StoredFileRow.key
)
