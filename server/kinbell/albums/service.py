"""Albums and their photos."""

from uuid import UUID

from sqlalchemy import func, select, update

from kinbell.albums.models import Album, Photo, Snapshot
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.access import Actor, get_visible_patient
from kinbell.groups.models import Group
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.media.library import attach_media, delete_media, get_own_upload
from kinbell.media.models import Media, MediaKind
from kinbell.media.scopes import build_patient_scope
from kinbell.paging import Cursor, Page, fetch_page
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_member_room, get_staff_room


def list_albums(
    actor: Actor, patient_id: UUID | None, cursor: Cursor | None, limit: int
) -> Page[Album]:
    statement = select(Album).filter_by(**build_patient_scope(actor, patient_id))
    return fetch_page(statement, Album.updated_at, Album.id, cursor, limit)


def get_album(actor: Actor, album_id: UUID) -> Album:
    album = get_group_record(Album, actor.group_id, album_id)
    get_visible_patient(actor, album.patient_id)
    return album


def create_album(actor: Actor, patient_id: UUID, title: str) -> Album:
    lock_group(actor.group_id)
    patient = get_visible_patient(actor, patient_id)
    album = Album(group_id=actor.group_id, patient=patient, title=title)
    album.updated_at = get_current_time()
    db.session.add(album)
    emit_album_change(actor.group_id, patient_id)
    db.session.commit()
    return album


def rename_album(actor: Actor, album_id: UUID, title: str) -> Album:
    lock_group(actor.group_id)
    album = get_album(actor, album_id)
    album.title = title
    emit_album_change(album.group_id, album.patient_id)
    db.session.commit()
    return album


def delete_album(actor: Actor, album_id: UUID) -> None:
    lock_group(actor.group_id)
    album = get_album(actor, album_id)
    delete_media(Media.id.in_(select(Photo.media_id).where(Photo.album_id == album.id)))
    emit_album_change(album.group_id, album.patient_id)
    db.session.delete(album)
    update_group_photo_count(actor.group_id)
    db.session.commit()


def list_photos(album: Album, cursor: Cursor | None, limit: int) -> Page[Photo]:
    statement = select(Photo).where(Photo.album_id == album.id)
    return fetch_page(statement, Photo.created_at, Photo.id, cursor, limit)


def get_photo(actor: Actor, photo_id: UUID) -> Photo:
    photo = get_group_record(Photo, actor.group_id, photo_id)
    get_album(actor, photo.album_id)
    return photo


def add_photo(actor: Actor, album_id: UUID, media_id: UUID, snapshot_id: UUID | None) -> Photo:
    """Put an upload in an album. Repeating a `media_id` returns the first photo."""
    lock_group(actor.group_id)
    album = get_album(actor, album_id)
    media = get_own_upload(actor, media_id, MediaKind.PHOTO, MediaKind.SNAPSHOT)
    photo = db.session.scalar(select(Photo).filter_by(album_id=album_id, media_id=media_id))
    if photo is None:
        attach_media(media, album.patient_id)
        photo = Photo(
            group_id=actor.group_id,
            album_id=album_id,
            media_id=media_id,
            created_by_id=actor.member_id,
        )
        if snapshot_id:
            _copy_annotations(snapshot_id, album, photo)
        db.session.add(photo)
        update_album_summary(album, added_count=1)
    db.session.commit()
    return photo


def delete_photo(actor: Actor, photo_id: UUID) -> None:
    lock_group(actor.group_id)
    photo = get_photo(actor, photo_id)
    album = photo.album
    delete_media(Media.id == photo.media_id)
    update_album_summary(album, added_count=-1)
    db.session.commit()


def update_album_summary(album: Album, added_count: int) -> None:
    """Update the columns derived from the album's photos. Does not commit."""
    newest_photo = next(iter(list_photos(album, None, 1).items), None)
    album.photo_count += added_count
    album.cover_media_id = newest_photo.media_id if newest_photo else None
    album.updated_at = (newest_photo or album).created_at
    update_group_photo_count(album.group_id)
    emit_album_change(album.group_id, album.patient_id)


def update_group_photo_count(group_id: UUID) -> None:
    """Store the sum of the albums' counts, which is read more often than it changes."""
    total = select(func.coalesce(func.sum(Album.photo_count), 0)).where(Album.group_id == group_id)
    db.session.execute(
        update(Group).filter_by(id=group_id).values(photo_count=total.scalar_subquery())
    )


def emit_album_change(group_id: UUID, patient_id: UUID) -> None:
    emit_resource_change("albums", [get_staff_room(group_id), get_member_room(patient_id)])


def _copy_annotations(snapshot_id: UUID, album: Album, photo: Photo) -> None:
    """A queued upload can outlive its snapshot. Its image still shows the strokes."""
    snapshot = db.session.scalar(
        select(Snapshot).filter_by(id=snapshot_id, patient_id=album.patient_id)
    )
    if snapshot:
        photo.call_id = snapshot.call_id
        photo.strokes = [
            {"by": stroke.role, "color": stroke.color, "points": stroke.points}
            for stroke in snapshot.strokes
        ]
