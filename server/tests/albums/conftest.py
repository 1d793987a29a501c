import pytest

from tests.support.calls import connect_device, establish_call


@pytest.fixture
def phone(staff):
    return connect_device(staff)


@pytest.fixture
def tv(patient):
    return connect_device(patient)


@pytest.fixture
def call(phone, tv):
    return establish_call(phone, tv)
