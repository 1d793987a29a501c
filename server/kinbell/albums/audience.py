"""Who in a call may see a snapshot: the staff, and the patient whom it shows."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from kinbell.albums.models import Snapshot
from kinbell.calls.models import CallParticipant, ParticipantState
from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor, get_visible_patient
from kinbell.groups.models import Member, Role
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_session_room

# The joined session of each member, by member id.
Audience = dict[UUID, UUID]


def get_audience(actor: Actor, call_id: UUID, patient_id: UUID) -> Audience:
    """Return the audience for a snapshot of `patient_id`. It must include `actor`'s session."""
    get_visible_patient(actor, patient_id)
    rows = db.session.execute(
        select(Member.id, CallParticipant.session_id)
        .join(Member, Member.id == CallParticipant.member_id)
        .where(
            CallParticipant.call_id == call_id,
            CallParticipant.state == ParticipantState.JOINED,
            (Member.role == Role.STAFF) | (Member.id == patient_id),
        )
    )
    audience = {member_id: session_id for member_id, session_id in rows if session_id}
    if audience.get(actor.member_id) != actor.session_id:
        raise ApiError("not_in_call", f"This device has not joined call {call_id}.")
    return audience


def lock_open_snapshot(actor: Actor, snapshot_id: UUID) -> tuple[Snapshot, Audience]:
    """Lock the snapshot's row, not the group's, so that drawing never delays an emergency."""
    snapshot = db.session.scalar(
        select(Snapshot)
        .filter_by(id=snapshot_id, group_id=actor.group_id, is_open=True)
        .with_for_update()
    )
    if snapshot is None:
        raise NotFoundError("Snapshot")
    return snapshot, get_audience(actor, snapshot.call_id, snapshot.patient_id)


def emit_to_audience(event: str, payload: Any, audience: Audience) -> None:
    emit_on_commit(event, payload, map(get_session_room, audience.values()))
