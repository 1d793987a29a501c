"""Selection of the ringing devices that negotiate media early or answer by themselves."""

from kinbell.calls.auto_answer import should_auto_answer
from kinbell.calls.models import Call
from kinbell.presence.queries import ReachableDevice, list_member_devices

# Each one costs the caller a peer connection and a TURN allocation.
MAX_EARLY_SESSION_COUNT = 4


def list_ringing_devices(call: Call) -> list[ReachableDevice]:
    return list_member_devices(call.ringing_member_ids)


def assign_ringing_devices(call: Call, devices: list[ReachableDevice]) -> None:
    """Choose among `devices`, the ringing members' devices in order of preference."""
    online_devices = [device for device in devices if device.is_online]
    # A device that is already negotiating keeps its slot.
    candidates = sorted(
        online_devices, key=lambda device: str(device.session_id) not in call.early_sessions
    )
    call.early_sessions = {
        str(device.session_id): str(device.member_id)
        for device in candidates[:MAX_EARLY_SESSION_COUNT]
    }
    for leg in call.ringing_participants:
        session_ids = (
            device.session_id for device in online_devices if device.member_id == leg.member_id
        )
        leg.auto_answer_session_id = next(session_ids, None) if should_auto_answer(leg) else None
