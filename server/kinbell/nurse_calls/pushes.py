"""The push messages about a nurse call. Nothing here commits."""

from flask import current_app

from kinbell.nurse_calls.models import NurseCall


def push_alert(nurse_call: NurseCall) -> None:
    for staff_id in nurse_call.recipient_ids:
        current_app.extensions["push_gateway"].send(staff_id, {"type": "nurseCall"})


def push_alert_end(nurse_call: NurseCall) -> None:
    for staff_id in nurse_call.recipient_ids:
        current_app.extensions["push_gateway"].send(staff_id, {"type": "nurseCallEnd"})
