"""Tells an account's connected devices to pull, through Redis, whichever process they are on."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from windfirm.resources import REDIS_TIMEOUT_S, Resources
from windfirm.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}changes"


def notify_devices(resources: Resources, user_id: UUID) -> None:
    """Never fails: without a notification, devices get the change with their periodic pull."""
    try:
        resources.redis.publish(get_channel_name(resources.settings), str(user_id))
    except RedisError as error:
        logger.warning("Redis is unavailable; a change notification was dropped: %s", error)


class ChangeListener:
    """Shares one Redis subscription among the WebSockets of an API process."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._events_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def watch_account(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_user_id[str(user_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def relay_notifications(self) -> None:
        """Runs until cancelled, reconnecting whenever Redis goes away."""
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                logger.warning("Redis is unavailable; live updates are paused: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _read_channel(self) -> None:
        client = Redis.from_url(
            str(self._settings.redis_url),
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            socket_timeout=None,
            socket_keepalive=True,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self._settings))
            async for message in subscription.listen():
                if message["type"] == "message":
                    self._set_events(message["data"])
                elif message["type"] == "subscribe":
                    # Notifications published before this subscription are lost.
                    for user_id in self._events_by_user_id:
                        self._set_events(user_id)

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
