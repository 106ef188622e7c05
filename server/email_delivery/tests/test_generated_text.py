import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from email_delivery.delivery import deliver_send
from email_delivery.tests.factories import post_send

EXPECTED_HEADERS = ["Content-Type", "Date", "From", "MIME-Version", "Message-ID", "Subject", "To"]

header_syntax = st.sampled_from(["\r\n", "\u2028", "Bcc: b@example.org", "=?", "?=", *'"<>,\\()'])
characters = st.characters(codec="utf-8")
user_text = st.lists(header_syntax | characters, max_size=6).map("".join)


@pytest.mark.django_db
@settings(
    derandomize=True,
    database=None,
    deadline=None,
    # Examples may share the SMTP server, because each reads only its own message.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(text=user_text)
def test_user_text_adds_no_header_and_no_recipient(client, smtp_server, settings, text):
    smtp_server.envelope_recipients.clear()
    response = post_send(client, senderName=text, projectName=text, note=text)

    deliver_send(response.json()["id"])

    message = smtp_server.messages[-1]
    assert smtp_server.envelope_recipients == ["anna@example.com"]
    assert sorted(message.keys()) == EXPECTED_HEADERS
    assert [sender.addr_spec for sender in message["From"].addresses] == [
        settings.DEFAULT_FROM_EMAIL
    ]
