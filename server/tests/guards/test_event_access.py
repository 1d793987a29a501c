from uuid import UUID

import pytest

from kinbell.auth.models import DeviceSession
from kinbell.clock import get_current_time
from kinbell.extensions import socketio
from tests.guards.matrix import EVENTS
from tests.guards.populated_group import find_values
from tests.support.clients import Socket, dispatch_bus_messages


@pytest.fixture
def sockets(populated_group, other_group, database):
    revoked_admin = populated_group.add_session(populated_group.admin.member_id)
    sockets = {
        "revoked_token": revoked_admin.connect_socket(),
        "patient": populated_group.add_patient().connect_socket(),
        "non_admin": populated_group.add_staff().connect_socket(),
        "other_group": other_group.admin.connect_socket(),
    }
    # Without the bus message that closes the socket, as if its process had missed that.
    with database.begin_transaction() as session:
        session.get(DeviceSession, UUID(revoked_admin.session_id)).revoked_at = get_current_time()
    return sockets


def collect_errors(group, socket, events):
    return [
        (event.target, group.send_command(socket, event).get("error", {}).get("code"))
        for event in events
    ]


def receive_packets(socket):
    dispatch_bus_messages(socket.app)
    return socket.client.get_received()


def test_matrix_lists_every_event():
    handled_events = socketio.server.handlers["/"].keys() - {"connect", "disconnect", "*"}

    assert {event.target for event in EVENTS} == handled_events


def test_matrix_names_rows_that_their_owner_can_reach(populated_group):
    errors = collect_errors(populated_group, populated_group.admin_device.socket, EVENTS)

    assert not {"forbidden", "not_found", "invalid_input"} & {code for _, code in errors}, errors


def test_socket_without_a_token_cannot_connect(app):
    assert not Socket(app, token=None).is_connected()


def test_socket_with_a_revoked_token_cannot_connect(admin):
    admin.post("/auth/logout")

    assert not admin.connect_socket().is_connected()


@pytest.mark.parametrize("caller", ["revoked_token", "patient", "non_admin", "other_group"])
def test_caller_is_refused_and_changes_nothing(populated_group, sockets, caller):
    events = [event for event in EVENTS if event.get_expected_error(caller)]
    rows = populated_group.fetch_rows()
    receive_packets(populated_group.patient_device.socket)

    errors = collect_errors(populated_group, sockets[caller], events)

    assert errors == [(event.target, event.get_expected_error(caller)) for event in events]
    assert populated_group.fetch_rows() == rows
    assert receive_packets(populated_group.patient_device.socket) == []


@pytest.mark.parametrize("caller", ["patient", "other_group"])
def test_snapshot_sync_hides_the_snapshot(populated_group, sockets, caller):
    call_id = populated_group.ids["call_id"]

    sockets[caller].run_command("snapshot:sync", {"callId": call_id})

    assert sockets[caller].receive_events("snapshot:state") == [
        {"callId": call_id, "snapshot": None}
    ]


def test_another_group_is_sent_no_event(populated_group, sockets):
    receive_packets(sockets["other_group"])

    populated_group.run_every_operation()

    assert receive_packets(sockets["other_group"]) == []


def test_no_event_tells_a_patient_about_another(populated_group, sockets):
    populated_group.run_every_operation()

    assert find_values(populated_group.patient_values, receive_packets(sockets["patient"])) == []
    assert find_values(populated_group.patient_values, receive_packets(sockets["non_admin"]))
