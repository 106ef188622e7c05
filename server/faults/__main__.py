"""Makes 200 sends while services fail, and checks that none is lost or duplicated."""

import signal
import sys
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from faults.injection import FaultInjector
from faults.report import Report, build_report
from faults.sends import REFUSED_RECIPIENT, PlannedSend, plan_sends, submit_until_accepted
from local_stack.processes import wait_until
from local_stack.stack import Stack, print_log_tails, run_stack

SEND_COUNT = 200
SEED = 1
RUN_TIMEOUT_SECONDS = 480
VARIABLES = {
    "EMAIL_TIMEOUT_SECONDS": "4",
    "SEND_CLAIM_TIMEOUT_SECONDS": "8",
    "SEND_RECOVERY_INTERVAL_SECONDS": "1",
    "SEND_RETRY_BACKOFF_SECONDS": "1",
    # A repeated request that counted against this limit would cause a 429.
    "SEND_LIMIT_TOTAL": str(SEND_COUNT),
}


def run_batch(stack: Stack, sends: list[PlannedSend], inject_fault: Callable[[], None]) -> None:
    """Injects the fault while half of `sends` are being delivered and the rest are submitted."""
    submit = partial(submit_until_accepted, stack.client)
    middle_index = len(sends) // 2
    message_count = len(stack.smtp.messages)
    with ThreadPoolExecutor(max_workers=4) as executor:
        list(executor.map(submit, sends[:middle_index]))
        wait_until(lambda: len(stack.smtp.messages) > message_count, "a delivery began")
        submissions = executor.map(submit, sends[middle_index:])
        inject_fault()
        list(submissions)
        list(executor.map(submit, [send for send in sends if send.repeats_request]))


def has_ended(stack: Stack, send: PlannedSend) -> bool:
    return stack.client.get_send_status(send.id).parse_json().get("status") in {"sent", "failed"}


def wait_until_ended(stack: Stack, sends: list[PlannedSend]) -> None:
    for send in sends:
        wait_until(partial(has_ended, stack, send), f"id={send.id} was sent or failed")


def run_faults(stack: Stack) -> Report:
    stack.smtp.delay_seconds = 0.3
    stack.smtp.recipient_replies[REFUSED_RECIPIENT] = "550 Mailbox unavailable"
    stack.worker.start()
    stack.beat.start()
    injector = FaultInjector(stack)
    faults = injector.list_faults()
    sends = plan_sends(SEND_COUNT, SEED)
    batch_size = SEND_COUNT // len(faults)
    submitted_sends: list[PlannedSend] = []
    for index, (description, inject_fault) in enumerate(faults):
        print(f"Batch {index + 1} of {len(faults)}: {description}", flush=True)
        batch = sends[index * batch_size : (index + 1) * batch_size]
        run_batch(stack, batch, inject_fault)
        submitted_sends += batch
        try:
            # Otherwise the next fault's restart could hide a failure to recover from this one.
            wait_until_ended(stack, batch)
        except TimeoutError:
            # The report counts each send that has not ended as lost.
            print_log_tails(stack.directory)
            break
    return build_report(stack, submitted_sends, injector.interruption_counts)


def main() -> int:
    # sys.exit unwinds `run_stack`, which stops the processes and drops the database.
    signal.signal(signal.SIGALRM, lambda *_: sys.exit(f"Timeout after {RUN_TIMEOUT_SECONDS} s"))
    signal.signal(signal.SIGTERM, lambda *_: sys.exit("Terminated"))
    signal.alarm(RUN_TIMEOUT_SECONDS)
    with run_stack(VARIABLES) as stack:
        report = run_faults(stack)
    for label, count in {**report.counts, **report.violations}.items():
        print(f"{count:5} {label}")
    return 1 if any(report.violations.values()) else 0


if __name__ == "__main__":
    sys.exit(main())
