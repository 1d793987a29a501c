"""Storing a press of an emergency button."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from kinbell.batching import insert_and_notify
from kinbell.calls.models import Call, CallParticipant
from kinbell.deferral import commit_urgently
from kinbell.devices.models import Device
from kinbell.emergencies.call_backs import find_call_back
from kinbell.emergencies.context import (
    SELECT_UNCLOSED_EMERGENCIES,
    EmergencyContext,
    load_emergency_context,
    load_fallback_context,
)
from kinbell.emergencies.dispatch import dispatch_emergency, notify_staff
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NoCallReason, NurseCall, NurseCallKind, NurseCallState
from kinbell.nurse_calls.service import count_press, create_nurse_call
from kinbell.transactions import is_connection_lost, isolate_failure

logger = logging.getLogger(__name__)

_SELECT_RESUMABLE_EMERGENCY = SELECT_UNCLOSED_EMERGENCIES.filter_by(
    state=NurseCallState.OPEN, acknowledged_at=None, no_call_reason=NoCallReason.PATIENT_OFFLINE
)


def trigger_emergency(device: Device, delay: timedelta, record_receipt: Callable[[], bool]) -> None:
    """Store a press of `device`, ring or alert staff, and commit.

    `delay` is the time between the press and its arrival at the server. If the call fails, the
    transaction is rolled back, and `record_receipt` must store the caller's deduplication row
    again. It returns false if a copy of the press was committed meanwhile.
    """
    try:
        _store_and_dispatch_press(device, delay, load_emergency_context(device.patient))
    except Exception as error:
        # The caller retries the whole press once the database is back.
        if is_connection_lost(error):
            raise
        logger.exception("Could not start the call of an emergency; alerting without it.")
        db.session.rollback()
        context = load_fallback_context(device.patient)
        if record_receipt():
            emergency = _store_press(device, delay, context)
            notify_staff(emergency, context.presence, NoCallReason.CALL_FAILED)
    commit_urgently()


def resume_emergency(patient: Member, session_id: UUID) -> None:
    """Start the call that could not start while the patient was offline. Does not commit."""
    if emergency := db.session.scalar(_SELECT_RESUMABLE_EMERGENCY, {"patient_id": patient.id}):
        with isolate_failure(f"start the call of emergency {emergency.id}"):
            dispatch_emergency(
                emergency, load_emergency_context(patient), preferred_session_id=session_id
            )


def _store_and_dispatch_press(device: Device, delay: timedelta, context: EmergencyContext) -> None:
    # Each row is written once, at the end.
    with db.session.no_autoflush:
        emergency = _store_press(device, delay, context)
        dispatch_emergency(emergency, context, preferred_session_id=device.session_id)
    # A stored call could refer to the new rows, which only a flush handles.
    if not context.has_live_call:
        insert_and_notify(NurseCall, Call, CallParticipant)
    db.session.flush()


def _store_press(device: Device, delay: timedelta, context: EmergencyContext) -> NurseCall:
    emergency = context.emergency
    if emergency and emergency.is_open:
        count_press(emergency, device)
    elif emergency and context.has_live_call and (call_back := find_call_back(emergency)):
        count_press(emergency, device)
        call_back.pending_emergency_id = emergency.id
    else:
        recipient_ids = list(context.presence.staff_ids)
        emergency = create_nurse_call(device, NurseCallKind.EMERGENCY, recipient_ids, delay)
    return emergency
