"""What a gateway's message does: alarm, record readings, or mark a device as heard."""

from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from kinbell.clock import get_current_time
from kinbell.deferral import defer_write
from kinbell.devices.models import BUTTON_TYPES, Device, DeviceType
from kinbell.devices.service import consume_test_press, emit_device_update, find_device
from kinbell.devices.unknown_devices import record_unknown_device
from kinbell.emergencies.service import trigger_emergency
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.ingest.deduplication import record_receipt
from kinbell.ingest.formats.enocean_profiles import decode_telegram
from kinbell.ingest.schemas import Outcome
from kinbell.ingest.uplink import Payload, Signal, Uplink
from kinbell.notices.service import report_fault
from kinbell.nurse_calls.service import open_routed_nurse_call
from kinbell.sensors.kinds import SensorKind
from kinbell.sensors.readings import Reading, record_readings


def apply_uplink(
    group_id: UUID, uplink: Uplink, received_at: datetime, ignored_fields: dict[str, Any]
) -> Outcome:
    """Commits a press, but nothing else. Adds the fields that it drops to `ignored_fields`."""
    device = find_device(group_id, uplink.external_id)
    if device is None:
        record_unknown_device(group_id, uplink.external_id, uplink.gateway_format, is_press(uplink))
        return Outcome.UNKNOWN_DEVICE
    payload = _decode_content(uplink, device)
    outcome = _classify_signal(device, _get_signal(device, payload), uplink)
    update_status = partial(_update_device_status, group_id, device.id, payload, received_at)
    if outcome == Outcome.PRESS:
        defer_write(update_status)
        # This commits, so the press is stored even if its accompanying readings fail.
        _commit_press(device, uplink)
    elif outcome != Outcome.DUPLICATE:
        update_status()
    record_readings(device, _filter_readings(device, payload, ignored_fields))
    return outcome


def is_press(uplink: Uplink) -> bool:
    """Decides without the database, as for an unknown device."""
    return _decode_content(uplink, None).signal == Signal.PRESS


def _decode_content(uplink: Uplink, device: Device | None) -> Payload:
    if isinstance(uplink.content, Payload):
        return uplink.content
    profile = device.enocean_profile if device else None
    return decode_telegram(uplink.content, profile, uplink.occurred_at)


def _get_signal(device: Device, payload: Payload) -> Signal:
    may_be_press = payload.has_unknown_field and device.type in BUTTON_TYPES
    return Signal.UNDECODABLE if may_be_press else payload.signal


def _classify_signal(device: Device, signal: Signal, uplink: Uplink) -> Outcome:
    """Record a receipt, a fault or a test press. A real press is left to the caller."""
    if signal in (Signal.HEARTBEAT, Signal.OTHER):
        return Outcome.RECORDED
    if signal == Signal.UNDECODABLE and device.type not in BUTTON_TYPES:
        return Outcome.IGNORED
    if not record_receipt(device, signal, uplink.identity):
        return Outcome.DUPLICATE
    if signal == Signal.UNDECODABLE:
        report_fault(device)
        return Outcome.FAULT
    if consume_test_press(device, uplink.occurred_at):
        return Outcome.TEST
    return Outcome.PRESS


def _commit_press(device: Device, uplink: Uplink) -> None:
    delay = get_current_time() - uplink.occurred_at
    if device.type == DeviceType.NURSE_CALL:
        open_routed_nurse_call(device, delay)
    else:
        # Also for a sensor: a wristband can have a button, and an admin can pick the wrong type.
        trigger_emergency(
            device, delay, partial(record_receipt, device, Signal.PRESS, uplink.identity)
        )


def _update_device_status(
    group_id: UUID, device_id: UUID, payload: Payload, received_at: datetime
) -> None:
    lock_group(group_id)
    device = db.session.get(Device, device_id)
    # After a press this runs in a later transaction, by which time the device may be removed.
    if device is None:
        return
    device.last_seen_at = received_at
    if payload.signal == Signal.HEARTBEAT:
        device.reports_regularly = True
    if battery := payload.battery:
        device.battery_percent = battery.percent
        device.battery_volts = battery.volts
        if battery.is_low is not None:
            device.is_battery_low = battery.is_low
    emit_device_update(device)


def _filter_readings(
    device: Device, payload: Payload, ignored_fields: dict[str, Any]
) -> list[Reading]:
    """Drop a room's temperature, which would be reported as hypothermia."""
    readings = [
        reading
        for reading in payload.readings
        if reading.kind != SensorKind.TEMPERATURE or device.type == DeviceType.VITAL
    ]
    if len(readings) < len(payload.readings):
        ignored_fields["readings"] = ["Only a vital device can report temperature."]
    return readings
