"""A small HTTP client that leaves every header and byte of a request to its caller."""

import json
from collections.abc import Mapping
from contextlib import closing
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import Any

from local_stack.processes import LOOPBACK

SAMPLE_PDF = (
    b"%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n"
    b"2 0 obj<</Type/Pages/Kids[]/Count 0>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"
)
BOUNDARY = "vanitone-boundary"
MULTIPART_HEADERS = {"Content-Type": f"multipart/form-data; boundary={BOUNDARY}"}
REQUIRED_SEND_FIELDS = {
    "recipient": "anna@example.com",
    "role": "customer",
    "includeEstimate": "false",
}


@dataclass(frozen=True)
class HttpResponse:
    status: int
    body: bytes

    def parse_json(self) -> Any:
        return json.loads(self.body)


def encode_send(fields: Mapping[str, str], pdf: bytes = SAMPLE_PDF) -> bytes:
    """Returns a valid multipart body for `POST /send`, with `fields` added or replaced."""
    parts = [
        (f'name="{name}"', value.encode())
        for name, value in {**REQUIRED_SEND_FIELDS, **fields}.items()
    ]
    parts.append(('name="pdf"; filename="drawing.pdf"', pdf))
    encoded_parts = [
        f"--{BOUNDARY}\r\nContent-Disposition: form-data; {parameters}\r\n\r\n".encode()
        + content
        + b"\r\n"
        for parameters, content in parts
    ]
    return b"".join([*encoded_parts, f"--{BOUNDARY}--\r\n".encode()])


class ApiClient:
    def __init__(self, port: int) -> None:
        self.port = port

    def open_connection(self) -> "closing[HTTPConnection]":
        return closing(HTTPConnection(LOOPBACK, self.port, timeout=15))

    def send_request(
        self,
        method: str,
        path: str,
        body: bytes | list[bytes] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> HttpResponse:
        """A `body` that is a list is sent chunked."""
        with self.open_connection() as connection:
            connection.request(method, path, body, headers or {})
            response = connection.getresponse()
            return HttpResponse(response.status, response.read())

    def post_send(self, fields: Mapping[str, str], pdf: bytes = SAMPLE_PDF) -> HttpResponse:
        return self.send_request("POST", "/send", encode_send(fields, pdf), MULTIPART_HEADERS)

    def post_send_and_disconnect(self, fields: Mapping[str, str]) -> None:
        with self.open_connection() as connection:
            connection.request("POST", "/send", encode_send(fields), MULTIPART_HEADERS)

    def get_send_status(self, send_id: str) -> HttpResponse:
        return self.send_request("GET", f"/send/{send_id}")

    def is_healthy(self) -> bool:
        try:
            return self.send_request("GET", "/health").status == 200
        except OSError:
            return False
