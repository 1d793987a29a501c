import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from kinbell.extensions import db
from kinbell.pools import PRESS_POOL_SIZE, SOCKET_POOL_SIZE, use_press_pool, use_socket_pool
from tests.support.calls import connect_device
from tests.support.devices import Gateway
from tests.support.live_server import wait_until
from tests.support.nurse_calls import Button, fetch_nurse_call

# Shorter than the pool's timeout, after which the blocked operations would fail.
PRESS_TIMEOUT_SECONDS = 20
THREAD_START_DELAY_SECONDS = 0.5


def query_pool(database, use_pool, sql):
    with database.begin_transaction() as session:
        use_pool()
        return session.scalars(text(sql)).all()


def terminate_idle_socket_pool_connection(database):
    [pid] = query_pool(database, use_socket_pool, "SELECT pg_backend_pid()")
    with database.begin_transaction() as session:
        session.execute(text("SELECT pg_terminate_backend(:pid, 30000)"), {"pid": pid})


def press_while_group_is_locked(button, database, group, operations):
    """Press `button` while each of `operations` waits for the lock of `group`."""
    with ThreadPoolExecutor(len(operations) + 1) as executor:
        with database.lock_group(group):
            futures = [executor.submit(operation) for operation in operations]
            time.sleep(THREAD_START_DELAY_SECONDS)
            executor.submit(button.press).result(PRESS_TIMEOUT_SECONDS)
        for future in futures:
            future.result()


@pytest.fixture
def button(admin, patient):
    return Button(admin, patient)


@pytest.fixture
def other_button(other_group):
    return Button(other_group.admin, other_group.add_patient())


def test_press_does_not_wait_for_the_default_pool(app, button, admin):
    with app.app_context(), ExitStack() as connections:
        for _ in range(db.engine.pool.size()):
            connections.enter_context(db.engine.connect())
        button.press()

    assert fetch_nurse_call(admin)["pressCount"] == 1


def test_press_does_not_wait_for_the_gateways_of_a_locked_group(
    group, button, other_group, other_button, database
):
    gateways = [Gateway(group.admin) for _ in range(PRESS_POOL_SIZE)]
    for gateway in gateways:
        gateway.send_event(button.device, event="heartbeat")
    presses = [partial(gateway.press, button.device) for gateway in gateways]

    press_while_group_is_locked(other_button, database, group, presses)

    assert fetch_nurse_call(other_group.admin)["pressCount"] == 1
    assert fetch_nurse_call(group.admin)["pressCount"] == len(presses)


def test_press_does_not_wait_for_the_bluetooth_presses_of_a_locked_group(
    group, patient, other_group, other_button, database
):
    body = {"pressId": str(uuid4()), "label": "Pendant"}
    resent_presses = [partial(patient.post, "/bluetooth-button/presses", body)] * PRESS_POOL_SIZE

    press_while_group_is_locked(other_button, database, group, resent_presses)

    assert fetch_nurse_call(other_group.admin)["pressCount"] == 1


def test_press_does_not_wait_for_the_socket_commands_of_a_locked_group(
    group, other_group, other_button, database
):
    sockets = [group.admin.connect_socket() for _ in range(SOCKET_POOL_SIZE)]
    payload = {"callId": str(uuid4())}
    commands = [partial(socket.send_command, "call:end", payload) for socket in sockets]

    press_while_group_is_locked(other_button, database, group, commands)

    assert fetch_nurse_call(other_group.admin)["pressCount"] == 1


def test_only_one_call_command_of_a_group_waits_in_postgresql(group, database):
    caller = connect_device(group.admin)
    callees = [connect_device(group.add_patient()) for _ in range(2)]
    call = caller.invite(*callees)

    with ThreadPoolExecutor() as executor, database.lock_group(group):
        for callee in callees:
            executor.submit(callee.answer, call)
        wait_until(database.count_lock_waiters)
        time.sleep(THREAD_START_DELAY_SECONDS)
        waiter_count = database.count_lock_waiters()

    assert waiter_count == 1


def test_statements_of_a_press_stay_prepared_after_other_rollbacks(
    button, other_button, admin, database
):
    # psycopg prepares a statement on its second execution.
    button.press()
    other_button.press()

    admin.get("/nurse-calls/recent")
    admin.connect_socket().send_command("call:answer", {"callId": str(uuid4())})

    statements = query_pool(
        database, use_press_pool, "SELECT statement FROM pg_prepared_statements"
    )
    assert any("INSERT INTO nurse_calls" in statement for statement in statements)


def test_statements_stay_prepared_after_a_losing_answer(admin, staff, patient, database):
    winner, loser = connect_device(admin), connect_device(staff)
    call = connect_device(patient).invite()
    winner.answer(call)

    loser.get_error_code("call:answer", call)

    statements = query_pool(
        database, use_socket_pool, "SELECT statement FROM pg_prepared_statements"
    )
    assert any("FROM calls" in statement for statement in statements)


def test_answer_replaces_a_terminated_connection(admin, patient, database):
    callee = connect_device(patient)
    call = connect_device(admin).invite(callee)
    terminate_idle_socket_pool_connection(database)

    assert callee.answer(call)["state"] == "active"
