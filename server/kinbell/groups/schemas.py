from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate, validates_schema

from kinbell.auth.schemas import (
    MAX_CODE_LENGTH,
    MAX_NAME_LENGTH,
    MIN_PASSWORD_LENGTH,
    AccountSchema,
    DeviceDescriptionSchema,
    PasswordField,
)
from kinbell.groups.models import ClockStyle, Member, MemberStatus, Presence, Role
from kinbell.mail.service import Language
from kinbell.paging import RosterQuerySchema
from kinbell.schemas import (
    CamelCaseSchema,
    EmailField,
    EnumField,
    HalfWidthTextField,
    PhoneNumberField,
    TextField,
    TimestampField,
)
from kinbell.signing import build_media_url

MAX_SEARCH_LENGTH = 200

_get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in _get_time_zone_names():
        raise ValidationError("Must be an IANA time zone name, such as Asia/Tokyo.")


def validate_conference_url(url: str) -> None:
    if url:
        validate.URL(schemes={"https"}, error="Must be an https URL.")(url)


class GroupSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    phone_number = fields.String(required=True)
    conference_url = fields.String(metadata={"description": "Sent to staff only."})
    created_at = TimestampField(required=True)


class GroupCreationSchema(CamelCaseSchema):
    name = TextField(MAX_NAME_LENGTH, required=True)
    time_zone = TextField(64, load_default="UTC", validate=validate_time_zone)


class GroupUpdateSchema(CamelCaseSchema):
    name = TextField(MAX_NAME_LENGTH)
    time_zone = TextField(64, validate=validate_time_zone)
    phone_number = PhoneNumberField()
    conference_url = HalfWidthTextField(2000, min_length=0, validate=validate_conference_url)


class MemberProfileSchema(CamelCaseSchema):
    """The fields of a staff member that a patient's device may read."""

    id = fields.UUID(required=True)
    group_id = fields.UUID(required=True)
    role = EnumField(Role, required=True)
    display_name = fields.String(required=True)
    avatar_id = fields.UUID(required=True, allow_none=True)
    avatar_url = fields.Method(
        "build_avatar_url", required=True, allow_none=True, metadata={"type": ["string", "null"]}
    )

    def build_avatar_url(self, member: Member) -> str | None:
        return build_media_url(member.avatar_id, "thumbnail") if member.avatar_id else None


class MemberSchema(MemberProfileSchema):
    is_admin = fields.Boolean()
    clock_style = EnumField(ClockStyle)
    ringtone_id = fields.UUID(allow_none=True)
    address = fields.String()
    phone_number = fields.String()
    entry_notes = fields.String()
    presence = EnumField(Presence)
    last_seen_at = TimestampField(allow_none=True)
    status = EnumField(MemberStatus)
    missed_at = TimestampField(allow_none=True)
    last_spoke_at = TimestampField(allow_none=True)
    call_partner_ids = fields.List(fields.UUID())


class MemberQuerySchema(RosterQuerySchema):
    member_id = fields.UUID(load_default=None)


class SearchQuerySchema(RosterQuerySchema):
    search = TextField(
        MAX_SEARCH_LENGTH,
        min_length=0,
        load_default="",
        metadata={"description": "A part of the member's name."},
    )


class PatientRosterQuerySchema(SearchQuerySchema):
    patient_id = fields.UUID(load_default=None)


class MemberUpdateSchema(CamelCaseSchema):
    display_name = TextField(MAX_NAME_LENGTH)
    clock_style = EnumField(ClockStyle)
    address = TextField(300, min_length=0, multiline=True)
    phone_number = PhoneNumberField()
    entry_notes = TextField(500, min_length=0, multiline=True)


class InviteSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    role = EnumField(Role, required=True)
    patient_id = fields.UUID(required=True, allow_none=True)
    email = fields.String(required=True, allow_none=True)
    created_at = TimestampField(required=True)
    expires_at = TimestampField(required=True)


class IssuedInviteSchema(CamelCaseSchema):
    invite = fields.Nested(InviteSchema, required=True)
    code = fields.String(required=True)


class InviteCreationSchema(CamelCaseSchema):
    role = EnumField(Role, required=True)
    display_name = TextField(MAX_NAME_LENGTH)
    patient_id = fields.UUID()
    email = EmailField()

    @validates_schema
    def validate_patient_fields(self, data: dict[str, Any], **_kwargs: Any) -> None:
        field_count = len(data.keys() & {"display_name", "patient_id"})
        if data["role"] == Role.PATIENT and field_count != 1:
            raise ValidationError("Give either displayName or patientId.", "displayName")
        if data["role"] == Role.STAFF and field_count:
            raise ValidationError("A staff invite takes no displayName or patientId.", "role")


class InviteCodeSchema(CamelCaseSchema):
    code = TextField(MAX_CODE_LENGTH, required=True)


class InvitePreviewSchema(CamelCaseSchema):
    group_id = fields.UUID(required=True)
    group_name = fields.String(attribute="group.name", required=True)
    role = EnumField(Role, required=True)


class JoinRequestSchema(InviteCodeSchema):
    role = EnumField(Role, required=True)


class LoginSchema(CamelCaseSchema):
    token = fields.String(required=True)
    session_id = fields.UUID(required=True)
    account = fields.Nested(AccountSchema, required=True, allow_none=True)
    member = fields.Nested(MemberSchema, required=True, allow_none=True)


class SignUpRequestSchema(CamelCaseSchema):
    email = EmailField(required=True)
    password = PasswordField(MIN_PASSWORD_LENGTH, required=True)
    display_name = TextField(MAX_NAME_LENGTH, required=True)
    language = EnumField(Language, load_default=Language.ENGLISH)
    device = fields.Nested(DeviceDescriptionSchema, required=True)


class LoginRequestSchema(CamelCaseSchema):
    email = EmailField()
    password = PasswordField()
    code = TextField(MAX_CODE_LENGTH)
    device = fields.Nested(DeviceDescriptionSchema, required=True)

    @validates_schema
    def validate_credentials(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if data.keys() - {"device"} not in ({"email", "password"}, {"code"}):
            raise ValidationError("Give either email and password, or code.")
