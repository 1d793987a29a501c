"""The queue for the database work of connects and disconnects.

Thousands of sockets reconnect after an outage. Doing a few at a time leaves the connection pool,
the group lock and the CPU available to an emergency press.
"""

from collections.abc import Callable
from enum import IntEnum
from itertools import count

from flask import Flask
from gevent.event import Event
from gevent.queue import PriorityQueue

from kinbell.extensions import socketio
from kinbell.logs import log_failure
from kinbell.pools import use_socket_pool

WORKER_COUNT = 2


class Priority(IntEnum):
    """Staff are first, because they learn of open emergencies on registration."""

    STAFF_CONNECT = 0
    PATIENT_CONNECT = 1
    DISCONNECT = 2


row_updates = PriorityQueue()
_sequence_numbers = count()


def submit_row_update(priority: Priority, update_row: Callable[[], None]) -> Event:
    """Return an event that is set once `update_row` has run."""
    completion = Event()
    row_updates.put((priority, next(_sequence_numbers), update_row, completion))
    return completion


def start_row_update_workers(app: Flask) -> None:
    for _ in range(WORKER_COUNT):
        socketio.start_background_task(_run_updates, app)


def _run_updates(app: Flask) -> None:
    for _priority, _sequence_number, update_row, completion in row_updates:
        # The heartbeat retries a failed update.
        with log_failure("update a socket row"), app.app_context():
            use_socket_pool()
            update_row()
        completion.set()
        row_updates.task_done()
