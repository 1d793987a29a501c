import logging
from datetime import timedelta

from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from flask_mail import Message
from sqlalchemy import select

from kinbell.background import periodic_task
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.mail.models import OutgoingMail

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(seconds=30)
MAX_MAIL_AGE = timedelta(days=1)


# Flask-Mail sets no socket timeout, so the time limit bounds a stalled relay.
@periodic_task(RETRY_INTERVAL.total_seconds(), soft_time_limit=20)
def deliver_pending_mail() -> None:
    while outgoing_mail := _lock_next_mail():
        try:
            _send_mail(outgoing_mail)
        except SoftTimeLimitExceeded as error:
            _postpone_mail(outgoing_mail, error)
            return
        except (OSError, ValueError) as error:
            _postpone_mail(outgoing_mail, error)


def _lock_next_mail() -> OutgoingMail | None:
    return db.session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_current_time())
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _send_mail(outgoing_mail: OutgoingMail) -> None:
    message = Message(outgoing_mail.subject, [outgoing_mail.recipient], outgoing_mail.body)
    current_app.extensions["mail_gateway"].send(message)
    db.session.delete(outgoing_mail)
    db.session.commit()


def _postpone_mail(outgoing_mail: OutgoingMail, error: Exception) -> None:
    # The text of an SMTP error can contain the recipient, so only its type is logged.
    logger.error("Could not send mail %s: %s", outgoing_mail.id, type(error).__name__)
    now = get_current_time()
    if now - outgoing_mail.created_at > MAX_MAIL_AGE:
        db.session.delete(outgoing_mail)
    else:
        outgoing_mail.next_attempt_at = now + RETRY_INTERVAL
    db.session.commit()
