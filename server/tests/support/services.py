"""The PostgreSQL databases, SMTP server and processes that the tests run against."""

import os
import re
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path
from unittest.mock import patch

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from windfirm.settings import DatabaseSettings

BASE_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/windfirm")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
LOOPBACK_ADDRESS = "127.0.0.1"


def run_alembic(database_url, alembic_command, *arguments):
    config = Config(toml_file=Path(__file__).parents[2] / "pyproject.toml", stdout=sys.stdout)
    with patch.dict(os.environ, DATABASE_URL=database_url):
        alembic_command(config, *arguments)


@contextmanager
def create_test_database(suffix, revision="head"):
    """Yields the URL of a new database, migrated to `revision`, and drops it afterwards."""
    base_url = DatabaseSettings(database_url=BASE_DATABASE_URL).sqlalchemy_url
    name = f"{base_url.database}_{suffix}"
    database_url = (
        make_url(BASE_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    )
    engine = create_engine(
        base_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    drop_statement = f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'
    with engine.connect() as connection:
        connection.exec_driver_sql(drop_statement)
        connection.exec_driver_sql(f'CREATE DATABASE "{name}"')
        # No test stops PostgreSQL, so a commit need not wait for the disk.
        connection.exec_driver_sql(f'ALTER DATABASE "{name}" SET synchronous_commit = off')
        run_alembic(database_url, command.upgrade, revision)
        yield database_url
        connection.exec_driver_sql(drop_statement)


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(condition, timeout_s=60):
    deadline = time.monotonic() + timeout_s
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {timeout_s} s"
        time.sleep(0.05)


class Mailbox:
    """An aiosmtpd handler that keeps the latest reset code sent to each address."""

    def __init__(self):
        self.port = find_free_port()
        self.codes_by_recipient = {}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        body = message_from_bytes(envelope.content, policy=policy.default).get_body().get_content()
        self.codes_by_recipient[envelope.rcpt_tos[0]] = re.search(r"\d{8}", body).group()
        return "250 OK"


class ServiceProcess:
    """A process that a test can kill and start again. `start` waits for `port`, if given."""

    def __init__(self, arguments, environment, port=None):
        self.arguments = arguments
        self.environment = environment
        self.port = port
        self.process = None

    def start(self):
        if self.process:
            return
        self.process = subprocess.Popen(self.arguments, env=self.environment, process_group=0)
        if self.port:
            wait_until(lambda: is_port_open(self.port))

    def kill(self):
        if not self.process:
            return
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        self.process = None
