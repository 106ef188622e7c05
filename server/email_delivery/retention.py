"""Deletes personal data that is no longer needed."""

from contextlib import suppress
from datetime import timedelta

from django.utils import timezone

from email_delivery.models import EmailSend, get_attachment_storage

RETENTION_PERIOD = timedelta(days=30)
RETAINED_FIELD_NAMES = {"id", "status"}
# A newer file may belong to a submission whose transaction has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


def erase_expired_sends() -> None:
    """Keeps the id and the status, so that a late repeat of a request still sends nothing."""
    empty_values = {
        field.name: field.get_default()
        for field in EmailSend._meta.fields
        if field.name not in RETAINED_FIELD_NAMES
    }
    EmailSend.objects.filter(
        created_at__lt=timezone.now() - RETENTION_PERIOD, claimable_at=None
    ).update(**empty_values)


def delete_orphaned_pdfs() -> None:
    """Deletes files left by a process that was killed between a file and a database write."""
    storage = get_attachment_storage()
    if not storage.exists(""):
        return
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    _, stored_names = storage.listdir("")
    pending_sends = EmailSend.objects.exclude(claimable_at=None)
    for name in set(stored_names) - set(pending_sends.values_list("pdf_name", flat=True)):
        # A worker may delete the file of a send that has just ended.
        with suppress(FileNotFoundError):
            if storage.get_modified_time(name) < cutoff:
                storage.delete(name)
