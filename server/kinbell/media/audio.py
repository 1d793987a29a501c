"""Conversion of uploaded audio to a ringtone. These calls block."""

import wave
from pathlib import Path

import av

from kinbell.media.containers import open_container
from kinbell.media.errors import UnsupportedFileError
from kinbell.media.storage import ORIGINAL_FILE, SOURCE_FILE, FileProperties

# iOS accepts a notification sound only as PCM shorter than 30 seconds.
RINGTONE_SECONDS = 29
SAMPLE_RATE = 44100
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE


def convert_ringtone(directory: Path) -> FileProperties:
    """Write the first RINGTONE_SECONDS of the source as a mono WAV file."""
    try:
        samples = _decode_samples(directory / SOURCE_FILE, RINGTONE_SECONDS * BYTES_PER_SECOND)
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedFileError("audio") from error
    if not samples:
        raise UnsupportedFileError("audio")
    path = directory / ORIGINAL_FILE
    with wave.open(str(path), "wb") as output:
        output.setnchannels(1)
        output.setsampwidth(BYTES_PER_SAMPLE)
        output.setframerate(SAMPLE_RATE)
        output.writeframes(samples)
    duration_seconds = len(samples) / BYTES_PER_SECOND
    return FileProperties("audio/wav", path.stat().st_size, duration_seconds=duration_seconds)


def _decode_samples(path: Path, max_byte_count: int) -> bytearray:
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
    samples = bytearray()
    with open_container(path) as container:
        if not container.streams.audio:
            return samples
        for frame in container.decode(audio=0):
            for resampled in resampler.resample(frame):
                # A plane is padded beyond its last sample.
                samples += bytes(resampled.planes[0])[: resampled.samples * BYTES_PER_SAMPLE]
            if len(samples) >= max_byte_count:
                break
    return samples[:max_byte_count]
