import logging
from collections.abc import Callable
from functools import partial
from threading import BoundedSemaphore

from flask import current_app, request
from flask_socketio import ConnectionRefusedError, join_room
from gevent import Greenlet

from kinbell.connections.service import LocalSocket, register_socket, unregister_socket
from kinbell.errors import ApiError
from kinbell.extensions import db, socketio
from kinbell.groups.access import Actor
from kinbell.groups.commands import authenticate_socket
from kinbell.realtime.rooms import get_group_room, get_member_room, get_session_room, get_staff_room

logger = logging.getLogger(__name__)

# Together shorter than the ping timeout: pongs are not read while the connect handler waits.
AUTHENTICATION_QUEUE_TIMEOUT_SECONDS = 3
REGISTRATION_WAIT_SECONDS = 1

# Thousands of sockets reconnect after an outage. These limits leave the connection pool, the group
# lock and the CPU available to an emergency press.
_authentication_semaphore = BoundedSemaphore(4)
_unregistration_semaphore = BoundedSemaphore(1)
# Separate queues: staff learn of open emergencies on registration, so they must not wait for TVs.
_staff_registration_semaphore = BoundedSemaphore(2)
_patient_registration_semaphore = BoundedSemaphore(1)


@socketio.on("connect")
def handle_connect(auth: object = None) -> None:
    actor = _authenticate(auth)
    socket = LocalSocket(_get_socket_id(), actor.group_id, actor.session_id, actor.member.is_staff)
    # Rooms are joined before the state is read, so that no event falls between the two.
    join_room(get_group_room(actor.group_id))
    join_room(get_member_room(actor.member_id))
    join_room(get_session_room(actor.session_id))
    if socket.is_staff:
        join_room(get_staff_room(actor.group_id))
    # Under load the socket is accepted first, and its presence and state follow.
    semaphore = (
        _staff_registration_semaphore if socket.is_staff else _patient_registration_semaphore
    )
    registration = _start_row_update(partial(register_socket, socket), semaphore)
    registration.join(REGISTRATION_WAIT_SECONDS)


@socketio.on("disconnect")
def handle_disconnect(reason: str) -> None:
    delete_row = partial(unregister_socket, _get_socket_id())
    unregistration = _start_row_update(delete_row, _unregistration_semaphore)
    if reason in (socketio.reason.CLIENT_DISCONNECT, socketio.reason.TRANSPORT_CLOSE):
        # Socket.IO scans every room once this handler returns. Waiting spreads out the scans of a
        # mass disconnect, which would otherwise block the process for seconds.
        unregistration.join()
    else:
        # For the other reasons this handler can run in the bus listener, which must not wait.
        socketio.sleep(0)


def _authenticate(auth: object) -> Actor:
    if not _authentication_semaphore.acquire(timeout=AUTHENTICATION_QUEUE_TIMEOUT_SECONDS):
        raise ConnectionRefusedError("unavailable")
    try:
        # Closing the session returns its connection to the pool before the handler waits.
        with db.session():
            return authenticate_socket(auth)
    except ApiError as error:
        raise ConnectionRefusedError("unauthorized") from error
    except Exception as error:
        logger.exception("Could not authenticate a socket.")
        raise ConnectionRefusedError("unavailable") from error
    finally:
        _authentication_semaphore.release()


def _start_row_update(update_row: Callable[[], None], semaphore: BoundedSemaphore) -> Greenlet:
    app_context = current_app.app_context()

    def run_update() -> None:
        try:
            with semaphore, app_context:
                update_row()
        except Exception:
            logger.exception("Could not update a socket row; the heartbeat will retry.")

    return socketio.start_background_task(run_update)


def _get_socket_id() -> str:
    return request.sid  # type: ignore[attr-defined]
