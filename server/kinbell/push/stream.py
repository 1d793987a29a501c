"""The long-lived HTTP response through which a device receives pushes, one JSON object a line.

An idle stream waits on an in-memory queue that the bus fills, and holds no database connection.
"""

import json
import time
from collections.abc import Iterator
from queue import Empty, Queue
from typing import Any
from uuid import UUID
from weakref import WeakSet

from sqlalchemy import select

from kinbell.auth.models import DeviceSession
from kinbell.auth.sessions import renew_session
from kinbell.clock import get_current_time
from kinbell.errors import UnauthorizedError
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.push.models import PushRegistration
from kinbell.push.outbox import PUSH_TOPIC, StreamMessage, list_pending_messages
from kinbell.push.reachability import STREAM_LIFETIME, emit_reachability_change, is_listening
from kinbell.realtime.bus import RESYNCHRONIZE_TOPIC, publish_on_commit, subscribe

REVOCATION_TOPIC = "push_revocation"
# Below the 60 s after which common proxies close an idle response.
HEARTBEAT_INTERVAL_SECONDS = 45
HEARTBEAT_LINE = "\n"


class PushStream:
    def __init__(self, session: DeviceSession) -> None:
        self.session_id = str(session.id)
        self.member_id = str(session.member_id)
        self.last_id = 0
        # None ends the stream.
        self.queue: Queue[StreamMessage | None] = Queue()

    def generate_lines(self, pending_messages: list[StreamMessage]) -> Iterator[str]:
        deadline = time.monotonic() + STREAM_LIFETIME.total_seconds()
        yield HEARTBEAT_LINE  # Sends the response headers at once.
        yield from map(self._encode_message, pending_messages)
        while (remaining_seconds := deadline - time.monotonic()) > 0:
            try:
                message = self.queue.get(timeout=min(HEARTBEAT_INTERVAL_SECONDS, remaining_seconds))
            except Empty:
                yield HEARTBEAT_LINE
                continue
            if message is None:
                return
            # A message committed while the stream was opening is also in `pending_messages`.
            if message["id"] > self.last_id:
                yield self._encode_message(message)

    def _encode_message(self, message: StreamMessage) -> str:
        self.last_id = message["id"]
        return json.dumps(message, separators=(",", ":")) + "\n"


# Weak references, so that a stream leaves the set with its response, however that ends.
_open_streams: WeakSet[PushStream] = WeakSet()


def open_stream(push_token: str | None, after_id: int) -> Iterator[str]:
    """Return the lines of a stream that starts with the pending messages after `after_id`."""
    session, member, registration = _authenticate_device(push_token)
    if member.is_staff and not is_listening(registration):
        emit_reachability_change(member.group_id)
    registration.stream_opened_at = get_current_time()

    # Subscribe before reading, so that a concurrent message or revocation is seen either way.
    stream = PushStream(session)
    _open_streams.add(stream)
    db.session.refresh(session)
    renew_session(session)
    pending_messages = list_pending_messages(member, after_id, since=registration.created_at)
    db.session.commit()
    return stream.generate_lines(pending_messages)


def end_streams_on_commit(session_id: UUID) -> None:
    publish_on_commit(REVOCATION_TOPIC, str(session_id))


@subscribe(PUSH_TOPIC)
def deliver_to_local_streams(delivery: dict[str, Any]) -> None:
    member_ids = set(delivery["member_ids"])
    for stream in list(_open_streams):
        if stream.member_id in member_ids:
            stream.queue.put(delivery["message"])


@subscribe(REVOCATION_TOPIC)
def end_local_session_streams(session_id: str) -> None:
    for stream in list(_open_streams):
        if stream.session_id == session_id:
            stream.queue.put(None)


@subscribe(RESYNCHRONIZE_TOPIC)
def end_local_streams(_message: None) -> None:
    """Make every device reconnect, and so read from the outbox what the bus did not deliver."""
    for stream in list(_open_streams):
        stream.queue.put(None)


def _authenticate_device(push_token: str | None) -> tuple[DeviceSession, Member, PushRegistration]:
    if not push_token or not push_token.isprintable():
        raise UnauthorizedError
    row = db.session.execute(
        select(DeviceSession, Member, PushRegistration)
        .join(Member, Member.id == DeviceSession.member_id)
        .join(PushRegistration)
        .where(DeviceSession.push_token == push_token)
    ).first()
    if row is None:
        raise UnauthorizedError
    session, member, registration = row
    return session, member, registration
