import os
import signal
from threading import Event

import pytest
import requests

from kinbell.deadlines import get_deadline_handlers, run_deadline_handler
from kinbell.health.tasks import record_worker_heartbeat
from tests.support.live_server import run_live_server


def run_deadline_handlers(app):
    for handler in get_deadline_handlers():
        run_deadline_handler(app, handler)


def test_readiness_passes_after_a_deadline_poll(app, anonymous):
    run_deadline_handlers(app)

    assert anonymous.get("/health/ready").status_code == 204


def test_readiness_fails_when_the_deadline_poll_stalls(app, anonymous, advance_time):
    run_deadline_handlers(app)

    advance_time(seconds=31)

    response = anonymous.get("/health/ready")
    assert (response.status_code, response.json["message"]) == (503, "Failed checks: deadlinePoll.")


def test_liveness_passes_while_the_database_stalls_the_deadline_poll(app, anonymous, advance_time):
    run_deadline_handlers(app)

    advance_time(seconds=31)

    assert anonymous.get("/health/live").status_code == 204


def test_liveness_times_out_while_the_process_is_frozen(environment):
    with run_live_server(environment) as server:
        os.killpg(server.process.pid, signal.SIGSTOP)

        with pytest.raises(requests.Timeout):
            requests.get(f"{server.url}/health/live", timeout=1)


def test_readiness_fails_without_the_bus_listener(app, anonymous, monkeypatch):
    monkeypatch.setattr("kinbell.health.service.listener_connected", Event())
    run_deadline_handlers(app)

    assert anonymous.get("/health/ready").json["message"] == "Failed checks: busListener."


def test_running_server_is_ready_without_a_celery_worker(environment):
    with run_live_server(environment) as server:
        assert requests.get(f"{server.url}/health/ready").status_code == 204
        assert requests.get(f"{server.url}/health/worker").status_code == 503


def test_worker_check_passes_after_a_heartbeat(anonymous):
    record_worker_heartbeat()

    assert anonymous.get("/health/worker").status_code == 204


def test_worker_check_fails_when_heartbeats_stop(anonymous, advance_time):
    record_worker_heartbeat()

    advance_time(seconds=61)

    assert anonymous.get("/health/worker").status_code == 503
