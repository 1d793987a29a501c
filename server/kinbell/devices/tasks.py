from kinbell.devices.models import UnknownDevice
from kinbell.devices.unknown_devices import UNKNOWN_DEVICE_LIFETIME
from kinbell.retention import cleanup_task, delete_expired_rows


@cleanup_task
def delete_expired_unknown_devices() -> None:
    delete_expired_rows(UnknownDevice.last_seen_at, UNKNOWN_DEVICE_LIFETIME)
