import pytest

from email_delivery.delivery import MAX_ATTEMPTS
from email_delivery.recovery import INTERRUPTED_REASON
from email_delivery.tasks import recover_sends_task
from email_delivery.tests.factories import add_minutes_to_now, create_email_send

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("smtp_server")]


@pytest.mark.parametrize("status", ["queued", "sending"])
def test_delivers_an_overdue_send(smtp_server, status):
    create_email_send(status=status, claimable_at=add_minutes_to_now(-5))

    recover_sends_task()

    assert len(smtp_server.messages) == 1


def test_leaves_a_send_that_has_just_become_due(smtp_server):
    create_email_send()

    recover_sends_task()

    assert smtp_server.messages == []


def test_fails_a_send_whose_last_attempt_was_interrupted():
    email_send = create_email_send(
        status="sending", attempt_count=MAX_ATTEMPTS, claimable_at=add_minutes_to_now(-1)
    )

    recover_sends_task()

    email_send.refresh_from_db()
    assert (email_send.status, email_send.error) == ("failed", INTERRUPTED_REASON)
