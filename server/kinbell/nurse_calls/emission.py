"""The socket events that carry nurse calls. Nothing here commits."""

from kinbell.clock import get_current_time
from kinbell.groups.models import Member
from kinbell.nurse_calls.models import NurseCall
from kinbell.nurse_calls.queries import SELECT_CURRENT_NURSE_CALLS, list_nurse_calls
from kinbell.nurse_calls.schemas import NurseCallSchema
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_member_room, get_staff_room

# The note is for staff, and the patient's devices also receive these events.
_event_schema = NurseCallSchema(exclude=["note"])


def emit_nurse_call_change(nurse_call: NurseCall) -> None:
    nurse_call.version += 1
    emit_nurse_call(nurse_call)


def emit_nurse_call(nurse_call: NurseCall) -> None:
    rooms = [get_staff_room(nurse_call.group_id), get_member_room(nurse_call.patient_id)]
    emit_on_commit("nurse:event", _event_schema.dump(nurse_call), rooms)


def emit_current_nurse_calls(member: Member, room: str) -> None:
    """The caller holds the group lock, so that no `nurse:event` can overtake this snapshot."""
    payload = {
        "nurseCalls": _event_schema.dump(
            list_nurse_calls(member, SELECT_CURRENT_NURSE_CALLS), many=True
        ),
        "serverTime": get_current_time().isoformat(timespec="milliseconds"),
    }
    emit_on_commit("nurse:state", payload, [room])
