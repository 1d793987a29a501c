"""Reactions of open sockets to a revoked session and to a gap in the message bus."""

import logging

from flask import Flask, current_app
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_exponential

from kinbell.auth.models import DeviceSession
from kinbell.calls.models import Call
from kinbell.connections.service import local_sockets, synchronize_socket
from kinbell.extensions import db, socketio
from kinbell.groups.models import Member
from kinbell.groups.signals import session_revoked
from kinbell.nurse_calls.models import NurseCall
from kinbell.presence.models import SocketConnection
from kinbell.presence.service import delete_sockets
from kinbell.realtime.bus import RESYNCHRONIZE_TOPIC, publish_on_commit, subscribe
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_session_room

logger = logging.getLogger(__name__)

CLOSE_SOCKETS_TOPIC = "close_sockets"
RESYNCHRONIZATION_TIMEOUT_SECONDS = 120


@session_revoked.connect
def delete_session_sockets(session: DeviceSession, member: Member) -> None:
    publish_on_commit(CLOSE_SOCKETS_TOPIC, get_session_room(session.id))
    delete_sockets(member.group_id, SocketConnection.session_id == session.id)


@subscribe(CLOSE_SOCKETS_TOPIC)
def close_room_sockets(room: str) -> None:
    for socket_id, _transport_id in socketio.server.manager.get_participants("/", room):
        socketio.server.disconnect(socket_id)


@subscribe(RESYNCHRONIZE_TOPIC)
def start_resynchronization(_message: None) -> None:
    # A background task, so that new events are not delayed behind thousands of sockets.
    app = current_app._get_current_object()  # type: ignore[attr-defined]
    socketio.start_background_task(_resynchronize_sockets, app)


@retry(
    retry=retry_if_exception_type(SQLAlchemyError),
    stop=stop_after_delay(RESYNCHRONIZATION_TIMEOUT_SECONDS),
    wait=wait_exponential(multiplier=0.1, max=5),
    before_sleep=lambda _state: logger.warning("Could not resend the state to sockets; retrying."),
    reraise=True,
)
def _resynchronize_sockets(app: Flask) -> None:
    """Resend the current state to each socket, first to staff whom a call or alert waits for."""
    with app.app_context():
        urgent_group_ids = {
            *db.session.scalars(select(Call.group_id).where(Call.ended_at.is_(None))),
            *db.session.scalars(
                select(NurseCall.group_id).where(NurseCall.next_alert_at.is_not(None))
            ),
        }
    sockets = sorted(
        local_sockets.values(),
        key=lambda socket: (socket.group_id not in urgent_group_ids, not socket.is_staff),
    )
    for socket in sockets:
        with app.app_context():
            emit_resource_change("members", [socket.id])
            synchronize_socket(socket.id, socket.group_id)
