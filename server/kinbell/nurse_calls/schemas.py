from marshmallow import fields, validate

from kinbell.devices.models import DeviceType
from kinbell.groups.members import MAX_MEMBER_COUNT
from kinbell.nurse_calls.models import NoCallReason, NurseCallKind, NurseCallState
from kinbell.schemas import CamelCaseSchema, EnumField, TextField, TimestampField

MAX_NOTE_LENGTH = 500


def _create_name_field(relationship_name: str) -> fields.String:
    return fields.String(
        attribute=f"{relationship_name}.display_name", allow_none=True, dump_default=None
    )


class NurseCallSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    kind = EnumField(NurseCallKind, required=True)
    state = EnumField(NurseCallState, required=True)
    patient_id = fields.UUID(required=True)
    patient_name = fields.String(attribute="patient.display_name", required=True)
    device_id = fields.UUID(required=True, allow_none=True)
    source_type = EnumField(DeviceType, required=True)
    source_label = fields.String(required=True)
    received_at = TimestampField(required=True)
    pressed_at = TimestampField(required=True)
    press_count = fields.Integer(required=True)
    recipients = fields.List(fields.UUID(), attribute="recipient_ids", required=True)
    is_escalated = fields.Boolean(required=True)
    no_call_reason = EnumField(NoCallReason, required=True, allow_none=True)
    alert_count = fields.Integer(required=True)
    ack_by = fields.UUID(attribute="acknowledged_by_id", required=True, allow_none=True)
    ack_by_name = _create_name_field("acknowledged_by")
    ack_at = TimestampField(attribute="acknowledged_at", required=True, allow_none=True)
    closed_by_name = _create_name_field("closed_by")
    closed_at = TimestampField(required=True, allow_none=True)
    note = fields.String(metadata={"description": "Absent from socket events."})


class ListedNurseCallSchema(NurseCallSchema):
    class Meta:
        # An emergency is addressed to all staff, so a list would grow with the group.
        exclude = ("recipients",)


class NurseCallClosureSchema(CamelCaseSchema):
    note = TextField(MAX_NOTE_LENGTH, min_length=0, multiline=True, load_default="")


class NurseRouteUpdateSchema(CamelCaseSchema):
    staff_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_MEMBER_COUNT)
    )


class NurseRouteSchema(CamelCaseSchema):
    device_id = fields.UUID(attribute="device.id", required=True)
    device_label = fields.String(attribute="device.label", required=True)
    patient_id = fields.UUID(attribute="device.patient_id", required=True)
    patient_name = fields.String(attribute="device.patient.display_name", required=True)
    staff_ids = fields.List(fields.UUID(), attribute="route.staff_ids", required=True)
    needs_review = fields.Boolean(attribute="route.needs_review", required=True)


class NurseRouteSummarySchema(CamelCaseSchema):
    route_count = fields.Integer(required=True)
    needs_review_count = fields.Integer(required=True)
