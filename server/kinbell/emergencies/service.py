"""Storing a press of an emergency button."""

from datetime import timedelta
from uuid import UUID

from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.nurse_calls.emission import emit_current_nurse_calls
from kinbell.nurse_calls.escalation import escalate_nurse_call
from kinbell.nurse_calls.models import NoCallReason, NurseCall, NurseCallKind
from kinbell.nurse_calls.queries import select_open_nurse_calls
from kinbell.nurse_calls.service import count_press, create_nurse_call


def trigger_emergency(device: Device, delay: timedelta = timedelta()) -> NurseCall:
    lock_group(device.group_id)
    emergency = db.session.scalar(
        select_open_nurse_calls(device.group_id).filter_by(
            kind=NurseCallKind.EMERGENCY, patient_id=device.patient_id
        )
    )
    if emergency:
        count_press(emergency, device)
    else:
        emergency = create_nurse_call(device, NurseCallKind.EMERGENCY, delay)
    escalate_nurse_call(emergency, NoCallReason.CALL_FAILED)
    return emergency


def synchronize_device(member: Member, session_id: UUID) -> None:
    lock_group(member.group_id)
    emit_current_nurse_calls(member, session_id)
