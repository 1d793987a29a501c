import gevent
from gevent.pool import Group as GreenletGroup

from kinbell import deferral
from kinbell.deferral import commit_urgently, defer_write
from kinbell.extensions import db
from kinbell.groups.models import Group


def insert_group():
    db.session.add(Group(name="Deferred"))


def test_ordinary_commit_includes_a_deferred_write(database):
    with database.begin_transaction():
        defer_write(insert_group)

    assert len(database.fetch_all(Group)) == 1


def test_rollback_discards_a_deferred_write(database):
    with database.begin_transaction() as session:
        defer_write(insert_group)
        session.rollback()

    assert database.fetch_all(Group) == []


def test_urgent_commit_leaves_a_deferred_write_to_the_background(database, monkeypatch):
    greenlets = GreenletGroup()
    monkeypatch.setattr(
        deferral, "spawn_later", lambda *args: greenlets.add(gevent.spawn_later(*args))
    )

    with database.begin_transaction():
        defer_write(insert_group)
        commit_urgently()
    assert database.fetch_all(Group) == []

    greenlets.join()
    assert len(database.fetch_all(Group)) == 1
