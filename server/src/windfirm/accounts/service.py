from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from windfirm.accounts.hashing import hash_password, verify_password
from windfirm.accounts.models import AuthSessionRow, ResetCodeRow, UserRow
from windfirm.accounts.rate_limits import (
    PASSWORD_CHANGE_LIMIT,
    SIGN_IN_LIMIT,
    clear_attempts,
    count_attempt,
)
from windfirm.accounts.schemas import AuthSession, Credentials, PasswordChange, Registration
from windfirm.accounts.sessions import start_session
from windfirm.errors import ApiError
from windfirm.files.storage import remove_account_directory
from windfirm.resources import Resources
from windfirm.sync.notifications import notify_devices
from windfirm.sync.transaction import AccountTransaction, open_account_transaction

DEFAULT_WIND_SPEED = 25


def register_user(resources: Resources, registration: Registration) -> AuthSession:
    now = datetime.now(UTC)
    statement = (
        insert(UserRow)
        .values(
            id=uuid4(),
            email=registration.email,
            password_hash=hash_password(resources.settings, registration.password),
            display_name=registration.display_name.strip(),
            units="metric",
            default_wind_speed=DEFAULT_WIND_SPEED,
            created_at=now,
            updated_at=now,
            last_changed_at=now,
        )
        .on_conflict_do_nothing(index_elements=["email"])
        .returning(UserRow)
    )
    with resources.database.begin() as session:
        user = session.scalar(statement)
        if user is None:
            raise ApiError(409, "emailTaken", "email already has an account")
        AccountTransaction(session, user).log_upserts("users", {user.id: user.updated_at})
        return start_session(session, resources.settings, user)


def log_in(resources: Resources, credentials: Credentials) -> AuthSession:
    count_attempt(resources, SIGN_IN_LIMIT, credentials.email)
    with resources.database.begin() as session:
        # The lock stops a sign-in with the old password from outliving a concurrent change.
        user = lock_user_by_email(session, credentials.email)
        password_hash = user.password_hash if user else None
        is_verified = verify_password(resources.settings, credentials.password, password_hash)
        if user is None or not is_verified:
            raise ApiError(401, "invalidCredentials", "email and password do not match")
        auth_session = start_session(session, resources.settings, user)
    clear_attempts(resources, SIGN_IN_LIMIT, credentials.email)
    return auth_session


def change_password(
    resources: Resources, auth_session: AuthSessionRow, change: PasswordChange
) -> None:
    settings = resources.settings
    count_attempt(resources, PASSWORD_CHANGE_LIMIT, str(auth_session.owner_id))
    with open_account_transaction(resources, auth_session.owner_id) as transaction:
        user = transaction.user
        if not verify_password(settings, change.current_password, user.password_hash):
            raise ApiError(422, "wrongPassword", "currentPassword does not match")
        user.password_hash = hash_password(settings, change.new_password)
        revoke_credentials(transaction.session, user.id, kept_session_id=auth_session.id)
    notify_devices(resources, user.id)


def delete_account(resources: Resources, user_id: UUID) -> None:
    """Removes the files before the commit, so that an interrupted deletion can be repeated."""
    with open_account_transaction(resources, user_id) as transaction:
        transaction.session.execute(delete(UserRow).filter_by(id=user_id))
        remove_account_directory(resources.settings, user_id)
    notify_devices(resources, user_id)


def lock_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.scalar(select(UserRow).filter_by(email=email).with_for_update())


def revoke_credentials(session: Session, user_id: UUID, kept_session_id: UUID | None) -> None:
    """Revokes the account's reset code and every session but `kept_session_id`."""
    session.execute(delete(ResetCodeRow).filter_by(owner_id=user_id))
    session.execute(
        delete(AuthSessionRow)
        .filter_by(owner_id=user_id)
        .where(AuthSessionRow.id.is_distinct_from(kept_session_id))
    )
