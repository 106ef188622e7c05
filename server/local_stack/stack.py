import os
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

from local_stack.client import ApiClient
from local_stack.database import create_temporary_database
from local_stack.environment import load_development_variables
from local_stack.processes import (
    LOOPBACK,
    SERVER_DIRECTORY,
    ProcessGroup,
    find_free_port,
    is_port_open,
    wait_until,
)
from local_stack.smtp_server import RecordingSmtpServer


class Stack:
    """Redis, an SMTP server, gunicorn and Celery, on free ports and with their own data."""

    def __init__(self, database_url: str, directory: Path, variables: dict[str, str]) -> None:
        self.database_url = database_url
        self.directory = directory
        self.redis_port = find_free_port()
        self.client = ApiClient(find_free_port())
        self.smtp = RecordingSmtpServer()
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATABASE_URL": database_url,
            "DATA_DIRECTORY": str(directory),
            "REDIS_URL": f"redis://{LOOPBACK}:{self.redis_port}/0",
            "EMAIL_URL": f"smtp://{LOOPBACK}:{self.smtp.port}",
            "SENTRY_DSN": "",
            "TMPDIR": str(directory),
            **variables,
        }
        python = [sys.executable, "-m"]
        celery = [*python, "celery", "-A", "config"]
        redis_options = ["--bind", LOOPBACK, "--port", str(self.redis_port), "--save", ""]
        self.redis = self.define_process("redis", ["redis-server", *redis_options])
        self.web = self.define_process(
            "web", [*python, "gunicorn", "--bind", f"{LOOPBACK}:{self.client.port}"]
        )
        self.worker = self.define_process("worker", [*celery, "worker", "--concurrency", "3"])
        self.beat = self.define_process(
            "beat", [*celery, "beat", "--schedule", str(directory / "beat-schedule")]
        )

    def define_process(self, name: str, command: list[str]) -> ProcessGroup:
        return ProcessGroup(command, self.environment, self.directory / f"{name}.log")

    def run_management_command(self, *arguments: str) -> str:
        """Returns the command's standard output."""
        command = [sys.executable, "manage.py", *arguments]
        return subprocess.check_output(
            command, cwd=SERVER_DIRECTORY, env=self.environment, text=True
        )

    def start_redis(self) -> None:
        self.redis.start()
        wait_until(lambda: is_port_open(self.redis_port), "Redis opened its port")

    def start_web(self) -> None:
        self.web.start()
        wait_until(self.client.is_healthy, "/health returned 200")

    def stop(self) -> None:
        for process in (self.web, self.beat, self.worker, self.redis):
            process.kill()
        self.smtp.stop()


@contextmanager
def run_stack(variables: dict[str, str]) -> Iterator[Stack]:
    """Yields a migrated stack with Redis, SMTP and gunicorn running. Celery is not started."""
    load_development_variables()
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(tempfile.TemporaryDirectory(prefix="vanitone-")))
        stack = Stack(cleanup.enter_context(create_temporary_database()), directory, variables)
        cleanup.callback(stack.stop)
        try:
            stack.run_management_command("migrate")
            stack.smtp.start()
            stack.start_redis()
            stack.start_web()
            yield stack
        except Exception:
            print_log_tails(directory)
            raise


def print_log_tails(directory: Path) -> None:
    for log_path in sorted(directory.glob("*.log")):
        lines = log_path.read_text().splitlines()[-30:]
        print(f"--- {log_path.name}", *lines, sep="\n", file=sys.stderr)
