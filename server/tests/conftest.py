import pytest

from local_stack.stack import run_stack


@pytest.fixture(scope="session")
def stack():
    """gunicorn with its own database, Redis and SMTP server."""
    with run_stack(
        {"SEND_RECOVERY_INTERVAL_SECONDS": "1", "SEND_LIMIT_PER_RECIPIENT": "10"}
    ) as stack:
        yield stack
