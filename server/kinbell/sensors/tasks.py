from datetime import timedelta

from sqlalchemy import delete

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.sensors.models import SensorBucket, SensorReading

READING_LIFETIME = timedelta(days=30)
BUCKET_LIFETIME = timedelta(days=2)


@periodic_task(3600)
def delete_expired_readings() -> None:
    now = get_current_time()
    db.session.execute(
        delete(SensorReading).where(SensorReading.measured_at < now - READING_LIFETIME)
    )
    db.session.execute(delete(SensorBucket).where(SensorBucket.starts_at < now - BUCKET_LIFETIME))
    db.session.commit()
