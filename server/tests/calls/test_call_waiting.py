from tests.support.calls import build_new_call, establish_call, get_outcome


def test_second_call_rings_without_disturbing_the_first(maria, haru, ken, get_statuses):
    first_call = establish_call(maria, haru)

    second_call = ken.invite(maria)

    assert maria.receive_latest(second_call)["state"] == "ringing"
    assert haru.receive_latest(first_call)["version"] == first_call["version"]
    assert get_statuses(maria) == ["inCall"]


def test_accepting_a_second_call_holds_the_first(maria, haru, ken):
    first_call = establish_call(maria, haru)

    assert maria.answer(ken.invite(maria))["state"] == "active"
    assert haru.receive_latest(first_call)["state"] == "held"


def test_declining_a_second_call_leaves_the_first_active(maria, haru, ken):
    first_call = establish_call(maria, haru)

    assert maria.reject(ken.invite(maria))["state"] == "rejected"
    assert haru.receive_latest(first_call)["state"] == "active"


def test_resuming_the_held_call_swaps_the_two(maria, haru, ken):
    first_call = establish_call(maria, haru)
    second_call = establish_call(ken, maria)

    assert maria.resume(first_call)["state"] == "active"
    assert ken.receive_latest(second_call)["state"] == "held"


def test_starting_a_second_call_holds_the_first(maria, haru, ken):
    first_call = establish_call(maria, haru)

    maria.invite(ken)

    assert haru.receive_latest(first_call)["state"] == "held"


def test_calling_a_member_on_hold_resumes_their_call(maria, haru):
    held_call = maria.hold(establish_call(maria, haru))

    call = maria.invite(haru)

    assert (call["id"], call["state"]) == (held_call["id"], "active")


def test_answering_cancels_an_unanswered_outgoing_call(maria, haru, ken):
    outgoing_call = maria.invite(haru)

    maria.answer(ken.invite(maria))

    assert get_outcome(haru.receive_latest(outgoing_call)) == ("missed", "cancelled")


def test_third_call_cannot_be_answered(maria, haru, ken, dana):
    establish_call(maria, haru)
    establish_call(maria, ken)

    assert maria.get_error_code("call:answer", dana.invite(maria)) == "too_many_calls"


def test_third_call_cannot_be_started(maria, haru, ken, dana):
    establish_call(maria, haru)
    establish_call(maria, ken)

    error_code = maria.get_error_code("call:invite", build_new_call(), calleeIds=[dana.member_id])

    assert error_code == "too_many_calls"


def test_staff_hold_remains_when_the_second_call_ends(maria, haru, ken):
    first_call = establish_call(maria, haru)

    ken.end(establish_call(ken, maria))

    assert haru.receive_latest(first_call)["state"] == "held"


def test_patient_returns_to_the_first_call_when_the_second_ends(maria, haru, ken):
    first_call = establish_call(maria, haru)

    ken.end(establish_call(ken, haru))

    assert [call["state"] for call in maria.socket.receive_events("call:hold")] == [
        "held",
        "active",
    ]
    assert haru.receive_latest(first_call)["state"] == "active"
