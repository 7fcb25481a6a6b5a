"""Kills real API, worker and Redis processes. They have a database and a Redis of their own."""

import os
import sys
from types import SimpleNamespace

import httpx2
import pytest
from websockets.sync.client import connect

from tests.support.device import FILE_CONTENT, compute_digest, get_error, get_scan_path, log_in
from tests.support.records import create_scan, create_tree
from tests.support.scans import pull_job, upload_laz_scan
from tests.support.services import (
    LOOPBACK_ADDRESS,
    ServiceProcess,
    create_test_database,
    find_free_port,
    wait_until,
)


def create_services(setting_values):
    api_port, redis_port = find_free_port(), find_free_port()
    values = setting_values | {
        "redis_url": f"redis://{LOOPBACK_ADDRESS}:{redis_port}",
        "job_redispatch_interval_s": 1,
    }
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    redis_command = f"redis-server --bind {LOOPBACK_ADDRESS} --port {redis_port}"
    api_command = f"uvicorn --factory windfirm.app:create_app --port {api_port}"
    worker_command = "celery --app windfirm.worker worker --concurrency 1"
    return SimpleNamespace(
        redis=ServiceProcess([*redis_command.split(), "--save", ""], environment, redis_port),
        api=ServiceProcess([sys.executable, "-m", *api_command.split()], environment, api_port),
        worker=ServiceProcess([sys.executable, "-m", *worker_command.split()], environment),
    )


@pytest.fixture(scope="module")
def services(setting_values):
    with create_test_database("outages") as database_url:
        services = create_services(setting_values | {"database_url": database_url})
        yield services
        for service in vars(services).values():
            service.kill()


@pytest.fixture
def client(services):
    services.redis.start()
    services.api.start()
    base_url = f"http://{LOOPBACK_ADDRESS}:{services.api.port}"
    with httpx2.Client(base_url=base_url, timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture
def running_worker(services):
    services.worker.start()


@pytest.fixture
def upload_with_interruption(device, scan, account_directory):
    """Returns a function that uploads the scan's file and calls `interrupt` halfway through."""

    def generate_chunks(interrupt):
        half_length = len(FILE_CONTENT) // 2
        yield FILE_CONTENT[:half_length]
        wait_until(lambda: any(path.stat().st_size for path in account_directory.glob("*.partial")))
        interrupt()
        yield FILE_CONTENT[half_length:]

    return lambda interrupt: device.request(
        "PUT",
        get_scan_path(scan),
        params=compute_digest(FILE_CONTENT),
        content=generate_chunks(interrupt),
    )


def request_reset(device):
    response = device.client.post("/auth/password-reset/request", json={"email": device.email})
    response.raise_for_status()


def test_an_upload_cut_off_by_the_device_leaves_nothing(
    device, scan, account_directory, upload_with_interruption
):
    def drop_connection():
        raise InterruptedError

    with pytest.raises(InterruptedError):
        upload_with_interruption(drop_connection)
    wait_until(lambda: not any(account_directory.iterdir()))
    assert device.download_file(get_scan_path(scan)).status_code == 404


def test_deleting_the_tree_in_mid_upload_leaves_no_file(
    device, tree, account_directory, upload_with_interruption
):
    response = upload_with_interruption(lambda: device.delete_record(tree))
    assert get_error(response) == (404, "notFound")
    assert list(account_directory.iterdir()) == []


def test_deleting_the_account_in_mid_upload_leaves_no_file(
    device, account_directory, upload_with_interruption
):
    response = upload_with_interruption(lambda: device.request("DELETE", "/me"))
    assert get_error(response) == (401, "accountDeleted")
    assert not account_directory.exists()


def test_an_upload_cut_off_by_killing_the_api_can_be_repeated(
    services, device, scan, upload_with_interruption
):
    with pytest.raises(httpx2.TransportError):
        upload_with_interruption(services.api.kill)
    services.api.start()
    assert device.push_record(scan)["missingFileKeys"] == [scan["fileKey"]]
    device.upload_file(get_scan_path(scan))
    assert device.download_file(get_scan_path(scan)).content == FILE_CONTENT


def test_sync_works_without_redis(services, device, second_device):
    services.redis.kill()
    tree = device.save_record(create_tree())
    assert second_device.pull_records()[tree["id"]] == tree


def test_rate_limits_hold_without_redis(services, client, device):
    services.redis.kill()
    statuses = [log_in(client, device.email, "wrong password").status_code for _ in range(11)]
    assert statuses == [401] * 10 + [429]


def test_a_device_is_notified_when_redis_returns(services, device):
    services.redis.kill()
    with connect(f"ws://{LOOPBACK_ADDRESS}:{services.api.port}/sync/live", proxy=None) as websocket:
        websocket.send(f'{{"token": "{device.token}"}}')
        websocket.recv(timeout=30)
        device.push_record(create_tree())
        services.redis.start()
        assert websocket.recv(timeout=30) == '{"type":"changesAvailable"}'


def test_a_reset_mail_is_sent_when_the_worker_returns(services, mailbox, device):
    services.worker.kill()
    request_reset(device)
    assert device.email not in mailbox.codes_by_recipient
    services.worker.start()
    wait_until(lambda: device.email in mailbox.codes_by_recipient)


@pytest.mark.usefixtures("running_worker")
def test_a_reset_mail_is_sent_when_redis_returns(services, mailbox, device):
    services.redis.kill()
    request_reset(device)
    assert device.email not in mailbox.codes_by_recipient
    services.redis.start()
    wait_until(lambda: device.email in mailbox.codes_by_recipient)


@pytest.mark.usefixtures("running_worker")
def test_a_scan_job_whose_worker_is_killed_runs_again(services, device, draft, account_directory):
    first_scan = upload_laz_scan(device, draft)
    wait_until(lambda: pull_job(device, first_scan)["state"] == "ready")
    # Opening a named pipe blocks, so the next job on this file is still running when it is killed.
    laz_path = account_directory / first_scan["sourceFileKey"]
    backup_path = laz_path.rename(laz_path.with_suffix(".backup"))
    os.mkfifo(laz_path)
    scan = device.save_record(create_scan(draft, sourceFileKey=laz_path.name))
    wait_until(lambda: pull_job(device, scan)["state"] == "building")

    services.worker.kill()
    backup_path.replace(laz_path)
    services.worker.start()
    wait_until(lambda: pull_job(device, scan)["state"] == "ready")
    assert device.download_file(get_scan_path(scan)).status_code == 200


@pytest.mark.usefixtures("running_worker")
def test_an_upload_survives_losing_redis_and_the_worker(
    services, device, scan, upload_with_interruption
):
    def kill_redis_and_worker():
        services.redis.kill()
        services.worker.kill()

    assert upload_with_interruption(kill_redis_and_worker).status_code == 204
    assert device.download_file(get_scan_path(scan)).content == FILE_CONTENT
