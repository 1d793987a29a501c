from marshmallow import fields, validate

from kinbell.schemas import CamelCaseSchema

MAX_INACTIVITY_HOURS = 72


class InactivityRuleSchema(CamelCaseSchema):
    hours = fields.Integer(
        required=True,
        allow_none=True,
        strict=True,
        validate=validate.Range(1, MAX_INACTIVITY_HOURS),
        metadata={"description": "Null when the rule is off."},
    )
