from kinbell.groups.models import Member
from kinbell.groups.signals import member_removed


@member_removed.connect
def clear_ringtone_selection(member: Member) -> None:
    """The ringtones themselves are deleted with the member's media."""
    member.ringtone_id = None
