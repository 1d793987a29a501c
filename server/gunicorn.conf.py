"""Gunicorn settings.

This file must not import the application: psycopg blocks the whole process unless gevent patches
the standard library first.
"""

worker_class = "gevent"
worker_connections = 10_000
# Sockets and push streams never finish by themselves; clients reconnect to the next process.
graceful_timeout = 2
