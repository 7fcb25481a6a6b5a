"""Sends jobs to Celery, again and again until a worker deletes their rows."""

import logging
from datetime import timedelta
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from windfirm.jobs.models import JobRow
from windfirm.resources import REDIS_TIMEOUT_S, Resources
from windfirm.settings import Settings

logger = logging.getLogger(__name__)

RUN_JOB_TASK_NAME = "windfirm.run_job"
# How long after its time limit a job that is stuck in native code is killed.
KILL_DELAY_S = 15


def create_celery(settings: Settings) -> Celery:
    celery = Celery("windfirm", broker=str(settings.redis_url))
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_S,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


def enqueue_job(
    session: Session, *, kind: str, owner_id: UUID, record_id: UUID, time_limit_s: int
) -> None:
    """Adds a job within the caller's transaction, unless the same job is still unfinished."""
    session.execute(
        insert(JobRow)
        .values(kind=kind, owner_id=owner_id, record_id=record_id, time_limit_s=time_limit_s)
        .on_conflict_do_nothing()
    )


def cancel_jobs(session: Session, *, owner_id: UUID, record_id: UUID) -> None:
    """Removes a record's unfinished jobs. A running handler must check that its row exists."""
    session.execute(delete(JobRow).filter_by(owner_id=owner_id, record_id=record_id))


def dispatch_due_jobs(resources: Resources, celery: Celery) -> None:
    """Sends a message for each due job. A message expires when the next one is due."""
    interval_s = resources.settings.job_redispatch_interval_s
    with resources.database.begin() as session:
        jobs = session.scalars(
            update(JobRow)
            .where(JobRow.dispatch_at <= func.now())
            .values(dispatch_at=func.now() + timedelta(seconds=interval_s))
            .returning(JobRow)
        ).all()
    try:
        for job in jobs:
            celery.send_task(
                RUN_JOB_TASK_NAME,
                args=[str(job.id)],
                queue=job.kind,
                expires=interval_s,
                soft_time_limit=job.time_limit_s,
                time_limit=job.time_limit_s + KILL_DELAY_S,
            )
    except OperationalError as error:
        logger.warning("Redis is unavailable; jobs are sent again in %s s: %s", interval_s, error)
