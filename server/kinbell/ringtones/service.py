from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor, get_editable_member
from kinbell.groups.members import emit_member_change
from kinbell.groups.models import Member
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.media.library import attach_media, delete_media, get_own_upload
from kinbell.media.models import Media, MediaKind
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_member_room, get_staff_room
from kinbell.ringtones.models import SLOT_COUNT, Ringtone


def list_ringtones(member: Member) -> Sequence[Ringtone]:
    return db.session.scalars(
        select(Ringtone).where(Ringtone.member_id == member.id).order_by(Ringtone.slot)
    ).all()


def add_ringtone(actor: Actor, member_id: UUID, media_id: UUID, name: str) -> Ringtone:
    """Put an upload in the member's first free slot. Repeating a `media_id` changes nothing."""
    lock_group(actor.group_id)
    member = get_editable_member(actor, member_id)
    media = get_own_upload(actor, media_id, MediaKind.RINGTONE)
    ringtone = db.session.scalar(select(Ringtone).filter_by(member=member, media=media))
    if ringtone is None:
        slot = _get_free_slot(member)
        attach_media(media, member.id)
        ringtone = Ringtone(
            group_id=actor.group_id, member=member, media=media, slot=slot, name=name
        )
        db.session.add(ringtone)
        _emit_ringtone_change(member)
    db.session.commit()
    return ringtone


def select_ringtone(actor: Actor, member_id: UUID, ringtone_id: UUID | None) -> None:
    lock_group(actor.group_id)
    member = get_editable_member(actor, member_id)
    if ringtone_id and ringtone_id not in [ringtone.id for ringtone in list_ringtones(member)]:
        raise NotFoundError("Ringtone")
    member.ringtone_id = ringtone_id
    emit_member_change(actor.group_id)
    _emit_ringtone_change(member)
    db.session.commit()


def delete_ringtone(actor: Actor, ringtone_id: UUID) -> None:
    lock_group(actor.group_id)
    ringtone = get_group_record(Ringtone, actor.group_id, ringtone_id)
    member = get_editable_member(actor, ringtone.member_id)
    if ringtone.is_selected:
        member.ringtone_id = None
        emit_member_change(actor.group_id)
    delete_media(Media.id == ringtone.media_id)
    _emit_ringtone_change(member)
    db.session.commit()


def _get_free_slot(member: Member) -> int:
    used_slots = {ringtone.slot for ringtone in list_ringtones(member)}
    for slot in range(1, SLOT_COUNT + 1):
        if slot not in used_slots:
            return slot
    raise ApiError("ringtone_limit", f"Maximum {SLOT_COUNT}")


def _emit_ringtone_change(member: Member) -> None:
    emit_resource_change("ringtones", [get_member_room(member.id), get_staff_room(member.group_id)])
