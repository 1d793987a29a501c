from datetime import timedelta

from sqlalchemy import select

from kinbell.clock import get_current_time
from kinbell.deadlines import is_deadline_poll_running
from kinbell.extensions import db
from kinbell.health.models import WorkerHeartbeat
from kinbell.realtime.bus import listener_connected

WORKER_NAME = "celery"
WORKER_HEARTBEAT_INTERVAL = timedelta(seconds=15)
WORKER_TIMEOUT = timedelta(seconds=60)


def record_worker_heartbeat() -> None:
    db.session.merge(WorkerHeartbeat(name=WORKER_NAME, recorded_at=get_current_time()))
    db.session.commit()


def check_readiness() -> dict[str, bool]:
    """Return the checks that this process needs to store a press and ring staff."""
    db.session.execute(select(1))
    return {"deadlinePoll": is_deadline_poll_running(), "busListener": listener_connected.is_set()}


def check_worker() -> dict[str, bool]:
    heartbeat = db.session.get(WorkerHeartbeat, WORKER_NAME)
    is_recent = (
        heartbeat is not None and get_current_time() - heartbeat.recorded_at < WORKER_TIMEOUT
    )
    return {"celeryWorker": is_recent}
