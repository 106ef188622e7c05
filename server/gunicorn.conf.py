"""gunicorn reads this file when it starts in this directory."""

import os

wsgi_app = "config.wsgi:application"

# With synchronous workers, each stalled upload would block a whole process.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = 8

control_socket_disable = True
