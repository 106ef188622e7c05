from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from collection.changes import RecordChanges, list_changed_fields
from collection.errors import CollectionError
from collection.publishing import publish_collection
from collection.records import Record


class Command(BaseCommand):
    help = "Validate a collection's source files and publish them as the next version."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "source_directory",
            type=Path,
            help="holds collection.toml, images/, and three CSV files or one XLSX workbook",
        )
        parser.add_argument(
            "--dry-run", action="store_true", help="print the changes without publishing"
        )
        parser.add_argument(
            "--collection-version",
            type=int,
            help="the new version's number, for phones that hold a higher one than this database",
        )

    def handle(
        self,
        *,
        source_directory: Path,
        dry_run: bool,
        collection_version: int | None,
        **options: Any,
    ) -> None:
        try:
            result = publish_collection(
                source_directory, dry_run=dry_run, requested_version=collection_version
            )
        except (CollectionError, OSError) as error:
            raise CommandError(f"Nothing was published.\n{error}") from error

        for warning in result.warnings:
            self.stderr.write(warning, style_func=self.style.WARNING)
        if not result.is_new_version:
            self.stdout.write(f"No changes: version {result.version} is current.")
            return
        # The first version adds every record, so listing them would say nothing.
        is_itemized = dry_run or result.version > 1
        for kind, changes in result.changes.items():
            self.stdout.write(f"{kind}: {format_counts(changes)}")
            if is_itemized:
                for line in format_changes(changes):
                    self.stdout.write(f"  {line}")
        outcome = "Dry run: would publish" if dry_run else "Published"
        self.stdout.write(f"{outcome} version {result.version}.", style_func=self.style.SUCCESS)


def format_counts(changes: RecordChanges) -> str:
    return (
        f"{len(changes.added)} added, {len(changes.changed)} changed, "
        f"{len(changes.discontinued)} discontinued"
    )


def format_changes(changes: RecordChanges) -> list[str]:
    return [
        *(f"added {format_label(record)}" for record in changes.added),
        *(
            f"changed {format_label(record)}: {field} {previous.get(field)} -> {record[field]}"
            for previous, record in changes.changed
            for field in list_changed_fields(previous, record)
        ),
        *(f"discontinued {format_label(record)}" for record in changes.discontinued),
    ]


def format_label(record: Record) -> str:
    return f"{record['id']} ({record['name']})"
