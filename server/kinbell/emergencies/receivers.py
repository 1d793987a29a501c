from kinbell.auth.models import DeviceSession
from kinbell.calls.signals import call_changed
from kinbell.emergencies.call_backs import resolve_pending_press
from kinbell.emergencies.call_progress import apply_call_change
from kinbell.emergencies.service import resume_emergency
from kinbell.groups.models import Member
from kinbell.presence.signals import session_online

call_changed.connect(apply_call_change)
call_changed.connect(resolve_pending_press)


@session_online.connect
def resume_patient_emergency(session: DeviceSession, member: Member) -> None:
    if not member.is_staff:
        resume_emergency(member, session.id)
