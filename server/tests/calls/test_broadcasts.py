import json

from kinbell.calls.models import Call
from tests.support.calls import connect_device, establish_call, get_outcome, get_participant
from tests.support.push import register_push


def test_broadcast_rings_all_online_staff(haru, maria, ken, get_statuses):
    call = haru.invite()

    for device in (maria, ken):
        [ring] = device.socket.receive_events("call:invite")
        assert (ring["id"], ring["kind"], ring["recipientCount"]) == (call["id"], "broadcast", 2)
    assert get_statuses(haru, maria, ken) == ["ringing"] * 3


def test_broadcast_reaches_no_other_patient_or_group(haru, maria, yuki, other_group):
    outsider = connect_device(other_group.admin)

    haru.invite()

    assert yuki.receive_calls() == outsider.receive_calls() == []


def test_other_staff_learn_who_answered(haru, maria, ken, get_statuses):
    ken.answer(haru.invite())

    [call] = maria.socket.receive_events("call:answer")
    assert call["calleeIds"] == [call["answeredById"]] == [ken.member_id]
    assert get_participant(call, ken)["displayName"] == "Ken Sato"
    assert get_statuses(haru, ken, maria) == ["inCall", "inCall", "idle"]


def test_second_answer_is_refused(haru, maria, ken):
    call = ken.answer(haru.invite())

    assert maria.get_error_code("call:answer", call) == "already_answered"


def test_broadcast_rings_on_after_one_rejection(haru, maria, ken, get_statuses):
    call = ken.reject(haru.invite())

    assert (call["state"], call["calleeIds"]) == ("ringing", [])
    assert get_statuses(ken, maria) == ["idle", "ringing"]


def test_broadcast_is_rejected_when_everyone_declines(haru, maria, ken):
    call = maria.reject(ken.reject(haru.invite()))

    assert get_outcome(haru.receive_latest(call)) == ("rejected", "declined")


def test_unanswered_broadcast_is_missed_by_the_patient_too(
    haru, maria, ken, advance_time, get_statuses
):
    call = ken.reject(haru.invite())

    advance_time(seconds=30)

    assert get_outcome(haru.receive_latest(call)) == ("missed", "away")
    assert get_statuses(haru, maria, ken) == ["missed", "missed", "idle"]


def test_broadcast_with_no_reachable_staff_is_missed_at_once(haru, get_statuses):
    assert get_outcome(haru.invite()) == ("missed", "disconnected")
    assert get_statuses(haru) == ["missed"]


def test_staff_who_open_the_app_join_the_ringing(haru, maria, staff):
    call = haru.invite()

    ken = connect_device(staff)

    assert [live_call["id"] for live_call in ken.receive_state()["calls"]] == [call["id"]]
    assert ken.answer(call)["state"] == "active"


def test_staff_who_reconnect_ring_again(haru, maria, ken, get_statuses):
    haru.invite()
    ken.disconnect()

    ken.connect()

    assert len(ken.receive_state()["calls"]) == 1
    assert get_statuses(ken) == ["ringing"]


def test_staff_who_declined_do_not_ring_again_on_reconnect(haru, maria, ken):
    ken.reject(haru.invite())
    ken.disconnect()

    ken.connect()

    assert ken.receive_state()["calls"] == []


def test_broadcast_ends_when_its_last_recipient_goes_offline(haru, maria):
    call = haru.invite()

    maria.disconnect()

    assert get_outcome(haru.receive_latest(call)) == ("missed", "disconnected")


def test_recipient_who_goes_offline_keeps_ringing_by_push(haru, maria):
    register_push(maria.client)
    call = haru.invite()

    maria.disconnect()

    assert haru.receive_latest(call)["state"] == "ringing"


def test_ten_presses_of_the_call_button_give_one_call(haru, maria, database):
    for _ in range(10):
        haru.invite()

    assert len(database.fetch_all(Call)) == len(maria.receive_calls()) == 1


def test_call_button_answers_a_ringing_call(haru, maria):
    incoming_call = maria.invite(haru)

    call = haru.invite()

    assert (call["id"], call["state"]) == (incoming_call["id"], "active")


def test_calling_a_broadcasting_patient_answers_the_broadcast(haru, maria):
    broadcast = haru.invite()

    call = maria.invite(haru)

    assert (call["id"], call["state"]) == (broadcast["id"], "active")


def test_staff_who_declined_can_still_call_into_the_broadcast(haru, maria, ken):
    broadcast = ken.reject(haru.invite())

    call = ken.invite(haru)

    assert (call["id"], call["state"]) == (broadcast["id"], "active")


def test_broadcast_ends_the_patients_held_call(haru, maria):
    held_call = maria.hold(establish_call(maria, haru))

    assert haru.invite()["state"] == "ringing"
    assert maria.receive_latest(held_call)["state"] == "ended"


def measure_broadcast(database, patient):
    """Return the SQL statement count and the payload length of one ring."""
    with database.record_statements() as statements:
        call = patient.invite()
    patient.end(call)
    return len(statements), len(json.dumps(call))


def test_statement_count_and_payload_do_not_grow_with_the_staff(database, group, haru):
    costs = []
    for _ in range(2):
        for _ in range(10):
            connect_device(group.add_staff())
        costs.append(measure_broadcast(database, haru))

    assert costs[0] == costs[1]


def test_losing_answer_needs_three_statements(database, group, haru):
    winner, loser = (connect_device(group.add_staff()) for _ in range(2))
    call = haru.invite()
    winner.answer(call)

    with database.record_statements() as statements:
        loser.get_error_code("call:answer", call)

    assert len(statements) == 3
