"""A database filled by release 1.0.0 is upgraded and read through the API.

samples/0001_changes.jsonl is what that release returned for a pull of samples/0001_rows.sql.
If a test fails, fix the migration or give the new field a default; never edit the samples.
"""

import json
from pathlib import Path

import psycopg
import pytest
from alembic import command
from fastapi.testclient import TestClient

from tests.support.device import Device, create_upsert, log_in
from tests.support.services import create_test_database, run_alembic
from windfirm.app import create_app
from windfirm.settings import Settings
from windfirm.sync.pull import CHANGE_ADAPTER

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
SAMPLE_ROWS = (SAMPLE_DIRECTORY / "0001_rows.sql").read_bytes()
SAMPLE_CHANGES = [
    json.loads(line) for line in (SAMPLE_DIRECTORY / "0001_changes.jsonl").read_bytes().splitlines()
]
SAMPLE_CURSOR = "2027-01-09T16:04:24.577052Z"
SAMPLE_SCAN_ID = "d5043188-d875-4ea2-b7e1-2484b0228491"


@pytest.fixture(scope="module")
def sample_device(setting_values):
    """Signs in with the sample's stored password hash."""
    with create_test_database("upgrade", revision="0001") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(SAMPLE_ROWS)
        run_alembic(database_url, command.upgrade, "head")
        settings = Settings(**setting_values | {"database_url": database_url})
        with TestClient(create_app(settings)) as client:
            yield Device(client, log_in(client, "robin@example.com").raise_for_status().json())


def parse_changes(changes):
    """Parsing adds the defaults of later fields, and refuses a field that has been removed."""
    return [CHANGE_ADAPTER.validate_python(change) for change in changes]


def test_an_upgrade_keeps_every_record_and_tombstone(sample_device):
    assert parse_changes(sample_device.pull_page()["changes"]) == parse_changes(SAMPLE_CHANGES)


def test_an_upgrade_keeps_a_device_cursor_valid(sample_device):
    assert sample_device.pull_records(SAMPLE_CURSOR) == {}


def test_an_upgrade_keeps_an_uploaded_file(sample_device, setting_values):
    account_directory = setting_values["files_directory"] / sample_device.user["id"]
    account_directory.mkdir()
    (account_directory / f"{SAMPLE_SCAN_ID}.ply").write_bytes(b"ply")
    assert sample_device.download_file(f"/scans/{SAMPLE_SCAN_ID}/file").content == b"ply"


def test_the_records_of_the_first_release_can_still_be_pushed(device):
    records = [change["record"] for change in SAMPLE_CHANGES if change["table"] != "users"]
    response = device.push_items(*(create_upsert(record) for record in records if record))
    assert {result["outcome"] for result in response.json()["results"]} == {"applied"}


def test_the_migrations_match_the_models_after_a_round_trip(capsys):
    with create_test_database("migrations") as database_url:
        run_alembic(database_url, command.downgrade, "base")
        run_alembic(database_url, command.upgrade, "head")
        run_alembic(database_url, command.check)
    assert "No new upgrade operations detected" in capsys.readouterr().out
