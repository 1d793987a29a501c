"""Races and restarts, on real server processes."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from sqlalchemy import text

from kinbell.calls.models import Call
from tests.support.live_server import run_live_server

APPLICATION_NAME = "live-server"
TERMINATE_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :name
""").bindparams(name=APPLICATION_NAME)


@pytest.fixture(scope="module")
def servers(app, environment):
    environment = {**environment, "PGAPPNAME": APPLICATION_NAME}
    with run_live_server(environment) as first, run_live_server(environment) as second:
        yield first, second


@pytest.fixture
def connect_sockets(servers):
    """Return a function that connects clients, alternating between the two processes."""
    return lambda *clients: [
        servers[index % 2].connect_registered_socket(client) for index, client in enumerate(clients)
    ]


def build_invite(*callees):
    return {"callId": str(uuid4()), "calleeIds": [callee.member_id for callee in callees]}


def send_simultaneously(event, commands):
    """Send `event` for each `(socket, payload)`, and count the acknowledgements by error code."""
    barrier = Barrier(len(commands))

    def send_command(command):
        socket, payload = command
        barrier.wait()
        return socket.send_command(event, payload).get("error", {}).get("code")

    with ThreadPoolExecutor(len(commands)) as executor:
        return Counter(executor.map(send_command, commands))


def test_50_simultaneous_answers_have_one_winner(group, patient, connect_sockets, database):
    patient_socket, *sockets = connect_sockets(patient, *(group.add_staff() for _ in range(50)))
    payload = {"callId": patient_socket.run_command("call:invite", build_invite())["id"]}

    outcomes = send_simultaneously("call:answer", [(socket, payload) for socket in sockets])

    assert outcomes == {None: 1, "already_answered": 49}
    announced_ids = {socket.wait_for_event("call:answer")["answeredById"] for socket in sockets}
    assert announced_ids == set(map(str, database.fetch_one(Call).callee_ids))


def test_simultaneous_crossing_invites_give_one_call(admin, staff, connect_sockets, database):
    admin_socket, staff_socket = connect_sockets(admin, staff)

    send_simultaneously(
        "call:invite", [(admin_socket, build_invite(staff)), (staff_socket, build_invite(admin))]
    )

    assert database.fetch_one(Call).state == "active"


def test_simultaneous_additions_admit_one_party(group, admin, staff, connect_sockets):
    invitees = [group.add_patient(), group.add_patient()]
    sockets = connect_sockets(admin, staff, *invitees)[:2]
    call_id = sockets[0].run_command("call:invite", build_invite(staff))["id"]
    sockets[1].run_command("call:answer", {"callId": call_id})
    payloads = [{"callId": call_id, "memberId": invitee.member_id} for invitee in invitees]

    outcomes = send_simultaneously("call:add", list(zip(sockets, payloads, strict=True)))

    assert outcomes == {None: 1, "call_full": 1}


def test_member_who_answers_two_calls_at_once_is_active_in_one(
    group, staff, connect_sockets, database
):
    staff_sockets = connect_sockets(staff, group.add_session(staff.member_id))
    payloads = [
        {"callId": socket.run_command("call:invite", build_invite())["id"]}
        for socket in connect_sockets(group.add_patient(), group.add_patient())
    ]

    send_simultaneously("call:answer", list(zip(staff_sockets, payloads, strict=True)))

    assert sorted(call.state for call in database.fetch_all(Call)) == ["active", "held"]


def test_state_is_resent_after_the_database_connections_drop(
    admin, patient, connect_sockets, database
):
    admin_socket, patient_socket = connect_sockets(admin, patient)
    call_id = admin_socket.run_command("call:invite", build_invite(patient))["id"]

    with database.begin_transaction() as session:
        session.execute(TERMINATE_CONNECTIONS)

    state = patient_socket.wait_for_event("call:state", lambda state: state["calls"])
    assert [call["id"] for call in state["calls"]] == [call_id]


@pytest.mark.parametrize("shutdown_method", ["stop", "kill"])
def test_held_call_survives_a_server_restart(servers, admin, patient, shutdown_method):
    server = servers[0]
    admin_socket, patient_socket = map(server.connect_registered_socket, (admin, patient))
    call_id = admin_socket.run_command("call:invite", build_invite(patient))["id"]
    patient_socket.run_command("call:answer", {"callId": call_id})
    for socket in (admin_socket, patient_socket):
        socket.run_command("call:connection", {"callId": call_id, "isMediaConnected": True})
    admin_socket.run_command("call:hold", {"callId": call_id, "isHeld": True})

    getattr(server, shutdown_method)()
    server.start()

    [call] = server.connect_socket(patient).wait_for_event("call:state")["calls"]
    assert (call["id"], call["state"]) == (call_id, "held")
