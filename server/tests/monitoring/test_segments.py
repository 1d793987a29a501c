from datetime import timedelta
from itertools import pairwise

import av
import pytest
from PIL import Image

from kinbell.monitoring.recorder.segments import SegmentWriter, parse_segment_name, remux_segment
from tests.support.video import (
    FRAME_RATE,
    build_frame,
    build_numbered_frame,
    decode_frame_indexes,
    decode_frames,
)


def write_segments(directory, frames, segment_seconds=600):
    writer = SegmentWriter(directory, "camera", segment_seconds)
    for frame in frames:
        writer.write_frame(frame)
    writer.close()
    return sorted(directory.iterdir())


def measure_white_area(frame):
    left, top, right, bottom = (
        frame.to_image().convert("L").point(lambda level: level > 127).getbbox()
    )
    return right - left, bottom - top


def test_rollover_loses_no_frame(tmp_path):
    paths = write_segments(tmp_path, map(build_numbered_frame, range(70)), segment_seconds=2)

    assert [decode_frame_indexes(path) for path in paths] == [
        list(range(30)),
        list(range(30, 60)),
        list(range(60, 70)),
    ]


def test_segments_start_one_segment_length_apart(tmp_path):
    paths = write_segments(tmp_path, map(build_numbered_frame, range(40)), segment_seconds=1)

    start_times = [parse_segment_name(path)[1] for path in paths]

    assert [end - start for start, end in pairwise(start_times)] == [timedelta(seconds=1)] * 2


@pytest.mark.parametrize(
    ("first_size", "second_size", "expected_picture_size"),
    [
        ((640, 480), (480, 640), (360, 480)),
        ((640, 480), (1280, 720), (640, 360)),
        ((480, 640), (640, 480), (480, 360)),
        ((320, 240), (960, 720), (640, 480)),
    ],
)
def test_picture_keeps_its_aspect_ratio_after_a_size_change(
    tmp_path, first_size, second_size, expected_picture_size
):
    sizes = [first_size, second_size, second_size]
    frames = [build_frame(index, Image.new("L", size, 255)) for index, size in enumerate(sizes)]

    [path] = write_segments(tmp_path, frames)

    assert measure_white_area(decode_frames(path)[2]) == expected_picture_size


COLOR_FORMATS = [("yuv420p", "MPEG"), ("yuvj420p", "JPEG"), ("yuv420p", "JPEG")]


@pytest.mark.parametrize("size", [(640, 480), (320, 240)])
@pytest.mark.parametrize("first_format", COLOR_FORMATS)
@pytest.mark.parametrize("second_format", COLOR_FORMATS)
def test_brightness_is_kept_in_either_color_range(tmp_path, size, first_format, second_format):
    frames = [
        build_frame(index, Image.new("L", size, 230)).reformat(
            format=pixel_format, src_color_range="MPEG", dst_color_range=color_range
        )
        for index, (pixel_format, color_range) in enumerate([first_format, second_format])
    ]

    [path] = write_segments(tmp_path, frames)

    pixels = [frame.to_image().getpixel((9, 9)) for frame in decode_frames(path)]
    assert pixels == [pytest.approx([230] * 3, abs=3)] * 2


def test_repeated_timestamp_loses_no_frame(tmp_path):
    [path] = write_segments(tmp_path, map(build_numbered_frame, [0, 1, 1, 2]))

    assert decode_frame_indexes(path) == [0, 1, 1, 2]


def test_open_segment_of_a_slow_camera_lacks_at_most_three_seconds(tmp_path):
    writer = SegmentWriter(tmp_path, "camera", 600)
    for second in range(10):
        writer.write_frame(build_numbered_frame(second * FRAME_RATE))

    [path] = tmp_path.iterdir()

    assert len(decode_frames(path)) >= 7


def test_remuxed_file_is_h264_with_its_index_first(tmp_path):
    [path] = write_segments(tmp_path, map(build_numbered_frame, range(20)))
    output_path = tmp_path / "output.mp4"

    remux_segment(path, output_path)

    content = output_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
    with av.open(output_path, "r") as container:
        assert [(stream.cctx.name, stream.frames) for stream in container.streams] == [("h264", 20)]
