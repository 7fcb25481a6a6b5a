"""Base class and field types shared by every request and reply schema."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store U+0000 in text or JSONB.
TEXT_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """A schema whose JSON field names are camelCase and whose numbers are finite."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        extra="forbid",
        # A logged traceback must not hold a position or a password.
        hide_input_in_errors=True,
    )


def format_timestamp(timestamp: datetime) -> str:
    """Formats `timestamp` as JavaScript's `toISOString` does, so the app can compare strings."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


# The bounds keep time zone conversions within the range of datetime.
BoundedDatetime = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
Timestamp = Annotated[
    BoundedDatetime,
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
ShortText = Annotated[str, Field(max_length=200, pattern=TEXT_PATTERN)]
LongText = Annotated[str, Field(max_length=5000, pattern=TEXT_PATTERN)]
FileKey = Annotated[str, Field(pattern=r"^[0-9a-f-]{36}\.(csv|jpg|laz|ply)$")]
Fraction = Annotated[float, Field(ge=0, le=1)]
