from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from jose import jwt

from tests.support.device import PASSWORD, create_email, get_error, log_in
from windfirm.accounts import rate_limits, sessions


def register(client, email, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def test_registration_gives_the_default_profile(device):
    assert (device.user["units"], device.user["defaultWindSpeed"]) == ("metric", 25)


def test_registration_refuses_a_taken_email_in_any_case(client, device):
    assert get_error(register(client, device.email.upper())) == (409, "emailTaken")


@pytest.mark.parametrize(
    ("email", "password", "field"),
    [("robin@example.com", "7 chars", "password"), ("robin", PASSWORD, "email")],
)
def test_registration_names_the_invalid_field(client, email, password, field):
    response = register(client, email, password)
    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_a_refusal_does_not_echo_the_password(client):
    assert "7 chars" not in register(client, create_email(), "7 chars").text


def test_login_ignores_case_and_surrounding_spaces_in_the_email(client, device):
    assert log_in(client, f"  {device.email.upper()} ").json()["user"] == device.user


def test_login_answers_a_wrong_password_and_an_unknown_email_alike(client, device):
    wrong_password = log_in(client, device.email, "wrong password")
    assert get_error(wrong_password) == (401, "invalidCredentials")
    assert log_in(client, create_email()).json() == wrong_password.json()


def test_login_checks_a_password_beyond_72_bytes(client):
    email = create_email()
    register(client, email, "a" * 72 + "right").raise_for_status()
    assert log_in(client, email, "a" * 72 + "wrong").status_code == 401


def test_logout_revokes_only_that_session(device, second_device):
    device.request("POST", "/auth/logout")
    assert get_error(device.request_pull()) == (401, "sessionEnded")
    assert second_device.request_pull().status_code == 200


def test_a_token_signed_with_another_key_is_refused(device):
    device.token = jwt.encode(jwt.get_unverified_claims(device.token), "another key")
    assert get_error(device.request_pull()) == (401, "sessionEnded")


def test_an_expired_token_is_refused(client, device, monkeypatch):
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=-5))
    device.token = log_in(client, device.email).json()["token"]
    assert get_error(device.request_pull()) == (401, "sessionEnded")


def fail_logins(client, email, count):
    for _ in range(count):
        assert log_in(client, email, "wrong password").status_code == 401


def test_login_is_refused_after_ten_failures(client, device):
    fail_logins(client, device.email, 10)
    response = log_in(client, device.email)
    assert get_error(response) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_a_successful_login_resets_the_failure_count(client, device):
    fail_logins(client, device.email, 9)
    log_in(client, device.email)
    fail_logins(client, device.email, 9)
    assert log_in(client, device.email).status_code == 200


def test_failures_in_an_expired_window_do_not_count(client, device, monkeypatch):
    monkeypatch.setattr(rate_limits, "WINDOW", timedelta(0))
    fail_logins(client, device.email, 11)
    assert log_in(client, device.email).status_code == 200


def test_one_address_is_limited_across_emails(app, resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "max_attempts_per_address", 2)
    client = TestClient(app, client=("another-client", 50000))
    statuses = [log_in(client, create_email()).status_code for _ in range(3)]
    assert statuses == [401, 401, 429]
