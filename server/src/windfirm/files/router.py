from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import FileResponse

from windfirm.accounts.dependencies import CurrentUserId
from windfirm.api_model import FileKey
from windfirm.errors import describe_errors
from windfirm.files.schemas import FileDigest
from windfirm.files.service import get_stored_file_path, receive_file
from windfirm.resources import ResourcesDep
from windfirm.scans.service import get_scan_file_key

router = APIRouter(tags=["files"], responses=describe_errors(401, 404))

MEDIA_TYPE = "application/octet-stream"
BINARY_CONTENT = {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
UPLOAD_OPTIONS: dict[str, Any] = {
    "status_code": 204,
    "responses": describe_errors(409),
    "openapi_extra": {"requestBody": {"required": True, **BINARY_CONTENT}},
}
DOWNLOAD_OPTIONS: dict[str, Any] = {
    "response_class": FileResponse,
    "responses": {200: BINARY_CONTENT},
}


def resolve_scan_file_key(resources: ResourcesDep, user_id: CurrentUserId, scan_id: UUID) -> str:
    return get_scan_file_key(resources, user_id, scan_id)


ScanFileKey = Annotated[str, Depends(resolve_scan_file_key)]
DigestQuery = Annotated[FileDigest, Query()]


@router.put("/files/{key}", **UPLOAD_OPTIONS)
async def upload_file(
    resources: ResourcesDep,
    user_id: CurrentUserId,
    key: FileKey,
    digest: DigestQuery,
    request: Request,
) -> None:
    """Stores a file that a pushed record names. Repeating an upload is harmless."""
    await receive_file(resources, user_id, key, digest, request.stream())


@router.get("/files/{key}", **DOWNLOAD_OPTIONS)
def download_file(resources: ResourcesDep, user_id: CurrentUserId, key: FileKey) -> FileResponse:
    path = get_stored_file_path(resources, user_id, key)
    return FileResponse(path, media_type=MEDIA_TYPE)


@router.put("/scans/{scan_id}/file", **UPLOAD_OPTIONS)
async def upload_scan_file(
    resources: ResourcesDep,
    user_id: CurrentUserId,
    key: ScanFileKey,
    digest: DigestQuery,
    request: Request,
) -> None:
    await upload_file(resources, user_id, key, digest, request)


@router.get("/scans/{scan_id}/file", **DOWNLOAD_OPTIONS)
def download_scan_file(
    resources: ResourcesDep, user_id: CurrentUserId, key: ScanFileKey
) -> FileResponse:
    return download_file(resources, user_id, key)
