"""A press whose call cannot be stored, or whose transaction is interrupted."""

from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import text

from kinbell import deferral
from kinbell.calls.models import Call
from kinbell.calls.signals import call_changed
from kinbell.extensions import db
from tests.support.calls import connect_device, get_member_row
from tests.support.failures import hide_table, refuse_writes
from tests.support.nurse_calls import fetch_nurse_call, get_escalation, receive_nurse_call


def raise_python_error(_call):
    raise RuntimeError("Simulated failure.")


def raise_database_error(_call):
    db.session.execute(text("SELECT 1 / 0"))


@pytest.fixture
def call_without_statuses(button, tv, phone, monkeypatch):
    """A ringing emergency whose deferred writes never ran."""
    monkeypatch.setattr(deferral, "spawn_later", Mock())
    button.press()
    [call] = phone.socket.receive_events("call:invite")
    return call


@pytest.mark.parametrize("failing_receiver", [raise_python_error, raise_database_error])
def test_press_escalates_if_starting_the_call_raises(
    failing_receiver, button, tv, phone, admin, database
):
    with call_changed.connected_to(failing_receiver):
        button.press()

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "callFailed")
    assert receive_nurse_call(phone.socket)["isEscalated"]
    assert phone.receive_calls() == database.fetch_all(Call) == []


@pytest.mark.parametrize("table_name", ["calls", "call_participants", "push_outbox"])
def test_press_escalates_if_a_row_of_its_call_is_refused(
    table_name, button, tv, phone, admin, database
):
    with refuse_writes(database, table_name):
        button.press()

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "callFailed")


def test_press_escalates_if_calls_cannot_be_read(button, tv, phone, admin, database):
    with hide_table(database, "calls"):
        button.press()

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "callFailed")


def test_repeated_press_is_counted_once_if_its_call_fails(button, tv, phone, admin, database):
    with refuse_writes(database, "calls"):
        button.press()
        button.press()

    assert fetch_nurse_call(admin)["pressCount"] == 2


def test_copy_of_a_gateway_press_is_ignored_if_its_call_fails(button, tv, phone, admin, database):
    with refuse_writes(database, "calls"):
        button.gateway.press(button.device, eventId="1")
        button.gateway.press(button.device, eventId="1")

    assert fetch_nurse_call(admin)["pressCount"] == 1


def test_copy_of_a_bluetooth_press_is_ignored_if_its_call_fails(
    tv, phone, patient, admin, database
):
    press = {"pressId": str(uuid4()), "label": "Pendant"}

    with refuse_writes(database, "calls"):
        patient.post("/bluetooth-button/presses", press)
        patient.post("/bluetooth-button/presses", press)

    assert fetch_nurse_call(admin)["pressCount"] == 1


def test_press_of_an_unlisted_bluetooth_button_escalates_if_its_call_fails(
    tv, phone, patient, admin, database
):
    with refuse_writes(database, "calls"):
        patient.post("/bluetooth-button/presses", {"pressId": str(uuid4()), "label": "Pendant"})

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "callFailed")


def test_patient_comes_online_if_resuming_the_call_fails(button, phone, patient, database):
    button.press()

    with refuse_writes(database, "calls"):
        connect_device(patient)

    assert get_member_row(database, patient).presence == "online"


def test_press_rings_once_if_the_database_connection_drops_midway(button, tv, phone, admin):
    pending_statements = ["SELECT pg_terminate_backend(pg_backend_pid())"]

    def drop_own_connection_once(_call):
        if pending_statements:
            db.session.execute(text(pending_statements.pop()))

    with call_changed.connected_to(drop_own_connection_once):
        button.press()

    [call] = phone.socket.receive_events("call:invite")
    assert call["nurseCallId"] == fetch_nurse_call(admin)["id"]


def test_ring_does_not_depend_on_storing_statuses(call_without_statuses, phone):
    assert phone.answer(call_without_statuses)["state"] == "active"


def test_ring_timeout_sets_the_statuses_that_a_press_did_not(
    call_without_statuses, admin, patient, database, advance_time
):
    advance_time(seconds=30)

    statuses = [get_member_row(database, member).status for member in (admin, patient)]
    assert statuses == ["missed", "missed"]
