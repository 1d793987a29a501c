"""Account routes whose response includes the member."""

from typing import Any

from flask_smorest import Blueprint

from kinbell.auth import accounts
from kinbell.auth.models import DeviceSession
from kinbell.auth.rate_limits import (
    limit_guesses_by_address,
    limit_guesses_by_email,
    limit_mail_by_address,
)
from kinbell.auth.schemas import AccountUpdateSchema
from kinbell.groups import sign_in
from kinbell.groups.access import get_session_account, require_session
from kinbell.groups.schemas import LoginRequestSchema, LoginSchema, SignUpRequestSchema
from kinbell.groups.sign_in import Login
from kinbell.mail.service import Language

blueprint = Blueprint("sign_in", __name__)


@blueprint.post("/auth/signup")
@blueprint.doc(security=[])
@limit_mail_by_address
@blueprint.arguments(SignUpRequestSchema)
@blueprint.response(201, LoginSchema)
def sign_up(body: dict[str, Any]) -> Login:
    """Create an account, sign this device in and send the confirmation mail."""
    return sign_in.sign_up(**body)


@blueprint.post("/auth/login")
@blueprint.doc(security=[])
@limit_guesses_by_address
@limit_guesses_by_email
@blueprint.arguments(LoginRequestSchema)
@blueprint.response(200, LoginSchema)
def log_in(body: dict[str, Any]) -> Login:
    """Sign in with an e-mail address and password, or with a patient's invite code."""
    if "code" in body:
        return sign_in.sign_in_patient_device(body["code"], body["device"])
    account = accounts.verify_credentials(body["email"], body["password"])
    return sign_in.sign_in_account(account, body["device"])


@blueprint.get("/auth/me")
@require_session
@blueprint.response(200, LoginSchema)
def get_login(session: DeviceSession) -> Login:
    """Return the current account and member."""
    return sign_in.build_login(session)


@blueprint.patch("/auth/me")
@require_session
@blueprint.arguments(AccountUpdateSchema, as_kwargs=True)
@blueprint.response(200, LoginSchema)
def update_account(session: DeviceSession, language: Language) -> Login:
    """Set the language of the account's e-mail."""
    accounts.set_language(get_session_account(session), language)
    return sign_in.build_login(session)


@blueprint.post("/auth/confirmation-mail")
@require_session
@limit_mail_by_address
@blueprint.response(204)
def resend_confirmation_mail(session: DeviceSession) -> None:
    """Send the confirmation mail again."""
    accounts.resend_confirmation_mail(get_session_account(session))
