"""Stored recordings: listing, logged access, deletion and retention."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import selectinload

from kinbell.clock import get_current_time
from kinbell.errors import ForbiddenError, UnauthorizedError
from kinbell.extensions import db
from kinbell.groups.access import Access, Actor, authorize_session
from kinbell.groups.models import Member
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.media.library import delete_media
from kinbell.media.models import Media
from kinbell.monitoring.access_log import log_access
from kinbell.monitoring.models import (
    AccessAction,
    AccessLogEntry,
    Recording,
    RetentionPolicy,
    Stream,
)
from kinbell.paging import Cursor, Page, fetch_page
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room
from kinbell.signing import build_media_url, sign_token, verify_token
from kinbell.transactions import commit_separately

FILE_URL_LIFETIME = timedelta(hours=12)
# A player makes many range requests, which are logged as one access.
ACCESS_MERGE_INTERVAL = timedelta(minutes=30)


def list_recordings(
    group_id: UUID, member_id: UUID | None, cursor: Cursor | None, limit: int
) -> Page[Recording]:
    statement = (
        select(Recording)
        .where(Recording.group_id == group_id)
        .options(
            selectinload(Recording.media),
            selectinload(Recording.device_member),
            selectinload(Recording.stream).joinedload(Stream.camera),
            selectinload(Recording.stream).joinedload(Stream.started_by),
        )
    )
    if member_id:
        get_group_record(Member, group_id, member_id)
        statement = statement.where(Recording.device_member_id == member_id)
    return fetch_page(statement, Recording.started_at, Recording.id, cursor, limit)


def build_file_url(recording_id: UUID, session_id: UUID) -> str:
    """Return a URL that opens the recording as `session_id`; a player sends no session token."""
    expires_at = get_current_time() + FILE_URL_LIFETIME
    token = sign_token(_get_token_audience(recording_id), session_id, expires_at)
    return f"/recordings/{recording_id}/file?token={token}"


def open_recording(recording_id: UUID, token: str) -> str:
    """Log the access that `token` authorizes, and return the URL of the video file."""
    session_id = verify_token(_get_token_audience(recording_id), token)
    if session_id is None:
        raise UnauthorizedError
    actor = authorize_session(session_id, Access.STAFF)
    recording = get_group_record(Recording, actor.group_id, recording_id)
    if not _was_recently_opened(actor, recording_id):
        camera = recording.stream.camera
        log_access(actor.member, AccessAction.OPENED_RECORDING, camera, recording_id=recording_id)
    db.session.commit()
    return build_media_url(recording.media_id)


def delete_recording(actor: Actor, recording_id: UUID) -> None:
    lock_group(actor.group_id)
    recording = get_group_record(Recording, actor.group_id, recording_id)
    if not actor.member.is_admin and recording.stream.started_by_id != actor.member_id:
        raise ForbiddenError("Deleting another member's recording requires admin access.")
    camera = recording.stream.camera
    log_access(actor.member, AccessAction.DELETED_RECORDING, camera, recording_id=recording_id)
    delete_media(Media.id == recording.media_id)
    emit_recording_change(actor.group_id)
    db.session.commit()


def get_retention_days(group_id: UUID) -> int | None:
    policy = db.session.get(RetentionPolicy, group_id)
    return policy.retention_days if policy else None


def set_retention_days(group_id: UUID, retention_days: int | None) -> None:
    lock_group(group_id)
    if retention_days is None:
        db.session.execute(delete(RetentionPolicy).where(RetentionPolicy.group_id == group_id))
    else:
        db.session.merge(RetentionPolicy(group_id=group_id, retention_days=retention_days))
    emit_recording_change(group_id)
    db.session.commit()


def apply_retention_policies() -> None:
    statement = select(RetentionPolicy.group_id, RetentionPolicy.retention_days)
    for group_id, retention_days in db.session.execute(statement).all():
        expired_media_ids = select(Recording.media_id).where(
            Recording.group_id == group_id,
            Recording.started_at < get_current_time() - timedelta(days=retention_days),
        )
        with commit_separately(f"delete the expired recordings of group {group_id}"):
            delete_media(Media.id.in_(expired_media_ids))
            emit_recording_change(group_id)


def emit_recording_change(group_id: UUID) -> None:
    emit_resource_change("recordings", [get_staff_room(group_id)])


def _get_token_audience(recording_id: UUID) -> str:
    return f"recording:{recording_id}"


def _was_recently_opened(actor: Actor, recording_id: UUID) -> bool:
    entry_exists = exists().where(
        AccessLogEntry.group_id == actor.group_id,
        AccessLogEntry.created_at > get_current_time() - ACCESS_MERGE_INTERVAL,
        AccessLogEntry.member_id == actor.member_id,
        AccessLogEntry.recording_id == recording_id,
    )
    return db.session.execute(select(entry_exists)).scalar_one()
