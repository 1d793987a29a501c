import pytest

from kinbell.groups.models import Group
from kinbell.groups.queries import lock_group
from kinbell.monitoring.receivers import end_streams_for_call
from tests.support.calls import connect_device
from tests.support.devices import Gateway, add_device
from tests.support.monitoring import (
    get_listed_camera,
    receive_end_reasons,
    set_camera_enabled,
    start_live_view,
)


@pytest.fixture
def view_id(viewer, camera):
    return start_live_view(viewer, camera)


@pytest.fixture
def stream_ids(view_id, recording_stream_id):
    return [view_id, recording_stream_id]


def test_viewer_is_notified_that_the_screen_was_touched(viewer, camera, view_id):
    camera.socket.run_command("monitor:stop", {"streamId": view_id, "reason": "touched"})

    assert receive_end_reasons(viewer) == {view_id: "touched"}


def test_disabling_ends_every_stream_on_both_devices(admin, viewer, camera, stream_ids):
    set_camera_enabled(admin, camera, False)

    assert receive_end_reasons(camera) == dict.fromkeys(stream_ids, "disabled")
    assert receive_end_reasons(viewer) == dict.fromkeys(stream_ids, "disabled")


def test_removing_the_viewer_ends_their_view_and_recording(admin, viewer, camera, stream_ids):
    admin.delete(f"/members/{viewer.member_id}")

    assert receive_end_reasons(camera) == dict.fromkeys(stream_ids, "revoked")


def test_signing_out_the_camera_ends_its_streams(admin, viewer, camera, stream_ids):
    admin.delete(f"/sessions/{camera.session_id}")

    assert receive_end_reasons(viewer) == dict.fromkeys(stream_ids, "revoked")


def test_lost_camera_socket_ends_its_streams(viewer, camera, stream_ids):
    camera.disconnect()

    assert receive_end_reasons(viewer) == dict.fromkeys(stream_ids, "disconnected")


def test_lost_viewer_socket_ends_the_view_but_not_the_recording(
    admin, viewer, camera, view_id, recording_stream_id
):
    viewer.disconnect()

    assert receive_end_reasons(camera) == {view_id: "disconnected"}
    assert get_listed_camera(admin, camera)["recording"]["id"] == recording_stream_id


def test_any_staff_member_stops_a_recording(group, camera, recording_stream_id):
    colleague = connect_device(group.add_staff("Dana Park"))

    colleague.socket.run_command("record:stop", {"streamId": recording_stream_id})

    assert receive_end_reasons(camera) == {recording_stream_id: "stopped"}


def test_call_to_the_watched_member_ends_the_streams(admin, viewer, camera, stream_ids):
    connect_device(admin).invite(camera)

    assert receive_end_reasons(viewer) == dict.fromkeys(stream_ids, "call")


def test_call_between_other_members_ends_nothing(group, admin, viewer, stream_ids):
    connect_device(admin).invite(connect_device(group.add_patient("Edith Moore")))

    assert receive_end_reasons(viewer) == {}


def test_press_during_quiet_watch_rings_all_staff(admin, patient, viewer, camera, stream_ids):
    staff_devices = [viewer, connect_device(admin)]

    Gateway(admin).press(add_device(admin, patient))

    for device in staff_devices:
        [call] = device.socket.receive_events("call:invite")
        assert call["nurseCallId"] is not None
    assert receive_end_reasons(camera) == dict.fromkeys(stream_ids, "call")


def test_ring_costs_one_statement_while_nobody_is_watched(database, group):
    group_id = database.fetch_one(Group).id

    with database.begin_transaction():
        lock_group(group_id)
        with database.record_statements() as statements:
            end_streams_for_call(group_id, caller_id=None, callee_ids=[])

    assert len(statements) == 1


def test_new_socket_receives_the_devices_active_streams(camera, stream_ids):
    [state] = camera.client.connect_socket().receive_events("monitor:state")

    assert sorted(state["streamIds"]) == sorted(stream_ids)
