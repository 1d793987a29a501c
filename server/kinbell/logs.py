"""Logging for deployed processes, without personal data or secrets."""

import logging
import re
import sys
import threading
import traceback
from collections.abc import Iterator
from contextlib import contextmanager
from logging.config import dictConfig

import gevent
import psycopg

from kinbell.config import ConfigurationError

logger = logging.getLogger(__name__)

# Gunicorn logs the URI of a failed request, and the query of a signed URL is a credential.
_QUERY_STRING = re.compile(r"\?\S+=\S+")
# Gunicorn logs the client's address and the offending request line or header.
_INVALID_REQUEST_DETAILS = re.compile(r"(?<=^Invalid request) from ip=.*", re.DOTALL)


def configure_logging() -> None:
    """Redact every library's records, and uncaught exceptions. Call before `create_app`."""
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            # These would otherwise write through handlers of their own.
            "loggers": {
                name: {"level": "WARNING", "handlers": [], "propagate": True}
                for name in ("gunicorn.error", "engineio.server", "socketio.server")
            },
        }
    )
    # The default hooks print an exception's text to standard error.
    sys.excepthook = lambda _type, error, _traceback: _log_uncaught_exception(error)
    threading.excepthook = lambda arguments: _log_uncaught_exception(arguments.exc_value)
    sys.unraisablehook = lambda arguments: _log_uncaught_exception(arguments.exc_value)


def configure_greenlet_logging() -> None:
    """Log a greenlet's uncaught exception. gevent would print its text and its arguments."""
    hub = gevent.get_hub()
    hub.print_exception = lambda _context, _type, error, _traceback: _log_uncaught_exception(error)


@contextmanager
def log_failure(action: str) -> Iterator[None]:
    """If the block raises, log the exception with `action` and continue after the block."""
    try:
        yield
    except Exception:
        logger.exception("Could not %s.", action)


def _log_uncaught_exception(error: BaseException | None) -> None:
    logger.error("Uncaught exception.", exc_info=error)


class RedactingFormatter(logging.Formatter):
    """Keeps an exception's type and stack, and omits its text, which can quote any input."""

    def format(self, record: logging.LogRecord) -> str:
        errors = _list_exception_chain(record.exc_info[1] if record.exc_info else None)
        arguments = [value for value in record.args or () if isinstance(value, BaseException)]
        message = _redact_message(record.getMessage(), errors + arguments)
        header = f"{self.formatTime(record)} {record.levelname} {record.name}: {message}"
        return "\n".join([header, *map(_format_traceback, reversed(errors))])


def _redact_message(message: str, errors: list[BaseException]) -> str:
    for error in errors:
        text = repr(error) if repr(error) in message else str(error)
        if text:
            message = message.replace(text, _describe_exception(error))
    return _QUERY_STRING.sub("", _INVALID_REQUEST_DETAILS.sub(".", message))


def _list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` and its causes, outermost first."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return errors


def _format_traceback(error: BaseException) -> str:
    # `traceback.format_tb` also parses each line's source, which is slow for an outage's errors.
    frames = "".join(
        f'  File "{frame.f_code.co_filename}", line {line_number}, in {frame.f_code.co_name}\n'
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    )
    return f"Traceback (most recent call last):\n{frames}{_describe_exception(error)}"


def _describe_exception(error: BaseException) -> str:
    """Return the type of `error`, with the details that cannot come from a user."""
    name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    match error:
        case ConfigurationError():
            return f"{name}: {error}"
        case psycopg.OperationalError():
            # The first line names the fault; a DETAIL line can quote a row.
            return f"{name}: " + str(error).partition("\n")[0]
        case psycopg.IntegrityError():
            return f"{name}: {error.diag.constraint_name or error.diag.column_name}"
        case OSError(errno=int()):
            return f"{name}: errno {error.errno}"
        case _:
            return name
