from marshmallow import fields, validate

from kinbell.groups.schemas import MemberSchema
from kinbell.paging import RosterQuerySchema
from kinbell.push.reachability import ReachabilityStatus
from kinbell.schemas import CamelCaseSchema, EnumField

MAX_MESSAGE_ID = 2**63 - 1


class WakeSettingsSchema(CamelCaseSchema):
    can_notify = fields.Boolean(required=True)
    can_use_full_screen = fields.Boolean(required=True)
    is_battery_exempt = fields.Boolean(required=True)


class PushTokenSchema(CamelCaseSchema):
    push_token = fields.String(required=True, allow_none=True)


class PushStreamQuerySchema(CamelCaseSchema):
    after_id = fields.Integer(load_default=0, validate=validate.Range(0, MAX_MESSAGE_ID))


class PushRequestSchema(CamelCaseSchema):
    # Calls and alerts are pushed by the server alone, so that no client can forge one.
    kind = fields.String(required=True, validate=validate.OneOf(["test"]))


class ReachabilityQuerySchema(RosterQuerySchema):
    is_wakeable = fields.Boolean(
        load_default=None, metadata={"description": "The status is `reachable` or `restricted`."}
    )


class StaffReachabilitySchema(CamelCaseSchema):
    member = fields.Nested(MemberSchema, required=True)
    status = EnumField(ReachabilityStatus, required=True)
