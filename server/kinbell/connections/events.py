import logging
from threading import BoundedSemaphore

from flask import Flask, current_app, request
from flask_socketio import ConnectionRefusedError, join_room

from kinbell.connections.service import LocalSocket, register_socket, unregister_socket
from kinbell.errors import ApiError
from kinbell.extensions import socketio
from kinbell.groups.commands import authenticate_socket
from kinbell.realtime.rooms import get_group_room, get_member_room, get_session_room, get_staff_room

logger = logging.getLogger(__name__)

# Shorter than the ping timeout: a socket's pongs are not read while its connect handler waits.
CONNECT_QUEUE_TIMEOUT_SECONDS = 8

# Thousands of sockets reconnect after an outage. These limits leave the connection pool, the group
# lock and the CPU available to an emergency press.
_connect_semaphore = BoundedSemaphore(2)
_disconnect_semaphore = BoundedSemaphore(1)


@socketio.on("connect")
def handle_connect(auth: object = None) -> None:
    if not _connect_semaphore.acquire(timeout=CONNECT_QUEUE_TIMEOUT_SECONDS):
        raise ConnectionRefusedError("unavailable")
    try:
        _accept_socket(auth)
    except ApiError as error:
        raise ConnectionRefusedError("unauthorized") from error
    except Exception as error:
        logger.exception("Could not register a socket.")
        raise ConnectionRefusedError("unavailable") from error
    finally:
        _connect_semaphore.release()


@socketio.on("disconnect")
def handle_disconnect(_reason: str) -> None:
    # Engine.IO detects a ping timeout while sending, so the caller may be the bus listener.
    app = current_app._get_current_object()  # type: ignore[attr-defined]
    socketio.start_background_task(_release_socket, app, _get_socket_id())
    socketio.sleep(0)


def _accept_socket(auth: object) -> None:
    actor = authenticate_socket(auth)
    is_staff = actor.member.is_staff
    # Rooms are joined before the state is read, so that no event falls between the two.
    join_room(get_group_room(actor.group_id))
    join_room(get_member_room(actor.member_id))
    join_room(get_session_room(actor.session_id))
    if is_staff:
        join_room(get_staff_room(actor.group_id))
    socket_id = _get_socket_id()
    register_socket(LocalSocket(socket_id, actor.group_id, actor.session_id, is_staff))
    # Flask-SocketIO runs no disconnect handler for a transport that closed during this handler.
    if socketio.server.get_environ(socket_id) is None:
        unregister_socket(socket_id)


def _release_socket(app: Flask, socket_id: str) -> None:
    try:
        with _disconnect_semaphore, app.app_context():
            unregister_socket(socket_id)
    except Exception:
        logger.exception("Could not delete a socket row; the heartbeat will retry.")


def _get_socket_id() -> str:
    return request.sid  # type: ignore[attr-defined]
