"""Socket.IO's connect and disconnect events."""

from functools import partial
from typing import Any

from flask import Flask

from kinbell.connections.handshake import authenticate_socket
from kinbell.connections.queue import Priority, submit_row_update
from kinbell.connections.service import (
    LocalSocket,
    local_sockets,
    register_socket,
    unregister_socket,
)
from kinbell.extensions import socketio
from kinbell.groups.access import Actor
from kinbell.groups.commands import GROUP_ID_KEY, SESSION_ID_KEY
from kinbell.realtime.ordering import call_after_commands
from kinbell.realtime.rooms import get_group_room, get_member_room, get_session_room, get_staff_room

# With the handshake's queue, shorter than the ping timeout: a connecting socket reads no pongs.
REGISTRATION_WAIT_SECONDS = 1


def register_connection_handlers(app: Flask) -> None:
    """Bypass `socketio.on`, whose request context would double the cost of a mass disconnect."""
    socketio.server.on("connect", partial(_handle_connect, app))
    socketio.server.on("disconnect", _handle_disconnect)


def _handle_connect(app: Flask, socket_id: str, environ: dict[str, Any], auth: object) -> None:
    with app.app_context():
        actor = authenticate_socket(auth)
    environ[SESSION_ID_KEY] = actor.session_id
    environ[GROUP_ID_KEY] = actor.group_id
    # Rooms are joined before the state is read, so that no event falls between the two.
    for room in _list_rooms(actor):
        socketio.server.enter_room(socket_id, room)
    socket = LocalSocket(socket_id, actor.group_id, actor.session_id, actor.member.is_staff)
    priority = Priority.STAFF_CONNECT if socket.is_staff else Priority.PATIENT_CONNECT
    registration = submit_row_update(priority, socket.group_id, partial(register_socket, socket))
    # Under load the socket is accepted first, and its presence and state follow.
    registration.wait(REGISTRATION_WAIT_SECONDS)


def _handle_disconnect(socket_id: str, _reason: str) -> None:
    # A command that ran after the device went offline could leave a call or a camera running.
    call_after_commands(socket_id, partial(_submit_unregistration, socket_id))


def _submit_unregistration(socket_id: str) -> None:
    # A socket that is not registered has no row, and its queued registration will store none.
    if socket := local_sockets.get(socket_id):
        submit_row_update(
            Priority.DISCONNECT, socket.group_id, partial(unregister_socket, socket_id)
        )


def _list_rooms(actor: Actor) -> list[str]:
    rooms = [
        get_group_room(actor.group_id),
        get_member_room(actor.member_id),
        get_session_room(actor.session_id),
    ]
    return [*rooms, get_staff_room(actor.group_id)] if actor.member.is_staff else rooms
