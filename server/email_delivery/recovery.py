"""Handles the sends whose task was lost with Redis or with a killed worker."""

from uuid import UUID

from django.conf import settings
from django.utils import timezone

from email_delivery.delivery import MAX_ATTEMPTS, end_sends
from email_delivery.models import EmailSend, Status

RECOVERY_BATCH_SIZE = 500

INTERRUPTED_REASON = "Sending was interrupted, so the email may not have arrived. Send it again."


def fail_interrupted_sends() -> None:
    """Ends each send whose claim expired on its last attempt."""
    interrupted_sends = EmailSend.objects.filter(
        claimable_at__lte=timezone.now(), attempt_count__gte=MAX_ATTEMPTS
    )
    end_sends(interrupted_sends, Status.FAILED, INTERRUPTED_REASON)


def find_overdue_send_ids() -> list[UUID]:
    """Finds sends whose task was lost. One that became due just now still has its task."""
    cutoff = timezone.now() - settings.SEND_RECOVERY_INTERVAL
    overdue_sends = EmailSend.objects.filter(claimable_at__lte=cutoff).order_by("claimable_at")
    return list(overdue_sends.values_list("id", flat=True)[:RECOVERY_BATCH_SIZE])
