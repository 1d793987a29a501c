from unittest.mock import Mock

import gevent
from gevent.event import Event
from gevent.pool import Group

from kinbell import deadlines
from kinbell.extensions import socketio


def test_blocked_handler_does_not_delay_the_next(app, monkeypatch):
    blocked_handler, next_handler, greenlets = Event().wait, Mock(), Group()
    monkeypatch.setattr(deadlines, "_handlers", [blocked_handler, next_handler])
    monkeypatch.setattr(socketio, "start_background_task", greenlets.spawn)

    deadlines.start_deadline_polls(app)
    gevent.idle()
    greenlets.kill()

    next_handler.assert_called()


def test_process_is_live_during_a_slow_first_poll(app, monkeypatch):
    monkeypatch.setattr(deadlines, "_handlers", [Mock()])
    monkeypatch.setattr(socketio, "start_background_task", Mock())

    deadlines.start_deadline_polls(app)

    assert deadlines.is_deadline_poll_running()
