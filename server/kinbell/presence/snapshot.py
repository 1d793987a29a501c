"""Everyone whom a patient's call for help involves, read in one statement."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from kinbell.auth.models import DeviceSession
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.queries import lock_group
from kinbell.groups.staff import IS_GROUP_STAFF, IS_IPHONE, IS_MEMBER_SESSION
from kinbell.presence.queries import (
    IS_SESSION_ONLINE,
    IS_SESSION_REACHABLE,
    PREFERENCE_ORDER,
    ReachableDevice,
)

_IS_PATIENT = Member.id == bindparam("patient_id")
SELECT_PRESENCE = (
    select(
        Member.id, _IS_PATIENT, DeviceSession.id, IS_SESSION_ONLINE, IS_SESSION_REACHABLE, IS_IPHONE
    )
    .outerjoin(DeviceSession, IS_MEMBER_SESSION)
    .where(IS_GROUP_STAFF | _IS_PATIENT)
    .order_by(*PREFERENCE_ORDER)
)


@dataclass
class PresenceSnapshot:
    """Sessions and devices are in `PREFERENCE_ORDER`."""

    online_patient_session_ids: list[UUID] = field(default_factory=list)
    staff_ids: set[UUID] = field(default_factory=set)
    staff_devices: list[ReachableDevice] = field(default_factory=list)
    has_iphone_staff: bool = False


def load_presence_snapshot(patient: Member) -> PresenceSnapshot:
    lock_group(patient.group_id)
    parameters = {"group_id": patient.group_id, "patient_id": patient.id}
    return build_presence_snapshot(db.session.connection().execute(SELECT_PRESENCE, parameters))


def build_presence_snapshot(rows: Iterable[Sequence[Any]]) -> PresenceSnapshot:
    """Each of `rows` starts with the columns of `SELECT_PRESENCE`."""
    presence = PresenceSnapshot()
    for member_id, is_patient, session_id, is_online, is_reachable, is_iphone, *_ in rows:
        if not is_patient:
            presence.staff_ids.add(member_id)
            presence.has_iphone_staff |= bool(is_iphone)
            if is_reachable:
                presence.staff_devices.append(ReachableDevice(session_id, member_id, is_online))
        elif is_online:
            presence.online_patient_session_ids.append(session_id)
    return presence
