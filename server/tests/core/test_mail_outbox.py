from smtplib import SMTPServerDisconnected

import pytest

from kinbell.mail.models import OutgoingMail
from kinbell.mail.service import Language, MailText, queue_mail

TEXTS = {Language.ENGLISH: MailText("Hello {name}", "Body")}


@pytest.fixture
def queue_greeting(database):
    def queue_greeting(name="Ken"):
        with database.begin_transaction():
            queue_mail("ken@example.com", TEXTS, Language.ENGLISH, name=name)

    return queue_greeting


def test_mail_is_sent_once(queue_greeting, mail_gateway):
    queue_greeting()

    assert len(mail_gateway.receive_messages()) == 1
    assert mail_gateway.receive_messages() == []


def test_mail_is_retried_after_a_relay_failure(advance_time, queue_greeting, mail_gateway):
    queue_greeting()
    mail_gateway.error = SMTPServerDisconnected()
    mail_gateway.receive_messages()
    mail_gateway.error = None

    advance_time(seconds=30)

    assert len(mail_gateway.receive_messages()) == 1


def test_mail_is_dropped_after_a_day_of_failures(
    advance_time, queue_greeting, mail_gateway, database
):
    queue_greeting()
    mail_gateway.error = SMTPServerDisconnected()

    advance_time(hours=25)
    mail_gateway.receive_messages()

    assert database.fetch_all(OutgoingMail) == []


def test_line_break_in_a_value_cannot_add_a_header(queue_greeting, mail_gateway):
    queue_greeting("Ken\r\nBcc: other@example.com")

    [message] = mail_gateway.receive_messages()
    assert message.subject == "Hello Ken Bcc: other@example.com"
