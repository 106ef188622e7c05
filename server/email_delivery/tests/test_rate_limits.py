import uuid

import pytest

from email_delivery.tests.factories import (
    add_minutes_to_now,
    create_email_send,
    list_stored_pdfs,
    post_send,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
    ],
)
def test_limits_each_client(client, settings, first_address, second_address, expected_status):
    settings.SEND_LIMIT_PER_CLIENT = 1
    post_send(client, meta={"REMOTE_ADDR": first_address})

    response = post_send(client, meta={"REMOTE_ADDR": second_address})

    assert response.status_code == expected_status


def test_ignores_x_forwarded_for_without_a_trusted_proxy(client, settings):
    settings.SEND_LIMIT_PER_CLIENT = 1
    post_send(client, meta={"HTTP_X_FORWARDED_FOR": "192.0.2.1"})

    response = post_send(client, meta={"HTTP_X_FORWARDED_FOR": "192.0.2.2"})

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 202), ("192.0.2.2, 192.0.2.1", 429)]
)
def test_uses_the_address_that_a_trusted_proxy_appended(
    client, settings, forwarded_for, expected_status
):
    settings.SEND_LIMIT_PER_CLIENT = 1
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    post_send(client, meta={"HTTP_X_FORWARDED_FOR": "192.0.2.1"})

    response = post_send(client, meta={"HTTP_X_FORWARDED_FOR": forwarded_for})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("recipient", "expected_status"),
    [("anna@example.com", 429), ("An.na+2@Example.com", 429), ("ben@example.com", 202)],
)
def test_limits_each_mailbox(client, settings, recipient, expected_status):
    settings.SEND_LIMIT_PER_RECIPIENT = 1
    post_send(client, recipient="anna@example.com")

    response = post_send(client, recipient=recipient)

    assert response.status_code == expected_status


def test_says_when_the_total_limit_allows_another_send(client, settings):
    settings.SEND_LIMIT_TOTAL = 2
    create_email_send(created_at=add_minutes_to_now(-50))
    create_email_send(created_at=add_minutes_to_now(-5))

    response = post_send(client)

    assert response.json()["error"] == {
        "code": "rate_limited",
        "message": "The email service is very busy. Try again in 10 minutes.",
    }
    assert 540 < int(response["Retry-After"]) <= 600


def test_does_not_count_a_send_older_than_an_hour(client, settings):
    settings.SEND_LIMIT_TOTAL = 1
    create_email_send(created_at=add_minutes_to_now(-61))

    assert post_send(client).status_code == 202


def test_accepts_a_repeated_id_at_the_limit(client, settings):
    settings.SEND_LIMIT_TOTAL = 1
    send_id = uuid.uuid4()
    post_send(client, id=send_id)

    assert post_send(client, id=send_id).status_code == 202


def test_limit_of_zero_refuses_every_send(client, settings):
    settings.SEND_LIMIT_TOTAL = 0

    assert post_send(client).status_code == 429


def test_stores_no_pdf_for_a_request_over_a_limit(client, settings):
    settings.SEND_LIMIT_TOTAL = 0

    post_send(client)

    assert list_stored_pdfs() == []
