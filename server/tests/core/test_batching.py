from uuid import UUID, uuid4

import pytest

from kinbell.batching import insert_and_notify
from kinbell.calls.legs import build_call, join_leg
from kinbell.calls.models import Call, CallKind, CallParticipant
from kinbell.groups.models import Group, Member
from kinbell.nurse_calls.models import NurseCall


def test_parent_and_child_are_inserted_in_one_statement(database, patient):
    with database.begin_transaction() as session:
        member = session.get(Member, UUID(patient.member_id))
        call = build_call(uuid4(), member, CallKind.BROADCAST)
        join_leg(call, member, uuid4())
        session.add(call)
        with database.record_statements() as statements:
            insert_and_notify(Call, CallParticipant)
            session.flush()

    assert len(statements) == 1
    assert database.fetch_one(CallParticipant).call_id == database.fetch_one(Call).id


def test_object_of_another_model_stays_pending(database):
    with database.begin_transaction() as session:
        group = Group(name="Pending")
        session.add(group)

        insert_and_notify(Call)

        assert list(session.new) == [group]


@pytest.mark.parametrize("model", [NurseCall, Call, CallParticipant])
def test_batched_model_has_no_default_that_null_would_silently_replace(model):
    columns = model.__table__.columns

    assert [column.key for column in columns if column.nullable and column.default] == []
