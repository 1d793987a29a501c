"""Keyset paging by a timestamp and an id, newest first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kinbell.extensions import db
from kinbell.schemas import CamelCaseSchema

Item = TypeVar("Item")

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
_CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"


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
    rows = db.session.execute(
        statement.add_columns(time_column, id_column)
        .order_by(time_column.desc(), id_column.desc())
        .limit(limit + 1)
    ).all()
    next_cursor = Cursor(*rows[limit - 1][1:]) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)
