from kinbell.background import periodic_task
from kinbell.health import service


@periodic_task(service.WORKER_HEARTBEAT_INTERVAL.total_seconds())
def record_worker_heartbeat() -> None:
    service.record_worker_heartbeat()
