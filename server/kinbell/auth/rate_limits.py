"""Rate limits on routes that accept a guess or send mail."""

from flask import Response, request
from marshmallow import ValidationError

from kinbell.extensions import limiter
from kinbell.schemas import EmailField
from kinbell.signing import compute_digest


def _is_failed_guess(response: Response) -> bool:
    return response.status_code in (401, 403, 404)


def _get_email_key() -> str:
    """Return a digest of the body's normalized `email`, or an empty string if it has none."""
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    try:
        return compute_digest(EmailField().deserialize(email) or "")
    except ValidationError:
        return ""


limit_guesses_by_address = limiter.shared_limit(
    "20 per 15 minutes", scope="guesses-by-address", deduct_when=_is_failed_guess
)
limit_guesses_by_email = limiter.limit(
    "30 per 15 minutes",
    key_func=_get_email_key,
    exempt_when=lambda: not _get_email_key(),
    deduct_when=_is_failed_guess,
)
limit_mail_by_address = limiter.shared_limit("60 per hour", scope="mail-by-address")
