from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from email_delivery import smtp
from email_delivery.models import EmailSend
from email_delivery.tasks import deliver_send_task
from email_delivery.tests.factories import add_minutes_to_now, create_email_send, list_stored_pdfs

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("smtp_server")]


@pytest.fixture
def no_backoff(settings):
    """An eager Celery task retries at once, so the row must be due at once."""
    settings.SEND_RETRY_BACKOFF_SECONDS = 0


def run_delivery(email_send):
    deliver_send_task.delay(str(email_send.id))
    email_send.refresh_from_db()


def test_is_sent_once_the_smtp_server_accepts_the_message(smtp_server):
    email_send = create_email_send()

    run_delivery(email_send)

    assert email_send.status == "sent"
    assert smtp_server.envelope_recipients == ["anna@example.com"]


@pytest.mark.parametrize("data_reply", ["250 OK", "554 Refused"])
def test_deletes_the_note_and_the_pdf_when_the_send_ends(smtp_server, data_reply):
    smtp_server.data_reply = data_reply
    email_send = create_email_send(note="Private")

    run_delivery(email_send)

    assert email_send.note == ""
    assert list_stored_pdfs() == []


def test_fails_at_once_when_the_recipient_is_refused(smtp_server):
    smtp_server.recipient_replies["anna@example.com"] = "550 No such user"
    email_send = create_email_send()

    run_delivery(email_send)

    assert (email_send.status, email_send.attempt_count) == ("failed", 1)
    assert email_send.error == smtp.RECIPIENT_REFUSED_REASON


def test_fails_at_once_when_the_message_is_refused(smtp_server):
    smtp_server.data_reply = "552 Too large"
    email_send = create_email_send()

    run_delivery(email_send)

    assert (email_send.status, email_send.attempt_count) == ("failed", 1)
    assert email_send.error == smtp.MESSAGE_REFUSED_REASON


def test_fails_after_three_retries_of_a_deferred_recipient(smtp_server, no_backoff):
    smtp_server.recipient_replies["anna@example.com"] = "450 Mailbox busy"
    email_send = create_email_send()

    run_delivery(email_send)

    assert (email_send.status, email_send.attempt_count) == ("failed", 4)
    assert email_send.error == smtp.DEFERRED_REASON


def test_fails_after_three_retries_while_the_smtp_server_is_down(smtp_server, no_backoff):
    smtp_server.stop()
    email_send = create_email_send()

    run_delivery(email_send)

    assert (email_send.status, email_send.attempt_count) == ("failed", 4)
    assert email_send.error == smtp.UNREACHABLE_REASON


def test_queues_the_send_again_after_an_smtp_timeout(smtp_server, settings):
    settings.EMAIL_TIMEOUT = 0.1
    smtp_server.delay_seconds = 60
    email_send = create_email_send()

    run_delivery(email_send)

    assert (email_send.status, email_send.attempt_count) == ("queued", 1)


@pytest.mark.parametrize(("attempt_count", "expected_minutes"), [(0, 1), (1, 2), (2, 4)])
def test_doubles_the_delay_before_each_retry(
    smtp_server, settings, attempt_count, expected_minutes
):
    settings.SEND_RETRY_BACKOFF_SECONDS = 60
    smtp_server.data_reply = "451 Try later"
    email_send = create_email_send(attempt_count=attempt_count)
    now = timezone.now()

    with patch("django.utils.timezone.now", return_value=now):
        run_delivery(email_send)

    assert email_send.claimable_at == now + timedelta(minutes=expected_minutes)


def test_leaves_a_send_that_another_worker_has_claimed(smtp_server):
    email_send = create_email_send(status="sending", claimable_at=add_minutes_to_now(5))

    run_delivery(email_send)

    assert smtp_server.messages == []


def test_second_task_for_a_delivered_send_does_nothing(smtp_server):
    email_send = create_email_send()
    run_delivery(email_send)

    run_delivery(email_send)

    assert len(smtp_server.messages) == 1


def test_failure_under_an_expired_claim_does_not_overwrite_the_newer_claim():
    email_send = create_email_send()

    def fail_after_takeover(message):
        EmailSend.objects.update(attempt_count=2)
        return smtp.SmtpFailure("Refused.", "SMTP reply code 550", is_permanent=True)

    with patch("email_delivery.delivery.transmit_message", fail_after_takeover):
        run_delivery(email_send)

    assert email_send.status == "sending"
