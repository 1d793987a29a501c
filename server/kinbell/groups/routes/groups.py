from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from kinbell.auth.models import DeviceSession
from kinbell.auth.rate_limits import limit_guesses_by_address
from kinbell.groups import service
from kinbell.groups.access import (
    Access,
    Actor,
    get_session_account,
    require_access,
    require_session,
)
from kinbell.groups.models import Group, Role
from kinbell.groups.schemas import (
    GroupCreationSchema,
    GroupSchema,
    GroupUpdateSchema,
    JoinRequestSchema,
    LoginSchema,
)
from kinbell.groups.sign_in import Login, build_login

blueprint = Blueprint("group", __name__)


@blueprint.post("/groups")
@require_session
@blueprint.arguments(GroupCreationSchema, as_kwargs=True)
@blueprint.response(201, LoginSchema)
def create_group(session: DeviceSession, name: str, time_zone: str) -> Login:
    """Create a care group with this account as its admin."""
    service.create_group(get_session_account(session), name, time_zone)
    return build_login(session)


@blueprint.post("/groups/<uuid:group_id>/join")
@require_session
@limit_guesses_by_address
@blueprint.arguments(JoinRequestSchema, as_kwargs=True)
@blueprint.response(200, LoginSchema)
def join_group(session: DeviceSession, group_id: UUID, code: str, role: Role) -> Login:
    """Join a group with an invite code that grants the given role."""
    service.join_group(get_session_account(session), group_id, code, role)
    return build_login(session)


@blueprint.get("/group")
@require_access(Access.MEMBER)
@blueprint.response(200, GroupSchema)
def get_group(actor: Actor) -> Response:
    """Return the caller's group."""
    schema = GroupSchema(exclude=[] if actor.member.is_staff else ["conference_url"])
    return jsonify(schema.dump(actor.member.group))


@blueprint.patch("/group")
@require_access(Access.ADMIN)
@blueprint.arguments(GroupUpdateSchema)
@blueprint.response(200, GroupSchema)
def update_group(changes: dict[str, Any], actor: Actor) -> Group:
    """Change the group's name, time zone, phone number or web-conference link."""
    return service.update_group(actor.member.group, changes)
