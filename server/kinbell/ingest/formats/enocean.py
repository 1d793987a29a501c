"""EnOcean telegrams that a bridge posts: ESP3 frames, IoT Connector and EnOcean over IP."""

from datetime import UTC, datetime
from typing import Any

from marshmallow import ValidationError, fields

from kinbell.devices.models import GatewayFormat
from kinbell.errors import InvalidInputError
from kinbell.ingest.formats.esp3 import parse_frame
from kinbell.ingest.message import CO2_PPM, EXTERNAL_ID, GatewayMessage
from kinbell.ingest.uplink import RADIO_COPY_WINDOW, Identity, Payload, Signal, Telegram, Uplink
from kinbell.schemas import HalfWidthTextField
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.readings import Reading

ROCKER_KEYS = ("buttonA0", "buttonAI", "buttonB0", "buttonBI", "multipleButtons")


class HexadecimalField(fields.Field[bytes]):
    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> bytes:
        text = HalfWidthTextField(2048).deserialize(value) or ""
        try:
            return bytes.fromhex(text)
        except ValueError as error:
            raise ValidationError("Must be pairs of hexadecimal digits.") from error


_HEXADECIMAL = HexadecimalField()
_EPOCH_SECONDS = fields.AwareDateTime("timestamp", default_timezone=UTC)
_FUNCTIONS = fields.List(fields.Raw(allow_none=True))


def parse_enocean_message(message: GatewayMessage) -> Uplink | None:
    """Return None for a message that no device transmitted."""
    if "frame" in message.body:
        return _parse_esp3_message(message)
    if "raw" in message.body or "telemetry" in message.body:
        return _parse_connector_message(message)
    if "telegram" in message.body:
        return _parse_over_ip_message(message)
    raise InvalidInputError({"json": ["The body must have frame, raw, telemetry or telegram."]})


def _parse_esp3_message(message: GatewayMessage) -> Uplink | None:
    try:
        packet = parse_frame(message.read_required("frame", _HEXADECIMAL))
    except ValueError as error:
        raise InvalidInputError({"frame": [str(error)]}) from error
    if packet is None:
        return None
    sender_id, telegram = packet
    return _build_uplink(message, sender_id, message.read_time("at"), telegram)


def _parse_connector_message(message: GatewayMessage) -> Uplink:
    id_path = "raw.sender" if message.get_value("raw.sender") else "sensor.id"
    sender_id = message.read_required(id_path, EXTERNAL_ID)
    occurred_at = message.read_time("raw.timestamp", _EPOCH_SECONDS)
    content = _read_functions(message, "telemetry.data", occurred_at) or _read_raw_data(message)
    return _build_uplink(message, sender_id, occurred_at, content)


def _parse_over_ip_message(message: GatewayMessage) -> Uplink | None:
    if message.get_value("telegram.direction") == "to":
        return None
    sender_id = message.read_required("telegram.deviceId", EXTERNAL_ID)
    occurred_at = message.read_time("telegram.timestamp")
    payload = _read_functions(message, "telegram.functions", occurred_at)
    return _build_uplink(message, sender_id, occurred_at, payload or _read_telegram_info(message))


def _read_functions(message: GatewayMessage, path: str, occurred_at: datetime) -> Payload | None:
    """Interpret the `{key, value}` list that the gateway decoded, if it has a known key."""
    values = {
        str(function.get("key")): str(function.get("value")).strip().lower()
        for function in message.read_optional(path, _FUNCTIONS) or []
        if isinstance(function, dict)
    }
    rocker_states = {values.get(key) for key in ROCKER_KEYS}
    if "pressed" in rocker_states:
        return Payload(Signal.PRESS)
    if "released" in rocker_states or values.get("learn") == "pressed":
        return Payload(Signal.OTHER)
    co2 = message.parse_optional(path, values.get("co2"), CO2_PPM)
    if co2 is None:
        return None
    return Payload(Signal.HEARTBEAT, [Reading(SensorKind.CO2, round(co2), occurred_at)])


def _read_raw_data(message: GatewayMessage) -> Payload | Telegram:
    data = message.read_optional("raw.data", _HEXADECIMAL)
    return Telegram(data[0], data[1:]) if data else Payload(Signal.UNDECODABLE)


def _read_telegram_info(message: GatewayMessage) -> Payload | Telegram:
    rorg = message.read_optional("telegram.telegramInfo.rorg", _HEXADECIMAL)
    data = message.read_optional("telegram.telegramInfo.data", _HEXADECIMAL)
    return Telegram(rorg[0], data) if rorg and data else Payload(Signal.UNDECODABLE)


def _build_uplink(
    message: GatewayMessage, sender_id: str, occurred_at: datetime, content: Payload | Telegram
) -> Uplink:
    # Telegrams have no counter, and a repeater's copy differs only in its hop count.
    identity = Identity("", message.received_at, RADIO_COPY_WINDOW)
    return Uplink(GatewayFormat.ENOCEAN, sender_id, occurred_at, identity, content)
