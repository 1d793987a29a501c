"""What waits for the presses that a database outage has delayed."""

from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from threading import Event
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from kinbell import priority
from kinbell.devices import gateway_keys
from tests.support.calls import connect_device
from tests.support.devices import Gateway, add_device
from tests.support.live_server import TIMEOUT_SECONDS, wait_until

CONNECTION_ERROR = OperationalError("SELECT", None, ConnectionRefusedError())


@pytest.fixture(autouse=True)
def listener_connected(monkeypatch):
    event = Event()
    event.set()
    monkeypatch.setattr(priority, "listener_connected", event)
    monkeypatch.setattr(priority, "MAX_WAIT_SECONDS", 2 * TIMEOUT_SECONDS)
    return event


@pytest.fixture
def answer_during_retries(admin, patient):
    gateway, button = Gateway(admin), add_device(admin, patient)
    callee = connect_device(admin)
    call = connect_device(patient).invite()

    @contextmanager
    def answer_during_retries(event):
        """Yield the future of an answer, while the gateway's `event` fails and is retried."""
        lock_group = Mock(side_effect=CONNECTION_ERROR)
        with ThreadPoolExecutor() as executor, pytest.MonkeyPatch.context() as patch:
            patch.setattr(gateway_keys, "lock_selected_group", lock_group)
            executor.submit(gateway.send_event, button, event=event)
            wait_until(lambda: lock_group.call_count > 1)
            yield executor.submit(callee.answer, call)

    return answer_during_retries


def test_command_waits_for_a_retried_press(answer_during_retries):
    with answer_during_retries("press") as answer:
        wait([answer], timeout=0.5)

        assert not answer.done()
    assert answer.result()["state"] == "active"


def test_command_does_not_wait_for_a_retried_heartbeat(answer_during_retries):
    with answer_during_retries("heartbeat") as answer:
        assert answer.result(TIMEOUT_SECONDS)["state"] == "active"


def test_command_does_not_wait_while_the_database_is_down(
    answer_during_retries, listener_connected
):
    listener_connected.clear()

    with answer_during_retries("press") as answer:
        assert answer.result(TIMEOUT_SECONDS)["state"] == "active"


def test_wait_for_a_press_that_keeps_failing_is_limited(answer_during_retries, monkeypatch):
    monkeypatch.setattr(priority, "MAX_WAIT_SECONDS", 0.1)

    with answer_during_retries("press") as answer:
        assert answer.result(TIMEOUT_SECONDS)["state"] == "active"
