from datetime import datetime

import pytest

from tests.support.calls import connect_device


@pytest.fixture
def move_to(time_machine):
    """Return a function that freezes the clock at an ISO 8601 timestamp."""
    return lambda timestamp: time_machine.move_to(
        datetime.fromisoformat(timestamp).timestamp(), tick=False
    )


@pytest.fixture
def caller(admin):
    return connect_device(admin)


@pytest.fixture
def callee(patient):
    return connect_device(patient)


@pytest.fixture
def add_missed_call(caller, callee, move_to):
    """Return a function that logs a call from `admin` to `patient` and returns its id."""

    def add_missed_call(timestamp="2026-06-01T12:00Z"):
        move_to(timestamp)
        return caller.end(caller.invite(callee))["id"]

    return add_missed_call
