from typing import Any
from uuid import UUID

from flask import Response, request
from flask_smorest import Blueprint

from kinbell.auth.models import DeviceSession
from kinbell.errors import NotFoundError
from kinbell.groups.access import Access, Actor, require_access
from kinbell.paging import ROSTER_HEADERS, Headers
from kinbell.push.reachability import StaffReachability, list_staff_reachability
from kinbell.push.registration import WakeSettings, register_device
from kinbell.push.schemas import (
    PushRequestSchema,
    PushStreamQuerySchema,
    PushTokenSchema,
    ReachabilityQuerySchema,
    StaffReachabilitySchema,
    WakeSettingsSchema,
)
from kinbell.push.stream import open_stream
from kinbell.push.tasks import schedule_test_push

STREAM_MEDIA_TYPE = "application/x-ndjson"

blueprint = Blueprint("push", __name__)


@blueprint.put("/push/registration")
@require_access(Access.MEMBER)
@blueprint.arguments(WakeSettingsSchema)
@blueprint.response(200, PushTokenSchema)
def register_for_push(settings: WakeSettings, actor: Actor) -> DeviceSession:
    """Report whether this device can be woken, and get its push token (null on iOS)."""
    return register_device(actor, settings)


@blueprint.get("/push/stream")
@blueprint.arguments(PushStreamQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type=STREAM_MEDIA_TYPE)
def stream_pushes(after_id: int) -> Response:
    """Stream this device's pushes. The bearer token is the push token, not the session token."""
    push_token = request.authorization.token if request.authorization else None
    lines = open_stream(push_token, after_id)
    headers = {"Cache-Control": "no-store, no-transform", "X-Accel-Buffering": "no"}
    return Response(lines, mimetype=STREAM_MEDIA_TYPE, headers=headers)


@blueprint.post("/members/<uuid:member_id>/pushes")
@require_access(Access.MEMBER)
@blueprint.arguments(PushRequestSchema)
@blueprint.response(204)
def create_push(_body: dict[str, Any], actor: Actor, member_id: UUID) -> None:
    """Send a test alert to one's own devices, after five seconds."""
    if member_id != actor.member_id:
        raise NotFoundError("Member")
    schedule_test_push(actor.group_id, member_id)


@blueprint.get("/push/reachability")
@require_access(Access.ADMIN)
@blueprint.arguments(ReachabilityQuerySchema, location="query")
@blueprint.response(200, StaffReachabilitySchema(many=True), headers=ROSTER_HEADERS)
def list_reachability(
    query: dict[str, Any], actor: Actor
) -> tuple[list[StaffReachability], Headers]:
    """List whether each staff member can be woken while their app is closed."""
    page = list_staff_reachability(actor.group_id, **query)
    return page.items, page.headers
