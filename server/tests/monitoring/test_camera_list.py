import pytest

from tests.support.calls import establish_call
from tests.support.monitoring import connect_camera, get_listed_camera, set_camera_enabled


@pytest.mark.parametrize(
    ("order", "expected_names"),
    [
        ("availability", ["Walter", "Maria Lopez", "Edith"]),
        ("member", ["Edith", "Walter", "Maria Lopez"]),
    ],
)
def test_cameras_are_sorted_as_requested(group, admin, order, expected_names):
    group.add_patient("Edith")
    connect_camera(admin, group.add_patient("Walter"))
    set_camera_enabled(admin, admin)

    cameras = admin.get(f"/cameras?order={order}").json

    assert [camera["member"]["displayName"] for camera in cameras] == expected_names


@pytest.mark.usefixtures("recording_stream_id")
def test_one_camera_equals_its_list_item(staff, camera):
    assert staff.get(f"/cameras/{camera.session_id}").json == get_listed_camera(staff, camera)


@pytest.mark.usefixtures("recording_stream_id")
def test_summary_counts_available_and_recording_cameras(group, admin):
    connect_camera(admin, group.add_patient("Walter"))
    set_camera_enabled(admin, group.add_patient("Edith"))

    assert admin.get("/cameras/summary").json == {"availableCount": 2, "recordingCount": 1}


def test_camera_in_a_call_does_not_count_as_available(admin, viewer, camera):
    establish_call(viewer, camera)

    assert admin.get("/cameras/summary").json["availableCount"] == 0


def receive_changed_resources(device):
    return [event["resource"] for event in device.socket.receive_events("resource:change")]


@pytest.mark.parametrize("is_enabled", [True, False])
def test_enabling_or_disabling_a_camera_invalidates_the_list(admin, patient, viewer, is_enabled):
    set_camera_enabled(admin, patient, not is_enabled)
    receive_changed_resources(viewer)

    set_camera_enabled(admin, patient, is_enabled)

    assert "cameras" in receive_changed_resources(viewer)


def test_camera_coming_online_invalidates_the_list(viewer, camera):
    camera.disconnect()
    receive_changed_resources(viewer)

    camera.connect()

    assert "cameras" in receive_changed_resources(viewer)


def test_camera_going_offline_invalidates_the_list(viewer, camera):
    receive_changed_resources(viewer)

    camera.disconnect()

    assert "cameras" in receive_changed_resources(viewer)


def test_entering_camera_mode_invalidates_the_list(admin, viewer):
    camera = connect_camera(admin, admin)
    receive_changed_resources(viewer)

    camera.socket.run_command("monitor:cameraMode", {"isOn": True})

    assert "cameras" in receive_changed_resources(viewer)
