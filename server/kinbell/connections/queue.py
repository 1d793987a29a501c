"""The queue for the database work of connects and disconnects.

Thousands of sockets reconnect after an outage. Doing a few at a time leaves the connection pool,
the group lock and the CPU available to an emergency press. A group occupies at most one worker, so
that a wait for its lock does not delay other groups.
"""

from collections.abc import Callable
from enum import IntEnum
from heapq import heappop, heappush
from itertools import count
from typing import NamedTuple
from uuid import UUID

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


class RowUpdate(NamedTuple):
    """Sorts by `priority`, then by the unique `sequence_number`."""

    priority: Priority
    sequence_number: int
    group_id: UUID
    update_row: Callable[[], None]
    completion: Event


row_updates = PriorityQueue()
_sequence_numbers = count()
_running_group_ids: set[UUID] = set()
# For each group, a heap of the updates that were dequeued while another of its updates ran.
_postponed_updates: dict[UUID, list[RowUpdate]] = {}


def submit_row_update(priority: Priority, group_id: UUID, update_row: Callable[[], None]) -> Event:
    """Return an event that is set once `update_row` has run."""
    completion = Event()
    row_updates.put(RowUpdate(priority, next(_sequence_numbers), group_id, update_row, completion))
    return completion


def start_row_update_workers(app: Flask) -> None:
    for _ in range(WORKER_COUNT):
        socketio.start_background_task(_run_updates, app)


def _run_updates(app: Flask) -> None:
    for update in row_updates:
        if update.group_id in _running_group_ids:
            heappush(_postponed_updates.setdefault(update.group_id, []), update)
        else:
            _run_update(app, update)
            _requeue_postponed_update(update.group_id)
        row_updates.task_done()


def _run_update(app: Flask, update: RowUpdate) -> None:
    _running_group_ids.add(update.group_id)
    # The heartbeat retries a failed update.
    with log_failure("update a socket row"), app.app_context():
        use_socket_pool()
        update.update_row()
    _running_group_ids.remove(update.group_id)
    update.completion.set()


def _requeue_postponed_update(group_id: UUID) -> None:
    """Requeue the group's first postponed update, whose completion requeues the next."""
    if updates := _postponed_updates.get(group_id):
        row_updates.put(heappop(updates))
    else:
        _postponed_updates.pop(group_id, None)
