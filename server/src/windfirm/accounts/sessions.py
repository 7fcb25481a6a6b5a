"""Session tokens: signed, so that they outlive their account's rows, and revocable."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from jose import JWTError, jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from windfirm.accounts.models import AuthSessionRow, UserRow
from windfirm.accounts.schemas import AuthSession
from windfirm.errors import AccountDeletedError, ApiError
from windfirm.resources import Resources
from windfirm.settings import Settings

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=365)


def start_session(session: Session, settings: Settings, user: UserRow) -> AuthSession:
    row = AuthSessionRow(id=uuid4(), owner_id=user.id, created_at=datetime.now(UTC))
    session.add(row)
    claims = {"sub": str(user.id), "jti": str(row.id), "exp": row.created_at + SESSION_LIFETIME}
    token = jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return AuthSession(token=token, user=user.to_record())


def decode_token(settings: Settings, token: str) -> dict[str, Any]:
    """Returns the claims of `token`, or raises a 401. Does not check whether it was revoked."""
    try:
        return jwt.decode(token, settings.secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except JWTError:
        raise ApiError(401, "sessionEnded", "the token is missing, invalid or expired") from None


def authenticate_token(resources: Resources, token: str) -> AuthSessionRow:
    """Returns the session of `token`, or raises a 401 that says whether its account exists."""
    claims = decode_token(resources.settings, token)
    with resources.database() as session:
        if auth_session := session.get(AuthSessionRow, UUID(claims["jti"])):
            return auth_session
        user_id = UUID(claims["sub"])
        if session.get(UserRow, user_id) is None:
            raise AccountDeletedError(user_id)
    raise ApiError(401, "sessionEnded", "the session was revoked")


def revoke_session(resources: Resources, session_id: UUID) -> None:
    with resources.database.begin() as session:
        session.execute(delete(AuthSessionRow).filter_by(id=session_id))
