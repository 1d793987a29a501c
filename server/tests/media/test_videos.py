import io

import av
import pytest

from kinbell.media import tasks
from kinbell.media.models import Media, MediaState
from tests.support.clients import get_error
from tests.support.media import (
    LOCATION,
    encode_audio,
    encode_image,
    encode_video,
    is_red,
    send_upload,
    upload_file,
)


def convert_video(client, content=None):
    url = upload_file(client, "video", content)["url"]
    tasks.transcode_pending_videos()
    return client.get(url).data


def fail_transcoding(_directory):
    raise OSError("No space left on device")


def test_upload_enqueues_transcoding(admin, enqueued_tasks):
    upload_file(admin, "video")

    assert [task for task, *_ in enqueued_tasks] == [tasks.transcode_pending_videos]


def test_video_is_not_served_before_transcoding(admin):
    assert get_error(admin.get(upload_file(admin, "video")["url"])) == (404, "not_found")


def test_video_becomes_h264_with_aac(admin):
    with av.open(io.BytesIO(convert_video(admin))) as container:
        assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]
        assert container.duration / av.time_base == pytest.approx(2, abs=0.25)


def test_rotated_video_is_stored_upright(admin):
    with av.open(io.BytesIO(convert_video(admin))) as container:
        frame = next(container.decode(video=0))

    assert (frame.width, frame.height, frame.rotation) == (32, 64, 0)
    assert is_red(frame.to_image().getpixel((16, 4)))


def test_frame_rate_is_limited_to_30(admin):
    with av.open(io.BytesIO(convert_video(admin, encode_video(1, frame_rate=120)))) as container:
        assert container.streams.video[0].frames == pytest.approx(30, abs=1)


def test_location_remains_in_no_file(app, admin):
    content = encode_video()
    assert LOCATION.encode() in content

    with av.open(io.BytesIO(convert_video(admin, content))) as container:
        assert "location" not in container.metadata

    paths = (app.config["MEDIA_DIRECTORY"] / admin.group_id).glob("*/*")
    assert sorted(path.name for path in paths) == ["original", "thumbnail"]


def test_video_over_two_minutes_is_refused(admin):
    response = send_upload(admin, "video", encode_video(seconds=122, frame_rate=1))

    assert get_error(response) == (422, "video_too_long")


@pytest.mark.parametrize(
    "content", [b"text", encode_image(), encode_audio()], ids=["text", "image", "audio"]
)
def test_file_without_video_is_refused(admin, content):
    assert get_error(send_upload(admin, "video", content)) == (415, "unsupported_file")


def test_failed_transcoding_is_retried(admin, database, advance_time, monkeypatch):
    upload_file(admin, "video")
    with monkeypatch.context() as patch:
        patch.setattr(tasks, "transcode_video", fail_transcoding)
        tasks.transcode_pending_videos()
    assert database.fetch_one(Media).state == MediaState.PROCESSING

    advance_time(minutes=1)
    tasks.transcode_pending_videos()

    assert database.fetch_one(Media).state == MediaState.READY


def test_video_fails_after_five_attempts(admin, database, advance_time, monkeypatch):
    monkeypatch.setattr(tasks, "transcode_video", fail_transcoding)
    upload_file(admin, "video")

    for _ in range(tasks.MAX_ATTEMPT_COUNT + 1):
        tasks.transcode_pending_videos()
        advance_time(minutes=5)

    assert database.fetch_one(Media).state == MediaState.FAILED
