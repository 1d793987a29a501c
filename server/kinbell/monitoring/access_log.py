"""The record of who enabled, watched or recorded a camera, or opened a recording."""

from uuid import UUID

from sqlalchemy import select

from kinbell.auth.models import DeviceSession
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.monitoring.models import AccessAction, AccessLogEntry, Stream
from kinbell.paging import Cursor, Page, fetch_page


def log_access(
    member: Member,
    action: AccessAction,
    camera: DeviceSession,
    *,
    stream: Stream | None = None,
    recording_id: UUID | None = None,
) -> AccessLogEntry:
    """Add an entry to the current transaction. Does not commit."""
    entry = AccessLogEntry(
        group_id=member.group_id,
        action=action,
        member_id=member.id,
        camera_id=camera.id,
        device_member_id=camera.member_id,
        stream=stream,
        recording_id=recording_id,
    )
    db.session.add(entry)
    return entry


def list_entries(group_id: UUID, cursor: Cursor | None, limit: int) -> Page[AccessLogEntry]:
    statement = select(AccessLogEntry).where(AccessLogEntry.group_id == group_id)
    return fetch_page(statement, AccessLogEntry.created_at, AccessLogEntry.id, cursor, limit)
