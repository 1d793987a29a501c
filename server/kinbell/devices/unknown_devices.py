"""Devices that gateways heard recently, offered to an admin who pairs by pressing."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kinbell.clock import get_current_time
from kinbell.devices.models import GatewayFormat, UnknownDevice
from kinbell.extensions import db
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room

UNKNOWN_DEVICE_LIFETIME = timedelta(hours=1)
MAX_LISTED_COUNT = 10


def record_unknown_device(
    group_id: UUID, external_id: str, gateway_format: GatewayFormat, is_press: bool
) -> None:
    """Insert or refresh the row for `external_id`. Does not commit."""
    now = get_current_time()
    changes = {"gateway_format": gateway_format, "last_seen_at": now}
    if is_press:
        changes["last_pressed_at"] = now
    db.session.execute(
        insert(UnknownDevice)
        .values(group_id=group_id, external_id=external_id, **changes)
        .on_conflict_do_update(index_elements=["group_id", "external_id"], set_=changes)
    )
    _emit_change(group_id)


def list_unknown_devices(group_id: UUID) -> Sequence[UnknownDevice]:
    """Return pressed devices first, so that frequent heartbeats cannot displace them."""
    return db.session.scalars(
        select(UnknownDevice)
        .where(
            UnknownDevice.group_id == group_id,
            UnknownDevice.last_seen_at > get_current_time() - UNKNOWN_DEVICE_LIFETIME,
        )
        .order_by(
            UnknownDevice.last_pressed_at.desc().nulls_last(), UnknownDevice.last_seen_at.desc()
        )
        .limit(MAX_LISTED_COUNT)
    ).all()


def delete_unknown_device(group_id: UUID, external_id: str) -> datetime | None:
    """Stop offering `external_id`, and return its `last_seen_at`, if any. Does not commit."""
    _emit_change(group_id)
    return db.session.scalar(
        delete(UnknownDevice)
        .filter_by(group_id=group_id, external_id=external_id)
        .returning(UnknownDevice.last_seen_at)
    )


def _emit_change(group_id: UUID) -> None:
    emit_resource_change("unknownDevices", [get_staff_room(group_id)])
