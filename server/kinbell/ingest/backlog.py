"""Presses that wait in this process's memory until the database is available again."""

import logging
from collections import Counter
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kinbell.devices.gateway_keys import authenticate_gateway, get_cached_group_id
from kinbell.devices.service import MAX_DEVICE_COUNT
from kinbell.extensions import db
from kinbell.ingest.processing import apply_uplink
from kinbell.ingest.uplink import Uplink
from kinbell.transactions import is_transient_error

logger = logging.getLogger(__name__)

# Keys that this process has never authenticated count as one group, so they displace no other.
MAX_DEVICES_PER_GROUP = MAX_DEVICE_COUNT
# More than one, because the first can be a gateway's retry of a press that is already stored.
MAX_PRESSES_PER_DEVICE = 3
# Keeps one replay shorter than the deadline poll's stall timeout.
REPLAY_BATCH_SIZE = 100


class BacklogKey(NamedTuple):
    group_id: UUID | None
    secret: str
    external_id: str
    interval_key: str


class BacklogEntry(NamedTuple):
    uplink: Uplink
    received_at: datetime


_backlog: dict[BacklogKey, BacklogEntry] = {}


def add_to_backlog(secret: str, uplink: Uplink, received_at: datetime) -> None:
    """Keep the first distinct presses of each device."""
    group_id = get_cached_group_id(secret)
    press_counts = Counter(
        (key.secret, key.external_id) for key in _backlog if key.group_id == group_id
    )
    device_press_count = press_counts[secret, uplink.external_id]
    if device_press_count == 0 and len(press_counts) >= MAX_DEVICES_PER_GROUP:
        logger.error("The press backlog of group %s is full; dropping a press.", group_id)
    elif device_press_count < MAX_PRESSES_PER_DEVICE:
        key = BacklogKey(group_id, secret, uplink.external_id, uplink.identity.build_interval_key())
        _backlog.setdefault(key, BacklogEntry(uplink, received_at))


def replay_backlog() -> None:
    """Commit the oldest presses. One whose key is invalid or revoked is dropped."""
    for key in list(_backlog)[:REPLAY_BATCH_SIZE]:
        entry = _backlog.pop(key)
        try:
            group_id = authenticate_gateway(key.secret)
            apply_uplink(group_id, entry.uplink, entry.received_at, ignored_fields={})
            db.session.commit()
        except Exception as error:
            if is_transient_error(error):
                # It moves to the end, so that a press that keeps failing blocks no other.
                _backlog[key] = entry
                return
            logger.exception("Could not replay a press of group %s.", key.group_id)
            db.session.rollback()
