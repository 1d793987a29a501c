"""Lookups of the staff whom an alert or a notice addresses."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, func, select

from kinbell.auth.models import Account, DeviceSession, Platform
from kinbell.extensions import db
from kinbell.groups.models import Member, Role

# Pairs of a member id and that member's account.
StaffAccounts = Sequence[Row[UUID, Account]]

_IS_GROUP_STAFF = (
    (Member.group_id == bindparam("group_id"))
    & (Member.role == Role.STAFF)
    & Member.removed_at.is_(None)
)
_SELECT_IDS = select(func.array_agg(Member.id)).where(_IS_GROUP_STAFF)
_SELECT_ACCOUNTS = select(Member.id, Account).join(Member.account).where(_IS_GROUP_STAFF)
_SELECT_IPHONE_ACCOUNTS = _SELECT_ACCOUNTS.where(
    exists().where(
        DeviceSession.member_id == Member.id,
        DeviceSession.platform == Platform.IOS,
        DeviceSession.revoked_at.is_(None),
    )
)


def list_staff_ids(group_id: UUID) -> list[UUID]:
    return db.session.scalar(_SELECT_IDS, {"group_id": group_id}) or []


def list_staff_accounts(group_id: UUID) -> StaffAccounts:
    return db.session.execute(_SELECT_ACCOUNTS, {"group_id": group_id}).all()


def list_iphone_staff_accounts(group_id: UUID) -> StaffAccounts:
    """Return the staff who have an app that a push cannot wake."""
    return db.session.execute(_SELECT_IPHONE_ACCOUNTS, {"group_id": group_id}).all()
