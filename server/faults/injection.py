"""Each fault breaks one service of a running stack and then restores it."""

import time
from collections import Counter
from collections.abc import Callable
from functools import partial

import psycopg

from local_stack.stack import Stack


class FaultInjector:
    def __init__(self, stack: Stack) -> None:
        self.stack = stack
        # For each send id, how many of its attempts were in progress when the worker was killed.
        self.interruption_counts: Counter[str] = Counter()

    def list_faults(self) -> list[tuple[str, Callable[[], None]]]:
        return [
            ("kill the worker", self.kill_worker),
            ("restart Redis", self.restart_redis),
            ("stop SMTP for 2 s", partial(self.stop_smtp, duration_seconds=2)),
            ("kill the worker", self.kill_worker),
            ("kill gunicorn", self.kill_web),
            ("freeze Redis", self.freeze_redis),
            ("kill the worker", self.kill_worker),
            ("stop SMTP past the last retry", partial(self.stop_smtp, duration_seconds=12)),
            ("restart Redis", self.restart_redis),
            ("freeze Redis", self.freeze_redis),
        ]

    def kill_worker(self) -> None:
        self.stack.worker.kill()
        with psycopg.connect(self.stack.database_url) as connection:
            rows = connection.execute(
                "SELECT id::text FROM email_delivery_emailsend WHERE status = 'sending'"
            )
            self.interruption_counts.update(send_id for (send_id,) in rows)
        self.stack.worker.start()

    def kill_web(self) -> None:
        self.stack.web.kill()
        self.stack.start_web()

    def restart_redis(self) -> None:
        """Redis runs without persistence, so every queued task is lost."""
        self.stack.redis.kill()
        time.sleep(2)
        self.stack.start_redis()

    def freeze_redis(self) -> None:
        self.stack.redis.freeze()
        time.sleep(5)
        self.stack.redis.resume()

    def stop_smtp(self, duration_seconds: float) -> None:
        self.stack.smtp.stop()
        time.sleep(duration_seconds)
        self.stack.smtp.start()
