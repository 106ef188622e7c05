"""Compares what the API reports with what the SMTP server received."""

from collections import Counter
from dataclasses import dataclass

from faults.sends import REFUSED_RECIPIENT, PlannedSend
from local_stack.stack import Stack


@dataclass(frozen=True)
class Report:
    counts: dict[str, int]
    # Each of these must be zero.
    violations: dict[str, int]


def build_report(stack: Stack, sends: list[PlannedSend], interruptions: Counter[str]) -> Report:
    copies = Counter(
        message["Message-ID"].strip("<>").partition("@")[0] for message in stack.smtp.messages
    )
    results = {send.id: stack.client.get_send_status(send.id).parse_json() for send in sends}
    sent_ids = {send_id for send_id, result in results.items() if result.get("status") == "sent"}
    failed_ids = {
        send_id
        for send_id, result in results.items()
        if result.get("status") == "failed" and result["error"]
    }
    refused_ids = {send.id for send in sends if send.recipient == REFUSED_RECIPIENT}
    extra_copies = Counter({send_id: count - 1 for send_id, count in copies.items()})
    return Report(
        counts={
            "accepted sends": len(sends),
            "dropped responses": sum(send.drops_response for send in sends),
            "repeated requests": sum(send.repeats_request for send in sends),
            "attempts interrupted by a killed worker": interruptions.total(),
            "delivered": len(sent_ids),
            "failed with a reason, recipient refused": len(failed_ids & refused_ids),
            "failed with a reason, retries exhausted": len(failed_ids - refused_ids),
            "second copies after a killed worker": (extra_copies & interruptions).total(),
        },
        violations={
            "lost": len(results.keys() - sent_ids - failed_ids),
            "reported sent but not received": len(sent_ids - copies.keys()),
            "reported failed but received": len(failed_ids & copies.keys() - interruptions.keys()),
            "duplicates from any other cause": (extra_copies - interruptions).total(),
        },
    )
