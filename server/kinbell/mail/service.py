from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import delete, select

from kinbell.background import enqueue_after_commit
from kinbell.extensions import db
from kinbell.mail.models import OutgoingMail
from kinbell.mail.tasks import deliver_pending_mail
from kinbell.transactions import get_transaction_list


class Language(StrEnum):
    ENGLISH = "en"
    JAPANESE = "ja"


class MailText(NamedTuple):
    """`str.format` templates for a plain-text message."""

    subject: str
    body: str


def queue_mail(
    recipient: str, texts: Mapping[Language, MailText], language: Language, **values: object
) -> None:
    """Add a message to the outbox in the current transaction. Does not commit."""
    text = texts[language]
    subject = " ".join(text.subject.format(**values).split())
    body = text.body.format(**values)
    db.session.add(OutgoingMail(recipient=recipient, subject=subject, body=body))
    # One task delivers all of the transaction's messages.
    queued_recipients = get_transaction_list("queued_mail_recipients")
    if not queued_recipients:
        enqueue_after_commit(deliver_pending_mail)
    queued_recipients.append(recipient)


def cancel_mail(recipient: str) -> None:
    """Delete the queued mail to `recipient`, except one that is being sent. Does not commit."""
    waiting_ids = (
        select(OutgoingMail.id).filter_by(recipient=recipient).with_for_update(skip_locked=True)
    )
    db.session.execute(delete(OutgoingMail).where(OutgoingMail.id.in_(waiting_ids)))
