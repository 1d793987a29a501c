from functools import partial
from unittest.mock import Mock
from uuid import UUID, uuid4

from gevent import sleep

from kinbell.connections.queue import WORKER_COUNT, Priority, row_updates, submit_row_update
from kinbell.groups.models import Group
from tests.support.live_server import run_live_server

GROUP_ID = uuid4()


def run_updates(priorities):
    """Submit one update for each of `priorities`, and return their indexes in execution order."""
    indexes = []
    for index, priority in enumerate(priorities):
        submit_row_update(priority, GROUP_ID, partial(indexes.append, index))
    row_updates.join()
    return indexes


def test_staff_connects_run_before_patient_connects_and_disconnects():
    priorities = [Priority.DISCONNECT, Priority.PATIENT_CONNECT, Priority.STAFF_CONNECT]

    assert run_updates(priorities) == [2, 1, 0]


def test_updates_of_one_priority_run_in_arrival_order():
    assert run_updates([Priority.DISCONNECT] * 4) == [0, 1, 2, 3]


def test_postponed_updates_run_by_priority_and_then_in_arrival_order():
    submit_row_update(Priority.STAFF_CONNECT, GROUP_ID, partial(sleep, 0.01))
    priorities = [Priority.DISCONNECT, Priority.STAFF_CONNECT] * 2

    assert run_updates(priorities) == [1, 3, 0, 2]


def test_failing_updates_do_not_stop_the_workers():
    for _ in range(WORKER_COUNT):
        submit_row_update(Priority.STAFF_CONNECT, GROUP_ID, Mock(side_effect=RuntimeError))

    assert run_updates([Priority.DISCONNECT]) == [0]


def test_locked_group_does_not_delay_another_groups_connect(
    environment, database, group, other_group
):
    with run_live_server(environment) as server, database.begin_transaction() as session:
        session.get(Group, UUID(group.id), with_for_update=True)
        for _ in range(WORKER_COUNT):
            server.connect_socket(group.admin)

        socket = server.connect_socket(other_group.admin)

        assert socket.wait_for_event("call:state")["calls"] == []
