from celery import shared_task

from kinbell.calls.endings import expire_overdue_legs
from kinbell.calls.recovery import suspend_orphaned_calls
from kinbell.deadlines import deadline_handler


@shared_task
def enforce_call_deadlines() -> None:
    expire_overdue_legs()


@deadline_handler
def poll_call_deadlines() -> None:
    expire_overdue_legs()


@deadline_handler
def poll_orphaned_calls() -> None:
    suspend_orphaned_calls()
