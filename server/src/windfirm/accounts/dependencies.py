from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from windfirm.accounts.models import AuthSessionRow
from windfirm.accounts.rate_limits import RateLimit, count_attempt
from windfirm.accounts.sessions import authenticate_token, decode_token
from windfirm.resources import ResourcesDep, get_resources

BEARER_SCHEME = HTTPBearer(auto_error=False)

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]


class TokenCheckingRoute(APIRoute):
    """Checks the token's signature first: FastAPI parses a JSON body before any dependency runs."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            resources = await get_resources(request)
            bearer = await BEARER_SCHEME(request)
            decode_token(resources.settings, bearer.credentials if bearer else "")
            return await call_endpoint(request)

        return handle_request


def get_current_session(resources: ResourcesDep, bearer: BearerDep) -> AuthSessionRow:
    return authenticate_token(resources, bearer.credentials if bearer else "")


CurrentSession = Annotated[AuthSessionRow, Depends(get_current_session)]


async def get_current_user_id(auth_session: CurrentSession) -> UUID:
    return auth_session.owner_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


def limit_attempts_by_address(resources: ResourcesDep, request: Request) -> None:
    limit = RateLimit("address", resources.settings.max_attempts_per_address)
    count_attempt(resources, limit, request.client.host if request.client else "unknown")
