"""Who may stream from which device. A device sends video only after `monitor:start`."""

import pytest

from tests.support.calls import connect_device, establish_call
from tests.support.clients import get_error
from tests.support.monitoring import (
    build_start_payload,
    connect_camera,
    get_error_code,
    get_listed_camera,
    get_recording_error,
    get_view_error,
    set_camera_enabled,
    start_live_view,
)

VIDEO_SDP = "v=0\r\nm=video 9 UDP/TLS/RTP/SAVPF 96\r\n"

for_each_start_command = pytest.mark.parametrize(
    "get_start_error", [get_view_error, get_recording_error]
)


def test_monitoring_is_off_by_default(staff, patient):
    listed = get_listed_camera(staff, patient)

    assert (listed["deviceName"], listed["availability"]) == ("Test phone", "disabled")


def test_only_an_admin_enables_a_camera(staff, patient):
    assert get_error(set_camera_enabled(staff, patient)) == (403, "forbidden")


def test_admin_cannot_enable_another_groups_device(other_group, patient):
    assert get_error(set_camera_enabled(other_group.admin, patient)) == (404, "not_found")


@for_each_start_command
def test_device_that_is_not_enabled_is_never_asked_to_stream(
    get_start_error, group, viewer, camera
):
    second_device = connect_device(group.add_session(camera.member_id))

    assert get_start_error(viewer, second_device) == "camera_disabled"
    assert second_device.socket.receive_events("monitor:start") == []


@for_each_start_command
def test_camera_is_never_asked_to_stream_to_another_group(get_start_error, other_group, camera):
    assert get_start_error(connect_device(other_group.admin), camera) == "not_found"
    assert camera.socket.receive_events("monitor:start") == []


@for_each_start_command
def test_patient_cannot_start_a_stream(get_start_error, group, camera):
    assert get_start_error(connect_device(group.add_patient("Edith")), camera) == "forbidden"


@pytest.mark.parametrize("path", ["/cameras", "/recordings", "/recording-retention"])
def test_patient_cannot_read_monitoring_routes(patient, path):
    assert get_error(patient.get(path)) == (403, "forbidden")


def test_offline_camera_is_refused(viewer, camera):
    camera.disconnect()

    assert get_view_error(viewer, camera) == "camera_offline"


def test_camera_in_a_call_is_refused(admin, viewer, camera):
    establish_call(connect_device(admin), camera)

    assert get_view_error(viewer, camera) == "camera_in_call"


def test_staff_device_streams_only_in_camera_mode(admin, viewer):
    phone = connect_camera(admin, admin)
    assert get_view_error(viewer, phone) == "camera_mode_off"

    phone.socket.run_command("monitor:cameraMode", {"isOn": True})
    start_live_view(viewer, phone)

    assert len(phone.socket.receive_events("monitor:start")) == 1


def test_camera_mode_needs_an_enabled_device(viewer):
    assert get_error_code(viewer, "monitor:cameraMode", {"isOn": True}) == "camera_disabled"


def test_camera_mode_does_not_outlive_the_socket(admin):
    phone = connect_camera(admin, admin)
    phone.socket.run_command("monitor:cameraMode", {"isOn": True})

    phone.disconnect()
    phone.connect()

    assert get_listed_camera(admin, phone)["availability"] == "notInCameraMode"


def test_fourth_viewer_is_refused(group, viewer, camera):
    for _ in range(3):
        start_live_view(connect_device(group.add_staff()), camera)

    assert get_view_error(viewer, camera) == "camera_full"


def test_repeated_start_command_starts_one_stream(viewer, camera):
    payload = build_start_payload(camera)

    viewer.socket.run_command("monitor:start", payload)
    viewer.socket.run_command("monitor:start", payload)

    assert len(camera.socket.receive_events("monitor:start")) == 1


def test_signal_reaches_only_the_other_end(group, viewer, camera):
    second_device = connect_device(group.add_session(camera.member_id))
    signal = {
        "streamId": start_live_view(viewer, camera),
        "data": {"type": "offer", "sdp": VIDEO_SDP},
    }

    viewer.socket.run_command("monitor:signal", signal)

    assert camera.socket.receive_events("monitor:signal") == [signal]
    assert second_device.socket.receive_events("monitor:signal") == []
    assert viewer.socket.receive_events("monitor:signal") == []


def test_third_device_cannot_signal_into_a_stream(admin, viewer, camera):
    signal = {"streamId": start_live_view(viewer, camera), "data": {"type": "flipCamera"}}

    assert get_error_code(connect_device(admin), "monitor:signal", signal) == "not_found"


def test_signal_of_an_ended_stream_is_dropped(viewer, camera):
    stream_id = start_live_view(viewer, camera)
    camera.socket.run_command("monitor:stop", {"streamId": stream_id, "reason": "touched"})

    viewer.socket.run_command("monitor:signal", {"streamId": stream_id, "data": {"sdp": VIDEO_SDP}})

    assert camera.socket.receive_events("monitor:signal") == []


def test_offer_with_audio_is_refused(viewer, camera):
    offer = {"type": "offer", "sdp": f"{VIDEO_SDP}m=audio 9 UDP/TLS/RTP/SAVPF 111\r\n"}
    signal = {"streamId": start_live_view(viewer, camera), "data": offer}

    assert get_error_code(viewer, "monitor:signal", signal) == "invalid_input"


@pytest.mark.parametrize("value", [float("nan"), b"binary"])
def test_signal_that_is_not_json_is_refused(viewer, camera, value):
    signal = {"streamId": start_live_view(viewer, camera), "data": {"candidate": value}}

    assert get_error_code(viewer, "monitor:signal", signal) == "invalid_input"
