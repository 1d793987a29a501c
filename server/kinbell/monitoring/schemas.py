import re
from typing import Any

from flask import g
from marshmallow import ValidationError, fields, validate

from kinbell.auth.models import DeviceKind
from kinbell.groups.schemas import MemberProfileSchema, MemberQuerySchema, SearchQuerySchema
from kinbell.media.schemas import ThumbnailUrlField
from kinbell.monitoring.cameras import Availability, CameraOrder
from kinbell.monitoring.models import AccessAction, EndReason, Recording
from kinbell.monitoring.recordings import build_file_url
from kinbell.paging import PageQuerySchema, PageSchema
from kinbell.schemas import CamelCaseSchema, EnumField, TimestampField, validate_json_value

SEGMENT_MINUTES = (10, 15, 30)
RETENTION_DAYS = (7, 30, 90, 365)


class StreamSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    started_by = fields.UUID(required=True, attribute="started_by_id")
    started_by_name = fields.String(required=True, attribute="started_by.display_name")
    started_at = TimestampField(required=True, attribute="created_at")
    segment_minutes = fields.Integer(required=True, allow_none=True, data_key="segmentMin")
    ended_at = TimestampField(required=True, allow_none=True)
    end_reason = EnumField(EndReason, required=True, allow_none=True)


class CameraSchema(CamelCaseSchema):
    id = fields.UUID(required=True, attribute="session.id")
    device_name = fields.String(required=True, attribute="session.device_name")
    device_kind = EnumField(DeviceKind, required=True, attribute="session.device_kind")
    member = fields.Nested(MemberProfileSchema, required=True)
    is_enabled = fields.Boolean(required=True)
    is_online = fields.Boolean(required=True)
    availability = EnumField(Availability, required=True)
    live_views = fields.List(fields.Nested(StreamSchema), required=True)
    recording = fields.Nested(StreamSchema, required=True, allow_none=True)


class CameraQuerySchema(MemberQuerySchema, SearchQuerySchema):
    order = EnumField(
        CameraOrder,
        load_default=CameraOrder.AVAILABILITY,
        metadata={"description": "`availability` lists available cameras first, disabled last."},
    )


class CameraSummarySchema(CamelCaseSchema):
    available_count = fields.Integer(required=True)
    recording_count = fields.Integer(required=True)


class CameraUpdateSchema(CamelCaseSchema):
    is_enabled = fields.Boolean(required=True)


class RecordingSchema(CamelCaseSchema):
    """`fileUrl` is issued to the session in `flask.g.viewer_session_id`."""

    id = fields.UUID(required=True)
    device_member_id = fields.UUID(required=True)
    device_member_name = fields.String(required=True, attribute="device_member.display_name")
    device_name = fields.String(required=True, attribute="stream.camera.device_name")
    segment_min = fields.Integer(required=True, attribute="stream.segment_minutes")
    file_url = fields.Method("build_viewer_url", required=True, metadata={"type": "string"})
    thumbnail_url = ThumbnailUrlField("media_id")
    byte_count = fields.Integer(required=True, attribute="media.byte_count")
    duration_sec = fields.Float(required=True, attribute="media.duration_seconds")
    started_at = TimestampField(required=True)
    ended_at = TimestampField(required=True)
    started_by = fields.UUID(required=True, attribute="stream.started_by_id")
    started_by_name = fields.String(required=True, attribute="stream.started_by.display_name")

    def build_viewer_url(self, recording: Recording) -> str:
        return build_file_url(recording.id, g.viewer_session_id)


class RecordingPageSchema(PageSchema):
    items = fields.List(fields.Nested(RecordingSchema), required=True)


class RecordingQuerySchema(PageQuerySchema):
    member_id = fields.UUID(load_default=None)


class RecordingFileQuerySchema(CamelCaseSchema):
    token = fields.String(load_default="")


class RetentionPolicySchema(CamelCaseSchema):
    retention_days = fields.Integer(
        required=True, allow_none=True, strict=True, validate=validate.OneOf(RETENTION_DAYS)
    )


class AccessLogEntrySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    action = EnumField(AccessAction, required=True)
    member_id = fields.UUID(required=True)
    member_name = fields.String(required=True, attribute="member.display_name")
    camera_id = fields.UUID(required=True)
    device_name = fields.String(required=True, attribute="camera.device_name")
    device_member_name = fields.String(required=True, attribute="device_member.display_name")
    stream = fields.Nested(StreamSchema, required=True, allow_none=True)
    created_at = TimestampField(required=True)


class AccessLogPageSchema(PageSchema):
    items = fields.List(fields.Nested(AccessLogEntrySchema), required=True)


class StreamCommandSchema(CamelCaseSchema):
    stream_id = fields.UUID(required=True)


class LiveViewStartSchema(StreamCommandSchema):
    camera_id = fields.UUID(required=True)


class RecordingStartSchema(LiveViewStartSchema):
    segment_minutes = fields.Integer(
        required=True, strict=True, data_key="segmentMin", validate=validate.OneOf(SEGMENT_MINUTES)
    )


class StreamStopSchema(StreamCommandSchema):
    reason = EnumField(EndReason, load_default=EndReason.STOPPED)


def validate_video_only(signal: dict[str, Any]) -> None:
    media_kinds = re.findall(r"^\s*m=(\S*)", str(signal.get("sdp")), re.MULTILINE)
    if "sdp" in signal and media_kinds != ["video"]:
        raise ValidationError("sdp must have exactly one media section, of kind video.")


class StreamSignalSchema(StreamCommandSchema):
    data = fields.Dict(required=True, validate=[validate_json_value, validate_video_only])


class CameraModeSchema(CamelCaseSchema):
    is_on = fields.Boolean(required=True)
