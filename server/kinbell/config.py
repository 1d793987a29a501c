"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from kinbell.pools import build_pool_config

MIN_SECRET_KEY_LENGTH = 32
# Transcoding holds its advisory lock on one connection, and writes on another.
MIN_POOL_SIZE = 2
MAX_JSON_BODY_BYTES = 256 * 1024


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    secret_key = _get_required_variable(environment, "SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters."
        )
    pool_size = int(environment.get("DATABASE_POOL_SIZE", "10"))
    if pool_size < MIN_POOL_SIZE:
        raise ConfigurationError(f"DATABASE_POOL_SIZE must be at least {MIN_POOL_SIZE}.")
    database_url = make_url(_get_required_variable(environment, "DATABASE_URL"))
    redis_url = _get_required_variable(environment, "REDIS_URL")
    redis_key_prefix = environment.get("REDIS_KEY_PREFIX", "kinbell")
    return {
        "SECRET_KEY": secret_key,
        "PUBLIC_URL": _get_required_variable(environment, "PUBLIC_URL").rstrip("/"),
        "TRUSTED_PROXY_COUNT": int(environment.get("TRUSTED_PROXY_COUNT", "0")),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "MEDIA_DIRECTORY": Path(environment.get("MEDIA_DIRECTORY", "media")).resolve(),
        **build_pool_config(database_url, pool_size),
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{redis_key_prefix}:limits",
            "socket_timeout": 0.5,
            "socket_connect_timeout": 0.5,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "SOCKET_PING_INTERVAL_SECONDS": int(environment.get("SOCKET_PING_INTERVAL_SECONDS", "5")),
        "SOCKET_PING_TIMEOUT_SECONDS": int(environment.get("SOCKET_PING_TIMEOUT_SECONDS", "5")),
        "TURN_URLS": environment.get("TURN_URLS", "").replace(",", " ").split(),
        "TURN_SECRET": environment.get("TURN_SECRET", ""),
        "RECORDER_MAX_STREAMS": int(environment.get("RECORDER_MAX_STREAMS", "4")),
        "MAIL_SERVER": environment.get("MAIL_SERVER", ""),
        "MAIL_PORT": int(environment.get("MAIL_PORT", "587")),
        "MAIL_USE_TLS": environment.get("MAIL_USE_TLS", "true").lower() != "false",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_SENDER", "Kinbell <kinbell@localhost>"),
    }


def _get_required_variable(environment: Mapping[str, str], name: str) -> str:
    value = environment.get(name, "").strip()
    if not value:
        raise ConfigurationError(f"The environment variable {name} is required.")
    return value
