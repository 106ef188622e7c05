import uuid
from typing import Any

from rest_framework import serializers

from email_delivery.fields import (
    EmailAddressField,
    MultilineTextField,
    PdfField,
    RequiredBooleanField,
    SingleLineTextField,
)
from email_delivery.models import DocumentKind, EmailSend, Role, Status

ROLE_MESSAGE = "Choose whether the email is for a customer, a designer or a manufacturer."


class SendSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(
        required=False,
        help_text="Idempotency key. A repeated id is accepted and sends nothing more.",
        error_messages={"invalid": "The email's id is not a UUID."},
    )
    recipient = EmailAddressField(message="Enter one email address, like name@example.com.")
    role = serializers.ChoiceField(
        Role.values, error_messages={"required": ROLE_MESSAGE, "invalid_choice": ROLE_MESSAGE}
    )
    note = MultilineTextField(
        required=False,
        allow_blank=True,
        max_length=500,
        error_messages={"max_length": "Shorten the note to {max_length} characters or fewer."},
    )
    includeEstimate = RequiredBooleanField(
        source="include_estimate",
        error_messages=dict.fromkeys(
            ["required", "invalid"], "Choose whether to include the estimate."
        ),
    )
    documentKind = serializers.ChoiceField(
        DocumentKind.values,
        source="document_kind",
        required=False,
        help_text="Words the email. Defaults to `drawing`.",
        error_messages={"invalid_choice": "Only a drawing or a quote can be emailed."},
    )
    projectName = SingleLineTextField(
        source="project_name",
        required=False,
        allow_blank=True,
        max_length=120,
        help_text="The project's name, or the quote's title.",
        error_messages={"max_length": "Shorten the name to {max_length} characters or fewer."},
    )
    senderName = SingleLineTextField(
        source="sender_name",
        required=False,
        allow_blank=True,
        max_length=120,
        error_messages={"max_length": "Shorten your name to {max_length} characters or fewer."},
    )
    replyTo = EmailAddressField(
        source="reply_to",
        required=False,
        allow_blank=True,
        message="Check your own email address in Settings.",
    )
    pdf = PdfField(help_text="At most 5 MB (5,242,880 bytes).")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A field's `default` would make generated client types treat the field as required.
        return {"id": uuid.uuid4(), "document_kind": DocumentKind.DRAWING, **attrs}


class SendAcceptedSerializer(serializers.Serializer[EmailSend]):
    id = serializers.UUIDField()


class SendStatusSerializer(serializers.Serializer[EmailSend]):
    status = serializers.ChoiceField(
        Status.values, help_text="`sent` means that the SMTP server accepted the message."
    )
    error = serializers.SerializerMethodField(help_text="Why the send failed, worded for the user.")

    def get_error(self, email_send: EmailSend) -> str | None:
        return email_send.error or None
