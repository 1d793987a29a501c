"""Account creation, credential checks and e-mail confirmation."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from kinbell.auth.mail_texts import CONFIRMATION_MAIL
from kinbell.auth.models import Account
from kinbell.auth.passwords import hash_password, is_password_correct
from kinbell.clock import get_current_time
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.mail.service import Language, queue_mail
from kinbell.signing import sign_token, verify_token

CONFIRMATION_AUDIENCE = "email-confirmation"
CONFIRMATION_LIFETIME = timedelta(days=7)


def create_account(email: str, password: str, display_name: str, language: Language) -> Account:
    """Add an account and its confirmation mail to the current transaction. Does not commit."""
    account = Account(
        email=email,
        password_hash=hash_password(password),
        display_name=display_name,
        language=language,
    )
    db.session.add(account)
    try:
        db.session.flush()
    except IntegrityError:
        raise ApiError("email_taken", "An account with this email already exists.") from None
    _queue_confirmation_mail(account)
    return account


def find_account(email: str) -> Account | None:
    return db.session.scalar(select(Account).where(Account.email == email))


def verify_credentials(email: str, password: str) -> Account:
    account = find_account(email)
    if account is None or not is_password_correct(account, password):
        raise ApiError("invalid_credentials", "The email or password is incorrect.", 401)
    return account


def set_language(account: Account, language: Language) -> None:
    account.language = language
    db.session.commit()


def resend_confirmation_mail(account: Account) -> None:
    _queue_confirmation_mail(account)
    db.session.commit()


def confirm_email(token: str) -> Account | None:
    """Confirm the account that `token` names; return None if `token` is invalid or expired."""
    account_id = verify_token(CONFIRMATION_AUDIENCE, token)
    account = db.session.get(Account, account_id) if account_id else None
    if account:
        account.is_email_confirmed = True
        db.session.commit()
    return account


def _queue_confirmation_mail(account: Account) -> None:
    expires_at = get_current_time() + CONFIRMATION_LIFETIME
    token = sign_token(CONFIRMATION_AUDIENCE, account.id, expires_at)
    url = f"{current_app.config['PUBLIC_URL']}/auth/confirm?token={token}"
    queue_mail([account.email], CONFIRMATION_MAIL, account.language, url=url)
