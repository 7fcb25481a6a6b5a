"""The worker's entry point: `celery --app windfirm.worker worker`."""

from uuid import UUID

from kombu import Queue

from windfirm.accounts.password_reset import RESET_MAIL_HANDLER, RESET_MAIL_JOB_KIND
from windfirm.jobs.dispatch import RUN_JOB_TASK_NAME, create_celery
from windfirm.jobs.runner import run_job
from windfirm.resources import Resources
from windfirm.scans.job_handler import SCAN_JOB_HANDLER
from windfirm.scans.job_state import LAZ_JOB_KIND, PHOTO_JOB_KIND
from windfirm.settings import Settings

JOB_HANDLERS = {
    RESET_MAIL_JOB_KIND: RESET_MAIL_HANDLER,
    LAZ_JOB_KIND: SCAN_JOB_HANDLER,
    PHOTO_JOB_KIND: SCAN_JOB_HANDLER,
}

# The pools connect on first use, which is after Celery has forked.
resources = Resources(Settings())
celery = create_celery(resources.settings)
celery.conf.task_queues = [Queue(kind, routing_key=kind) for kind in JOB_HANDLERS]


@celery.task(name=RUN_JOB_TASK_NAME)
def run_job_task(job_id: str) -> None:
    run_job(resources, JOB_HANDLERS, UUID(job_id))
