from uuid import UUID

from flask_smorest import Blueprint

from kinbell.groups.access import Access, Actor, require_access
from kinbell.supervision import inactivity_rules
from kinbell.supervision.schemas import InactivityRuleSchema

blueprint = Blueprint("supervision", __name__)


@blueprint.get("/patients/<uuid:patient_id>/inactivity-rule")
@require_access(Access.STAFF)
@blueprint.response(200, InactivityRuleSchema)
def get_inactivity_rule(actor: Actor, patient_id: UUID) -> dict[str, int | None]:
    """Return the hours without motion after which staff are notified."""
    return {"hours": inactivity_rules.get_inactivity_hours(actor.group_id, patient_id)}


@blueprint.put("/patients/<uuid:patient_id>/inactivity-rule")
@require_access(Access.STAFF)
@blueprint.arguments(InactivityRuleSchema, as_kwargs=True)
@blueprint.response(204)
def set_inactivity_rule(actor: Actor, patient_id: UUID, hours: int | None) -> None:
    """Set the hours without motion after which staff are notified."""
    inactivity_rules.set_inactivity_hours(actor.group_id, patient_id, hours)
