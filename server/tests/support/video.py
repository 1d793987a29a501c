"""Synthetic video frames, and inspection of the files that they are written to."""

from fractions import Fraction

import av
from PIL import Image

FRAME_RATE = 15
INDEX_BIT_COUNT = 10


def build_frame(index, image):
    frame = av.VideoFrame.from_image(image.convert("RGB")).reformat(format="yuv420p")
    frame.pts, frame.time_base = index * 90000 // FRAME_RATE, Fraction(1, 90000)
    return frame


def build_numbered_frame(index):
    """Return a frame whose vertical stripes are the bits of `index`."""
    bits = bytes(255 * (index >> bit & 1) for bit in range(INDEX_BIT_COUNT))
    stripes = Image.frombytes("L", (INDEX_BIT_COUNT, 1), bits)
    return build_frame(index, stripes.resize((640, 480), Image.Resampling.NEAREST))


def read_frame_index(frame):
    stripes = frame.to_image().convert("L").resize((INDEX_BIT_COUNT, 1), Image.Resampling.BOX)
    return sum((level > 127) << bit for bit, level in enumerate(stripes.tobytes()))


def decode_frames(file):
    with av.open(file, "r") as container:
        return list(container.decode(video=0))


def decode_frame_indexes(file):
    return [read_frame_index(frame) for frame in decode_frames(file)]
