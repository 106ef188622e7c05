"""Submits sends as the app's outbox does: the same id again until the server answers 202."""

import random
import uuid
from contextlib import suppress
from dataclasses import dataclass
from http.client import HTTPException

from local_stack.client import ApiClient
from local_stack.processes import wait_until

REFUSED_RECIPIENT = "refused@example.com"


@dataclass(frozen=True)
class PlannedSend:
    id: str
    recipient: str
    drops_response: bool
    repeats_request: bool

    @property
    def fields(self) -> dict[str, str]:
        return {"id": self.id, "recipient": self.recipient, "note": "Fault run"}


def plan_sends(send_count: int, seed: int) -> list[PlannedSend]:
    generator = random.Random(seed)
    return [
        PlannedSend(
            id=str(uuid.UUID(int=generator.getrandbits(128), version=4)),
            recipient=REFUSED_RECIPIENT if index % 20 == 19 else f"client{index}@example.com",
            drops_response=generator.random() < 0.25,
            repeats_request=generator.random() < 0.25,
        )
        for index in range(send_count)
    ]


def submit_until_accepted(client: ApiClient, send: PlannedSend) -> None:
    def submit_once() -> bool:
        try:
            response = client.post_send(send.fields)
        except (OSError, HTTPException):
            return False
        if response.status != 202:
            raise AssertionError(f"POST /send returned {response.status} for id={send.id}")
        return True

    if send.drops_response:
        with suppress(OSError):
            client.post_send_and_disconnect(send.fields)
    wait_until(submit_once, f"the server accepted id={send.id}")
