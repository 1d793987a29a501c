"""A Socket.IO client manager whose disconnect does not slow down as sockets are added."""

from collections import defaultdict
from typing import Any

from socketio import Manager


class IndexedManager(Manager):
    """Remembers each socket's rooms.

    `Manager` scans every room of the process on each disconnect and each refused handshake. With
    thousands of sockets the scans take the whole CPU, which causes further refusals.
    """

    def __init__(self) -> None:
        super().__init__()
        self.rooms_by_socket_id: defaultdict[str, set[str | None]] = defaultdict(set)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self.rooms_by_socket_id[sid].add(room)

    def basic_disconnect(self, sid: str, namespace: str, **_kwargs: Any) -> None:
        for room in self.rooms_by_socket_id.pop(sid, ()):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_ids_by_namespace in (self.pending_connect, self.pending_disconnect):
            if sid in (pending_ids := pending_ids_by_namespace.get(namespace, [])):
                pending_ids.remove(sid)
