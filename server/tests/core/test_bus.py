from unittest.mock import Mock
from uuid import uuid4

import pytest

from kinbell.extensions import socketio
from kinbell.realtime.bus import publish_on_commit, subscribe
from kinbell.transactions import begin_savepoint
from tests.support.clients import dispatch_bus_messages


@pytest.fixture
def topic():
    return uuid4().hex


@pytest.fixture
def receive_messages(app, topic):
    messages = []
    subscribe(topic)(messages.append)

    def receive_messages():
        dispatch_bus_messages(app)
        return messages

    return receive_messages


def test_messages_arrive_in_commit_order(database, topic, receive_messages):
    for index in range(3):
        with database.begin_transaction():
            publish_on_commit(topic, index)

    assert receive_messages() == [0, 1, 2]


def test_message_is_not_delivered_before_the_commit(database, topic, receive_messages):
    with database.begin_transaction():
        publish_on_commit(topic, "pending")

        assert receive_messages() == []


def test_rolled_back_message_is_discarded(database, topic, receive_messages):
    with database.begin_transaction() as session:
        publish_on_commit(topic, "rolled back")
        session.rollback()
        publish_on_commit(topic, "committed")

    assert receive_messages() == ["committed"]


def test_failed_savepoint_discards_only_its_own_messages(database, topic, receive_messages):
    with database.begin_transaction():
        publish_on_commit(topic, "before")
        with begin_savepoint():
            publish_on_commit(topic, "released")
        with pytest.raises(RuntimeError), begin_savepoint():
            publish_on_commit(topic, "rolled back")
            raise RuntimeError

    assert receive_messages() == ["before", "released"]


def test_message_larger_than_a_notify_payload_arrives_whole(database, topic, receive_messages):
    message = "あ" * 50_000

    with database.begin_transaction():
        publish_on_commit(topic, message)

    assert receive_messages() == [message]


def test_listener_yields_once_for_a_backlog(database, topic, receive_messages, monkeypatch):
    monkeypatch.setattr(socketio, "sleep", Mock())
    for index in range(20):
        with database.begin_transaction():
            publish_on_commit(topic, index)

    receive_messages()

    socketio.sleep.assert_called_once_with(0)
