"""A loopback SMTP server that saves each message as an .eml file and forwards nothing.

A recipient whose local part starts with `refused` gets a 550 reply.
"""

import argparse
import asyncio
import contextlib
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class FileSink:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address.lower().startswith("refused"):
            return f"550 5.1.1 <{address}>: mailbox unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        assert envelope.original_content is not None
        # The rename keeps a reader of *.eml from seeing a partly written message.
        partial_path = self.output_directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(envelope.original_content)
        message_path = partial_path.rename(partial_path.with_suffix(".eml"))
        print(f"Saved {message_path}", flush=True)
        return "250 OK"


async def run_sink(port: int, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    sink = FileSink(output_directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("port", type=int)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(run_sink(arguments.port, arguments.output_directory))
