from uuid import UUID

from sqlalchemy import select

from tests.support.device import get_error, get_scan_path, log_in
from windfirm.database import Base


def list_tables_with_rows(resources, owner_id):
    owned_tables = [table for table in Base.metadata.sorted_tables if "owner_id" in table.columns]
    with resources.database() as session:
        return [
            table.name
            for table in owned_tables
            if session.execute(select(table).filter_by(owner_id=UUID(owner_id))).first()
        ]


def test_login_fails_after_deletion(client, device):
    device.request("DELETE", "/me")
    assert get_error(log_in(client, device.email)) == (401, "invalidCredentials")


def test_another_device_is_told_that_the_account_is_gone(device, second_device):
    device.request("DELETE", "/me")
    assert get_error(second_device.request_pull()) == (401, "accountDeleted")


def test_deletion_removes_every_row(client, resources, device, scan):
    device.upload_file(get_scan_path(scan))
    client.post("/auth/password-reset/request", json={"email": device.email})
    assert len(list_tables_with_rows(resources, device.user["id"])) == 10
    device.request("DELETE", "/me")
    assert list_tables_with_rows(resources, device.user["id"]) == []


def test_deletion_removes_every_file(device, scan, account_directory):
    device.upload_file(get_scan_path(scan)).raise_for_status()
    device.request("DELETE", "/me")
    assert not account_directory.exists()
