from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from kinbell.groups import members, rosters
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.models import Member
from kinbell.groups.schemas import (
    MemberProfileSchema,
    MemberQuerySchema,
    MemberSchema,
    MemberUpdateSchema,
)
from kinbell.paging import ROSTER_HEADERS, Headers

blueprint = Blueprint("members", __name__)

member_schema = MemberSchema()
profile_schema = MemberProfileSchema()


@blueprint.get("/members")
@require_access(Access.MEMBER)
@blueprint.arguments(MemberQuerySchema, location="query")
@blueprint.response(200, MemberSchema(many=True), headers=ROSTER_HEADERS)
def list_visible_members(query: dict[str, Any], actor: Actor) -> tuple[Response, Headers]:
    """List patients, then staff, by name. A patient gets their own record and staff profiles."""
    page = rosters.list_visible_members(actor, **query)
    return jsonify([_serialize_member(actor, member) for member in page.items]), page.headers


@blueprint.patch("/members/<uuid:member_id>")
@require_access(Access.MEMBER)
@blueprint.arguments(MemberUpdateSchema)
@blueprint.response(200, MemberSchema)
def update_member(changes: dict[str, Any], actor: Actor, member_id: UUID) -> Member:
    """Change a member's name, clock style or care details."""
    return members.update_member(actor, member_id, changes)


def _serialize_member(actor: Actor, member: Member) -> Any:
    may_read_record = actor.member.is_staff or member.id == actor.member_id
    return (member_schema if may_read_record else profile_schema).dump(member)
