"""An SMTP server that keeps its messages, and the Celery worker that sends to it."""

import email
import email.policy
import os
import re
import socket
import subprocess
import sys
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from mingbai.settings import SERVER_DIRECTORY
from tests.support.polling import TIMEOUT_SECONDS, wait_until


class Mailbox:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.reply_by_recipient = {}

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.reply_by_recipient.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def find_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def wait_for_code(self, recipient):
        message = wait_until(lambda: self.find_messages(recipient))[-1]
        return re.search(r"\b\d{6}\b", message.get_content())[0]


@contextmanager
def run_mailbox():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailbox = Mailbox(listener.getsockname()[1])
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


@contextmanager
def run_worker(settings, smtp_port, log_path):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "MINGBAI_REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "MINGBAI_SIGNING_SECRET": settings.signing_secret.get_secret_value(),
        "MINGBAI_SMTP_HOST": "127.0.0.1",
        "MINGBAI_SMTP_PORT": str(smtp_port),
        "MINGBAI_SMTP_TLS": "false",
    }
    command = [sys.executable, "-m", "celery", "-A", "mingbai.worker", "worker"]
    options = ["--pool=solo", "--loglevel=INFO", f"--logfile={log_path}"]
    with subprocess.Popen(command + options, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield
        finally:
            process.kill()
