from sqlalchemy import update

from kinbell.auth.models import Account
from kinbell.extensions import socketio
from kinbell.realtime.bus import RESYNCHRONIZE_TOPIC
from tests.support.nurse_calls import fetch_nurse_call
from tests.support.push import list_pushes


def update_accounts(database, **values):
    with database.begin_transaction() as session:
        session.execute(update(Account).values(**values))


def receive_current_ids(client):
    [state] = client.connect_socket().receive_events("nurse:state")
    return [nurse_call["id"] for nurse_call in state["nurseCalls"]]


def test_alert_repeats_by_socket_every_60_seconds(nurse_call, advance_time, staff):
    socket = staff.connect_socket()

    for _ in range(4):
        advance_time(seconds=30)

    assert [event["alertCount"] for event in socket.receive_events("nurse:event")] == [2, 3]


def test_alert_repeats_by_push(nurse_call, advance_time, group, database):
    new_staff = group.add_staff("Dana Park")

    advance_time(seconds=60)

    assert [push["nurseCallId"] for push in list_pushes(database, new_staff)] == [nurse_call["id"]]


def test_quick_presses_are_counted_and_alert_once(nurse_call, button, admin):
    button.press()
    button.press()

    updated_call = fetch_nurse_call(admin)
    assert (updated_call["pressCount"], updated_call["alertCount"]) == (3, 1)


def test_later_press_alerts_again(nurse_call, advance_time, button, admin):
    advance_time(seconds=10)

    button.press()

    assert fetch_nurse_call(admin)["alertCount"] == 2


def test_each_recipient_is_mailed_once(nurse_call, advance_time, admin, staff, mail_gateway):
    advance_time(seconds=60)

    recipients = [message.recipients[0] for message in mail_gateway.receive_messages()]
    assert sorted(recipients) == sorted([admin.email, staff.email])


def test_mail_names_the_patient_in_the_accounts_language(button, database, mail_gateway):
    update_accounts(database, language="ja")

    button.press()

    [message] = mail_gateway.receive_messages()
    assert message.subject == "Haru Satoさんからナースコール"
    assert "Bed cord" in message.body


def test_mail_to_an_unconfirmed_address_has_no_names(button, database, mail_gateway):
    update_accounts(database, is_email_confirmed=False)

    button.press()

    [message] = mail_gateway.receive_messages()
    for name in ("Haru", "Bed cord", "Maple"):
        assert name not in message.subject + message.body


def test_connecting_device_receives_the_open_nurse_call(nurse_call, staff, patient):
    assert receive_current_ids(staff) == receive_current_ids(patient) == [nurse_call["id"]]


def test_resynchronization_resends_the_open_nurse_call(nurse_call, app, staff):
    socket = staff.connect_socket()
    socket.receive_events("nurse:state")

    app.extensions["test_listener"].dispatch_message(RESYNCHRONIZE_TOPIC, None)
    socketio.sleep(0)  # Runs the background task.

    [state] = socket.receive_events("nurse:state")
    assert [row["id"] for row in state["nurseCalls"]] == [nurse_call["id"]]


def test_other_patients_and_groups_receive_no_state(nurse_call, group, other_group):
    assert receive_current_ids(group.add_patient("Edith Moore")) == []
    assert receive_current_ids(other_group.admin) == []


def test_other_patients_and_groups_receive_no_event(button, group, other_group):
    outsiders = (group.add_patient("Edith Moore"), other_group.admin)
    sockets = [client.connect_socket() for client in outsiders]

    button.press()

    assert [socket.receive_events("nurse:event") for socket in sockets] == [[], []]


def test_alert_outlives_its_device(nurse_call, advance_time, button, admin):
    admin.delete(f"/devices/{button.id}")

    advance_time(seconds=60)

    updated_call = fetch_nurse_call(admin)
    assert (updated_call["sourceLabel"], updated_call["alertCount"]) == ("Bed cord", 2)
