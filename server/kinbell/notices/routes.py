from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.groups.access import Access, Actor, require_access
from kinbell.notices import service
from kinbell.notices.models import Notice
from kinbell.notices.schemas import NoticeSchema

blueprint = Blueprint("notices", __name__)


@blueprint.get("/notices")
@require_access(Access.STAFF)
@blueprint.response(200, NoticeSchema(many=True))
def list_notices(actor: Actor) -> Sequence[Notice]:
    """List up to 100 notices that are unresolved or undismissed."""
    return service.list_notices(actor.group_id)


@blueprint.post("/notices/<uuid:notice_id>/dismissal")
@require_access(Access.STAFF)
@blueprint.response(204)
def dismiss_notice(actor: Actor, notice_id: UUID) -> None:
    """Dismiss a notice for all staff."""
    service.dismiss_notice(actor.group_id, notice_id)
