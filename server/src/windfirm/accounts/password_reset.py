import hmac
import secrets
import string
from datetime import UTC, datetime, timedelta

from windfirm.accounts.hashing import compute_keyed_digest, hash_password
from windfirm.accounts.models import ResetCodeRow
from windfirm.accounts.rate_limits import (
    RESET_CODE_LIMIT,
    SIGN_IN_LIMIT,
    clear_attempts,
    count_attempt,
)
from windfirm.accounts.schemas import RESET_CODE_LENGTH, AuthSession, PasswordReset
from windfirm.accounts.service import lock_user_by_email, revoke_credentials
from windfirm.accounts.sessions import start_session
from windfirm.errors import ApiError
from windfirm.jobs.dispatch import enqueue_job
from windfirm.jobs.models import JobRow
from windfirm.jobs.runner import JobHandler
from windfirm.mail import send_mail
from windfirm.resources import Resources
from windfirm.sync.notifications import notify_devices
from windfirm.sync.transaction import open_account_transaction

RESET_CODE_LIFETIME_MINUTES = 15
RESET_MAIL_JOB_KIND = "resetMail"
RESET_MAIL_TIME_LIMIT_S = 60
RESET_MAIL_SUBJECT = "Your Windfirm password reset code"
RESET_MAIL_TEMPLATE = """\
Enter this code in Windfirm to choose a new password:

{code}

It works once, within {lifetime_minutes} minutes.

If you did not ask for it, you can ignore this e-mail. Your password has not changed.
"""


def enqueue_reset_mail(resources: Resources, email: str) -> None:
    """Does nothing if `email` has no account."""
    with resources.database.begin() as session:
        if user := lock_user_by_email(session, email):
            enqueue_job(
                session,
                kind=RESET_MAIL_JOB_KIND,
                owner_id=user.id,
                record_id=user.id,
                time_limit_s=RESET_MAIL_TIME_LIMIT_S,
            )


def send_reset_mail(resources: Resources, job: JobRow) -> None:
    """Creates the code in the worker, so that neither PostgreSQL nor Redis ever holds it."""
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    with open_account_transaction(resources, job.owner_id) as transaction:
        transaction.session.merge(
            ResetCodeRow(
                owner_id=job.owner_id,
                code_digest=compute_keyed_digest(resources.settings, code),
                expires_at=datetime.now(UTC) + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
            )
        )
    body = RESET_MAIL_TEMPLATE.format(code=code, lifetime_minutes=RESET_CODE_LIFETIME_MINUTES)
    send_mail(resources.settings, transaction.user.email, RESET_MAIL_SUBJECT, body)


RESET_MAIL_HANDLER = JobHandler(run=send_reset_mail, max_attempt_count=10)


def reset_password(resources: Resources, reset: PasswordReset) -> AuthSession:
    """Consumes the code, ends every session and starts a new one."""
    count_attempt(resources, RESET_CODE_LIMIT, reset.email)
    code_digest = compute_keyed_digest(resources.settings, reset.code)
    with resources.database.begin() as session:
        user = lock_user_by_email(session, reset.email)
        if user is None or not _is_valid_code(session.get(ResetCodeRow, user.id), code_digest):
            raise ApiError(422, "invalidResetCode", "code is wrong, used or expired")
        user.password_hash = hash_password(resources.settings, reset.new_password)
        revoke_credentials(session, user.id, kept_session_id=None)
        auth_session = start_session(session, resources.settings, user)
    clear_attempts(resources, SIGN_IN_LIMIT, reset.email)
    notify_devices(resources, user.id)
    return auth_session


def _is_valid_code(stored_code: ResetCodeRow | None, code_digest: str) -> bool:
    return (
        stored_code is not None
        and stored_code.expires_at > datetime.now(UTC)
        and hmac.compare_digest(stored_code.code_digest, code_digest)
    )
