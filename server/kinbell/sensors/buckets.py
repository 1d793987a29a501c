"""Aggregates that keep a chart's cost independent of the number of readings."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.sensors.models import SensorBucket

BUCKET_MINUTES = 15
CHART_PERIOD = timedelta(hours=24)

_insertion = insert(SensorBucket)
_UPSERT_STATEMENT = _insertion.on_conflict_do_update(
    index_elements=["sensor_id", "starts_at"],
    set_={
        "reading_count": SensorBucket.reading_count + _insertion.excluded.reading_count,
        "total": SensorBucket.total + _insertion.excluded.total,
        "minimum": func.least(SensorBucket.minimum, _insertion.excluded.minimum),
        "maximum": func.greatest(SensorBucket.maximum, _insertion.excluded.maximum),
    },
)


def add_to_buckets(samples: Iterable[tuple[UUID, datetime, float]]) -> None:
    """Aggregate each `(sensor_id, measured_at, value)`. Does not commit."""
    values_by_bucket = defaultdict(list)
    for sensor_id, measured_at, value in samples:
        values_by_bucket[sensor_id, _get_bucket_start(measured_at)].append(value)
    db.session.execute(
        _UPSERT_STATEMENT,
        [
            {
                "sensor_id": sensor_id,
                "starts_at": starts_at,
                "reading_count": len(values),
                "total": sum(values),
                "minimum": min(values),
                "maximum": max(values),
            }
            for (sensor_id, starts_at), values in values_by_bucket.items()
        ],
    )


def list_buckets(sensor_ids: Sequence[UUID], period: timedelta) -> Sequence[SensorBucket]:
    """Return the buckets that overlap the last `period`, oldest first."""
    return db.session.scalars(
        select(SensorBucket)
        .where(
            SensorBucket.sensor_id.in_(sensor_ids),
            SensorBucket.starts_at >= _get_bucket_start(get_current_time() - period),
        )
        .order_by(SensorBucket.starts_at)
    ).all()


def _get_bucket_start(time: datetime) -> datetime:
    return time.replace(minute=time.minute - time.minute % BUCKET_MINUTES, second=0, microsecond=0)
