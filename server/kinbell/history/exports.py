"""CSV exports, streamed one page of the history lists at a time."""

import codecs
import csv
import io
import unicodedata
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic
from zoneinfo import ZoneInfo

import gevent
from flask import current_app

from kinbell.calls.models import Call
from kinbell.groups.models import Member
from kinbell.history.filters import HistoryFilter
from kinbell.history.queries import fetch_call_page, fetch_nurse_call_page
from kinbell.nurse_calls.models import NurseCall
from kinbell.paging import Cursor, Item, Page

# The batch size bounds how long an export occupies the event loop; the pause lets it poll sockets.
BATCH_SIZE = 100
BATCH_PAUSE_SECONDS = 0.002
FORMULA_PREFIXES = ("=", "+", "-", "@")

Row = Sequence[object]


@dataclass(frozen=True)
class CsvExport(Generic[Item]):
    file_name: str
    header: Row
    fetch_page: Callable[[HistoryFilter, Cursor | None, int], Page[Item]]
    build_row: Callable[[Item, ZoneInfo], Row]


def stream_csv(export: CsvExport[Item], history_filter: HistoryFilter) -> Iterator[bytes]:
    """Return the file's chunks. No database connection is held between two of them."""
    create_app_context = current_app.app_context

    def generate_chunks() -> Iterator[bytes]:
        yield codecs.BOM_UTF8 + _encode_rows([export.header])
        cursor = None
        while True:
            with create_app_context():
                page = export.fetch_page(history_filter, cursor, BATCH_SIZE)
                rows = [export.build_row(item, history_filter.time_zone) for item in page.items]
            yield _encode_rows(rows)
            cursor = page.next_cursor
            if cursor is None:
                return
            gevent.sleep(BATCH_PAUSE_SECONDS)

    return generate_chunks()


def _encode_rows(rows: Iterable[Row]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()


def _format_name(member: Member) -> str:
    """Prefix an apostrophe to a name that a spreadsheet would evaluate as a formula."""
    name = member.display_name
    is_formula = unicodedata.normalize("NFKC", name).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{name}" if is_formula else name


def _format_time(timestamp: datetime, time_zone: ZoneInfo) -> str:
    return timestamp.astimezone(time_zone).isoformat(timespec="seconds")


def _build_call_row(call: Call, time_zone: ZoneInfo) -> Row:
    return (
        call.id,
        _format_name(call.caller),
        "; ".join(map(_format_name, call.callees)),
        call.kind,
        call.state,
        _format_time(call.created_at, time_zone),
        call.duration_seconds,
    )


def _build_nurse_call_row(nurse_call: NurseCall, time_zone: ZoneInfo) -> Row:
    return (
        _format_name(nurse_call.patient),
        _format_time(nurse_call.received_at, time_zone),
        _format_name(nurse_call.acknowledged_by) if nurse_call.acknowledged_by else "",
        _format_time(nurse_call.acknowledged_at, time_zone) if nurse_call.acknowledged_at else "",
    )


CALL_EXPORT = CsvExport(
    file_name="calls.csv",
    header=("id", "caller", "callees", "kind", "state", "startedAt", "durationSec"),
    fetch_page=fetch_call_page,
    build_row=_build_call_row,
)
NURSE_CALL_EXPORT = CsvExport(
    file_name="nursecalls.csv",
    header=("patient", "receivedAt", "ackBy", "ackAt"),
    fetch_page=fetch_nurse_call_page,
    build_row=_build_nurse_call_row,
)
