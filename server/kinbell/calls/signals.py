"""Call changes that other modules react to.

A receiver runs inside the sender's transaction, under the group lock, and must not commit.
"""

from blinker import Signal

call_changed = Signal("A Call (the sender) made a transition.")
deadline_set = Signal("`expires_at` of a Call (the sender) was set to a new time.")
