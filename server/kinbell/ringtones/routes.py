from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.groups.access import Access, Actor, get_editable_member, require_access
from kinbell.ringtones import service
from kinbell.ringtones.models import Ringtone
from kinbell.ringtones.schemas import (
    RingtoneCreationSchema,
    RingtoneSchema,
    RingtoneSelectionSchema,
)

blueprint = Blueprint("ringtones", __name__)


@blueprint.get("/members/<uuid:member_id>/ringtones")
@require_access(Access.MEMBER)
@blueprint.response(200, RingtoneSchema(many=True))
def list_ringtones(actor: Actor, member_id: UUID) -> Sequence[Ringtone]:
    """List a member's ringtones by slot."""
    return service.list_ringtones(get_editable_member(actor, member_id))


@blueprint.post("/members/<uuid:member_id>/ringtones")
@require_access(Access.MEMBER)
@blueprint.arguments(RingtoneCreationSchema, as_kwargs=True)
@blueprint.response(201, RingtoneSchema)
def add_ringtone(actor: Actor, member_id: UUID, media_id: UUID, name: str) -> Ringtone:
    """Register an upload as a ringtone. A sixth is refused with "Maximum 5"."""
    return service.add_ringtone(actor, member_id, media_id, name)


@blueprint.put("/members/<uuid:member_id>/ringtone")
@require_access(Access.MEMBER)
@blueprint.arguments(RingtoneSelectionSchema, as_kwargs=True)
@blueprint.response(204)
def select_ringtone(actor: Actor, member_id: UUID, ringtone_id: UUID | None) -> None:
    """Choose the member's ringtone. A null `ringtoneId` chooses the bundled one."""
    service.select_ringtone(actor, member_id, ringtone_id)


@blueprint.delete("/ringtones/<uuid:ringtone_id>")
@require_access(Access.MEMBER)
@blueprint.response(204)
def delete_ringtone(actor: Actor, ringtone_id: UUID) -> None:
    """Delete a ringtone and free its slot."""
    service.delete_ringtone(actor, ringtone_id)
