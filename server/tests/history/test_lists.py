import pytest

from tests.support.calls import connect_device, establish_call
from tests.support.clients import get_error
from tests.support.nurse_calls import Button, acknowledge_nurse_call, fetch_nurse_call

FILTERED_PATHS = ["/calls", "/nurse-calls", "/export/calls.csv", "/export/nursecalls.csv"]


def list_ids(client, url):
    return [item["id"] for item in client.get(url).json["items"]]


def test_calls_are_listed_newest_first(admin, add_missed_call):
    older_id = add_missed_call("2026-06-01T12:00Z")
    newer_id = add_missed_call("2026-06-01T13:00Z")

    assert list_ids(admin, "/calls") == [newer_id, older_id]


def test_unanswered_call_is_logged_as_missed(admin, caller, callee, advance_time):
    caller.invite(callee)

    advance_time(seconds=30)

    [call] = admin.get("/calls").json["items"]
    assert (call["state"], call["calleeIds"]) == ("missed", [callee.member_id])


def test_pages_cover_calls_with_equal_timestamps_once(admin, add_missed_call):
    expected_ids = [add_missed_call() for _ in range(3)]

    cursor = admin.get("/calls?limit=2").json["nextCursor"]
    listed_ids = list_ids(admin, "/calls?limit=2") + list_ids(admin, f"/calls?cursor={cursor}")

    assert sorted(listed_ids) == sorted(expected_ids)


@pytest.mark.parametrize(
    ("day", "timestamps"),
    [
        ("2026-03-08", ["03-08T04:59", "03-08T05:00", "03-09T03:59", "03-09T04:00"]),
        ("2026-11-01", ["11-01T03:59", "11-01T04:00", "11-02T04:59", "11-02T05:00"]),
    ],
    ids=["23 hours", "25 hours"],
)
def test_date_filter_spans_the_local_day(admin, add_missed_call, day, timestamps):
    admin.patch("/group", {"timeZone": "America/New_York"})
    _, first_id, last_id, _ = [add_missed_call(f"2026-{timestamp}Z") for timestamp in timestamps]

    assert list_ids(admin, f"/calls?from={day}&to={day}") == [last_id, first_id]


def test_day_count_ends_on_the_local_date(admin, add_missed_call):
    admin.patch("/group", {"timeZone": "Asia/Tokyo"})
    add_missed_call("2026-06-01T23:59+09:00")
    expected_id = add_missed_call("2026-06-02T00:01+09:00")

    assert list_ids(admin, "/calls?days=1") == [expected_id]


def test_call_has_the_utc_offset_of_its_own_date(admin, add_missed_call, move_to):
    admin.patch("/group", {"timeZone": "Europe/London"})
    call_id = add_missed_call("2026-10-24T12:00Z")
    move_to("2026-10-26T12:00Z")

    assert admin.get(f"/calls/{call_id}").json["utcOffsetMinutes"] == 60


def test_person_filter_matches_callers_and_callees(admin, staff, caller, add_missed_call):
    add_missed_call()
    colleague = connect_device(staff)
    received_call = caller.end(caller.invite(colleague))
    started_call = colleague.end(colleague.invite(caller))

    listed_ids = list_ids(admin, f"/calls?memberId={staff.member_id}")

    assert set(listed_ids) == {received_call["id"], started_call["id"]}


def test_call_ended_by_a_removal_keeps_its_names(admin, caller, callee):
    establish_call(caller, callee)

    admin.delete(f"/members/{callee.member_id}")

    [call] = admin.get(f"/calls?memberId={callee.member_id}").json["items"]
    assert call["state"] == "ended"
    assert [leg["displayName"] for leg in call["participants"]] == ["Maria Lopez", "Haru Sato"]


def test_nurse_calls_are_filtered_by_patient(group, admin, patient):
    Button(admin, patient).press()
    other_patient = group.add_patient("Edith Moore")

    assert len(list_ids(admin, f"/nurse-calls?memberId={patient.member_id}")) == 1
    assert list_ids(admin, f"/nurse-calls?memberId={other_patient.member_id}") == []


def test_nurse_calls_are_filtered_by_responder(admin, staff, patient):
    Button(admin, patient).press()
    acknowledge_nurse_call(staff, fetch_nurse_call(staff))

    assert len(list_ids(admin, f"/nurse-calls?memberId={staff.member_id}")) == 1
    assert list_ids(admin, f"/nurse-calls?memberId={admin.member_id}") == []


def test_other_group_sees_no_records(other_group, admin, patient, add_missed_call):
    call_id = add_missed_call()
    Button(admin, patient).press()

    assert list_ids(other_group.admin, "/calls") == []
    assert list_ids(other_group.admin, "/nurse-calls") == []
    assert other_group.admin.get(f"/calls/{call_id}").status_code == 404


@pytest.mark.parametrize("path", FILTERED_PATHS)
def test_member_of_another_group_is_not_found(other_group, patient, path):
    assert other_group.admin.get(f"{path}?memberId={patient.member_id}").status_code == 404


@pytest.mark.parametrize("path", [*FILTERED_PATHS, "/summary"])
def test_patient_is_refused(patient, path):
    assert get_error(patient.get(path)) == (403, "forbidden")


@pytest.mark.parametrize(
    "query",
    [
        "from=2026-02-30",
        "from=2026-06-02&to=2026-06-01",
        "to=9999-12-31",
        "from=0001-01-01",
        "days=0",
        "days=7&from=2026-06-01",
    ],
)
def test_invalid_dates_are_refused(admin, query):
    assert admin.get(f"/calls?{query}").json["code"] == "invalid_input"
