"""Keeps recipients, notes and PDFs out of Sentry events.

An exception's text can quote any value, so an event keeps its type and stack and drops the text.
"""

from typing import TYPE_CHECKING, Any, cast

from sentry_sdk.integrations.logging import LoggingIntegration

if TYPE_CHECKING:
    from sentry_sdk.types import Event, Hint

REDACTED = "[redacted]"

REPORTED_EVENT_KEYS = {
    "environment",
    "event_id",
    "exception",
    "level",
    "modules",
    "platform",
    "release",
    "sdk",
    "server_name",
    "timestamp",
    "transaction",
}


def redact_event(event: "Event", hint: "Hint") -> "Event":
    """Keeps only listed keys, so that data added by a later SDK version is dropped too."""
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = REDACTED
    return cast("Event", {key: value for key, value in event.items() if key in REPORTED_EVENT_KEYS})


def build_sentry_options() -> dict[str, Any]:
    return {
        "before_send": redact_event,
        "data_collection": {"stack_frame_variables": False, "http_bodies": []},
        # It forwards log records, which do not pass through `before_send`.
        "disabled_integrations": [LoggingIntegration],
    }
