"""Ways for a device to obtain a session."""

from dataclasses import dataclass
from uuid import UUID

from kinbell.auth.accounts import create_account
from kinbell.auth.models import Account, DeviceSession
from kinbell.auth.sessions import DeviceDescription, create_session, sign_session_token
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.invites import delete_invite, lock_invite
from kinbell.groups.models import Member
from kinbell.groups.queries import find_account_member, get_member, lock_group
from kinbell.groups.signals import session_joined
from kinbell.mail.service import Language
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room


@dataclass(frozen=True)
class Login:
    token: str
    session_id: UUID
    account: Account | None
    member: Member | None


def build_login(session: DeviceSession) -> Login:
    member = db.session.get(Member, session.member_id) if session.member_id else None
    return Login(sign_session_token(session), session.id, session.account, member)


def sign_up(
    email: str, password: str, display_name: str, language: Language, device: DeviceDescription
) -> Login:
    return sign_in_account(create_account(email, password, display_name, language), device)


def sign_in_account(account: Account, device: DeviceDescription) -> Login:
    session = create_session(device, account)
    if member := find_account_member(account.id):
        lock_group(member.group_id)
        # Reloading under the lock refuses a member who was removed concurrently.
        bind_session(session, get_member(member.group_id, member.id))
    db.session.commit()
    return build_login(session)


def sign_in_patient_device(code: str, device: DeviceDescription) -> Login:
    invite = lock_invite(code)
    if invite.patient is None:
        raise ApiError("account_required", "A staff code must be redeemed by an account.")
    session = create_session(device, account=None)
    bind_session(session, invite.patient)
    delete_invite(invite)
    db.session.commit()
    return build_login(session)


def bind_session(session: DeviceSession, member: Member) -> None:
    """Let `session` act as `member`. The caller holds the group lock and commits."""
    session.member_id = member.id
    session_joined.send(session, member=member)
    emit_resource_change("sessions", [get_staff_room(member.group_id)])
