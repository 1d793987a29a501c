from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.calls import connect_device, get_participant
from tests.support.clients import get_error
from tests.support.nurse_calls import close_nurse_call, fetch_nurse_call

LABEL = "AB Shutter3"


def send_press(client, **fields):
    body = {"pressId": str(uuid4()), "label": LABEL, **fields}
    return client.post("/bluetooth-button/presses", body)


def list_button_labels(admin):
    return [row["label"] for row in admin.get("/devices").json if row["type"] == "btButton"]


def get_delay(emergency):
    received_at = datetime.fromisoformat(emergency["receivedAt"])
    return received_at - datetime.fromisoformat(emergency["pressedAt"])


def test_press_calls_from_the_device_that_took_the_key(group, patient, phone):
    connect_device(group.add_session(patient.member_id, kind="tv"))
    patient_phone = connect_device(patient)

    send_press(patient)

    [call] = phone.socket.receive_events("call:invite")
    assert get_participant(call, patient_phone)["sessionId"] == patient.session_id


def test_press_names_the_button_as_its_source(patient, admin):
    send_press(patient)

    emergency = fetch_nurse_call(admin)
    assert (emergency["sourceType"], emergency["sourceLabel"]) == ("btButton", LABEL)


def test_retry_changes_nothing_even_after_the_emergency_is_closed(patient, admin):
    press_id = str(uuid4())
    send_press(patient, pressId=press_id)
    closed_emergency = close_nurse_call(admin, fetch_nurse_call(admin)).json

    response = send_press(patient, pressId=press_id)

    assert response.status_code == 204
    assert fetch_nurse_call(admin) == closed_emergency


def test_stored_press_keeps_its_original_time(patient, admin):
    send_press(patient, delaySeconds=600)

    assert get_delay(fetch_nurse_call(admin)) == timedelta(minutes=10)


def test_press_with_an_impossible_delay_is_clamped_and_kept(patient, admin):
    send_press(patient, delaySeconds=10**18)

    assert get_delay(fetch_nurse_call(admin)) == timedelta(days=7)


@pytest.mark.parametrize("label", ["Shutter\x01", "Shutter\ud83d", "x" * 61, "", None])
def test_press_with_an_invalid_label_is_kept(patient, admin, label):
    send_press(patient, label=label)

    assert fetch_nurse_call(admin)["sourceLabel"] == "Bluetooth"


def test_staff_cannot_send_a_press(admin):
    assert get_error(send_press(admin)) == (403, "forbidden")


def test_pairing_again_replaces_the_listed_button(patient, admin):
    patient.put("/bluetooth-button", {"label": LABEL})

    patient.put("/bluetooth-button", {"label": "Pendant"})

    assert list_button_labels(admin) == ["Pendant"]


def test_unpairing_removes_the_listed_button(patient, admin):
    patient.put("/bluetooth-button", {"label": LABEL})

    patient.delete("/bluetooth-button")

    assert list_button_labels(admin) == []
