from smtplib import SMTPServerDisconnected

import pytest

from kinbell.mail.models import OutgoingMail
from kinbell.mail.service import Language, MailText, queue_mail
from tests.support.failures import fail_once

TEXTS = {Language.ENGLISH: MailText("Hello {name}", "Body")}


@pytest.fixture
def queue_greeting(database):
    def queue_greeting(name="Ken"):
        with database.begin_transaction():
            queue_mail(["ken@example.com"], TEXTS, Language.ENGLISH, name=name)

    return queue_greeting


def test_mail_is_sent_once(queue_greeting, mail_gateway):
    queue_greeting()

    assert len(mail_gateway.receive_messages()) == 1
    assert mail_gateway.receive_messages() == []


def test_one_transaction_enqueues_one_delivery_task(database, enqueued_tasks):
    with database.begin_transaction():
        for recipient in ("ken@example.com", "dana@example.com"):
            queue_mail([recipient], TEXTS, Language.ENGLISH, name="all")

    assert len(enqueued_tasks) == 1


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


def test_unsendable_mail_does_not_block_later_mail(queue_greeting, mail_gateway):
    queue_greeting("Ken")
    queue_greeting("Dana")
    mail_gateway.send = fail_once(mail_gateway.send)

    assert [message.subject for message in mail_gateway.receive_messages()] == ["Hello Dana"]


@pytest.mark.parametrize(("seconds", "message_count"), [(9, 0), (10, 1)])
def test_web_process_sends_mail_that_celery_leaves_for_10_seconds(
    advance_time, queue_greeting, mail_gateway, seconds, message_count
):
    queue_greeting()

    advance_time(seconds=seconds)

    assert len(mail_gateway.messages) == message_count


def test_web_process_sends_several_overdue_mails_in_one_poll(
    advance_time, queue_greeting, mail_gateway
):
    queue_greeting("Ken")
    queue_greeting("Dana")

    advance_time(seconds=10)

    assert len(mail_gateway.messages) == 2
