"""Generated invalid requests, sent to gunicorn, never give a 5xx or an error of another shape."""

from urllib.parse import quote
from uuid import UUID

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from collection.records import build_image_file
from collection.tests.factories import SourceDirectory, encode_image
from email_delivery.serializers import SendSerializer
from local_stack.client import BOUNDARY, MULTIPART_HEADERS, encode_send

seeded_settings = settings(derandomize=True, database=None, deadline=None, max_examples=200)

VALID_BODY = encode_send({})
IMAGE_URL = build_image_file(encode_image()).url

endpoints = st.sampled_from(
    ["/send", f"/send/{UUID(int=0)}", "/health", "/media/a.png", IMAGE_URL, "/collection/manifest"]
)
methods = st.sampled_from(["GET", "POST", "PUT", "PATCH", "DELETE", "OPTIONS"])
header_text = st.text(st.characters(min_codepoint=0x21, max_codepoint=0x7E), max_size=40)
field_values = st.one_of(
    st.text(),
    st.emails(),
    st.uuids().map(str),
    st.sampled_from(["\x00", "a" * 10_000, "a@b.c\r\nBcc: d@e.f", "=?utf-8?q?=0A?=", "quote"]),
)
charsets = st.sampled_from(["unknown", "hex", "idna", "punycode", "undefined", "utf-7", "utf-16"])
charset_parameters = st.builds(
    str.format,
    st.sampled_from(["; charset={}", "; filename*={}''%ff+2AA-", "; name*0*={}''a; name*=b"]),
    charsets,
)


@pytest.fixture(scope="module", autouse=True)
def published_collection(stack, tmp_path_factory):
    """Without it, every request for the manifest or an image would end at a 404."""
    source = SourceDirectory(tmp_path_factory.mktemp("source"))
    stack.run_management_command("publish_collection", str(source.path))


def assert_handled(response):
    assert response.status < 500
    if response.status >= 400:
        error = response.parse_json()["error"]
        assert error["code"]
        assert error["message"].endswith(".")


def post_body(stack, body):
    return stack.client.send_request("POST", "/send", body, MULTIPART_HEADERS)


@seeded_settings
@given(fields=st.dictionaries(st.sampled_from(list(SendSerializer().fields)), field_values))
def test_send_with_arbitrary_field_values(stack, fields):
    assert_handled(stack.client.post_send(fields))


@seeded_settings
@given(pdf=st.binary())
def test_send_with_an_arbitrary_file(stack, pdf):
    assert_handled(stack.client.post_send({}, pdf))


@seeded_settings
@given(index=st.integers(0, len(VALID_BODY)), length=st.integers(0, 400), inserted=st.binary())
def test_send_with_a_corrupted_body(stack, index, length, inserted):
    assert_handled(post_body(stack, VALID_BODY[:index] + inserted + VALID_BODY[index + length :]))


@seeded_settings
@given(
    name=st.sampled_from(["note", "pdf"]),
    disposition=charset_parameters | header_text,
    header=st.sampled_from(["Content-Type: text/plain", "Content-Transfer-Encoding: base64"]),
    parameters=charset_parameters | st.just(""),
    count=st.sampled_from([1, 2, 100]),
)
def test_send_with_arbitrary_part_headers(stack, name, disposition, header, parameters, count):
    part = (
        f"--{BOUNDARY}\r\nContent-Disposition: form-data; name={name}{disposition}\r\n"
        f"{header}{parameters}\r\n\r\nvalue\r\n"
    )

    assert_handled(post_body(stack, part.encode() * count + VALID_BODY))


@seeded_settings
@given(
    method=methods,
    path=endpoints,
    media_type=st.sampled_from(
        [*MULTIPART_HEADERS.values(), "multipart/form-data", "application/json", "*/*"]
    ),
    parameters=charset_parameters | header_text.map("; boundary={}".format),
)
def test_arbitrary_method_and_content_type(stack, method, path, media_type, parameters):
    headers = {"Content-Type": media_type + parameters}

    assert_handled(stack.client.send_request(method, f"{path}?a=%ff", VALID_BODY, headers))


@seeded_settings
@given(
    path=endpoints,
    headers=st.dictionaries(
        st.sampled_from(["Accept", "Cookie", "If-Match", "If-Modified-Since", "If-None-Match"]),
        header_text,
    ),
)
def test_arbitrary_headers(stack, path, headers):
    assert_handled(stack.client.send_request("GET", path, headers=headers))


@seeded_settings
@given(
    method=methods,
    prefix=st.sampled_from(["/", "/send/", "/media/", "/collection/", "/health?"]),
    suffix=st.binary() | st.text(),
)
@example(method="GET", prefix="/media/", suffix="a" * 1000)
def test_arbitrary_path(stack, method, prefix, suffix):
    assert_handled(stack.client.send_request(method, prefix + quote(suffix)))
