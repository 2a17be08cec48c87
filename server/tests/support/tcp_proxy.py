"""A loopback TCP proxy that simulates an outage of the service behind it."""

import select
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress
from urllib.parse import urlsplit

POLL_INTERVAL_SECONDS = 0.02
BUFFER_BYTES = 65536


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), _ConnectionHandler)
        self.upstream_address = upstream_address
        self.port = self.server_address[1]
        self.is_stopped = False
        self.may_forward = threading.Event()
        self.may_forward.set()
        self.connections = set()

    @contextmanager
    def stop_service(self):
        """Drop every open connection and every new one."""
        self.is_stopped = True
        for connection in self.connections.copy():
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)
        try:
            yield
        finally:
            self.is_stopped = False

    @contextmanager
    def pause_service(self):
        """Keep connections open, but forward nothing."""
        self.may_forward.clear()
        try:
            yield
        finally:
            self.may_forward.set()


class _ConnectionHandler(socketserver.BaseRequestHandler):
    def handle(self):
        proxy = self.server
        proxy.connections.add(self.request)
        if proxy.is_stopped:
            return
        with suppress(OSError), socket.create_connection(proxy.upstream_address) as upstream:
            self._forward_data({self.request: upstream, upstream: self.request})

    def finish(self):
        self.server.connections.discard(self.request)

    def _forward_data(self, destination_by_source):
        while True:
            for source in select.select(list(destination_by_source), [], [])[0]:
                data = source.recv(BUFFER_BYTES)
                if not data:
                    return
                self.server.may_forward.wait()
                destination_by_source[source].sendall(data)


@contextmanager
def run_proxy(host, port):
    with TcpProxy((host, port)) as proxy:
        threading.Thread(
            target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True
        ).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()


@contextmanager
def run_url_proxy(url, default_port):
    """Yield a proxy to the host of `url`, whose attribute `url` leads through the proxy."""
    parts = urlsplit(url)
    with run_proxy(parts.hostname or "localhost", parts.port or default_port) as proxy:
        credentials, separator, _ = parts.netloc.rpartition("@")
        proxy.url = parts._replace(
            netloc=f"{credentials}{separator}127.0.0.1:{proxy.port}"
        ).geturl()
        yield proxy
