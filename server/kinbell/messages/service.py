from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from kinbell.clock import get_current_time
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import Actor, get_visible_patient
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.media.library import attach_media, delete_media, get_own_upload
from kinbell.media.models import Media, MediaKind
from kinbell.media.scopes import build_patient_scope
from kinbell.messages.models import Message
from kinbell.paging import Cursor, Page, fetch_page
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_member_room, get_staff_room

MAX_SHOWING_COUNT = 20
MAX_SHOW_DURATION = timedelta(days=366)


def list_messages(
    actor: Actor, patient_id: UUID | None, cursor: Cursor | None, limit: int
) -> Page[Message]:
    statement = select(Message).filter_by(**build_patient_scope(actor, patient_id))
    if not actor.member.is_staff:
        statement = statement.where(Message.show_until > get_current_time())
    return fetch_page(statement, Message.show_until, Message.id, cursor, limit)


def create_message(
    actor: Actor,
    client_id: UUID,
    patient_id: UUID,
    text: str,
    video_id: UUID | None,
    show_until: datetime,
) -> Message:
    """Post a message. Repeating a `client_id` returns the first message."""
    lock_group(actor.group_id)
    message = db.session.scalar(
        select(Message).filter_by(sender_id=actor.member_id, client_id=client_id)
    )
    if message is None:
        get_visible_patient(actor, patient_id)
        _validate_show_until(show_until)
        _enforce_message_limit(patient_id)
        if video_id:
            attach_media(get_own_upload(actor, video_id, MediaKind.VIDEO), patient_id)
        message = Message(
            group_id=actor.group_id,
            patient_id=patient_id,
            sender_id=actor.member_id,
            client_id=client_id,
            text=text,
            video_id=video_id,
            show_until=show_until,
        )
        db.session.add(message)
        emit_message_change(actor.group_id, patient_id)
    db.session.commit()
    return message


def remove_message(group_id: UUID, message_id: UUID) -> None:
    lock_group(group_id)
    delete_messages(Message.id == get_group_record(Message, group_id, message_id).id)
    db.session.commit()


def delete_messages(condition: ColumnElement[bool]) -> None:
    """Delete the matching messages with their videos. Does not commit."""
    rows = db.session.execute(
        delete(Message)
        .where(condition)
        .returning(Message.group_id, Message.patient_id, Message.video_id)
    ).all()
    delete_media(Media.id.in_([row.video_id for row in rows if row.video_id]))
    for group_id, patient_id in {(row.group_id, row.patient_id) for row in rows}:
        emit_message_change(group_id, patient_id)


def emit_message_change(group_id: UUID, patient_id: UUID) -> None:
    emit_resource_change("messages", [get_staff_room(group_id), get_member_room(patient_id)])


def _validate_show_until(show_until: datetime) -> None:
    if not timedelta(0) < show_until - get_current_time() <= MAX_SHOW_DURATION:
        message = f"showUntil must be within the next {MAX_SHOW_DURATION.days} days."
        raise ApiError("invalid_show_until", message, 422)


def _enforce_message_limit(patient_id: UUID) -> None:
    showing_count = db.session.execute(
        select(func.count()).where(
            Message.patient_id == patient_id, Message.show_until > get_current_time()
        )
    ).scalar_one()
    if showing_count >= MAX_SHOWING_COUNT:
        message = f"A patient has at most {MAX_SHOWING_COUNT} messages showing."
        raise ApiError("message_limit", message)
