import hmac
from base64 import b64decode
from threading import Semaphore
from unittest.mock import Mock

import pytest
import websocket
from sqlalchemy.exc import OperationalError

from kinbell.clock import get_current_time
from kinbell.connections import handlers, handshake, resynchronization
from kinbell.connections.service import synchronize_socket
from kinbell.presence.models import SocketConnection
from tests.support.calls import connect_device
from tests.support.clients import Socket
from tests.support.live_server import run_live_server
from tests.support.nurse_calls import Button

TURN_SECRET = "turn-secret"
TURN_URLS = ["turn:127.0.0.1:3478"]


@pytest.fixture
def turn_settings(app, monkeypatch):
    monkeypatch.setitem(app.config, "TURN_URLS", TURN_URLS)
    monkeypatch.setitem(app.config, "TURN_SECRET", TURN_SECRET)


def get_remaining_hours(ice_server):
    expiry = int(ice_server["username"].split(":")[0])
    return round((expiry - get_current_time().timestamp()) / 3600)


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7, {}])
def test_invalid_token_is_refused(app, database, token):
    assert not Socket(app, token).is_connected()
    assert database.fetch_all(SocketConnection) == []


def test_revoked_session_is_refused(staff):
    staff.post("/auth/logout")

    assert not staff.connect_socket().is_connected()


def test_revocation_closes_only_the_sockets_of_that_session(group, staff):
    revoked_socket = staff.connect_socket()
    other_socket = group.add_session(staff.member_id).connect_socket()

    staff.post("/auth/logout")

    assert not revoked_socket.is_connected()
    assert other_socket.is_connected()


def test_removing_a_member_closes_their_socket(admin, patient, database):
    socket = patient.connect_socket()

    admin.delete(f"/members/{patient.member_id}")

    assert not socket.is_connected()
    assert database.fetch_all(SocketConnection) == []


def test_socket_is_refused_when_the_authentication_queue_times_out(staff, monkeypatch):
    monkeypatch.setattr(handshake, "_semaphore", Semaphore(0))
    monkeypatch.setattr(handshake, "QUEUE_TIMEOUT_SECONDS", 0)

    assert not staff.connect_socket().is_connected()


def test_socket_waiting_for_its_row_rings_and_can_answer(admin, staff, patient, monkeypatch):
    connect_device(admin)
    caller = connect_device(patient)
    monkeypatch.setattr(handlers, "register_socket", lambda _socket: None)
    waiting_device = connect_device(staff)

    call = waiting_device.receive_latest(caller.invite())

    assert waiting_device.answer(call)["state"] == "active"


def test_resynchronization_resends_the_state(app, admin, patient):
    callee = connect_device(patient)
    call = connect_device(admin).invite(callee)

    resynchronization.resynchronize_sockets(app)

    assert [live_call["id"] for live_call in callee.receive_state()["calls"]] == [call["id"]]


@pytest.mark.parametrize("resource", ["members", "group", "notices", "messages", "ringtones"])
def test_resynchronization_repeats_a_resource_change_that_may_be_missed(app, staff, resource):
    socket = staff.connect_socket()

    resynchronization.resynchronize_sockets(app)

    assert {"resource": resource} in socket.receive_events("resource:change")


def test_resynchronization_survives_a_database_error(app, patient, monkeypatch):
    def fail_once(*_arguments):
        monkeypatch.setattr(resynchronization, "synchronize_socket", synchronize_socket)
        raise OperationalError("SELECT 1", None, ConnectionResetError())

    socket = patient.connect_socket()
    socket.receive_events("nurse:state")
    monkeypatch.setattr(resynchronization, "synchronize_socket", fail_once)

    resynchronization.resynchronize_sockets(app)

    assert len(socket.receive_events("nurse:state")) == 1


def test_resynchronization_rings_staff_before_it_visits_sockets(app, admin, patient, monkeypatch):
    socket = admin.connect_socket()
    patient.connect_socket()
    Button(admin, patient).press()
    socket.receive_events("call:update", "nurse:event")
    monkeypatch.setattr(resynchronization, "synchronize_socket", Mock())

    resynchronization.resynchronize_sockets(app)

    call, emergency = socket.receive_events("call:update", "nurse:event")
    assert (call["state"], call["nurseCallId"]) == ("ringing", emergency["id"])


def test_resynchronization_stops_a_ring_before_it_visits_sockets(
    app, admin, patient, monkeypatch, advance_time
):
    callee = connect_device(patient)
    call = connect_device(admin).invite(callee)
    advance_time(seconds=30)
    callee.receive_calls()
    monkeypatch.setattr(resynchronization, "synchronize_socket", Mock())

    resynchronization.resynchronize_sockets(app)

    assert callee.receive_latest(call)["state"] == "missed"


def test_there_is_no_default_ice_server(staff):
    assert connect_device(staff).receive_state()["iceServers"] == []


@pytest.mark.usefixtures("turn_settings")
def test_turn_credential_is_signed_with_the_shared_secret(staff):
    [server] = connect_device(staff).receive_state()["iceServers"]

    expected_digest = hmac.digest(TURN_SECRET.encode(), server["username"].encode(), "sha1")
    assert b64decode(server["credential"]) == expected_digest
    assert (server["urls"], get_remaining_hours(server)) == (TURN_URLS, 24)


@pytest.mark.usefixtures("turn_settings")
def test_turn_credential_is_refreshed_before_it_expires(patient, advance_time):
    socket = patient.connect_socket()

    advance_time(hours=6)
    advance_time(seconds=1)

    [event] = socket.receive_events("call:iceServers")
    assert get_remaining_hours(event["iceServers"][0]) == 24


def test_offer_of_websocket_compression_is_declined(environment):
    with run_live_server(environment) as server:
        connection = websocket.create_connection(
            server.url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket",
            header=["Sec-WebSocket-Extensions: permessage-deflate"],
        )
        response_headers = connection.getheaders()
        connection.shutdown()

    assert "sec-websocket-extensions" not in response_headers
