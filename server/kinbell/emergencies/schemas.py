from typing import Any

from marshmallow import ValidationError, fields, pre_load, validate

from kinbell.auth.schemas import MAX_NAME_LENGTH
from kinbell.schemas import CamelCaseSchema, TextField

FALLBACK_LABEL = "Bluetooth"


class BluetoothButtonSchema(CamelCaseSchema):
    label = TextField(MAX_NAME_LENGTH, required=True)

    @pre_load
    def replace_invalid_label(self, body: Any, **_kwargs: Any) -> Any:
        """The label comes from the button's firmware, and must not get a press refused."""
        if not isinstance(body, dict):
            return body
        try:
            self.fields["label"].deserialize(body.get("label"))
        except ValidationError:
            return {**body, "label": FALLBACK_LABEL}
        return body


class BluetoothPressSchema(BluetoothButtonSchema):
    press_id = fields.UUID(required=True)
    delay_seconds = fields.Integer(load_default=0, strict=True, validate=validate.Range(min=0))
