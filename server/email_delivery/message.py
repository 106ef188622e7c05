"""Builds the email of a send."""

import unicodedata
from email.utils import formataddr

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from email_delivery import wording
from email_delivery.models import EmailSend

MAX_FILE_STEM_LENGTH = 60


def build_message(email_send: EmailSend, pdf: bytes) -> EmailMultiAlternatives:
    document_label = wording.describe_document(email_send)
    subject = ": ".join(filter(None, [document_label, email_send.project_name]))
    attachment_name = build_attachment_name(email_send)
    context = {
        "subject": subject,
        "document_label": document_label,
        "project_name": email_send.project_name,
        "introduction": wording.build_introduction(email_send),
        "next_step": wording.get_next_step(email_send),
        "reply_advice": wording.build_reply_advice(email_send),
        "sender_name": email_send.sender_name,
        "note": email_send.note,
        "attachment_name": attachment_name,
    }
    service_address = settings.DEFAULT_FROM_EMAIL
    display_name = break_encoded_words(email_send.sender_name or "Vanitone")
    message = EmailMultiAlternatives(
        subject=break_encoded_words(subject),
        body=render_to_string("email_delivery/message.txt", context),
        from_email=service_address,
        to=[email_send.recipient],
        reply_to=[email_send.reply_to] if email_send.reply_to else [],
        headers={
            "From": formataddr((display_name, service_address)),
            # Delivery is at least once. A stable Message-ID lets the mailbox drop a second copy.
            "Message-ID": f"<{email_send.id}@{service_address.rpartition('@')[2]}>",
        },
    )
    message.attach_alternative(
        render_to_string("email_delivery/message.html", context), "text/html"
    )
    message.attach(attachment_name, pdf, "application/pdf")
    return message


def break_encoded_words(header_text: str) -> str:
    """Stops a mail client from decoding user text such as `=?utf-8?q?=0A?=` (RFC 2047)."""
    return header_text.replace("=?", "= ?")


def build_attachment_name(email_send: EmailSend) -> str:
    """Returns a name such as `Hotel-2F-drawing.pdf`, with only letters, digits and hyphens."""
    words = "".join(
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in email_send.project_name[:MAX_FILE_STEM_LENGTH]
    ).split() or ["Vanitone"]
    if email_send.document_kind not in map(str.lower, words):
        words.append(email_send.document_kind)
    return f"{'-'.join(words)}.pdf"
