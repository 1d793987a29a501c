"""Moving a button or sensor to another patient."""

from uuid import UUID

from kinbell.devices.models import GATEWAY_DEVICE_TYPES, Device
from kinbell.devices.service import create_device, delete_devices
from kinbell.errors import ApiError
from kinbell.groups.queries import get_group_record, lock_group

HARDWARE_ATTRIBUTES = (
    "type",
    "external_id",
    "label",
    "enocean_profile",
    "silence_timeout_hours",
    "reports_regularly",
    "last_seen_at",
    "battery_percent",
    "battery_volts",
    "is_battery_low",
)


def reassign_device(group_id: UUID, device_id: UUID, patient_id: UUID) -> Device:
    """Replace the device's row, so that no reading, notice, route or test result carries over."""
    lock_group(group_id)
    device = get_group_record(Device, group_id, device_id)
    if device.type not in GATEWAY_DEVICE_TYPES:
        raise ApiError("wrong_device_type", f"A {device.type} belongs to its device session.")
    if device.patient_id == patient_id:
        return device
    attributes = {name: getattr(device, name) for name in HARDWARE_ATTRIBUTES}
    delete_devices(group_id, Device.id == device_id)
    return create_device(group_id, attributes | {"patient_id": patient_id})
