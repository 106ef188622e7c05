"""Runs an isolated server for the Playwright tests until standard input closes.

Prints one JSON line when the server is ready.
"""

import json
import sys
from pathlib import Path

from local_stack.processes import LOOPBACK, find_free_port, is_port_open, wait_until
from local_stack.stack import run_stack

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]


def main() -> None:
    smtp_port = find_free_port()
    with run_stack({"EMAIL_URL": f"smtp://{LOOPBACK}:{smtp_port}"}) as stack:
        mail_directory = stack.directory / "mail"
        sink_path = REPOSITORY_ROOT / "dev" / "smtp_sink.py"
        sink = stack.define_process(
            "smtp", [sys.executable, str(sink_path), str(smtp_port), str(mail_directory)]
        )
        try:
            for process in (sink, stack.worker, stack.beat):
                process.start()
            stack.run_management_command("publish_collection", str(REPOSITORY_ROOT / "collection"))
            wait_until(lambda: is_port_open(smtp_port), "the SMTP sink opened its port")
            description = {
                "apiUrl": f"http://{LOOPBACK}:{stack.client.port}",
                "directory": str(stack.directory),
                "environment": stack.environment,
            }
            print(json.dumps(description), flush=True)
            sys.stdin.read()
        finally:
            sink.kill()


if __name__ == "__main__":
    main()
