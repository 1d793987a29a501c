from marshmallow import fields

from kinbell.auth.models import DeviceKind, Platform
from kinbell.auth.schemas import (
    MAX_CODE_LENGTH,
    MIN_PASSWORD_LENGTH,
    DeviceDescriptionSchema,
    PasswordField,
)
from kinbell.schemas import CamelCaseSchema, EmailField, EnumField, TextField, TimestampField


class DeviceSessionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    device_name = fields.String(required=True)
    device_kind = EnumField(DeviceKind, required=True)
    platform = EnumField(Platform, required=True)
    created_at = TimestampField(required=True)
    last_active_at = TimestampField(required=True)


class AdminFlagSchema(CamelCaseSchema):
    is_admin = fields.Boolean(required=True)


class PasswordChangeSchema(CamelCaseSchema):
    current_password = PasswordField(required=True)
    new_password = PasswordField(MIN_PASSWORD_LENGTH, required=True)


class PasswordResetSchema(CamelCaseSchema):
    email = EmailField(required=True)
    code = TextField(MAX_CODE_LENGTH, required=True)
    password = PasswordField(MIN_PASSWORD_LENGTH, required=True)
    device = fields.Nested(DeviceDescriptionSchema, required=True)


class AccountDeletionSchema(CamelCaseSchema):
    password = PasswordField(required=True)
