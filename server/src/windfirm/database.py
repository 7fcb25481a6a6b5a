"""The declarative base classes of every table."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar, Self
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Double, ForeignKey, MetaData, Text, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, QueryableAttribute, mapped_column

from windfirm.api_model import ApiModel

# Part of every primary key, so that one account's ids can never address another account's rows.
OwnerId = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        dict[str, Any]: JSONB,
        list[Any]: JSONB,
    }


class RecordRow(Base):
    """A row that stores an API record. Fields without a column of their name go in `details`."""

    __abstract__ = True

    details: Mapped[dict[str, Any]]

    @classmethod
    def from_record(cls, record: ApiModel, **overrides: Any) -> Self:
        row = cls()
        row.set_fields(record, **overrides)
        return row

    @classmethod
    @cache
    def get_column_names(cls) -> set[str]:
        return set(cls.__table__.columns.keys())

    @classmethod
    def get_column_values(cls, record: ApiModel, **overrides: Any) -> dict[str, Any]:
        """Returns the attributes that store `record`, with `overrides` replacing or adding some."""
        values = record.model_dump(by_alias=False, include=cls.get_column_names()) | overrides
        return values | {"details": record.model_dump(mode="json", exclude=set(values))}

    def set_fields(self, record: ApiModel, **overrides: Any) -> None:
        for name, value in self.get_column_values(record, **overrides).items():
            setattr(self, name, value)

    def get_fields(self, record_type: type[ApiModel]) -> dict[str, Any]:
        """Returns the stored fields of `record_type`, for its `model_validate`."""
        names = record_type.model_fields.keys() & self.get_column_names()
        return self.details | {name: getattr(self, name) for name in names}


def bind_array(column: QueryableAttribute[Any], values: Collection[Any]) -> ColumnElement[Any]:
    """Returns `values` as one parameter: an array of the type of `column`."""
    return literal(list(values), ARRAY(column.type))


def is_any_of(column: QueryableAttribute[Any], values: Collection[Any]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter: a statement takes at most 65,535."""
    return column == any_(bind_array(column, values))
