"""The columns of the two CSV exports, which are read without the CPU cost of ORM objects."""

import unicodedata
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, ScalarSelect, func, select
from sqlalchemy.orm import Bundle, InstrumentedAttribute

from kinbell.calls.models import Call, CallParticipant
from kinbell.groups.models import Member
from kinbell.history.csv_stream import CsvExport
from kinbell.history.queries import fetch_call_page, fetch_nurse_call_page
from kinbell.nurse_calls.models import NurseCall

FORMULA_PREFIXES = ("=", "+", "-", "@")


def _select_name(member_id_column: InstrumentedAttribute[Any]) -> ScalarSelect[str]:
    return select(Member.display_name).where(Member.id == member_id_column).scalar_subquery()


def _select_callee_names() -> ScalarSelect[str]:
    """The SQL form of `Call.callees`. With a join, PostgreSQL scans all members for each call."""
    return (
        select(_select_name(CallParticipant.member_id))
        .where(
            CallParticipant.call_id == Call.id,
            CallParticipant.member_id != Call.caller_id,
            CallParticipant.invited_by_id.is_not(None) | CallParticipant.joined_at.is_not(None),
        )
        .order_by(CallParticipant.position)
        .correlate(Call)
        .scalar_subquery()
    )


def _escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text


def _format_time(timestamp: datetime | None, time_zone: ZoneInfo) -> str:
    return timestamp.astimezone(time_zone).isoformat(timespec="seconds") if timestamp else ""


def _format_call(row: Row[Any], time_zone: ZoneInfo) -> Sequence[object]:
    return (
        row.id,
        _escape_formula(row.caller_name),
        "; ".join(map(_escape_formula, row.callee_names)),
        row.kind,
        row.state,
        _format_time(row.created_at, time_zone),
        row.duration_seconds,
    )


def _format_nurse_call(row: Row[Any], time_zone: ZoneInfo) -> Sequence[object]:
    return (
        _escape_formula(row.patient_name),
        _format_time(row.received_at, time_zone),
        _escape_formula(row.responder_name or ""),
        _format_time(row.acknowledged_at, time_zone),
    )


CALL_EXPORT = CsvExport(
    file_name="calls.csv",
    header=("id", "caller", "callees", "kind", "state", "startedAt", "durationSec"),
    columns=Bundle(
        "call",
        Call.id,
        _select_name(Call.caller_id).label("caller_name"),
        func.array(_select_callee_names()).label("callee_names"),
        Call.kind,
        Call.state,
        Call.created_at,
        Call.duration_seconds,
    ),
    fetch_page=fetch_call_page,
    format_row=_format_call,
)
NURSE_CALL_EXPORT = CsvExport(
    file_name="nursecalls.csv",
    header=("patient", "receivedAt", "ackBy", "ackAt"),
    columns=Bundle(
        "nurse_call",
        _select_name(NurseCall.patient_id).label("patient_name"),
        NurseCall.received_at,
        _select_name(NurseCall.acknowledged_by_id).label("responder_name"),
        NurseCall.acknowledged_at,
    ),
    fetch_page=fetch_nurse_call_page,
    format_row=_format_nurse_call,
)
