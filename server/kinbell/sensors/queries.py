"""Lists and counts of a group's sensors."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import contains_eager

from kinbell.clock import get_current_time
from kinbell.devices.models import SENSOR_TYPES, Device
from kinbell.devices.queries import DEVICE_SORT_KEY, select_devices
from kinbell.extensions import db
from kinbell.groups.models import Role
from kinbell.groups.rosters import MEMBER_SORT_KEY, build_member_condition
from kinbell.paging import RosterPage, fetch_roster_page
from kinbell.sensors.models import Sensor

_SORT_KEY = (*MEMBER_SORT_KEY, Sensor.created_at, Sensor.id)


@dataclass(frozen=True)
class SensorSummary:
    sensor_count: int
    high_count: int
    low_count: int
    stale_count: int


def list_sensors(
    group_id: UUID, patient_id: UUID | None, search: str, cursor: str | None, limit: int | None
) -> RosterPage[Sensor]:
    statement = (
        select(Sensor)
        .join(Sensor.device)
        .join(Device.patient)
        .where(build_member_condition(group_id, Role.PATIENT, patient_id, search))
        .options(contains_eager(Sensor.device))
    )
    return fetch_roster_page(statement, _SORT_KEY, cursor, limit)


def list_pending_devices(
    group_id: UUID, patient_id: UUID | None, search: str, cursor: str | None, limit: int | None
) -> RosterPage[Device]:
    statement = select_devices(group_id, patient_id, search).where(
        Device.type.in_(SENSOR_TYPES), ~exists().where(Sensor.device_id == Device.id)
    )
    return fetch_roster_page(statement, DEVICE_SORT_KEY, cursor, limit)


def summarize_sensors(group_id: UUID, stale_after_minutes: int) -> SensorSummary:
    """A stale sensor counts as neither high nor low."""
    is_stale = Sensor.measured_at < get_current_time() - timedelta(minutes=stale_after_minutes)
    statement = select(
        func.count(),
        func.count().filter(~is_stale, Sensor.value > Sensor.high_threshold),
        func.count().filter(~is_stale, Sensor.value < Sensor.low_threshold),
        func.count().filter(is_stale),
    ).where(Sensor.group_id == group_id)
    return SensorSummary(*db.session.execute(statement).one())
