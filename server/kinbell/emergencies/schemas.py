from marshmallow import fields, validate

from kinbell.auth.schemas import MAX_NAME_LENGTH
from kinbell.schemas import CamelCaseSchema, TextField


class BluetoothButtonSchema(CamelCaseSchema):
    label = TextField(MAX_NAME_LENGTH, required=True)


class BluetoothPressSchema(BluetoothButtonSchema):
    press_id = fields.UUID(required=True)
    delay_seconds = fields.Integer(load_default=0, strict=True, validate=validate.Range(min=0))
