"""Profile pictures."""

from uuid import UUID

from kinbell.extensions import db
from kinbell.groups.access import Actor, get_editable_member
from kinbell.groups.members import emit_member_change
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.media.library import attach_media, delete_media, get_own_upload
from kinbell.media.models import Media, MediaKind


def set_avatar(actor: Actor, member_id: UUID, media_id: UUID | None) -> Member:
    """Replace the member's picture, or remove it if `media_id` is None."""
    lock_group(actor.group_id)
    member = get_editable_member(actor, member_id)
    if member.avatar_id != media_id:
        if media_id:
            attach_media(get_own_upload(actor, media_id, MediaKind.AVATAR), member.id)
        delete_media(Media.id == member.avatar_id)
        member.avatar_id = media_id
        emit_member_change(actor.group_id)
    db.session.commit()
    return member
