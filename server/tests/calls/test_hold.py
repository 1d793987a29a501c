from tests.support.calls import establish_call, get_outcome, get_participant


def test_hold_records_the_holder(maria, haru):
    maria.hold(establish_call(maria, haru))

    [call] = haru.socket.receive_events("call:hold")
    assert call["state"] == "held"
    assert [participant["isHolding"] for participant in call["participants"]] == [True, False]


def test_resume_keeps_each_partys_track_choices(maria, haru):
    call = maria.run_command("call:media", establish_call(maria, haru), audio="off")

    call = maria.resume(maria.hold(call))

    assert call["state"] == "active"
    assert [participant["audio"] for participant in call["participants"]] == ["off", "on"]


def test_held_party_cannot_release_the_hold(maria, ken):
    call = maria.hold(establish_call(maria, ken))

    assert ken.resume(call)["state"] == "held"


def test_call_stays_held_until_both_holders_resume(maria, ken):
    call = ken.hold(maria.hold(establish_call(maria, ken)))

    assert maria.resume(call)["state"] == "held"
    assert ken.resume(call)["state"] == "active"


def test_ringing_call_cannot_be_held(maria, haru):
    assert maria.get_error_code("call:hold", maria.invite(haru), isHeld=True) == "not_answered"


def test_call_ends_when_the_held_party_goes_offline(maria, haru, get_statuses):
    call = maria.hold(establish_call(maria, haru))

    haru.disconnect()

    assert get_outcome(maria.receive_latest(call)) == ("ended", "disconnected")
    assert get_statuses(maria, haru) == ["idle", "idle"]


def test_call_ends_when_the_holder_goes_offline(maria, haru):
    call = maria.hold(establish_call(maria, haru))

    maria.disconnect()

    assert get_outcome(haru.receive_latest(call)) == ("ended", "disconnected")


def test_two_held_parties_are_released_when_the_holder_goes_offline(maria, haru, ken):
    call = maria.hold(establish_call(maria, haru, ken))

    maria.disconnect()

    call = haru.receive_latest(call)
    assert (call["state"], get_participant(call, maria)["state"]) == ("active", "left")
