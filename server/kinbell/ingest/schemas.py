from enum import StrEnum
from typing import Any

from marshmallow import EXCLUDE, fields, pre_load, validate

from kinbell.ingest.uplink import Signal
from kinbell.schemas import CamelCaseSchema, EnumField, TextField, TimestampField
from kinbell.sensors.kinds import SensorKind

MAX_READING_COUNT = 100

SIGNALS_BY_EVENT = {
    "press": Signal.PRESS,
    "pressed": Signal.PRESS,
    "release": Signal.OTHER,
    "released": Signal.OTHER,
    "heartbeat": Signal.HEARTBEAT,
}


class Outcome(StrEnum):
    PRESS = "press"
    TEST = "test"
    DUPLICATE = "duplicate"
    FAULT = "fault"
    RECORDED = "recorded"
    UNKNOWN_DEVICE = "unknownDevice"
    IGNORED = "ignored"


class GatewayReadingSchema(CamelCaseSchema):
    class Meta:
        unknown = EXCLUDE

    kind = EnumField(SensorKind, required=True)
    value = fields.Float(required=True)
    unit = TextField(32, min_length=0, allow_none=True)
    at = TimestampField(allow_none=True)

    @pre_load
    def normalize_reading(self, reading: Any, **_kwargs: Any) -> Any:
        """Accept `kind` in any letter case, and a boolean `value` for motion."""
        if not isinstance(reading, dict) or not isinstance(reading.get("kind"), str):
            return reading
        reading = {**reading, "kind": reading["kind"].strip().lower()}
        if reading["kind"] == SensorKind.MOTION and isinstance(reading.get("value"), bool):
            reading["value"] = int(reading["value"])
        return reading


class GatewayEventSchema(CamelCaseSchema):
    """Documents the body of `POST /ingest/events`, which is validated one field at a time."""

    class Meta:
        unknown = EXCLUDE

    device_id = fields.String(required=True)
    event = fields.String(validate=validate.OneOf(SIGNALS_BY_EVENT))
    event_id = fields.String()
    at = TimestampField()
    battery_percent = fields.Float()
    readings = fields.List(
        fields.Nested(GatewayReadingSchema), validate=validate.Length(max=MAX_READING_COUNT)
    )


class IngestResultSchema(CamelCaseSchema):
    outcome = EnumField(Outcome, required=True)
    ignored_fields = fields.Dict(
        keys=fields.String(),
        required=True,
        metadata={"description": "The path and errors of each invalid optional field."},
    )
