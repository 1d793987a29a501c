from typing import Any

from marshmallow import ValidationError, fields, validate

from kinbell.auth.models import DeviceKind, Platform
from kinbell.mail.service import Language
from kinbell.schemas import CamelCaseSchema, EmailField, EnumField, TextField

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_NAME_LENGTH = 60
MAX_CODE_LENGTH = 40


class PasswordField(fields.String):
    def __init__(self, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min_length, MAX_PASSWORD_LENGTH), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        password = super()._deserialize(*args, **kwargs)
        try:
            password.encode()
        except UnicodeEncodeError:
            raise ValidationError("Must be valid Unicode.") from None
        return password


class DeviceDescriptionSchema(CamelCaseSchema):
    name = TextField(250, required=True)
    kind = EnumField(DeviceKind, required=True)
    platform = EnumField(Platform, required=True)


class AccountSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)
    language = EnumField(Language, required=True)
    is_email_confirmed = fields.Boolean(required=True)


class AccountUpdateSchema(CamelCaseSchema):
    language = EnumField(Language, required=True)


class ConfirmationQuerySchema(CamelCaseSchema):
    token = fields.String(load_default="")


class ResetCodeRequestSchema(CamelCaseSchema):
    email = EmailField(required=True)
