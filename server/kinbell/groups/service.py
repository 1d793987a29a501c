"""Creating, joining and editing a group."""

from typing import Any
from uuid import UUID

from kinbell.auth.models import Account, DeviceSession
from kinbell.auth.sessions import list_sessions
from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.invites import delete_invite, lock_invite
from kinbell.groups.members import add_member
from kinbell.groups.models import Group, Member, Role
from kinbell.groups.queries import find_account_member
from kinbell.groups.sign_in import bind_session
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_group_room


def create_group(account: Account, name: str, time_zone: str) -> Member:
    """Create a group, and return the member of `account`, who is its admin."""
    _lock_account_without_group(account)
    group = Group(name=name, time_zone=time_zone)
    db.session.add(group)
    db.session.flush()
    member = add_member(group.id, Role.STAFF, account.display_name, account)
    member.is_admin = True
    _bind_account_sessions(account, member)
    db.session.commit()
    return member


def join_group(account: Account, group_id: UUID, code: str, role: Role) -> Member:
    _lock_account_without_group(account)
    invite = lock_invite(code)
    if invite.group_id != group_id:
        raise NotFoundError("Group")
    if invite.role != role:
        raise ApiError("role_mismatch", f"The code grants the role {invite.role}, not {role}.")
    if invite.patient and invite.patient.account_id:
        raise ApiError("patient_has_account", "The patient is linked to another account.")
    member = invite.patient or add_member(group_id, Role.STAFF, account.display_name)
    member.account = account
    _bind_account_sessions(account, member)
    delete_invite(invite)
    db.session.commit()
    return member


def update_group(group: Group, changes: dict[str, Any]) -> Group:
    for attribute_name, value in changes.items():
        setattr(group, attribute_name, value)
    emit_resource_change("group", [get_group_room(group.id)])
    db.session.commit()
    return group


def _lock_account_without_group(account: Account) -> None:
    db.session.refresh(account, with_for_update={"key_share": True})
    if find_account_member(account.id):
        raise ApiError("already_member", "The account already belongs to a group.")


def _bind_account_sessions(account: Account, member: Member) -> None:
    for session in list_sessions(DeviceSession.account_id == account.id):
        bind_session(session, member)
