"""Timer coalescing for Engine.IO's pings."""

import time

import gevent

TICK_SECONDS = 0.25


def sleep_until_tick(seconds: float = 0) -> None:
    """Replaces Engine.IO's `sleep`, and ends a delay of over one tick at the nearest tick.

    Thousands of sockets would otherwise wake the process for one ping at a time, and so
    interrupt every press.
    """
    if seconds > TICK_SECONDS:
        now = time.monotonic()
        seconds = round((now + seconds) / TICK_SECONDS) * TICK_SECONDS - now
    gevent.sleep(seconds)
