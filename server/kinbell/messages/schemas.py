from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from kinbell.groups.schemas import MemberProfileSchema
from kinbell.media.schemas import MediaSchema, MediaUrlField
from kinbell.paging import PageQuerySchema, PageSchema
from kinbell.schemas import CamelCaseSchema, TextField, TimestampField

MAX_TEXT_LENGTH = 200


class MessageSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    patient_id = fields.UUID(required=True)
    patient_name = fields.String(required=True, attribute="patient.display_name")
    from_id = fields.UUID(required=True, attribute="sender_id")
    sender = fields.Nested(MemberProfileSchema, required=True)
    text = fields.String(required=True)
    video_url = MediaUrlField("video_id", allow_none=True)
    video = fields.Nested(MediaSchema, required=True, allow_none=True)
    show_until = TimestampField(required=True)
    created_at = TimestampField(required=True)


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema), required=True)


class MessageQuerySchema(PageQuerySchema):
    patient_id = fields.UUID(load_default=None)


class MessageCreationSchema(CamelCaseSchema):
    client_id = fields.UUID(required=True, metadata={"description": "The idempotency key."})
    patient_id = fields.UUID(required=True)
    text = TextField(MAX_TEXT_LENGTH, min_length=0, load_default="")
    video_id = fields.UUID(load_default=None)
    show_until = TimestampField(required=True)

    @validates_schema
    def validate_content(self, message: dict[str, Any], **_options: Any) -> None:
        if not message["text"] and not message["video_id"]:
            raise ValidationError("Must not be empty unless videoId is given.", "text")
