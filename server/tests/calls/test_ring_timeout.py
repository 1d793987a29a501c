from datetime import datetime

from kinbell.calls.tasks import enforce_call_deadlines
from tests.support.calls import establish_call, get_outcome


def test_call_rings_until_the_deadline(maria, haru, advance_time):
    call = maria.invite(haru)

    advance_time(seconds=29.9)

    assert maria.receive_latest(call)["state"] == "ringing"


def test_unanswered_call_is_missed_after_30_seconds(maria, haru, advance_time, get_statuses):
    maria.invite(haru)

    advance_time(seconds=30)

    for device in (maria, haru):
        [call] = device.socket.receive_events("call:missed")
        assert get_outcome(call) == ("missed", "away")
    assert get_statuses(maria, haru) == ["idle", "missed"]


def test_celery_task_ends_the_ring_without_the_poll(maria, haru, enqueued_tasks, time_machine):
    call = maria.invite(haru)
    [(task, args, options)] = enqueued_tasks

    time_machine.move_to(options["eta"], tick=False)
    task(*args)

    assert (options["eta"] - datetime.fromisoformat(call["startedAt"])).seconds == 30
    assert get_outcome(maria.receive_latest(call)) == ("missed", "away")


def test_task_after_the_poll_emits_nothing(maria, haru, advance_time):
    maria.invite(haru)
    advance_time(seconds=30)
    maria.receive_calls()

    enforce_call_deadlines()

    assert maria.receive_calls() == []


def test_connected_call_outlives_the_ring_deadline(maria, haru, advance_time):
    call = establish_call(maria, haru)

    advance_time(minutes=30)

    assert maria.receive_latest(call)["state"] == "active"
