"""The production settings, with dev/server.env for each variable that is not exported."""

from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[2] / "dev" / "server.env")

from config.settings import *  # noqa: E402, F403
