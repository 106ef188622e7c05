"""gunicorn reads this file when it starts in this directory."""

import os
import time
from contextlib import suppress
from typing import Any

wsgi_app = "config.wsgi:application"
control_socket_disable = True

# With synchronous workers, each stalled upload would block a whole process.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = 8

REFUSED_UPLOAD_STATUSES = {411, 413}
DISCARD_TIMEOUT_SECONDS = 5
DISCARD_CHUNK_BYTES = 64 * 1024


def post_request(worker: object, request: object, environ: dict[str, Any], response: Any) -> None:
    """After refusing an upload, discards what the client is still sending, for a limited time.

    Most clients write the whole body before they read. If the connection closed on them, they
    would report a network error and never see the reason.
    """
    if response is None or response.status_code not in REFUSED_UPLOAD_STATUSES:
        return
    deadline = time.monotonic() + DISCARD_TIMEOUT_SECONDS
    with suppress(OSError):
        environ["gunicorn.socket"].settimeout(DISCARD_TIMEOUT_SECONDS)
        while time.monotonic() < deadline and environ["wsgi.input"].read(DISCARD_CHUNK_BYTES):
            pass
