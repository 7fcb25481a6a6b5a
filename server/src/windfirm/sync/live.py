"""The WebSocket that tells a device when to pull."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, Field, ValidationError

from windfirm.accounts.sessions import authenticate_token
from windfirm.errors import ApiError
from windfirm.resources import Resources
from windfirm.sync.notifications import ChangeListener

AUTHENTICATION_TIMEOUT_S = 10
UNAUTHORISED_CLOSE_CODE = 4401


class TokenMessage(BaseModel):
    token: str = Field(max_length=1000)


async def serve_live_updates(websocket: WebSocket, resources: Resources) -> None:
    await websocket.accept()
    try:
        token = await asyncio.wait_for(_receive_token(websocket), AUTHENTICATION_TIMEOUT_S)
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_send_notifications(websocket, resources, token))
            while True:
                await _receive_text(websocket)
    except* WebSocketDisconnect:
        pass
    except* (ApiError, TimeoutError, ValidationError):
        with suppress(WebSocketDisconnect):
            await websocket.close(UNAUTHORISED_CLOSE_CODE)


async def _receive_token(websocket: WebSocket) -> str:
    return TokenMessage.model_validate_json(await _receive_text(websocket)).token


async def _receive_text(websocket: WebSocket) -> str:
    """Like `websocket.receive_text`, but reads a binary frame as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_notifications(websocket: WebSocket, resources: Resources, token: str) -> None:
    """Sends one notification at once and one after each change, while `token` stays valid."""
    listener: ChangeListener = websocket.app.state.change_listener
    auth_session = await run_in_threadpool(authenticate_token, resources, token)
    with listener.watch_account(auth_session.owner_id) as change_event:
        while True:
            await websocket.send_json({"type": "changesAvailable"})
            await change_event.wait()
            change_event.clear()
            await run_in_threadpool(authenticate_token, resources, token)
