"""The format-independent description of a gateway's message."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from kinbell.devices.models import GatewayFormat
from kinbell.sensors.readings import Reading

# Without a message id, equal messages that arrive within this window are one press.
RADIO_COPY_WINDOW = timedelta(seconds=1)
LOW_BATTERY_PERCENT = 20
RECOVERED_BATTERY_PERCENT = 35


class Signal(StrEnum):
    PRESS = "press"
    # A message that the device sent on its own schedule.
    HEARTBEAT = "heartbeat"
    UNDECODABLE = "undecodable"
    # A release, a teach-in or a network join.
    OTHER = "other"


@dataclass(frozen=True)
class Battery:
    # None between the low and recovered levels, where the previous state holds.
    is_low: bool | None
    percent: int | None = None
    volts: float | None = None


@dataclass(frozen=True)
class Payload:
    signal: Signal
    readings: Sequence[Reading] = ()
    battery: Battery | None = None
    # A field that no supported decoder produces is set. From a button, it may be a press.
    has_unknown_field: bool = False


@dataclass(frozen=True)
class Telegram:
    """Raw EnOcean data, whose meaning depends on the device's stored profile."""

    rorg: int
    data: bytes


@dataclass(frozen=True)
class Identity:
    """Messages with equal keys and timestamps at most `window` apart are copies."""

    key: str
    timestamp: datetime
    window: timedelta

    def build_interval_key(self, offset: int = 0) -> str:
        """Name `key` and the `window`-long interval that lies `offset` after the timestamp's.

        Messages with the same interval key are copies. A copy can also be in an adjacent interval.
        """
        interval_index = int(self.timestamp.timestamp() // self.window.total_seconds())
        return f"{self.key}:{interval_index + offset}"


@dataclass(frozen=True)
class Uplink:
    gateway_format: GatewayFormat
    external_id: str
    occurred_at: datetime
    identity: Identity
    content: Payload | Telegram


def classify_battery(level: float, low_level: float, recovered_level: float) -> bool | None:
    """Return the value of `Battery.is_low`."""
    if level <= low_level:
        return True
    return False if level >= recovered_level else None


def build_percent_battery(percent: float | None) -> Battery | None:
    if percent is None:
        return None
    is_low = classify_battery(percent, LOW_BATTERY_PERCENT, RECOVERED_BATTERY_PERCENT)
    return Battery(is_low, percent=round(percent))
