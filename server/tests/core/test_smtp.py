import socket
import ssl
from contextlib import suppress
from smtplib import SMTPServerDisconnected
from threading import Thread

import pytest
from werkzeug.serving import load_ssl_context, make_ssl_devcert

from kinbell import smtp
from kinbell.extensions import mail


def serve_starttls(listener, ssl_context):
    """Answer one client's EHLO, STARTTLS and QUIT."""
    connection, _address = listener.accept()
    connection.sendall(b"220 Ready\r\n")
    for reply in (b"250-localhost\r\n250 STARTTLS\r\n", b"220 Ready for TLS\r\n"):
        connection.recv(1024)
        connection.sendall(reply)
    # A client that distrusts the certificate aborts the handshake.
    with suppress(OSError), ssl_context.wrap_socket(connection, server_side=True) as tls_connection:
        tls_connection.recv(1024)
        tls_connection.sendall(b"221 Bye\r\n")


@pytest.fixture
def relay_certificate_path(app, tmp_path, monkeypatch):
    """Point the application at a relay with a self-signed certificate."""
    certificate_path, key_path = make_ssl_devcert(str(tmp_path / "relay"), host="localhost")
    ssl_context = load_ssl_context(certificate_path, key_path)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setattr(app.extensions["mail"], "server", "localhost")
        monkeypatch.setattr(app.extensions["mail"], "port", listener.getsockname()[1])
        Thread(target=serve_starttls, args=(listener, ssl_context), daemon=True).start()
        yield certificate_path


def test_untrusted_relay_is_refused(app, relay_certificate_path):
    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        mail.connect().configure_host()


def test_trusted_relay_is_reached_over_tls(app, relay_certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", relay_certificate_path)

    with app.app_context(), mail.connect().configure_host() as host:
        assert isinstance(host.sock, ssl.SSLSocket)


def test_silent_relay_times_out(app, monkeypatch):
    monkeypatch.setattr(smtp, "SOCKET_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener, app.app_context():
        monkeypatch.setattr(app.extensions["mail"], "server", "127.0.0.1")
        monkeypatch.setattr(app.extensions["mail"], "port", listener.getsockname()[1])

        with pytest.raises(SMTPServerDisconnected, match="timed out"):
            mail.connect().configure_host()
