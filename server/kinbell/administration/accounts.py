"""Account changes that revoke sessions."""

from kinbell.administration.members import end_membership
from kinbell.administration.sessions import revoke_sessions
from kinbell.auth.accounts import find_account
from kinbell.auth.models import Account, DeviceSession
from kinbell.auth.passwords import (
    hash_password,
    is_password_correct,
    is_reset_code_valid,
    set_password_hash,
)
from kinbell.auth.sessions import DeviceDescription
from kinbell.errors import ApiError
from kinbell.extensions import db
from kinbell.groups.access import get_session_account
from kinbell.groups.queries import find_account_member, lock_group
from kinbell.groups.sign_in import Login, sign_in_account


def change_password(session: DeviceSession, current_password: str, new_password: str) -> None:
    """Replace the password and sign out every other device."""
    account = _verify_password(session, current_password)
    _replace_password(account, new_password)
    revoke_sessions(DeviceSession.account_id == account.id, DeviceSession.id != session.id)
    db.session.commit()


def reset_password(email: str, code: str, password: str, device: DeviceDescription) -> Login:
    """Replace the password, sign out every device and sign `device` in."""
    account = find_account(email)
    if account is None or not is_reset_code_valid(account, code):
        raise ApiError("invalid_reset_code", "The reset code is incorrect or expired.", 403)
    _replace_password(account, password)
    account.is_email_confirmed = True
    revoke_sessions(DeviceSession.account_id == account.id)
    return sign_in_account(account, device)


def delete_account(session: DeviceSession, password: str) -> None:
    account = _verify_password(session, password)
    if member := find_account_member(account.id):
        end_membership(member)
    revoke_sessions(DeviceSession.account_id == account.id)
    db.session.delete(account)
    db.session.commit()


def _verify_password(session: DeviceSession, password: str) -> Account:
    account = get_session_account(session)
    if not is_password_correct(account, password):
        raise ApiError("wrong_password", "The password is incorrect.", 403)
    return account


def _replace_password(account: Account, password: str) -> None:
    """Start a new transaction that sets the password. The caller commits it."""
    # Return the database connection to the pool while the hash is computed.
    db.session.commit()
    password_hash = hash_password(password)
    # Editing a member also writes the account's row, and takes the group lock first.
    if member := find_account_member(account.id):
        lock_group(member.group_id)
    set_password_hash(account, password_hash)
