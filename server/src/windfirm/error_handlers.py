"""Turns every expected exception into an `ErrorReply`."""

import logging
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from windfirm.errors import ApiError, ErrorCode, FieldError, RefusedRecord

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 100
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {404: "notFound", 413: "bodyTooLarge"}


def create_error_response(error: ApiError) -> Response:
    return JSONResponse(error.reply.model_dump(mode="json"), error.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(ClientDisconnect)(_handle_disconnect)
    app.exception_handler(OperationalError)(_handle_database_outage)
    app.exception_handler(PoolTimeoutError)(_handle_database_outage)


async def _handle_api_error(_request: Request, error: ApiError) -> Response:
    return create_error_response(error)


async def _handle_http_exception(_request: Request, error: HTTPException) -> Response:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "invalidRequest")
    return create_error_response(
        ApiError(error.status_code, code, error.detail, headers=error.headers)
    )


async def _handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
    return create_error_response(ApiError(400, "invalidRequest", "the body ended early"))


async def _handle_database_outage(_request: Request, error: Exception) -> Response:
    logger.error("PostgreSQL is unavailable: %s", error)
    return create_error_response(ApiError(503, "serviceUnavailable", "the database is unavailable"))


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    """Names each invalid field and pushed record, without echoing any input."""
    field_errors = []
    refused_records: dict[UUID, RefusedRecord] = {}
    for detail in error.errors():
        path = detail["loc"][1:]
        field = ".".join(str(part) for part in path)
        field_errors.append(FieldError(field=field, message=detail["msg"]))
        record_id = _find_pushed_record_id(error.body, path)
        if record_id and record_id not in refused_records:
            refused_records[record_id] = RefusedRecord(
                record_id=record_id, code="invalidRecord", message=f"{field}: {detail['msg']}"
            )
    return create_error_response(
        ApiError(
            422,
            "invalidRequest",
            "the request does not match its schema",
            field_errors=field_errors[:MAX_FIELD_ERROR_COUNT],
            refused_records=list(refused_records.values()),
        )
    )


def _find_pushed_record_id(body: Any, path: tuple[str | int, ...]) -> UUID | None:
    """Returns the `recordId` of the push item that `path` leads into, if it has a valid one."""
    if len(path) < 2 or path[0] != "items":
        return None
    try:
        return UUID(str(body["items"][path[1]]["recordId"]))
    except (KeyError, TypeError, ValueError):
        return None
