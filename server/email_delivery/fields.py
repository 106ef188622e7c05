"""Serializer fields for values that end up in an email."""

import re
from typing import Any

from django.core.files import File
from django.core.validators import RegexValidator
from rest_framework import serializers

from email_delivery.errors import PdfTooLargeError

MAX_PDF_BYTES = 5 * 1024 * 1024
PDF_TRAILER_SEARCH_BYTES = 1024

# Narrower than RFC 5322. It leaves out quoted local parts, encoded words, source routes and
# address literals, each of which can make a mail server deliver to another address.
PLAIN_ADDRESS_PATTERN = r"\A[A-Za-z0-9._'+&=#/~-]{1,64}@(?:[A-Za-z0-9-]+\.)+[A-Za-z0-9-]+\Z"
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")


class EmailAddressField(serializers.EmailField):
    """Exactly one address, with no display name."""

    def __init__(self, *, message: str, **kwargs: Any) -> None:
        error_keys = ["required", "blank", "invalid", "max_length"]
        super().__init__(
            max_length=254, error_messages=dict.fromkeys(error_keys, message), **kwargs
        )

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data)
        RegexValidator(PLAIN_ADDRESS_PATTERN, self.error_messages["invalid"])(address)
        return address


class MultilineTextField(serializers.CharField):
    """Counts a line break as one character, although multipart encoders send it as CRLF."""

    def to_internal_value(self, data: Any) -> str:
        text = "\n".join(super().to_internal_value(data).splitlines())
        return CONTROL_CHARACTERS.sub("", text)


class SingleLineTextField(MultilineTextField):
    """Replaces each run of whitespace with one space, so that the value cannot add a header."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class RequiredBooleanField(serializers.BooleanField):
    """DRF reads a missing multipart boolean as an unticked checkbox; this field reports it."""

    default_empty_html = serializers.empty


class PdfField(serializers.FileField):
    default_error_messages = dict.fromkeys(
        ["required", "invalid", "no_name", "empty"],
        "The attachment is not a complete PDF. Open the document and send it again.",
    )

    def to_internal_value(self, data: Any) -> "File[bytes]":
        pdf = super().to_internal_value(data)
        if pdf.size > MAX_PDF_BYTES:
            raise PdfTooLargeError
        has_header = pdf.read(5) == b"%PDF-"
        pdf.seek(max(0, pdf.size - PDF_TRAILER_SEARCH_BYTES))
        if not has_header or b"%%EOF" not in pdf.read():
            self.fail("invalid")
        return pdf
