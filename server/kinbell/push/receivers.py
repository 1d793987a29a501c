from kinbell.auth.models import DeviceSession
from kinbell.groups.models import Member
from kinbell.groups.signals import session_revoked
from kinbell.push.reachability import emit_reachability_change
from kinbell.push.stream import end_streams_on_commit


@session_revoked.connect
def end_session_pushes(session: DeviceSession, member: Member) -> None:
    end_streams_on_commit(session.id)
    emit_reachability_change(member.group_id)
