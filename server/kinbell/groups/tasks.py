from datetime import timedelta

from kinbell.groups.models import Invite
from kinbell.retention import cleanup_task, delete_expired_rows

# For this long, a code is reported as expired instead of incorrect.
EXPIRED_INVITE_LIFETIME = timedelta(days=30)


@cleanup_task
def delete_expired_invites() -> None:
    delete_expired_rows(Invite.expires_at, EXPIRED_INVITE_LIFETIME)
