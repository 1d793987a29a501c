from typing import Any
from uuid import UUID

from marshmallow import fields, validate

from kinbell.media.limits import MAX_UPLOAD_MEGABYTES
from kinbell.media.models import MediaKind, MediaState
from kinbell.media.storage import ORIGINAL_FILE, THUMBNAIL_FILE
from kinbell.schemas import CamelCaseSchema, EnumField
from kinbell.signing import build_media_url


class MediaUrlField(fields.String):
    """Serializes the media id in `attribute` as a signed download URL."""

    variant = ORIGINAL_FILE

    def __init__(self, attribute: str, **kwargs: Any) -> None:
        super().__init__(attribute=attribute, required=True, dump_only=True, **kwargs)

    def _serialize(self, value: UUID | None, *args: Any, **kwargs: Any) -> str | None:  # type: ignore[override]
        return build_media_url(value, self.variant) if value else None


class ThumbnailUrlField(MediaUrlField):
    variant = THUMBNAIL_FILE


class MediaSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    kind = EnumField(MediaKind, required=True)
    state = EnumField(MediaState, required=True)
    content_type = fields.String(required=True)
    width = fields.Integer(required=True, allow_none=True)
    height = fields.Integer(required=True, allow_none=True)
    duration_seconds = fields.Float(required=True, allow_none=True)
    url = MediaUrlField("id")
    thumbnail_url = ThumbnailUrlField("id", metadata={"description": "404 for a ringtone."})


class UploadQuerySchema(CamelCaseSchema):
    kind = fields.String(
        required=True, validate=validate.OneOf(list(map(str, MAX_UPLOAD_MEGABYTES)))
    )
    client_id = fields.UUID(required=True, metadata={"description": "The idempotency key."})


class AvatarUpdateSchema(CamelCaseSchema):
    media_id = fields.UUID(required=True, allow_none=True)
