"""What waits for the presses that a database outage has delayed."""

from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from kinbell import deferral, priority
from kinbell.devices import gateway_keys
from tests.support.calls import connect_device
from tests.support.live_server import wait_until
from tests.support.nurse_calls import Button

CONNECTION_ERROR = OperationalError("SELECT", None, ConnectionRefusedError())
# Shorter than the retries of a press, whose end would release every waiter.
TIMEOUT_SECONDS = 15


def has_finished_soon(future):
    return bool(wait([future], timeout=0.5).done)


@pytest.fixture(autouse=True)
def restore_priority_period(monkeypatch):
    monkeypatch.setattr(priority, "_period_end_time", 0)


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as executor:
        yield executor


@pytest.fixture
def delay_press(admin, patient, executor, monkeypatch):
    button = Button(admin, patient)
    # Tests run a press's deferred writes inside the press, where they would wait for it.
    monkeypatch.setattr(deferral, "wait_for_urgent_work", Mock())

    @contextmanager
    def delay_press(period_seconds=2 * TIMEOUT_SECONDS):
        """Keep a press retrying during the block, which starts the priority period."""
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(gateway_keys, "lock_selected_group", Mock(side_effect=CONNECTION_ERROR))
            patch.setattr(priority, "PERIOD_SECONDS", period_seconds)
            executor.submit(button.press)
            wait_until(lambda: gateway_keys.lock_selected_group.called)
            priority.start_priority_period(None)
            yield

    return delay_press


def test_command_waits_for_a_delayed_press(delay_press, admin, staff, executor):
    caller, callee = connect_device(admin), connect_device(staff)

    with delay_press():
        invite = executor.submit(caller.invite, callee)
        assert not has_finished_soon(invite)

    assert invite.result(TIMEOUT_SECONDS)["state"] == "ringing"


def test_request_waits_for_a_delayed_press(delay_press, admin, executor):
    with delay_press():
        response = executor.submit(admin.get, "/members")
        assert not has_finished_soon(response)

    assert response.result(TIMEOUT_SECONDS).status_code == 200


@pytest.mark.parametrize("path", ["/health/live", "/push/stream"])
def test_urgent_request_does_not_wait(delay_press, anonymous, executor, path):
    with delay_press():
        response = executor.submit(anonymous.get, path)

        assert wait([response], TIMEOUT_SECONDS).done


def test_wait_ends_with_the_priority_period(delay_press, admin, executor):
    with delay_press(period_seconds=1):
        response = executor.submit(admin.get, "/members")

        assert response.result(TIMEOUT_SECONDS).status_code == 200
