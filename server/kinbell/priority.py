"""Priority for presses and their rings in the first moments after a database outage.

Everything that waited resumes at once, on new connections. A press that shared the CPU with the
answers to earlier presses would be stored after its gateway's timeout.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event

from kinbell.realtime.bus import listener_connected

MAX_WAIT_SECONDS = 1

_urgent_task_count = 0
_urgent_work_finished = Event()


@contextmanager
def prioritize_work() -> Iterator[None]:
    """Make `wait_for_urgent_work` wait for the block."""
    global _urgent_task_count
    _urgent_task_count += 1
    _urgent_work_finished.clear()
    try:
        yield
    finally:
        _urgent_task_count -= 1
        if _urgent_task_count == 0:
            _urgent_work_finished.set()


def wait_for_urgent_work() -> None:
    """Call before a transaction. Does not wait while the database is still down."""
    if _urgent_task_count and listener_connected.is_set():
        _urgent_work_finished.wait(MAX_WAIT_SECONDS)
