"""Connected devices: Maria (an admin), Ken and Dana are staff; Haru and Yuki are patients."""

import pytest

from tests.support.calls import connect_device, get_member_row


@pytest.fixture
def maria(admin):
    return connect_device(admin)


@pytest.fixture
def ken(staff):
    return connect_device(staff)


@pytest.fixture
def dana(group):
    return connect_device(group.add_staff("Dana Kim"))


@pytest.fixture
def haru(patient):
    return connect_device(patient)


@pytest.fixture
def yuki(group):
    return connect_device(group.add_patient("Yuki Mori"))


@pytest.fixture
def add_device(group):
    """Return a function that signs a member in on one more device, and connects it."""
    return lambda device, **options: connect_device(group.add_session(device.member_id, **options))


@pytest.fixture
def get_statuses(database):
    return lambda *devices: [get_member_row(database, device).status for device in devices]
