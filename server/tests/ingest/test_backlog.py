"""Presses during a database outage that outlasts the retries."""

from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from tenacity import stop_after_attempt

from kinbell.devices import gateway_keys
from kinbell.ingest import backlog, service
from kinbell.nurse_calls.models import NurseCall
from tests.support.clients import Client
from tests.support.devices import add_device, count_presses, fetch_device

CONNECTION_ERROR = OperationalError("SELECT", None, ConnectionRefusedError())


@contextmanager
def simulate_outage(error=CONNECTION_ERROR):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(service._commit_message.retry, "stop", stop_after_attempt(1))
        patch.setattr(gateway_keys, "lock_selected_group", Mock(side_effect=error))
        yield


@pytest.fixture(autouse=True)
def isolate_backlog(monkeypatch):
    monkeypatch.setattr(backlog, "_backlog", {})


def test_gateway_is_told_that_the_press_is_not_stored(gateway, button):
    with simulate_outage():
        response = gateway.press(button)

    assert response.status_code == 503


def test_press_alarms_with_its_own_time_after_the_outage(advance_time, gateway, button, database):
    with simulate_outage():
        gateway.press(button)
        advance_time(minutes=10)

    advance_time(minutes=10)

    emergency = database.fetch_one(NurseCall)
    assert emergency.received_at - emergency.pressed_at == timedelta(minutes=20)


def test_press_that_timed_out_on_the_pool_is_replayed(advance_time, gateway, button, database):
    with simulate_outage(PoolTimeoutError()), pytest.raises(PoolTimeoutError):
        gateway.press(button)

    advance_time(seconds=1)

    assert count_presses(database) == 1


def test_backlog_of_a_device_is_limited(advance_time, gateway, button, database):
    with simulate_outage():
        for _ in range(backlog.MAX_PRESSES_PER_DEVICE + 1):
            gateway.press(button)

    advance_time(seconds=1)

    assert count_presses(database) == backlog.MAX_PRESSES_PER_DEVICE


def test_retries_of_a_stored_press_do_not_displace_a_new_one(
    advance_time, gateway, button, database
):
    gateway.press(button, eventId="1")
    with simulate_outage():
        for _ in range(backlog.MAX_PRESSES_PER_DEVICE):
            gateway.press(button, eventId="1")
        gateway.press(button, eventId="2")

    advance_time(seconds=1)

    assert count_presses(database) == 2


def test_press_that_the_gateway_resent_is_not_doubled(advance_time, gateway, button, database):
    with simulate_outage():
        gateway.press(button, eventId="1")
    gateway.press(button, eventId="1")

    advance_time(seconds=1)

    assert count_presses(database) == 1


def test_heartbeat_is_not_replayed(advance_time, gateway, button, admin):
    with simulate_outage():
        gateway.send_event(button, event="heartbeat")

    advance_time(seconds=1)

    assert fetch_device(admin, button)["lastSeenAt"] is None


def test_press_with_a_revoked_key_is_dropped(advance_time, gateway, button, admin, database):
    gateway.send_event(button, event="heartbeat")
    admin.delete(f"/gateway-keys/{gateway.key_id}")
    with simulate_outage():
        gateway.press(button)

    advance_time(seconds=1)

    assert count_presses(database) == 0


def test_backlog_of_a_group_is_limited(
    advance_time, gateway, button, admin, patient, database, monkeypatch
):
    monkeypatch.setattr(backlog, "MAX_DEVICES_PER_GROUP", 1)
    other_button = add_device(admin, patient)
    with simulate_outage():
        gateway.press(button)
        gateway.press(other_button)

    advance_time(seconds=1)

    assert count_presses(database) == 1


def test_invalid_key_does_not_displace_a_known_one(
    advance_time, app, gateway, button, database, monkeypatch
):
    monkeypatch.setattr(backlog, "MAX_DEVICES_PER_GROUP", 1)
    gateway.send_event(button, event="heartbeat")
    with simulate_outage():
        Client(app, "kbg_invalid").post("/ingest/events", {"deviceId": "1", "event": "press"})
        gateway.press(button)

    advance_time(seconds=1)

    assert count_presses(database) == 1
