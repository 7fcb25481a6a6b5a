import logging
import traceback

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.support.device import PASSWORD, create_upsert, get_error, log_in, register_device
from tests.support.records import create_tree
from windfirm.app import create_app
from windfirm.settings import Settings


@pytest.mark.parametrize(
    "name",
    ["database_url", "redis_url", "secret_key", "files_directory", "mail_server", "mail_from"],
)
def test_the_app_refuses_to_start_without_a_required_setting(setting_values, monkeypatch, name):
    for setting_name, value in setting_values.items():
        monkeypatch.setenv(setting_name.upper(), str(value))
    monkeypatch.delenv(name.upper())
    with pytest.raises(ValidationError, match=f"{name}\n  Field required"):
        create_app()


def test_a_short_secret_key_is_refused_without_being_printed(setting_values):
    with pytest.raises(ValidationError, match="secret_key") as refusal:
        Settings(**setting_values | {"secret_key": "acorn"})
    assert "acorn" not in str(refusal.value)


def test_an_unavailable_database_gives_a_503(setting_values):
    database_url = f"{setting_values['database_url']}_missing"
    client = TestClient(create_app(Settings(**setting_values | {"database_url": database_url})))
    assert get_error(client.get("/health")) == (503, "serviceUnavailable")


@pytest.mark.parametrize("path", ["/sync/pull", "/unknown"])
def test_no_reply_may_be_cached(device, path):
    assert device.request("GET", path).headers["Cache-Control"] == "no-store"


def test_a_large_body_is_refused_on_a_small_route(client):
    assert get_error(log_in(client, "a" * 20_000)) == (413, "bodyTooLarge")


@pytest.mark.parametrize(
    ("origin", "status"), [("https://app.example", 200), ("https://other.example", 400)]
)
def test_only_a_listed_origin_passes_a_preflight(setting_values, origin, status):
    client = TestClient(
        create_app(Settings(**setting_values, cors_origins=["https://app.example"]))
    )
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization, content-type",
    }
    assert client.options("/sync/push", headers=headers).status_code == status


def test_no_token_password_or_position_is_logged(client, caplog):
    caplog.set_level(logging.DEBUG)
    device = register_device(client)
    log_in(client, device.email)
    tree = device.save_record(create_tree(lat=52.6447))
    device.push_items(create_upsert(create_tree(tag=tree["tag"], lat=52.6447)))
    device.push_items(create_upsert(create_tree(tag="", lat=52.6447)))
    assert "/sync/push" in caplog.text
    assert not any(secret in caplog.text for secret in (device.token, PASSWORD, "52.6447"))


def test_a_database_error_hides_its_parameters(resources):
    parameters = {"lat": 52.6447}
    with resources.database() as session, pytest.raises(DBAPIError) as failure:
        session.execute(text("SELECT :lat / 0"), parameters)
    assert "52.6447" not in "".join(traceback.format_exception(failure.value))
