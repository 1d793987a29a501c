"""Auto-answer rules. Maria's calls to Haru have none, so the preview also shows a ringing TV."""

from kinbell.calls.models import AutoAnswerRule
from kinbell.extensions import db
from seeds.demo_group import DemoGroup

# Patient and caller.
RULES = [("haru", "ken"), ("edith", "maria"), ("edith", "dana")]


def seed(demo: DemoGroup) -> None:
    members = demo.members
    db.session.add_all(
        AutoAnswerRule(patient_id=members[patient].id, staff_id=members[caller].id, enabled=True)
        for patient, caller in RULES
    )
