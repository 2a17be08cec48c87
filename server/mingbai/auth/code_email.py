"""The email that carries a sign-in code."""

import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from mingbai.auth.service import AuthService
from mingbai.settings import Settings

logger = logging.getLogger(__name__)

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 15
MIN_PERMANENT_REPLY_CODE = 500


class DeliveryError(Exception):
    """A failure that a retry may fix. It omits the SMTP reply, which can quote the email."""


def deliver_code(auth: AuthService, email: str) -> None:
    """Create a code and send it. A code that could not be sent is deleted."""
    code = auth.create_code(email)
    try:
        asyncio.run(_send_message(auth.settings, _build_message(auth.settings, email, code)))
    except (aiosmtplib.SMTPException, OSError) as error:
        auth.delete_code(email, code)
        if not _is_address_refused(error):
            raise DeliveryError(type(error).__name__) from None
        logger.warning("The SMTP server permanently refused the recipient of a sign-in code")


def _is_address_refused(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= MIN_PERMANENT_REPLY_CODE for refusal in error.recipients
    )


def _build_message(settings: Settings, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = email
    message["Subject"] = f"{code} is your Mingbai sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.smtp_sender)[1].split("@")[-1])
    message.set_content(
        f"Your Mingbai sign-in code is {code}.\n\n"
        f"It works once, for the next {settings.code_minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


async def _send_message(settings: Settings, message: EmailMessage) -> None:
    has_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.is_smtp_tls_required and has_implicit_tls,
        start_tls=settings.is_smtp_tls_required and not has_implicit_tls,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
