"""Reactions of open sockets to a revoked session and to a gap in the message bus."""

from flask import current_app

from kinbell.auth.models import DeviceSession
from kinbell.connections.resynchronization import resynchronize_sockets
from kinbell.extensions import socketio
from kinbell.groups.models import Member
from kinbell.groups.signals import session_revoked
from kinbell.presence.models import SocketConnection
from kinbell.presence.service import delete_sockets
from kinbell.realtime.bus import RESYNCHRONIZE_TOPIC, publish_on_commit, subscribe
from kinbell.realtime.rooms import get_session_room

CLOSE_SOCKETS_TOPIC = "close_sockets"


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
    socketio.start_background_task(resynchronize_sockets, app)
