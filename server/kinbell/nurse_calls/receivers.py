from kinbell.auth.models import DeviceSession
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed
from kinbell.nurse_calls.emission import emit_current_nurse_calls
from kinbell.nurse_calls.queries import select_open_nurse_calls
from kinbell.nurse_calls.responses import record_closure
from kinbell.nurse_calls.routing import remove_from_routes
from kinbell.presence.signals import socket_connected


@socket_connected.connect
def send_nurse_call_state(_session: DeviceSession, member: Member, room: str) -> None:
    emit_current_nurse_calls(member, room)


@member_removed.connect
def handle_member_removal(member: Member) -> None:
    if member.is_staff:
        remove_from_routes(member)
        _remove_from_recipients(member)
    else:
        statement = select_open_nurse_calls(member.group_id).filter_by(patient_id=member.id)
        for nurse_call in db.session.scalars(statement).all():
            record_closure(nurse_call)


def _remove_from_recipients(staff: Member) -> None:
    for nurse_call in db.session.scalars(select_open_nurse_calls(staff.group_id)):
        nurse_call.recipient_ids = [
            staff_id for staff_id in nurse_call.recipient_ids if staff_id != staff.id
        ]
        if not nurse_call.recipient_ids:
            # The next deadline poll alerts all staff.
            nurse_call.next_alert_at = get_current_time()
