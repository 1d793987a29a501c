"""Polls and periodic tasks serve the other groups if one group fails or is locked."""

from uuid import UUID, uuid4

import pytest

from kinbell import deadlines
from kinbell.calls.models import Call
from kinbell.calls.signals import call_changed
from kinbell.monitoring import streams
from kinbell.monitoring.models import Stream
from kinbell.notices.models import Notice
from kinbell.nurse_calls import escalation
from kinbell.nurse_calls.models import NurseCall
from kinbell.presence.models import SocketConnection
from kinbell.presence.service import store_socket
from kinbell.presence.signals import session_offline
from kinbell.supervision.tasks import supervise_devices
from tests.support.calls import connect_device
from tests.support.failures import fail_once
from tests.support.live_server import wait_until
from tests.support.monitoring import connect_camera, report_recorder_running, start_recording
from tests.support.nurse_calls import Button


@pytest.fixture
def groups(advance_time, group, other_group):
    return [group, other_group]


def list_alert_counts(database):
    return sorted(row.alert_count for row in database.fetch_all(NurseCall))


def list_call_states(database):
    return sorted(call.state for call in database.fetch_all(Call))


def test_lock_delays_only_its_own_groups_alert(groups, advance_time, database, monkeypatch):
    monkeypatch.setattr(deadlines, "MAX_WAIT_SECONDS", 0.1)
    for group in groups:
        Button(group.admin, group.add_patient(), "nurseCall").press()

    with database.lock_group(groups[0]):
        advance_time(seconds=60)
        wait_until(lambda: 2 in list_alert_counts(database))

        assert list_alert_counts(database) == [1, 2]
    wait_until(lambda: list_alert_counts(database) == [2, 2])


def test_lock_delays_only_its_own_groups_ring_timeout(groups, advance_time, database, monkeypatch):
    monkeypatch.setattr(deadlines, "MAX_WAIT_SECONDS", 0.1)
    for group in groups:
        connect_device(group.admin).invite(connect_device(group.add_patient()))

    with database.lock_group(groups[0]):
        advance_time(seconds=30)
        wait_until(lambda: "missed" in list_call_states(database))

        assert list_call_states(database) == ["missed", "ringing"]
    wait_until(lambda: list_call_states(database) == ["missed", "missed"])


def test_other_groups_alert_repeats(groups, advance_time, database, monkeypatch):
    for group in groups:
        Button(group.admin, group.add_patient(), "nurseCall").press()
    monkeypatch.setattr(escalation, "emit_nurse_call_change", fail_once())

    advance_time(seconds=60)

    assert list_alert_counts(database) == [1, 2]


def test_other_groups_ring_times_out(groups, advance_time, database):
    for group in groups:
        connect_device(group.admin).invite(connect_device(group.add_patient()))

    with call_changed.connected_to(fail_once()):
        advance_time(seconds=30)

    assert list_call_states(database) == ["missed", "ringing"]


def test_other_groups_orphaned_socket_is_deleted(groups, advance_time, database):
    advance_time(seconds=0)
    for group in groups:
        with database.begin_transaction():
            store_socket(uuid4().hex, UUID(group.id), UUID(group.admin.session_id), uuid4())

    with session_offline.connected_to(fail_once()):
        advance_time(seconds=5)

    assert len(database.fetch_all(SocketConnection)) == 1


def test_other_groups_orphaned_recording_ends(app, groups, advance_time, database, monkeypatch):
    report_recorder_running(app)
    for group in groups:
        camera = connect_camera(group.admin, group.add_patient())
        start_recording(connect_device(group.admin), camera)
    monkeypatch.setattr(streams, "emit_stream_event", fail_once())

    advance_time(seconds=30)

    assert len(database.fetch_all(Stream, end_reason="recorderFailed")) == 1


def test_other_groups_notice_opens(app, groups, advance_time, database, monkeypatch):
    for group in groups:
        group.add_patient(kind="tv")
    advance_time(minutes=5)
    monkeypatch.setattr(app.extensions["push_gateway"], "send", fail_once())

    supervise_devices()

    assert len(database.fetch_all(Notice)) == 1
