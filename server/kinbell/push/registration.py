"""Push tokens, and each device's report on whether it can be woken."""

import secrets
from typing import TypedDict

from kinbell.auth.models import DeviceSession, Platform
from kinbell.extensions import db
from kinbell.groups.access import Access, Actor, lock_group_as
from kinbell.push.models import PushRegistration
from kinbell.push.reachability import emit_reachability_change


class WakeSettings(TypedDict):
    can_notify: bool
    can_use_full_screen: bool
    is_battery_exempt: bool


def register_device(actor: Actor, settings: WakeSettings) -> DeviceSession:
    """Store `settings`, and give an Android device a push token that lasts until sign-out.

    An iPhone gets none: it cannot hold the stream while the app is closed.
    """
    lock_group_as(actor, Access.MEMBER)
    session = actor.session
    if session.platform == Platform.ANDROID and session.push_token is None:
        session.push_token = secrets.token_urlsafe(32)
    registration = db.session.merge(PushRegistration(session_id=session.id, **settings))
    if db.session.is_modified(registration):
        emit_reachability_change(actor.group_id)
    db.session.commit()
    return session
