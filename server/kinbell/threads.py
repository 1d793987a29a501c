"""Execution of CPU-bound library calls outside the gevent event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run `function` in a native thread, without an application context, and wait for it."""
    return gevent.get_hub().threadpool.apply(function, args, kwargs)
