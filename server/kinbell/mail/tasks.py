import logging
import time
from collections.abc import Iterator
from datetime import timedelta

import gevent
from flask import current_app
from flask_mail import Message
from sqlalchemy import select

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.deadlines import deadline_handler
from kinbell.extensions import db
from kinbell.mail.models import OutgoingMail

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(seconds=30)
MAX_MAIL_AGE = timedelta(days=1)
CELERY_TIMEOUT = timedelta(seconds=10)
# Bounds how long a stalled relay occupies a Celery worker or a poll.
TIME_LIMIT_SECONDS = 20
# With one stalled delivery, a poll still ends within the readiness check's stall timeout.
POLL_DURATION_SECONDS = 5


@periodic_task(RETRY_INTERVAL.total_seconds())
def deliver_pending_mail() -> None:
    for outgoing_mail in _lock_each_mail(TIME_LIMIT_SECONDS):
        _attempt_delivery(outgoing_mail)


@deadline_handler
def deliver_overdue_mail() -> None:
    """Send the mail that Celery has not, because only mail alerts a closed iPhone app."""
    for outgoing_mail in _lock_each_mail(POLL_DURATION_SECONDS, min_delay=CELERY_TIMEOUT):
        with gevent.Timeout(TIME_LIMIT_SECONDS, TimeoutError):
            _attempt_delivery(outgoing_mail)


def _lock_each_mail(
    duration_seconds: float, min_delay: timedelta = timedelta()
) -> Iterator[OutgoingMail]:
    deadline = time.monotonic() + duration_seconds
    while time.monotonic() < deadline and (outgoing_mail := _lock_next_mail(min_delay)):
        yield outgoing_mail


def _lock_next_mail(min_delay: timedelta) -> OutgoingMail | None:
    return db.session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_current_time() - min_delay)
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _attempt_delivery(outgoing_mail: OutgoingMail) -> None:
    message = Message(outgoing_mail.subject, [outgoing_mail.recipient], outgoing_mail.body)
    try:
        current_app.extensions["mail_gateway"].send(message)
    except Exception as error:
        # The text of an SMTP error can contain the recipient, so only its type is logged.
        logger.error("Could not send mail %s: %s", outgoing_mail.id, type(error).__name__)
        _postpone_mail(outgoing_mail)
    else:
        db.session.delete(outgoing_mail)
    db.session.commit()


def _postpone_mail(outgoing_mail: OutgoingMail) -> None:
    now = get_current_time()
    if now - outgoing_mail.created_at > MAX_MAIL_AGE:
        db.session.delete(outgoing_mail)
    else:
        outgoing_mail.next_attempt_at = now + RETRY_INTERVAL
