"""Names of the Socket.IO rooms that a socket joins when it connects."""

from uuid import UUID


def get_group_room(group_id: UUID) -> str:
    """Every device in the group, including patients' devices."""
    return f"group:{group_id}"


def get_staff_room(group_id: UUID) -> str:
    return f"staff:{group_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"
