"""Creation and editing of members."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from kinbell.auth.models import Account
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Actor, get_editable_member
from kinbell.groups.models import Member, Role
from kinbell.groups.queries import lock_group
from kinbell.groups.rosters import build_member_condition
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_group_room

MAX_MEMBER_COUNT = 1000


def add_member(
    group_id: UUID, role: Role, display_name: str, account: Account | None = None
) -> Member:
    """Add a member to the current transaction. Does not commit."""
    lock_group(group_id)
    member_count = db.session.execute(
        select(func.count()).where(build_member_condition(group_id))
    ).scalar_one()
    if member_count >= MAX_MEMBER_COUNT:
        raise ApiError("group_full", f"A group has at most {MAX_MEMBER_COUNT} members.")
    member = Member(group_id=group_id, role=role, display_name=display_name, account=account)
    db.session.add(member)
    db.session.flush()
    emit_member_change(group_id)
    return member


def update_member(actor: Actor, member_id: UUID, changes: dict[str, Any]) -> Member:
    lock_group(actor.group_id)
    member = get_editable_member(actor, member_id)
    for attribute_name, value in changes.items():
        setattr(member, attribute_name, value)
    if member.account:
        member.account.display_name = member.display_name
    emit_member_change(actor.group_id)
    db.session.commit()
    return member


def emit_member_change(group_id: UUID) -> None:
    emit_resource_change("members", [get_group_room(group_id)])
