"""A running API server, and a client that makes the app's requests."""

import json
import socket
import threading
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

import httpx2
import pytest
import uvicorn
from redis import Redis
from websockets import ConnectionClosed
from websockets.sync.client import connect

from mingbai.main import create_app
from mingbai.resources import Resources
from tests.support.polling import TIMEOUT_SECONDS, wait_until

DEFAULT_TIMESTAMP = "2025-03-01T08:00:00.000Z"


def create_email():
    return f"{uuid4().hex}@example.com"


def create_card(**fields):
    return {
        "id": str(uuid4()),
        "category": "allergy",
        "en": "No peanuts",
        "zh": "不要花生",
        "pinyin": "bùyào huāshēng",
        "isMachineTranslated": False,
        "updatedAt": DEFAULT_TIMESTAMP,
        "deletedAt": None,
        **fields,
    }


def get_error(response):
    """Return the status and the error code, after checking the shape of the body."""
    assert set(response.json()) == {"error", "detail"}
    return response.status_code, response.json()["error"]


def receive_notice(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def wait_for_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        receive_notice(websocket)
    return websocket.close_code


@dataclass
class Api:
    port: int
    client: httpx2.Client
    resources: Resources

    def create_device(self):
        return Device(self, self.client.post("/auth/installation").json()["token"])

    def sign_in(self, email=None):
        """Sign in without a worker, by calling the method that the worker calls."""
        email = email or create_email()
        response = self.create_device().verify_code(email, self.resources.auth.create_code(email))
        return Device(self, response.json()["token"], email)

    def open_socket(self):
        return connect(f"ws://127.0.0.1:{self.port}/sync/live", proxy=None)

    def wait_for_subscription(self, process_count=1):
        settings = self.resources.settings
        channel = f"{settings.redis_key_prefix}:changes"
        with Redis.from_url(settings.redis_url) as client:
            wait_until(lambda: client.pubsub_numsub(channel)[0][1] >= process_count)


@dataclass
class Device:
    api: Api
    token: str
    email: str | None = None

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.api.client.request(method, path, headers=headers, **options)

    def send_json(self, method, path, body):
        """Escapes non-ASCII characters, so that a test can send a lone surrogate."""
        headers = {"Content-Type": "application/json"}
        return self.send_request(method, path, headers, content=json.dumps(body))

    def scan_images(self, tiles=(b"image",), **fields):
        files = [("image", ("tile.jpg", tile, "image/jpeg")) for tile in tiles]
        return self.send_request("POST", "/scan", files=files, data={"mode": "auto", **fields})

    def translate_text(self, text="Hello", direction="toZh"):
        return self.send_json("POST", "/translate/text", {"text": text, "direction": direction})

    def translate_voice(self, audio=b"Hello", direction="toZh"):
        files = {"audio": ("clip.m4a", audio, "audio/mp4")}
        return self.send_request(
            "POST", "/translate/voice", files=files, data={"direction": direction}
        )

    def request_code(self, email):
        return self.send_json("POST", "/auth/request", {"email": email})

    def verify_code(self, email, code):
        return self.send_json("POST", "/auth/verify", {"email": email, "code": code})

    def get_cards(self):
        return self.send_request("GET", "/sync/cards").raise_for_status().json()["cards"]

    def put_cards(self, *cards):
        return self.send_json("PUT", "/sync/cards", {"cards": cards})

    def get_preferences(self):
        return self.send_request("GET", "/sync/preferences").raise_for_status().json()

    def put_preferences(self, *, is_first_sync=False, base_updated_at=None, **fields):
        path = "/sync/preferences?isFirstSync=true" if is_first_sync else "/sync/preferences"
        if base_updated_at:
            path += f"?baseUpdatedAt={base_updated_at}"
        return self.send_json("PUT", path, {"updatedAt": DEFAULT_TIMESTAMP, **fields})

    @contextmanager
    def open_live_socket(self):
        """Yield a socket whose token the server has received."""
        with self.api.open_socket() as websocket:
            websocket.send(json.dumps({"token": self.token}))
            websocket.ping().wait(TIMEOUT_SECONDS)
            yield websocket

    @contextmanager
    def open_upload(self, body, declared_byte_count):
        """Send a multipart /scan request over a raw connection, which the test can drop."""
        head = (
            f"POST /scan HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {self.token}\r\n"
            "Content-Type: multipart/form-data; boundary=boundary\r\n"
            f"Content-Length: {declared_byte_count}\r\n\r\n"
        )
        with socket.create_connection(("127.0.0.1", self.api.port), TIMEOUT_SECONDS) as connection:
            connection.sendall(head.encode() + body)
            yield connection


def encode_scan_form(tile):
    return (
        b'--boundary\r\nContent-Disposition: form-data; name="image"; filename="tile.jpg"\r\n\r\n'
        + tile
        + b"\r\n--boundary--\r\n"
    )


@contextmanager
def serve_api(settings, models):
    app = create_app(settings, lambda _: models)
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None, timeout_keep_alive=600))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started or not thread.is_alive())
    port = server.servers[0].sockets[0].getsockname()[1]
    try:
        with httpx2.Client(
            base_url=f"http://127.0.0.1:{port}",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=False,  # Plain HTTP: skips loading the certificate store.
        ) as client:
            yield Api(port, client, app.state.resources)
    finally:
        server.should_exit = True
        thread.join(TIMEOUT_SECONDS)
