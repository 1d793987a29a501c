"""The real recorder process, fed over WebRTC on loopback."""

import asyncio

import pytest

from kinbell.monitoring.models import RecorderStatus
from tests.support.live_server import wait_until
from tests.support.monitoring import (
    connect_camera,
    download_recording,
    get_listed_camera,
    list_recordings,
    receive_end_reasons,
    start_recording,
)
from tests.support.recorder import RecorderProcess, poll_until, stream_to_recorder
from tests.support.video import FRAME_RATE, decode_frame_indexes


@pytest.fixture
def recorder(environment, database, spool_directory, tmp_path):
    recorder = RecorderProcess(environment, tmp_path / "recorder.log")
    recorder.start()
    try:
        wait_until(lambda: database.fetch_all(RecorderStatus))
        yield recorder
    finally:
        recorder.kill()


@pytest.fixture
def stream_id(recorder, viewer, camera):
    return start_recording(viewer, camera)


def run_while_streaming(camera, duration_seconds, action):
    """Call `action` after `duration_seconds` of video, and return the frames sent until then."""

    async def stream_video():
        async with stream_to_recorder(camera, duration_seconds) as track:
            action()
            return track.frame_count

    return asyncio.run(stream_video())


def send_invalid_answer(camera):
    [signal] = asyncio.run(poll_until(lambda: camera.socket.receive_events("monitor:signal")))
    answer = {**signal["data"], "type": "answer", "sdp": "m=video invalid"}
    camera.socket.run_command("monitor:signal", {**signal, "data": answer})


def read_newest_recording(client, expected_count=1):
    wait_until(lambda: len(list_recordings(client)) == expected_count)
    return decode_frame_indexes(download_recording(client, list_recordings(client)[0]))


@pytest.fixture
def stop_recording(viewer, stream_id):
    return lambda: viewer.socket.run_command("record:stop", {"streamId": stream_id})


def test_stopped_recording_is_listed_with_consecutive_frames(staff, camera, stop_recording):
    run_while_streaming(camera, 3, stop_recording)

    indexes = read_newest_recording(staff)

    assert len(indexes) >= FRAME_RATE
    assert indexes == list(range(indexes[0], indexes[-1] + 1))


def test_killed_recorder_loses_at_most_three_seconds(staff, camera, recorder, stream_id):
    sent_count = run_while_streaming(camera, 5, recorder.kill)

    recorder.start()

    assert read_newest_recording(staff)[-1] >= sent_count - 3 * FRAME_RATE


def test_recorder_reconnects_after_the_connection_is_lost(staff, camera, stop_recording):
    run_while_streaming(camera, 2, lambda: None)

    run_while_streaming(camera, 2, stop_recording)

    assert read_newest_recording(staff, expected_count=2) != []


def test_full_disk_ends_the_recording_and_keeps_its_video(staff, camera, recorder, stream_id):
    run_while_streaming(camera, 2, recorder.fill_disk)

    assert read_newest_recording(staff) != []
    wait_until(lambda: get_listed_camera(staff, camera)["recording"] is None)
    assert receive_end_reasons(camera) == {stream_id: "storageFull"}


def test_invalid_answer_ends_only_that_recording(staff, camera, recorder, stream_id):
    send_invalid_answer(camera)

    wait_until(lambda: get_listed_camera(staff, camera)["recording"] is None)
    assert receive_end_reasons(camera) == {stream_id: "recorderFailed"}
    assert recorder.process.poll() is None


def test_failure_to_end_one_stream_is_logged_and_stops_no_other(
    group, staff, viewer, camera, recorder, stop_recording
):
    failing_camera = connect_camera(group.admin, group.add_patient())
    start_recording(viewer, failing_camera)
    recorder.fail_stream_endings()
    send_invalid_answer(failing_camera)

    run_while_streaming(camera, 2, stop_recording)

    assert recorder.process.poll() is None
    assert read_newest_recording(staff) != []
    assert "Could not end stream" in recorder.read_log()


def test_failed_free_space_check_is_logged_and_keeps_the_recording(
    staff, camera, recorder, stop_recording
):
    def stop_during_failure():
        recorder.fail_free_space_checks()
        stop_recording()

    run_while_streaming(camera, 2, stop_during_failure)

    assert read_newest_recording(staff) != []
    wait_until(lambda: "Could not synchronize the jobs" in recorder.read_log())
