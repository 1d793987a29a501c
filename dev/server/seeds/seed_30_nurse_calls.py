"""A route and a week of alerts. None is open, because that would sound the alarm at start-up."""

from datetime import timedelta

from sqlalchemy import select

from kinbell.clock import get_current_time
from kinbell.devices.models import Device, DeviceType
from kinbell.extensions import db
from kinbell.groups.staff import list_staff_ids
from kinbell.nurse_calls.models import NoCallReason, NurseCallKind, NurseCallState, NurseRoute
from kinbell.nurse_calls.service import create_nurse_call
from seeds.demo_group import DemoGroup

# Device label, age in hours, responder, response time in seconds, reason, closing note.
ALERTS = [
    ("Bedside cord", 0.7, "dana", 24, None, None),
    ("Bedroom button", 5, "maria", 6, None, "Felt dizzy getting up. Fine after a glass of water."),
    ("Pendant", 27, "ken", 48, NoCallReason.NO_ANSWER, "Slipped in the hall. Not hurt."),
    ("Bedside cord", 53, "dana", 15, None, ""),
    ("Bedroom button", 122, "ken", 9, None, "Pressed by accident while dusting."),
]


def seed(demo: DemoGroup) -> None:
    statement = select(Device).filter_by(group_id=demo.group.id)
    devices = {device.label: device for device in db.session.scalars(statement)}
    staff_ids = [demo.members["dana"].id, demo.admin.id]
    db.session.add(
        NurseRoute(device_id=devices["Bedside cord"].id, staff_ids=staff_ids, needs_review=False)
    )
    for label, age_hours, responder, response_seconds, reason, note in ALERTS:
        is_routed = devices[label].type == DeviceType.NURSE_CALL
        kind = NurseCallKind.NURSE_CALL if is_routed else NurseCallKind.EMERGENCY
        pressed_at = get_current_time() - timedelta(hours=age_hours)
        nurse_call = create_nurse_call(devices[label], kind, list_staff_ids(demo.group.id))
        nurse_call.pressed_at = nurse_call.received_at = nurse_call.created_at = pressed_at
        nurse_call.no_call_reason = reason
        nurse_call.next_alert_at = None
        nurse_call.state = NurseCallState.ACKNOWLEDGED
        nurse_call.acknowledged_by = demo.members[responder]
        nurse_call.acknowledged_at = pressed_at + timedelta(seconds=response_seconds)
        if note is not None:
            nurse_call.state = NurseCallState.CLOSED
            nurse_call.closed_by = demo.members[responder]
            nurse_call.closed_at = pressed_at + timedelta(minutes=12)
            nurse_call.note = note
