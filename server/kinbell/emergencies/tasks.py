from datetime import timedelta

from kinbell.emergencies.models import BluetoothPress
from kinbell.retention import cleanup_task, delete_expired_rows

PRESS_ID_LIFETIME = timedelta(days=30)


@cleanup_task
def delete_expired_press_ids() -> None:
    delete_expired_rows(BluetoothPress.created_at, PRESS_ID_LIFETIME)
