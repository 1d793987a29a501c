"""The group, members and test logins of dev/demoGroup.json."""

import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from kinbell.auth.accounts import find_account
from kinbell.auth.models import Account
from kinbell.auth.passwords import hash_password
from kinbell.clock import get_current_time
from kinbell.extensions import db
from kinbell.groups.members import add_member
from kinbell.groups.models import Group, Member, Role

DEFINITION = json.loads((Path(__file__).parents[2] / "demoGroup.json").read_text())


@dataclass(frozen=True)
class DemoGroup:
    group: Group
    admin: Member
    # Keyed as in dev/demoGroup.json, such as "haru".
    members: dict[str, Member]


def is_demo_group_seeded() -> bool:
    return any(find_account(person["email"]) for person in DEFINITION["staff"].values())


def create_demo_group(time_zone: str) -> DemoGroup:
    """Add the group and its members to the current transaction. Does not commit."""
    group = Group(
        name=DEFINITION["name"], phone_number=DEFINITION["phoneNumber"], time_zone=time_zone
    )
    db.session.add(group)
    db.session.flush()
    staff = {key: _add_staff(group, person) for key, person in DEFINITION["staff"].items()}
    patients = {key: _add_patient(group, person) for key, person in DEFINITION["patients"].items()}
    admin = staff[DEFINITION["admin"]]
    admin.is_admin = True
    members = staff | patients
    for index, member in enumerate(members.values()):
        member.last_seen_at = get_current_time() - timedelta(minutes=11 * index)
    return DemoGroup(group, admin, members)


def _add_staff(group: Group, person: dict[str, str]) -> Member:
    account = Account(
        email=person["email"],
        password_hash=hash_password(DEFINITION["password"]),
        display_name=person["displayName"],
        is_email_confirmed=True,
    )
    db.session.add(account)
    return add_member(group.id, Role.STAFF, account.display_name, account)


def _add_patient(group: Group, person: dict[str, str]) -> Member:
    patient = add_member(group.id, Role.PATIENT, person["displayName"])
    patient.address = person["address"]
    patient.phone_number = person["phoneNumber"]
    patient.entry_notes = person["entryNotes"]
    return patient
