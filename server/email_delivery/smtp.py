"""Hands a message to the SMTP server and classifies its failures."""

import smtplib
from dataclasses import dataclass

from django.core.mail import EmailMessage

UNREACHABLE_REASON = "The mail server could not be reached. Try again later."
DEFERRED_REASON = "The mail server is not accepting this email at the moment. Try again later."
RECIPIENT_REFUSED_REASON = "The mail server refused this address. Check it and send again."
MESSAGE_REFUSED_REASON = "The mail server refused this email. Export the PDF and share it instead."


@dataclass(frozen=True)
class SmtpFailure:
    """Holds none of the reply's text, because a reply may quote the recipient."""

    reason: str
    log_message: str
    is_permanent: bool


def transmit_message(message: EmailMessage) -> SmtpFailure | None:
    """Returns None when the SMTP server has accepted `message`."""
    try:
        message.send()
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        return classify_reply(reply_code, RECIPIENT_REFUSED_REASON)
    except smtplib.SMTPResponseException as error:
        return classify_reply(error.smtp_code, MESSAGE_REFUSED_REASON)
    except OSError as error:
        return SmtpFailure(UNREACHABLE_REASON, type(error).__name__, is_permanent=False)
    return None


def classify_reply(reply_code: int, permanent_reason: str) -> SmtpFailure:
    is_permanent = reply_code >= 500
    reason = permanent_reason if is_permanent else DEFERRED_REASON
    return SmtpFailure(reason, f"SMTP reply code {reply_code}", is_permanent)
