from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import delete, select, text

from kinbell.background import enqueue_after_commit
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.mail.models import OutgoingMail
from kinbell.mail.tasks import deliver_pending_mail
from kinbell.transactions import get_transaction_list

_INSERT_MAIL = text("""
    INSERT INTO outgoing_mail (id, recipient, subject, body, next_attempt_at, created_at)
    SELECT gen_random_uuid(), unnest(CAST(:recipients AS text[])), :subject, :body, :now, :now
""")


class Language(StrEnum):
    ENGLISH = "en"
    JAPANESE = "ja"


class MailText(NamedTuple):
    """`str.format` templates for a plain-text message."""

    subject: str
    body: str


def queue_mail(
    recipients: list[str], texts: Mapping[Language, MailText], language: Language, **values: object
) -> None:
    """Add a separate message for each of `recipients` to the outbox. Does not commit."""
    template = texts[language]
    parameters = {
        "recipients": recipients,
        "subject": " ".join(template.subject.format(**values).split()),
        "body": template.body.format(**values),
        "now": get_current_time(),
    }
    db.session.connection().execute(_INSERT_MAIL, parameters)
    # One task delivers all of the transaction's messages.
    queued_recipients = get_transaction_list("queued_mail_recipients")
    if not queued_recipients:
        enqueue_after_commit(deliver_pending_mail)
    queued_recipients.extend(recipients)


def cancel_mail(recipient: str) -> None:
    """Delete the queued mail to `recipient`, except one that is being sent. Does not commit."""
    waiting_ids = (
        select(OutgoingMail.id).filter_by(recipient=recipient).with_for_update(skip_locked=True)
    )
    db.session.execute(delete(OutgoingMail).where(OutgoingMail.id.in_(waiting_ids)))
