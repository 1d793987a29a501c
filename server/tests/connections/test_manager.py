"""`IndexedManager` against the library's manager, so that an upgrade cannot leave state behind."""

import pytest
from socketio import Manager, Server

from kinbell.realtime.manager import IndexedManager


@pytest.fixture(params=[Manager, IndexedManager])
def manager(request):
    return Server(client_manager=request.param()).manager


def begin_handshake(manager, transport_id):
    socket_id = manager.pre_connect(transport_id, "/")
    manager.enter_room(socket_id, "/", "staff")
    return socket_id


def test_disconnect_discards_all_state_of_the_socket(manager):
    socket_id = manager.connect(begin_handshake(manager, "first"), "/")

    manager.pre_disconnect(socket_id, "/")
    manager.disconnect(socket_id, "/")

    assert socket_id not in repr(vars(manager))


def test_refused_handshake_discards_all_state_of_the_socket(manager):
    socket_id = begin_handshake(manager, "first")

    manager.disconnect(socket_id, "/")

    assert socket_id not in repr(vars(manager))


def test_disconnect_leaves_other_sockets_in_the_room(manager):
    closed_id, open_id = begin_handshake(manager, "first"), begin_handshake(manager, "second")

    manager.disconnect(closed_id, "/")

    assert list(manager.get_participants("/", "staff")) == [(open_id, "second")]
