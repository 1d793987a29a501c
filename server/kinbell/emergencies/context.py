"""Everything that decides what a patient's press does, read in one statement."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Executable, bindparam, false, select

from kinbell.calls.queries import HAS_PATIENT_LIVE_CALL
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.nurse_calls.models import NurseCall, NurseCallKind
from kinbell.presence.snapshot import SELECT_PRESENCE, PresenceSnapshot, build_presence_snapshot

# After this, a call from the responder is an ordinary call, even if the emergency is not closed.
CALL_BACK_PERIOD = timedelta(minutes=30)

SELECT_UNCLOSED_EMERGENCIES = select(NurseCall).filter_by(
    patient_id=bindparam("patient_id"), kind=NurseCallKind.EMERGENCY, closed_at=None
)
_CURRENT_EMERGENCY_ID = (
    SELECT_UNCLOSED_EMERGENCIES.with_only_columns(NurseCall.id)
    .where(
        NurseCall.acknowledged_at.is_(None)
        | (NurseCall.acknowledged_at >= bindparam("acknowledged_since"))
    )
    .order_by(NurseCall.acknowledged_at.desc().nulls_first())
    .limit(1)
    .scalar_subquery()
)
_SELECT_CONTEXT = SELECT_PRESENCE.add_columns(
    _CURRENT_EMERGENCY_ID.label("emergency_id"), HAS_PATIENT_LIVE_CALL.label("has_live_call")
)
_SELECT_FALLBACK_CONTEXT = SELECT_PRESENCE.add_columns(
    _CURRENT_EMERGENCY_ID.label("emergency_id"), false().label("has_live_call")
)


@dataclass(frozen=True)
class EmergencyContext:
    presence: PresenceSnapshot
    # The open emergency, or else one that was acknowledged within `CALL_BACK_PERIOD`.
    emergency: NurseCall | None
    # If false, the group's calls need not be loaded.
    has_live_call: bool


def load_emergency_context(patient: Member) -> EmergencyContext:
    return _load_context(patient, _SELECT_CONTEXT)


def load_fallback_context(patient: Member) -> EmergencyContext:
    """Reads no call table, because that may be what failed. `has_live_call` is always false."""
    return _load_context(patient, _SELECT_FALLBACK_CONTEXT)


def _load_context(patient: Member, statement: Executable) -> EmergencyContext:
    lock_group(patient.group_id)
    parameters = {
        "group_id": patient.group_id,
        "patient_id": patient.id,
        "acknowledged_since": get_current_time() - CALL_BACK_PERIOD,
    }
    rows = db.session.connection().execute(statement, parameters).all()
    # The patient always has a row, and the added columns are the same in every row.
    emergency_id, has_live_call = rows[0].emergency_id, rows[0].has_live_call
    emergency = db.session.get(NurseCall, emergency_id) if emergency_id else None
    return EmergencyContext(build_presence_snapshot(rows), emergency, has_live_call)
