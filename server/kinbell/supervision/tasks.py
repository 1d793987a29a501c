from kinbell.background import periodic_task
from kinbell.supervision.service import reconcile_all_notices


@periodic_task(15)
def supervise_devices() -> None:
    reconcile_all_notices()
