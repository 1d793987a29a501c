"""Sharing of a video frame during a call. A call has at most one open snapshot."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from kinbell.albums.audience import Audience, emit_to_audience, get_audience, lock_open_snapshot
from kinbell.albums.models import Snapshot
from kinbell.albums.schemas import SnapshotSchema
from kinbell.calls.models import Call, CallState
from kinbell.clock import get_current_time
from kinbell.errors import ApiError, NotFoundError
from kinbell.extensions import db
from kinbell.groups.access import Actor
from kinbell.groups.queries import lock_group
from kinbell.media.library import attach_media, get_own_upload
from kinbell.media.models import MediaKind

SNAPSHOT_RETENTION = timedelta(days=1)

snapshot_schema = SnapshotSchema()


def share_snapshot(actor: Actor, call_id: UUID, patient_id: UUID, media_id: UUID) -> None:
    """Open an upload as the call's snapshot. If one is open already, that one stays."""
    lock_group(actor.group_id)
    audience = _get_audience_with_patient(actor, call_id, patient_id)
    media = get_own_upload(actor, media_id, MediaKind.SNAPSHOT)
    if _lock_call_snapshot(actor, call_id) is None:
        attach_media(media, patient_id, get_current_time() + SNAPSHOT_RETENTION)
        snapshot = Snapshot(
            group_id=actor.group_id, call_id=call_id, patient_id=patient_id, media=media
        )
        db.session.add(snapshot)
        db.session.flush()
        _emit_state(call_id, snapshot, audience)
    db.session.commit()


def request_snapshot(actor: Actor, call_id: UUID, patient_id: UUID) -> None:
    """Ask the patient's device to capture and share its own preview."""
    audience = _get_audience_with_patient(actor, call_id, patient_id)
    patient_audience = {patient_id: audience[patient_id]}
    emit_to_audience("snapshot:request", {"callId": str(call_id)}, patient_audience)
    db.session.commit()


def synchronize_snapshot(actor: Actor, call_id: UUID) -> None:
    """Send `actor` the call's snapshot, as an event so that it is ordered among stroke events."""
    snapshot = _lock_call_snapshot(actor, call_id)
    if snapshot and (actor.member.is_staff or snapshot.patient_id == actor.member_id):
        get_audience(actor, call_id, snapshot.patient_id)
    else:
        snapshot = None
    _emit_state(call_id, snapshot, {actor.member_id: actor.session_id})
    db.session.commit()


def close_snapshot(actor: Actor, snapshot_id: UUID) -> None:
    snapshot, audience = lock_open_snapshot(actor, snapshot_id)
    snapshot.is_open = False
    _emit_state(snapshot.call_id, None, audience)
    db.session.commit()


def _get_audience_with_patient(actor: Actor, call_id: UUID, patient_id: UUID) -> Audience:
    audience = get_audience(actor, call_id, patient_id)
    if patient_id not in audience:
        raise NotFoundError("Call participant")
    # The patient's device would capture a frame of its other call.
    if db.session.get_one(Call, call_id).state == CallState.HELD:
        raise ApiError("call_held", f"Call {call_id} is on hold.")
    return audience


def _lock_call_snapshot(actor: Actor, call_id: UUID) -> Snapshot | None:
    return db.session.scalar(
        select(Snapshot)
        .filter_by(group_id=actor.group_id, call_id=call_id, is_open=True)
        .with_for_update()
    )


def _emit_state(call_id: UUID, snapshot: Snapshot | None, audience: Audience) -> None:
    payload = {"callId": str(call_id), "snapshot": snapshot and snapshot_schema.dump(snapshot)}
    emit_to_audience("snapshot:state", payload, audience)
