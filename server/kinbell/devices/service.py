"""Adding, editing, testing and removing devices."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.orm import joinedload

from kinbell.clock import get_current_time
from kinbell.devices.models import BUTTON_TYPES, GATEWAY_DEVICE_TYPES, Device, DeviceType
from kinbell.devices.schemas import DeviceSchema
from kinbell.devices.unknown_devices import delete_unknown_device
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.models import Role
from kinbell.groups.queries import get_group_record, get_member, lock_group
from kinbell.realtime.emitter import emit_on_commit, emit_resource_change
from kinbell.realtime.rooms import get_staff_room

MAX_DEVICE_COUNT = 2000
TEST_MODE_DURATION = timedelta(seconds=60)
CO2_SILENCE_TIMEOUT_HOURS = 2
# Tolerates one lost heartbeat of a button that sends one every 18 hours.
DEFAULT_SILENCE_TIMEOUT_HOURS = 48

_SELECT_DEVICE = (
    select(Device)
    .filter_by(group_id=bindparam("group_id"), external_id=bindparam("external_id"))
    .options(joinedload(Device.patient, innerjoin=True))
)
_device_schema = DeviceSchema()


def find_device(group_id: UUID, external_id: str) -> Device | None:
    return db.session.scalar(_SELECT_DEVICE, {"group_id": group_id, "external_id": external_id})


def create_device(group_id: UUID, attributes: dict[str, Any]) -> Device:
    lock_group(group_id)
    get_member(group_id, attributes["patient_id"], Role.PATIENT)
    _require_unused_external_id(group_id, attributes["external_id"])
    device_count = db.session.execute(
        select(func.count()).where(Device.group_id == group_id)
    ).scalar_one()
    if device_count >= MAX_DEVICE_COUNT:
        raise ApiError("too_many_devices", f"A group has at most {MAX_DEVICE_COUNT} devices.")
    device = Device(group_id=group_id, **attributes)
    if "silence_timeout_hours" not in attributes:
        is_co2_sensor = device.type == DeviceType.CO2
        device.silence_timeout_hours = (
            CO2_SILENCE_TIMEOUT_HOURS if is_co2_sensor else DEFAULT_SILENCE_TIMEOUT_HOURS
        )
    db.session.add(device)
    if last_seen_at := delete_unknown_device(group_id, device.external_id):
        device.last_seen_at = last_seen_at
    emit_device_change(group_id)
    db.session.commit()
    return device


def update_device(group_id: UUID, device_id: UUID, changes: dict[str, Any]) -> Device:
    device = _lock_device(group_id, device_id)
    if device.type not in GATEWAY_DEVICE_TYPES and changes.keys() - {"label"}:
        raise ApiError("wrong_device_type", f"Only the label of a {device.type} can change.")
    if changes.get("external_id", device.external_id) != device.external_id:
        _require_unused_external_id(group_id, changes["external_id"])
        delete_unknown_device(group_id, changes["external_id"])
        _reset_hardware_state(device)
    for attribute_name, value in changes.items():
        setattr(device, attribute_name, value)
    _emit_dependent_changes(group_id)
    db.session.commit()
    return device


def remove_device(group_id: UUID, device_id: UUID) -> None:
    if _lock_device(group_id, device_id).type == DeviceType.TV:
        raise ApiError("wrong_device_type", "Revoke a TV's session to remove it.")
    delete_devices(group_id, Device.id == device_id)
    db.session.commit()


def delete_devices(group_id: UUID, condition: ColumnElement[bool]) -> None:
    """Delete the matching devices with their readings and notices. Does not commit."""
    statement = delete(Device).where(Device.group_id == group_id, condition).returning(Device.id)
    if db.session.scalars(statement).all():
        _emit_dependent_changes(group_id)


def start_test_mode(group_id: UUID, device_id: UUID) -> Device:
    device = _lock_device(group_id, device_id)
    if device.type not in BUTTON_TYPES:
        raise ApiError("wrong_device_type", f"A {device.type} has no test mode.")
    device.test_expires_at = get_current_time() + TEST_MODE_DURATION
    emit_device_change(group_id)
    db.session.commit()
    return device


def stop_test_mode(group_id: UUID, device_id: UUID) -> None:
    _lock_device(group_id, device_id).test_expires_at = None
    emit_device_change(group_id)
    db.session.commit()


def consume_test_press(device: Device, pressed_at: datetime) -> bool:
    """Return whether the press is the one that test mode awaits. Does not commit.

    A delayed press from before the test started is a real one.
    """
    expires_at = device.test_expires_at
    now = get_current_time()
    if expires_at is None or now >= expires_at or pressed_at < expires_at - TEST_MODE_DURATION:
        return False
    device.test_expires_at = None
    device.tested_at = now
    emit_device_change(device.group_id)
    return True


def emit_device_change(group_id: UUID) -> None:
    emit_resource_change("devices", [get_staff_room(group_id)])


def emit_device_update(device: Device) -> None:
    """Send one device's state, so that a heartbeat does not make every client refetch the list."""
    emit_on_commit("device:update", _device_schema.dump(device), [get_staff_room(device.group_id)])


def _emit_dependent_changes(group_id: UUID) -> None:
    """Invalidate the device list and the lists that show a device's label."""
    for resource in ("devices", "sensors", "notices"):
        emit_resource_change(resource, [get_staff_room(group_id)])


def _lock_device(group_id: UUID, device_id: UUID) -> Device:
    lock_group(group_id)
    return get_group_record(Device, group_id, device_id)


def _require_unused_external_id(group_id: UUID, external_id: str) -> None:
    if find_device(group_id, external_id):
        raise ApiError("device_id_taken", f"The group already has a device {external_id}.")


def _reset_hardware_state(device: Device) -> None:
    device.last_seen_at = device.tested_at = device.test_expires_at = None
    device.battery_percent = device.battery_volts = None
    device.is_battery_low = device.reports_regularly = False
