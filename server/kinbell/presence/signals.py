"""Changes in a member's availability that other packages react to in their `receivers` modules.

A receiver runs inside the sender's transaction, under the group lock, and must not commit.
"""

from blinker import Signal

session_online = Signal("A DeviceSession (the sender) of `member` opened its first socket.")
session_offline = Signal(
    "A DeviceSession (the sender) of `member` lost its last socket. `is_server_failure` is true if "
    "the socket's web process died, in which case the device is probably still running."
)
socket_connected = Signal(
    "A socket of a DeviceSession (the sender) of `member` needs the current state, emitted to "
    "`room`: it has just connected, or its process may have missed events."
)
call_ringing = Signal(
    "A call from `caller_id` started to ring for `callee_ids` in a group (its id is the sender)."
)
