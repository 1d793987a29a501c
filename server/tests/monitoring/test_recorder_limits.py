import pytest

from tests.support.calls import connect_device
from tests.support.devices import Gateway, add_device
from tests.support.monitoring import (
    connect_camera,
    get_listed_camera,
    get_recording_error,
    receive_end_reasons,
    report_recorder_running,
    start_recording,
)


@pytest.fixture
def full_recorder(app, monkeypatch, other_group):
    """Another group uses the recorder's only stream. Returns that group's camera."""
    monkeypatch.setitem(app.config, "RECORDER_MAX_STREAMS", 1)
    report_recorder_running(app)
    other_camera = connect_camera(other_group.admin, other_group.add_patient())
    start_recording(connect_device(other_group.admin), other_camera)
    return other_camera


@pytest.fixture
def full_disk(app):
    report_recorder_running(app, has_free_space=False)


def test_concurrency_limit_counts_all_groups(full_recorder, viewer, camera):
    assert get_recording_error(viewer, camera) == "recorder_busy"


def test_ended_recording_frees_its_slot(full_recorder, staff, viewer, camera):
    full_recorder.disconnect()

    stream_id = start_recording(viewer, camera)

    assert get_listed_camera(staff, camera)["recording"]["id"] == stream_id


def test_full_disk_refuses_a_recording(full_disk, viewer, camera):
    assert get_recording_error(viewer, camera) == "recording_storage_full"


@pytest.mark.parametrize("limit", ["full_recorder", "full_disk"])
def test_press_rings_staff_while_the_recorder_is_at_a_limit(request, limit, admin, viewer, camera):
    request.getfixturevalue(limit)

    Gateway(admin).press(add_device(admin, camera.client))

    assert len(viewer.socket.receive_events("call:invite")) == 1


def test_recording_is_refused_without_a_recorder(viewer, camera):
    assert get_recording_error(viewer, camera) == "recorder_unavailable"


def test_camera_has_one_recording_at_a_time(viewer, camera, recording_stream_id):
    assert get_recording_error(viewer, camera) == "already_recording"


@pytest.mark.parametrize("segment_minutes", [0, 20, "10", None])
def test_segment_length_must_be_an_offered_one(viewer, camera, segment_minutes):
    assert get_recording_error(viewer, camera, segment_minutes) == "invalid_input"


def test_recording_ends_when_the_recorder_stays_down(advance_time, camera, recording_stream_id):
    advance_time(seconds=29)
    assert receive_end_reasons(camera) == {}

    advance_time(seconds=2)
    assert receive_end_reasons(camera) == {recording_stream_id: "recorderFailed"}
