"""The tests share one app and database. Each test registers accounts of its own."""

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from tests.support.device import Device, log_in, register_device
from tests.support.records import create_draft, create_scan, create_tree, edit_record
from tests.support.services import LOOPBACK_ADDRESS, REDIS_URL, Mailbox, create_test_database
from windfirm.app import create_app
from windfirm.settings import Settings


@pytest.fixture(scope="session")
def mailbox():
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname=LOOPBACK_ADDRESS, port=mailbox.port)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture(scope="session")
def setting_values(tmp_path_factory, mailbox):
    with create_test_database("test") as database_url:
        yield {
            "database_url": database_url,
            "redis_url": REDIS_URL,
            "secret_key": "a-secret-key-that-only-the-tests-use",
            "files_directory": tmp_path_factory.mktemp("files"),
            "mail_server": LOOPBACK_ADDRESS,
            "mail_port": mailbox.port,
            "mail_security": "none",
            "mail_from": "windfirm@example.com",
            "password_hash_rounds": 4,
            "max_attempts_per_address": 100_000,
        }


@pytest.fixture(scope="session")
def app(setting_values):
    app = create_app(Settings(**setting_values))
    yield app
    resources = app.state.resources
    for key in resources.redis.scan_iter(f"{resources.settings.redis_key_prefix}*"):
        resources.redis.delete(key)


@pytest.fixture(scope="session")
def resources(app):
    return app.state.resources


@pytest.fixture(scope="session")
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def device(client):
    return register_device(client)


@pytest.fixture
def second_device(client, device):
    """Another session of the same account as `device`."""
    return Device(client, log_in(client, device.email).json())


@pytest.fixture
def other_account(client):
    return register_device(client)


@pytest.fixture
def account_directory(resources, device):
    return resources.settings.files_directory / device.user["id"]


@pytest.fixture
def tree(device):
    return device.save_record(create_tree(tag="T-001"))


@pytest.fixture
def draft(device, tree):
    return device.save_record(create_draft(tree))


@pytest.fixture
def scan(device, draft):
    return device.save_record(create_scan(draft))


@pytest.fixture
def draft_with_scan(device, draft, scan):
    return device.save_record(edit_record(draft, 11, scanIds=[scan["id"]]))
