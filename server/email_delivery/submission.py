"""Accepts a send: stores its row and its PDF, then enqueues its delivery."""

import logging
import os
from uuid import UUID

from django.core.files import File
from django.db import connection, transaction
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError

from email_delivery.models import EmailSend, get_attachment_storage
from email_delivery.rate_limits import build_client_key, build_recipient_key, check_rate_limits
from email_delivery.tasks import deliver_send_task

logger = logging.getLogger(__name__)

SUBMISSION_LOCK_ID = 1


def submit_send(email_send: EmailSend, pdf: "File[bytes]", client_address: str) -> None:
    """Saves `email_send`, unless its id is already stored. Raises `RateLimitError`."""
    email_send.client_key = build_client_key(client_address)
    email_send.recipient_key = build_recipient_key(email_send.recipient)
    with transaction.atomic():
        acquire_submission_lock()
        if EmailSend.objects.filter(id=email_send.id).exists():
            return
        check_rate_limits(email_send.client_key, email_send.recipient_key)
        email_send.pdf_name = store_pdf(email_send.id, pdf)
        email_send.created_at = email_send.claimable_at = timezone.now()
        email_send.save(force_insert=True)
        transaction.on_commit(lambda: enqueue_delivery(email_send.id))


def acquire_submission_lock() -> None:
    """Serializes submissions until the transaction ends.

    Without it, concurrent requests would all count the same rows and pass a limit together.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [SUBMISSION_LOCK_ID])


def store_pdf(send_id: UUID, pdf: "File[bytes]") -> str:
    storage = get_attachment_storage()
    pdf_name = storage.save(f"{send_id}.pdf", pdf)
    # After a power failure, a committed row must not refer to a truncated file.
    with storage.open(pdf_name) as stored_pdf:
        os.fsync(stored_pdf.fileno())
    return pdf_name


def enqueue_delivery(send_id: UUID) -> None:
    try:
        deliver_send_task.delay(str(send_id))
    except BrokerError:
        logger.warning("Broker unreachable; send %s waits for recover_sends_task", send_id)
