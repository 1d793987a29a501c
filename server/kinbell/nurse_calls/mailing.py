"""The one e-mail that each recipient of a nurse call receives. Nothing here commits."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, bindparam, exists, select

from kinbell.auth.models import Account, DeviceSession, Platform
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.mail.service import queue_mail
from kinbell.nurse_calls.mail_texts import ALERT_MAILS, ANONYMOUS_ALERT_MAIL
from kinbell.nurse_calls.models import NurseCall

_SELECT_ACCOUNTS = (
    select(Member.id, Account)
    .join(Account, Account.id == Member.account_id)
    .where(Member.group_id == bindparam("group_id"))
)
_SELECT_IPHONE_ACCOUNTS = _SELECT_ACCOUNTS.where(
    exists().where(
        DeviceSession.member_id == Member.id,
        DeviceSession.platform == Platform.IOS,
        DeviceSession.revoked_at.is_(None),
    )
)


def mail_recipients(nurse_call: NurseCall) -> None:
    _mail_once(nurse_call, _SELECT_ACCOUNTS)


def mail_iphone_recipients(nurse_call: NurseCall) -> None:
    """Mail the recipients whose app cannot be woken by a push."""
    _mail_once(nurse_call, _SELECT_IPHONE_ACCOUNTS)


def _mail_once(nurse_call: NurseCall, statement: Select[UUID, Account]) -> None:
    """Mail each recipient that `statement` selects and that was not yet mailed."""
    unmailed_ids = set(nurse_call.recipient_ids) - set(nurse_call.mailed_staff_ids)
    rows = db.session.execute(statement, {"group_id": nurse_call.group_id})
    for staff_id, account in rows.all():
        if staff_id in unmailed_ids:
            _queue_alert_mail(nurse_call, account)
            nurse_call.mailed_staff_ids = [*nurse_call.mailed_staff_ids, staff_id]


def _queue_alert_mail(nurse_call: NurseCall, account: Account) -> None:
    local_time = nurse_call.pressed_at.astimezone(ZoneInfo(nurse_call.patient.group.time_zone))
    queue_mail(
        account.email,
        ALERT_MAILS[nurse_call.kind] if account.is_email_confirmed else ANONYMOUS_ALERT_MAIL,
        account.language,
        patient_name=nurse_call.patient.display_name,
        source_label=nurse_call.source_label,
        press_time=f"{local_time:%Y-%m-%d %H:%M %Z}",
    )
