from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker

from windfirm.settings import Settings

REDIS_TIMEOUT_S = 1


class Resources:
    """The settings and connection pools of one API or worker process.

    Services open a session for each transaction. A session that lasted as long as its request
    would hold a pooled connection through a whole upload.
    """

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_engine(
            settings.sqlalchemy_url,
            pool_size=10,
            max_overflow=0,
            pool_pre_ping=True,
            # Arithmetic on datetimes in a local zone would step back when summer time ends.
            connect_args={"options": "-c timezone=UTC"},
            # Parameters hold positions and password hashes, which must not reach a log.
            hide_parameters=True,
        )
        self.database = sessionmaker(self.engine, expire_on_commit=False)
        self.redis = Redis.from_url(
            str(settings.redis_url),
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )

    @contextmanager
    def open_snapshot(self) -> Iterator[Session]:
        """Yields a session whose queries all see the database as it was at the first of them."""
        with self.database() as session:
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            yield session

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
