"""The sockets of this process, and their rows in the database."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from kinbell.clock import get_current_time
from kinbell.errors import UnauthorizedError
from kinbell.extensions import db, socketio
from kinbell.groups.queries import lock_group
from kinbell.presence.models import SocketConnection
from kinbell.presence.service import delete_sockets, store_socket

PROCESS_ID = uuid4()


@dataclass
class LocalSocket:
    id: str
    group_id: UUID
    session_id: UUID
    is_staff: bool
    ice_servers_sent_at: datetime = field(default_factory=get_current_time)


# The source of truth for this process; the heartbeat repairs rows that differ from it.
local_sockets: dict[str, LocalSocket] = {}


def register_socket(socket: LocalSocket) -> None:
    # The socket may have closed while its registration was queued.
    if _is_open(socket.id):
        local_sockets[socket.id] = socket
        synchronize_socket(socket.id, socket.group_id)


def unregister_socket(socket_id: str) -> None:
    if socket := local_sockets.pop(socket_id, None):
        synchronize_socket(socket.id, socket.group_id)


def synchronize_socket(socket_id: str, group_id: UUID) -> None:
    """Store an open socket and resend it the current state, or delete a closed socket's row."""
    # The socket may open or close during the wait for the lock, so it is looked up afterwards.
    lock_group(group_id)
    if socket := local_sockets.get(socket_id):
        try:
            store_socket(socket_id, group_id, socket.session_id, PROCESS_ID)
        except UnauthorizedError:
            db.session.rollback()
            socketio.server.disconnect(socket_id)
    else:
        delete_sockets(group_id, SocketConnection.id == socket_id)
    db.session.commit()


def _is_open(socket_id: str) -> bool:
    return socketio.server.get_environ(socket_id) is not None
