from unittest.mock import patch
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import OperationalError

from kinbell.calls.models import Call
from kinbell.clock import get_current_time
from kinbell.connections import handlers
from kinbell.connections.queue import row_updates
from kinbell.connections.service import local_sockets, register_socket
from kinbell.extensions import socketio
from kinbell.presence.models import SocketConnection, WebProcess
from kinbell.presence.service import delete_sockets
from kinbell.presence.signals import socket_connected
from tests.support.calls import connect_device, establish_call, get_member_row, get_participant
from tests.support.push import register_push


@pytest.fixture
def observer(admin):
    socket = admin.connect_socket()
    socket.receive_events("presence")
    return socket


@pytest.fixture
def run_polls(advance_time):
    def run_polls(poll_count):
        for _ in range(poll_count):
            advance_time(seconds=1)

    return run_polls


@pytest.fixture
def unregistered_call_sockets(advance_time, admin, patient, monkeypatch):
    """The sockets of an active call, whose registrations are still queued."""
    sockets = []
    monkeypatch.setattr(handlers, "register_socket", sockets.append)
    register_push(patient)
    establish_call(connect_device(admin), connect_device(patient))
    return sockets


def receive_presence(socket):
    events = socket.receive_events("presence")
    return [(member["id"], member["presence"]) for event in events for member in event["members"]]


def move_to_killed_process(database, device):
    """Leave the device's row as a process does that is killed just after a heartbeat."""
    now = get_current_time()
    process = database.insert_row(WebProcess(id=uuid4(), heartbeat_at=now, healthy_since=now))
    row = database.fetch_one(SocketConnection, session_id=UUID(device.session_id))
    del local_sockets[row.id]
    with database.begin_transaction() as session:
        session.execute(update(SocketConnection).filter_by(id=row.id).values(process_id=process.id))


def test_staff_see_a_member_come_online_and_go_offline(observer, patient):
    patient.connect_socket().disconnect()

    expected_changes = [(patient.member_id, "online"), (patient.member_id, "offline")]
    assert receive_presence(observer) == expected_changes


def test_member_is_online_until_their_last_device_disconnects(group, observer, patient):
    socket = patient.connect_socket()
    group.add_session(patient.member_id).connect_socket()

    socket.disconnect()

    assert receive_presence(observer) == [(patient.member_id, "online")]


def test_presence_reaches_no_patient_and_no_other_group(staff, patient, other_group):
    patient_socket = patient.connect_socket()
    outsider_socket = other_group.admin.connect_socket()
    receive_presence(outsider_socket)

    staff.connect_socket()

    assert receive_presence(patient_socket) == receive_presence(outsider_socket) == []


def test_disconnect_during_a_database_outage_is_recorded_afterwards(patient, database, run_polls):
    socket = patient.connect_socket()
    outage = OperationalError("SELECT 1", None, ConnectionError())
    with patch("kinbell.connections.service.lock_group", side_effect=outage):
        socket.disconnect()
    assert get_member_row(database, patient).presence == "online"

    run_polls(1)

    assert get_member_row(database, patient).presence == "offline"


def test_socket_that_closes_while_connecting_leaves_the_member_offline(patient, database):
    def close_transport(_session, member, room):
        transport_id = socketio.server.manager.eio_sid_from_sid(room, "/")
        socketio.server.eio.handlers["disconnect"](transport_id, "ping timeout")

    with socket_connected.connected_to(close_transport):
        patient.connect_socket()
    row_updates.join()

    assert get_member_row(database, patient).presence == "offline"


def test_stalled_process_restores_the_rows_that_another_deleted(patient, database, run_polls):
    patient.connect_socket()
    with database.begin_transaction():
        delete_sockets(UUID(patient.group_id), SocketConnection.id.is_not(None))

    run_polls(1)

    assert get_member_row(database, patient).presence == "online"


def test_member_on_a_killed_process_goes_offline_after_the_timeout(patient, database, run_polls):
    move_to_killed_process(database, connect_device(patient))

    run_polls(10)
    assert get_member_row(database, patient).presence == "online"

    run_polls(1)
    assert get_member_row(database, patient).presence == "offline"


def test_other_process_is_not_presumed_dead_right_after_an_outage(patient, database, advance_time):
    move_to_killed_process(database, connect_device(patient))
    advance_time(seconds=1)

    advance_time(minutes=5)

    assert get_member_row(database, patient).presence == "online"


def test_held_party_on_a_killed_process_may_reconnect(admin, patient, database, run_polls):
    holder, held_party = connect_device(admin), connect_device(patient)
    call = holder.hold(establish_call(holder, held_party))
    move_to_killed_process(database, held_party)

    run_polls(11)

    call = holder.receive_latest(call)
    assert (call["state"], get_participant(call, held_party)["isReconnecting"]) == ("held", True)


@pytest.mark.usefixtures("unregistered_call_sockets")
def test_call_ends_if_no_socket_of_its_parties_is_ever_stored(database, run_polls):
    run_polls(21)

    call = database.fetch_one(Call)
    assert (call.state, call.end_reason) == ("ended", "disconnected")


def test_call_continues_if_the_sockets_of_its_parties_are_stored_late(
    unregistered_call_sockets, database, run_polls
):
    run_polls(10)

    with database.begin_transaction():
        for socket in unregistered_call_sockets:
            register_socket(socket)
    run_polls(20)

    assert database.fetch_one(Call).state == "active"
