"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold while Redis is down."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from windfirm.accounts.hashing import compute_keyed_digest
from windfirm.accounts.models import RateLimitCounterRow
from windfirm.errors import ApiError
from windfirm.resources import Resources

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int


SIGN_IN_LIMIT = RateLimit("signIn", 10)
PASSWORD_CHANGE_LIMIT = RateLimit("passwordChange", 10)
RESET_REQUEST_LIMIT = RateLimit("resetRequest", 5)
RESET_CODE_LIMIT = RateLimit("resetCode", 5)


def count_attempt(resources: Resources, limit: RateLimit, subject: str) -> None:
    """Counts one attempt by `subject`, and raises a 429 if that exceeds `limit`."""
    key_digest = _get_key_digest(resources, limit, subject)
    now = datetime.now(UTC)
    with resources.database.begin() as session:
        session.execute(
            delete(RateLimitCounterRow)
            .filter_by(key_digest=key_digest)
            .where(RateLimitCounterRow.expires_at <= now)
        )
        counter = session.scalars(
            insert(RateLimitCounterRow)
            .values(key_digest=key_digest, attempt_count=1, expires_at=now + WINDOW)
            .on_conflict_do_update(
                index_elements=["key_digest"],
                set_={"attempt_count": RateLimitCounterRow.attempt_count + 1},
            )
            .returning(RateLimitCounterRow)
        ).one()
    if counter.attempt_count > limit.max_attempt_count:
        retry_after_s = math.ceil((counter.expires_at - now).total_seconds())
        message = f"the {limit.name} limit of {limit.max_attempt_count} attempts was exceeded"
        raise ApiError(429, "rateLimited", message, headers={"Retry-After": str(retry_after_s)})


def clear_attempts(resources: Resources, limit: RateLimit, subject: str) -> None:
    key_digest = _get_key_digest(resources, limit, subject)
    with resources.database.begin() as session:
        session.execute(delete(RateLimitCounterRow).filter_by(key_digest=key_digest))


def delete_expired_counters(resources: Resources) -> None:
    now = datetime.now(UTC)
    with resources.database.begin() as session:
        session.execute(delete(RateLimitCounterRow).where(RateLimitCounterRow.expires_at <= now))


def _get_key_digest(resources: Resources, limit: RateLimit, subject: str) -> str:
    return compute_keyed_digest(resources.settings, f"{limit.name}:{subject}")
