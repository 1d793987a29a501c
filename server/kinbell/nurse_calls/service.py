"""Turning button presses into nurse calls."""

from datetime import timedelta
from uuid import UUID, uuid4

from kinbell.clock import get_current_time
from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.groups.staff import list_staff_ids
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.models import NurseCall, NurseCallKind, NurseCallState, NurseRoute
from kinbell.nurse_calls.queries import select_open_nurse_calls


def create_nurse_call(
    device: Device, kind: NurseCallKind, recipient_ids: list[UUID], delay: timedelta = timedelta()
) -> NurseCall:
    """Add an open nurse call that is already due. Does not flush, so it is inserted only once.

    `delay` is the time between the press and its arrival at the server.
    """
    nurse_call = _add_nurse_call(device.patient, kind, recipient_ids, delay)
    _set_source(nurse_call, device)
    return nurse_call


def repeat_nurse_call(previous: NurseCall, recipient_ids: list[UUID]) -> NurseCall:
    """Add an open nurse call with the source of `previous`, whose device may have been removed."""
    nurse_call = _add_nurse_call(previous.patient, previous.kind, recipient_ids, timedelta())
    nurse_call.device_id = previous.device_id
    nurse_call.source_type = previous.source_type
    nurse_call.source_label = previous.source_label
    return nurse_call


def count_press(nurse_call: NurseCall, device: Device) -> None:
    """Add a further press to `nurse_call`. Does not emit or commit."""
    nurse_call.press_count += 1
    _set_source(nurse_call, device)


def open_routed_nurse_call(device: Device, delay: timedelta = timedelta()) -> None:
    """Alert the route of a `nurseCall` device, or all staff if it is empty, and commit."""
    lock_group(device.group_id)
    nurse_call = db.session.scalar(
        select_open_nurse_calls(device.group_id).filter_by(
            kind=NurseCallKind.NURSE_CALL, device_id=device.id, patient_id=device.patient_id
        )
    )
    if nurse_call:
        count_press(nurse_call, device)
    else:
        route = db.session.get(NurseRoute, device.id)
        staff_ids = route.staff_ids if route else []
        recipient_ids = staff_ids or list_staff_ids(device.group_id)
        nurse_call = create_nurse_call(device, NurseCallKind.NURSE_CALL, recipient_ids, delay)
    escalate_nurse_call(nurse_call, reason=None)
    db.session.commit()


def _add_nurse_call(
    patient: Member, kind: NurseCallKind, recipient_ids: list[UUID], delay: timedelta
) -> NurseCall:
    now = get_current_time()
    nurse_call = NurseCall(
        id=uuid4(),
        group_id=patient.group_id,
        kind=kind,
        state=NurseCallState.OPEN,
        version=0,
        patient_id=patient.id,
        patient=patient,
        received_at=now,
        pressed_at=now - delay,
        press_count=1,
        recipient_ids=recipient_ids,
        mailed_staff_ids=[],
        is_escalated=False,
        alert_count=0,
        next_alert_at=now,
        note="",
        created_at=now,
    )
    db.session.add(nurse_call)
    return nurse_call


def _set_source(nurse_call: NurseCall, device: Device) -> None:
    nurse_call.device_id = device.id
    nurse_call.source_type = device.type
    nurse_call.source_label = device.label
