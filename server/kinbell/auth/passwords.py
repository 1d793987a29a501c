"""Password hashing and reset codes."""

import secrets
import unicodedata
from datetime import timedelta

from werkzeug.security import check_password_hash, generate_password_hash

from kinbell.auth.codes import compute_code_digest, generate_code
from kinbell.auth.mail_texts import PASSWORD_RESET_MAIL
from kinbell.auth.models import Account
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.mail.service import queue_mail
from kinbell.threads import run_in_thread

RESET_CODE_LIFETIME = timedelta(minutes=30)


def hash_password(password: str) -> str:
    return run_in_thread(generate_password_hash, unicodedata.normalize("NFKC", password))


def is_password_correct(account: Account, password: str) -> bool:
    """Commits, so that logins which queue for a thread cannot exhaust the connection pool."""
    db.session.commit()
    normalized_password = unicodedata.normalize("NFKC", password)
    return run_in_thread(check_password_hash, account.password_hash, normalized_password)


def set_password_hash(account: Account, password_hash: str) -> None:
    """Replace the password and invalidate any reset code. Does not commit."""
    account.password_hash = password_hash
    account.reset_code_digest = None
    account.reset_code_expires_at = None


def send_reset_code(account: Account) -> None:
    code = generate_code()
    account.reset_code_digest = compute_code_digest(code)
    account.reset_code_expires_at = get_current_time() + RESET_CODE_LIFETIME
    queue_mail([account.email], PASSWORD_RESET_MAIL, account.language, code=code)
    db.session.commit()


def is_reset_code_valid(account: Account, code: str) -> bool:
    if account.reset_code_digest is None or account.reset_code_expires_at is None:
        return False
    is_match = secrets.compare_digest(account.reset_code_digest, compute_code_digest(code))
    return is_match and get_current_time() < account.reset_code_expires_at
