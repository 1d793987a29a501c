from marshmallow import fields, validate

from kinbell.albums.models import STROKE_COLORS
from kinbell.groups.models import Role
from kinbell.media.schemas import MediaUrlField, ThumbnailUrlField
from kinbell.paging import PageQuerySchema, PageSchema
from kinbell.schemas import CamelCaseSchema, EnumField, TextField, TimestampField

MAX_TITLE_LENGTH = 60
MAX_POINT_COUNT = 500


class AlbumSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    group_id = fields.UUID(required=True)
    patient_id = fields.UUID(required=True)
    patient_name = fields.String(required=True, attribute="patient.display_name")
    title = fields.String(required=True)
    photo_count = fields.Integer(required=True)
    cover_url = ThumbnailUrlField("cover_media_id", allow_none=True)
    created_at = TimestampField(required=True)
    updated_at = TimestampField(required=True)


class AlbumPageSchema(PageSchema):
    items = fields.List(fields.Nested(AlbumSchema), required=True)


class AlbumQuerySchema(PageQuerySchema):
    patient_id = fields.UUID(load_default=None)


class AlbumUpdateSchema(CamelCaseSchema):
    title = TextField(MAX_TITLE_LENGTH, required=True)


class AlbumCreationSchema(AlbumUpdateSchema):
    patient_id = fields.UUID(required=True)


class StrokeSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    author_id = fields.UUID(required=True)
    by = EnumField(Role, required=True, attribute="role")
    color = fields.String(required=True)
    points = fields.Raw(required=True)


class SavedStrokeSchema(CamelCaseSchema):
    by = fields.String(required=True, validate=validate.OneOf(list(map(str, Role))))
    color = fields.String(required=True)
    points = fields.Raw(
        required=True,
        metadata={"type": "array", "items": {"type": "array", "items": {"type": "number"}}},
    )


class PhotoSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    album_id = fields.UUID(required=True)
    call_id = fields.UUID(required=True, allow_none=True)
    image_url = MediaUrlField("media_id")
    thumbnail_url = ThumbnailUrlField("media_id")
    created_by = fields.UUID(required=True, attribute="created_by_id")
    created_by_name = fields.String(required=True, attribute="created_by.display_name")
    created_at = TimestampField(required=True)


class PhotoDetailSchema(PhotoSchema):
    strokes = fields.List(fields.Nested(SavedStrokeSchema), required=True)


class PhotoPageSchema(PageSchema):
    items = fields.List(fields.Nested(PhotoSchema), required=True)


class PhotoCreationSchema(CamelCaseSchema):
    media_id = fields.UUID(required=True)
    snapshot_id = fields.UUID(load_default=None)


class SnapshotSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    call_id = fields.UUID(required=True)
    patient_id = fields.UUID(required=True)
    image_url = MediaUrlField("media_id")
    width = fields.Integer(required=True, attribute="media.width")
    height = fields.Integer(required=True, attribute="media.height")
    stroke_colors = fields.Constant(STROKE_COLORS)
    strokes = fields.List(fields.Nested(StrokeSchema), required=True)


class SnapshotSyncSchema(CamelCaseSchema):
    call_id = fields.UUID(required=True)


class SnapshotRequestSchema(SnapshotSyncSchema):
    patient_id = fields.UUID(required=True)


class SnapshotShareSchema(SnapshotRequestSchema):
    media_id = fields.UUID(required=True)


class SnapshotReferenceSchema(CamelCaseSchema):
    snapshot_id = fields.UUID(required=True)


class StrokeReferenceSchema(SnapshotReferenceSchema):
    stroke_id = fields.UUID(required=True)


class StrokeExtensionSchema(StrokeReferenceSchema):
    offset = fields.Integer(required=True, validate=validate.Range(0, MAX_POINT_COUNT))
    points = fields.List(
        fields.List(fields.Float(validate=validate.Range(0, 1)), validate=validate.Length(equal=2)),
        required=True,
        validate=validate.Length(1, MAX_POINT_COUNT),
    )
