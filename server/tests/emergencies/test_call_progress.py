"""Every way in which an emergency's call ends: acknowledged, or escalated."""

import pytest

from kinbell.nurse_calls.tasks import enforce_alert_deadlines
from tests.support.calls import connect_media
from tests.support.nurse_calls import (
    acknowledge_nurse_call,
    fetch_nurse_call,
    get_escalation,
    receive_nurse_call,
)


@pytest.fixture
def three_party_call(ringing_call, phone, other_phone):
    """An answered emergency call with an added staff member. No media has connected."""
    phone.answer(ringing_call)
    phone.add_party(ringing_call, other_phone)
    other_phone.answer(ringing_call)
    return ringing_call


def test_answer_alone_does_not_acknowledge(ringing_call, phone, admin):
    phone.answer(ringing_call)

    assert get_escalation(fetch_nurse_call(admin)) == ("open", False, None)


def test_connected_media_acknowledges_and_tells_the_patient(ringing_call, phone, tv):
    phone.answer(ringing_call)

    phone.report_connected(ringing_call)

    emergency = receive_nurse_call(tv.socket)
    assert (emergency["state"], emergency["ackByName"]) == ("acknowledged", "Maria Lopez")


def test_media_between_two_staff_does_not_acknowledge(three_party_call, phone, other_phone, admin):
    connect_media(three_party_call, phone, other_phone)

    assert fetch_nurse_call(admin)["state"] == "open"


def test_three_party_call_acknowledges_once_the_patient_connects(
    three_party_call, phone, tv, admin
):
    connect_media(three_party_call, phone, tv)

    assert fetch_nurse_call(admin)["state"] == "acknowledged"


def test_call_that_continues_without_the_patient_escalates(three_party_call, phone, tv):
    tv.end(three_party_call)

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "mediaFailed")


def test_call_that_the_patient_left_does_not_escalate_during_a_newer_call(
    three_party_call, button, phone, tv, admin
):
    tv.end(three_party_call)
    button.press()

    phone.end(three_party_call)

    assert get_escalation(fetch_nurse_call(admin)) == ("open", False, None)


def test_end_of_a_connected_call_does_not_escalate(ringing_call, phone, admin):
    phone.answer(ringing_call)
    phone.report_connected(ringing_call)

    phone.end(ringing_call)

    assert get_escalation(fetch_nurse_call(admin)) == ("acknowledged", False, None)


def test_ringing_call_does_not_escalate(advance_time, ringing_call, admin):
    advance_time(seconds=29)

    assert get_escalation(fetch_nurse_call(admin)) == ("open", False, None)


def test_no_answer_in_30_seconds_escalates(advance_time, ringing_call, phone):
    advance_time(seconds=30)

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "noAnswer")


def test_one_decline_does_not_escalate(ringing_call, phone, admin):
    phone.reject(ringing_call)

    assert get_escalation(fetch_nurse_call(admin)) == ("open", False, None)


def test_everyone_declining_escalates(ringing_call, phone, other_phone):
    phone.reject(ringing_call)
    other_phone.reject(ringing_call)

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "declined")


def test_patient_hanging_up_escalates(ringing_call, tv, phone):
    tv.end(ringing_call)

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "patientHungUp")


def test_patient_going_offline_escalates(advance_time, ringing_call, tv, phone):
    tv.disconnect()

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "patientOffline")


def test_all_staff_going_offline_escalates(ringing_call, tv, phone, other_phone):
    phone.disconnect()
    other_phone.disconnect()

    assert get_escalation(receive_nurse_call(tv.socket)) == ("open", True, "noStaffReachable")


def test_media_failing_to_connect_escalates(advance_time, ringing_call, phone):
    phone.answer(ringing_call)

    advance_time(seconds=20)

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "mediaFailed")


def test_staff_hanging_up_before_media_connects_escalates(ringing_call, phone):
    phone.answer(ringing_call)

    phone.end(ringing_call)

    assert get_escalation(receive_nurse_call(phone.socket)) == ("open", True, "mediaFailed")


def test_responder_going_offline_is_not_reported_as_the_patient(
    advance_time, ringing_call, phone, admin
):
    phone.answer(ringing_call)
    phone.disconnect()

    advance_time(seconds=20)

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "mediaFailed")


def test_late_answer_has_its_full_time_to_connect(advance_time, ringing_call, phone, admin):
    advance_time(seconds=29)
    phone.answer(ringing_call)

    advance_time(seconds=19)

    assert get_escalation(fetch_nurse_call(admin)) == ("open", False, None)


def test_deadline_escalates_if_the_call_never_times_out(
    advance_time, time_machine, app, ringing_call, admin
):
    time_machine.shift(32)

    with app.app_context():
        enforce_alert_deadlines()

    assert get_escalation(fetch_nurse_call(admin)) == ("open", True, "callFailed")


def test_emergency_acknowledged_while_ringing_does_not_escalate(advance_time, ringing_call, admin):
    acknowledge_nurse_call(admin, fetch_nurse_call(admin))

    advance_time(seconds=30)

    assert get_escalation(fetch_nurse_call(admin)) == ("acknowledged", False, None)


def test_only_iphone_staff_are_mailed_while_the_call_rings(button, tv, phone, group, mail_gateway):
    iphone_staff = group.add_staff(platform="ios")

    button.press()

    [message] = mail_gateway.receive_messages()
    assert message.recipients == [iphone_staff.email]
    assert message.subject == "Emergency: Haru Sato needs help"


def test_iphone_staff_are_not_mailed_again_on_escalation(
    advance_time, button, tv, phone, group, admin, mail_gateway
):
    group.add_staff(platform="ios")
    button.press()
    mail_gateway.receive_messages()

    advance_time(seconds=30)

    assert [message.recipients for message in mail_gateway.receive_messages()] == [[admin.email]]
