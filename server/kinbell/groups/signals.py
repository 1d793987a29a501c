"""Membership changes that other packages react to in their `receivers` modules.

A receiver runs inside the sender's transaction, under the group lock, and must not commit.
"""

from blinker import Signal

session_joined = Signal("A DeviceSession (the sender) was bound to `member`.")
session_revoked = Signal("A DeviceSession (the sender) of `member` was revoked.")
member_removed = Signal("A Member (the sender) was removed, after all of their sessions.")
group_deleted = Signal("A Group (the sender) is about to be deleted with all of its rows.")
