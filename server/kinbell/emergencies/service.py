"""Storing a press of an emergency button."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from kinbell.calls.queries import find_active_call, find_incoming_call
from kinbell.clock import get_current_time
from kinbell.deferral import commit_urgently
from kinbell.devices.models import Device
from kinbell.emergencies.dispatch import dispatch_emergency, notify_staff
from kinbell.extensions import db
from kinbell.groups.models import Member, Presence
from kinbell.groups.queries import lock_group
from kinbell.nurse_calls.models import NoCallReason, NurseCall, NurseCallKind
from kinbell.nurse_calls.service import count_press, create_nurse_call
from kinbell.presence.snapshot import PresenceSnapshot, load_presence_snapshot
from kinbell.transactions import is_connection_lost, isolate_failure

logger = logging.getLogger(__name__)

# After this, a call from the responder is an ordinary call, even if the emergency is not closed.
CALL_BACK_PERIOD = timedelta(minutes=30)

_SELECT_LATEST_EMERGENCY = (
    select(NurseCall)
    .filter_by(patient_id=bindparam("patient_id"), kind=NurseCallKind.EMERGENCY, closed_at=None)
    .order_by(NurseCall.acknowledged_at.desc().nulls_first())
    .limit(1)
)


def trigger_emergency(device: Device, delay: timedelta, record_receipt: Callable[[], bool]) -> None:
    """Store a press of `device`, ring or alert staff, and commit.

    `delay` is the time between the press and its arrival at the server. If the call fails, the
    transaction is rolled back, and `record_receipt` must store the caller's deduplication row
    again. It returns false if a copy of the press was committed meanwhile.
    """
    lock_group(device.group_id)
    presence = load_presence_snapshot(device.patient)
    try:
        # One flush at the end writes each row once.
        with db.session.no_autoflush:
            emergency = _store_press(device, delay, presence)
            dispatch_emergency(emergency, presence, preferred_session_id=device.session_id)
        db.session.flush()
    except Exception as error:
        # The caller retries the whole press once the database is back.
        if is_connection_lost(error):
            raise
        logger.exception("Could not start the call of an emergency; alerting without it.")
        db.session.rollback()
        lock_group(device.group_id)
        if record_receipt():
            notify_staff(_store_press(device, delay, presence), presence, NoCallReason.CALL_FAILED)
    commit_urgently()


def resume_emergency(patient: Member, session_id: UUID) -> None:
    """Start the call that could not start while the patient was offline. Does not commit."""
    emergency = _find_latest_emergency(patient.id)
    if emergency and emergency.is_open and emergency.no_call_reason == NoCallReason.PATIENT_OFFLINE:
        with isolate_failure(f"start the call of emergency {emergency.id}"):
            dispatch_emergency(
                emergency, load_presence_snapshot(patient), preferred_session_id=session_id
            )


def _store_press(device: Device, delay: timedelta, presence: PresenceSnapshot) -> NurseCall:
    emergency = _find_latest_emergency(device.patient_id)
    if emergency and (emergency.is_open or _is_responder_calling_back(emergency)):
        count_press(emergency, device)
        return emergency
    return create_nurse_call(device, NurseCallKind.EMERGENCY, list(presence.staff_ids), delay)


def _find_latest_emergency(patient_id: UUID) -> NurseCall | None:
    """Return the patient's open emergency, or else the last acknowledged one that is not closed."""
    return db.session.scalar(_SELECT_LATEST_EMERGENCY, {"patient_id": patient_id})


def _is_responder_calling_back(emergency: NurseCall) -> bool:
    """Whether the responder's call rings on an online device of the patient, or is connecting."""
    patient, acknowledged_at = emergency.patient, emergency.acknowledged_at
    if acknowledged_at is None or get_current_time() - acknowledged_at > CALL_BACK_PERIOD:
        return False
    call = find_incoming_call(patient) or find_active_call(patient)
    if call is None or emergency.acknowledged_by_id not in call.joined_member_ids:
        return False
    connected_ids = [leg.member_id for leg in call.participants if leg.has_media_connected]
    return patient.presence == Presence.ONLINE and patient.id not in connected_ids
