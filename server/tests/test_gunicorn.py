"""Behaviour that Django's test client cannot show."""

import uuid
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

from local_stack.client import MULTIPART_HEADERS, SAMPLE_PDF, encode_send


def start_upload(connection, content_length):
    """Sends the headers of `POST /send` and none of its body."""
    headers = {**MULTIPART_HEADERS, "Content-Length": str(content_length)}
    connection.request("POST", "/send", headers=headers)


def post_concurrently(stack, fields, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(stack.client.post_send, [fields] * request_count)
    return Counter(response.status for response in responses)


def test_refuses_an_oversized_upload_before_its_body_arrives(stack):
    with stack.client.open_connection() as connection:
        start_upload(connection, content_length=50_000_000)

        assert connection.getresponse().status == 413


def test_client_that_uploads_6_mb_in_full_can_read_the_refusal(stack):
    response = stack.client.post_send({}, pdf=SAMPLE_PDF + b" " * 6 * 1024 * 1024)

    assert response.status == 413
    assert "larger than 5 MB" in response.parse_json()["error"]["message"]


def test_refuses_a_chunked_upload_with_411(stack):
    response = stack.client.send_request("POST", "/send", [encode_send({})], MULTIPART_HEADERS)

    assert response.status == 411


def test_answers_while_uploads_are_stalled(stack):
    with ExitStack() as connections:
        for _ in range(4):
            connection = connections.enter_context(stack.client.open_connection())
            start_upload(connection, content_length=1000)

        assert stack.client.is_healthy()


def test_concurrent_requests_do_not_exceed_a_rate_limit(stack):
    status_counts = post_concurrently(stack, {"recipient": "limit@example.com"}, request_count=40)

    assert status_counts == {202: 10, 429: 30}


def test_concurrent_requests_with_one_id_store_one_send(stack):
    send_id = str(uuid.uuid4())

    status_counts = post_concurrently(
        stack, {"id": send_id, "recipient": "repeat@example.com"}, request_count=20
    )

    assert status_counts == {202: 20}
    assert len(list(stack.directory.glob(f"attachments/{send_id}*"))) == 1
