"""The Bluetooth button that is paired with a patient's device."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from kinbell.clock import get_current_time
from kinbell.devices.models import Device, DeviceType
from kinbell.devices.service import delete_devices, emit_device_change, find_device
from kinbell.emergencies.models import BluetoothPress
from kinbell.emergencies.service import trigger_emergency
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.queries import lock_group
from kinbell.pools import press_semaphores
from kinbell.priority import prioritize_work

# A longer delay comes from a wrong device clock. It is clamped, because no press is refused.
MAX_DELAY_SECONDS = 7 * 24 * 60 * 60


def register_button(actor: Actor, label: str) -> None:
    lock_group(actor.group_id)
    _get_or_create_button(actor, label).label = label
    emit_device_change(actor.group_id)
    db.session.commit()


def unregister_button(actor: Actor) -> None:
    lock_group(actor.group_id)
    delete_devices(actor.group_id, Device.external_id == _get_external_id(actor))
    db.session.commit()


def record_press(actor: Actor, press_id: UUID, label: str, delay_seconds: int) -> None:
    # Releases the connection of the authorization, so that a waiting press holds none.
    db.session.commit()
    with prioritize_work(), press_semaphores[actor.group_id]:
        _commit_press(actor, press_id, label, delay_seconds)


def _commit_press(actor: Actor, press_id: UUID, label: str, delay_seconds: int) -> None:
    # A button that an admin removed from the device list is still paired, so it still counts.
    # It is committed first, because `trigger_emergency` can roll back.
    if find_device(actor.group_id, _get_external_id(actor)) is None:
        register_button(actor, label)
    lock_group(actor.group_id)
    record_receipt = partial(_record_receipt, actor.session_id, press_id)
    if record_receipt():
        button = _get_or_create_button(actor, label)
        button.last_seen_at = get_current_time()
        delay = timedelta(seconds=min(delay_seconds, MAX_DELAY_SECONDS))
        trigger_emergency(button, delay, record_receipt)
    db.session.commit()


def _record_receipt(session_id: UUID, press_id: UUID) -> bool:
    """Return whether the press is new, not a retry. Does not commit."""
    if db.session.get(BluetoothPress, (session_id, press_id)):
        return False
    db.session.add(BluetoothPress(session_id=session_id, press_id=press_id))
    return True


def _get_or_create_button(actor: Actor, label: str) -> Device:
    button = find_device(actor.group_id, _get_external_id(actor))
    if button is None:
        button = Device(
            group_id=actor.group_id,
            patient_id=actor.member_id,
            session_id=actor.session_id,
            type=DeviceType.BLUETOOTH_BUTTON,
            external_id=_get_external_id(actor),
            label=label,
            last_seen_at=get_current_time(),
        )
        db.session.add(button)
        db.session.flush()
    return button


def _get_external_id(actor: Actor) -> str:
    return f"key:{actor.session_id}"
