import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError, OperationalError

from kinbell.extensions import db
from kinbell.groups import queries
from kinbell.ingest import processing
from tests.support.devices import count_presses, format_time_ago
from tests.support.live_server import TIMEOUT_SECONDS


def test_press_survives_a_terminated_connection(gateway, button, database, monkeypatch):
    def terminate_connection(*_arguments):
        monkeypatch.setattr(processing, "consume_test_press", consume_test_press)
        db.session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    consume_test_press = processing.consume_test_press
    monkeypatch.setattr(processing, "consume_test_press", terminate_connection)

    assert gateway.send_event(button, event="press").json["outcome"] == "press"
    assert count_presses(database) == 1


def test_press_passes_a_frozen_holder_of_the_group_lock(app, group, gateway, button, monkeypatch):
    monkeypatch.setattr(queries, "LOCK_IDLE_TIMEOUT", "500ms")

    with ThreadPoolExecutor() as executor, app.app_context():
        queries.lock_group(UUID(group.id))
        response = executor.submit(gateway.press, button).result(TIMEOUT_SECONDS)
        with pytest.raises(DBAPIError):
            db.session.commit()

    assert response.json["outcome"] == "press"


def test_press_survives_a_pause_of_its_own_process(gateway, button, database, monkeypatch):
    def pause_once(*_arguments):
        monkeypatch.setattr(processing, "consume_test_press", consume_test_press)
        time.sleep(1)

    consume_test_press = processing.consume_test_press
    monkeypatch.setattr(processing, "consume_test_press", pause_once)
    monkeypatch.setattr(queries, "LOCK_IDLE_TIMEOUT", "500ms")

    assert gateway.press(button).json["outcome"] == "press"
    assert count_presses(database) == 1


def test_press_survives_a_failure_to_store_its_readings(gateway, button, database, monkeypatch):
    monkeypatch.setattr(processing, "record_readings", Mock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        gateway.press(button, readings=[{"kind": "pulse", "value": 70}])

    assert count_presses(database) == 1


def test_lost_commit_reply_does_not_double_the_press(
    gateway, button, database, monkeypatch, advance_time
):
    def commit_and_lose_reply():
        monkeypatch.setattr(db.session, "commit", commit)
        commit()
        advance_time(seconds=4)
        raise OperationalError("COMMIT", None, ConnectionResetError())

    commit = db.session.commit
    monkeypatch.setattr(db.session, "commit", commit_and_lose_reply)

    assert gateway.send_event(button, event="press").status_code == 200
    assert count_presses(database) == 1


def test_statement_count_is_independent_of_the_reading_count(gateway, button, database):
    def count_statements(ages):
        readings = [
            {"kind": "pulse", "value": 70, "at": format_time_ago(minutes=age)} for age in ages
        ]
        with database.record_statements() as statements:
            gateway.send_event(button, readings=readings)
        return len(statements)

    count_statements([200])

    assert count_statements([150]) == count_statements(range(100))
