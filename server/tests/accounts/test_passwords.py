from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.device import PASSWORD, Device, create_email, get_error, log_in
from windfirm.accounts import password_reset
from windfirm.jobs.models import JobRow
from windfirm.jobs.runner import run_job

NEW_PASSWORD = "battery staple"


def change_password(device, current_password=PASSWORD):
    change = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return device.request("PUT", "/me/password", json=change)


def request_reset(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def confirm_reset(device, code):
    reset = {"email": device.email, "code": code, "newPassword": NEW_PASSWORD}
    return device.client.post("/auth/password-reset/confirm", json=reset)


@pytest.fixture
def receive_code(client, resources, mailbox, device):
    """Requests a reset for `device`, runs its job in this process and returns the mailed code."""

    def receive_code():
        request_reset(client, device.email)
        with resources.database() as session:
            job = session.scalars(select(JobRow).filter_by(owner_id=UUID(device.user["id"]))).one()
        run_job(resources, {job.kind: password_reset.RESET_MAIL_HANDLER}, job.id)
        return mailbox.codes_by_recipient[device.email]

    return receive_code


def test_change_replaces_the_password(client, device):
    change_password(device)
    assert log_in(client, device.email, PASSWORD).status_code == 401
    assert log_in(client, device.email, NEW_PASSWORD).status_code == 200


def test_change_ends_only_the_other_sessions(device, second_device):
    change_password(device)
    assert device.request_pull().status_code == 200
    assert get_error(second_device.request_pull()) == (401, "sessionEnded")


def test_change_needs_the_current_password(device):
    assert get_error(change_password(device, "wrong password")) == (422, "wrongPassword")


def test_change_is_refused_after_ten_attempts(device):
    for _ in range(10):
        change_password(device, "wrong password")
    assert get_error(change_password(device)) == (429, "rateLimited")


def test_change_revokes_a_pending_reset_code(device, receive_code):
    code = receive_code()
    change_password(device)
    assert get_error(confirm_reset(device, code)) == (422, "invalidResetCode")


def test_reset_replaces_the_password(client, device, receive_code):
    confirm_reset(device, receive_code())
    assert log_in(client, device.email, PASSWORD).status_code == 401
    assert log_in(client, device.email, NEW_PASSWORD).status_code == 200


def test_reset_replaces_every_session_with_a_new_one(client, device, receive_code):
    new_device = Device(client, confirm_reset(device, receive_code()).json())
    assert get_error(device.request_pull()) == (401, "sessionEnded")
    assert new_device.request_pull().status_code == 200


def test_a_reset_code_works_once(device, receive_code):
    code = receive_code()
    confirm_reset(device, code).raise_for_status()
    assert get_error(confirm_reset(device, code)) == (422, "invalidResetCode")


def test_a_reset_code_expires(device, receive_code, monkeypatch):
    monkeypatch.setattr(password_reset, "RESET_CODE_LIFETIME_MINUTES", 0)
    assert get_error(confirm_reset(device, receive_code())) == (422, "invalidResetCode")


def test_a_new_reset_code_replaces_the_old_one(device, receive_code):
    old_code = receive_code()
    receive_code()
    assert get_error(confirm_reset(device, old_code)) == (422, "invalidResetCode")


def test_a_reset_code_does_not_work_for_another_account(other_account, receive_code):
    assert get_error(confirm_reset(other_account, receive_code())) == (422, "invalidResetCode")


def test_reset_is_refused_after_five_wrong_codes(device, receive_code):
    for _ in range(5):
        confirm_reset(device, "00000000")
    assert get_error(confirm_reset(device, receive_code())) == (429, "rateLimited")


@pytest.mark.parametrize("has_account", [True, False])
def test_reset_requests_get_the_same_replies_with_or_without_an_account(
    client, device, has_account
):
    email = device.email if has_account else create_email()
    statuses = [request_reset(client, email).status_code for _ in range(6)]
    assert statuses == [204, 204, 204, 204, 204, 429]
