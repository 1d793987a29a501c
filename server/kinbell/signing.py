"""Tokens, digests and URLs signed with the server's secret key."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from flask import current_app

from kinbell.clock import get_current_time

_ALGORITHM = "HS256"


def sign_token(audience: str, subject_id: UUID, expires_at: datetime | None = None) -> str:
    claims: dict[str, str | datetime] = {"aud": audience, "sub": str(subject_id)}
    if expires_at:
        claims["exp"] = expires_at
    return jwt.encode(claims, _load_key(), _ALGORITHM)


def verify_token(audience: str, token: str) -> UUID | None:
    """Return the subject id of `token`, or None if it is not valid for `audience`."""
    try:
        claims = jwt.decode(token, _load_key(), [_ALGORITHM], audience=audience)
    except (jwt.InvalidTokenError, UnicodeError):
        return None
    return UUID(claims["sub"])


def compute_digest(secret: str) -> str:
    """Return the keyed hash under which a short one-time code is stored."""
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, secret.encode(), "sha256").hexdigest()


def build_media_url(media_id: UUID, variant: str = "original") -> str:
    """Return a server-relative download URL that expires in one to two hours.

    The URL is constant within a clock hour, so that a refetched list does not reload its images.
    """
    hour_start = get_current_time().replace(minute=0, second=0, microsecond=0)
    token = sign_token(get_media_audience(variant), media_id, hour_start + timedelta(hours=2))
    return f"/media/{media_id}/{variant}?token={token}"


def get_media_audience(variant: str) -> str:
    """A thumbnail's token must not open the original, whose access may have to be logged."""
    return f"media:{variant}"


def _load_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], _ALGORITHM)
