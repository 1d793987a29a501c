from marshmallow import fields

from kinbell.calls.models import (
    Call,
    CallKind,
    CallState,
    EndReason,
    ParticipantState,
    TrackState,
)
from kinbell.clock import get_current_time
from kinbell.groups.models import Role
from kinbell.groups.schemas import MemberProfileSchema
from kinbell.paging import RosterQuerySchema
from kinbell.schemas import CamelCaseSchema, EnumField, TimestampField, validate_json_value

# Every recipient is sent the payload, so a full list would make a ring's cost quadratic.
MAX_LISTED_RECIPIENT_COUNT = 3


class LiveParticipantSchema(CamelCaseSchema):
    member_id = fields.UUID()
    display_name = fields.String(attribute="member.display_name")
    role = EnumField(Role, attribute="member.role")
    avatar_id = fields.UUID(attribute="member.avatar_id")
    avatar_url = fields.Pluck(MemberProfileSchema, "avatar_url", attribute="member")
    state = EnumField(ParticipantState)
    end_reason = EnumField(EndReason)
    invited_by_id = fields.UUID()
    session_id = fields.UUID()
    auto_answer_session_id = fields.UUID()
    rejoin_count = fields.Integer()
    is_holding = fields.Boolean()
    is_online = fields.Boolean()
    is_media_connected = fields.Boolean()
    is_reconnecting = fields.Boolean()
    audio = EnumField(TrackState)
    video = EnumField(TrackState)


class LiveCallSchema(CamelCaseSchema):
    """The payload of every call event and acknowledgement."""

    id = fields.UUID()
    version = fields.Integer()
    kind = EnumField(CallKind)
    state = EnumField(CallState)
    caller_id = fields.UUID()
    callee_ids = fields.List(fields.UUID())
    recipient_count = fields.Function(lambda call: len(call.recipient_ids))
    recipient_ids = fields.Method("list_first_recipient_ids")
    nurse_call_id = fields.UUID()
    answered_by_id = fields.UUID()
    started_at = TimestampField(attribute="created_at")
    answered_at = TimestampField()
    ended_at = TimestampField()
    duration_seconds = fields.Integer(data_key="durationSec")
    end_reason = EnumField(EndReason)
    ring_expires_at = TimestampField()
    server_time = TimestampField(dump_default=get_current_time)
    early_sessions = fields.Method("list_early_sessions")
    participants = fields.List(fields.Nested(LiveParticipantSchema))

    def list_first_recipient_ids(self, call: Call) -> list[str]:
        return [str(member_id) for member_id in call.recipient_ids[:MAX_LISTED_RECIPIENT_COUNT]]

    def list_early_sessions(self, call: Call) -> list[dict[str, str]]:
        return [
            {"sessionId": session_id, "memberId": member_id}
            for session_id, member_id in call.early_sessions.items()
        ]


class CallStateSchema(CamelCaseSchema):
    calls = fields.List(fields.Nested(LiveCallSchema))
    ice_servers = fields.Raw()
    server_time = TimestampField(dump_default=get_current_time)


class CallCommandSchema(CamelCaseSchema):
    call_id = fields.UUID(required=True)


class CallInviteSchema(CallCommandSchema):
    callee_ids = fields.List(fields.UUID(), load_default=list)


class CallMemberCommandSchema(CallCommandSchema):
    member_id = fields.UUID(required=True)


class CallHoldSchema(CallCommandSchema):
    is_held = fields.Boolean(required=True)


class CallMediaSchema(CallCommandSchema):
    audio = EnumField(TrackState, load_default=None)
    video = EnumField(TrackState, load_default=None)


class CallConnectionSchema(CallCommandSchema):
    is_media_connected = fields.Boolean(required=True)


class CallSignalSchema(CallCommandSchema):
    to_session_id = fields.UUID(required=True)
    data = fields.Dict(required=True, validate=validate_json_value)


class AutoAnswerQuerySchema(RosterQuerySchema):
    staff_id = fields.UUID(load_default=None)
    enabled = fields.Boolean(load_default=None)


class AutoAnswerUpdateSchema(CamelCaseSchema):
    enabled = fields.Boolean(required=True)


class AutoAnswerRuleSchema(AutoAnswerUpdateSchema):
    patient_id = fields.UUID(required=True)
    staff_id = fields.UUID(required=True)


live_call_schema = LiveCallSchema()
