from unittest.mock import Mock

import pytest

from kinbell.extensions import socketio
from kinbell.realtime import pings


@pytest.mark.parametrize(
    ("now", "seconds", "expected_end_time"),
    [(99.9, 5, 105), (100.1, 5, 105), (100.2, 5, 105.25), (100.1, 0.2, 100.3), (100.1, 0, 100.1)],
)
def test_only_a_long_sleep_ends_at_a_tick(monkeypatch, now, seconds, expected_end_time):
    monkeypatch.setattr(pings, "time", Mock(monotonic=lambda: now))
    monkeypatch.setattr(pings, "gevent", Mock())

    socketio.sleep(seconds)

    pings.gevent.sleep.assert_called_once_with(pytest.approx(expected_end_time - now))
