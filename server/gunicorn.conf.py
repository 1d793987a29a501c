"""Gunicorn settings.

This file must not import the application: psycopg blocks the whole process unless gevent patches
the standard library first.
"""

import gc

import gevent

worker_class = "gevent"
worker_connections = 10_000
# Sockets and push streams never finish by themselves; clients reconnect to the next process.
graceful_timeout = 2
# Longer than HTTP clients keep an idle connection, so that they close it first. A request sent just
# as the server closes is lost, and a gateway does not resend a press.
keepalive = 620


def post_worker_init(_worker: object) -> None:
    # Engine.IO spawns a greenlet for every ping, and gevent would record the stack of each spawn.
    gevent.config.track_greenlet_tree = False
    # Full garbage collections pause every socket; these make them shorter and rarer.
    gc.freeze()
    gc.set_threshold(10_000)
