from uuid import uuid4

import pytest

from kinbell.calls.models import Call
from tests.support.calls import build_new_call, connect_device, establish_call

FIELDS_BY_COMMAND = {
    "call:invite": {"calleeIds": [str(uuid4())]},
    "call:add": {"memberId": str(uuid4())},
    "call:answer": {},
    "call:reject": {},
    "call:end": {},
    "call:hold": {"isHeld": True},
    "call:rejoin": {},
    "call:media": {"audio": "off"},
    "call:connection": {"isMediaConnected": False},
    "call:flipCamera": {"memberId": str(uuid4())},
    "call:signal": {"toSessionId": str(uuid4()), "data": {}},
}
MALFORMED_PAYLOADS = [None, "text", 7, [], {}, {"callId": "1"}, {"callId": None}, {"callId": {}}]


@pytest.mark.parametrize("command", FIELDS_BY_COMMAND)
def test_malformed_payload_is_refused(maria, command):
    for payload in MALFORMED_PAYLOADS:
        assert maria.socket.send_command(command, payload)["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("command", FIELDS_BY_COMMAND)
def test_another_groups_call_is_not_found(maria, haru, other_group, database, command):
    call = maria.invite(haru)
    outsider = connect_device(other_group.admin)

    assert outsider.get_error_code(command, call, **FIELDS_BY_COMMAND[command]) == "not_found"
    assert database.fetch_one(Call).version == call["version"]


@pytest.mark.parametrize("command", sorted(FIELDS_BY_COMMAND.keys() - {"call:signal"}))
def test_other_members_call_is_not_found(maria, haru, ken, database, command):
    call = maria.invite(haru)

    assert ken.get_error_code(command, call, **FIELDS_BY_COMMAND[command]) == "not_found"
    assert database.fetch_one(Call).version == call["version"]


def get_invite_error_code(caller, *callees):
    callee_ids = [callee.member_id for callee in callees]
    return caller.get_error_code("call:invite", build_new_call(), calleeIds=callee_ids)


def test_another_groups_member_cannot_be_called(maria, other_group, database):
    assert get_invite_error_code(maria, other_group.admin) == "not_found"
    assert database.fetch_all(Call) == []


def test_another_groups_member_cannot_be_added(maria, haru, other_group):
    call = establish_call(maria, haru)

    error_code = maria.get_error_code("call:add", call, memberId=other_group.admin.member_id)

    assert error_code == "not_found"


def test_member_cannot_call_themselves(maria):
    assert get_invite_error_code(maria, maria) == "invalid_input"


def test_staff_cannot_broadcast(maria):
    assert get_invite_error_code(maria) == "invalid_input"


def test_patient_cannot_choose_callees(haru, yuki):
    assert get_invite_error_code(haru, yuki) == "forbidden"


def test_patient_cannot_answer_another_patients_broadcast(haru, yuki, maria):
    assert yuki.get_error_code("call:answer", haru.invite()) == "not_found"


@pytest.mark.parametrize("command", ["call:add", "call:hold", "call:flipCamera"])
def test_patient_cannot_use_staff_controls(maria, haru, command):
    call = establish_call(maria, haru)

    assert haru.get_error_code(command, call, **FIELDS_BY_COMMAND[command]) == "forbidden"
