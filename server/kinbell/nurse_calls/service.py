"""Turning button presses into nurse calls."""

from datetime import timedelta

from kinbell.clock import get_current_time
from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.groups.staff import list_staff_ids
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.models import NurseCall, NurseCallKind, NurseRoute
from kinbell.nurse_calls.queries import select_open_nurse_calls


def create_nurse_call(
    device: Device, kind: NurseCallKind, delay: timedelta = timedelta()
) -> NurseCall:
    """Insert an open nurse call, addressed to all staff and already due. Does not commit.

    `delay` is the time between the press and its arrival at the server.
    """
    now = get_current_time()
    nurse_call = NurseCall(
        group_id=device.group_id,
        kind=kind,
        patient_id=device.patient_id,
        received_at=now,
        pressed_at=now - delay,
        recipient_ids=list_staff_ids(device.group_id),
        next_alert_at=now,
    )
    _set_source(nurse_call, device)
    db.session.add(nurse_call)
    db.session.flush()
    return nurse_call


def count_press(nurse_call: NurseCall, device: Device) -> None:
    """Add a further press to `nurse_call`. Does not emit or commit."""
    nurse_call.press_count += 1
    _set_source(nurse_call, device)


def open_routed_nurse_call(device: Device, delay: timedelta = timedelta()) -> NurseCall:
    """Alert the route of a `nurseCall` device, or all staff if it is empty. Does not commit."""
    lock_group(device.group_id)
    nurse_call = db.session.scalar(
        select_open_nurse_calls(device.group_id).filter_by(
            kind=NurseCallKind.NURSE_CALL, device_id=device.id, patient_id=device.patient_id
        )
    )
    if nurse_call:
        count_press(nurse_call, device)
    else:
        nurse_call = create_nurse_call(device, NurseCallKind.NURSE_CALL, delay)
        route = db.session.get(NurseRoute, device.id)
        if route and route.staff_ids:
            nurse_call.recipient_ids = route.staff_ids
    escalate_nurse_call(nurse_call, reason=None)
    return nurse_call


def _set_source(nurse_call: NurseCall, device: Device) -> None:
    nurse_call.device_id = device.id
    nurse_call.source_type = device.type
    nurse_call.source_label = device.label
