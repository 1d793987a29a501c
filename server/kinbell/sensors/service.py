"""Reading sensors and editing their thresholds."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from kinbell.errors import InvalidInputError
from kinbell.extensions import db
from kinbell.groups.queries import get_group_record, lock_group
from kinbell.realtime.emitter import emit_resource_change
from kinbell.realtime.rooms import get_staff_room
from kinbell.sensors.buckets import CHART_PERIOD, list_buckets
from kinbell.sensors.excursions import end_excursion, update_excursion
from kinbell.sensors.kinds import QUANTITIES, SensorKind
from kinbell.sensors.models import Sensor, SensorBucket, SensorLevel
from kinbell.sensors.schemas import SensorBucketSchema, SensorSchema

SPARKLINE_PERIOD = timedelta(hours=2)

_sensor_schema = SensorSchema(exclude=["recent_buckets"])
_bucket_schema = SensorBucketSchema()


def serialize_sensors(sensors: Sequence[Sensor]) -> list[dict[str, Any]]:
    """Return the JSON of `SensorSchema`, loading all recent buckets in one query."""
    buckets_by_sensor_id = defaultdict(list)
    for bucket in list_buckets([sensor.id for sensor in sensors], SPARKLINE_PERIOD):
        buckets_by_sensor_id[bucket.sensor_id].append(_bucket_schema.dump(bucket))
    return [
        {**_sensor_schema.dump(sensor), "recentBuckets": buckets_by_sensor_id[sensor.id]}
        for sensor in sensors
    ]


def list_chart_buckets(group_id: UUID, sensor_id: UUID) -> Sequence[SensorBucket]:
    return list_buckets([get_group_record(Sensor, group_id, sensor_id).id], CHART_PERIOD)


def set_thresholds(
    group_id: UUID, sensor_id: UUID, low_threshold: float | None, high_threshold: float | None
) -> None:
    lock_group(group_id)
    sensor = get_group_record(Sensor, group_id, sensor_id)
    _validate_thresholds(sensor.kind, low_threshold, high_threshold)
    sensor.low_threshold = low_threshold
    sensor.high_threshold = high_threshold
    if sensor.level == SensorLevel.NORMAL:
        end_excursion(sensor)
    else:
        update_excursion(sensor)
    emit_sensor_change(group_id)
    db.session.commit()


def emit_sensor_change(group_id: UUID) -> None:
    """Invalidate the lists and counts, which a `sensor:reading` event does not update."""
    emit_resource_change("sensors", [get_staff_room(group_id)])


def _validate_thresholds(kind: SensorKind, low: float | None, high: float | None) -> None:
    minimum, maximum = QUANTITIES[kind].valid_range
    for field_name, threshold in (("lowThreshold", low), ("highThreshold", high)):
        if threshold is None:
            continue
        if kind == SensorKind.MOTION:
            raise InvalidInputError({field_name: ["A motion sensor has no thresholds."]})
        if not minimum <= threshold <= maximum:
            raise InvalidInputError({field_name: [f"Must be between {minimum} and {maximum}."]})
    if low is not None and high is not None and low >= high:
        raise InvalidInputError({"highThreshold": ["Must be greater than lowThreshold."]})
