"""The email's sentences, chosen by the document and the recipient's role."""

from email_delivery.models import DocumentKind, EmailSend, Role

NEXT_STEPS: dict[str, dict[str, str]] = {
    DocumentKind.DRAWING: {
        Role.CUSTOMER: (
            "Please check the size, the shade and the position of any sink against your room "
            "before you order."
        ),
        Role.DESIGNER: (
            "Please check the dimensions, the shade and the edge against your design for the room."
        ),
        Role.MANUFACTURER: (
            "Please review the dimensions, the shade code and any cutouts, and confirm them with "
            "the sender before cutting."
        ),
    },
    DocumentKind.QUOTE: {
        Role.CUSTOMER: "Please check the items and quantities, and note the quote's expiry date.",
        Role.DESIGNER: "Please check the items and quantities against your design for the project.",
        Role.MANUFACTURER: (
            "Please review the items and quantities, and confirm them with the sender before "
            "cutting."
        ),
    },
}


def describe_document(email_send: EmailSend) -> str:
    if email_send.document_kind == DocumentKind.QUOTE:
        return "Vanity top quote"
    if email_send.include_estimate:
        return "Vanity top drawing and estimate"
    return "Vanity top drawing"


def build_introduction(email_send: EmailSend) -> str:
    if email_send.document_kind == DocumentKind.QUOTE:
        document = "a quote for solid-surface vanity tops"
    elif email_send.include_estimate:
        document = "a preliminary drawing and price estimate for a solid-surface vanity top"
    else:
        document = "a preliminary drawing of a solid-surface vanity top"
    if email_send.sender_name:
        return f"{email_send.sender_name} has sent you {document}."
    return f"You have been sent {document}."


def get_next_step(email_send: EmailSend) -> str:
    return NEXT_STEPS[email_send.document_kind][email_send.role]


def build_reply_advice(email_send: EmailSend) -> str:
    sender = email_send.sender_name or "the sender"
    if email_send.reply_to:
        return f"Questions or changes? Reply to this email to reach {sender}."
    return f"Replies to this email are not read. For questions, please contact {sender} directly."
