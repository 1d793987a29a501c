"""A message bus between server processes, on PostgreSQL LISTEN/NOTIFY.

A message is sent inside the transaction that causes it. PostgreSQL delivers it if and only if that
transaction commits, and in commit order, so neither a process killed after its commit nor a Redis
outage can lose a ring.
"""

import json
import logging
from collections import defaultdict
from collections.abc import Callable, Iterator
from itertools import count
from threading import Event
from typing import Any

import psycopg
from flask import Flask
from sqlalchemy import bindparam, event, func, select
from sqlalchemy.orm import Session

from kinbell.extensions import db, socketio
from kinbell.transactions import get_transaction_list

logger = logging.getLogger(__name__)

Subscriber = Callable[[Any], None]

# Dispatched locally each time the listener connects: earlier messages were not received.
RESYNCHRONIZE_TOPIC = "resynchronize"
# Dispatched locally before that, if the listener had lost the database.
RECONNECT_TOPIC = "reconnect"

CHANNEL = "kinbell"
MAX_CHUNK_LENGTH = 7900  # A NOTIFY payload must be shorter than 8000 bytes.
RECONNECT_DELAY_SECONDS = 0.1

NOTIFY_STATEMENT = select(func.pg_notify(CHANNEL, func.string_to_table(bindparam("chunks"), "\n")))
_subscribers: defaultdict[str, list[Subscriber]] = defaultdict(list)

listener_connected = Event()


def subscribe(topic: str) -> Callable[[Subscriber], Subscriber]:
    """Call the decorated function in every web process for each message on `topic`.

    Subscribers run in sequence, so a slow one delays every later event.
    """

    def register_subscriber(subscriber: Subscriber) -> Subscriber:
        _subscribers[topic].append(subscriber)
        return subscriber

    return register_subscriber


def publish_on_commit(topic: str, message: Any) -> None:
    """Publish the JSON-serializable `message` if the current transaction commits."""
    get_transaction_list("bus_messages").append((topic, message))


def pop_notify_parameters() -> dict[str, str]:
    """Remove the transaction's queued messages, and encode them for `NOTIFY_STATEMENT`."""
    body = json.dumps(db.session.info.pop("bus_messages", []), separators=(",", ":"))
    parts = [body[i : i + MAX_CHUNK_LENGTH] for i in range(0, len(body), MAX_CHUNK_LENGTH)]
    # The prefix is the number of chunks that follow.
    chunks = [f"{len(parts) - index - 1}:{part}" for index, part in enumerate(parts)]
    return {"chunks": "\n".join(chunks)}


@event.listens_for(db.session, "before_commit")
def _send_messages(session: Session) -> None:
    if session.info.get("bus_messages") and not session.in_nested_transaction():
        session.connection().execute(NOTIFY_STATEMENT, pop_notify_parameters())


class Listener:
    """A dedicated database connection that passes bus messages to this process's subscribers."""

    def __init__(self, app: Flask) -> None:
        url = app.config["SQLALCHEMY_DATABASE_URI"].set(drivername="postgresql")
        self.app = app
        self.parts: list[str] = []
        self.connection = psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=2,
            keepalives_idle=5,
            keepalives_interval=2,
            keepalives_count=3,
        )
        self.connection.execute(f"LISTEN {CHANNEL}")

    def dispatch_messages(self, timeout: float | None = None) -> None:
        # Despite `stop_after`, a batch has every notification that one socket read returns.
        while batch := list(self.connection.notifies(timeout=timeout, stop_after=1)):
            for index, (topic, message) in enumerate(self.decode_messages(batch)):
                self.dispatch_message(topic, message)
                # Sends the first message, often a ring, to every socket before the others. A
                # listener that yielded after each one would fall seconds behind in a busy process.
                if index == 0:
                    socketio.sleep(0)

    def decode_messages(self, notifications: list[psycopg.Notify]) -> Iterator[tuple[str, Any]]:
        for notification in notifications:
            remaining_count, part = notification.payload.split(":", 1)
            self.parts.append(part)
            if remaining_count == "0":
                body, self.parts = "".join(self.parts), []
                yield from json.loads(body)

    def dispatch_message(self, topic: str, message: Any) -> None:
        for subscriber in _subscribers[topic]:
            try:
                with self.app.app_context():
                    subscriber(message)
            except Exception:
                logger.exception("Subscriber %s failed on topic %s.", subscriber.__name__, topic)


def listen_forever(app: Flask) -> None:
    for attempt_index in count():
        try:
            listener = Listener(app)
            with listener.connection:
                listener_connected.set()
                if attempt_index > 0:
                    listener.dispatch_message(RECONNECT_TOPIC, None)
                listener.dispatch_message(RESYNCHRONIZE_TOPIC, None)
                listener.dispatch_messages()
        except psycopg.Error as error:
            listener_connected.clear()
            logger.error("The bus listener lost its database connection: %s", error)
            socketio.sleep(RECONNECT_DELAY_SECONDS)
