"""Delivery of sign-in codes."""

import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from http import HTTPStatus
from typing import Protocol

import aiosmtplib

from slowboat.errors import ApiError, InvalidRequestError
from slowboat.settings import SmtpSettings

logger = logging.getLogger(__name__)

# Shorter than the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10


class EmailRejectedError(InvalidRequestError):
    code = "emailRejected"


class MailUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mailUnavailable"


class Mailer(Protocol):
    async def send_code(self, email: str, code: str, lifetime: timedelta) -> None: ...


def build_code_message(sender: str, email: str, code: str, lifetime: timedelta) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = f"{code} is your Slowboat code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Enter this code in Slowboat to sign in:\n\n{code}\n\n"
        f"It works once, for the next {lifetime // timedelta(minutes=1)} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_code(self, email: str, code: str, lifetime: timedelta) -> None:
        settings = self.settings
        try:
            await aiosmtplib.send(
                build_code_message(settings.sender, email, code, lifetime),
                # Explicit, because parsing the To header would decode an RFC 2047 local part.
                recipients=[email],
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported) as error:
            raise EmailRejectedError("The SMTP server refused the recipient") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery to %s:%d failed: %s", settings.host, settings.port, error)
            raise MailUnavailableError("The SMTP server did not accept the message") from error
