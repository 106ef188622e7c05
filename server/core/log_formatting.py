"""Keeps recipients, notes and PDFs out of logs, by dropping the text of exceptions."""

import copy
import logging
import traceback

from django.db import OperationalError as DatabaseConnectionError
from kombu.exceptions import OperationalError as BrokerError

from core.error_reporting import REDACTED

# These describe a connection and hold no row data, and an operator needs their text.
CONNECTION_ERRORS = (BrokerError, ConnectionError, DatabaseConnectionError)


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
