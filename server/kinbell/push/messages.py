"""The kinds of push. A payload carries data only; the app words it in the user's language."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from kinbell.clock import get_current_time

MAX_TIME_TO_LIVE = timedelta(hours=24)
WAKE_TIME_TO_LIVE = timedelta(minutes=10)
TEST_TIME_TO_LIVE = timedelta(minutes=1)


@dataclass(frozen=True)
class PushMessage:
    # A later message with the same key replaces this one, in the outbox and on the device.
    collapse_key: str
    payload: dict[str, Any]
    time_to_live: timedelta = MAX_TIME_TO_LIVE


def build_call_push(
    call_id: UUID, caller_name: str, *, is_emergency: bool, ring_deadline: datetime
) -> PushMessage:
    payload = {
        "kind": "call",
        "callId": str(call_id),
        "callerName": caller_name,
        "isEmergency": is_emergency,
    }
    return PushMessage(f"call:{call_id}", payload, ring_deadline - get_current_time())


def build_call_ended_push(call_id: UUID, caller_name: str, *, is_missed: bool) -> PushMessage:
    payload = {
        "kind": "callEnded",
        "callId": str(call_id),
        "callerName": caller_name,
        "isMissed": is_missed,
    }
    return PushMessage(f"call:{call_id}", payload)


def build_alert_push(
    nurse_call_id: UUID, patient_name: str, source_label: str, *, is_emergency: bool
) -> PushMessage:
    payload = {
        "kind": "alert",
        "nurseCallId": str(nurse_call_id),
        "patientName": patient_name,
        "sourceLabel": source_label,
        "isEmergency": is_emergency,
    }
    return PushMessage(f"alert:{nurse_call_id}", payload)


def build_alert_ended_push(
    nurse_call_id: UUID, patient_name: str, responder_name: str | None
) -> PushMessage:
    payload = {
        "kind": "alertEnded",
        "nurseCallId": str(nurse_call_id),
        "patientName": patient_name,
        "responderName": responder_name,
    }
    return PushMessage(f"alert:{nurse_call_id}", payload)


def build_notice_push(notice_id: UUID, notice: dict[str, Any]) -> PushMessage:
    """`notice` is the serialized notice, as the API returns it."""
    return PushMessage(f"notice:{notice_id}", {"kind": "notice", "notice": notice})


def build_wake_push() -> PushMessage:
    """Open the app on a patient's device, so that it comes online."""
    return PushMessage("wake", {"kind": "wake"}, WAKE_TIME_TO_LIVE)


def build_test_push() -> PushMessage:
    return PushMessage("test", {"kind": "test"}, TEST_TIME_TO_LIVE)
