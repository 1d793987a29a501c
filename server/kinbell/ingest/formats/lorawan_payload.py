"""The fields that vendors' LoRaWAN payload decoders produce."""

import re
from datetime import datetime
from typing import Any

from marshmallow import fields, validate

from kinbell.ingest.message import CO2_PPM, PERCENTAGE, TEXT, GatewayMessage
from kinbell.ingest.uplink import Battery, Payload, Signal, build_percent_battery, classify_battery
from kinbell.sensors.kinds import QUANTITIES, SensorKind
from kinbell.sensors.readings import Reading

_MILESIGHT_PRESSES = {"short", "long", "double", "short press", "long press", "double press"}

# Each field maps to its lower-case values that mean a press.
PRESS_VALUES_BY_FIELD = {
    "button": _MILESIGHT_PRESSES,
    "press": _MILESIGHT_PRESSES,
    "button_event.status": _MILESIGHT_PRESSES | {"1", "2", "3"},
    "Alarm": {"true", "1"},
}
IDLE_VALUES = {"false", "0"}

# A field of each start-up, history and configuration frame of the supported buttons.
_MILESIGHT_STATUS_FIELDS = {"ipso_version", "device_status", "reporting_interval"}
_DRAGINO_STATUS_FIELDS = {"SENSOR_MODEL", "DATALOG"}
_NETVOX_STATUS_FIELDS = {"SWver", "Cmd"}
STATUS_FIELDS = _MILESIGHT_STATUS_FIELDS | _DRAGINO_STATUS_FIELDS | _NETVOX_STATUS_FIELDS
BATTERY_FIELDS = {"battery", "BatV", "BAT", "Volt", "vdd"}
IGNORED_FIELDS = {"Device", "temperature", "humidity", "light", "daylight"}

# Each field maps to its units per volt, low voltage and recovered voltage.
VOLTAGE_FIELDS = {"BatV": (1, 2.4, 2.7), "vdd": (1000, 3.2, 3.5)}
NETVOX_VOLTAGE_LEVELS = (2.4, 2.8)

_NETVOX_VOLTAGE = re.compile(r"(?P<volts>\d{1,2}(\.\d+)?) ?(?P<warning>\(low battery\))?")
_VOLTAGE = fields.Float(validate=validate.Range(0, 20_000))
_MOTION = fields.Float(validate=validate.Range(*QUANTITIES[SensorKind.MOTION].valid_range))
_PIR_STATE = fields.Boolean(truthy={"trigger", 1}, falsy={"normal", "idle", 0})
_READING_FIELDS: dict[str, tuple[SensorKind, fields.Field[Any]]] = {
    "co2": (SensorKind.CO2, CO2_PPM),
    "motion": (SensorKind.MOTION, _MOTION),
    "pir": (SensorKind.MOTION, _PIR_STATE),
}


def decode_payload(message: GatewayMessage, path: str, occurred_at: datetime) -> Payload:
    """Interpret the decoded object at `path`."""
    readings = _read_readings(message, path, occurred_at)
    battery = _read_battery(message, path)
    if signal := _read_button_signal(message, path):
        return Payload(signal, readings, battery)

    decoded = message.get_value(path)
    names = set(decoded) if isinstance(decoded, dict) else set()
    if names & STATUS_FIELDS:
        return Payload(Signal.HEARTBEAT, readings, battery)
    if not readings and not names & BATTERY_FIELDS:
        return Payload(Signal.UNDECODABLE)
    unknown_names = names - BATTERY_FIELDS - IGNORED_FIELDS - set(_READING_FIELDS)
    has_unknown_field = not all(_is_idle_value(decoded[name]) for name in unknown_names)
    return Payload(Signal.HEARTBEAT, readings, battery, has_unknown_field)


def _is_idle_value(value: object) -> bool:
    return not value or str(value).lower() in IDLE_VALUES


def _read_button_signal(message: GatewayMessage, path: str) -> Signal | None:
    """Return None if the object has no button field."""
    values = {
        name: (message.read_optional(f"{path}.{name}", TEXT) or "").lower()
        for name in PRESS_VALUES_BY_FIELD
        if message.get_value(f"{path}.{name.partition('.')[0]}") is not None
    }
    if not values:
        return None
    if any(value in PRESS_VALUES_BY_FIELD[name] for name, value in values.items()):
        return Signal.PRESS
    return Signal.HEARTBEAT if IDLE_VALUES.issuperset(values.values()) else Signal.UNDECODABLE


def _read_readings(message: GatewayMessage, path: str, measured_at: datetime) -> list[Reading]:
    """Read CO2 and motion. A `temperature` here is the room's, not a vital sign."""
    readings = []
    for name, (kind, field) in _READING_FIELDS.items():
        value = message.read_optional(f"{path}.{name}", field)
        if value is not None:
            readings.append(Reading(kind, round(value), measured_at))
    return readings


def _read_battery(message: GatewayMessage, path: str) -> Battery | None:
    for name, (units_per_volt, low_volts, recovered_volts) in VOLTAGE_FIELDS.items():
        value = message.read_optional(f"{path}.{name}", _VOLTAGE)
        if value is not None:
            volts = value / units_per_volt
            return Battery(classify_battery(volts, low_volts, recovered_volts), volts=volts)
    if match := _NETVOX_VOLTAGE.fullmatch(message.read_optional(f"{path}.Volt", TEXT) or ""):
        volts = float(match["volts"])
        is_low = bool(match["warning"]) or classify_battery(volts, *NETVOX_VOLTAGE_LEVELS)
        return Battery(is_low, volts=volts)
    return build_percent_battery(message.read_optional(f"{path}.battery", PERCENTAGE))
