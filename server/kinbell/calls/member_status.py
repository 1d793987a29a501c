"""The call-related columns of members, each written for any number of members in one statement."""

import json
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, text, update

from kinbell.calls.models import CallState
from kinbell.calls.queries import list_live_calls
from kinbell.extensions import db
from kinbell.groups.models import Member, MemberStatus
from kinbell.groups.schemas import MemberSchema
from kinbell.models import UuidArray
from kinbell.presence.service import emit_presence

# In ascending precedence, for a member who is in several calls.
_STATUS_BY_CALL_STATE = {
    CallState.RINGING: MemberStatus.RINGING,
    CallState.HELD: MemberStatus.HELD,
    CallState.ACTIVE: MemberStatus.IN_CALL,
}

# `given.status` is null for a member who is in no call.
_NEW_STATUS = "coalesce(given.status, CASE WHEN missed_at IS NULL THEN 'idle' ELSE 'missed' END)"
_UPDATE_STATUSES = text(f"""
    UPDATE members
    SET status = {_NEW_STATUS}, call_partner_ids = given.partner_ids
    FROM json_to_recordset(CAST(:rows AS json)) given(id uuid, status text, partner_ids uuid[])
    WHERE members.id = given.id
        AND (members.status <> {_NEW_STATUS} OR call_partner_ids <> given.partner_ids)
    RETURNING CAST(members.id AS text), members.status, CAST(call_partner_ids AS text[])
""")
_UPDATE_MEMBERS = update(Member).where(Member.id == any_(bindparam("member_ids", type_=UuidArray)))

_timestamp_schema = MemberSchema(only=["missed_at", "last_spoke_at"])


def update_statuses(group_id: UUID, member_ids: set[UUID]) -> None:
    """Derive `status` and `call_partner_ids` of the members from the group's live calls."""
    calls = list_live_calls(group_id)
    statuses: dict[UUID, MemberStatus] = {}
    partner_ids: dict[UUID, list[str]] = {}
    for call in calls:
        statuses |= dict.fromkeys(call.ringing_member_ids, MemberStatus.RINGING)
    for state, status in _STATUS_BY_CALL_STATE.items():
        for joined_ids in (call.joined_member_ids for call in calls if call.state == state):
            for member_id in joined_ids:
                statuses[member_id] = status
                partner_ids[member_id] = sorted(map(str, joined_ids - {member_id}))

    rows = [
        {
            "id": str(member_id),
            "status": statuses.get(member_id),
            "partner_ids": partner_ids.get(member_id, []),
        }
        for member_id in member_ids
    ]
    changed_rows = db.session.connection().execute(_UPDATE_STATUSES, {"rows": json.dumps(rows)})
    emit_presence(
        group_id,
        [
            {"id": member_id, "status": status, "callPartnerIds": call_partner_ids}
            for member_id, status, call_partner_ids in changed_rows
        ],
    )


def update_timestamps(group_id: UUID, member_ids: set[UUID], **values: datetime | None) -> None:
    """Set `missed_at`, `last_spoke_at` or both."""
    if member_ids:
        db.session.connection().execute(_UPDATE_MEMBERS, {"member_ids": member_ids, **values})
        changes = _timestamp_schema.dump(values)
        emit_presence(group_id, [{"id": str(member_id), **changes} for member_id in member_ids])
