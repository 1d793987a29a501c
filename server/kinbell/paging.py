"""Keyset paging.

A history is paged newest first, and its response is `{items, nextCursor}`. A roster lists a group's
members, or rows that belong to them, by name. The group's size limits bound it, so its `limit` is
optional, its response is an array, and its cursor is in the `Next-Cursor` header.
"""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kinbell.errors import InvalidInputError
from kinbell.extensions import db
from kinbell.schemas import CamelCaseSchema, TextField, TimestampField

Item = TypeVar("Item")
Headers = dict[str, str]
SortKey = Sequence[SQLColumnExpression[Any]]

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
ROSTER_HEADERS = {
    "Next-Cursor": {
        "description": "The `cursor` of the next page. Absent from the last page.",
        "schema": {"type": "string"},
    }
}

_CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"
_CURSOR_FIELDS: dict[type, fields.Field[Any]] = {
    datetime: TimestampField(),
    int: fields.Integer(strict=True, validate=validate.Range(0, 2**31 - 1)),
    UUID: fields.UUID(),
}
_CURSOR_TEXT_FIELD = TextField(1000)


class Cursor(NamedTuple):
    """The sort key of the last item of a page."""

    timestamp: datetime
    id: UUID


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: Cursor | None


class CursorField(fields.Field[Cursor]):
    def _serialize(self, value: Cursor | None, *args: Any, **kwargs: Any) -> str | None:
        if value is None:
            return None
        return f"{value.timestamp.astimezone(UTC):{_CURSOR_TIME_FORMAT}}_{value.id}"

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Cursor:
        time_text, _, id_text = str(value).partition("_")
        try:
            timestamp = datetime.strptime(time_text, _CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
            return Cursor(timestamp, UUID(id_text))
        except ValueError as error:
            raise ValidationError("Must be the nextCursor of a previous page.") from error


class PageQuerySchema(CamelCaseSchema):
    cursor = CursorField(load_default=None, metadata={"type": "string"})
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class PageSchema(CamelCaseSchema):
    """A subclass adds the `items` list."""

    next_cursor = CursorField(required=True, metadata={"type": ["string", "null"]})


class RosterQuerySchema(CamelCaseSchema):
    cursor = fields.String(load_default=None)
    limit = fields.Integer(load_default=None, validate=validate.Range(1, MAX_PAGE_SIZE))


@dataclass(frozen=True)
class RosterPage(Generic[Item]):
    items: list[Item]
    next_cursor: str | None

    @property
    def headers(self) -> Headers:
        return {"Next-Cursor": self.next_cursor} if self.next_cursor else {}


def fetch_page(
    statement: Select[Item],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: Cursor | None,
    limit: int,
) -> Page[Item]:
    """Return the `limit` items of `statement` that follow `cursor`."""
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < cursor)
    statement = statement.order_by(time_column.desc(), id_column.desc())
    rows, last_key = _fetch_rows(statement, (time_column, id_column), limit)
    return Page([row[0] for row in rows], Cursor(*last_key) if last_key else None)


def fetch_roster_page(
    statement: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    cursor: str | None,
    limit: int | None,
    build_item: Callable[..., Item] = lambda entity: entity,
) -> RosterPage[Item]:
    """Return the `limit` items that follow `cursor`, in ascending order of the unique `sort_key`.

    `build_item` receives the columns of each row of `statement`.
    """
    if cursor:
        statement = statement.where(tuple_(*sort_key) > _decode_cursor(cursor, sort_key))
    rows, last_key = _fetch_rows(statement.order_by(*sort_key), sort_key, limit)
    items = [build_item(*row) for row in rows]
    return RosterPage(items, _encode_cursor(last_key) if last_key else None)


def _fetch_rows(
    statement: Select[*tuple[Any, ...]], sort_key: SortKey, limit: int | None
) -> tuple[list[Sequence[Any]], Sequence[Any] | None]:
    """Return the first `limit` rows and, if more follow, the last one's values of `sort_key`."""
    rows = db.session.execute(statement.add_columns(*sort_key).limit(limit and limit + 1)).all()
    key_index = -len(sort_key)
    last_key = rows[limit - 1][key_index:] if limit and len(rows) > limit else None
    return [row[:key_index] for row in rows[:limit]], last_key


def _encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(json.dumps(values, default=str).encode()).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    value_fields = [
        _CURSOR_FIELDS.get(column_type.python_type, _CURSOR_TEXT_FIELD)
        for column_type in tuple_(*sort_key).type.types
    ]
    try:
        return fields.Tuple(value_fields).deserialize(json.loads(urlsafe_b64decode(cursor)))
    except (ValidationError, ValueError) as error:
        message = "Must be the Next-Cursor header of a previous page."
        raise InvalidInputError({"cursor": [message]}) from error
