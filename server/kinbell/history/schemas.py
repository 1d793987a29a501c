from typing import Any
from zoneinfo import ZoneInfo

from marshmallow import ValidationError, fields, validate, validates_schema

from kinbell.calls.models import Call, CallKind, CallState, EndReason
from kinbell.history.filters import MAX_DATE, MIN_DATE
from kinbell.history.time_zones import get_utc_offset_minutes
from kinbell.nurse_calls.models import NurseCall
from kinbell.nurse_calls.schemas import ListedNurseCallSchema
from kinbell.paging import PageQuerySchema, PageSchema
from kinbell.schemas import CamelCaseSchema, EnumField, TimestampField

MAX_DAY_COUNT = 366
_UTC_OFFSET_METADATA = {
    "type": "integer",
    "description": "The offset of the group's time zone at the time of the record.",
}


class HistoryFilterSchema(CamelCaseSchema):
    first_date = fields.Date(data_key="from", metadata={"description": "Inclusive."})
    last_date = fields.Date(data_key="to", metadata={"description": "Inclusive."})
    day_count = fields.Integer(
        data_key="days",
        validate=validate.Range(1, MAX_DAY_COUNT),
        metadata={"description": "The number of days up to and including today."},
    )
    member_id = fields.UUID()

    @validates_schema
    def validate_dates(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if "day_count" in data and data.keys() & {"first_date", "last_date"}:
            raise ValidationError("Give either days, or from and to.", "days")
        first_date, last_date = data.get("first_date", MIN_DATE), data.get("last_date", MAX_DATE)
        if not MIN_DATE <= first_date <= last_date <= MAX_DATE:
            raise ValidationError(f"Must satisfy {MIN_DATE} <= from <= to <= {MAX_DATE}.", "from")


class HistoryQuerySchema(HistoryFilterSchema, PageQuerySchema):
    pass


class CallRecordParticipantSchema(CamelCaseSchema):
    member_id = fields.UUID(required=True)
    display_name = fields.String(attribute="member.display_name", required=True)
    joined_at = TimestampField(required=True, allow_none=True)
    end_reason = EnumField(EndReason, required=True, allow_none=True)


class CallRecordSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    kind = EnumField(CallKind, required=True)
    state = EnumField(CallState, required=True)
    caller_id = fields.UUID(required=True)
    callee_ids = fields.List(fields.UUID(), required=True)
    nurse_call_id = fields.UUID(required=True, allow_none=True)
    answered_by_id = fields.UUID(required=True, allow_none=True)
    started_at = TimestampField(attribute="created_at", required=True)
    answered_at = TimestampField(required=True, allow_none=True)
    ended_at = TimestampField(required=True, allow_none=True)
    duration_seconds = fields.Integer(data_key="durationSec", required=True)
    end_reason = EnumField(EndReason, required=True, allow_none=True)
    participants = fields.List(fields.Nested(CallRecordParticipantSchema), required=True)
    utc_offset_minutes = fields.Method("get_offset", required=True, metadata=_UTC_OFFSET_METADATA)

    def get_offset(self, call: Call) -> int:
        return get_utc_offset_minutes(call.created_at, ZoneInfo(call.caller.group.time_zone))


class NurseCallRecordSchema(ListedNurseCallSchema):
    utc_offset_minutes = fields.Method("get_offset", required=True, metadata=_UTC_OFFSET_METADATA)

    def get_offset(self, nurse_call: NurseCall) -> int:
        time_zone = ZoneInfo(nurse_call.patient.group.time_zone)
        return get_utc_offset_minutes(nurse_call.received_at, time_zone)


class CallRecordPageSchema(PageSchema):
    items = fields.List(fields.Nested(CallRecordSchema), required=True)


class NurseCallRecordPageSchema(PageSchema):
    items = fields.List(fields.Nested(NurseCallRecordSchema), required=True)


class GroupSummarySchema(CamelCaseSchema):
    call_count = fields.Integer(required=True)
    missed_call_count = fields.Integer(required=True)
    median_answer_seconds = fields.Float(required=True, allow_none=True)
    photo_count = fields.Integer(required=True)
    showing_message_count = fields.Integer(required=True)


class TimeZoneSchema(CamelCaseSchema):
    name = fields.String(required=True)
    utc_offset_minutes = fields.Integer(required=True)
