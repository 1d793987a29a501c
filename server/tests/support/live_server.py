"""Real gunicorn processes on loopback, for behavior that spans processes or needs a real socket."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path
from queue import Queue

import requests
import socketio

SERVER_DIRECTORY = Path(__file__).parents[2]
GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn", "--no-control-socket", "kinbell.wsgi:app"]
TIMEOUT_SECONDS = 60


class LiveSocket:
    def __init__(self, url, token):
        self.payloads_by_event = {}
        self.client = socketio.Client(
            reconnection=False, request_timeout=TIMEOUT_SECONDS, handle_sigint=False
        )
        self.client.on("*", lambda event, payload: self.get_queue(event).put(payload))
        self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def get_queue(self, event):
        return self.payloads_by_event.setdefault(event, Queue())

    def disconnect(self):
        self.client.disconnect()

    def send_command(self, event, payload=None):
        """Return the acknowledgement: `{"result": ...}` or `{"error": ...}`."""
        return self.client.call(event, payload, timeout=TIMEOUT_SECONDS)

    def run_command(self, event, payload=None):
        """Return the result of a command that is expected to succeed."""
        acknowledgement = self.send_command(event, payload)
        assert "result" in acknowledgement, acknowledgement
        return acknowledgement["result"]

    def wait_for_event(self, event, predicate=lambda _payload: True):
        """Consume payloads of `event` up to the first that satisfies `predicate`, and return it."""
        while not predicate(payload := self.get_queue(event).get(timeout=TIMEOUT_SECONDS)):
            continue
        return payload


class LiveServer:
    """Keeps its listening socket open across restarts, so its port cannot be taken."""

    def __init__(self, environment, listener):
        self.environment = environment
        self.listener = listener
        self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"

    def start(self):
        descriptor = self.listener.fileno()
        self.process = subprocess.Popen(
            [*GUNICORN_COMMAND, f"--bind=fd://{descriptor}"],
            cwd=SERVER_DIRECTORY,
            # Parallel test processes and their servers share PostgreSQL's connection limit.
            env={**os.environ, "DATABASE_POOL_SIZE": "3", **self.environment},
            pass_fds=[descriptor],
            start_new_session=True,
        )
        # A request waits in the listen queue until the worker has loaded the application.
        wait_until(lambda: requests.get(f"{self.url}/health/ready", timeout=TIMEOUT_SECONDS).ok)

    def stop(self):
        """Shut down as a deployment does."""
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def kill(self):
        """End the master and its worker without running any handler."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait(TIMEOUT_SECONDS)

    def connect_socket(self, client):
        return LiveSocket(self.url, client.token)

    def connect_registered_socket(self, client):
        """A slow server accepts a socket before it stores its presence. Consumes `call:state`."""
        socket = self.connect_socket(client)
        socket.wait_for_event("call:state")
        return socket


@contextmanager
def run_live_server(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = LiveServer(environment, listener)
        try:
            server.start()
            yield server
        finally:
            server.kill()


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"The predicate was false for {TIMEOUT_SECONDS} s."
        time.sleep(0.1)
