from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from windfirm.accounts.models import AuthSessionRow
from windfirm.accounts.rate_limits import RateLimit, count_attempt
from windfirm.accounts.sessions import authenticate_token
from windfirm.resources import ResourcesDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_current_session(resources: ResourcesDep, bearer: BearerDep) -> AuthSessionRow:
    return authenticate_token(resources, bearer.credentials if bearer else "")


CurrentSession = Annotated[AuthSessionRow, Depends(get_current_session)]


async def get_current_user_id(auth_session: CurrentSession) -> UUID:
    return auth_session.owner_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


def limit_attempts_by_address(resources: ResourcesDep, request: Request) -> None:
    limit = RateLimit("address", resources.settings.max_attempts_per_address)
    count_attempt(resources, limit, request.client.host if request.client else "unknown")
