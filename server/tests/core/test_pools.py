from contextlib import ExitStack

import pytest
from sqlalchemy import text

from kinbell.extensions import db
from kinbell.pools import use_realtime_pool
from tests.support.calls import connect_device
from tests.support.nurse_calls import Button, fetch_nurse_call


def query_realtime_pool(database, sql):
    with database.begin_transaction() as session:
        use_realtime_pool()
        return session.scalars(text(sql)).all()


def terminate_idle_realtime_connection(database):
    [pid] = query_realtime_pool(database, "SELECT pg_backend_pid()")
    with database.begin_transaction() as session:
        session.execute(text("SELECT pg_terminate_backend(:pid, 30000)"), {"pid": pid})


@pytest.fixture
def button(admin, patient):
    return Button(admin, patient)


def test_press_does_not_wait_for_the_default_pool(app, button, admin):
    with app.app_context(), ExitStack() as connections:
        for _ in range(db.engine.pool.size()):
            connections.enter_context(db.engine.connect())
        button.press()

    assert fetch_nurse_call(admin)["pressCount"] == 1


def test_statements_of_a_press_stay_prepared_after_a_read_only_request(button, admin, database):
    button.press()

    admin.get("/nurse-calls/recent")

    statements = query_realtime_pool(database, "SELECT statement FROM pg_prepared_statements")
    assert any(statement.startswith("INSERT INTO nurse_calls") for statement in statements)


def test_answer_replaces_a_terminated_connection(admin, patient, database):
    callee = connect_device(patient)
    call = connect_device(admin).invite(callee)
    terminate_idle_realtime_connection(database)

    assert callee.answer(call)["state"] == "active"
