from datetime import timedelta
from uuid import uuid4

import pytest

from kinbell.clock import get_current_time
from tests.support.media import add_photo, create_album


def test_new_group_has_no_figures(admin):
    assert admin.get("/summary").json == {
        "callCount": 0,
        "missedCallCount": 0,
        "medianAnswerSeconds": None,
        "photoCount": 0,
        "showingMessageCount": 0,
    }


def test_call_counts_start_at_local_midnight(admin, add_missed_call):
    admin.patch("/group", {"timeZone": "Asia/Tokyo"})
    add_missed_call("2026-06-01T23:59+09:00")
    add_missed_call("2026-06-02T00:01+09:00")

    summary = admin.get("/summary").json

    assert (summary["callCount"], summary["missedCallCount"]) == (1, 1)


def test_time_to_answer_is_the_median(admin, caller, callee, move_to):
    for minute, answer_seconds in enumerate([2, 8, 29]):
        move_to(f"2026-06-01T12:{minute:02}:00Z")
        call = caller.invite(callee)
        move_to(f"2026-06-01T12:{minute:02}:{answer_seconds:02}Z")
        caller.end(callee.answer(call))

    assert admin.get("/summary").json["medianAnswerSeconds"] == 8


@pytest.fixture
def photo(admin, patient):
    return add_photo(admin, create_album(admin, patient))


def fetch_photo_count(client):
    return client.get("/summary").json["photoCount"]


def test_photo_count_covers_all_albums(photo, admin, patient):
    add_photo(admin, create_album(admin, patient))

    assert fetch_photo_count(admin) == 2


def test_deleted_photo_is_not_counted(photo, admin):
    admin.delete(f"/photos/{photo['id']}")

    assert fetch_photo_count(admin) == 0


def test_photo_of_a_deleted_album_is_not_counted(photo, admin):
    admin.delete(f"/albums/{photo['albumId']}")

    assert fetch_photo_count(admin) == 0


def test_photo_of_a_removed_patient_is_not_counted(photo, admin, patient):
    admin.delete(f"/members/{patient.member_id}")

    assert fetch_photo_count(admin) == 0


def test_expired_message_is_not_counted(admin, patient, advance_time):
    for hours in (1, 3):
        message = {
            "clientId": str(uuid4()),
            "patientId": patient.member_id,
            "text": "See you soon",
            "showUntil": (get_current_time() + timedelta(hours=hours)).isoformat(),
        }
        admin.post("/messages", message)

    advance_time(hours=2)

    assert admin.get("/summary").json["showingMessageCount"] == 1
