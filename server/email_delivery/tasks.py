from uuid import UUID

from celery import shared_task
from django.conf import settings

from email_delivery.delivery import MAX_RETRIES, TransientDeliveryError, deliver_send
from email_delivery.recovery import fail_interrupted_sends, find_overdue_send_ids
from email_delivery.retention import delete_orphaned_pdfs, erase_expired_sends


@shared_task(
    autoretry_for=(TransientDeliveryError,),
    max_retries=MAX_RETRIES,
    retry_backoff=settings.SEND_RETRY_BACKOFF_SECONDS,
    retry_jitter=False,
    # Stops a stalled attempt before its claim expires and another worker takes the send.
    time_limit=int(settings.SEND_CLAIM_TIMEOUT.total_seconds()),
)
def deliver_send_task(send_id: str) -> None:
    deliver_send(UUID(send_id))


@shared_task
def recover_sends_task() -> None:
    fail_interrupted_sends()
    for send_id in find_overdue_send_ids():
        deliver_send_task.delay(str(send_id))


@shared_task
def purge_sends_task() -> None:
    erase_expired_sends()
    delete_orphaned_pdfs()
