import pytest

from tests.support.calls import connect_device
from tests.support.nurse_calls import Button


@pytest.fixture
def button(admin, patient):
    return Button(admin, patient)


@pytest.fixture
def tv(patient):
    return connect_device(patient)


@pytest.fixture
def phone(admin):
    return connect_device(admin)


@pytest.fixture
def other_phone(staff):
    return connect_device(staff)


@pytest.fixture
def ringing_call(button, tv, phone, other_phone):
    button.press()
    [call] = phone.socket.receive_events("call:invite")
    return call
