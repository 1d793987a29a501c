from sqlalchemy import delete

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.devices.models import UnknownDevice
from kinbell.devices.unknown_devices import UNKNOWN_DEVICE_LIFETIME
from kinbell.extensions import db


@periodic_task(3600)
def delete_expired_unknown_devices() -> None:
    cutoff = get_current_time() - UNKNOWN_DEVICE_LIFETIME
    db.session.execute(delete(UnknownDevice).where(UnknownDevice.last_seen_at < cutoff))
    db.session.commit()
