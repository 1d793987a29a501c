import gevent
import pytest
from gevent.lock import Semaphore

from kinbell.connections import events


@pytest.fixture
def queue_release(monkeypatch):
    """Block the queue of disconnects until the returned greenlet has run."""
    semaphore = Semaphore(0)
    monkeypatch.setattr(events, "_unregistration_semaphore", semaphore)
    return gevent.Greenlet(semaphore.release)


def test_disconnect_by_the_client_waits_for_the_queue(staff, queue_release):
    socket = staff.connect_socket()
    queue_release.start_later(0.1)

    socket.disconnect()

    assert queue_release.successful()


def test_disconnect_by_the_server_does_not_wait_for_the_queue(staff, queue_release):
    socket = staff.connect_socket()

    with gevent.Timeout(30):
        staff.post("/auth/logout")
        is_connected = socket.is_connected()
    queue_release.start()
    queue_release.join()

    assert not is_connected
