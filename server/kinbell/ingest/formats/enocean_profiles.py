"""The meaning of an EnOcean telegram under each supported equipment profile."""

from datetime import datetime

from kinbell.devices.models import EnOceanProfile
from kinbell.ingest.uplink import Payload, Signal, Telegram
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.readings import Reading

RORG_RPS = 0xF6
RORG_4BS = 0xA5
RORG_UTE = 0xD4
RORG_SIGNAL = 0xD0

PRESS_MASKS: dict[EnOceanProfile | None, int] = {
    EnOceanProfile.F6_01_01: 0x10,
    EnOceanProfile.F6_02_01: 0x10,
    EnOceanProfile.F6_02_02: 0x10,
    EnOceanProfile.F6_02_04: 0x80,
}
# Without a switch profile, a telegram is a press if it is one under any profile.
ANY_PRESS_MASK = 0x90
# Clear in DB0 of a teach-in telegram.
DATA_TELEGRAM_MASK = 0x08


def decode_telegram(
    telegram: Telegram, profile: EnOceanProfile | None, occurred_at: datetime
) -> Payload:
    if telegram.rorg in (RORG_UTE, RORG_SIGNAL):
        return Payload(Signal.OTHER)
    if telegram.rorg == RORG_RPS and len(telegram.data) == 1:
        return Payload(_decode_switch(telegram.data[0], profile))
    if telegram.rorg == RORG_4BS and len(telegram.data) == 4:
        return _decode_sensor(telegram.data, profile, occurred_at)
    return Payload(Signal.UNDECODABLE)


def _decode_switch(byte: int, profile: EnOceanProfile | None) -> Signal:
    if byte & PRESS_MASKS.get(profile, ANY_PRESS_MASK):
        return Signal.PRESS
    # A press under another profile suggests that the stored profile is wrong.
    return Signal.UNDECODABLE if byte & ANY_PRESS_MASK else Signal.OTHER


def _decode_sensor(data: bytes, profile: EnOceanProfile | None, measured_at: datetime) -> Payload:
    _db3, db2, db1, db0 = data
    if not db0 & DATA_TELEGRAM_MASK:
        return Payload(Signal.OTHER)
    match profile:
        case EnOceanProfile.A5_07_01:
            kind, value = SensorKind.MOTION, int(db1 >= 128)
        case EnOceanProfile.A5_07_02 | EnOceanProfile.A5_07_03:
            kind, value = SensorKind.MOTION, int(db0 >= 0x80)
        case EnOceanProfile.A5_09_04:
            kind, value = SensorKind.CO2, db2 * 10
        case EnOceanProfile.A5_09_08 | EnOceanProfile.A5_09_09:
            kind, value = SensorKind.CO2, round(db1 * 2000 / 255)
        case _:
            return Payload(Signal.UNDECODABLE)
    return Payload(Signal.HEARTBEAT, [Reading(kind, value, measured_at)])
