"""The interface through which pushes leave the server, and its vendor-free implementation."""

from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from kinbell.push.messages import PushMessage
from kinbell.push.outbox import append_message


class PushGateway(Protocol):
    def send(self, group_id: UUID, member_ids: Sequence[UUID], message: PushMessage) -> None:
        """Deliver `message` to the members' devices if the current transaction commits."""


class OutboxPushGateway:
    """Stores each message in the outbox, which devices read through `GET /push/stream`."""

    def send(self, group_id: UUID, member_ids: Sequence[UUID], message: PushMessage) -> None:
        append_message(group_id, member_ids, message)
