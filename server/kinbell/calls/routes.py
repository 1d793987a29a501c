from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.calls import auto_answer, endings
from kinbell.calls.models import AutoAnswerRule
from kinbell.calls.schemas import (
    AutoAnswerQuerySchema,
    AutoAnswerRuleSchema,
    AutoAnswerUpdateSchema,
)
from kinbell.groups.access import Access, Actor, require_access
from kinbell.paging import ROSTER_HEADERS, Headers

blueprint = Blueprint("calls", __name__)


@blueprint.post("/calls/<uuid:call_id>/reject")
@require_access(Access.MEMBER)
@blueprint.response(204)
def reject_call(actor: Actor, call_id: UUID) -> None:
    """Decline a ringing call from its notification, when the app has no socket."""
    endings.reject_call(actor, call_id)


@blueprint.get("/patients/<uuid:patient_id>/auto-answer-rules")
@require_access(Access.STAFF)
@blueprint.arguments(AutoAnswerQuerySchema, location="query")
@blueprint.response(200, AutoAnswerRuleSchema(many=True), headers=ROSTER_HEADERS)
def list_auto_answer_rules(
    query: dict[str, Any], actor: Actor, patient_id: UUID
) -> tuple[list[AutoAnswerRule], Headers]:
    """List the patient's auto-answer rule for each staff member, by name."""
    page = auto_answer.list_rules(actor.group_id, patient_id, **query)
    return page.items, page.headers


@blueprint.put("/patients/<uuid:patient_id>/auto-answer-rules")
@require_access(Access.ADMIN)
@blueprint.arguments(AutoAnswerUpdateSchema, as_kwargs=True)
@blueprint.response(204)
def set_all_auto_answer_rules(actor: Actor, patient_id: UUID, enabled: bool) -> None:
    """Switch the rule of every current staff member."""
    auto_answer.set_all_rules(actor.group_id, patient_id, enabled)


@blueprint.put("/patients/<uuid:patient_id>/auto-answer-rules/<uuid:staff_id>")
@require_access(Access.STAFF)
@blueprint.arguments(AutoAnswerUpdateSchema)
@blueprint.response(200, AutoAnswerRuleSchema)
def set_auto_answer_rule(
    body: dict[str, Any], actor: Actor, patient_id: UUID, staff_id: UUID
) -> AutoAnswerRule:
    """Switch one's own rule. An admin may switch any staff member's."""
    return auto_answer.set_rule(actor, patient_id, staff_id, body["enabled"])
