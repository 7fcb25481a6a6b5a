from fastapi import APIRouter, BackgroundTasks, Depends

from windfirm.accounts import password_reset, service
from windfirm.accounts.dependencies import CurrentSession, CurrentUserId, limit_attempts_by_address
from windfirm.accounts.rate_limits import RESET_REQUEST_LIMIT, count_attempt
from windfirm.accounts.schemas import (
    AuthSession,
    Credentials,
    PasswordChange,
    PasswordReset,
    PasswordResetRequest,
    Registration,
)
from windfirm.accounts.sessions import revoke_session
from windfirm.errors import describe_errors
from windfirm.resources import ResourcesDep

router = APIRouter(tags=["accounts"])

ADDRESS_LIMIT = [Depends(limit_attempts_by_address)]


@router.post(
    "/auth/register",
    status_code=201,
    dependencies=ADDRESS_LIMIT,
    responses=describe_errors(409, 429),
)
def register_user(resources: ResourcesDep, registration: Registration) -> AuthSession:
    return service.register_user(resources, registration)


@router.post("/auth/login", dependencies=ADDRESS_LIMIT, responses=describe_errors(401, 429))
def log_in(resources: ResourcesDep, credentials: Credentials) -> AuthSession:
    return service.log_in(resources, credentials)


@router.post("/auth/logout", status_code=204, responses=describe_errors(401))
def log_out(resources: ResourcesDep, auth_session: CurrentSession) -> None:
    revoke_session(resources, auth_session.id)


@router.post(
    "/auth/password-reset/request",
    status_code=204,
    dependencies=ADDRESS_LIMIT,
    responses=describe_errors(429),
)
def request_password_reset(
    resources: ResourcesDep, request: PasswordResetRequest, background_tasks: BackgroundTasks
) -> None:
    """E-mails a code. The account is looked up after the reply, which therefore reveals nothing."""
    count_attempt(resources, RESET_REQUEST_LIMIT, request.email)
    background_tasks.add_task(password_reset.enqueue_reset_mail, resources, request.email)


@router.post(
    "/auth/password-reset/confirm", dependencies=ADDRESS_LIMIT, responses=describe_errors(429)
)
def confirm_password_reset(resources: ResourcesDep, reset: PasswordReset) -> AuthSession:
    return password_reset.reset_password(resources, reset)


@router.put("/me/password", status_code=204, responses=describe_errors(401, 429))
def change_password(
    resources: ResourcesDep, auth_session: CurrentSession, change: PasswordChange
) -> None:
    """Ends every other session."""
    service.change_password(resources, auth_session, change)


@router.delete("/me", status_code=204, responses=describe_errors(401))
def delete_account(resources: ResourcesDep, user_id: CurrentUserId) -> None:
    """Removes every row and file of the account."""
    service.delete_account(resources, user_id)
