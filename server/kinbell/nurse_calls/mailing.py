"""The one e-mail that each recipient of a nurse call receives. Nothing here commits."""

from collections import defaultdict
from zoneinfo import ZoneInfo

from kinbell.groups.staff import StaffAddress, list_iphone_staff_addresses, list_staff_addresses
from kinbell.mail.service import queue_mail
from kinbell.nurse_calls.mail_texts import ALERT_MAILS, ANONYMOUS_ALERT_MAIL
from kinbell.nurse_calls.models import NurseCall


def mail_recipients(nurse_call: NurseCall) -> None:
    _mail_once(nurse_call, list_staff_addresses(nurse_call.group_id))


def mail_iphone_recipients(nurse_call: NurseCall) -> None:
    _mail_once(nurse_call, list_iphone_staff_addresses(nurse_call.group_id))


def _mail_once(nurse_call: NurseCall, addresses: list[StaffAddress]) -> None:
    """Mail each recipient in `addresses` who was not yet mailed."""
    unmailed_ids = set(nurse_call.recipient_ids) - set(nurse_call.mailed_staff_ids)
    if new_addresses := [address for address in addresses if address.staff_id in unmailed_ids]:
        _queue_alert_mail(nurse_call, new_addresses)
        new_ids = [address.staff_id for address in new_addresses]
        nurse_call.mailed_staff_ids = nurse_call.mailed_staff_ids + new_ids


def _queue_alert_mail(nurse_call: NurseCall, addresses: list[StaffAddress]) -> None:
    emails_by_variant = defaultdict(list)
    for address in addresses:
        emails_by_variant[address.language, address.is_confirmed].append(address.email)
    local_time = nurse_call.pressed_at.astimezone(ZoneInfo(nurse_call.patient.group.time_zone))
    for (language, is_confirmed), emails in emails_by_variant.items():
        queue_mail(
            emails,
            ALERT_MAILS[nurse_call.kind] if is_confirmed else ANONYMOUS_ALERT_MAIL,
            language,
            patient_name=nurse_call.patient.display_name,
            source_label=nurse_call.source_label,
            press_time=f"{local_time:%Y-%m-%d %H:%M %Z}",
        )
