import pytest

from tests.support.calls import connect_device, establish_call, get_outcome
from tests.support.push import list_pushes, register_push


@pytest.fixture
def closed_app(staff):
    register_push(staff)
    return staff


def test_offline_callee_rings_by_push(maria, closed_app, database):
    call = maria.invite(closed_app)

    [push] = list_pushes(database, closed_app, "call")
    assert call["state"] == "ringing"
    assert (push["callId"], push["callerName"]) == (call["id"], "Maria Lopez")


def test_callee_who_opens_the_app_can_answer(maria, closed_app):
    call = maria.invite(closed_app)

    assert connect_device(closed_app).answer(call)["state"] == "active"


def test_online_device_does_not_suppress_the_push(maria, closed_app, add_device, database):
    add_device(closed_app)

    maria.invite(closed_app)

    assert len(list_pushes(database, closed_app, "call")) == 1


def test_ring_timeout_pushes_a_missed_call(maria, closed_app, advance_time, database):
    call = maria.invite(closed_app)

    advance_time(seconds=30)

    [push] = list_pushes(database, closed_app, "callEnded")
    assert push["isMissed"] is True
    assert get_outcome(maria.receive_latest(call)) == ("missed", "away")


def test_broadcast_answered_by_another_member_is_not_missed(haru, maria, closed_app, database):
    maria.answer(haru.invite())

    ring_push, end_push = list_pushes(database, closed_app)
    assert (ring_push["kind"], end_push["kind"]) == ("call", "callEnded")
    assert end_push["isMissed"] is False


def test_push_to_an_added_party_names_the_inviter(maria, dana, closed_app, database):
    dana.add_party(establish_call(maria, dana), closed_app)

    [push] = list_pushes(database, closed_app, "call")
    assert push["callerName"] == "Dana Kim"
