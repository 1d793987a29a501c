"""Group-scoped lookups and the group lock."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Executable, Row, bindparam, func, select, true

from kinbell.errors import NotFoundError
from kinbell.extensions import db
from kinbell.groups.models import Group, GroupRecord, Member, Role
from kinbell.transactions import get_transaction_list

GroupRecordType = TypeVar("GroupRecordType", bound=GroupRecord)

# PostgreSQL ends a transaction that holds the lock and idles for this long, so that a frozen
# process or a lost machine cannot block the group's presses.
LOCK_IDLE_TIMEOUT = "10s"

_SET_IDLE_TIMEOUT = func.set_config(
    "idle_in_transaction_session_timeout", bindparam("idle_timeout"), true()
)
SELECT_LOCKED_GROUP = select(Group.id.label("group_id"), _SET_IDLE_TIMEOUT).with_for_update(
    key_share=True, of=Group
)
_LOCK_GROUP = SELECT_LOCKED_GROUP.where(Group.id == bindparam("group_id"))


def lock_group(group_id: UUID) -> None:
    """Serialize state changes in one group until the current transaction ends.

    Objects loaded before the lock may be stale, so they are expired and reload on access.
    """
    if group_id not in get_transaction_list("locked_group_ids"):
        lock_selected_group(_LOCK_GROUP, group_id=group_id)


def lock_selected_group(statement: Executable, **parameters: object) -> Row[Any] | None:
    """Find and lock a group in one round trip. `statement` extends `SELECT_LOCKED_GROUP`."""
    db.session.flush()
    parameters["idle_timeout"] = LOCK_IDLE_TIMEOUT
    row = db.session.connection().execute(statement, parameters).first()
    db.session.expire_all()
    if row:
        get_transaction_list("locked_group_ids").append(row.group_id)
    return row


def get_group_record(
    model: type[GroupRecordType], group_id: UUID, record_id: UUID
) -> GroupRecordType:
    """Return a row of `model`. Another group's row is indistinguishable from a missing one."""
    record = db.session.get(model, record_id)
    if record is None or record.group_id != group_id:
        raise NotFoundError(model.__name__)
    return record


def get_member(group_id: UUID, member_id: UUID, role: Role | None = None) -> Member:
    """Return a current member of the group, who must have `role` if it is given."""
    member = get_group_record(Member, group_id, member_id)
    if member.removed_at or (role and member.role != role):
        raise NotFoundError("Member")
    return member


def find_account_member(account_id: UUID) -> Member | None:
    return db.session.scalar(
        select(Member).where(Member.account_id == account_id, Member.removed_at.is_(None))
    )
