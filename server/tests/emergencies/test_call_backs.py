"""A press while the responder to an acknowledged emergency calls the patient."""

import pytest

from kinbell.nurse_calls.models import NurseCall, NurseCallState
from tests.support.calls import connect_media, establish_call
from tests.support.failures import hide_table, refuse_writes
from tests.support.nurse_calls import (
    acknowledge_nurse_call,
    close_nurse_call,
    fetch_nurse_call,
    get_escalation,
    receive_nurse_call,
)


@pytest.fixture
def acknowledged_emergency(advance_time, ringing_call, tv, admin):
    tv.end(ringing_call)
    return acknowledge_nurse_call(admin, fetch_nurse_call(admin)).json


@pytest.fixture
def call_back(acknowledged_emergency, button, tv, phone):
    """The responder's call, which a press has answered. Its media has not connected."""
    call = phone.invite(tv)
    button.press()
    return call


def list_open_emergencies(database):
    return database.fetch_all(NurseCall, state=NurseCallState.OPEN)


def test_presses_answer_a_call_back_and_alert_no_one(
    acknowledged_emergency, button, tv, phone, admin
):
    call = phone.invite(tv)

    button.press()
    button.press()

    emergency = fetch_nurse_call(admin)
    assert phone.receive_latest(call)["state"] == "active"
    assert (emergency["state"], emergency["pressCount"]) == ("acknowledged", 3)


def test_call_from_another_staff_member_is_no_call_back(
    acknowledged_emergency, button, tv, phone, other_phone
):
    other_phone.invite(tv)

    button.press()

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "patientInCall")


def test_call_long_after_the_acknowledgement_is_no_call_back(
    acknowledged_emergency, advance_time, button, tv, phone, other_phone
):
    advance_time(minutes=31)
    phone.invite(tv)

    button.press()

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "patientInCall")


def test_call_after_the_emergency_is_closed_is_no_call_back(
    acknowledged_emergency, button, tv, phone, other_phone, admin
):
    close_nurse_call(admin, acknowledged_emergency)
    phone.invite(tv)

    button.press()

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "patientInCall")


def test_press_in_a_connected_call_back_alerts_all_staff(
    acknowledged_emergency, button, tv, phone, other_phone
):
    establish_call(phone, tv)

    button.press()

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "patientInCall")


def test_call_back_whose_media_fails_alerts_all_staff(call_back, advance_time, phone, other_phone):
    advance_time(seconds=20)

    emergency = receive_nurse_call(other_phone.socket)
    assert get_escalation(emergency) == ("open", True, "mediaFailed")
    assert set(emergency["recipients"]) == {phone.member_id, other_phone.member_id}


def test_responder_hanging_up_before_media_connects_alerts_staff(call_back, phone, other_phone):
    phone.end(call_back)

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "mediaFailed")


def test_patient_hanging_up_before_media_connects_alerts_staff(call_back, tv, other_phone):
    tv.end(call_back)

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "patientHungUp")


def test_call_back_that_continues_without_the_patient_alerts_staff(
    call_back, tv, phone, other_phone
):
    phone.add_party(call_back, other_phone)
    other_phone.answer(call_back)

    tv.end(call_back)

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "mediaFailed")


def test_failed_call_back_keeps_the_first_response(acknowledged_emergency, call_back, phone, admin):
    phone.end(call_back)

    emergency = admin.get(f"/nurse-calls/{acknowledged_emergency['id']}").json
    assert (emergency["state"], emergency["ackBy"]) == ("acknowledged", phone.member_id)


def test_connected_call_back_alerts_no_one_when_it_ends(call_back, tv, phone, database):
    connect_media(call_back, phone, tv)

    phone.end(call_back)

    assert list_open_emergencies(database) == []


def test_failed_call_back_without_a_press_alerts_no_one(
    acknowledged_emergency, tv, phone, database
):
    call = phone.invite(tv)
    tv.answer(call)

    phone.end(call)

    assert list_open_emergencies(database) == []


def test_failed_call_back_alerts_staff_after_its_emergency_is_closed(
    acknowledged_emergency, call_back, phone, other_phone, admin
):
    close_nurse_call(admin, acknowledged_emergency)

    phone.end(call_back)

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "mediaFailed")


def test_press_that_ends_a_held_call_back_rings_all_staff(
    call_back, button, phone, other_phone, database
):
    phone.hold(call_back)

    button.press()

    [emergency] = list_open_emergencies(database)
    assert other_phone.socket.receive_events("call:invite")[-1]["nurseCallId"] == str(emergency.id)


def test_removing_the_patient_during_a_call_back_leaves_no_open_emergency(
    call_back, admin, patient, database
):
    response = admin.delete(f"/members/{patient.member_id}")

    assert response.status_code == 204
    assert list_open_emergencies(database) == []


def test_press_that_cannot_answer_the_call_back_alerts_staff(
    acknowledged_emergency, button, tv, phone, other_phone, database
):
    phone.invite(tv)

    with refuse_writes(database, "calls"):
        button.press()

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "callFailed")


def test_press_after_an_acknowledgement_alerts_staff_if_calls_cannot_be_read(
    acknowledged_emergency, button, other_phone, database
):
    with hide_table(database, "calls"):
        button.press()

    assert get_escalation(receive_nurse_call(other_phone.socket)) == ("open", True, "callFailed")
