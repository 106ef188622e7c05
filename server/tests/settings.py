"""The production settings, with dev/server.env for each variable that is not exported."""

from local_stack.environment import load_development_variables

load_development_variables()

from config.settings import *  # noqa: E402, F403

# Keeps test tasks from a development worker. Tests that need a broker use the `stack` fixture.
CELERY_TASK_ALWAYS_EAGER = True
