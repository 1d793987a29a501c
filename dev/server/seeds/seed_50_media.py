"""Albums, family messages and ringtones."""

import io
from datetime import timedelta
from uuid import UUID, uuid4

from werkzeug.datastructures import FileStorage

from kinbell.albums.models import Album, Photo
from kinbell.albums.service import update_album_summary
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.models import Member
from kinbell.media.library import attach_media
from kinbell.media.models import MediaKind
from kinbell.media.tasks import transcode_pending_videos
from kinbell.media.uploads import store_upload
from kinbell.messages.models import Message
from kinbell.ringtones.models import Ringtone
from sample_media.clips import encode_melody, encode_video
from sample_media.pictures import encode_picture
from seeds.demo_group import DemoGroup

# Patient, photographer, title, and scenes from the newest to the oldest.
ALBUMS = [
    ("haru", "ken", "Garden", ["cosmos", "cherry_tree", "sunflowers", "cornflowers", "tea"]),
    ("haru", "ken", "84th birthday", ["cake", "mountain", "sunset"]),
    ("edith", "dana", "Days out", ["sunset", "cherry_tree"]),
    ("walter", "maria", "Medication", ["pill_box"]),
]
RINGTONE_NAMES = {"chimes": "Door chimes", "morning": "Morning bells"}


def seed(demo: DemoGroup) -> None:
    members = demo.members
    for age_days, (patient, photographer, title, scene_names) in enumerate(ALBUMS):
        _add_album(members[patient], members[photographer], title, scene_names, age_days)

    _add_message(members["ken"], members["haru"], "We are coming at three, Mum. Love you!", 1)
    _add_message(members["maria"], members["haru"], "I’ll bring your new glasses tomorrow.", 80)
    _add_message(members["maria"], members["edith"], "Dana will visit after lunch.", 2)
    video_id = _store_file(members["dana"], members["george"], MediaKind.VIDEO, encode_video())
    _add_message(members["dana"], members["george"], "The harbour last night.", 3, video_id)

    for slot, (melody_name, name) in enumerate(RINGTONE_NAMES.items(), start=1):
        content = encode_melody(melody_name)
        media_id = _store_file(demo.admin, demo.admin, MediaKind.RINGTONE, content)
        db.session.add(
            Ringtone(
                group_id=demo.group.id, member=demo.admin, media_id=media_id, slot=slot, name=name
            )
        )
    db.session.commit()
    transcode_pending_videos()


def _store_file(uploader: Member, subject: Member, kind: MediaKind, content: bytes) -> UUID:
    media = store_upload(uploader, kind, uuid4(), FileStorage(io.BytesIO(content)))
    attach_media(media, subject.id)
    return media.id


def _add_album(
    patient: Member, photographer: Member, title: str, scene_names: list[str], age_days: int
) -> None:
    newest_time = get_current_time() - timedelta(days=age_days, hours=2)
    album = Album(group_id=patient.group_id, patient=patient, title=title, updated_at=newest_time)
    db.session.add(album)
    for index, scene_name in enumerate(scene_names):
        media_id = _store_file(photographer, patient, MediaKind.PHOTO, encode_picture(scene_name))
        photo = Photo(group_id=album.group_id, album=album, media_id=media_id)
        photo.created_by = photographer
        photo.created_at = newest_time - timedelta(days=3, minutes=37) * index
        db.session.add(photo)
    update_album_summary(album, added_count=len(scene_names))


def _add_message(
    sender: Member, patient: Member, text: str, age_hours: int, video_id: UUID | None = None
) -> None:
    created_at = get_current_time() - timedelta(hours=age_hours)
    message = Message(
        group_id=patient.group_id,
        patient=patient,
        sender=sender,
        client_id=uuid4(),
        text=text,
        video_id=video_id,
        created_at=created_at,
        show_until=created_at + timedelta(days=3),
    )
    db.session.add(message)
