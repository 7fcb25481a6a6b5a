from fastapi import APIRouter, WebSocket

from windfirm.accounts.dependencies import CurrentUserId, TokenCheckingRoute
from windfirm.api_model import BoundedDatetime
from windfirm.errors import describe_errors
from windfirm.resources import ResourcesDep
from windfirm.sync.live import serve_live_updates
from windfirm.sync.pull import read_change_page
from windfirm.sync.push.batch import apply_batch
from windfirm.sync.schemas import PullReply, PushReply, PushRequest

router = APIRouter(
    prefix="/sync", tags=["sync"], route_class=TokenCheckingRoute, responses=describe_errors(401)
)


@router.post("/push", responses=describe_errors(409))
def push_changes(
    resources: ResourcesDep, user_id: CurrentUserId, request: PushRequest
) -> PushReply:
    """Applies all items or none. A 409 or 422 names each refused record."""
    return PushReply(results=apply_batch(resources, user_id, request.items))


@router.get("/pull")
def pull_changes(
    resources: ResourcesDep, user_id: CurrentUserId, since: BoundedDatetime | None = None
) -> PullReply:
    """Returns a page of the changes after `since`, or from the beginning without it."""
    return read_change_page(resources, user_id, since)


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, resources: ResourcesDep) -> None:
    await serve_live_updates(websocket, resources)
