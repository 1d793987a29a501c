"""Signed-in test devices and their sockets."""

from functools import partialmethod

from kinbell.connections.queue import row_updates
from kinbell.extensions import socketio


def dispatch_bus_messages(app):
    """Deliver every committed bus message, as the listener loop of a web process does."""
    listener = app.extensions["test_listener"]
    # PostgreSQL sends pending notifications before it completes a query.
    listener.connection.execute("SELECT 1")
    listener.dispatch_messages(timeout=0)
    # A message can close sockets.
    row_updates.join()


class Socket:
    def __init__(self, app, token):
        self.app = app
        dispatch_bus_messages(app)
        self.client = socketio.test_client(app, auth={"token": token})
        self.packets = []

    def is_connected(self):
        dispatch_bus_messages(self.app)
        return self.client.is_connected()

    def disconnect(self):
        self.client.disconnect()
        row_updates.join()

    def send_command(self, event, payload=None):
        """Return the acknowledgement: `{"result": ...}` or `{"error": ...}`."""
        return self.client.emit(event, payload, callback=True)

    def run_command(self, event, payload=None):
        """Return the result of a command that is expected to succeed."""
        acknowledgement = self.send_command(event, payload)
        assert "result" in acknowledgement, acknowledgement
        return acknowledgement["result"]

    def receive_events(self, *events):
        """Return and consume the payloads received so far for `events`, oldest first."""
        dispatch_bus_messages(self.app)
        packets = self.packets + self.client.get_received()
        self.packets = [packet for packet in packets if packet["name"] not in events]
        return [packet["args"][0] for packet in packets if packet["name"] in events]


class Client:
    """One signed-in device. Its ids are strings, as they are in JSON."""

    def __init__(self, app, token, session_id=None, member_id=None, group_id=None, email=None):
        self.app = app
        self.token = token
        self.session_id = session_id
        self.member_id = member_id
        self.group_id = group_id
        self.email = email

    def send_request(self, method, path, json=None, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        if json is not None:
            options["json"] = json
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        return Socket(self.app, self.token)


def get_error(response):
    return response.status_code, response.json["code"]
