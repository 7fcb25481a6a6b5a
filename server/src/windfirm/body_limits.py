from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from windfirm.error_handlers import create_error_response
from windfirm.errors import ApiError

MEBIBYTE = 1024 * 1024
MAX_FILE_BYTES = 256 * MEBIBYTE
MAX_PUSH_BYTES = 64 * MEBIBYTE
DEFAULT_MAX_BODY_BYTES = 16 * 1024


def get_max_body_bytes(path: str) -> int:
    if path.startswith(("/files/", "/scans/")):
        return MAX_FILE_BYTES
    return MAX_PUSH_BYTES if path == "/sync/push" else DEFAULT_MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses a body over its route's limit, before reading it if its length is declared."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._choose_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def _choose_handler(self, scope: Scope) -> ASGIApp:
        max_bytes = get_max_body_bytes(scope["path"].removeprefix(scope.get("root_path", "")))
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length > max_bytes:
            message = f"Content-Length must be at most {max_bytes}, got {content_length}"
            return create_error_response(ApiError(413, "bodyTooLarge", message))
        return RequestBodyLimitMiddleware(self.app, max_bytes)
