import uuid
from datetime import timedelta

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from email_delivery.models import EmailSend, get_attachment_storage
from local_stack.client import REQUIRED_SEND_FIELDS, SAMPLE_PDF


def add_minutes_to_now(minutes):
    return timezone.now() + timedelta(minutes=minutes)


def create_email_send(**overrides):
    """Stores a send that is due now, with its PDF."""
    send_id = uuid.uuid4()
    fields = {
        "id": send_id,
        "recipient": "anna@example.com",
        "role": "customer",
        "document_kind": "drawing",
        "created_at": timezone.now(),
        "claimable_at": timezone.now(),
        "pdf_name": get_attachment_storage().save(f"{send_id}.pdf", ContentFile(SAMPLE_PDF)),
    }
    return EmailSend.objects.create(**{**fields, **overrides})


def post_send(client, *, pdf=SAMPLE_PDF, meta=None, **overrides):
    """Posts a valid send. A field whose override is None is left out."""
    upload = None if pdf is None else SimpleUploadedFile("upload.pdf", pdf)
    fields = {**REQUIRED_SEND_FIELDS, "pdf": upload, **overrides}
    data = {name: value for name, value in fields.items() if value is not None}
    return client.post("/send", data, **(meta or {}))


def list_stored_pdfs():
    storage = get_attachment_storage()
    return storage.listdir("")[1] if storage.exists("") else []
