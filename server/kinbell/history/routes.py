from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from kinbell.calls.models import Call
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.queries import get_group_record
from kinbell.history import time_zones
from kinbell.history.csv_stream import CsvExport, stream_csv
from kinbell.history.exports import CALL_EXPORT, NURSE_CALL_EXPORT
from kinbell.history.filters import HistoryFilter, build_filter
from kinbell.history.queries import (
    SELECT_CALLS,
    SELECT_NURSE_CALLS,
    fetch_call_page,
    fetch_nurse_call_page,
)
from kinbell.history.schemas import (
    CallRecordPageSchema,
    CallRecordSchema,
    GroupSummarySchema,
    HistoryFilterSchema,
    HistoryQuerySchema,
    NurseCallRecordPageSchema,
    TimeZoneSchema,
)
from kinbell.history.summary import GroupSummary, compute_summary
from kinbell.nurse_calls.models import NurseCall
from kinbell.paging import Cursor, Page

CSV_MEDIA_TYPE = "text/csv"

blueprint = Blueprint("history", __name__)


@blueprint.get("/calls")
@require_access(Access.STAFF)
@blueprint.arguments(HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CallRecordPageSchema)
def list_calls(actor: Actor, cursor: Cursor | None, limit: int, **criteria: Any) -> Page[Call]:
    """List calls, newest first. Dates are in the group's time zone."""
    history_filter = build_filter(actor.member.group, **criteria)
    return fetch_call_page(SELECT_CALLS, history_filter, cursor, limit)


@blueprint.get("/calls/<uuid:call_id>")
@require_access(Access.STAFF)
@blueprint.response(200, CallRecordSchema)
def get_call(actor: Actor, call_id: UUID) -> Call:
    """Return one call."""
    return get_group_record(Call, actor.group_id, call_id)


@blueprint.get("/nurse-calls")
@require_access(Access.STAFF)
@blueprint.arguments(HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NurseCallRecordPageSchema)
def list_nurse_calls(
    actor: Actor, cursor: Cursor | None, limit: int, **criteria: Any
) -> Page[NurseCall]:
    """List nurse calls and emergencies, newest first. Dates are in the group's time zone."""
    history_filter = build_filter(actor.member.group, **criteria)
    return fetch_nurse_call_page(SELECT_NURSE_CALLS, history_filter, cursor, limit)


@blueprint.get("/export/calls.csv")
@require_access(Access.STAFF)
@blueprint.arguments(HistoryFilterSchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type=CSV_MEDIA_TYPE)
def export_calls(criteria: dict[str, Any], actor: Actor) -> Response:
    """Stream the matching calls as CSV."""
    return _build_csv_response(CALL_EXPORT, build_filter(actor.member.group, **criteria))


@blueprint.get("/export/nursecalls.csv")
@require_access(Access.STAFF)
@blueprint.arguments(HistoryFilterSchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type=CSV_MEDIA_TYPE)
def export_nurse_calls(criteria: dict[str, Any], actor: Actor) -> Response:
    """Stream the matching nurse calls as CSV."""
    return _build_csv_response(NURSE_CALL_EXPORT, build_filter(actor.member.group, **criteria))


@blueprint.get("/summary")
@require_access(Access.STAFF)
@blueprint.response(200, GroupSummarySchema)
def get_summary(actor: Actor) -> GroupSummary:
    """Return today's call figures and the counts of photos and showing messages."""
    return compute_summary(actor.member.group)


@blueprint.get("/time-zones")
@require_access(Access.ADMIN)
@blueprint.response(200, TimeZoneSchema(many=True))
def list_time_zones(**_kwargs: Actor) -> list[time_zones.TimeZoneOption]:
    """List the time zones that a group can choose, with their current offsets."""
    return time_zones.list_time_zones()


def _build_csv_response(export: CsvExport, history_filter: HistoryFilter) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{export.file_name}"',
        "Cache-Control": "no-store",
    }
    return Response(stream_csv(export, history_filter), mimetype=CSV_MEDIA_TYPE, headers=headers)
