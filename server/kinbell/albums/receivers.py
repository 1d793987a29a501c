from sqlalchemy import delete

from kinbell.albums.models import Album
from kinbell.albums.service import emit_album_change, update_group_photo_count
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed


@member_removed.connect
def delete_patient_albums(member: Member) -> None:
    """The photos' files are deleted with the member's media."""
    db.session.execute(delete(Album).where(Album.patient_id == member.id))
    update_group_photo_count(member.group_id)
    emit_album_change(member.group_id, member.id)
