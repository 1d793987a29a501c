import errno
import os
from unittest.mock import patch

import pytest

from tests.support.monitoring import (
    download_recording,
    list_recordings,
    publish_segments,
    write_segment,
)
from tests.support.video import decode_frame_indexes


@pytest.fixture
def segment_path(spool_directory, recording_stream_id):
    return write_segment(spool_directory, recording_stream_id, frame_count=45)


@pytest.mark.parametrize("extra_byte_count", [0, 30, 200, 400])
def test_segment_cut_inside_a_fragment_keeps_the_earlier_ones(
    app, staff, segment_path, extra_byte_count
):
    os.truncate(segment_path, segment_path.read_bytes().rindex(b"moof") + extra_byte_count)

    publish_segments(app)

    [recording] = list_recordings(staff)
    assert decode_frame_indexes(download_recording(staff, recording))[:30] == list(range(30))


@pytest.mark.parametrize("byte_count", [0, 20, 100, 500, 780])
def test_segment_cut_before_its_first_frame_is_discarded(app, staff, segment_path, byte_count):
    os.truncate(segment_path, byte_count)

    publish_segments(app)

    assert list_recordings(staff) == []
    assert not segment_path.exists()


def test_segment_waits_in_the_spool_while_the_disk_is_full(app, staff, segment_path):
    disk_full_error = OSError(errno.ENOSPC, "No space left on device")
    with patch("kinbell.media.video.write_thumbnail", side_effect=disk_full_error):
        publish_segments(app)
    assert list_recordings(staff) == []

    publish_segments(app)

    assert len(list_recordings(staff)) == 1


def test_segment_that_survives_its_commit_is_listed_once(app, staff, segment_path):
    content = segment_path.read_bytes()
    publish_segments(app)
    segment_path.write_bytes(content)

    publish_segments(app)

    assert len(list_recordings(staff)) == 1
    assert not segment_path.exists()


def test_segment_of_a_removed_member_is_discarded(app, admin, patient, segment_path):
    admin.delete(f"/members/{patient.member_id}")

    publish_segments(app)

    assert list_recordings(admin) == []
    assert list(segment_path.parent.iterdir()) == []
