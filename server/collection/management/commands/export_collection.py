from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from collection.errors import CollectionError
from collection.exporting import export_collection


class Command(BaseCommand):
    help = "Write a published version as the collection that ships in the app."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_directory", type=Path, help="receives bundle.json and images/")
        parser.add_argument(
            "--collection-version", type=int, help="the version to export (default: the latest)"
        )

    def handle(
        self, *, output_directory: Path, collection_version: int | None, **options: Any
    ) -> None:
        try:
            exported = export_collection(output_directory, collection_version)
        except (CollectionError, OSError) as error:
            raise CommandError(f"The export failed.\n{error}") from error
        self.stdout.write(
            f"Exported version {exported.version} to {output_directory}.",
            style_func=self.style.SUCCESS,
        )
