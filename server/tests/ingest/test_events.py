from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from kinbell.clock import get_current_time
from kinbell.ingest.models import UplinkReceipt
from kinbell.nurse_calls.models import NurseCall
from tests.support.clients import get_error
from tests.support.devices import (
    Gateway,
    add_device,
    count_presses,
    fetch_device,
    format_time_ago,
    list_notice_kinds,
)


def test_press_reaches_connected_staff_as_an_emergency(gateway, button, staff, patient):
    socket = staff.connect_socket()

    assert gateway.press(button).json == {"outcome": "press", "ignoredFields": {}}

    event = socket.receive_events("nurse:event")[-1]
    assert (event["kind"], event["patientId"]) == ("emergency", patient.member_id)


@pytest.mark.parametrize(
    ("device_type", "kind"), [("nurseCall", "nurseCall"), ("vital", "emergency")]
)
def test_device_type_selects_the_alert(gateway, admin, patient, database, device_type, kind):
    gateway.press(add_device(admin, patient, device_type))

    assert database.fetch_one(NurseCall).kind == kind


@pytest.mark.parametrize("event", ["heartbeat", "release"])
def test_other_events_only_refresh_last_seen(gateway, button, admin, database, event):
    gateway.send_event(button, event=event)

    assert count_presses(database) == 0
    assert fetch_device(admin, button)["lastSeenAt"]


@pytest.mark.parametrize("fields", [{}, {"event": "sos"}, {"event": ["press"]}, {"evnt": "press"}])
def test_unrecognized_event_raises_a_fault(gateway, button, admin, fields):
    assert "event" in gateway.send_event(button, **fields).json["ignoredFields"]
    assert list_notice_kinds(admin) == ["fault"]


@pytest.mark.parametrize(
    ("fields", "ignored_path"),
    [
        ({"at": "yesterday"}, "at"),
        ({"batteryPercent": 250}, "batteryPercent"),
        ({"batteryPercent": 10**400}, "batteryPercent"),
        ({"eventId": "a\x00b"}, "eventId"),
        ({"readings": "none"}, "readings"),
        ({"readings": [None]}, "readings.0"),
        ({"readings": [{"kind": "pulse", "value": float("nan")}]}, "readings.0"),
        ({"readings": [{"kind": "pulse", "value": 70, "unit": "Hz"}]}, "readings.0"),
        ({"readings": [{"kind": "pulse", "value": 70}] * 101}, "readings"),
    ],
)
def test_invalid_optional_field_keeps_the_press(gateway, button, database, fields, ignored_path):
    assert list(gateway.press(button, **fields).json["ignoredFields"]) == [ignored_path]
    assert count_presses(database) == 1


@pytest.mark.parametrize(
    "data",
    [
        b'\xef\xbb\xbf{"deviceId": "204", "event": "press"}\r\n',
        b'{"deviceId": 204, "event": " PRESSED "}',
        '{"deviceId": "204", "event": "press", "room": "寝室"}'.encode("shift_jis"),
    ],
)
def test_press_is_read_as_simple_receivers_write_it(gateway, admin, patient, data):
    add_device(admin, patient, externalId="204")

    response = gateway.post("/ingest/events", data=data, content_type="text/plain")

    assert response.json["outcome"] == "press"


@pytest.mark.parametrize("data", [b"", b"\x0a\x24\xff", b"[]", b'{"event": "press"}', b"[" * 9999])
def test_malformed_body_is_refused(gateway, data):
    assert get_error(gateway.post("/ingest/events", data=data)) == (422, "invalid_input")


@pytest.mark.parametrize("device_type", ["pushButton", "nurseCall"])
def test_late_press_keeps_both_times(gateway, admin, patient, database, advance_time, device_type):
    gateway.press(add_device(admin, patient, device_type), at=format_time_ago(minutes=20))

    nurse_call = database.fetch_one(NurseCall)
    assert nurse_call.received_at - nurse_call.pressed_at == timedelta(minutes=20)


@pytest.mark.parametrize(
    ("event_id", "seconds", "outcome"),
    [
        (None, 0.9, "duplicate"),
        (None, 1.1, "press"),
        ("41", 599, "duplicate"),
        ("41", 601, "press"),
    ],
)
def test_repeat_is_a_copy_only_within_its_window(
    gateway, button, advance_time, event_id, seconds, outcome
):
    gateway.press(button, eventId=event_id)
    advance_time(seconds=seconds)

    assert gateway.press(button, eventId=event_id).json["outcome"] == outcome


def test_stopped_gateway_clock_does_not_merge_presses(gateway, button, advance_time):
    stopped_time = format_time_ago(hours=1)
    gateway.send_event(button, event="press", at=stopped_time)
    advance_time(seconds=2)

    assert gateway.send_event(button, event="press", at=stopped_time).json["outcome"] == "press"


def press_through_proxy(gateway, button, received_at_ms):
    body = {"deviceId": button["externalId"], "event": "press"}
    return gateway.post("/ingest/events", body, {"Kinbell-Received-At": received_at_ms})


def test_press_without_an_id_that_the_proxy_resends_is_a_copy(gateway, button, advance_time):
    received_at_ms = int(get_current_time().timestamp() * 1000)
    press_through_proxy(gateway, button, received_at_ms)
    advance_time(seconds=2)

    assert press_through_proxy(gateway, button, received_at_ms).json["outcome"] == "duplicate"


def test_resent_press_is_a_copy_after_a_later_press(gateway, button, advance_time):
    received_at_ms = int(get_current_time().timestamp() * 1000)
    press_through_proxy(gateway, button, received_at_ms)
    advance_time(seconds=2)
    press_through_proxy(gateway, button, received_at_ms + 2000)

    assert press_through_proxy(gateway, button, received_at_ms).json["outcome"] == "duplicate"


def test_receipt_that_version_1_1_stored_identifies_a_copy(gateway, button, database):
    receipt = UplinkReceipt(device_id=button["id"], key="press:7", timestamp=get_current_time())
    database.insert_row(receipt)

    assert gateway.press(button, eventId="7").json["outcome"] == "duplicate"


@pytest.mark.parametrize(
    ("offset_ms", "expected_outcome"),
    [(-1001, "press"), (-1000, "duplicate"), (1000, "duplicate"), (1001, "press")],
)
def test_copy_window_extends_both_ways(gateway, button, offset_ms, expected_outcome):
    received_at_ms = int(get_current_time().timestamp() - 5) * 1000 + 500
    press_through_proxy(gateway, button, received_at_ms)

    response = press_through_proxy(gateway, button, received_at_ms + offset_ms)

    assert response.json["outcome"] == expected_outcome


@pytest.mark.parametrize("received_at_ms", ["1700000000000", "9" * 400, "-1", "nan", "today"])
def test_implausible_proxy_time_does_not_merge_presses(
    gateway, button, advance_time, received_at_ms
):
    press_through_proxy(gateway, button, received_at_ms)
    advance_time(seconds=2)

    assert press_through_proxy(gateway, button, received_at_ms).json["outcome"] == "press"


def test_simultaneous_copies_are_one_press(gateway, button, database):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: gateway.press(button, eventId="7"), range(6)))

    assert {response.status_code for response in responses} == {200}
    assert count_presses(database) == 1


def test_key_is_accepted_as_a_basic_password(gateway, button):
    credentials = b64encode(f"kinbell:{gateway.token}".encode()).decode()
    body = {"deviceId": button["externalId"], "event": "press"}

    response = gateway.post("/ingest/events", body, {"Authorization": f"Basic {credentials}"})

    assert response.json["outcome"] == "press"


def test_trailing_slash_is_accepted(gateway, button):
    response = gateway.post("/ingest/events/", {"deviceId": button["externalId"], "event": "press"})

    assert response.json["outcome"] == "press"


@pytest.mark.parametrize("path", ["events", "things-stack", "chirpstack", "enocean"])
def test_only_a_gateway_key_is_accepted(anonymous, admin, path):
    for client in (anonymous, admin):
        assert get_error(client.post(f"/ingest/{path}", json={})) == (401, "unauthorized")


def test_key_cannot_press_another_groups_button(other_group, button, database):
    assert Gateway(other_group.admin).press(button).json["outcome"] == "unknownDevice"
    assert count_presses(database) == 0


def test_status_reaches_connected_staff(gateway, button, staff):
    socket = staff.connect_socket()

    gateway.send_event(button, event="heartbeat", batteryPercent=64)

    [device] = socket.receive_events("device:update")
    assert (device["id"], device["batteryPercent"]) == (button["id"], 64)
