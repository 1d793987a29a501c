"""A press while the patient has a call ringing, active or held."""

from kinbell.presence.signals import call_ringing
from tests.support.calls import connect_device, connect_media, establish_call, get_participant
from tests.support.failures import refuse_writes
from tests.support.nurse_calls import fetch_nurse_call, get_escalation, receive_nurse_call
from tests.support.push import register_push


def test_ringing_broadcast_becomes_the_emergency_call(button, tv, phone, admin):
    broadcast = tv.invite()

    button.press()

    call, emergency = phone.receive_latest(broadcast), fetch_nurse_call(admin)
    assert (call["state"], call["nurseCallId"]) == ("ringing", emergency["id"])
    assert get_escalation(emergency) == ("open", False, None)


def test_press_answers_a_ringing_staff_call(button, tv, phone):
    call = phone.invite(tv)

    button.press()

    assert phone.receive_latest(call)["state"] == "active"


def test_press_that_answers_a_call_alerts_all_other_staff(button, tv, phone, other_phone):
    phone.invite(tv)

    button.press()

    emergency = receive_nurse_call(other_phone.socket)
    assert get_escalation(emergency) == ("open", True, "patientInCall")
    assert emergency["recipients"] == [other_phone.member_id]


def test_caller_is_alerted_if_there_is_no_other_staff(button, tv, phone):
    phone.invite(tv)

    button.press()

    assert receive_nurse_call(phone.socket)["recipients"] == [phone.member_id]


def test_ordinary_call_that_connects_does_not_acknowledge(button, tv, phone, admin):
    call = phone.invite(tv)
    button.press()

    connect_media(call, phone, tv)

    assert fetch_nurse_call(admin)["state"] == "open"


def test_press_in_an_active_call_alerts_all_staff(button, tv, phone, other_phone):
    establish_call(phone, tv)

    button.press()

    emergency = receive_nurse_call(phone.socket)
    assert get_escalation(emergency) == ("open", True, "patientInCall")
    assert set(emergency["recipients"]) == {phone.member_id, other_phone.member_id}


def test_active_call_goes_on_after_a_press(button, tv, phone):
    call = establish_call(phone, tv)

    button.press()

    assert phone.receive_latest(call)["state"] == "active"


def test_press_ends_a_held_call_and_rings_all_staff(button, tv, phone, other_phone):
    held_call = phone.hold(establish_call(phone, tv))

    button.press()

    [call] = other_phone.socket.receive_events("call:invite")
    assert phone.receive_latest(held_call)["state"] == "ended"
    assert (call["kind"], call["state"]) == ("broadcast", "ringing")


def test_press_in_a_held_call_rings_for_the_open_emergency(ringing_call, button, tv, phone):
    tv.end(ringing_call)
    phone.hold(establish_call(phone, tv))

    button.press()

    call = phone.socket.receive_events("call:invite")[-1]
    assert (call["state"], call["nurseCallId"]) == ("ringing", ringing_call["nurseCallId"])


def test_held_call_continues_if_the_emergency_call_fails(button, tv, phone, admin, database):
    held_call = phone.hold(establish_call(phone, tv))

    with refuse_writes(database, "calls", "kind = 'broadcast'"):
        button.press()

    assert phone.receive_latest(held_call)["state"] == "held"
    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "callFailed")


def test_press_in_a_three_party_call_alerts_all_staff(button, tv, phone, other_phone, admin):
    establish_call(phone, tv, other_phone)

    button.press()

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "patientInCall")


def test_press_ends_only_the_patients_leg_of_a_held_three_party_call(
    button, tv, phone, other_phone
):
    held_call = phone.hold(establish_call(phone, tv, other_phone))

    button.press()

    call = phone.receive_latest(held_call)
    assert (call["state"], get_participant(call, tv)["state"]) == ("held", "left")


def test_press_rings_after_the_patient_left_a_call_that_continues(
    button, tv, phone, other_phone, admin
):
    tv.end(establish_call(phone, tv, other_phone))

    button.press()

    call = phone.socket.receive_events("call:invite")[-1]
    assert call["nurseCallId"] == fetch_nurse_call(admin)["id"]


def test_press_does_not_answer_a_call_that_rings_only_by_push(button, patient, phone, admin):
    register_push(patient)
    call = phone.invite(patient)

    button.press()

    assert phone.receive_latest(call)["state"] == "ringing"
    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "patientOffline")


def test_device_that_comes_online_after_a_press_answers_the_ringing_call(button, patient, phone):
    register_push(patient)
    call = phone.invite(patient)
    button.press()

    connect_device(patient)

    assert phone.receive_latest(call)["state"] == "active"


def test_press_rings_staff_who_are_in_another_call(button, tv, phone, other_phone):
    establish_call(phone, other_phone)

    button.press()

    assert phone.socket.receive_events("call:invite")[-1]["callerId"] == tv.member_id


def test_press_sends_the_signal_that_ends_monitor_sessions(button, tv, phone):
    caller_ids = []

    def record_caller(_group_id, caller_id, callee_ids):
        caller_ids.append(str(caller_id))

    with call_ringing.connected_to(record_caller):
        button.press()

    assert caller_ids == [tv.member_id]
