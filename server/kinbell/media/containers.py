"""Opening of untrusted audio and video files."""

from pathlib import Path

import av
from av.container import InputContainer

# Playlist formats are absent, because they make FFmpeg open further files and URLs.
INPUT_FORMATS = "mov,matroska,mp3,aac,wav,ogg,flac,aiff,caf"


def open_container(path: Path) -> InputContainer:
    return av.open(str(path), "r", container_options={"format_whitelist": INPUT_FORMATS})
