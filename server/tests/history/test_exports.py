import codecs
import csv
import io

import gevent
import pytest

from kinbell.extensions import db
from kinbell.history import csv_stream
from tests.support.calls import connect_device, establish_call
from tests.support.nurse_calls import Button, acknowledge_nurse_call, fetch_nurse_call


def download_rows(client, url="/export/calls.csv"):
    return list(csv.DictReader(io.StringIO(client.get(url).data.decode("utf-8-sig"))))


@pytest.fixture
def batched_call_ids(monkeypatch, add_missed_call):
    """The ids of five calls, which are exported in three batches."""
    monkeypatch.setattr(csv_stream, "BATCH_SIZE", 2)
    return [add_missed_call() for _ in range(5)]


@pytest.mark.parametrize(
    ("file_name", "header"),
    [
        ("calls.csv", b"id,caller,callees,kind,state,startedAt,durationSec\r\n"),
        ("nursecalls.csv", b"patient,receivedAt,ackBy,ackAt\r\n"),
    ],
)
def test_empty_export_is_a_bom_and_the_header(admin, file_name, header):
    response = admin.get(f"/export/{file_name}")

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data == codecs.BOM_UTF8 + header


def test_call_row_describes_the_call(admin, staff, caller, callee, move_to):
    admin.patch("/group", {"timeZone": "Asia/Tokyo"})
    move_to("2026-06-01T23:30Z")
    call = establish_call(caller, callee, connect_device(staff))
    move_to("2026-06-01T23:32Z")
    caller.end(call)
    callee.end(call)

    assert download_rows(admin) == [
        {
            "id": call["id"],
            "caller": "Maria Lopez",
            "callees": "Haru Sato; Ken Sato",
            "kind": "direct",
            "state": "ended",
            "startedAt": "2026-06-02T08:30:00+09:00",
            "durationSec": "120",
        }
    ]


def test_broadcast_callees_match_the_list(admin, staff, caller, callee):
    responder = connect_device(staff)
    call = callee.invite()
    caller.reject(call)
    responder.answer(call)

    [row] = download_rows(admin, f"/export/calls.csv?memberId={callee.member_id}")

    assert row["callees"] == "Ken Sato"
    assert admin.get(f"/calls/{call['id']}").json["calleeIds"] == [staff.member_id]


def test_nurse_call_row_names_the_responder(admin, staff, patient, move_to):
    move_to("2026-06-01T12:00:00Z")
    Button(admin, patient).press()
    move_to("2026-06-01T12:00:08Z")
    acknowledge_nurse_call(staff, fetch_nurse_call(staff))

    assert download_rows(admin, "/export/nursecalls.csv") == [
        {
            "patient": "Haru Sato",
            "receivedAt": "2026-06-01T12:00:00+00:00",
            "ackBy": "Ken Sato",
            "ackAt": "2026-06-01T12:00:08+00:00",
        }
    ]


def test_open_nurse_call_has_empty_acknowledgement_cells(admin, patient):
    Button(admin, patient).press()

    [row] = download_rows(admin, "/export/nursecalls.csv")

    assert (row["ackBy"], row["ackAt"]) == ("", "")


def test_repeated_local_hour_differs_by_offset(admin, add_missed_call):
    admin.patch("/group", {"timeZone": "America/New_York"})
    add_missed_call("2026-11-01T05:30Z")
    add_missed_call("2026-11-01T06:30Z")

    assert [row["startedAt"] for row in download_rows(admin)] == [
        "2026-11-01T01:30:00-05:00",
        "2026-11-01T01:30:00-04:00",
    ]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ('Sato, "Haru"', 'Sato, "Haru"'),
        ("佐藤 ハル", "佐藤 ハル"),
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@home", "'@home"),
        ("\uff1d1+1", "'\uff1d1+1"),
    ],
)
def test_names_stay_text(admin, patient, add_missed_call, name, expected):
    admin.patch(f"/members/{patient.member_id}", {"displayName": name})
    add_missed_call()

    assert download_rows(admin)[0]["callees"] == expected


def test_export_applies_the_list_filter(admin, add_missed_call):
    expected_id = add_missed_call("2026-06-01T12:00Z")
    add_missed_call("2026-06-02T12:00Z")

    [row] = download_rows(admin, "/export/calls.csv?from=2026-06-01&to=2026-06-01")

    assert row["id"] == expected_id


def test_batches_contain_each_call_once(admin, batched_call_ids):
    assert sorted(row["id"] for row in download_rows(admin)) == sorted(batched_call_ids)


@pytest.mark.usefixtures("batched_call_ids")
def test_batches_share_one_bom(admin):
    assert admin.get("/export/calls.csv").data.count(codecs.BOM_UTF8) == 1


@pytest.mark.usefixtures("batched_call_ids")
def test_no_connection_is_held_between_chunks(app, admin):
    with app.app_context():
        pool = db.engine.pool
    initial_count = pool.checkedout()

    chunks = admin.get("/export/calls.csv").iter_encoded()

    assert [pool.checkedout() for _ in chunks] == [initial_count] * 4


@pytest.mark.usefixtures("batched_call_ids")
def test_other_greenlets_run_during_an_export(admin):
    response = admin.get("/export/calls.csv")
    greenlet = gevent.spawn(lambda: None)

    response.get_data()

    assert greenlet.ready()
