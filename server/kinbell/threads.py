"""Execution of blocking calls outside the event loop: gevent's, or asyncio's in the recorder."""

import asyncio
from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent
from flask import Flask
from gevent.util import wrap_errors

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run `function` in a native thread, without an application context, and wait for it."""
    # The pool reports every exception as uncaught, so the thread returns it instead.
    outcome = gevent.get_hub().threadpool.apply(wrap_errors(Exception, function), args, kwargs)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


async def run_in_app_thread(
    app: Flask,
    function: Callable[Parameters, Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Run `function` in a thread that has its own application context and database session."""

    def call_function() -> Result:
        with app.app_context():
            return function(*args, **kwargs)

    return await asyncio.to_thread(call_function)
