"""Invite codes: each fixes a role, works once and expires."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from kinbell.auth.codes import compute_code_digest, generate_code
from kinbell.clock import get_current_time
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Access, Actor, get_session_account, lock_group_as
from kinbell.groups.mail_texts import PATIENT_INVITE_MAIL, STAFF_INVITE_MAIL
from kinbell.groups.members import add_member
from kinbell.groups.models import Invite, Member, Role
from kinbell.groups.queries import get_group_record, get_member, lock_group
from kinbell.mail.service import queue_mail
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room

INVITE_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class IssuedInvite:
    """An invite with its code, which is not stored and cannot be read again."""

    invite: Invite
    code: str


def create_invite(
    actor: Actor,
    role: Role,
    display_name: str | None = None,
    patient_id: UUID | None = None,
    email: str | None = None,
) -> IssuedInvite:
    """Invite staff, a new patient (`display_name`) or a patient's next device (`patient_id`)."""
    lock_group_as(actor, Access.ADMIN)
    patient: Member | None = None
    if patient_id:
        patient = get_member(actor.group_id, patient_id, Role.PATIENT)
    elif display_name:
        patient = add_member(actor.group_id, Role.PATIENT, display_name)
    code = generate_code()
    invite = Invite(
        group_id=actor.group_id,
        code_digest=compute_code_digest(code),
        role=role,
        patient=patient,
        created_by_id=actor.member_id,
        email=email,
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    db.session.add(invite)
    if email:
        queue_mail(
            [email],
            PATIENT_INVITE_MAIL if patient else STAFF_INVITE_MAIL,
            get_session_account(actor.session).language,
            inviter_name=actor.member.display_name,
            group_name=actor.member.group.name,
            code=code,
        )
    emit_invite_change(actor.group_id)
    db.session.commit()
    return IssuedInvite(invite, code)


def list_invites(group_id: UUID) -> Sequence[Invite]:
    return db.session.scalars(
        select(Invite)
        .where(Invite.group_id == group_id, Invite.expires_at > get_current_time())
        .order_by(Invite.created_at.desc())
    ).all()


def revoke_invite(group_id: UUID, invite_id: UUID) -> None:
    lock_group(group_id)
    delete_invite(get_group_record(Invite, group_id, invite_id))
    db.session.commit()


def get_invite_by_code(code: str) -> Invite:
    invite = db.session.scalar(
        select(Invite).where(Invite.code_digest == compute_code_digest(code))
    )
    if invite is None:
        raise ApiError("invalid_code", "The code is incorrect, used or revoked.", 404)
    if invite.expires_at <= get_current_time():
        raise ApiError("expired_code", "The code has expired.", 410)
    return invite


def lock_invite(code: str) -> Invite:
    """Return the invite for `code` under its group's lock, so that one request redeems it."""
    lock_group(get_invite_by_code(code).group_id)
    return get_invite_by_code(code)


def delete_invite(invite: Invite) -> None:
    emit_invite_change(invite.group_id)
    db.session.delete(invite)


def emit_invite_change(group_id: UUID) -> None:
    emit_resource_change("invites", [get_staff_room(group_id)])
