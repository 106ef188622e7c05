"""Puts a marker in every part of a send, causes an error, and searches what is reported."""

import io
import logging
import secrets
from unittest.mock import patch

import pytest
import sentry_sdk
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import RequestFactory
from sentry_sdk.transport import Transport

from config.wsgi import application
from core.error_reporting import build_sentry_options
from core.log_formatting import RedactingFormatter
from local_stack.client import REQUIRED_SEND_FIELDS, SAMPLE_PDF

pytestmark = pytest.mark.django_db(transaction=True)

# Generated, because an event quotes the source lines of its stack.
MARKER = secrets.token_hex(8)
RECIPIENT = f"{MARKER}@example.com"


class RecordingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.payloads = []

    def capture_envelope(self, envelope):
        self.payloads.append(envelope.serialize().decode())


@pytest.fixture
def read_sentry_output():
    transport = RecordingTransport()
    sentry_sdk.init("http://key@127.0.0.1/1", transport=transport, **build_sentry_options())

    def read_payloads():
        sentry_sdk.flush()
        return "\n".join(transport.payloads)

    yield read_payloads
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


@pytest.fixture
def log_output():
    """Captures the root logger with the class of formatter that the settings give it."""
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


@pytest.fixture(params=["submission.store_pdf", "delivery.transmit_message"])
def unexpected_error(request):
    """Raises in the web process or in the task, with text that quotes the recipient."""
    with patch(f"email_delivery.{request.param}", side_effect=LookupError(RECIPIENT)):
        yield


def submit_marked_send():
    """Calls the WSGI application, where Sentry's Django integration attaches request data."""
    fields = {
        **REQUIRED_SEND_FIELDS,
        **dict.fromkeys(["recipient", "replyTo"], RECIPIENT),
        **dict.fromkeys(["note", "projectName", "senderName"], MARKER),
        "pdf": SimpleUploadedFile(f"{MARKER}.pdf", SAMPLE_PDF + MARKER.encode()),
    }
    application(RequestFactory().post("/send", fields).environ, lambda *_: None).close()


def test_sentry_event_has_the_error_type_and_no_marker(read_sentry_output, unexpected_error):
    submit_marked_send()

    output = read_sentry_output()
    assert '"LookupError"' in output
    assert MARKER not in output


def test_log_has_the_error_type_and_no_marker(log_output, unexpected_error):
    submit_marked_send()

    assert "LookupError" in log_output.getvalue()
    assert MARKER not in log_output.getvalue()


@pytest.mark.parametrize("reply_code", ["450", "550"])
def test_log_has_the_smtp_reply_code_and_no_marker(log_output, smtp_server, reply_code):
    smtp_server.recipient_replies[RECIPIENT] = f"{reply_code} <{RECIPIENT}> is unavailable"

    submit_marked_send()

    assert f"SMTP reply code {reply_code}" in log_output.getvalue()
    assert MARKER not in log_output.getvalue()


def test_log_has_the_error_type_of_a_failure_without_an_smtp_reply(
    log_output, smtp_server, settings
):
    settings.EMAIL_USE_TLS = True

    submit_marked_send()

    assert "SMTPNotSupportedError" in log_output.getvalue()
