"""The push messages about a nurse call. Nothing here commits."""

from kinbell.nurse_calls.models import NurseCall, NurseCallKind
from kinbell.push.messages import build_alert_ended_push, build_alert_push
from kinbell.push.service import send_push


def push_alert(nurse_call: NurseCall) -> None:
    message = build_alert_push(
        nurse_call.id,
        nurse_call.patient.display_name,
        nurse_call.source_label,
        is_emergency=nurse_call.kind == NurseCallKind.EMERGENCY,
    )
    send_push(nurse_call.group_id, nurse_call.recipient_ids, message)


def push_alert_end(nurse_call: NurseCall) -> None:
    responder = nurse_call.acknowledged_by
    message = build_alert_ended_push(
        nurse_call.id,
        nurse_call.patient.display_name,
        responder.display_name if responder else None,
    )
    send_push(nurse_call.group_id, nurse_call.recipient_ids, message)
