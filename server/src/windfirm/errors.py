"""The one error format of the API, and the handlers that produce it."""

from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from windfirm.api_model import ApiModel

ErrorCode = Literal[
    "invalidCredentials",
    "sessionEnded",
    "accountDeleted",
    "notFound",
    "emailTaken",
    "duplicateTag",
    "fileConflict",
    "bodyTooLarge",
    "invalidRequest",
    "wrongPassword",
    "invalidResetCode",
    "sizeMismatch",
    "checksumMismatch",
    "rateLimited",
    "serviceUnavailable",
]


class FieldError(ApiModel):
    field: str = Field(description="Dotted path in the body or query, such as `email`.")
    message: str


class RefusedRecord(ApiModel):
    record_id: UUID
    code: Literal["duplicateTag", "invalidRecord", "parentNotFound"]
    message: str


class ErrorReply(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers; the app words its own text from `code`.")
    field_errors: list[FieldError]
    refused_records: list[RefusedRecord] = Field(description="Set when a push is refused.")


def describe_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Returns the `responses` argument of a route that can fail with `statuses`."""
    return {status: {"model": ErrorReply} for status in statuses}
