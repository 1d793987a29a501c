from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete

from kinbell.extensions import db
from kinbell.groups.models import Group
from kinbell.presence.models import SocketConnection
from tests.support.live_server import wait_until


def test_cleanup_does_not_deadlock_with_a_transaction_that_holds_a_group_lock(group, database):
    group.admin.connect_socket()

    with ThreadPoolExecutor() as executor, database.lock_group(group):
        cleanup = executor.submit(database.delete_all_rows)
        wait_until(database.count_lock_waiters)
        db.session.execute(delete(SocketConnection))

    cleanup.result()
    assert database.fetch_all(Group) == []
