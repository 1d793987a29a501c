from kinbell.media.tasks import delete_expired_media
from tests.support.calls import connect_device, establish_call
from tests.support.media import list_stored_media_ids
from tests.support.snapshots import (
    fetch_snapshot,
    receive_snapshots,
    send_share_command,
    share_snapshot,
)


def test_patient_receives_the_shared_image(phone, tv, call):
    share_snapshot(phone, call, tv)

    [snapshot] = receive_snapshots(tv)

    assert (snapshot["width"], snapshot["height"]) == (64, 32)
    assert tv.client.get(snapshot["imageUrl"]).status_code == 200


def test_other_patient_in_the_call_receives_nothing(group, phone, tv):
    other_tv = connect_device(group.add_patient("Edith Moore"))
    call = establish_call(phone, tv, other_tv)

    share_snapshot(phone, call, tv)

    assert receive_snapshots(other_tv) == []
    assert fetch_snapshot(other_tv, call) is None


def test_staff_outside_the_call_cannot_share(admin, tv, call):
    acknowledgement = send_share_command(connect_device(admin), call, tv)

    assert acknowledgement["error"]["code"] == "not_in_call"


def test_staff_outside_the_call_cannot_read_the_snapshot(admin, phone, tv, call):
    share_snapshot(phone, call, tv)

    assert connect_device(admin).get_error_code("snapshot:sync", call) == "not_in_call"


def test_another_group_cannot_read_the_snapshot(other_group, phone, tv, call):
    share_snapshot(phone, call, tv)

    assert fetch_snapshot(connect_device(other_group.admin), call) is None


def test_patient_outside_the_call_cannot_be_the_subject(group, phone, call):
    acknowledgement = send_share_command(phone, call, group.add_patient("Edith Moore"))

    assert acknowledgement["error"]["code"] == "not_found"


def test_request_reaches_the_patient_device(phone, tv, call):
    phone.run_command("snapshot:request", call, patientId=tv.member_id)

    assert tv.socket.receive_events("snapshot:request") == [{"callId": call["id"]}]


def test_request_in_a_held_call_is_refused(phone, tv, call):
    phone.hold(call)

    assert phone.get_error_code("snapshot:request", call, patientId=tv.member_id) == "call_held"


def test_patient_device_cannot_share_a_frame_in_a_held_call(phone, tv, call):
    phone.hold(call)

    assert send_share_command(tv, call, tv)["error"]["code"] == "call_held"


def test_patient_device_shares_its_own_frame(phone, tv, call):
    snapshot = share_snapshot(tv, call, tv)

    assert [received["id"] for received in receive_snapshots(phone)] == [snapshot["id"]]


def test_second_snapshot_does_not_replace_an_open_one(phone, tv, call):
    first = share_snapshot(phone, call, tv)

    assert share_snapshot(tv, call, tv)["id"] == first["id"]


def test_closing_reaches_the_patient(phone, tv, call):
    snapshot = share_snapshot(phone, call, tv)

    phone.socket.run_command("snapshot:close", {"snapshotId": snapshot["id"]})

    assert receive_snapshots(tv)[-1] is None
    assert fetch_snapshot(tv, call) is None


def test_shared_frame_is_deleted_after_a_day(phone, tv, call, advance_time):
    share_snapshot(phone, call, tv)

    advance_time(days=1)
    delete_expired_media()

    assert list_stored_media_ids(phone.client) == set()
