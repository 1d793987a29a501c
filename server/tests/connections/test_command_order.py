"""A socket's commands on a real server, whose handlers the test client would make synchronous."""

import time
from queue import Queue
from uuid import uuid4

import pytest

from kinbell.realtime.ordering import MAX_PENDING_COUNT
from tests.support.live_server import TIMEOUT_SECONDS, run_live_server, wait_until

PING_INTERVAL_SECONDS = 1
PING_TIMEOUT_SECONDS = 4


@pytest.fixture(scope="module")
def server(app, environment):
    ping_settings = {
        "SOCKET_PING_INTERVAL_SECONDS": str(PING_INTERVAL_SECONDS),
        "SOCKET_PING_TIMEOUT_SECONDS": str(PING_TIMEOUT_SECONDS),
    }
    with run_live_server(environment | ping_settings) as server:
        yield server


@pytest.fixture
def caller(server, admin):
    return server.connect_registered_socket(admin)


@pytest.fixture
def callee(server, patient):
    return server.connect_registered_socket(patient)


@pytest.fixture
def invite(patient):
    return {"callId": str(uuid4()), "calleeIds": [patient.member_id]}


def test_signals_follow_a_delayed_invite_in_order(caller, callee, invite, patient, group, database):
    signal = {"callId": invite["callId"], "toSessionId": patient.session_id}
    # A live socket's client handles each event in its own thread, which can reorder them.
    ordered_socket, signals = patient.connect_socket(), []

    def has_received_all_signals():
        signals.extend(ordered_socket.receive_events("call:signal"))
        return len(signals) == 20

    with database.lock_group(group):
        caller.client.emit("call:invite", invite)
        for index in range(20):
            caller.client.emit("call:signal", {**signal, "data": {"index": index}})
        wait_until(database.count_lock_waiters)

    wait_until(has_received_all_signals)
    assert [signal["data"]["index"] for signal in signals] == list(range(20))


def test_socket_stays_open_while_a_command_outlasts_the_ping_timeout(
    caller, callee, invite, group, database
):
    with database.lock_group(group):
        caller.client.emit("call:invite", invite)
        time.sleep(2 * PING_INTERVAL_SECONDS + PING_TIMEOUT_SECONDS)

    assert caller.wait_for_event("call:invite")["state"] == "ringing"


def test_disconnect_follows_a_delayed_invite(caller, callee, invite, group, database):
    with database.lock_group(group):
        # The invite waits in the process, behind this command, and not in PostgreSQL's queue.
        caller.client.emit("call:end", {"callId": str(uuid4())})
        caller.client.emit("call:invite", invite)
        wait_until(database.count_lock_waiters)
        time.sleep(0.5)
        caller.disconnect()
        time.sleep(0.5)

    assert callee.wait_for_event("call:missed")["endReason"] == "disconnected"


def test_command_beyond_the_pending_limit_is_refused_at_once(caller, invite, group, database):
    acknowledgements = Queue()

    with database.lock_group(group):
        for _ in range(MAX_PENDING_COUNT):
            caller.client.emit("call:invite", invite, callback=acknowledgements.put)
        refusal = caller.send_command("call:invite", invite)

    assert refusal["error"]["code"] == "rate_limited"
    for _ in range(MAX_PENDING_COUNT):
        assert "result" in acknowledgements.get(timeout=TIMEOUT_SECONDS)
