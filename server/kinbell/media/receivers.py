from kinbell.groups.models import Group, Member
from kinbell.groups.signals import group_deleted, member_removed
from kinbell.media.library import delete_media
from kinbell.media.models import Media
from kinbell.media.storage import get_group_directory, remove_directories_after_commit


@member_removed.connect
def delete_member_media(member: Member) -> None:
    member.avatar_id = None
    delete_media(Media.subject_id == member.id)


@group_deleted.connect
def remove_group_directory(group: Group) -> None:
    remove_directories_after_commit([get_group_directory(group.id)])
