"""Moves a send from `queued` through `sending` to `sent` or `failed`."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from email_delivery.message import build_message
from email_delivery.models import EmailSend, Status, get_attachment_storage
from email_delivery.smtp import transmit_message

logger = logging.getLogger(__name__)

MAX_RETRIES = 3
MAX_ATTEMPTS = MAX_RETRIES + 1


class TransientDeliveryError(Exception):
    """The attempt failed, and the send is queued for another."""


def deliver_send(send_id: UUID) -> None:
    """Makes one attempt, unless the send is not due, is claimed by another worker or has ended.

    An unexpected error leaves the claim to expire, as a killed worker does.
    """
    email_send = claim_send(send_id)
    if email_send is None:
        return
    with get_attachment_storage().open(email_send.pdf_name) as pdf:
        message = build_message(email_send, pdf.read())

    failure = transmit_message(message)
    if failure is None:
        # Not limited to this claim: an accepted message is `sent`, whatever happened meanwhile.
        end_sends(EmailSend.objects.filter(id=send_id), Status.SENT)
        return

    logger.warning(
        "Send %s failed on attempt %d: %s", send_id, email_send.attempt_count, failure.log_message
    )
    # Matches no row if the claim expired and another worker took the send.
    own_claim = EmailSend.objects.filter(
        id=send_id, status=Status.SENDING, attempt_count=email_send.attempt_count
    )
    if failure.is_permanent or email_send.attempt_count >= MAX_ATTEMPTS:
        end_sends(own_claim, Status.FAILED, failure.reason)
        return
    retry_time = timezone.now() + calculate_backoff(email_send.attempt_count)
    own_claim.update(status=Status.QUEUED, claimable_at=retry_time)
    raise TransientDeliveryError(f"attempt_count={email_send.attempt_count}")


@transaction.atomic
def claim_send(send_id: UUID) -> EmailSend | None:
    now = timezone.now()
    claimed_count = EmailSend.objects.filter(
        id=send_id, claimable_at__lte=now, attempt_count__lt=MAX_ATTEMPTS
    ).update(
        status=Status.SENDING,
        attempt_count=F("attempt_count") + 1,
        claimable_at=now + settings.SEND_CLAIM_TIMEOUT,
    )
    return EmailSend.objects.get(id=send_id) if claimed_count else None


def calculate_backoff(attempt_count: int) -> timedelta:
    """Equals the delay of Celery's `retry_backoff`, so that its retry finds the row due."""
    return timedelta(seconds=settings.SEND_RETRY_BACKOFF_SECONDS * 2 ** (attempt_count - 1))


def end_sends(sends: QuerySet[EmailSend], status: Status, error: str = "") -> None:
    """Records the final status, and deletes the note and the PDF."""
    with transaction.atomic():
        pdf_names = dict(sends.select_for_update().values_list("id", "pdf_name"))
        EmailSend.objects.filter(id__in=pdf_names).update(
            status=status, error=error, claimable_at=None, note="", pdf_name=""
        )
    for pdf_name in filter(None, pdf_names.values()):
        get_attachment_storage().delete(pdf_name)
