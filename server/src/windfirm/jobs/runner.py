"""Runs a job at least once, and never in two workers at the same time."""

import logging
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import delete, func, select, update

from windfirm.errors import AccountDeletedError
from windfirm.jobs.models import JobRow
from windfirm.resources import Resources

logger = logging.getLogger(__name__)

FailureReason = Literal["timeout", "internalError"]


@dataclass(frozen=True)
class JobHandler:
    """`run` must be idempotent: it is repeated if it raises or its worker stops.

    `on_failure` is called instead once the job exceeds its time limit or `max_attempt_count`.
    """

    run: Callable[[Resources, JobRow], None]
    max_attempt_count: int
    on_failure: Callable[[Resources, JobRow, FailureReason], None] | None = None


def run_job(resources: Resources, handlers: Mapping[str, JobHandler], job_id: UUID) -> None:
    """Does nothing if the job has finished, is running elsewhere or has lost its account."""
    with _try_job_lock(resources, job_id) as is_locked, suppress(AccountDeletedError):
        job = _start_attempt(resources, job_id) if is_locked else None
        if job is None:
            return
        handler = handlers[job.kind]
        if failure_reason := _run_attempt(resources, handler, job):
            logger.error("Job %s of kind %s failed: %s", job.id, job.kind, failure_reason)
            if handler.on_failure:
                handler.on_failure(resources, job, failure_reason)
        with resources.database.begin() as session:
            session.execute(delete(JobRow).filter_by(id=job_id))


@contextmanager
def _try_job_lock(resources: Resources, job_id: UUID) -> Iterator[bool]:
    """Takes an advisory lock, which PostgreSQL releases by itself if this process dies."""
    lock_key = func.hashtextextended(str(job_id), 0)
    with resources.database.begin() as session:
        yield bool(session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def _start_attempt(resources: Resources, job_id: UUID) -> JobRow | None:
    with resources.database.begin() as session:
        return session.scalar(
            update(JobRow)
            .filter_by(id=job_id)
            .values(attempt_count=JobRow.attempt_count + 1)
            .returning(JobRow)
        )


def _run_attempt(resources: Resources, handler: JobHandler, job: JobRow) -> FailureReason | None:
    if job.attempt_count > handler.max_attempt_count:
        return "internalError"
    try:
        handler.run(resources, job)
    except SoftTimeLimitExceeded:
        return "timeout"
    return None
