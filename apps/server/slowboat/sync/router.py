from fastapi import APIRouter, Request, Response
from sse_starlette import EventSourceResponse

from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.settings import AppSettings
from slowboat.sync import service
from slowboat.sync.caller import SyncCaller
from slowboat.sync.encoding import encode_sync_response
from slowboat.sync.events import LINE_SEPARATOR, EventBroker
from slowboat.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/trips/sync", response_model=SyncResponse)
async def sync_trips(
    body: SyncRequest,
    caller: SyncCaller,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> Response:
    """Push at most 500 changes, and pull each trip's records after its cursor."""
    result = await service.sync_trips(
        session, body, caller, document_directory=settings.document_directory, now=now
    )
    return Response(encode_sync_response(result), media_type="application/json")


@router.get(
    "/events",
    response_class=EventSourceResponse,
    responses={200: {"content": {"text/event-stream": {"schema": {"type": "string"}}}}},
)
async def stream_events(request: Request, caller: SyncCaller) -> EventSourceResponse:
    """Send a `changed` event on connection and whenever one of the caller's trips changes."""
    broker: EventBroker = request.app.state.event_broker
    return EventSourceResponse(broker.stream_events(caller.user_id), sep=LINE_SEPARATOR)
