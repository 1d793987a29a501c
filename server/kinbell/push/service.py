"""What other packages call to reach a device whose app is closed."""

from collections.abc import Iterable
from uuid import UUID

from flask import current_app

from kinbell.push.gateway import PushGateway
from kinbell.push.messages import PushMessage


def send_push(group_id: UUID, member_ids: Iterable[UUID], message: PushMessage) -> None:
    """Push `message` to every registered device of the members. Does not commit.

    Takes the group lock, so lock the group before any other row.
    """
    if recipient_ids := list(member_ids):
        gateway: PushGateway = current_app.extensions["push_gateway"]
        gateway.send(group_id, recipient_ids, message)
