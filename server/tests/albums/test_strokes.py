from uuid import uuid4

import pytest

from kinbell.albums import strokes
from tests.support.media import add_photo, create_album
from tests.support.snapshots import fetch_snapshot, share_snapshot

BLUE, RED = "#1560FF", "#F01E2C"
STROKE_ID = str(uuid4())
FIRST_POINT, SECOND_POINT = [0.1, 0.2], [0.3, 0.4]


@pytest.fixture
def snapshot(phone, tv, call):
    return share_snapshot(phone, call, tv)


def send_stroke(device, snapshot, **fields):
    payload = {"snapshotId": snapshot["id"], "strokeId": STROKE_ID, "offset": 0}
    return device.socket.send_command("stroke", payload | {"points": [FIRST_POINT]} | fields)


def send_undo(device, snapshot):
    payload = {"snapshotId": snapshot["id"], "strokeId": STROKE_ID}
    return device.socket.send_command("stroke:undo", payload)


def test_staff_stroke_reaches_the_patient_in_blue(phone, tv, snapshot):
    send_stroke(phone, snapshot)

    [event] = tv.socket.receive_events("stroke")

    assert (event["by"], event["color"], event["points"]) == ("staff", BLUE, [FIRST_POINT])


def test_patient_stroke_reaches_staff_in_red(phone, tv, snapshot):
    send_stroke(tv, snapshot)

    [event] = phone.socket.receive_events("stroke")

    assert (event["by"], event["color"]) == ("patient", RED)


@pytest.mark.parametrize(
    "fields",
    [{"color": BLUE}, {"points": [[1.5, 0]]}, {"offset": 1}, {"points": [[0, 0]] * 501}],
    ids=["own-colour", "outside-the-image", "gap", "too-many-points"],
)
def test_invalid_stroke_is_refused(tv, call, snapshot, fields):
    assert send_stroke(tv, snapshot, **fields)["error"]["code"] == "invalid_input"
    assert fetch_snapshot(tv, call)["strokes"] == []


def test_repeated_part_changes_nothing(phone, call, snapshot):
    send_stroke(phone, snapshot)
    send_stroke(phone, snapshot, offset=1, points=[SECOND_POINT])

    send_stroke(phone, snapshot)

    [stroke] = fetch_snapshot(phone, call)["strokes"]
    assert stroke["points"] == [FIRST_POINT, SECOND_POINT]


def test_reconnected_device_receives_the_strokes_that_it_missed(phone, tv, call, snapshot):
    tv.disconnect()
    send_stroke(phone, snapshot)

    tv.connect()

    assert [stroke["id"] for stroke in fetch_snapshot(tv, call)["strokes"]] == [STROKE_ID]


def test_undo_removes_the_stroke_for_both(phone, tv, call, snapshot):
    send_stroke(phone, snapshot)

    send_undo(phone, snapshot)

    assert tv.socket.receive_events("stroke:undo")[0]["strokeId"] == STROKE_ID
    assert fetch_snapshot(tv, call)["strokes"] == []


@pytest.mark.parametrize("send_command", [send_stroke, send_undo])
def test_stroke_of_another_member_cannot_be_changed(phone, tv, snapshot, send_command):
    send_stroke(phone, snapshot)

    assert send_command(tv, snapshot)["error"]["code"] == "forbidden"


def test_stroke_count_is_limited(phone, snapshot, monkeypatch):
    monkeypatch.setattr(strokes, "MAX_STROKE_COUNT", 1)
    send_stroke(phone, snapshot)

    assert send_stroke(phone, snapshot, strokeId=str(uuid4()))["error"]["code"] == "stroke_limit"


def test_stroke_after_the_call_is_refused(phone, call, snapshot):
    phone.end(call)

    assert send_stroke(phone, snapshot)["error"]["code"] == "not_in_call"


def test_photo_saved_after_the_call_keeps_the_strokes(staff, patient, phone, call, snapshot):
    send_stroke(phone, snapshot)
    phone.end(call)

    photo = add_photo(staff, create_album(staff, patient), snapshotId=snapshot["id"])

    details = staff.get(f"/photos/{photo['id']}").json
    assert details["callId"] == call["id"]
    assert details["strokes"] == [{"by": "staff", "color": BLUE, "points": [FIRST_POINT]}]
