"""A press while the rate limiter's storage is unresponsive."""

from unittest.mock import Mock
from uuid import uuid4

import pytest

from kinbell.extensions import limiter


@pytest.fixture
def storage_probe(button, monkeypatch):
    """The limiter's check of Redis, which is due on the next request."""
    probe = Mock(return_value=False)
    monkeypatch.setattr(limiter.storage, "check", probe)
    monkeypatch.setattr(limiter, "_storage_dead", True)
    monkeypatch.setattr(limiter, "_Limiter__last_check_backend", 0)
    return probe


def test_other_request_probes_redis(storage_probe, admin):
    admin.get("/nurse-calls/recent")

    storage_probe.assert_called_once()


def test_gateway_press_does_not_probe_redis(storage_probe, button):
    button.press()

    storage_probe.assert_not_called()


def test_bluetooth_press_does_not_probe_redis(storage_probe, patient):
    patient.post("/bluetooth-button/presses", {"pressId": str(uuid4()), "label": "Pendant"})

    storage_probe.assert_not_called()
