from sqlalchemy import delete

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed
from kinbell.notices.models import Notice
from kinbell.notices.service import emit_notice_change


@member_removed.connect
def delete_patient_notices(member: Member) -> None:
    db.session.execute(delete(Notice).filter_by(group_id=member.group_id, patient_id=member.id))
    emit_notice_change(member.group_id)
