import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import django
from django.core.management import call_command

from local_stack.database import create_temporary_database
from local_stack.environment import load_development_variables


@contextmanager
def set_up_temporary_django() -> Iterator[Path]:
    """Sets up Django in this process on an empty database. Yields its DATA_DIRECTORY."""
    load_development_variables()
    with tempfile.TemporaryDirectory() as directory, create_temporary_database() as database_url:
        os.environ.update(
            DJANGO_SETTINGS_MODULE="config.settings",
            DATABASE_URL=database_url,
            DATA_DIRECTORY=directory,
        )
        django.setup()
        call_command("migrate", verbosity=0)
        yield Path(directory)
