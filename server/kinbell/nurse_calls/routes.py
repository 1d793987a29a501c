from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.queries import get_group_record
from kinbell.groups.schemas import SearchQuerySchema
from kinbell.nurse_calls import responses, routing
from kinbell.nurse_calls.models import NurseCall
from kinbell.nurse_calls.queries import SELECT_RECENT_NURSE_CALLS, list_nurse_calls
from kinbell.nurse_calls.schemas import (
    ListedNurseCallSchema,
    NurseCallClosureSchema,
    NurseCallSchema,
    NurseRouteSchema,
    NurseRouteSummarySchema,
    NurseRouteUpdateSchema,
)
from kinbell.paging import ROSTER_HEADERS, Headers

blueprint = Blueprint("nurse_calls", __name__)


@blueprint.get("/nurse-calls/recent")
@require_access(Access.STAFF)
@blueprint.response(200, ListedNurseCallSchema(many=True))
def list_recent_nurse_calls(actor: Actor) -> Sequence[NurseCall]:
    """List every open nurse call, and the newest acknowledged and closed ones."""
    return list_nurse_calls(actor.member, SELECT_RECENT_NURSE_CALLS)


@blueprint.get("/nurse-calls/<uuid:nurse_call_id>")
@require_access(Access.STAFF)
@blueprint.response(200, NurseCallSchema)
def get_nurse_call(actor: Actor, nurse_call_id: UUID) -> NurseCall:
    """Return one nurse call."""
    return get_group_record(NurseCall, actor.group_id, nurse_call_id)


@blueprint.post("/nurse-calls/<uuid:nurse_call_id>/acknowledge")
@require_access(Access.STAFF)
@blueprint.response(200, NurseCallSchema)
def acknowledge_nurse_call(actor: Actor, nurse_call_id: UUID) -> NurseCall:
    """Stop the alerts. The reply names the first staff member who acknowledged."""
    return responses.acknowledge_nurse_call(actor, nurse_call_id)


@blueprint.post("/nurse-calls/<uuid:nurse_call_id>/close")
@require_access(Access.STAFF)
@blueprint.arguments(NurseCallClosureSchema, as_kwargs=True)
@blueprint.response(200, NurseCallSchema)
def close_nurse_call(actor: Actor, nurse_call_id: UUID, note: str) -> NurseCall:
    """Close a nurse call with an optional note."""
    return responses.close_nurse_call(actor, nurse_call_id, note)


@blueprint.get("/nurse-routes")
@require_access(Access.ADMIN)
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, NurseRouteSchema(many=True), headers=ROSTER_HEADERS)
def list_nurse_routes(
    query: dict[str, Any], actor: Actor
) -> tuple[list[routing.RoutedDevice], Headers]:
    """List each nurse-call device with its recipients, by patient name."""
    page = routing.list_routed_devices(actor.group_id, **query)
    return page.items, page.headers


@blueprint.get("/nurse-routes/summary")
@require_access(Access.ADMIN)
@blueprint.response(200, NurseRouteSummarySchema)
def get_nurse_route_summary(actor: Actor) -> routing.RouteSummary:
    """Count the nurse-call devices, and those whose route lost its last recipient."""
    return routing.summarize_routes(actor.group_id)


@blueprint.put("/nurse-routes")
@require_access(Access.ADMIN)
@blueprint.arguments(NurseRouteUpdateSchema, as_kwargs=True)
@blueprint.response(204)
def set_all_nurse_routes(actor: Actor, staff_ids: list[UUID]) -> None:
    """Replace the recipients of every nurse-call device. An empty list means all staff."""
    routing.set_all_routes(actor.group_id, staff_ids)


@blueprint.put("/nurse-routes/<uuid:device_id>")
@require_access(Access.ADMIN)
@blueprint.arguments(NurseRouteUpdateSchema, as_kwargs=True)
@blueprint.response(200, NurseRouteSchema)
def set_nurse_route(actor: Actor, device_id: UUID, staff_ids: list[UUID]) -> routing.RoutedDevice:
    """Set the recipients of a nurse-call device. An empty list means all staff."""
    return routing.set_route(actor.group_id, device_id, staff_ids)
