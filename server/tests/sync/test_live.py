from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from tests.support.records import create_tree
from windfirm.app import create_app
from windfirm.sync import live

NOTIFICATION = {"type": "changesAvailable"}


@contextmanager
def subscribe_to_changes(client, token):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": token})
        assert websocket.receive_json() == NOTIFICATION
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_a_push_to_another_api_instance_notifies_the_device(
    client, resources, device, second_device
):
    other_instance = TestClient(create_app(resources.settings))
    with other_instance, subscribe_to_changes(client, second_device.token) as websocket:
        device.client = other_instance
        device.push_record(create_tree())
        assert websocket.receive_json() == NOTIFICATION


def test_another_account_causes_no_notification(client, device, other_account):
    with subscribe_to_changes(client, device.token) as websocket:
        other_account.push_record(create_tree())
        device.request("DELETE", "/me")
        assert receive_close_code(websocket) == 4401


def test_a_revoked_session_gets_no_further_notification(client, device, second_device):
    with subscribe_to_changes(client, second_device.token) as websocket:
        second_device.request("POST", "/auth/logout")
        device.push_record(create_tree())
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "frame", [{"text": '{"token": "invalid"}'}, {"text": "{"}, {"bytes": b"0"}]
)
def test_a_first_message_without_a_valid_token_closes_the_socket(client, frame):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send({"type": "websocket.receive"} | frame)
        assert receive_close_code(websocket) == 4401


def test_a_token_in_the_url_is_ignored(client, device, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_S", 0.05)
    with client.websocket_connect(f"/sync/live?token={device.token}") as websocket:
        assert receive_close_code(websocket) == 4401
