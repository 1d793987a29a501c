"""Account routes that need no session."""

from flask import Response, make_response, render_template, request
from flask_smorest import Blueprint

from kinbell.auth import accounts, passwords
from kinbell.auth.rate_limits import limit_mail_by_address
from kinbell.auth.schemas import ConfirmationQuerySchema, ResetCodeRequestSchema
from kinbell.mail.service import Language

blueprint = Blueprint("auth", __name__, template_folder="templates")


@blueprint.get("/auth/confirm")
@blueprint.doc(security=[])
@blueprint.arguments(ConfirmationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def confirm_email(token: str) -> Response:
    """Confirm an e-mail address from the link in the sign-up mail."""
    account = accounts.confirm_email(token)
    browser_language = request.accept_languages.best_match(list(Language), Language.ENGLISH)
    page = render_template(
        "confirmation.html.jinja",
        language=account.language if account else browser_language,
        is_confirmed=account is not None,
    )
    return make_response(page, 200 if account else 400)


@blueprint.post("/auth/reset-codes")
@blueprint.doc(security=[])
@limit_mail_by_address
@blueprint.arguments(ResetCodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_reset_code(email: str) -> None:
    """Mail a password reset code. The response is the same for an unknown address."""
    if account := accounts.find_account(email):
        passwords.send_reset_code(account)
