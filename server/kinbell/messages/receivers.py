from sqlalchemy import select

from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed
from kinbell.media.models import Media
from kinbell.media.signals import video_processed
from kinbell.messages.models import Message
from kinbell.messages.service import delete_messages, emit_message_change


@member_removed.connect
def delete_member_messages(member: Member) -> None:
    """A removed sender's words must not stay on a patient's screen."""
    delete_messages((Message.patient_id == member.id) | (Message.sender_id == member.id))
    # A patient's video messages may already have been deleted with the patient's media.
    emit_message_change(member.group_id, member.id)


@video_processed.connect
def announce_video(media: Media) -> None:
    patient_id = db.session.scalar(select(Message.patient_id).where(Message.video_id == media.id))
    if patient_id:
        emit_message_change(media.group_id, patient_id)
