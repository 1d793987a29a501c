"""An alert goes out by socket, push and mail. One failing channel does not affect the others."""

import pytest

from tests.support.failures import refuse_writes
from tests.support.nurse_calls import Button, receive_nurse_call
from tests.support.push import list_pushes


@pytest.fixture(params=["pushButton", "nurseCall"])
def button(request, admin, patient):
    return Button(admin, patient, request.param)


@pytest.mark.parametrize("table_name", ["push_outbox", "outgoing_mail"])
def test_press_alerts_by_socket_if_an_outbox_fails(button, admin, database, table_name):
    socket = admin.connect_socket()

    with refuse_writes(database, table_name):
        button.press()

    assert receive_nurse_call(socket)["isEscalated"]


def test_press_is_mailed_if_the_push_fails(button, admin, database, mail_gateway):
    with refuse_writes(database, "push_outbox"):
        button.press()

    assert [message.recipients for message in mail_gateway.receive_messages()] == [[admin.email]]


def test_press_is_pushed_if_the_mail_fails(button, admin, database):
    with refuse_writes(database, "outgoing_mail"):
        button.press()

    assert len(list_pushes(database, admin, "alert")) == 1


def test_next_alert_sends_the_mail_that_failed(advance_time, button, database, mail_gateway):
    with refuse_writes(database, "outgoing_mail"):
        button.press()

    advance_time(seconds=60)

    assert len(mail_gateway.receive_messages()) == 1
