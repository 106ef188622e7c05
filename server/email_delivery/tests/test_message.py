"""Each test reads the message that a real SMTP server received."""

import pytest

from email_delivery.delivery import deliver_send
from email_delivery.tests.factories import create_email_send

pytestmark = pytest.mark.django_db


@pytest.fixture
def receive_message(smtp_server):
    def deliver_and_get_message(**overrides):
        deliver_send(create_email_send(**overrides).id)
        return smtp_server.messages[-1]

    return deliver_and_get_message


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


@pytest.mark.parametrize(
    ("overrides", "expected_subject"),
    [
        ({}, "Vanity top drawing"),
        ({"project_name": "Hotel 2F"}, "Vanity top drawing: Hotel 2F"),
        ({"include_estimate": True}, "Vanity top drawing and estimate"),
        ({"document_kind": "quote", "project_name": "Q-7"}, "Vanity top quote: Q-7"),
        ({"project_name": "Ванная" * 20}, f"Vanity top drawing: {'Ванная' * 20}"),
    ],
)
def test_subject_names_the_document(receive_message, overrides, expected_subject):
    # Python's parser keeps the space of a header that is folded before its first word.
    assert receive_message(**overrides)["Subject"].lstrip() == expected_subject


@pytest.mark.parametrize("subtype", ["plain", "html"])
@pytest.mark.parametrize(
    ("document_kind", "role", "expected_phrase"),
    [
        ("drawing", "customer", "before you order"),
        ("drawing", "designer", "your design for the room"),
        ("drawing", "manufacturer", "any cutouts"),
        ("quote", "customer", "expiry date"),
        ("quote", "designer", "your design for the project"),
        ("quote", "manufacturer", "before cutting"),
    ],
)
def test_is_worded_for_the_role(receive_message, subtype, document_kind, role, expected_phrase):
    message = receive_message(document_kind=document_kind, role=role)

    assert expected_phrase in get_body(message, subtype)


@pytest.mark.parametrize(
    "sender_name", ["Anna Berg", "Zoë, Stein & Söhne", 'Ben" <ben@example.org>, "', "Ж" * 120]
)
def test_is_from_the_service_address_with_the_sender_name(receive_message, settings, sender_name):
    [sender] = receive_message(sender_name=sender_name)["From"].addresses

    assert (sender.display_name, sender.addr_spec) == (sender_name, settings.DEFAULT_FROM_EMAIL)


def test_is_from_vanitone_without_a_sender_name(receive_message):
    assert receive_message()["From"].addresses[0].display_name == "Vanitone"


@pytest.mark.parametrize(
    ("field", "header"), [("sender_name", "From"), ("project_name", "Subject")]
)
def test_encoded_word_in_a_name_is_not_decoded(receive_message, field, header):
    message = receive_message(**{field: "=?utf-8?q?=0D=0ABcc?="})

    assert "=0D=0ABcc" in message[header]


def test_replies_go_to_the_sender(receive_message):
    assert receive_message(reply_to="dealer@example.com")["Reply-To"] == "dealer@example.com"


def test_has_no_reply_to_header_without_a_reply_address(receive_message):
    assert receive_message()["Reply-To"] is None


def test_says_that_replies_are_not_read_without_a_reply_address(receive_message):
    assert "Replies to this email are not read" in get_body(receive_message(), "plain")


def test_message_id_is_derived_from_the_send_id(receive_message):
    send_id = "6f1c2a52-0c4e-4a7b-9d55-0d6f4f1b7e10"

    assert receive_message(id=send_id)["Message-ID"].startswith(f"<{send_id}@")


@pytest.mark.parametrize("field", ["note", "sender_name", "project_name"])
def test_escapes_user_text_in_the_html_part(receive_message, field):
    html = get_body(receive_message(**{field: "<b>Tom & Co</b>"}), "html")

    assert "&lt;b&gt;Tom &amp; Co&lt;/b&gt;" in html
    assert "<b>" not in html


def test_keeps_the_note_unescaped_in_the_text_part(receive_message):
    assert "<b>Tom & Co</b>" in get_body(receive_message(note="<b>Tom & Co</b>"), "plain")


def test_delivers_a_note_whose_line_exceeds_the_smtp_line_limit(receive_message):
    assert "石" * 500 in get_body(receive_message(note="石" * 500), "plain")


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({}, "Vanitone-drawing.pdf"),
        ({"project_name": "Hotel 2F"}, "Hotel-2F-drawing.pdf"),
        ({"project_name": '../a"b.exe'}, "a-b-exe-drawing.pdf"),
        ({"project_name": "Gäste-WC"}, "Gäste-WC-drawing.pdf"),
        ({"project_name": "Quote Q-7", "document_kind": "quote"}, "Quote-Q-7.pdf"),
    ],
)
def test_names_the_attachment_after_the_project(receive_message, overrides, expected_name):
    [attachment] = receive_message(**overrides).iter_attachments()

    assert attachment.get_filename() == expected_name
