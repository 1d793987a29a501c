"""One notice for each period that a sensor spends outside its thresholds."""

from datetime import timedelta

from kinbell.notices.models import NoticeKind
from kinbell.notices.service import Condition, open_notice, resolve_notice
from kinbell.sensors.kinds import QUANTITIES
from kinbell.sensors.models import Sensor, SensorLevel

RECOVERY_PERIOD = timedelta(minutes=15)


def update_excursion(sensor: Sensor) -> None:
    """Start, continue or end an excursion for the sensor's latest value. Does not commit."""
    if sensor.level == SensorLevel.NORMAL:
        if _has_recovered(sensor):
            end_excursion(sensor)
        return
    if sensor.level != sensor.excursion_level:
        end_excursion(sensor)
        _start_excursion(sensor)
    sensor.out_of_range_at = sensor.measured_at


def end_excursion(sensor: Sensor) -> None:
    if sensor.excursion_level:
        sensor.excursion_level = sensor.out_of_range_at = None
        resolve_notice(sensor.group_id, NoticeKind.EXCURSION, sensor.id)


def _start_excursion(sensor: Sensor) -> None:
    sensor.excursion_level = sensor.level
    details = {"sensor_kind": sensor.kind, "level": sensor.level, "value": sensor.value}
    open_notice(
        NoticeKind.EXCURSION,
        Condition(sensor.group_id, sensor.id, sensor.device.patient_id, sensor.device_id, details),
    )


def _has_recovered(sensor: Sensor) -> bool:
    """Return whether an in-range value is more than oscillation around the threshold."""
    was_high = sensor.excursion_level == SensorLevel.HIGH
    threshold = sensor.high_threshold if was_high else sensor.low_threshold
    return (
        threshold is None
        or sensor.out_of_range_at is None
        or abs(sensor.value - threshold) >= QUANTITIES[sensor.kind].hysteresis
        or sensor.measured_at - sensor.out_of_range_at >= RECOVERY_PERIOD
    )
