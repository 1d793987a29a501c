from marshmallow import fields

from kinbell.notices.models import NoticeKind
from kinbell.schemas import CamelCaseSchema, EnumField, TimestampField


class NoticeDetailsSchema(CamelCaseSchema):
    """An excursion has `sensorKind`, `level` and `value`; silence and inactivity have `hours`."""

    sensor_kind = fields.String()
    level = fields.String()
    value = fields.Float()
    hours = fields.Integer()


class NoticeSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    kind = EnumField(NoticeKind, required=True)
    subject_id = fields.UUID(required=True)
    patient_id = fields.UUID(required=True)
    patient_name = fields.String(attribute="patient.display_name", required=True)
    device_id = fields.UUID(required=True, allow_none=True)
    device_label = fields.String(attribute="device.label")
    details = fields.Nested(NoticeDetailsSchema, required=True)
    created_at = TimestampField(required=True)
    is_dismissed = fields.Boolean(required=True)
    resolved_at = TimestampField(required=True, allow_none=True)
