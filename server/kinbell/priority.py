"""Priority for presses and their rings in the first moments after a database outage.

Everything that waited resumes at once, on new connections. A press that shared the CPU with the
answers to earlier presses would be stored after its gateway's timeout.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event

from kinbell.realtime.bus import RECONNECT_TOPIC, subscribe

# Limited, because urgent work can wait for one group's lock.
PERIOD_SECONDS = 5

_period_end_time = 0.0
_urgent_task_count = 0
_urgent_work_finished = Event()


@subscribe(RECONNECT_TOPIC)
def start_priority_period(_message: None) -> None:
    global _period_end_time
    _period_end_time = time.monotonic() + PERIOD_SECONDS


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
    """Call before a transaction. Waits only within `PERIOD_SECONDS` of the database's return."""
    remaining_seconds = _period_end_time - time.monotonic()
    if _urgent_task_count and remaining_seconds > 0:
        _urgent_work_finished.wait(remaining_seconds)
