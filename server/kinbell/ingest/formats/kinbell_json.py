"""Kinbell's own JSON, for receivers that have no standard format."""

from datetime import datetime, timedelta

from marshmallow import ValidationError, fields, validate

from kinbell.devices.models import GatewayFormat
from kinbell.errors import InvalidInputError
from kinbell.ingest.message import EXTERNAL_ID, PERCENTAGE, TEXT, GatewayMessage
from kinbell.ingest.schemas import MAX_READING_COUNT, SIGNALS_BY_EVENT, GatewayReadingSchema
from kinbell.ingest.uplink import (
    RADIO_COPY_WINDOW,
    Identity,
    Payload,
    Signal,
    Uplink,
    build_percent_battery,
)
from kinbell.sensors.kinds import convert_value
from kinbell.sensors.readings import Reading

# Bounded, because an id may be a counter that restarts with the gateway.
EVENT_ID_WINDOW = timedelta(minutes=10)

_READING_LIST = fields.List(
    fields.Raw(allow_none=True), validate=validate.Length(max=MAX_READING_COUNT)
)
_reading_schema = GatewayReadingSchema()


def parse_kinbell_event(message: GatewayMessage) -> Uplink:
    external_id = message.read_required("deviceId", EXTERNAL_ID)
    occurred_at = message.read_time("at")
    signal = _read_signal(message)
    readings = _read_readings(message, occurred_at)
    if signal == Signal.HEARTBEAT and message.get_value("readings") and not readings:
        raise InvalidInputError(message.ignored_fields)
    battery = build_percent_battery(message.read_optional("batteryPercent", PERCENTAGE))
    event_id = message.read_optional("eventId", TEXT) or ""
    window = EVENT_ID_WINDOW if event_id else RADIO_COPY_WINDOW
    return Uplink(
        GatewayFormat.KINBELL,
        external_id,
        occurred_at,
        Identity(event_id, message.received_at, window),
        Payload(signal, readings, battery),
    )


def _read_signal(message: GatewayMessage) -> Signal:
    if message.get_value("event") is None and message.get_value("readings"):
        return Signal.HEARTBEAT
    event = (message.read_optional("event", TEXT) or "").lower()
    if event not in SIGNALS_BY_EVENT:
        message.ignored_fields["event"] = ["Must be one of: press, release, heartbeat."]
        return Signal.UNDECODABLE
    return SIGNALS_BY_EVENT[event]


def _read_readings(message: GatewayMessage, occurred_at: datetime) -> list[Reading]:
    readings = []
    for index, item in enumerate(message.read_optional("readings", _READING_LIST) or []):
        try:
            reading = _reading_schema.load(item)
            value = convert_value(reading["kind"], reading["value"], reading.get("unit") or "")
        except ValidationError as error:
            message.ignored_fields[f"readings.{index}"] = error.normalized_messages()
        else:
            measured_at = message.correct_time(reading.get("at") or occurred_at)
            readings.append(Reading(reading["kind"], value, measured_at))
    return readings
