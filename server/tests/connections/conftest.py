import pytest

from kinbell.connections.service import local_sockets


@pytest.fixture(autouse=True)
def discard_sockets_of_earlier_tests():
    local_sockets.clear()
