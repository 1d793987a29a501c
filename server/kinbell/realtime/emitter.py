"""Emission of socket events from any process: web, Celery or the recorder."""

from collections.abc import Iterable
from typing import Any

from kinbell.extensions import socketio
from kinbell.realtime.bus import publish_on_commit, subscribe

EMIT_TOPIC = "emit"


def emit_on_commit(event: str, payload: Any, rooms: Iterable[str]) -> None:
    """Send `event` once to each socket in any of `rooms`, if the current transaction commits."""
    room_names = list(rooms)
    # Socket.IO treats an empty room list as every connected socket.
    if room_names:
        publish_on_commit(EMIT_TOPIC, {"event": event, "payload": payload, "rooms": room_names})


def emit_resource_change(resource: str, rooms: Iterable[str]) -> None:
    """Tell the clients in `rooms` to refetch their queries for `resource`."""
    emit_on_commit("resource:change", {"resource": resource}, rooms)


@subscribe(EMIT_TOPIC)
def emit_to_local_sockets(message: dict[str, Any]) -> None:
    socketio.emit(message["event"], message["payload"], to=message["rooms"])
