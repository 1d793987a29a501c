"""Push registration and inspection of the outbox."""

from uuid import UUID

from kinbell.push.models import OutboxMessage
from kinbell.push.service import send_push

ALL_ALLOWED = {"canNotify": True, "canUseFullScreen": True, "isBatteryExempt": True}


def register_push(client, **settings):
    """Register `client`'s device as the app does at start-up, and return its push token."""
    response = client.put("/push/registration", {**ALL_ALLOWED, **settings})
    assert response.status_code == 200, response.json
    return response.json["pushToken"]


def list_pushes(database, client, kind=None):
    """Return the payloads sent to `client`'s member, oldest first."""
    rows = sorted(database.fetch_all(OutboxMessage), key=lambda row: row.id)
    payloads = [row.payload for row in rows if UUID(client.member_id) in row.member_ids]
    return [payload for payload in payloads if kind in (None, payload["kind"])]


def commit_push(database, client, message):
    with database.begin_transaction():
        send_push(UUID(client.group_id), [UUID(client.member_id)], message)
