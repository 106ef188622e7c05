"""The production settings, with dev/server.env for each variable that is not exported."""

from local_stack.stack import load_development_variables

load_development_variables()

from config.settings import *  # noqa: E402, F403
