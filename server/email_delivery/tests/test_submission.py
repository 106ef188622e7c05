import uuid

import pytest

from email_delivery.models import EmailSend
from email_delivery.tests.factories import create_email_send, list_stored_pdfs, post_send
from local_stack.client import SAMPLE_PDF

pytestmark = pytest.mark.django_db

FIVE_MB = 5 * 1024 * 1024


def create_pdf(size_bytes):
    return SAMPLE_PDF.replace(b"trailer", b" " * (size_bytes - len(SAMPLE_PDF)) + b"trailer")


def test_accepts_a_request_with_only_the_required_fields(client):
    response = post_send(client)

    assert response.status_code == 202


def test_status_of_an_accepted_send_is_queued(client):
    send_id = post_send(client).json()["id"]

    response = client.get(f"/send/{send_id}")

    assert response.json() == {"status": "queued", "error": None}


def test_accepts_empty_optional_fields(client):
    response = post_send(client, note="", senderName="", replyTo="", projectName="")

    assert response.status_code == 202


def test_delivers_the_uploaded_pdf(client, smtp_server, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_send(client)

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert attachment.get_content() == SAMPLE_PDF


def test_repeated_id_sends_once(client, smtp_server, django_capture_on_commit_callbacks):
    send_id = str(uuid.uuid4())

    with django_capture_on_commit_callbacks(execute=True):
        responses = [post_send(client, id=send_id) for _ in range(2)]

    assert [response.json() for response in responses] == [{"id": send_id}] * 2
    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize("recipient", ["o'neil+bath@example.co.uk", "Anna.B@xn--mller-kva.example"])
def test_accepts_a_plain_address_with_spaces_around_it(client, recipient):
    post_send(client, recipient=f" {recipient} ")

    assert EmailSend.objects.get().recipient == recipient


@pytest.mark.parametrize(
    "recipient",
    [
        None,
        "",
        "anna",
        "anna@example",
        "anna@localhost",
        "anna@[127.0.0.1]",
        "anna..b@example.com",
        "anna@example.com, ben@example.com",
        "Anna <anna@example.com>",
        "anna@example.com\r\nBcc: ben@example.com",
        '"ben@example.org"@example.com',
        "ben%example.org@example.com",
        "=?utf-8?q?ben=40example.org?=@example.com",
        "änna@example.com",
    ],
)
def test_refuses_a_recipient_that_is_not_one_plain_address(client, recipient):
    response = post_send(client, recipient=recipient)

    message = "Enter one email address, like name@example.com."
    assert response.status_code == 400
    assert response.json() == {
        "error": {"code": "invalid", "message": message, "fields": {"recipient": [message]}}
    }


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("id", "12"),
        ("role", None),
        ("role", "plumber"),
        ("includeEstimate", None),
        ("includeEstimate", "perhaps"),
        ("note", "n" * 501),
        ("documentKind", "invoice"),
        ("projectName", "p" * 121),
        ("senderName", "s" * 121),
        ("replyTo", "anna"),
        ("pdf", None),
        ("pdf", b""),
        ("pdf", b"<html>%%EOF"),
        ("pdf", SAMPLE_PDF[:-20]),
    ],
)
def test_names_the_invalid_field(client, name, value):
    response = post_send(client, **{name: value})

    assert response.status_code == 400
    assert list(response.json()["error"]["fields"]) == [name]


def test_stores_nothing_for_an_invalid_request(client):
    post_send(client, role="plumber")

    assert not EmailSend.objects.exists()
    assert list_stored_pdfs() == []


def test_counts_crlf_as_one_character_of_the_note(client):
    response = post_send(client, note="n\r\n" * 249 + "nn")

    assert response.status_code == 202


def test_replaces_line_breaks_in_a_name_with_a_space(client):
    post_send(client, senderName="Anna\r\nBcc: ben@example.com")

    assert EmailSend.objects.get().sender_name == "Anna Bcc: ben@example.com"


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(FIVE_MB, 202), (FIVE_MB + 1, 413)])
def test_limits_the_pdf_to_exactly_5_mb(client, size_bytes, expected_status):
    response = post_send(client, pdf=create_pdf(size_bytes))

    assert response.status_code == expected_status


def test_refuses_a_json_body(client):
    response = client.post("/send", {"role": "customer"}, content_type="application/json")

    assert response.status_code == 415


def test_status_holds_only_the_status_and_the_error(client):
    email_send = create_email_send(status="failed", error="Refused.")

    response = client.get(f"/send/{email_send.id}")

    assert response.json() == {"status": "failed", "error": "Refused."}


def test_status_of_an_unknown_id_is_404(client):
    response = client.get(f"/send/{uuid.uuid4()}")

    assert response.status_code == 404
