from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.auth.rate_limits import limit_guesses_by_address
from kinbell.extensions import limiter
from kinbell.groups import invites
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.models import Invite
from kinbell.groups.schemas import (
    InviteCodeSchema,
    InviteCreationSchema,
    InvitePreviewSchema,
    InviteSchema,
    IssuedInviteSchema,
)

blueprint = Blueprint("invites", __name__)


@blueprint.post("/invites")
@require_access(Access.ADMIN)
@limiter.limit("200 per hour")
@blueprint.arguments(InviteCreationSchema)
@blueprint.response(201, IssuedInviteSchema)
def create_invite(body: dict[str, Any], actor: Actor) -> invites.IssuedInvite:
    """Create a code for staff, a new patient or another device of an existing patient."""
    return invites.create_invite(actor, **body)


@blueprint.get("/invites")
@require_access(Access.ADMIN)
@blueprint.response(200, InviteSchema(many=True))
def list_invites(actor: Actor) -> Sequence[Invite]:
    """List the invites that can still be redeemed."""
    return invites.list_invites(actor.group_id)


@blueprint.delete("/invites/<uuid:invite_id>")
@require_access(Access.ADMIN)
@blueprint.response(204)
def revoke_invite(actor: Actor, invite_id: UUID) -> None:
    """Revoke an unused invite."""
    invites.revoke_invite(actor.group_id, invite_id)


@blueprint.post("/invites/lookup")
@blueprint.doc(security=[])
@limit_guesses_by_address
@blueprint.arguments(InviteCodeSchema, as_kwargs=True)
@blueprint.response(200, InvitePreviewSchema)
def look_up_invite(code: str) -> Invite:
    """Return the group and role of a code without redeeming it."""
    return invites.get_invite_by_code(code)
