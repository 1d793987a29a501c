"""A press while the patient is in no other call."""

from unittest.mock import ANY

from kinbell.calls.models import Call
from tests.support.calls import connect_device, get_member_row, get_participant
from tests.support.devices import fetch_sensor
from tests.support.nurse_calls import (
    Button,
    acknowledge_nurse_call,
    close_nurse_call,
    fetch_nurse_call,
    get_escalation,
    list_nurse_calls,
    receive_nurse_call,
)
from tests.support.push import list_pushes, register_push


def test_press_rings_every_online_staff_device(ringing_call, other_phone):
    [call] = other_phone.socket.receive_events("call:invite")

    assert (call["id"], call["kind"], call["state"]) == (ringing_call["id"], "broadcast", "ringing")


def test_press_opens_an_emergency_for_all_staff(ringing_call, phone, admin, staff):
    emergency = receive_nurse_call(phone.socket)

    assert emergency["id"] == ringing_call["nurseCallId"]
    assert (emergency["kind"], emergency["sourceLabel"]) == ("emergency", "Bedroom")
    assert set(emergency["recipients"]) == {admin.member_id, staff.member_id}
    assert get_escalation(emergency) == ("open", False, None)


def test_press_marks_patient_and_staff_as_ringing(ringing_call, patient, staff, database):
    statuses = [get_member_row(database, member).status for member in (patient, staff)]

    assert statuses == ["ringing", "ringing"]


def test_press_rings_a_closed_app_by_push(button, tv, staff, database):
    register_push(staff)

    button.press()

    [push] = list_pushes(database, staff)
    assert (push["kind"], push["isEmergency"]) == ("call", True)


def test_call_starts_from_the_tv_before_a_phone(button, group, patient, phone):
    television = connect_device(group.add_session(patient.member_id, kind="tv"))
    connect_device(patient)

    button.press()

    [call] = phone.socket.receive_events("call:invite")
    assert get_participant(call, television)["sessionId"] == television.session_id


def test_call_starts_from_the_last_active_phone(button, group, patient, phone):
    connect_device(patient)
    latest_phone = connect_device(group.add_session(patient.member_id))

    button.press()

    [call] = phone.socket.receive_events("call:invite")
    assert get_participant(call, latest_phone)["sessionId"] == latest_phone.session_id


def test_ten_presses_give_one_ringing_call(button, tv, phone, admin, database):
    for _ in range(10):
        button.press()

    assert database.fetch_one(Call).state == "ringing"
    assert fetch_nurse_call(admin)["pressCount"] == 10


def test_second_button_of_a_patient_joins_the_open_emergency(ringing_call, admin, patient):
    Button(admin, patient, label="Bathroom").press()

    emergency = fetch_nurse_call(admin)
    assert (emergency["pressCount"], emergency["sourceLabel"]) == (2, "Bathroom")


def test_each_patient_has_their_own_emergency(ringing_call, admin, group):
    Button(admin, group.add_patient("Edith Moore")).press()

    assert {row["patientName"] for row in list_nurse_calls(admin)} == {"Haru Sato", "Edith Moore"}


def test_press_while_the_call_connects_only_raises_the_count(ringing_call, button, phone, admin):
    phone.answer(ringing_call)

    button.press()

    emergency = fetch_nurse_call(admin)
    assert (emergency["pressCount"], emergency["isEscalated"]) == (2, False)


def test_press_after_a_missed_call_rings_again(advance_time, ringing_call, button, phone, admin):
    advance_time(seconds=30)

    button.press()

    [call] = phone.socket.receive_events("call:invite")
    assert call["id"] != ringing_call["id"]
    assert call["nurseCallId"] == ringing_call["nurseCallId"]
    assert get_escalation(fetch_nurse_call(admin)) == ("open", False, None)


def test_press_after_an_acknowledgement_rings_again(ringing_call, button, tv, phone, admin):
    tv.end(ringing_call)
    acknowledge_nurse_call(admin, fetch_nurse_call(admin))

    button.press()

    [call] = phone.socket.receive_events("call:invite")
    assert {row["id"]: row["state"] for row in list_nurse_calls(admin)} == {
        ringing_call["nurseCallId"]: "acknowledged",
        call["nurseCallId"]: "open",
    }


def test_press_after_closure_links_the_ringing_call_to_a_new_emergency(
    ringing_call, button, phone, admin
):
    close_nurse_call(admin, fetch_nurse_call(admin))

    button.press()

    emergency = receive_nurse_call(phone.socket)
    assert (emergency["state"], emergency["pressCount"]) == ("open", 1)
    assert phone.receive_latest(ringing_call)["nurseCallId"] == emergency["id"]


def test_press_with_a_reading_rings_and_stores_the_reading(button, tv, phone, admin):
    button.gateway.press(button.device, readings=[{"kind": "pulse", "value": 70}])

    assert len(phone.socket.receive_events("call:invite")) == 1
    assert fetch_sensor(admin)["value"] == 70


def test_press_with_no_patient_device_online_escalates_at_once(button, phone):
    button.press()

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "patientOffline")


def test_press_wakes_an_offline_patient_device(button, patient, database):
    register_push(patient)

    button.press()

    assert list_pushes(database, patient) == [{"kind": "wake"}]


def test_call_starts_when_the_patient_device_comes_online(button, patient, phone, admin):
    button.press()

    connect_device(patient)

    [call] = phone.socket.receive_events("call:invite")
    assert call["nurseCallId"] == fetch_nurse_call(admin)["id"]


def test_closed_emergency_does_not_ring_when_the_device_returns(button, patient, phone, admin):
    button.press()
    close_nurse_call(admin, fetch_nurse_call(admin))

    connect_device(patient)

    assert phone.receive_calls() == []


def test_acknowledged_emergency_does_not_ring_when_the_device_returns(
    button, patient, phone, admin
):
    button.press()
    acknowledge_nurse_call(admin, fetch_nurse_call(admin))

    connect_device(patient)

    assert phone.receive_calls() == []


def test_press_with_no_staff_reachable_escalates_at_once(button, tv):
    button.press()

    assert get_escalation(receive_nurse_call(tv.socket)) == ("open", True, "noStaffReachable")


def test_press_inserts_the_emergency_and_its_call_in_one_statement(button, tv, phone, database):
    with database.record_statements() as statements:
        button.press()

    [statement] = [statement for statement in statements if "INSERT INTO nurse_calls" in statement]
    assert "INSERT INTO calls" in statement


def test_stored_call_equals_the_call_that_rang(button, tv, phone, admin):
    button.press()
    [ringing_call] = phone.socket.receive_events("call:invite")

    [state] = admin.connect_socket().receive_events("call:state")

    [stored_call] = state["calls"]
    assert stored_call == ringing_call | {"serverTime": ANY}


def count_press_statements(group, staff_count):
    patient = group.add_patient()
    button = Button(group.admin, patient)
    connect_device(patient)
    for _ in range(staff_count):
        register_push(connect_device(group.add_staff()).client)
    with group.database.record_statements() as statements:
        button.press()
    return len(statements)


def test_statement_count_of_a_press_does_not_grow_with_the_staff(group, other_group):
    assert count_press_statements(group, 2) == count_press_statements(other_group, 12)
