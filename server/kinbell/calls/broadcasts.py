"""A patient's call to all staff."""

from uuid import UUID, uuid4

from kinbell.calls.answers import check_call_limit, join_call
from kinbell.calls.endings import hang_up
from kinbell.calls.legs import build_call, finish_call, join_leg
from kinbell.calls.models import Call, CallKind, EndReason
from kinbell.calls.pushes import push_ring
from kinbell.calls.queries import (
    add_live_call,
    find_active_call,
    find_incoming_call,
    find_outgoing_broadcast,
    list_joined_legs,
)
from kinbell.calls.recovery import claim_leg
from kinbell.calls.ringing_devices import assign_ringing_devices
from kinbell.calls.transitions import CallEvent, record_transition
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NurseCall
from kinbell.presence.queries import ReachableDevice
from kinbell.presence.snapshot import load_presence_snapshot


def call_all_staff(patient: Member, session_id: UUID, call_id: UUID) -> Call:
    """Handle the patient's Call button, which also answers a ringing call. Does not commit."""
    if not find_outgoing_broadcast(patient) and (call := find_incoming_call(patient)):
        check_call_limit(patient)
        join_call(call, patient, session_id)
        return call
    if call := find_outgoing_broadcast(patient) or find_active_call(patient):
        claim_leg(call, patient, session_id)
        return call
    leave_held_calls(patient)
    return _ring_staff(call_id, patient, session_id, load_presence_snapshot(patient).staff_devices)


def start_broadcast(emergency: NurseCall, session_id: UUID, devices: list[ReachableDevice]) -> None:
    """Ring `devices` from the device `session_id` of a patient in no call. Does not commit."""
    _ring_staff(uuid4(), emergency.patient, session_id, devices, emergency)


def leave_held_calls(patient: Member) -> None:
    """End the legs of `patient`, who has no active call. Does not commit."""
    for leg in list_joined_legs(patient):
        hang_up(leg)


def link_emergency(call: Call, emergency: NurseCall) -> None:
    """Make `call` the call of `emergency`. Does not commit."""
    if call.nurse_call_id != emergency.id:
        with record_transition(call, CallEvent.UPDATE):
            _set_emergency(call, emergency)
        if call.is_broadcasting:
            push_ring(call, call.ringing_member_ids)


def _set_emergency(call: Call, emergency: NurseCall) -> None:
    # The call's event is serialized before a flush would copy the id.
    call.nurse_call, call.nurse_call_id = emergency, emergency.id


def _ring_staff(
    call_id: UUID,
    patient: Member,
    session_id: UUID,
    devices: list[ReachableDevice],
    emergency: NurseCall | None = None,
) -> Call:
    call = build_call(call_id, patient, CallKind.BROADCAST)
    add_live_call(call)
    with record_transition(call, CallEvent.INVITE):
        if emergency:
            _set_emergency(call, emergency)
        call.recipient_ids = list(dict.fromkeys(device.member_id for device in devices))
        join_leg(call, patient, session_id)
        assign_ringing_devices(call, devices)
        if not devices:
            finish_call(call, EndReason.DISCONNECTED)
    return call
