"""CSV files, streamed one page of a history query at a time."""

import codecs
import csv
import io
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from zoneinfo import ZoneInfo

import gevent
from flask import current_app
from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Bundle

from kinbell.history.filters import HistoryFilter
from kinbell.paging import Cursor, Page

# The batch size bounds how long an export occupies the event loop; the pause lets it poll sockets.
BATCH_SIZE = 100
BATCH_PAUSE_SECONDS = 0.002


@dataclass(frozen=True)
class CsvExport:
    file_name: str
    header: Sequence[str]
    columns: Bundle[Any]
    fetch_page: Callable[[Select[Any], HistoryFilter, Cursor | None, int], Page[Any]]
    format_row: Callable[[Row[Any], ZoneInfo], Sequence[object]]


def stream_csv(export: CsvExport, history_filter: HistoryFilter) -> Iterator[bytes]:
    """Return the file's chunks. No database connection is held between two of them."""
    create_app_context = current_app.app_context

    def generate_chunks() -> Iterator[bytes]:
        yield codecs.BOM_UTF8 + _encode_rows([export.header])
        cursor = None
        while True:
            with create_app_context():
                page = export.fetch_page(select(export.columns), history_filter, cursor, BATCH_SIZE)
            yield _encode_rows(
                export.format_row(row, history_filter.time_zone) for row in page.items
            )
            cursor = page.next_cursor
            if cursor is None:
                return
            gevent.sleep(BATCH_PAUSE_SECONDS)

    return generate_chunks()


def _encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()
