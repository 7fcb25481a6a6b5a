from unittest.mock import Mock
from uuid import UUID

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from windfirm.jobs.dispatch import enqueue_job
from windfirm.jobs.models import JobRow
from windfirm.jobs.runner import JobHandler, run_job


@pytest.fixture
def handler():
    return JobHandler(run=Mock(), max_attempt_count=2, on_failure=Mock())


@pytest.fixture
def deliver_message(resources, device, handler):
    """Enqueues a job and returns a function that does what a worker does with its message."""
    owner_id = UUID(device.user["id"])
    with resources.database.begin() as session:
        enqueue_job(session, kind="test", owner_id=owner_id, record_id=owner_id, time_limit_s=10)
        job_id = session.scalars(select(JobRow.id).filter_by(owner_id=owner_id)).one()
    return lambda: run_job(resources, {"test": handler}, job_id)


def test_a_finished_job_does_not_run_again(handler, deliver_message):
    deliver_message()
    deliver_message()
    assert handler.run.call_count == 1


def test_a_running_job_does_not_start_again(handler, deliver_message):
    handler.run.side_effect = lambda *_: deliver_message()
    deliver_message()
    assert handler.run.call_count == 1


def test_a_job_that_raises_fails_after_its_last_attempt(handler, deliver_message):
    handler.run.side_effect = ConnectionError
    for _ in range(2):
        with pytest.raises(ConnectionError):
            deliver_message()
    deliver_message()
    assert handler.on_failure.call_args.args[2] == "internalError"


def test_a_job_over_its_time_limit_fails_without_a_retry(handler, deliver_message):
    handler.run.side_effect = SoftTimeLimitExceeded
    deliver_message()
    deliver_message()
    assert handler.run.call_count == 1
    assert handler.on_failure.call_args.args[2] == "timeout"


def test_a_job_of_a_deleted_account_does_not_run(device, handler, deliver_message):
    device.request("DELETE", "/me")
    deliver_message()
    handler.run.assert_not_called()
