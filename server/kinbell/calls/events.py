from collections.abc import Callable
from typing import Any

from marshmallow import Schema

from kinbell.calls import answers, endings, holds, invitations, recovery, signaling
from kinbell.calls.models import Call
from kinbell.calls.schemas import (
    CallCommandSchema,
    CallConnectionSchema,
    CallHoldSchema,
    CallInviteSchema,
    CallMediaSchema,
    CallMemberCommandSchema,
    CallSignalSchema,
    live_call_schema,
)
from kinbell.groups.access import Access, Actor
from kinbell.groups.commands import socket_command


def register_call_command(
    event: str,
    schema_class: type[Schema],
    change_call: Callable[..., Call],
    access: Access = Access.MEMBER,
) -> None:
    """Handle `event` with `change_call`, and acknowledge it with the resulting call."""

    @socket_command(event, schema_class, access, locks_group=True)
    def handle_command(actor: Actor, **fields: Any) -> dict[str, Any]:
        return live_call_schema.dump(change_call(actor, **fields))


register_call_command("call:invite", CallInviteSchema, invitations.start_call)
register_call_command("call:add", CallMemberCommandSchema, invitations.add_party, Access.STAFF)
register_call_command("call:answer", CallCommandSchema, answers.answer_call)
register_call_command("call:reject", CallCommandSchema, endings.reject_call)
register_call_command("call:end", CallCommandSchema, endings.end_call)
register_call_command("call:hold", CallHoldSchema, holds.hold_call)
register_call_command("call:rejoin", CallCommandSchema, recovery.rejoin_call)
register_call_command("call:media", CallMediaSchema, signaling.set_track_states)
register_call_command("call:connection", CallConnectionSchema, signaling.report_connection)

socket_command("call:signal", CallSignalSchema)(signaling.relay_signal)
socket_command("call:flipCamera", CallMemberCommandSchema, Access.STAFF)(
    signaling.request_camera_flip
)
