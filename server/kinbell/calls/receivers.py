from sqlalchemy import delete

from kinbell.auth.models import DeviceSession
from kinbell.background import enqueue_after_commit
from kinbell.calls import recovery
from kinbell.calls.holds import resume_patient_call
from kinbell.calls.models import AutoAnswerRule, Call, ParticipantState
from kinbell.calls.queries import list_live_calls
from kinbell.calls.schemas import CallStateSchema
from kinbell.calls.signals import call_changed, deadline_set
from kinbell.calls.tasks import enforce_call_deadlines
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed, session_revoked
from kinbell.presence.signals import session_offline, session_online, socket_connected
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.ice import build_ice_servers

_call_state_schema = CallStateSchema()


@socket_connected.connect
def send_call_state(session: DeviceSession, member: Member, room: str) -> None:
    calls = [call for call in list_live_calls(member.group_id) if member.id in call.live_member_ids]
    state = {"calls": calls, "ice_servers": build_ice_servers(session.id)}
    emit_on_commit("call:state", _call_state_schema.dump(state), [room])


@session_online.connect
def resume_session_legs(session: DeviceSession, member: Member) -> None:
    recovery.handle_device_online(member, session.id)


@session_offline.connect
def suspend_session_legs(session: DeviceSession, member: Member, is_server_failure: bool) -> None:
    recovery.handle_device_offline(member, session.id, is_server_failure)


@session_revoked.connect
def end_session_legs(session: DeviceSession, member: Member) -> None:
    recovery.handle_device_revoked(member, session.id)


@member_removed.connect
def delete_auto_answer_rules(member: Member) -> None:
    column = AutoAnswerRule.staff_id if member.is_staff else AutoAnswerRule.patient_id
    db.session.execute(delete(AutoAnswerRule).where(column == member.id))


@call_changed.connect
def resume_patient_calls(call: Call) -> None:
    for leg in call.participants:
        if leg.state == ParticipantState.LEFT and not leg.member.is_staff:
            resume_patient_call(leg.member)


@deadline_set.connect
def schedule_deadline_task(call: Call) -> None:
    enqueue_after_commit(enforce_call_deadlines, eta=call.expires_at)
