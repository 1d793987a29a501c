import pytest

from kinbell.calls.models import AutoAnswerRule
from tests.support.calls import connect_device, establish_call, get_participant
from tests.support.clients import get_error
from tests.support.push import register_push


def set_rule(client, patient, staff, enabled=True):
    path = f"/patients/{patient.member_id}/auto-answer-rules/{staff.member_id}"
    return client.put(path, {"enabled": enabled})


def fetch_rules(client, patient, **query):
    rules = client.get(f"/patients/{patient.member_id}/auto-answer-rules", query_string=query).json
    return {rule["staffId"]: rule["enabled"] for rule in rules}


def get_answering_session_id(call, patient):
    return get_participant(call, patient)["autoAnswerSessionId"]


@pytest.fixture
def allowed_caller(ken, patient):
    set_rule(ken.client, patient, ken)
    return ken


def test_rules_are_off_by_default(admin, staff, patient):
    assert fetch_rules(staff, patient) == {admin.member_id: False, staff.member_id: False}


def test_staff_switch_their_own_rule(admin, staff, patient):
    assert set_rule(staff, patient, staff).json["enabled"] is True
    assert fetch_rules(staff, patient) == {admin.member_id: False, staff.member_id: True}


def test_rules_are_filtered_by_staff_member(staff, patient):
    assert fetch_rules(staff, patient, staffId=staff.member_id) == {staff.member_id: False}


def test_rules_are_filtered_by_state(admin, staff, patient):
    set_rule(staff, patient, staff)

    assert fetch_rules(staff, patient, enabled=False) == {admin.member_id: False}


@pytest.mark.parametrize("enabled", [True, False])
def test_admin_switches_all_rules_at_once(admin, staff, patient, enabled):
    set_rule(staff, patient, staff, not enabled)

    admin.put(f"/patients/{patient.member_id}/auto-answer-rules", {"enabled": enabled})

    assert fetch_rules(admin, patient) == {admin.member_id: enabled, staff.member_id: enabled}


def test_admin_switches_any_rule(admin, allowed_caller, patient):
    set_rule(admin, patient, allowed_caller, enabled=False)

    assert fetch_rules(admin, patient)[allowed_caller.member_id] is False


def test_staff_cannot_switch_another_members_rule(admin, staff, patient):
    assert get_error(set_rule(staff, patient, admin)) == (403, "forbidden")


def test_rule_for_a_staff_device_is_refused(admin, staff):
    assert get_error(set_rule(admin, staff, admin)) == (404, "not_found")


def test_rule_cannot_name_another_groups_member(admin, patient, other_group):
    assert get_error(set_rule(admin, patient, other_group.admin)) == (404, "not_found")
    assert get_error(set_rule(admin, other_group.add_patient(), admin)) == (404, "not_found")


def test_removing_a_member_deletes_their_rules(admin, allowed_caller, database):
    admin.delete(f"/members/{allowed_caller.member_id}")

    assert database.fetch_all(AutoAnswerRule) == []


def test_television_answers_an_allowed_caller(allowed_caller, patient, add_device):
    television = add_device(patient, kind="tv")
    connect_device(patient)

    call = allowed_caller.invite(patient)

    assert get_answering_session_id(call, patient) == television.session_id


def test_rule_applies_only_to_its_caller(allowed_caller, maria, haru):
    assert get_answering_session_id(maria.invite(haru), haru) is None


def test_disabled_rule_does_not_apply(allowed_caller, haru):
    set_rule(allowed_caller.client, haru, allowed_caller, enabled=False)

    assert get_answering_session_id(allowed_caller.invite(haru), haru) is None


def test_added_patient_follows_the_rule_of_the_inviter(allowed_caller, maria, haru):
    call = maria.add_party(establish_call(allowed_caller, maria), haru)

    assert get_answering_session_id(call, haru) is None


def test_auto_answer_does_not_interrupt_a_call(allowed_caller, maria, haru):
    establish_call(maria, haru)

    assert get_answering_session_id(allowed_caller.invite(haru), haru) is None


def test_only_the_first_of_two_allowed_calls_is_answered(allowed_caller, maria, haru):
    set_rule(maria.client, haru, maria)

    calls = [maria.invite(haru), allowed_caller.invite(haru)]

    assert [get_answering_session_id(call, haru) for call in calls] == [haru.session_id, None]


def test_answering_another_call_cancels_a_pending_auto_answer(allowed_caller, maria, haru):
    allowed_call = allowed_caller.invite(haru)

    haru.answer(maria.invite(haru))

    assert get_answering_session_id(haru.receive_latest(allowed_call), haru) is None


def test_device_woken_by_push_answers(allowed_caller, patient):
    register_push(patient)
    allowed_caller.invite(patient)

    [call] = connect_device(patient).receive_state()["calls"]

    assert get_answering_session_id(call, patient) == patient.session_id
