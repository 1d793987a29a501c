"""Storage of pushes, so that a device receives those sent while it was disconnected."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import Row, insert, select
from sqlalchemy.orm import defer

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.push.messages import PushMessage
from kinbell.push.models import OutboxMessage
from kinbell.realtime.bus import publish_on_commit

PUSH_TOPIC = "push"

_INSERT_MESSAGE = insert(OutboxMessage).returning(
    OutboxMessage.id, OutboxMessage.collapse_key, OutboxMessage.created_at, OutboxMessage.payload
)


class StreamMessage(TypedDict):
    """One line of the push stream."""

    id: int
    collapseKey: str
    sentAt: str
    payload: dict[str, Any]


def append_message(group_id: UUID, member_ids: Sequence[UUID], message: PushMessage) -> None:
    """Store `message` and publish it to the open streams. Does not commit."""
    # The id is allocated under the lock, so a lower id cannot commit after a higher one, and a
    # device that resumes from its last id skips nothing.
    lock_group(group_id)
    now = get_current_time()
    parameters = {
        "group_id": group_id,
        "member_ids": member_ids,
        "collapse_key": message.collapse_key,
        "payload": message.payload,
        "expires_at": now + message.time_to_live,
        "created_at": now,
    }
    row = db.session.connection().execute(_INSERT_MESSAGE, parameters).one()
    publish_on_commit(
        PUSH_TOPIC, {"member_ids": list(map(str, member_ids)), "message": _serialize_message(row)}
    )


def list_pending_messages(member: Member, after_id: int, since: datetime) -> list[StreamMessage]:
    """Return the messages for `member` that have neither expired nor been replaced, in order."""
    rows = db.session.scalars(
        select(OutboxMessage)
        .options(defer(OutboxMessage.member_ids))
        .where(
            OutboxMessage.group_id == member.group_id,
            OutboxMessage.id > after_id,
            OutboxMessage.created_at >= since,
            OutboxMessage.member_ids.contains([member.id]),
        )
        .order_by(OutboxMessage.id)
    ).all()
    latest_rows = {row.collapse_key: row for row in rows}
    now = get_current_time()
    return [
        _serialize_message(row)
        for row in rows
        if row is latest_rows[row.collapse_key] and row.expires_at > now
    ]


def _serialize_message(row: OutboxMessage | Row[*tuple[Any, ...]]) -> StreamMessage:
    return {
        "id": row.id,
        "collapseKey": row.collapse_key,
        "sentAt": row.created_at.isoformat(timespec="milliseconds"),
        "payload": row.payload,
    }
