"""Filters and the sort key that lists of members, and of their rows, have in common."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.models import Member, Role
from kinbell.groups.names import build_search_key
from kinbell.paging import RosterPage, fetch_roster_page

MEMBER_SORT_KEY = (Member.role, Member.sort_name, Member.id)


def build_member_condition(
    group_id: UUID, role: Role | None = None, member_id: UUID | None = None, search: str = ""
) -> ColumnElement[bool]:
    """Match the group's current members. `search` is a part of the name."""
    conditions = [Member.group_id == group_id, Member.removed_at.is_(None)]
    if role:
        conditions.append(Member.role == role)
    if member_id:
        conditions.append(Member.id == member_id)
    if search:
        # As a subquery, the key is computed once and not for each row.
        search_key = select(build_search_key(search)).scalar_subquery()
        conditions.append(func.strpos(Member.search_key, search_key) > 0)
    return and_(*conditions)


def list_members(group_id: UUID, role: Role | None = None) -> Sequence[Member]:
    statement = select(Member).where(build_member_condition(group_id, role))
    return db.session.scalars(statement.order_by(Member.created_at)).all()


def list_visible_members(
    actor: Actor, member_id: UUID | None, cursor: str | None, limit: int | None
) -> RosterPage[Member]:
    """A patient sees only themselves and the staff."""
    statement = select(Member).where(build_member_condition(actor.group_id, member_id=member_id))
    if not actor.member.is_staff:
        statement = statement.where((Member.role == Role.STAFF) | (Member.id == actor.member_id))
    return fetch_roster_page(statement, MEMBER_SORT_KEY, cursor, limit)
