from kinbell.clock import get_current_time
from kinbell.connections import heartbeat
from kinbell.connections.service import local_sockets
from kinbell.deadlines import deadline_handler
from kinbell.extensions import socketio
from kinbell.realtime.ice import CREDENTIAL_REFRESH_INTERVAL, build_ice_servers


@deadline_handler
def record_process_heartbeat() -> None:
    heartbeat.record_heartbeat()


@deadline_handler
def repair_socket_rows() -> None:
    if heartbeat.has_recovery_period_passed():
        heartbeat.delete_orphaned_sockets()
    heartbeat.reconcile_local_sockets()


@deadline_handler
def refresh_ice_servers() -> None:
    """Keep TURN credentials valid on a socket that stays connected for longer than they last."""
    now = get_current_time()
    stale_before = now - CREDENTIAL_REFRESH_INTERVAL
    for socket in list(local_sockets.values()):
        if socket.ice_servers_sent_at <= stale_before:
            socket.ice_servers_sent_at = now
            payload = {"iceServers": build_ice_servers(socket.session_id)}
            socketio.emit("call:iceServers", payload, to=socket.id)
            socketio.sleep(0)
