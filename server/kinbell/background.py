"""Celery set-up, periodic tasks, and enqueueing that never delays a request."""

import logging
from collections.abc import Callable
from threading import Timer
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask
from kombu.exceptions import OperationalError

from kinbell.transactions import run_after_commit

logger = logging.getLogger(__name__)

# Lets the transaction's socket events leave the process before Celery uses the CPU.
ENQUEUE_DELAY_SECONDS = 0.1

_beat_schedule: dict[str, dict[str, Any]] = {}


def create_celery(app: Flask) -> Celery:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            "socket_timeout": 5,
            "socket_connect_timeout": 2,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        # If its control channel is the first to lose Redis, a worker crashes while reconnecting.
        worker_enable_remote_control=False,
        beat_schedule=_beat_schedule,
    )
    celery.set_default()
    return celery


def periodic_task(interval_seconds: float, **options: Any) -> Callable[[Callable[[], None]], Task]:
    """Declare a task that Celery beat runs every `interval_seconds`."""

    def register_task(function: Callable[[], None]) -> Task:
        name = f"{function.__module__}.{function.__name__}"
        _beat_schedule[name] = {
            "task": name,
            "schedule": interval_seconds,
            "options": {"expires": interval_seconds},
        }
        return shared_task(name=name, **options)(function)

    return register_task


def enqueue_after_commit(task: Task, *args: Any, **options: Any) -> None:
    """Enqueue `task` if the current transaction commits; `options` go to `apply_async`.

    Redis can lose the task, so a database row must also record the work, for a periodic task or
    a deadline handler to find.
    """
    run_after_commit(lambda: submit_task(task, args, options))


def submit_task(task: Task, args: tuple[Any, ...], options: dict[str, Any]) -> None:
    def publish_task() -> None:
        try:
            task.apply_async(args, **options)
        except OperationalError as error:
            logger.error("Could not enqueue task %s: %s", task.name, error)

    timer = Timer(ENQUEUE_DELAY_SECONDS, publish_task)
    timer.daemon = True
    timer.start()
