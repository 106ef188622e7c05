import asyncio
import logging
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from local_stack.processes import LOOPBACK, find_free_port

OK = "250 OK"

# aiosmtpd logs each command, which would put recipients in the log of the process under test.
logging.getLogger("mail.log").setLevel(logging.ERROR)


class RecordingSmtpServer:
    """Keeps accepted messages in memory. Its replies can be set, and it can be restarted."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.delay_seconds = 0.0
        self.recipient_replies: dict[str, str] = {}
        self.data_reply = OK
        self.messages: list[EmailMessage] = []
        self.envelope_recipients: list[str] = []
        self.controller: Controller | None = None

    def start(self) -> None:
        self.controller = Controller(
            self, LOOPBACK, self.port, server_hostname="localhost", ready_timeout=30
        )
        self.controller.start()

    def stop(self) -> None:
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        reply = self.recipient_replies.get(address, OK)
        if reply == OK:
            envelope.rcpt_tos.append(address)
        return reply

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        assert envelope.original_content is not None
        await asyncio.sleep(self.delay_seconds)
        if self.data_reply == OK:
            self.messages.append(message_from_bytes(envelope.original_content, policy=policy.SMTP))
            self.envelope_recipients += envelope.rcpt_tos
        return self.data_reply
