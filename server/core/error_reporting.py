"""Keeps recipients, notes and PDFs out of logs and Sentry events.

An exception's text can quote any value, so both keep its type and stack and drop the text.
"""

import copy
import logging
import traceback
from typing import TYPE_CHECKING, Any, cast

from django.db import OperationalError as DatabaseConnectionError
from kombu.exceptions import OperationalError as BrokerError
from sentry_sdk.integrations.logging import LoggingIntegration

if TYPE_CHECKING:
    from sentry_sdk.types import Event, Hint

REDACTED = "[redacted]"

# These describe a connection and hold no row data, and an operator needs their text.
CONNECTION_ERRORS = (BrokerError, ConnectionError, DatabaseConnectionError)

REPORTED_EVENT_KEYS = {
    "environment",
    "event_id",
    "exception",
    "level",
    "modules",
    "platform",
    "release",
    "sdk",
    "server_name",
    "timestamp",
    "transaction",
}


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return super().format(record)
        redacted_record = copy.copy(record)
        redacted_record.exc_text = format_redacted_traceback(error)
        # Celery interpolates the exception's text into its own message.
        if record.args:
            redacted_record.msg, redacted_record.args = "Unhandled exception", None
        return super().format(redacted_record)


def format_redacted_traceback(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    text = str(error) if isinstance(error, CONNECTION_ERRORS) else REDACTED
    return f"Traceback (most recent call last):\n{stack}{type(error).__name__}: {text}"


def redact_event(event: "Event", hint: "Hint") -> "Event":
    """Keeps only listed keys, so that data added by a later SDK version is dropped too."""
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = REDACTED
    return cast("Event", {key: value for key, value in event.items() if key in REPORTED_EVENT_KEYS})


def build_sentry_options() -> dict[str, Any]:
    return {
        "before_send": redact_event,
        "data_collection": {"stack_frame_variables": False, "http_bodies": []},
        # It forwards log records, which do not pass through `before_send`.
        "disabled_integrations": [LoggingIntegration],
    }
