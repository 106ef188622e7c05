import uuid

from django.core.files.storage import Storage, storages
from django.db import models


def get_attachment_storage() -> Storage:
    return storages["attachments"]


class Status(models.TextChoices):
    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Role(models.TextChoices):
    CUSTOMER = "customer"
    DESIGNER = "designer"
    MANUFACTURER = "manufacturer"


class DocumentKind(models.TextChoices):
    DRAWING = "drawing"
    QUOTE = "quote"


class EmailSend(models.Model):
    """One email with its PDF. This row is the record of the send; Redis only notifies workers."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    status = models.TextField(choices=Status, default=Status.QUEUED)
    error = models.TextField(blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # While queued, when the next attempt is due. While sending, when the claim expires.
    # Null once the send has ended.
    claimable_at = models.DateTimeField(null=True, db_index=True)
    # Null once the retention period has ended.
    created_at = models.DateTimeField(null=True, db_index=True)

    recipient = models.TextField(blank=True)
    role = models.TextField(choices=Role, blank=True)
    note = models.TextField(blank=True)
    include_estimate = models.BooleanField(default=False)
    document_kind = models.TextField(choices=DocumentKind, blank=True)
    project_name = models.TextField(blank=True)
    sender_name = models.TextField(blank=True)
    reply_to = models.TextField(blank=True)
    # A name in the attachment storage.
    pdf_name = models.TextField(blank=True)

    # Keyed hashes that the rate limits count by.
    client_key = models.TextField(blank=True)
    recipient_key = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"EmailSend {self.id} ({self.status})"
