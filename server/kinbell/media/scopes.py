"""The filter that lists of albums and messages share."""

from uuid import UUID

from kinbell.groups.access import Actor, get_visible_patient


def build_patient_scope(actor: Actor, patient_id: UUID | None) -> dict[str, UUID]:
    """Return `filter_by` arguments for `patient_id`, or for every patient that `actor` may see."""
    if patient_id is None and actor.member.is_staff:
        return {"group_id": actor.group_id}
    return {"patient_id": get_visible_patient(actor, patient_id or actor.member_id).id}
