"""Tells a user's devices to sync, on whichever worker they are connected to."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Collection, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
from sqlmodel import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sse_starlette import ServerSentEvent

from slowboat.database import build_libpq_url

logger = logging.getLogger(__name__)

CHANNEL = "trip_changed"
NOTIFY_USERS = select(func.pg_notify(CHANNEL, bindparam("payload")))
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
# react-native-sse splits events on "\n\n" and drops an event that has no data.
LINE_SEPARATOR = "\n"
CHANGED_EVENT = ServerSentEvent(event="changed", data="{}", sep=LINE_SEPARATOR)


def build_notification_payload(user_ids: Collection[UUID]) -> str:
    return ",".join(map(str, user_ids))


async def notify_users(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Wake the streams of `user_ids` when the session's transaction commits."""
    await session.exec(NOTIFY_USERS, params={"payload": build_notification_payload(user_ids)})


class EventBroker:
    """The open streams of one worker."""

    def __init__(self) -> None:
        self._signals_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    async def stream_events(self, user_id: UUID) -> AsyncIterator[ServerSentEvent]:
        """Yield one event at once, then one after each change. Unsent events are coalesced."""
        signal = asyncio.Event()
        signals = self._signals_by_user_id[str(user_id)]
        signals.add(signal)
        try:
            while True:
                yield CHANGED_EVENT
                await signal.wait()
                signal.clear()
        finally:
            signals.remove(signal)
            if not signals:
                del self._signals_by_user_id[str(user_id)]

    def wake_streams(self, user_ids: Iterable[str]) -> None:
        for user_id in user_ids:
            for signal in self._signals_by_user_id.get(user_id, ()):
                signal.set()

    async def forward_notifications(self, database_url: str) -> None:
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    build_libpq_url(database_url),
                    autocommit=True,
                    keepalives_idle=KEEPALIVE_IDLE_SECONDS,
                ) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    # PostgreSQL does not queue notifications for a disconnected listener.
                    self.wake_streams(self._signals_by_user_id)
                    async for notification in connection.notifies():
                        self.wake_streams(notification.payload.split(","))
            except psycopg.Error as error:
                logger.warning("LISTEN connection lost: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_event_broker(database_url: str) -> AsyncIterator[EventBroker]:
    broker = EventBroker()
    task = asyncio.create_task(broker.forward_notifications(database_url))
    try:
        yield broker
    finally:
        task.cancel()
        await asyncio.wait([task])
