"""The base schema and the field types that every feature shares."""

import json
import re
import unicodedata
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

# Control characters other than tab and newline, and lone surrogates.
_UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")


def normalize_hyphens(text: str) -> str:
    """Japanese keyboards type dashes and long-vowel marks for the hyphen."""
    return re.sub("[\u2010-\u2015\u2212\u30fc]", "-", text)


def validate_json_value(value: object) -> None:
    """Refuse binary attachments and NaN, which would break the recipient's JSON parser."""
    try:
        json.dumps(value, allow_nan=False)
    except (TypeError, ValueError) as error:
        raise ValidationError("Must contain only JSON values.") from error


class CamelCaseSchema(Schema):
    """Uses camelCase keys in JSON and snake_case keys in Python."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))


class TextField(fields.String):
    """User-typed text, trimmed. Unless `multiline` is set, it is folded onto one line."""

    def __init__(
        self, max_length: int, *, min_length: int = 1, multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))
        self.multiline = multiline

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        lines = super()._deserialize(*args, **kwargs).strip().splitlines()
        text = ("\n" if self.multiline else " ").join(lines)
        if _UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain control characters.")
        return unicodedata.normalize("NFC", text)


class HalfWidthTextField(TextField):
    """Text whose full-width letters, digits and symbols are converted to ASCII."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return unicodedata.normalize("NFKC", super()._deserialize(*args, **kwargs))


class EmailField(HalfWidthTextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, validate=validate.Email(), metadata={"format": "email"}, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).lower()


class PhoneNumberField(HalfWidthTextField):
    """A dialable number, or an empty string."""

    def __init__(self, **kwargs: Any) -> None:
        validator = validate.Regexp(
            r"^(\+?[0-9 ().-]{3,})?$", error="Must contain only digits, spaces and + ( ) . -"
        )
        super().__init__(32, min_length=0, validate=validator, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = normalize_hyphens(super()._deserialize(*args, **kwargs))
        # A number copied from a contacts app is wrapped in directional formatting characters.
        return re.sub("[\u200e\u200f\u202a-\u202e]", "", text)


class EnumField(fields.Enum[Any]):
    def __init__(self, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **kwargs)


class TimestampField(fields.AwareDateTime):
    """An ISO 8601 time with a UTC offset, between the years 1970 and 2999."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return value.astimezone(UTC).isoformat(timespec="milliseconds") if value else None

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(*args, **kwargs)
        if not 1970 <= timestamp.year <= 2999:
            raise ValidationError("The year must be between 1970 and 2999.")
        return timestamp.astimezone(UTC)
