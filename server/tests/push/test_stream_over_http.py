"""Pushes committed by this process, read from a gunicorn process as a phone reads them."""

import json
from contextlib import ExitStack
from uuid import uuid4

import pytest
import requests

from kinbell.clock import get_current_time
from kinbell.push.messages import (
    build_alert_push,
    build_call_push,
    build_test_push,
    build_wake_push,
)
from tests.support.live_server import run_live_server
from tests.support.push import commit_push, register_push

# Shorter than the heartbeat interval, so that a stream which stays open fails the read.
READ_TIMEOUT_SECONDS = 30
STREAM_COUNT_ABOVE_POOL_SIZE = 120


@pytest.fixture(scope="module")
def server(app, environment):
    with run_live_server(environment) as server:
        yield server


@pytest.fixture
def open_stream(server):
    """Return a function that opens a stream and returns an iterator over its messages."""
    with ExitStack() as stack:

        def open_stream(push_token, after_id=0):
            response = requests.get(
                f"{server.url}/push/stream",
                params={"afterId": after_id},
                headers={"Authorization": f"Bearer {push_token}"},
                stream=True,
                timeout=READ_TIMEOUT_SECONDS,
            )
            stack.enter_context(response).raise_for_status()
            return (json.loads(line) for line in response.iter_lines(chunk_size=None) if line)

        yield open_stream


def test_open_stream_receives_a_push(database, staff, open_stream):
    messages = open_stream(register_push(staff))
    alert = build_alert_push(uuid4(), "佐藤 ハル", "寝室\n1", is_emergency=True)

    commit_push(database, staff, alert)

    assert next(messages)["payload"] == alert.payload


def test_every_device_receives_a_push_while_one_is_online(database, group, staff, open_stream):
    staff.connect_socket()
    devices = [staff, group.add_session(staff.member_id)]
    streams = [open_stream(register_push(device)) for device in devices]

    commit_push(database, staff, build_test_push())

    assert [next(messages)["payload"] for messages in streams] == [{"kind": "test"}] * 2


def test_stream_omits_pushes_to_other_members(database, admin, staff, open_stream):
    push_token = register_push(staff)
    commit_push(database, admin, build_wake_push())
    messages = open_stream(push_token)

    commit_push(database, admin, build_wake_push())
    commit_push(database, staff, build_test_push())

    assert next(messages)["payload"] == {"kind": "test"}


def test_stream_resumes_after_the_last_id(database, staff, open_stream):
    push_token = register_push(staff)
    commit_push(database, staff, build_wake_push())
    last_id = next(open_stream(push_token))["id"]
    commit_push(database, staff, build_test_push())

    messages = open_stream(push_token, after_id=last_id)

    assert next(messages)["payload"] == {"kind": "test"}


def test_push_sent_while_the_server_is_down_is_delivered(database, staff, server, open_stream):
    push_token = register_push(staff)
    server.kill()
    commit_push(database, staff, build_wake_push())
    server.start()

    assert next(open_stream(push_token))["payload"] == {"kind": "wake"}


def test_last_id_from_before_a_database_restore_hides_no_new_push(database, staff, open_stream):
    messages = open_stream(register_push(staff), after_id=10**12)

    commit_push(database, staff, build_test_push())

    assert next(messages)["payload"] == {"kind": "test"}


def test_expired_push_is_not_delivered(database, staff, open_stream):
    push_token = register_push(staff)
    ring = build_call_push(uuid4(), "Haru", is_emergency=False, ring_deadline=get_current_time())
    commit_push(database, staff, ring)
    commit_push(database, staff, build_test_push())

    assert next(open_stream(push_token))["payload"] == {"kind": "test"}


def test_revocation_ends_the_stream_before_the_next_push(database, admin, staff, open_stream):
    messages = open_stream(register_push(staff))

    admin.delete(f"/sessions/{staff.session_id}")
    commit_push(database, staff, build_test_push())

    assert list(messages) == []


def test_revocation_keeps_the_other_streams_of_the_member(database, group, staff, open_stream):
    messages = open_stream(register_push(group.add_session(staff.member_id)))

    staff.post("/auth/logout")
    commit_push(database, staff, build_test_push())

    assert next(messages)["payload"] == {"kind": "test"}


def test_removed_member_cannot_reopen_the_stream(admin, staff, open_stream):
    push_token = register_push(staff)

    admin.delete(f"/members/{staff.member_id}")

    with pytest.raises(requests.HTTPError, match="401"):
        open_stream(push_token)


def test_idle_streams_hold_no_database_connection(database, staff, open_stream):
    push_token = register_push(staff)
    streams = [open_stream(push_token) for _ in range(STREAM_COUNT_ABOVE_POOL_SIZE)]

    commit_push(database, staff, build_test_push())

    assert all(next(messages)["payload"] == {"kind": "test"} for messages in streams)
