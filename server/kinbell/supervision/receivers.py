from sqlalchemy import delete

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed
from kinbell.supervision.models import InactivityRule


@member_removed.connect
def delete_inactivity_rule(member: Member) -> None:
    db.session.execute(delete(InactivityRule).filter_by(patient_id=member.id))
