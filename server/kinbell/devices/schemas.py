import re
from typing import Any

from marshmallow import fields, validate

from kinbell.devices.models import GATEWAY_DEVICE_TYPES, DeviceType, EnOceanProfile, GatewayFormat
from kinbell.schemas import (
    CamelCaseSchema,
    EnumField,
    HalfWidthTextField,
    TextField,
    TimestampField,
    normalize_hyphens,
)

MAX_LABEL_LENGTH = 60
MAX_EXTERNAL_ID_LENGTH = 64
MAX_SILENCE_TIMEOUT_HOURS = 30 * 24

_HEXADECIMAL_ID = re.compile(r"(0X)?[0-9A-F]{2}([:-]?[0-9A-F]{2}){3,7}")


class ExternalIdField(HalfWidthTextField):
    """A device id in upper case without spaces; a hexadecimal id also loses its separators.

    Other ids keep theirs, because `1-23` and `12-3` can be different transmitters.
    """

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EXTERNAL_ID_LENGTH, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = normalize_hyphens("".join(super()._deserialize(*args, **kwargs).upper().split()))
        return re.sub("0X|[:-]", "", text) if _HEXADECIMAL_ID.fullmatch(text) else text


class DeviceSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    patient_id = fields.UUID(required=True)
    type = EnumField(DeviceType, required=True)
    external_id = fields.String(required=True)
    label = fields.String(required=True)
    session_id = fields.UUID(required=True, allow_none=True)
    enocean_profile = EnumField(EnOceanProfile, required=True, allow_none=True)
    silence_timeout_hours = fields.Integer(required=True, allow_none=True)
    reports_regularly = fields.Boolean(required=True)
    last_seen_at = TimestampField(required=True, allow_none=True)
    battery_percent = fields.Integer(required=True, allow_none=True)
    battery_volts = fields.Float(required=True, allow_none=True)
    is_battery_low = fields.Boolean(required=True)
    test_expires_at = TimestampField(required=True, allow_none=True)
    tested_at = TimestampField(required=True, allow_none=True)


class DeviceSummarySchema(CamelCaseSchema):
    device_count = fields.Integer(required=True)
    gateway_device_count = fields.Integer(required=True)
    push_button_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "The oldest push button."}
    )
    tested_patient_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "The patient of the oldest button that is known to work."},
    )


class DeviceUpdateSchema(CamelCaseSchema):
    label = TextField(MAX_LABEL_LENGTH)
    external_id = ExternalIdField()
    enocean_profile = EnumField(EnOceanProfile, allow_none=True)
    silence_timeout_hours = fields.Integer(
        strict=True, allow_none=True, validate=validate.Range(1, MAX_SILENCE_TIMEOUT_HOURS)
    )


class DeviceCreationSchema(DeviceUpdateSchema):
    type = EnumField(DeviceType, required=True, validate=validate.OneOf(GATEWAY_DEVICE_TYPES))
    patient_id = fields.UUID(required=True)
    label = TextField(MAX_LABEL_LENGTH, required=True)
    external_id = ExternalIdField(required=True)


class UnknownDeviceSchema(CamelCaseSchema):
    external_id = fields.String(required=True)
    gateway_format = EnumField(GatewayFormat, required=True)
    last_seen_at = TimestampField(required=True)
    last_pressed_at = TimestampField(required=True, allow_none=True)


class GatewayKeySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    label = fields.String(required=True)
    secret_suffix = fields.String(required=True)
    created_at = TimestampField(required=True)
    last_used_at = TimestampField(required=True, allow_none=True)


class GatewayKeyCreationSchema(CamelCaseSchema):
    label = TextField(MAX_LABEL_LENGTH, required=True)


class IssuedGatewayKeySchema(CamelCaseSchema):
    key = fields.Nested(GatewayKeySchema, required=True)
    secret = fields.String(required=True)
    ingest_url = fields.String(
        required=True, metadata={"description": "The public URL prefix of the ingest routes."}
    )
