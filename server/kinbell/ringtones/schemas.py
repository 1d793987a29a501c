from marshmallow import fields

from kinbell.media.schemas import MediaUrlField
from kinbell.schemas import CamelCaseSchema, TextField

MAX_RINGTONE_NAME_LENGTH = 60


class RingtoneSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    member_id = fields.UUID(required=True)
    slot = fields.Integer(required=True)
    name = fields.String(required=True)
    is_selected = fields.Boolean(required=True)
    duration_seconds = fields.Float(required=True, attribute="media.duration_seconds")
    file_url = MediaUrlField("media_id")


class RingtoneCreationSchema(CamelCaseSchema):
    media_id = fields.UUID(required=True)
    name = TextField(MAX_RINGTONE_NAME_LENGTH, required=True)


class RingtoneSelectionSchema(CamelCaseSchema):
    ringtone_id = fields.UUID(required=True, allow_none=True)
