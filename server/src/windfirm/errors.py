"""The one error format of the API."""

from collections.abc import Mapping, Sequence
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


RefusalCode = Literal["duplicateTag", "invalidRecord", "parentNotFound"]


class FieldError(ApiModel):
    field: str = Field(description="Dotted path in the body or query, such as `email`.")
    message: str


class RefusedRecord(ApiModel):
    record_id: UUID
    code: RefusalCode
    message: str


class ErrorReply(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers; the app words its own text from `code`.")
    field_errors: list[FieldError]
    refused_records: list[RefusedRecord] = Field(description="Set when a push is refused.")


class ApiError(Exception):
    """Ends the request with `status` and an `ErrorReply`."""

    def __init__(
        self,
        status: int,
        code: ErrorCode,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        refused_records: Sequence[RefusedRecord] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.headers = headers
        self.reply = ErrorReply(
            code=code,
            message=message,
            field_errors=list(field_errors),
            refused_records=list(refused_records),
        )


class AccountDeletedError(ApiError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(401, "accountDeleted", f"user {user_id} no longer exists")


def describe_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Returns the `responses` argument of a route that can fail with `statuses`."""
    return {status: {"model": ErrorReply} for status in statuses}
