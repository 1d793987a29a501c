"""Storage of the readings that a gateway reports."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from operator import attrgetter

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kinbell.devices.models import Device
from kinbell.extensions import db
from kinbell.groups.queries import lock_group
from kinbell.realtime.emitter import emit_on_commit
from kinbell.realtime.rooms import get_staff_room
from kinbell.sensors.buckets import add_to_buckets
from kinbell.sensors.excursions import update_excursion
from kinbell.sensors.kinds import QUANTITIES, SensorKind
from kinbell.sensors.models import Sensor, SensorReading
from kinbell.sensors.service import emit_sensor_change, serialize_sensors


@dataclass(frozen=True)
class Reading:
    """A value in the standard unit of its kind."""

    kind: SensorKind
    value: float
    measured_at: datetime


def record_readings(device: Device, readings: Sequence[Reading]) -> None:
    """Store `readings` and update the device's sensors. Does not commit."""
    if not readings:
        return
    lock_group(device.group_id)
    new_readings = _insert_readings(device, readings)
    if not new_readings:
        return
    sensors = _get_or_create_sensors(device, new_readings)
    add_to_buckets(
        (sensors[reading.kind].id, reading.measured_at, reading.value) for reading in new_readings
    )
    for reading in new_readings:
        _apply_reading(sensors[reading.kind], reading)
    for payload in serialize_sensors(list(sensors.values())):
        emit_on_commit("sensor:reading", payload, [get_staff_room(device.group_id)])


def _insert_readings(device: Device, readings: Sequence[Reading]) -> list[Reading]:
    """Return the readings that were not stored before, oldest first."""
    rows = db.session.execute(
        insert(SensorReading)
        .on_conflict_do_nothing()
        .returning(SensorReading.kind, SensorReading.value, SensorReading.measured_at),
        [
            {"device_id": device.id, "unit": QUANTITIES[reading.kind].unit, **asdict(reading)}
            for reading in readings
        ],
    )
    return sorted((Reading(*row) for row in rows), key=attrgetter("measured_at"))


def _get_or_create_sensors(device: Device, readings: Sequence[Reading]) -> dict[SensorKind, Sensor]:
    statement = select(Sensor).where(
        Sensor.device_id == device.id, Sensor.kind.in_({reading.kind for reading in readings})
    )
    sensors = {sensor.kind: sensor for sensor in db.session.scalars(statement)}
    if any(reading.kind not in sensors for reading in readings):
        emit_sensor_change(device.group_id)
    for reading in readings:
        if reading.kind not in sensors:
            low_threshold, high_threshold = QUANTITIES[reading.kind].default_thresholds
            sensors[reading.kind] = Sensor(
                group_id=device.group_id,
                device=device,
                low_threshold=low_threshold,
                high_threshold=high_threshold,
                **asdict(reading),
            )
    db.session.add_all(sensors.values())
    db.session.flush()
    return sensors


def _apply_reading(sensor: Sensor, reading: Reading) -> None:
    if reading.kind == SensorKind.MOTION and reading.value > 0:
        sensor.last_motion_at = max(
            reading.measured_at, sensor.last_motion_at or reading.measured_at
        )
    if reading.measured_at >= sensor.measured_at:
        previous_level = sensor.level
        sensor.value = reading.value
        sensor.measured_at = reading.measured_at
        update_excursion(sensor)
        if sensor.level != previous_level:
            emit_sensor_change(sensor.group_id)
