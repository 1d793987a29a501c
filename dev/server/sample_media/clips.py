import io
import math
import wave
from array import array

import av

from sample_media.pictures import draw_sunset

SAMPLE_RATE = 22050
NOTE_SECONDS = 0.5
FRAME_RATE = 10
VIDEO_SECONDS = 4
VIDEO_SIZE = (600, 450)

# Semitones above 440 Hz.
MELODIES = {"chimes": [7, 3, 5, -2, -2, 5, 7, 3], "morning": [3, 7, 10, 15, 10, 7, 10, 3]}


def encode_melody(melody_name: str) -> bytes:
    samples = array("h")
    for semitone in MELODIES[melody_name]:
        frequency = 440 * 2 ** (semitone / 12)
        for index in range(int(SAMPLE_RATE * NOTE_SECONDS)):
            seconds = index / SAMPLE_RATE
            level = math.sin(math.tau * frequency * seconds) * math.exp(-8 * seconds)
            samples.append(int(level * 12000))
    output = io.BytesIO()
    with wave.open(output, "wb") as audio:
        audio.setparams((1, samples.itemsize, SAMPLE_RATE, 0, "NONE", ""))
        audio.writeframes(samples)
    return output.getvalue()


def encode_video() -> bytes:
    """Return an MP4 file of a boat that sails across the sunset, with a melody."""
    output = io.BytesIO()
    with av.open(output, "w", format="mp4") as container:
        video = container.add_stream("libx264", FRAME_RATE)
        video.cctx.width, video.cctx.height = VIDEO_SIZE
        audio = container.add_stream("aac", SAMPLE_RATE)
        for index in range(VIDEO_SECONDS * FRAME_RATE):
            image = draw_sunset(boat_x=110 + index * 1.5).render_image().reduce(2)
            container.mux(video.encode(av.VideoFrame.from_image(image)))
        with av.open(io.BytesIO(encode_melody("morning")), "r") as melody:
            for frame in melody.decode(audio=0):
                container.mux(audio.encode(frame))
        container.mux(video.encode())
        container.mux(audio.encode())
    return output.getvalue()
