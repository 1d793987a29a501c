"""Encoding of video frames into consecutive H.264 MP4 files. These calls block."""

from datetime import UTC, datetime, timedelta
from fractions import Fraction
from pathlib import Path

import av
from av.filter import Graph
from av.video.frame import PictureType
from av.video.reformatter import ColorRange

from kinbell.clock import get_current_time

OPEN_SUFFIX = ".open"
CLOSED_SUFFIX = ".closed"
FILE_TIME_FORMAT = "%Y%m%dT%H%M%S%f"

LONG_SIDE_PIXELS = 640
NOMINAL_FRAME_RATE = 15
TIME_BASE = Fraction(1, 90000)
# Each second is written as a complete fragment, so a killed process leaves a readable file.
CONTAINER_OPTIONS = {
    "movflags": "frag_keyframe+empty_moov+default_base_moof",
    "frag_duration": "1000000",
    "flush_packets": "1",
}
SCALE_OPTIONS = "force_original_aspect_ratio=decrease:force_divisible_by=2"
ENCODER_OPTIONS = {
    "preset": "ultrafast",
    # The encoder holds no frame back.
    "tune": "zerolatency",
    # A constant quantizer skips the analysis of each frame that rate control needs.
    "qp": "26",
    "g": str(2 * NOMINAL_FRAME_RATE),
    "threads": "1",
}


class Letterbox:
    """Fits frames of any size into `width` by `height`, with black bars instead of distortion.

    It also converts a frame whose color range is not the one that `is_full_range` selects.
    """

    def __init__(self, width: int, height: int, is_full_range: bool) -> None:
        self.output_format = (width, height, is_full_range)
        self.pixel_format = "yuvj420p" if is_full_range else "yuv420p"
        self.input_format: tuple[int, int, bool] | None = None

    def fit_frame(self, frame: av.VideoFrame) -> av.VideoFrame:
        frame_format = (frame.width, frame.height, has_full_range(frame))
        if frame_format == self.output_format:
            return frame
        if frame_format != self.input_format:
            self.input_format, self.graph = frame_format, self._build_graph(frame)
        self.graph.vpush(frame)
        return self.graph.vpull()

    def _build_graph(self, frame: av.VideoFrame) -> Graph:
        width, height, is_full_range = self.output_format
        size, color_range = f"{width}:{height}", "full" if is_full_range else "limited"
        graph = Graph()
        graph.threads = 1
        graph.link_nodes(
            graph.add_buffer(frame),
            graph.add("scale", f"{size}:{SCALE_OPTIONS}:out_range={color_range}"),
            graph.add("format", self.pixel_format),
            graph.add("pad", f"{size}:(ow-iw)/2:(oh-ih)/2"),
            graph.add("setsar", "1"),
            graph.add("buffersink"),
        ).configure()
        return graph


class Segment:
    """One file. It keeps the aspect ratio and the color range of its first frame."""

    def __init__(self, path: Path, first_frame: av.VideoFrame) -> None:
        scale = LONG_SIDE_PIXELS / max(first_frame.width, first_frame.height)
        width, height = (
            max(2, round(side * scale / 2) * 2) for side in (first_frame.width, first_frame.height)
        )
        self.path = path
        self.start_seconds = get_frame_seconds(first_frame)
        self.last_pts = -1
        self.letterbox = Letterbox(width, height, has_full_range(first_frame))
        self.container = av.open(
            str(self.path), "w", format="mp4", container_options=CONTAINER_OPTIONS
        )
        self.stream = self.container.add_stream("libx264", NOMINAL_FRAME_RATE, ENCODER_OPTIONS)
        self.stream.cctx.width, self.stream.cctx.height = width, height
        self.stream.cctx.pix_fmt = self.letterbox.pixel_format
        self.stream.cctx.time_base = TIME_BASE
        self.stream.cctx.colorspace = first_frame.colorspace

    def write_frame(self, frame: av.VideoFrame) -> None:
        elapsed_seconds = get_frame_seconds(frame) - self.start_seconds
        # The muxer refuses a timestamp that does not increase.
        self.last_pts = max(self.last_pts + 1, round(elapsed_seconds / TIME_BASE))
        frame = self.letterbox.fit_frame(frame)
        frame.pts, frame.time_base = self.last_pts, TIME_BASE
        # The sender's frame types would otherwise override the keyframe interval.
        frame.pict_type = PictureType.NONE
        self.container.mux(self.stream.encode(frame))

    def close(self) -> None:
        try:
            with self.container:
                self.container.mux(self.stream.encode())
        finally:
            # After a failed write, the complete fragments are still playable.
            if self.path.exists():
                mark_segment_closed(self.path)


class SegmentWriter:
    """Writes frames to `directory`, and starts a new file every `segment_seconds` of video."""

    def __init__(self, directory: Path, name_prefix: str, segment_seconds: float) -> None:
        self.directory = directory
        self.name_prefix = name_prefix
        self.segment_seconds = segment_seconds
        self.frame_count = 0
        self.segment: Segment | None = None

    def write_frame(self, frame: av.VideoFrame) -> None:
        frame_seconds = get_frame_seconds(frame)
        frame_offset = timedelta(seconds=float(frame_seconds))
        if self.frame_count == 0:
            self.time_origin = get_current_time() - frame_offset
        if self.segment and frame_seconds - self.segment.start_seconds >= self.segment_seconds:
            self.close()
        if self.segment is None:
            name = f"{self.name_prefix}_{self.time_origin + frame_offset:{FILE_TIME_FORMAT}}"
            self.segment = Segment(self.directory / f"{name}{OPEN_SUFFIX}", frame)
        self.segment.write_frame(frame)
        self.frame_count += 1

    def close(self) -> None:
        """Finish the current file, if there is one."""
        segment, self.segment = self.segment, None
        if segment:
            segment.close()


def has_full_range(frame: av.VideoFrame) -> bool:
    return frame.color_range == ColorRange.JPEG


def get_frame_seconds(frame: av.VideoFrame) -> Fraction:
    if frame.pts is None or frame.time_base is None:
        raise ValueError("The frame has no pts or time_base.")
    return Fraction(frame.pts * frame.time_base.numerator, frame.time_base.denominator)


def mark_segment_closed(path: Path) -> None:
    path.rename(path.with_suffix(CLOSED_SUFFIX))


def parse_segment_name(path: Path) -> tuple[str, datetime]:
    """Return the `name_prefix` of the writer that created `path`, and the segment's start time."""
    name_prefix, _, time_text = path.stem.rpartition("_")
    return name_prefix, datetime.strptime(time_text, FILE_TIME_FORMAT).replace(tzinfo=UTC)


def remux_segment(source_path: Path, output_path: Path) -> int:
    """Copy a segment to an MP4 file with its index first, for seeking. Return the frame count."""
    frame_count = 0
    with (
        av.open(str(source_path), "r", format="mp4") as source,
        av.open(str(output_path), "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        if not source.streams.video:
            return 0
        stream = output.add_stream_from_template(source.streams.video[0])
        for packet in source.demux(video=0):
            # The final packet is an empty end marker, and a kill can truncate the one before it.
            if packet.dts is None or packet.is_corrupt:
                break
            packet.stream = stream
            output.mux(packet)
            frame_count += 1
    return frame_count
