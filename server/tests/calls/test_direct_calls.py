from kinbell.calls.models import Call
from tests.support.calls import build_new_call, establish_call, get_outcome, get_participant


def test_invite_rings_every_device_of_the_callee(maria, haru, add_device):
    television = add_device(haru, kind="tv")

    call = maria.invite(haru)

    for device in (haru, television):
        [event] = device.socket.receive_events("call:invite")
        assert event["id"] == call["id"]
        assert get_participant(event, haru)["state"] == "ringing"
        assert get_participant(event, maria)["displayName"] == "Maria Lopez"


def test_invite_is_not_sent_to_other_members(maria, haru, ken, yuki):
    maria.invite(haru)

    assert ken.receive_calls() == yuki.receive_calls() == []


def test_answer_joins_the_answering_device(maria, ken):
    ken.answer(maria.invite(ken))

    [call] = maria.socket.receive_events("call:answer")
    assert (call["state"], call["answeredById"]) == ("active", ken.member_id)
    assert get_participant(call, ken)["sessionId"] == ken.session_id


def test_each_transition_raises_the_version(maria, haru):
    maria.end(haru.answer(maria.invite(haru)))

    assert [event["version"] for event in maria.receive_calls()] == [1, 2, 3]


def test_rejection_ends_the_call(maria, haru):
    haru.reject(maria.invite(haru))

    [call] = maria.socket.receive_events("call:reject")
    assert get_outcome(call) == ("rejected", "declined")


def test_call_can_be_rejected_over_http(maria, haru):
    call = maria.invite(haru)

    assert haru.client.post(f"/calls/{call['id']}/reject").status_code == 204
    assert get_outcome(maria.receive_latest(call)) == ("rejected", "declined")


def test_hanging_up_a_ringing_call_declines_it(maria, haru):
    assert get_outcome(haru.end(maria.invite(haru))) == ("rejected", "declined")


def test_cancelled_call_is_missed(maria, haru):
    call = maria.end(maria.invite(haru))

    assert get_outcome(haru.receive_latest(call)) == ("missed", "cancelled")


def test_duration_counts_from_the_answer(maria, haru, advance_time):
    call = maria.invite(haru)
    advance_time(seconds=7)
    haru.answer(call)
    advance_time(seconds=12)

    call = haru.end(call)

    assert (*get_outcome(call), call["durationSec"]) == ("ended", "hungUp", 12)


def test_callee_with_no_socket_and_no_push_token_is_disconnected(maria, patient, get_statuses):
    call = maria.invite(patient)

    assert get_outcome(call) == ("missed", "disconnected")
    assert get_statuses(maria, patient) == ["idle", "missed"]


def test_repeated_invite_does_not_ring_again(maria, haru, database):
    call = haru.reject(maria.invite(haru))

    repeated_call = maria.run_command("call:invite", call, calleeIds=[haru.member_id])

    assert repeated_call["version"] == call["version"]
    assert len(database.fetch_all(Call)) == 1


def test_second_invite_to_a_ringing_callee_returns_the_same_call(maria, haru):
    assert maria.invite(haru)["id"] == maria.invite(haru)["id"]


def test_repeated_answer_changes_nothing(maria, haru):
    call = haru.answer(maria.invite(haru))

    assert haru.answer(call)["version"] == call["version"]


def test_repeated_end_changes_nothing(maria, haru):
    call = maria.end(establish_call(maria, haru))

    assert maria.end(call)["version"] == haru.end(call)["version"] == call["version"]


def test_answer_after_the_caller_gave_up_is_refused(maria, haru):
    call = maria.end(maria.invite(haru))

    assert haru.get_error_code("call:answer", call) == "call_over"


def test_second_device_cannot_answer_too(maria, haru, add_device):
    television = add_device(haru)
    call = haru.answer(maria.invite(haru))

    assert television.get_error_code("call:answer", call) == "already_answered"


def test_declining_on_a_second_device_after_the_answer_changes_nothing(maria, haru, add_device):
    television = add_device(haru)
    call = haru.answer(maria.invite(haru))

    assert television.reject(call)["version"] == television.end(call)["version"] == call["version"]


def test_members_who_call_each_other_get_one_call(maria, ken, database):
    first_call = maria.invite(ken)

    second_call = ken.invite(maria)

    assert (second_call["id"], second_call["state"]) == (first_call["id"], "active")
    assert len(database.fetch_all(Call)) == 1


def test_repeated_crossing_invite_changes_nothing(maria, ken):
    maria.invite(ken)
    crossing_call = build_new_call()

    first_result, second_result = (
        ken.run_command("call:invite", crossing_call, calleeIds=[maria.member_id]) for _ in range(2)
    )

    assert second_result["id"] == first_result["id"]
    assert second_result["version"] == first_result["version"]
