import os
from datetime import timedelta

import pytest
from django.core.files.base import ContentFile
from django.utils import timezone

from email_delivery.models import EmailSend, get_attachment_storage
from email_delivery.tasks import purge_sends_task
from email_delivery.tests.factories import create_email_send, list_stored_pdfs

pytestmark = pytest.mark.django_db


def create_ended_send(age_days):
    return create_email_send(
        status="failed",
        error="Refused.",
        claimable_at=None,
        created_at=timezone.now() - timedelta(days=age_days),
        sender_name="Anna",
        client_key="key",
    )


def backdate_pdf(name):
    os.utime(get_attachment_storage().path(name), (0, 0))


def test_keeps_only_the_id_and_the_status_after_30_days():
    email_send = create_ended_send(age_days=31)

    purge_sends_task()

    row = EmailSend.objects.values().get()
    assert {name: value for name, value in row.items() if value} == {
        "id": email_send.id,
        "status": "failed",
    }


def test_keeps_the_details_for_30_days():
    create_ended_send(age_days=29)

    purge_sends_task()

    assert EmailSend.objects.get().recipient == "anna@example.com"


def test_deletes_an_old_pdf_that_no_send_refers_to():
    backdate_pdf(get_attachment_storage().save("orphan.pdf", ContentFile(b"pdf")))

    purge_sends_task()

    assert list_stored_pdfs() == []


def test_keeps_a_new_pdf_whose_send_may_not_have_committed():
    get_attachment_storage().save("new.pdf", ContentFile(b"pdf"))

    purge_sends_task()

    assert list_stored_pdfs() == ["new.pdf"]


def test_keeps_the_old_pdf_of_a_queued_send():
    email_send = create_email_send()
    backdate_pdf(email_send.pdf_name)

    purge_sends_task()

    assert list_stored_pdfs() == [email_send.pdf_name]
