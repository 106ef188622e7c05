"""Writes a source directory's bundle.json as version 1, through a temporary database.

A phone ignores a server's versions up to that of its bundle, so the version count of the
development database must not reach a build.
"""

import argparse
import io
import sys
from pathlib import Path

from django.core.management import CommandError, call_command

from local_stack.django_setup import set_up_temporary_django


def export_bundle(source_directory: Path) -> None:
    with set_up_temporary_django():
        call_command("publish_collection", source_directory, stdout=io.StringIO())
        call_command("export_collection", source_directory)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path)
    try:
        export_bundle(parser.parse_args().source_directory)
    except CommandError as error:
        sys.exit(str(error))
