"""Sign-in through a real SMTP server on loopback."""

import email
import email.policy
import re

import pytest
from aiosmtpd.controller import Controller

from benchmarks.server import find_free_port
from slowboat.auth.mailer import SmtpMailer
from slowboat.settings import SmtpSettings
from tests.user_client import get_error

CODE_REQUEST = {"email": "traveller@example.com"}


class SmtpHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply


@pytest.fixture
def smtp_handler():
    return SmtpHandler()


@pytest.fixture
def mailer(smtp_handler):
    controller = Controller(smtp_handler, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    sender = "Slowboat <sign-in@example.com>"
    yield SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=controller.port, sender=sender, security="none")
    )
    controller.stop()


async def test_emailed_code_signs_in(client, smtp_handler):
    await client.post("/auth/email-code", json=CODE_REQUEST)
    content = smtp_handler.envelopes[0].content
    body = email.message_from_bytes(content, policy=email.policy.default).get_content()
    code = re.search(r"\d{6}", body).group()

    response = await client.post("/auth/verify", json=CODE_REQUEST | {"code": code})

    assert response.status_code == 200


async def test_message_goes_only_to_the_normalized_address(client, smtp_handler):
    await client.post("/auth/email-code", json={"email": " Traveller@Example.com"})

    assert [envelope.rcpt_tos for envelope in smtp_handler.envelopes] == [["traveller@example.com"]]


async def test_refused_recipient_is_reported(client, smtp_handler):
    smtp_handler.recipient_reply = "550 No such user"

    response = await client.post("/auth/email-code", json=CODE_REQUEST)

    assert get_error(response) == (422, "emailRejected")


async def test_smtp_failure_is_a_503(client, smtp_handler):
    smtp_handler.data_reply = "451 Try again later"

    response = await client.post("/auth/email-code", json=CODE_REQUEST)

    assert get_error(response) == (503, "mailUnavailable")


async def test_starttls_never_falls_back_to_plain_text(client, mailer, smtp_handler):
    mailer.settings.security = "starttls"

    response = await client.post("/auth/email-code", json=CODE_REQUEST)

    assert (response.status_code, smtp_handler.envelopes) == (503, [])
