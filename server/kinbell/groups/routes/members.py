from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from kinbell.groups import members
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.models import Member, Role
from kinbell.groups.queries import list_members
from kinbell.groups.schemas import MemberProfileSchema, MemberSchema, MemberUpdateSchema

blueprint = Blueprint("members", __name__)

member_schema = MemberSchema()
profile_schema = MemberProfileSchema()


@blueprint.get("/members")
@require_access(Access.MEMBER)
@blueprint.response(200, MemberSchema(many=True))
def list_visible_members(actor: Actor) -> Response:
    """List the group's members. A patient receives their own record and staff profiles."""
    if actor.member.is_staff:
        return jsonify(member_schema.dump(list_members(actor.group_id), many=True))
    staff_profiles = profile_schema.dump(list_members(actor.group_id, Role.STAFF), many=True)
    return jsonify([member_schema.dump(actor.member), *staff_profiles])


@blueprint.patch("/members/<uuid:member_id>")
@require_access(Access.MEMBER)
@blueprint.arguments(MemberUpdateSchema)
@blueprint.response(200, MemberSchema)
def update_member(changes: dict[str, Any], actor: Actor, member_id: UUID) -> Member:
    """Change a member's name, clock style or care details."""
    return members.update_member(actor, member_id, changes)
