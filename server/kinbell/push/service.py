"""What other packages call to reach a device whose app is closed."""

from collections.abc import Iterable
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from kinbell.auth.models import DeviceSession
from kinbell.extensions import db
from kinbell.push.gateway import PushGateway
from kinbell.push.messages import PushMessage


def send_push(group_id: UUID, member_ids: Iterable[UUID], message: PushMessage) -> None:
    """Push `message` to every registered device of the members. Does not commit.

    Takes the group lock, so lock the group before any other row.
    """
    if recipient_ids := list(member_ids):
        gateway: PushGateway = current_app.extensions["push_gateway"]
        gateway.send(group_id, recipient_ids, message)


def filter_pushable_members(member_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `member_ids` that have a signed-in device with a push token."""
    pushable_ids = db.session.scalars(
        select(DeviceSession.member_id).where(
            DeviceSession.member_id.in_(list(member_ids)), DeviceSession.push_token.is_not(None)
        )
    )
    return {member_id for member_id in pushable_ids if member_id}
