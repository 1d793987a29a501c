"""Write a sample file to standard output: `python -m sample_media (video | SCENE | MELODY)`."""

import sys

from sample_media.clips import MELODIES, encode_melody, encode_video
from sample_media.pictures import encode_picture


def encode_sample(name: str) -> bytes:
    if name == "video":
        return encode_video()
    return encode_melody(name) if name in MELODIES else encode_picture(name)


sys.stdout.buffer.write(encode_sample(sys.argv[1]))
