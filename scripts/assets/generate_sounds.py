"""Synthesizes the app's sounds, and the copies that notification channels play."""

import math
import shutil
import struct
import wave
from dataclasses import dataclass
from pathlib import Path

ROOT_DIRECTORY = Path(__file__).parents[2]
APP_SOUND_DIRECTORY = ROOT_DIRECTORY / "src/assets/sounds"
ANDROID_SOUND_DIRECTORY = ROOT_DIRECTORY / "android/app/src/main/res/raw"
NOTIFICATION_SOUND_NAMES = ("alarm", "chime", "ring")

SAMPLE_RATE = 16_000
ATTACK_SECONDS = 0.006
RELEASE_SECONDS = 0.05

# Age-related hearing loss starts at high frequencies, so every fundamental is below 1.1 kHz.
G4, C5, E5, G5, A5, C6 = 392.00, 523.25, 659.26, 783.99, 880.00, 1046.50


@dataclass(frozen=True)
class Instrument:
    harmonic_amplitudes: tuple[float, ...]
    decay_rate: float
    note_seconds: float


@dataclass(frozen=True)
class Sound:
    instrument: Instrument
    # (start in seconds, frequency in hertz)
    notes: list[tuple[float, float]]
    duration_seconds: float
    peak_amplitude: float


BELL = Instrument((1, 0.35, 0.12, 0.08), decay_rate=3.5, note_seconds=1.1)
SOFT_TONE = Instrument((1, 0.1), decay_rate=1.2, note_seconds=0.9)
ALARM_PULSE = Instrument((1, 0.6, 0.5, 0.3, 0.2), decay_rate=0.3, note_seconds=0.17)

SOUNDS = {
    "ring": Sound(
        BELL,
        [(0, C5), (0.18, E5), (0.36, G5), (0.54, C6), (0.9, A5), (1.08, C6), (1.26, G5)],
        duration_seconds=3,
        peak_amplitude=0.9,
    ),
    "ringback": Sound(SOFT_TONE, [(0, G4), (0.25, C5)], duration_seconds=3, peak_amplitude=0.4),
    "chime": Sound(BELL, [(0, G5), (0.2, C6)], duration_seconds=1.4, peak_amplitude=0.7),
    "alarm": Sound(
        ALARM_PULSE,
        [(0, C5), (0.22, A5), (0.44, E5), (0.88, A5), (1.1, E5)],
        duration_seconds=1.8,
        peak_amplitude=0.98,
    ),
}


def compute_sample(instrument: Instrument, frequency: float, time: float) -> float:
    envelope = min(1, time / ATTACK_SECONDS, (instrument.note_seconds - time) / RELEASE_SECONDS)
    return envelope * sum(
        amplitude
        * math.exp(-instrument.decay_rate * harmonic * time)
        * math.sin(math.tau * frequency * harmonic * time)
        for harmonic, amplitude in enumerate(instrument.harmonic_amplitudes, start=1)
    )


def render_sound(sound: Sound) -> bytes:
    samples = [0.0] * round(sound.duration_seconds * SAMPLE_RATE)
    for start_seconds, frequency in sound.notes:
        offset = round(start_seconds * SAMPLE_RATE)
        for index in range(round(sound.instrument.note_seconds * SAMPLE_RATE)):
            time = index / SAMPLE_RATE
            samples[offset + index] += compute_sample(sound.instrument, frequency, time)
    gain = sound.peak_amplitude * 32767 / max(map(abs, samples))
    return struct.pack(f"<{len(samples)}h", *(round(sample * gain) for sample in samples))


def write_wave_file(path: Path, frames: bytes) -> None:
    with wave.open(str(path), "wb") as wave_file:
        wave_file.setnchannels(1)
        wave_file.setsampwidth(2)
        wave_file.setframerate(SAMPLE_RATE)
        wave_file.writeframes(frames)


def main() -> None:
    for name, sound in SOUNDS.items():
        write_wave_file(APP_SOUND_DIRECTORY / f"{name}.wav", render_sound(sound))
    for name in NOTIFICATION_SOUND_NAMES:
        shutil.copy(APP_SOUND_DIRECTORY / f"{name}.wav", ANDROID_SOUND_DIRECTORY)


if __name__ == "__main__":
    main()
