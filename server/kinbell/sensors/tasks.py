from datetime import timedelta

from kinbell.retention import cleanup_task, delete_expired_rows
from kinbell.sensors.models import SensorBucket, SensorReading

READING_LIFETIME = timedelta(days=30)
BUCKET_LIFETIME = timedelta(days=2)


@cleanup_task
def delete_expired_readings() -> None:
    delete_expired_rows(SensorReading.measured_at, READING_LIFETIME)
    delete_expired_rows(SensorBucket.starts_at, BUCKET_LIFETIME)
