"""Lookups of the staff whom an alert or a notice addresses."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from kinbell.auth.models import Account, DeviceSession, Platform
from kinbell.extensions import db
from kinbell.groups.models import Member, Role
from kinbell.mail.service import Language

IS_GROUP_STAFF = (
    (Member.group_id == bindparam("group_id"))
    & (Member.role == Role.STAFF)
    & Member.removed_at.is_(None)
)
IS_MEMBER_SESSION = (DeviceSession.member_id == Member.id) & DeviceSession.revoked_at.is_(None)
IS_IPHONE = DeviceSession.platform == Platform.IOS

_SELECT_IDS = select(func.array_agg(Member.id)).where(IS_GROUP_STAFF)
_SELECT_ADDRESSES = (
    select(Member.id, Account.email, Account.language, Account.is_email_confirmed)
    .join(Member.account)
    .where(IS_GROUP_STAFF)
)
_SELECT_IPHONE_ADDRESSES = _SELECT_ADDRESSES.where(exists().where(IS_MEMBER_SESSION, IS_IPHONE))


class StaffAddress(NamedTuple):
    staff_id: UUID
    email: str
    language: Language
    is_confirmed: bool


def list_staff_ids(group_id: UUID) -> list[UUID]:
    return db.session.scalar(_SELECT_IDS, {"group_id": group_id}) or []


def list_staff_addresses(group_id: UUID) -> list[StaffAddress]:
    rows = db.session.execute(_SELECT_ADDRESSES, {"group_id": group_id})
    return [StaffAddress(*row) for row in rows]


def list_iphone_staff_addresses(group_id: UUID) -> list[StaffAddress]:
    """Return the staff who have an app that a push cannot wake."""
    rows = db.session.execute(_SELECT_IPHONE_ADDRESSES, {"group_id": group_id})
    return [StaffAddress(*row) for row in rows]
