import environ

from local_stack.processes import REPOSITORY_ROOT


def load_development_variables() -> None:
    """Sets each variable of dev/server.env that is not already exported."""
    environ.Env.read_env(REPOSITORY_ROOT / "dev" / "server.env")
