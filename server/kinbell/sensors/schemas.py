from marshmallow import fields, validate

from kinbell.schemas import CamelCaseSchema, EnumField, TimestampField
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.models import SensorLevel


class SensorBucketSchema(CamelCaseSchema):
    starts_at = TimestampField(required=True)
    mean = fields.Float(required=True)
    minimum = fields.Float(required=True)
    maximum = fields.Float(required=True)
    total = fields.Float(required=True)


class SensorThresholdsSchema(CamelCaseSchema):
    low_threshold = fields.Float(required=True, allow_none=True)
    high_threshold = fields.Float(required=True, allow_none=True)


class SensorSchema(SensorThresholdsSchema):
    id = fields.UUID(required=True)
    device_id = fields.UUID(required=True)
    device_label = fields.String(attribute="device.label", required=True)
    patient_id = fields.UUID(attribute="device.patient_id", required=True)
    kind = EnumField(SensorKind, required=True)
    value = fields.Float(required=True)
    unit = fields.String(required=True)
    level = EnumField(SensorLevel, required=True)
    measured_at = TimestampField(required=True)
    last_motion_at = TimestampField(required=True, allow_none=True)
    recent_buckets = fields.List(
        fields.Nested(SensorBucketSchema),
        required=True,
        metadata={"description": "The last two hours."},
    )


class SensorSummaryQuerySchema(CamelCaseSchema):
    stale_after_minutes = fields.Integer(required=True, validate=validate.Range(1, 24 * 60))


class SensorSummarySchema(CamelCaseSchema):
    sensor_count = fields.Integer(required=True)
    high_count = fields.Integer(required=True)
    low_count = fields.Integer(required=True)
    stale_count = fields.Integer(required=True)
