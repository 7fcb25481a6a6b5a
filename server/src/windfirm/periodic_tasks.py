"""Work that every API process repeats. Each task is safe to run in several processes at once."""

import asyncio
import logging
from collections.abc import Callable

from windfirm.accounts.rate_limits import delete_expired_counters
from windfirm.files.cleanup import remove_abandoned_files
from windfirm.jobs.dispatch import create_celery, dispatch_due_jobs
from windfirm.resources import Resources

logger = logging.getLogger(__name__)

DISPATCH_INTERVAL_S = 0.5
CLEANUP_INTERVAL_S = 600


def start_periodic_tasks(resources: Resources) -> list[asyncio.Task[None]]:
    celery = create_celery(resources.settings)
    loops = [
        _repeat_action(lambda: dispatch_due_jobs(resources, celery), DISPATCH_INTERVAL_S),
        _repeat_action(lambda: remove_abandoned_files(resources), CLEANUP_INTERVAL_S),
        _repeat_action(lambda: delete_expired_counters(resources), CLEANUP_INTERVAL_S),
    ]
    return [asyncio.create_task(loop) for loop in loops]


async def _repeat_action(action: Callable[[], None], interval_s: float) -> None:
    while True:
        await asyncio.sleep(interval_s)
        try:
            await asyncio.to_thread(action)
        except Exception as error:
            logger.error("A periodic task failed and runs again in %s s: %r", interval_s, error)
