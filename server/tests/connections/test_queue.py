from functools import partial
from unittest.mock import Mock

from kinbell.connections.queue import WORKER_COUNT, Priority, row_updates, submit_row_update


def run_updates(priorities):
    """Submit one update for each of `priorities`, and return their indexes in execution order."""
    indexes = []
    for index, priority in enumerate(priorities):
        submit_row_update(priority, partial(indexes.append, index))
    row_updates.join()
    return indexes


def test_staff_connects_run_before_patient_connects_and_disconnects():
    priorities = [Priority.DISCONNECT, Priority.PATIENT_CONNECT, Priority.STAFF_CONNECT]

    assert run_updates(priorities) == [2, 1, 0]


def test_updates_of_one_priority_run_in_arrival_order():
    assert run_updates([Priority.DISCONNECT] * 4) == [0, 1, 2, 3]


def test_failing_updates_do_not_stop_the_workers():
    for _ in range(WORKER_COUNT):
        submit_row_update(Priority.STAFF_CONNECT, Mock(side_effect=RuntimeError))

    assert run_updates([Priority.DISCONNECT]) == [0]
