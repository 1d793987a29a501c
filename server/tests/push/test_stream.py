"""The stream's timers and races, in process. test_stream_over_http.py covers delivery."""

import json
from datetime import timedelta

from kinbell.push import stream
from kinbell.push.messages import build_wake_push
from kinbell.realtime.bus import RESYNCHRONIZE_TOPIC
from tests.support.clients import dispatch_bus_messages, get_error
from tests.support.push import commit_push, register_push


def open_stream(client, query=""):
    headers = {"Authorization": f"Bearer {register_push(client)}"}
    return client.get(f"/push/stream{query}", headers=headers)


def resynchronize_bus(app):
    dispatch_bus_messages(app)
    app.extensions["test_listener"].dispatch_message(RESYNCHRONIZE_TOPIC, None)


def read_kinds(response):
    return [json.loads(line)["payload"]["kind"] for line in response.text.splitlines() if line]


def test_idle_stream_sends_heartbeats(staff, monkeypatch):
    monkeypatch.setattr(stream, "HEARTBEAT_INTERVAL_SECONDS", 0.001)

    with open_stream(staff) as response:
        chunks = response.iter_encoded()
        assert [next(chunks) for _ in range(3)] == [b"\n"] * 3


def test_stream_ends_after_its_lifetime(staff, monkeypatch):
    monkeypatch.setattr(stream, "STREAM_LIFETIME", timedelta(milliseconds=1))

    assert read_kinds(open_stream(staff)) == []


def test_stream_ends_when_the_bus_may_have_lost_messages(app, staff):
    response = open_stream(staff)

    resynchronize_bus(app)

    assert response.text == "\n"


def test_message_in_both_the_outbox_and_the_bus_is_sent_once(app, database, staff):
    register_push(staff)
    commit_push(database, staff, build_wake_push())
    response = open_stream(staff)

    resynchronize_bus(app)

    assert read_kinds(response) == ["wake"]


def test_new_device_gets_no_earlier_messages(app, database, staff):
    commit_push(database, staff, build_wake_push())
    dispatch_bus_messages(app)
    response = open_stream(staff)

    resynchronize_bus(app)

    assert read_kinds(response) == []


def test_after_id_beyond_the_id_range_is_refused(staff):
    assert get_error(open_stream(staff, f"?afterId={2**63}")) == (422, "invalid_input")
