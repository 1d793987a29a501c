"""Inspection and transcoding of video files. These calls block."""

from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from PIL import Image

from kinbell.errors import ApiError
from kinbell.media.containers import open_container
from kinbell.media.errors import FileTooLargeError, UnsupportedFileError
from kinbell.media.images import write_thumbnail
from kinbell.media.limits import MAX_VIDEO_MEGAPIXELS, MAX_VIDEO_SECONDS
from kinbell.media.storage import ORIGINAL_FILE, SOURCE_FILE, FileProperties

MAX_FRAME_SIDE = 1280
FRAME_RATE = 30
AUDIO_SAMPLE_RATE = 44100


def inspect_video(path: Path) -> FileProperties:
    """Return the properties of the video at `path`, and write its thumbnail beside it."""
    try:
        with open_container(path) as container:
            poster = _read_first_image(container)
            duration_seconds = container.duration and container.duration / av.time_base
    except av.FFmpegError as error:
        raise UnsupportedFileError("a video") from error
    write_thumbnail(poster, path.parent)
    return FileProperties("video/mp4", path.stat().st_size, *poster.size, duration_seconds)


def validate_uploaded_video(directory: Path) -> FileProperties:
    properties = inspect_video(directory / SOURCE_FILE)
    if int(properties.duration_seconds or 0) > MAX_VIDEO_SECONDS:
        message = f"The video is longer than {MAX_VIDEO_SECONDS} seconds."
        raise ApiError("video_too_long", message, 422)
    return properties


def transcode_video(directory: Path) -> FileProperties:
    """Write the source as upright H.264 and AAC without metadata, which every TV can decode."""
    with open_container(directory / SOURCE_FILE) as source:
        size = _read_first_image(source).size
    path = directory / ORIGINAL_FILE
    with (
        open_container(directory / SOURCE_FILE) as source,
        av.open(str(path), "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        _encode_streams(source, output, size)
    return inspect_video(path)


def _encode_streams(source: InputContainer, output: OutputContainer, size: tuple[int, int]) -> None:
    video = output.add_stream("libx264", FRAME_RATE, options={"preset": "veryfast", "threads": "2"})
    video.cctx.width, video.cctx.height = size
    source_audio = source.streams.audio[:1]
    audio = output.add_stream("aac", AUDIO_SAMPLE_RATE) if source_audio else None
    last_frame_index = -1
    for frame in source.decode(source.streams.video[0], *source_audio):
        if not isinstance(frame, av.VideoFrame | av.AudioFrame) or frame.time is None:
            continue
        # A file written by a live encoder declares no duration, so the limit also applies here.
        if frame.time > MAX_VIDEO_SECONDS:
            break
        frame_index = round(frame.time * FRAME_RATE)
        if isinstance(frame, av.VideoFrame) and frame_index > last_frame_index:
            upright_frame = av.VideoFrame.from_image(_convert_frame(frame))
            upright_frame.pts = last_frame_index = frame_index
            upright_frame.time_base = Fraction(1, FRAME_RATE)
            output.mux(video.encode(upright_frame))
        elif isinstance(frame, av.AudioFrame) and audio:
            output.mux(audio.encode(frame))
    output.mux(video.encode())
    if audio:
        output.mux(audio.encode())


def _read_first_image(container: InputContainer) -> Image.Image:
    stream = container.streams.video[0] if container.streams.video else None
    if stream is None or stream.cctx is None:
        raise UnsupportedFileError("a video")
    if stream.cctx.width * stream.cctx.height > MAX_VIDEO_MEGAPIXELS * 1_000_000:
        raise FileTooLargeError(f"{MAX_VIDEO_MEGAPIXELS} megapixels a frame")
    for frame in container.decode(stream):
        return _convert_frame(frame)
    raise UnsupportedFileError("a video")


def _convert_frame(frame: av.VideoFrame) -> Image.Image:
    """Return `frame` upright and within MAX_FRAME_SIDE, with the even sides that H.264 needs."""
    scale = min(1, MAX_FRAME_SIDE / max(frame.width, frame.height))
    width, height = (max(2, round(side * scale / 2) * 2) for side in (frame.width, frame.height))
    return frame.to_image(width=width, height=height).rotate(frame.rotation, expand=True)
