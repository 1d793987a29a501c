"""Field-by-field access to a gateway's body, so that one invalid field cannot lose a press."""

import json
from datetime import datetime, timedelta
from typing import Any

from marshmallow import ValidationError, fields, validate

from kinbell.devices.schemas import ExternalIdField
from kinbell.errors import InvalidInputError
from kinbell.schemas import HalfWidthTextField, TimestampField
from kinbell.sensors.kinds import QUANTITIES, SensorKind

# An older timestamp comes from a clock that was never set.
MAX_MESSAGE_AGE = timedelta(days=30)

CO2_PPM = fields.Float(validate=validate.Range(*QUANTITIES[SensorKind.CO2].valid_range))
EXTERNAL_ID = ExternalIdField()
PERCENTAGE = fields.Float(validate=validate.Range(0, 100))
TEXT = HalfWidthTextField(128, min_length=0)
TIMESTAMP = TimestampField()


class GatewayMessage:
    """A JSON object whose fields are addressed by dotted paths."""

    def __init__(self, data: bytes, received_at: datetime) -> None:
        try:
            self.body = json.loads(data.decode("utf-8-sig", errors="replace"), strict=False)
        except ValueError as error:
            raise InvalidInputError({"json": [f"The body must be UTF-8 JSON: {error}"]}) from error
        if not isinstance(self.body, dict):
            raise InvalidInputError({"json": ["The body must be one JSON object."]})
        self.received_at = received_at
        self.ignored_fields: dict[str, Any] = {}

    def get_value(self, path: str) -> Any:
        """Return the unvalidated value at `path`, or None."""
        value: Any = self.body
        for key in path.split("."):
            value = value.get(key) if isinstance(value, dict) else None
        return value

    def read_required(self, path: str, field: fields.Field[Any]) -> Any:
        try:
            return _deserialize(self.get_value(path), field)
        except ValidationError as error:
            raise InvalidInputError({path: error.messages}) from error

    def read_optional(self, path: str, field: fields.Field[Any]) -> Any:
        return self.parse_optional(path, self.get_value(path), field)

    def parse_optional(self, path: str, value: Any, field: fields.Field[Any]) -> Any:
        """Return None if `value` is None or invalid. `ignored_fields` lists an invalid `path`."""
        try:
            return None if value is None else _deserialize(value, field)
        except ValidationError as error:
            self.ignored_fields[path] = error.messages
            return None

    def read_time(self, path: str, field: fields.Field[Any] = TIMESTAMP) -> datetime:
        return self.correct_time(self.read_optional(path, field))

    def correct_time(self, time: datetime | None) -> datetime:
        """Replace a missing or impossible time with the arrival time.

        A reading dated in the future would hide every later one.
        """
        if time and self.received_at - MAX_MESSAGE_AGE < time < self.received_at:
            return time
        return self.received_at


def _deserialize(value: Any, field: fields.Field[Any]) -> Any:
    if value is None:
        raise ValidationError("Missing data for required field.")
    # Gateways send ids and flags as strings, numbers or booleans, and integers as floats.
    if isinstance(field, fields.String) and isinstance(value, int | float):
        value = str(value).removesuffix(".0")
    return field.deserialize(value)
