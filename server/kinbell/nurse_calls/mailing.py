"""The one e-mail that each recipient of a nurse call receives. Nothing here commits."""

from zoneinfo import ZoneInfo

from kinbell.auth.models import Account
from kinbell.groups.staff import StaffAccounts, list_iphone_staff_accounts, list_staff_accounts
from kinbell.mail.service import queue_mail
from kinbell.nurse_calls.mail_texts import ALERT_MAILS, ANONYMOUS_ALERT_MAIL
from kinbell.nurse_calls.models import NurseCall


def mail_recipients(nurse_call: NurseCall) -> None:
    _mail_once(nurse_call, list_staff_accounts(nurse_call.group_id))


def mail_iphone_recipients(nurse_call: NurseCall) -> None:
    _mail_once(nurse_call, list_iphone_staff_accounts(nurse_call.group_id))


def _mail_once(nurse_call: NurseCall, accounts: StaffAccounts) -> None:
    """Mail each recipient in `accounts` who was not yet mailed."""
    unmailed_ids = set(nurse_call.recipient_ids) - set(nurse_call.mailed_staff_ids)
    for staff_id, account in accounts:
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
